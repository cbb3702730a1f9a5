/** Elevation tiles: Mapbox Terrain-RGB when the build has a token, else the public Terrain Tiles. */
import { cross, range } from 'd3-array';
import type { Grid } from '../map/grid';
import { northing, type Stage } from '../map/stage';
import { METERS_PER_FOOT } from '../quantities';
import type { DataServices } from '../services';
import { runSliced, type SlicedWork } from '../slices';
import { decodePngInTurn } from './png';
import { asBytes, isNotFound, request, SourceError, type RequestContext } from './request';

export const TILE_PX = 256;

/** Pixels kept around the state, for the cells on its edge. */
const MARGIN_PX = 3;

/** Lower than any sea floor. A black pixel, which is a hole in the data, decodes to less. */
const DEEPEST_METERS = -9999;

export type TerrainProvider = 'mapbox' | 'public';

export const terrainProvider = ({
  mapboxToken,
}: Pick<DataServices, 'mapboxToken'>): TerrainProvider => (mapboxToken ? 'mapbox' : 'public');

export const PIXEL_METERS = {
  mapbox: (r: number, g: number, b: number) => -10_000 + 0.1 * (r * 65_536 + g * 256 + b),
  public: (r: number, g: number, b: number) => r * 256 + g + b / 256 - 32_768,
};

/** The tiles' own pixels over a state, sea floor included. */
export interface Terrain {
  grid: Grid;
  feet: Float32Array;
}

type TerrainContext = RequestContext & { services: Pick<DataServices, 'mapboxToken'> };

/** Null for open sea, where Mapbox has no tile. */
async function fetchTile(context: TerrainContext, zoom: number, x: number, y: number) {
  const { mapboxToken } = context.services;
  const path = `${zoom}/${(x + 2 ** zoom) % 2 ** zoom}/${y}`;
  const size = { width: TILE_PX, height: TILE_PX };
  try {
    return await request(context, {
      url: mapboxToken
        ? `https://api.mapbox.com/v4/mapbox.terrain-rgb/${path}.pngraw?access_token=${encodeURIComponent(mapboxToken)}`
        : `https://s3.amazonaws.com/elevation-tiles-prod/terrarium/${path}.png`,
      read: asBytes((bytes) => decodePngInTurn(bytes, size, context.signal)),
    });
  } catch (error) {
    if (mapboxToken && isNotFound(error)) return null;
    throw error;
  }
}

/** Asks only for the whole state, so the requests say nothing of where in it the user is. */
export async function fetchTerrain(context: TerrainContext, stage: Stage): Promise<Terrain> {
  // The lowest zoom that gives each stage unit a pixel.
  const zoom = Math.ceil(Math.log2(360 / TILE_PX / stage.lonPerUnit));
  const pxPerDegree = (TILE_PX * 2 ** zoom) / 360;
  const step = 1 / (pxPerDegree * stage.lonPerUnit);
  const westPx = (stage.bounds.west + 180) * pxPerDegree;
  const northPx = (180 - northing(stage.bounds.north)) * pxPerDegree;
  const firstCol = Math.floor(westPx) - MARGIN_PX;
  const firstRow = Math.floor(northPx) - MARGIN_PX;
  const grid: Grid = {
    cols: Math.ceil(stage.width / step) + 2 * MARGIN_PX,
    rows: Math.ceil(stage.height / step) + 2 * MARGIN_PX,
    left: (firstCol + 0.5 - westPx) * step,
    top: (firstRow + 0.5 - northPx) * step,
    step,
  };

  const terrain = { grid, feet: new Float32Array(grid.cols * grid.rows) };
  const provider = terrainProvider(context.services);
  const tilesOver = (first: number, count: number) =>
    range(Math.floor(first / TILE_PX), Math.ceil((first + count) / TILE_PX));
  const found = await Promise.all(
    cross(tilesOver(firstCol, grid.cols), tilesOver(firstRow, grid.rows), async (x, y) => {
      const rgba = await fetchTile(context, zoom, x, y);
      if (!rgba) return false;
      const work = paste(terrain, rgba, provider, x * TILE_PX - firstCol, y * TILE_PX - firstRow);
      await runSliced(work, context.signal);
      return true;
    }),
  );
  if (!found.includes(true)) throw new SourceError('status', 'No tile covers the state', 404);
  return terrain;
}

function* paste(
  { grid: { cols, rows }, feet }: Terrain,
  rgba: Uint8Array,
  provider: TerrainProvider,
  left: number,
  top: number,
): SlicedWork<void> {
  const toMeters = PIXEL_METERS[provider];
  const endCol = Math.min(left + TILE_PX, cols);
  let lastGood = 0;
  for (let row = Math.max(top, 0); row < Math.min(top + TILE_PX, rows); row++) {
    for (let col = Math.max(left, 0); col < endCol; col++) {
      const at = ((row - top) * TILE_PX + col - left) * 4;
      const meters = toMeters(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!);
      if (meters > DEEPEST_METERS) lastGood = meters / METERS_PER_FOOT;
      feet[row * cols + col] = lastGood;
    }
    yield;
  }
}
