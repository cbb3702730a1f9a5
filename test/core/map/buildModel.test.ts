import { max, min, sum } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { buildFlatModel } from '../../../core/map/buildModel';
import { MAX_HOLES, MAX_POINTS } from '../../../core/map/contours';
import { loadGeography } from '../../../core/map/geography';
import { landSources } from '../../../core/map/landScene';
import { encodeModel } from '../../../core/map/modelFile';
import { encloses, ringArea } from '../../../core/map/plane';
import { fromPosition, toStage } from '../../../core/map/stage';
import { elevationAt, surfaceAt, terraceTop } from '../../../core/map/stateModel';
import { STATE_CODES, type StateCode } from '../../../core/places/states';
import { runSliced } from '../../../core/slices';
import { madeUpModel, PEAK } from '../../support/madeUpLand';
import { hasSamples } from '../../support/samples';
import { sampleModel } from '../../support/sampleTerrain';

describe('a model', () => {
  it('keeps Death Valley below sea level, and nothing else in California', async () => {
    const model = await madeUpModel('CA', () => -3000, 'coarse');
    expect(elevationAt(model, toStage(model.stage, { lat: 36.23, lon: -116.77 }))).toBe(-282);
    expect(elevationAt(model, toStage(model.stage, { lat: 37.77, lon: -122.45 }))).toBe(0);
  });

  it('lays a lake level on the terrace beneath it', async () => {
    const model = await madeUpModel('UT', ({ x }) => 4000 + 30 * x);
    const lake = toStage(model.stage, { lat: 41.1, lon: -112.55 });
    const terrace = model.water.findIndex((shape) =>
      shape.some(([shore]) => encloses([shore!.map(fromPosition)], lake)),
    );
    expect(terrace).toBeGreaterThan(0);
    expect(surfaceAt(model, lake)).toBe(terraceTop(model, terrace));
  });

  it('knows no elevation while it is flat', async () => {
    const model = await runSliced(buildFlatModel(await loadGeography('CO')));
    expect(model.terraces).toHaveLength(1);
    expect(elevationAt(model, PEAK)).toBeNull();
  });
});

describe.skipIf(!hasSamples)('from real elevation', () => {
  it.each(STATE_CODES)('%s covers its outline, can be drawn, and stores in 1 MB', async (code) => {
    const model = await sampleModel(code);
    const { outline } = await loadGeography(code);
    const area = sum(model.terraces[0]!.flat(), (ring) => ringArea(ring.map(fromPosition)));
    expect(area / sum(outline, ringArea)).toBeCloseTo(1, 1);
    expect(model.levels.length).toBeGreaterThan(5);

    const polygons = [...model.terraces, ...model.water].flat();
    expect(max(polygons, (rings) => rings.flat().length)).toBeLessThan(MAX_POINTS);
    expect(max(polygons, (rings) => rings.length - 1)).toBeLessThanOrEqual(MAX_HOLES);
    expect((await runSliced(encodeModel(model))).length).toBeLessThan(1_000_000);
  });

  it('gives Colorado snow and Florida none', async () => {
    async function tones(code: StateCode) {
      const land = landSources(await sampleModel(code)).find(({ id }) => id === 'land')!;
      return land.data.features.map((terrace) => Number(terrace.properties!.tone));
    }
    expect(max(await tones('CO'))).toBe(1);
    expect(max(await tones('FL'))).toBeLessThan(0.4);
    expect(min(await tones('FL'))).toBe(0);
  });
});
