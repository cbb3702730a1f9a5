import { extent } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ZOOM_LIMITS } from '../../../core/map/baseStyle';
import { lens, liftIntoView, pick } from '../../../core/map/camera';
import { homeCamera } from '../../../core/map/framing';
import { loadGeography } from '../../../core/map/geography';
import { distance } from '../../../core/map/plane';
import { toStage } from '../../../core/map/stage';
import { elevationAt, isOnLand, surfaceAt } from '../../../core/map/stateModel';
import { STATE_CODES } from '../../../core/places/states';
import { loadTowns } from '../../../core/places/towns';
import { madeUpModel, PEAK } from '../../support/madeUpLand';

const PHONE = { width: 390, height: 844 };
const INSETS = { top: 160, right: 12, bottom: 220, left: 12 };
const TILTED = { center: { x: 100, y: 110 }, zoom: 10.4, bearing: 130, pitch: 60 };

describe('a press', () => {
  it('on a peak in a tilted, rotated view gives the peak, not the ground behind it', async () => {
    const model = await madeUpModel('CO');
    const view = lens(TILTED, PHONE);
    const finger = view.toScreen(PEAK, surfaceAt(model, PEAK))!;

    const pressed = pick(model, TILTED, PHONE, finger);
    expect(distance(pressed, PEAK)).toBeLessThan(0.2);
    expect(elevationAt(model, pressed)).toBe(14_000);
    expect(elevationAt(model, view.toStage(finger, 0))).toBe(4000);
  });

  it('finds land that is drawn under the finger, from any angle', async () => {
    const model = await madeUpModel('CO');
    const within = (min: number, max: number) => fc.integer({ min, max });
    const target = fc.record({ x: within(100, 156), y: within(60, 120) });
    fc.assert(
      fc.property(within(-180, 180), within(0, 60), target, (bearing, pitch, point) => {
        const camera = { ...TILTED, bearing, pitch };
        const view = lens(camera, PHONE);
        const finger = view.toScreen(point, surfaceAt(model, point))!;
        const pressed = pick(model, camera, PHONE, finger);
        // A press on a terrace's wall gives the top of that wall.
        expect(distance(view.toScreen(pressed, surfaceAt(model, pressed))!, finger)).toBeLessThan(
          3,
        );
      }),
    );
  });

  it('that its card would hide is slid into view', async () => {
    const model = await madeUpModel('CO');
    const lifted = liftIntoView(model, TILTED, PHONE, PEAK, 200)!;
    expect(lens(lifted, PHONE).toScreen(PEAK, surfaceAt(model, PEAK))!.y).toBeCloseTo(200);
    expect(liftIntoView(model, TILTED, PHONE, PEAK, 600)).toBeNull();
  });

  it('beside the model gives no land', async () => {
    const model = await madeUpModel('CO');
    expect(isOnLand(model, pick(model, TILTED, PHONE, { x: 195, y: 5 }))).toBe(false);
  });
});

describe('the opening view', () => {
  it.each(['CO', 'FL', 'TN', 'MI', 'RI'] as const)(
    'fills the room with all of %s',
    async (code) => {
      const { outline } = await loadGeography(code);
      const view = lens(homeCamera(outline, outline[0]![0]!, PHONE, INSETS), PHONE);
      const seen = outline.flat().map((point) => view.toScreen(point, 0)!);
      const [left = NaN, right = NaN] = extent(seen, ({ x }) => x);
      const [top = NaN, bottom = NaN] = extent(seen, ({ y }) => y);
      expect(Math.min(left - 12, 378 - right, top - 160, 624 - bottom)).toBeGreaterThan(-3);
      expect(Math.max((right - left) / 366, (bottom - top) / 464)).toBeGreaterThan(0.93);
    },
  );

  it('keeps a pin in the far Aleutians in sight', async () => {
    const { outline, stage } = await loadGeography('AK');
    const adak = toStage(stage, { lat: 51.88, lon: -176.66 });
    const view = lens(homeCamera(outline, adak, PHONE, INSETS), PHONE);
    expect(view.toScreen(adak, 0)!.x).toBeGreaterThan(10);
  });

  it.each([
    { width: 320, height: 568 },
    { width: 1366, height: 1024 },
  ])('is within the zoom limits for every state at $width by $height', async (size) => {
    for (const code of STATE_CODES) {
      const { outline, stage } = await loadGeography(code);
      const { zoom } = homeCamera(
        outline,
        toStage(stage, (await loadTowns(code))[0]!),
        size,
        INSETS,
      );
      expect(zoom, code).toBeGreaterThanOrEqual(ZOOM_LIMITS.minZoom);
      expect(zoom, code).toBeLessThanOrEqual(ZOOM_LIMITS.maxZoom);
    }
  });
});
