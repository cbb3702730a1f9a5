/** Radar and modeled rain both come as colored pictures from a map server. This undoes the color. */
import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { RadarArea } from '../radar/area';
import { toEcho, UNKNOWN, type Echoes } from '../radar/echo';
import { runInTurn, type SlicedWork } from '../slices';
import { decodePngInTurn } from './png';
import { asBytes, request, type RequestContext } from './request';

/** A server's color scale: straight lines between stops of dBZ and 0xRRGGBB. */
export type ColorStops = readonly (readonly [dbz: number, color: number])[];

/** A color further than this from the scale, in RGB, is not on it. */
const MAX_COLOR_DISTANCE = 24;
/** A picture with more such pixels is a message, not weather. */
const MAX_UNKNOWN_SHARE = 0.01;
const PIXELS_PER_STEP = 16_384;

/** The scale at each half dBZ. */
export function colorScale(stops: ColorStops) {
  const levels = stops.map(([dbz]) => dbz);
  const channel = (shift: number) =>
    scaleLinear()
      .domain(levels)
      .rangeRound(stops.map(([, color]) => (color >> shift) & 255));
  const [red, green, blue] = [channel(16), channel(8), channel(0)];
  return range(levels[0]!, levels.at(-1)! + 0.5, 0.5).map((dbz) => ({
    dbz,
    red: red(dbz),
    green: green(dbz),
    blue: blue(dbz),
  }));
}

/** Returns the work that turns one server's RGBA pixels into echoes. */
export function echoReader(stops: ColorStops) {
  const scale = colorScale(stops);
  const onScale = new Map<number, number>();

  function nearestEcho(red: number, green: number, blue: number): number {
    let echo = UNKNOWN;
    let least = MAX_COLOR_DISTANCE ** 2;
    for (const step of scale) {
      const distance = (step.red - red) ** 2 + (step.green - green) ** 2 + (step.blue - blue) ** 2;
      if (distance < least) [least, echo] = [distance, toEcho(step.dbz)];
    }
    return echo;
  }

  return function* readEchoes(rgba: Uint8Array): SlicedWork<Echoes> {
    const echoes = new Uint8Array(rgba.length / 4);
    const colors = new Int32Array(rgba.buffer, rgba.byteOffset, echoes.length);
    let unknownLeft = echoes.length * MAX_UNKNOWN_SHARE;
    for (let start = 0; start < echoes.length; start += PIXELS_PER_STEP) {
      for (let i = start, end = Math.min(i + PIXELS_PER_STEP, echoes.length); i < end; i++) {
        if (rgba[4 * i + 3] === 0) continue;
        let echo = onScale.get(colors[i]!);
        if (echo === undefined) {
          echo = nearestEcho(rgba[4 * i]!, rgba[4 * i + 1]!, rgba[4 * i + 2]!);
          if (echo !== UNKNOWN) onScale.set(colors[i]!, echo);
          else if (--unknownLeft < 0) throw new Error('The picture is not in radar colors');
          yield;
        }
        echoes[i] = echo;
      }
      yield;
    }
    return echoes;
  };
}

/** WMS 1.1.1, because 1.3.0 puts latitude first. */
export const pictureQuery = (layer: string, area: RadarArea) =>
  `SERVICE=WMS&VERSION=1.1.1&REQUEST=GetMap&LAYERS=${layer}&STYLES=&SRS=EPSG:4326` +
  `&BBOX=${area.west},${area.south},${area.east},${area.north}` +
  `&WIDTH=${area.width}&HEIGHT=${area.height}&FORMAT=image/png&TRANSPARENT=true`;

export function fetchEchoes(
  context: RequestContext,
  url: string,
  area: RadarArea,
  readEchoes: ReturnType<typeof echoReader>,
): Promise<Echoes> {
  const { signal } = context;
  const read = asBytes(async (bytes) =>
    runInTurn(readEchoes(await decodePngInTurn(bytes, area, signal)), signal),
  );
  return request(context, { url, read });
}
