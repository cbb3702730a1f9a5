import { cross, greatest, mean, range } from 'd3-array';
import fc from 'fast-check';
import type { Feature, LineString, MultiPolygon } from 'geojson';
import { describe, expect, test } from 'vitest';
import { MAP_LAYERS } from '../../../../core/map/layers';
import { distance, encloses } from '../../../../core/map/plane';
import { composeScene, type SceneLayer, type ScenePart } from '../../../../core/map/scene';
import {
  fromPosition,
  toLatLon,
  toStage,
  UNIT_METERS,
  type StagePoint,
} from '../../../../core/map/stage';
import { summitTop, surfaceAt, type StateModel } from '../../../../core/map/stateModel';
import { canopyOf } from '../../../../core/map/weather/canopy';
import { legendOf } from '../../../../core/map/weather/legends';
import { newestRain } from '../../../../core/map/weather/newestRain';
import { NO_DATA_BAND } from '../../../../core/map/weather/paint';
import { rainBandAt, rainPart, rainSlabs } from '../../../../core/map/weather/rain';
import { pixelAt, radarArea } from '../../../../core/radar/area';
import { toEcho } from '../../../../core/radar/echo';
import { runSliced } from '../../../../core/slices';
import { sampleFetch } from '../../../../dev/sources/sampleFetch';
import { madeUpModel, PEAK } from '../../../support/madeUpLand';
import { FORECAST_START, forecasting, loadAllRain, loadLayer } from '../../../support/mapWeather';
import { nativeStyleFaults } from '../../../support/nativeStyle';
import { loadContext } from '../../../support/services';

const model = await madeUpModel('CO');
const STYLE = { look: 'light', pitch: 45, isRainOn: true, isTemperatureOn: true } as const;
const [WEST, EAST] = [
  { x: 41.3, y: 91.3 },
  { x: 221.3, y: 91.3 },
];
const inland = fc.record({
  x: fc.integer({ min: 5, max: 250 }),
  y: fc.integer({ min: 5, max: 180 }),
});
const featuresOf = (parts: ScenePart[]) =>
  composeScene(parts).sources.flatMap(({ data }) => data.features);

/** The properties of the highest shape over a point. */
function topAt(features: Feature[], point: StagePoint) {
  const over = features.filter(({ geometry }) =>
    encloses(
      (geometry as MultiPolygon).coordinates.flat().map((ring) => ring.map(fromPosition)),
      point,
    ),
  );
  return greatest(over, ({ properties }) => properties!.top)?.properties;
}

describe('rain', () => {
  async function draw(land: StateModel, dbzAt: (col: number, row: number) => number) {
    const area = radarArea(land.code)!;
    const echoes = new Uint8Array(area.width * area.height).map((_, i) =>
      toEcho(dbzAt(i % area.width, Math.floor(i / area.width))),
    );
    const slabs = await runSliced(rainSlabs(land.stage, await canopyOf(land), area, echoes));
    return { area, echoes, slabs };
  }

  test('a storm is drawn over its own ground and just above it, on the plain or the peak', async () => {
    const area = radarArea('CO')!;
    await fc.assert(
      fc.asyncProperty(inland, async (spot) => {
        const pin = toLatLon(model.stage, spot);
        const pixel = pixelAt(area, pin)!;
        const rain = await draw(model, (col, row) =>
          Math.hypot(col - (pixel % area.width), row - pixel / area.width) < 6 ? 42 : 0,
        );
        const sheet = topAt(rain.slabs, spot)!;
        expect(sheet.band).toBe(3);
        expect(sheet.top).toBeGreaterThan(surfaceAt(model, spot));
        if (spot === PEAK || distance(spot, PEAK) > 25) {
          expect(sheet.top).toBeLessThan(surfaceAt(model, spot) + 5 * UNIT_METERS);
        }
        expect(topAt(rain.slabs, { ...spot, x: spot.x + 8 })).toBeUndefined();
        expect(rainBandAt(rain, pin)?.words).toBe('Heavy precipitation');
        expect(rainBandAt(rain, { ...pin, lat: pin.lat + 0.3 })).toBeNull();
      }),
      { numRuns: 15, examples: [[PEAK]] },
    );
  });

  test('the far Aleutians, beyond the radar, are grayed out and the dry mainland is not', async () => {
    const alaska = await madeUpModel('AK', () => 0);
    const { slabs } = await draw(alaska, () => 0);
    expect(slabs.map(({ properties }) => properties!.band)).toEqual([NO_DATA_BAND]);
    expect(topAt(slabs, toStage(alaska.stage, { lat: 52.9, lon: 172.95 }))).toBeDefined();
    expect(topAt(slabs, toStage(alaska.stage, { lat: 64.8, lon: -147.7 }))).toBeUndefined();
  });
});

test('temperature’s pieces keep the land’s own heights, and the peak is colder', async () => {
  const drawn = await loadLayer(
    forecasting(() => ({ temp: 60 })),
    model,
    'temp',
  );
  const pieces = featuresOf(drawn.partsAt(0, STYLE));
  fc.assert(
    fc.property(
      inland,
      (spot) => Math.abs(topAt(pieces, spot)!.top - surfaceAt(model, spot)) <= model.rise,
    ),
    { examples: [[PEAK]] },
  );
  const foot = { ...PEAK, x: PEAK.x + 15 };
  expect(topAt(pieces, EAST)!.t0 / 10).toBeCloseTo(60, 0);
  expect(topAt(pieces, PEAK)!.t0).toBeLessThan(topAt(pieces, foot)!.t0 - 100);
});

