import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stageOf, stateAt } from '../../../core/map/geography';
import { STAGE_SPAN, toLatLon, toStage } from '../../../core/map/stage';
import { STATE_CODES } from '../../../core/places/states';

describe('stateAt', () => {
  it.each([
    ['Denver', 39.74, -104.99, 'CO'],
    ['Kansas City, Kansas', 39.11, -94.68, 'KS'],
    ['Kansas City, Missouri', 39.08, -94.56, 'MO'],
    ['the Capitol', 38.89, -77.01, 'DC'],
    ['Key West', 24.555, -81.78, 'FL'],
    ['a mile off Chicago', 41.88, -87.59, 'IL'],
    ['Attu, beyond 180°', 52.9, 172.9, 'AK'],
    ['Pago Pago', -14.28, -170.7, 'AS'],
    ['Saipan', 15.19, 145.75, 'MP'],
    ['the middle of Lake Michigan', 43.5, -87.1, null],
    ['Toronto', 43.65, -79.38, null],
    ['the North Pole', 90, 0, null],
  ])('places %s', async (_, lat, lon, code) => {
    expect(await stateAt({ lat, lon })).toBe(code);
  });
});

describe('the stage', () => {
  it('turns any point into a longitude that services take, and back', () => {
    const unit = fc.double({ min: -20, max: STAGE_SPAN + 20, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(...STATE_CODES), unit, unit, (code, x, y) => {
        const place = toLatLon(stageOf(code), { x, y });
        expect(Math.abs(place.lon)).toBeLessThanOrEqual(180);
        expect(toStage(stageOf(code), place)).toEqual({
          x: expect.closeTo(x),
          y: expect.closeTo(y),
        });
      }),
    );
  });
});
