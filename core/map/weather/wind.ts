/**
 * Wind as streaks that run along fixed lines. Every streak takes the same time over its line, and a
 * line is longer where it blows harder, so speed shows with no new geometry for any tick.
 */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { cross, mean, range } from 'd3-array';
import type { Feature } from 'geojson';
import { toRadians } from '../../geo';
import type { Look } from '../../quantities';
import type { SlicedWork } from '../../slices';
import { ZOOM_LIMITS } from '../baseStyle';
import { stageShift } from '../camera';
import { valueAt } from '../grid';
import { sceneSource, type SceneLayer, type ScenePart, type SceneSource } from '../scene';
import { toPosition, UNIT_METERS, type StagePoint } from '../stage';
import { surfaceAt, type StateModel } from '../stateModel';
import { fieldGrids } from './blend';
import type { LayerStyle } from './paint';
import { markScale, scatter } from './scatter';
import type { StateForecast } from './stateForecast';

/** Streaks get no bolder beyond this. */
export const STRONG_WIND_MPH = 30;
export const WIND_INK: Record<Look, string> = { light: '14, 48, 62', dark: '255, 255, 255' };

const OPACITY = { light: 0.7, dark: 0.9 };

const LINE_GAP_UNITS = 13;
const SHORTEST_UNITS = 8;
const UNITS_PER_MPH = 1.1;
const SEGMENTS_EACH_WAY = 3;

/** Lines take turns in groups, so that the streaks do not pulse as one. */
const GROUPS = 3;
const RUN_MS = 2200;
/** As shares of a line. */
const TAIL = 0.6;
const NOSE = 0.04;

interface DrawnWind {
  source: SceneSource;
  hours: number;
  /** The land's mean height, in stage units. */
  altitude: number;
}

export function* drawWind(model: StateModel, forecast: StateForecast): SlicedWork<DrawnWind> {
  const seeds = scatter(model, LINE_GAP_UNITS * markScale(model));
  const fields = forecast.hours.flatMap(({ wind, east, north }) => [wind, east, north]);
  const { grid, values } = yield* fieldGrids(model.stage, forecast, fields);

  const features: Feature[] = [];
  for (const hour of forecast.hours.keys()) {
    const [speeds, east, north] = values.slice(3 * hour);
    const follow = (seed: StagePoint, stride: number) => {
      const path: StagePoint[] = [];
      for (let at = seed; path.length < SEGMENTS_EACH_WAY; path.push(at)) {
        const heading = Math.atan2(valueAt(grid, north!, at), valueAt(grid, east!, at));
        if (Number.isNaN(heading)) break;
        at = { x: at.x + stride * Math.cos(heading), y: at.y - stride * Math.sin(heading) };
      }
      return path;
    };
    for (const [n, seed] of seeds.entries()) {
      const mph = Math.round(valueAt(grid, speeds!, seed));
      const stride = (SHORTEST_UNITS + mph * UNITS_PER_MPH) / (2 * SEGMENTS_EACH_WAY);
      const path =
        mph > 0 ? [...follow(seed, -stride).reverse(), seed, ...follow(seed, stride)] : [];
      if (path.length < 2) continue;
      features.push({
        type: 'Feature',
        properties: { layer: groupId(hour, n % GROUPS), mph },
        geometry: { type: 'LineString', coordinates: path.map(toPosition) },
      });
      yield;
    }
  }
  return {
    source: { ...sceneSource('wind', features), lineMetrics: true },
    hours: forecast.hours.length,
    altitude: (mean(seeds, (seed) => surfaceAt(model, seed)) ?? 0) / UNIT_METERS,
  };
}

const groupId = (hour: number, group: number) => `wind-${hour}-${group}`;

const widthByMph = (scale: number): ExpressionSpecification => [
  '*',
  scale,
  ['interpolate', ['linear'], ['get', 'mph'], 0, 0.8, STRONG_WIND_MPH, 1.9],
];
const WIDTH: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  10,
  widthByMph(1),
  ZOOM_LIMITS.maxZoom,
  widthByMph(2.4),
];

/** A streak whose head is this far along the line, and whose tail fades behind it. */
function streak(head: number, look: Look): ExpressionSpecification {
  const inside = [head - TAIL, head, head + NOSE].filter((at) => at > 0 && at < 1);
  const stops = [0, ...inside, 1].flatMap((at) => {
    const alpha = Math.max(at <= head ? 1 - (head - at) / TAIL : 1 - (at - head) / NOSE, 0);
    return [at, `rgba(${WIND_INK[look]}, ${alpha.toFixed(2)})`];
  });
  return ['interpolate', ['linear'], ['line-progress'], ...stops] as ExpressionSpecification;
}

export function windPart(
  { source, hours, altitude }: DrawnWind,
  shownHour: number | null,
  { look, pitch }: LayerStyle,
): ScenePart {
  // Lines lie on the ground. Moved away from the eye, they seem to be at the land's height.
  const translate = stageShift(0, -altitude * Math.tan(toRadians(pitch)));
  const groups = cross(range(hours), range(GROUPS));
  const layerOf = ([hour, group]: [number, number], head: number): SceneLayer => ({
    id: groupId(hour, group),
    type: 'line',
    source: source.id,
    filter: ['==', ['get', 'layer'], groupId(hour, group)],
    layout: { 'line-cap': 'round' },
    paint: {
      'line-gradient': streak(head, look),
      'line-opacity': hour === shownHour ? OPACITY[look] : 0,
      'line-width': WIDTH,
      'line-translate': translate,
      'line-translate-anchor': 'viewport',
    },
  });
  const still = groups.map((group) => layerOf(group, (1 + TAIL) / 2));
  return {
    sources: [source],
    layers: still,
    layersAt: (elapsedMs) =>
      groups.map(([hour, group], i) => {
        const phase = (elapsedMs / RUN_MS + group / GROUPS) % 1;
        return hour === shownHour ? layerOf([hour, group], phase * (1 + TAIL)) : still[i]!;
      }),
  };
}
