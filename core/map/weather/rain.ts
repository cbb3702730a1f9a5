/** Rain on the land. Observed, estimated and forecast frames all share one color scale. */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LatLon } from '../../geo';
import { oncePer } from '../../oncePer';
import type { Look } from '../../quantities';
import { pixelX, pixelY, type RadarArea } from '../../radar/area';
import { echoAt, LIGHTEST_RAIN_DBZ, toEcho, UNKNOWN, type Echoes } from '../../radar/echo';
import { frameKey, loadEchoes, type RainFrame } from '../../radar/frames';
import { runInTurn, type SlicedWork } from '../../slices';
import type { Resource } from '../../storage/cache';
import { columnLons, rowLats } from '../grid';
import { sceneSource, type ScenePart, type SceneSource } from '../scene';
import type { Stage } from '../stage';
import type { StateModel } from '../stateModel';
import { canopyOf, drape, type Canopy } from './canopy';
import { NO_DATA_BAND, NO_DATA_COLOR, weatherLayer } from './paint';

/**
 * Periwinkle to pink, which neither the land, its lakes nor the temperature uses. The words name no
 * kind, because radar cannot tell rain from snow.
 */
export const RAIN_BANDS = [
  { dbz: LIGHTEST_RAIN_DBZ, color: '#9DB8FF', words: 'Very light precipitation' },
  { dbz: 20, color: '#3D78FF', words: 'Light precipitation' },
  { dbz: 30, color: '#1F2FD6', words: 'Moderate precipitation' },
  { dbz: 40, color: '#9418E6', words: 'Heavy precipitation' },
  { dbz: 50, color: '#FF3FB0', words: 'Very heavy precipitation' },
] as const;

const OPACITY = 0.76;

export interface DrawnRain {
  time: number;
  area: RadarArea;
  echoes: Echoes;
  source: SceneSource;
}

export const drawnRainResource = (
  model: StateModel,
  area: RadarArea,
  frame: RainFrame,
): Resource<DrawnRain> => ({
  key: `drawnRain/${model.detail}/${frameKey(area, frame)}`,
  ttlMin: Infinity,
  transient: true,
  async load(context) {
    const [echoes, canopy] = await Promise.all([loadEchoes(context, area, frame), canopyOf(model)]);
    const slabs = await runInTurn(rainSlabs(model.stage, canopy, area, echoes), context.signal);
    return {
      time: frame.time,
      area,
      echoes,
      source: sceneSource(`rain-${model.detail}-${frameKey(area, frame)}`, slabs),
    };
  },
});

export function* rainSlabs(stage: Stage, canopy: Canopy, area: RadarArea, echoes: Echoes) {
  const { strength, unknown } = yield* sampleEchoes(stage, canopy, area, echoes);
  const thresholds = RAIN_BANDS.map(({ dbz }) => toEcho(dbz) - 0.5);
  const rain = yield* drape(canopy, strength, thresholds);
  if (!unknown.includes(1)) return rain;
  return [...(yield* drape(canopy, unknown, [0.5], NO_DATA_BAND)), ...rain];
}

/** The picture on the canopy's grid, blended between pixels, and the land that it does not cover. */
function* sampleEchoes(
  stage: Stage,
  { grid, cover }: Canopy,
  area: RadarArea,
  echoes: Echoes,
): SlicedWork<Record<'strength' | 'unknown', Uint8Array>> {
  const { width, height } = area;
  const xs = columnLons(stage, grid).map((lon) => pixelX(area, lon) - 0.5);
  const strength = new Uint8Array(cover.length);
  const unknown = new Uint8Array(cover.length);
  for (const [row, lat] of rowLats(stage, grid).entries()) {
    const y = pixelY(area, lat) - 0.5;
    const isRowInside = y >= 0 && y < height - 1;
    const [start, down] = [(y | 0) * width, y % 1];
    for (let col = 0, cols = xs.length, i = row * cols; col < cols; col++, i++) {
      const x = xs[col]!;
      const at = start + (x | 0);
      const corner = isRowInside && x >= 0 && x < width - 1 ? echoes[at]! : UNKNOWN;
      if (corner === UNKNOWN) {
        if (cover[i]! > 0.01) unknown[i] = 1;
        continue;
      }
      const below = echoes[at + width]!;
      const across = x - (x | 0);
      const upper = corner + (echoes[at + 1]! - corner) * across;
      strength[i] =
        upper + (below + (echoes[at + width + 1]! - below) * across - upper) * down + 0.5;
    }
    yield;
  }
  return { strength, unknown };
}

const layersOf = oncePer(({ id }: SceneSource) => {
  const steps = RAIN_BANDS.flatMap(({ color }, band) => [band, color]);
  const inLook = (look: Look) => {
    const color = [
      'step',
      ['get', 'band'],
      NO_DATA_COLOR[look],
      ...steps,
    ] as ExpressionSpecification;
    return { shown: weatherLayer(id, id, color, OPACITY), hidden: weatherLayer(id, id, color, 0) };
  };
  return { light: inLook('light'), dark: inLook('dark') };
});

/** Every loaded frame stays in the scene, and only `shown` can be seen. */
export const rainPart = (
  frames: readonly DrawnRain[],
  shown: DrawnRain | null,
  look: Look,
): ScenePart => ({
  sources: frames.map(({ source }) => source),
  layers: frames.map((frame) => layersOf(frame.source)[look][frame === shown ? 'shown' : 'hidden']),
});

/** Null where no rain shows. */
export function rainBandAt({ area, echoes }: Pick<DrawnRain, 'area' | 'echoes'>, point: LatLon) {
  const echo = echoAt(area, echoes, point);
  return RAIN_BANDS.findLast(({ dbz }) => echo >= toEcho(dbz)) ?? null;
}
