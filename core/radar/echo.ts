/** Radar reflectivity as the app holds it, and the rain that it stands for. */
import type { LatLon } from '../geo';
import { MM_PER_INCH } from '../quantities';
import { pixelAt, type RadarArea } from './area';

/** A byte for each pixel of a RadarArea: twice its dBZ, or one of the two marks below. */
export type Echoes = Uint8Array;

/** Both marks are far below rain, so drawing and tracking need no special case. */
export const CLEAR = 0;
export const UNKNOWN = 1;

/** Weaker echoes seldom reach the ground, and stronger ones are hail rather than more rain. */
export const LIGHTEST_RAIN_DBZ = 10;
const HEAVIEST_RAIN_DBZ = 53;

export const toEcho = (dbz: number) => (dbz < 1 ? CLEAR : Math.round(dbz * 2));

/** Inches an hour, by the Marshall-Palmer relation. */
export function rainRate(dbz: number): number {
  if (dbz < LIGHTEST_RAIN_DBZ) return 0;
  const reflectivity = 10 ** (Math.min(dbz, HEAVIEST_RAIN_DBZ) / 10);
  return (reflectivity / 200) ** 0.625 / MM_PER_INCH;
}

export function echoAt(area: RadarArea, echoes: Echoes, point: LatLon): number {
  const pixel = pixelAt(area, point);
  return pixel === null ? UNKNOWN : echoes[pixel]!;
}

/** Inches an hour: 0 where the picture is clear, and null where it says nothing. */
export function rainRateAt(area: RadarArea, echoes: Echoes, point: LatLon): number | null {
  const echo = echoAt(area, echoes, point);
  return echo === UNKNOWN ? null : rainRate(echo / 2);
}
