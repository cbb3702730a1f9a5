/**
 * Writes dev/world/data/heights.json, the sample weather's coarse heights, from ETOPO5.
 * Usage: npx tsx scripts/data/sampleHeights.mts path/to/etopo5.cdf
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { NetCDFReader } from 'netcdfjs';

const CELLS_PER_DEGREE = 12;
const WORLD_COLUMNS = 360 * CELLS_PER_DEGREE;

/** West and east are degrees east of Greenwich, 0 to 360, so that Alaska is in one piece. */
const REGIONS = [
  { name: 'Lower 48', west: 234, south: 24, east: 294, north: 50 },
  { name: 'Alaska', west: 171, south: 50, east: 231, north: 72 },
  { name: 'Hawaii', west: 199, south: 18, east: 206, north: 23 },
  { name: 'Caribbean', west: 291, south: 17, east: 296, north: 19 },
  { name: 'Marianas', west: 144, south: 13, east: 147, north: 21 },
  { name: 'Samoa', west: 188, south: -15, east: 192, north: -13 },
];

const path = process.argv[2];
if (!path) throw new Error('Give the path of etopo5.cdf, from the ferret-datasets package.');
const relief = new NetCDFReader(readFileSync(path)).getDataVariable('ROSE') as number[];

const regions = REGIONS.map(({ name, west, south, east, north }) => {
  const columns = (east - west) * CELLS_PER_DEGREE + 1;
  const rows = (north - south) * CELLS_PER_DEGREE + 1;
  const meters = Int16Array.from({ length: columns * rows }, (_, cell) => {
    const row = (south + 90) * CELLS_PER_DEGREE + Math.floor(cell / columns);
    const column = west * CELLS_PER_DEGREE + (cell % columns);
    return Math.max(0, relief[row * WORLD_COLUMNS + column]!);
  });
  return { name, west, south, columns, rows, meters: gzipSync(meters).toString('base64') };
});

writeFileSync(
  'dev/world/data/heights.json',
  JSON.stringify({ cellsPerDegree: CELLS_PER_DEGREE, regions }, null, 1),
);
