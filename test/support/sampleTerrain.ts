/** Terrain Tiles answered from the samples, and the models that they give. */
import { existsSync } from 'node:fs';
import { PNG } from 'pngjs';
import { buildModel } from '../../core/map/buildModel';
import { loadGeography, stageOf } from '../../core/map/geography';
import type { ModelDetail } from '../../core/map/stateModel';
import type { StateCode } from '../../core/places/states';
import type { Fetch } from '../../core/services';
import { runSliced } from '../../core/slices';
import { fetchTerrain, PIXEL_METERS, TILE_PX } from '../../core/sources/terrain';
import { terrariumTile, tileIn } from '../../dev/sources/map/terrariumTile';
import { sampleBytes, samplePath } from './samples';
import { reply, testServices } from './services';

const DEEPEST_STORED_ZOOM = 7;

const pathOf = (zoom: number, x: number, y: number) =>
  `map/terrain/derived-terrarium/${zoom}/${x}/${y}.png`;

const stored = (path: string) => (existsSync(samplePath(path)) ? sampleBytes(path) : null);

const decoded = new Map<string, Buffer | null>();

/** At a pixel of the whole world. The samples leave out tiles with no US land. */
function storedMeters(col: number, row: number): number {
  const path = pathOf(DEEPEST_STORED_ZOOM, Math.floor(col / TILE_PX), Math.floor(row / TILE_PX));
  if (!decoded.has(path)) {
    const file = stored(path);
    decoded.set(path, file && PNG.sync.read(file).data);
  }
  const rgba = decoded.get(path);
  const at = ((row % TILE_PX) * TILE_PX + (col % TILE_PX)) * 4;
  return rgba ? PIXEL_METERS.public(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!) : 0;
}

/** The PNG for a tile's URL. Zooms deeper than the stored ones are enlarged from them. */
export function sampleTile(url: string): Uint8Array {
  const { zoom, x, y } = tileIn(url);
  if (zoom <= DEEPEST_STORED_ZOOM) return stored(pathOf(zoom, x, y)) ?? terrariumTile(() => 0);
  const scale = 2 ** (zoom - DEEPEST_STORED_ZOOM);
  return terrariumTile((tileCol, tileRow) => {
    const across = (x * TILE_PX + tileCol + 0.5) / scale - 0.5;
    const down = (y * TILE_PX + tileRow + 0.5) / scale - 0.5;
    const blend = (at: number, read: (whole: number) => number) =>
      read(Math.floor(at)) * (1 - (at % 1)) + read(Math.floor(at) + 1) * (at % 1);
    return blend(down, (row) => blend(across, (col) => storedMeters(col, row)));
  });
}

const sampleTerrainFetch: Fetch = async (url) => reply(sampleTile(url));

export const sampleTerrain = (code: StateCode) =>
  fetchTerrain({ services: testServices({ fetch: sampleTerrainFetch }) }, stageOf(code));

export const sampleModel = async (code: StateCode, detail: ModelDetail = 'full') =>
  runSliced(buildModel(await loadGeography(code), await sampleTerrain(code), detail));
