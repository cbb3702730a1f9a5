/** The wire format of the public Terrain Tiles. */
import UPNG from '@pdf-lib/upng';
import { TILE_PX } from '../../../core/sources/terrain';

export function tileIn(url: string) {
  const [zoom, x, y] = /(\d+)\/(\d+)\/(\d+)\.png/.exec(url)!.slice(1).map(Number);
  return { zoom: zoom!, x: x!, y: y! };
}

export function terrariumTile(metersAt: (col: number, row: number) => number): Uint8Array {
  const pixels = new DataView(new ArrayBuffer(TILE_PX * TILE_PX * 4));
  for (let i = 0; i < TILE_PX * TILE_PX; i++) {
    const meters = metersAt(i % TILE_PX, Math.floor(i / TILE_PX));
    pixels.setUint16(i * 4, Math.round(meters) + 32_768);
    pixels.setUint8(i * 4 + 3, 255);
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], TILE_PX, TILE_PX, 0));
}