test('clouds float above the peaks, and only where it is cloudy', async () => {
  const context = forecasting(({ lon }) => ({ cloud: lon < -105.5 ? 0 : 100 }));
  const decks = featuresOf((await loadLayer(context, model, 'cloud')).partsAt(0, STYLE));
  expect(topAt(decks, WEST)).toBeUndefined();
  expect(topAt(decks, EAST)).toBeDefined();
  expect(decks.every(({ properties }) => properties!.base > summitTop(model))).toBe(true);
});

test.each([25, 50, 75])(
  'at %i percent, clouds cover about that share of the land',
  async (cloud) => {
    const drawn = await loadLayer(
      forecasting(() => ({ cloud })),
      model,
      'cloud',
    );
    const lowestDeck = featuresOf(drawn.partsAt(0, STYLE)).slice(0, 1);
    const spots = cross(range(5, 250, 7), range(5, 180, 7), (x, y) => ({ x, y }));
    const covered = mean(spots, (spot) => (topAt(lowestDeck, spot) ? 100 : 0))!;
    expect(Math.abs(covered - cloud)).toBeLessThan(8);
  },
);

test.each(['temp', 'cloud', 'wind'] as const)(
  'land with no %s forecast is grayed out',
  async (layer) => {
    const context = forecasting(({ lon }) => (lon < -106 ? null : {}));
    const ground = featuresOf(
      (await loadLayer(context, model, layer)).partsAt(0, STYLE).slice(0, 1),
    );
    const isGray = (spot: StagePoint) =>
      layer === 'temp'
        ? !('t0' in topAt(ground, spot)!)
        : topAt(ground, spot)?.band === NO_DATA_BAND;
    expect([isGray(WEST), isGray(EAST)]).toEqual([true, false]);
  },
);

test('wind runs downwind, further in the same time where it blows harder', async () => {
  const context = forecasting(({ lon }) => ({ wind: lon < -105.5 ? 5 : 30, windFrom: 230 }));
  const parts = (await loadLayer(context, model, 'wind')).partsAt(0, STYLE);
  const lines = featuresOf(parts).map(({ geometry }) => {
    const path = (geometry as LineString).coordinates.map(fromPosition);
    return { from: path[0]!, to: path.at(-1)! };
  });
  const lengthNear = (spot: StagePoint) =>
    mean(lines, ({ from, to }) => (distance(from, spot) < 30 ? distance(from, to) : null))!;
  expect(lines.every(({ from, to }) => to.x > from.x && to.y < from.y)).toBe(true);
  expect(lengthNear(EAST)).toBeGreaterThan(2.5 * lengthNear(WEST));
  expect(composeScene(parts, 100).layers).not.toEqual(composeScene(parts, 200).layers);
});

describe('the whole scene', async () => {
  const now = () => FORECAST_START;
  const context = loadContext({ now, fetch: sampleFetch({ now, scenario: 'storms' }) });
  const frames = await loadAllRain(context, model);
  const drawn = await Promise.all(
    (['temp', 'cloud', 'wind'] as const).map((layer) => loadLayer(context, model, layer)),
  );

  test('is valid and supported natively at every step and tick, with the same sources', () => {
    const sceneAt = (
      step: number,
      hour: number | null,
      ms: number | null,
      look: 'light' | 'dark',
    ) => {
      const forecast = drawn.flatMap((layer) => layer.partsAt(hour, { ...STYLE, look }));
      return composeScene([rainPart(frames, frames[step]!, look), ...forecast], ms);
    };
    const first = sceneAt(0, 0, null, 'light');
    const ticks = fc.option(fc.nat(500).map((tick) => tick * 25));
    fc.assert(
      fc.property(
        fc.nat(17),
        fc.option(fc.nat(8)),
        ticks,
        fc.constantFrom('light', 'dark'),
        (...at) => {
          const scene = sceneAt(...at);
          expect(nativeStyleFaults(scene)).toEqual([]);
          expect(scene.sources.every((source, i) => source === first.sources[i])).toBe(true);
          const unpainted = (layer: SceneLayer) => ({ ...layer, paint: Object.keys(layer.paint!) });
          expect(scene.layers.map(unpainted)).toEqual(first.layers.map(unpainted));
        },
      ),
      { numRuns: 40 },
    );
    expect(first.sources).toHaveLength(18 + 3);
  });

  test('the native check notices a property that only browsers have', () => {
    const { sources } = rainPart(frames, null, 'light');
    const layer: SceneLayer = {
      id: 'a',
      type: 'line',
      source: sources[0]!.id,
      paint: { 'line-dasharray': ['get', 'dashes'] },
    };
    expect(nativeStyleFaults({ sources, layers: [layer] })).toEqual([
      'a: line-dasharray is not supported natively',
    ]);
  });

  test('the newest frame can be had alone, with no screen', async () => {
    const newest = await newestRain(context, model, 'dark');
    expect(newest).toEqual({
      time: frames[6]!.time,
      part: rainPart([frames[6]!], frames[6]!, 'dark'),
    });
  });
});

test('legends are in the user’s units', () => {
  const scales = (units: 'us' | 'metric') =>
    MAP_LAYERS.map((layer) => {
      const { labels, unit } = legendOf(layer, 'ready', { style: STYLE, units, span: [31, 67] });
      return [...labels, unit].join(' ');
    });
  expect(scales('us')).toEqual(['0.01 0.1 2+ in/h', '30 49 68 °F', '0 50 100 %', '0 15 30+ mph']);
  expect(scales('metric')).toEqual(['0.2 3 50+ mm/h', '-2 9 20 °C', '0 50 100 %', '0 25 50+ km/h']);
});
