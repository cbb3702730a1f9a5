/** Reads the PNGs that hold radar and terrain. */
import UPNG from '@pdf-lib/upng';
import { inTurn } from '../inTurn';
import { pause } from '../waiting';

export interface PictureSize {
  width: number;
  height: number;
}

/** "\x89PNG" and "IEND", read as numbers. */
const SIGNATURE = 0x89504e47;
const LAST_CHUNK = 0x49454e44;
const SMALLEST_PNG_BYTES = 57;

/** Four bytes a pixel (RGBA), rows from the top. Throws unless it is a whole PNG of this size. */
export function decodePng(bytes: Uint8Array, { width, height }: PictureSize): Uint8Array {
  const { buffer } = new Uint8Array(bytes);
  const view = new DataView(buffer);
  if (bytes.length < SMALLEST_PNG_BYTES || view.getUint32(0) !== SIGNATURE) {
    throw new Error('The reply is not a PNG');
  }
  // The decoder never returns from a file that is cut short, and allocates whatever size it is told.
  if (view.getUint32(bytes.length - 8) !== LAST_CHUNK) throw new Error('The PNG is cut short');
  if (view.getUint32(16) !== width || view.getUint32(20) !== height) {
    throw new Error(`The PNG is not ${width} by ${height}`);
  }
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(buffer))[0]!);
}

const nextDecode = inTurn();

/** A decode cannot be sliced, so pictures that arrive together take turns, with touches between. */
export const decodePngInTurn = (bytes: Uint8Array, size: PictureSize, signal?: AbortSignal) =>
  nextDecode(async () => {
    await pause(0, signal);
    return decodePng(bytes, size);
  });
