/** The sample world's ground: real heights, five minutes of arc apart. */
import { gunzipSync, strToU8 } from 'fflate';
import type { LatLon } from '../../core/geo';
import { oncePer } from '../../core/oncePer';
import heights from './data/heights.json';

const metersOf = oncePer(
  (region: { meters: string }) =>
    new Int16Array(gunzipSync(strToU8(atob(region.meters), true)).buffer),
);

/** 0 at sea and outside the US. */
export function groundMeters({ lat, lon }: LatLon): number {
  for (const region of heights.regions) {
    const x = (((lon + 720) % 360) - region.west) * heights.cellsPerDegree;
    const y = (lat - region.south) * heights.cellsPerDegree;
    if (x < 0 || y < 0 || x >= region.columns - 1 || y >= region.rows - 1) continue;
    const meters = metersOf(region);
    const corner = Math.floor(y) * region.columns + Math.floor(x);
    const along = (cell: number) => meters[cell]! * (1 - (x % 1)) + meters[cell + 1]! * (x % 1);
    return along(corner) * (1 - (y % 1)) + along(corner + region.columns) * (y % 1);
  }
  return 0;
}
