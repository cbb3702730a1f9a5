import { describe, expect, it } from 'vitest';
import { homeCamera } from '../../../core/map/framing';
import { atlasResource } from '../../../core/map/modelResources';
import { distance } from '../../../core/map/plane';
import { isInMapArea, nameSpot } from '../../../core/map/spot';
import { toStage } from '../../../core/map/stage';
import { placeTownLabels, townLandmarks } from '../../../core/map/townLabels';
import type { StateCode } from '../../../core/places/states';
import { Cache } from '../../../core/storage/cache';
import { testServices } from '../../support/services';

const atlasOf = async (code: StateCode) =>
  (await new Cache(testServices()).get(atlasResource(code))).body;

describe('a pressed spot', () => {
  it('is named for the nearest town', async () => {
    const atlas = await atlasOf('CO');
    const at = (lat: number, lon: number) => toStage(atlas.model.stage, { lat, lon });
    expect(nameSpot(atlas, at(39.25, -106.29), 'us')).toBe('Leadville');
    expect(nameSpot(atlas, at(37.99, -102.62), 'us')).toBe('7 mi S of Lamar');
    expect(nameSpot(atlas, at(37.99, -102.62), 'metric')).toBe('11 km S of Lamar');
  });

  it('is outside the map area beyond two miles from the outline', async () => {
    const atlas = await atlasOf('CO');
    const eastOfBorder = (degrees: number) =>
      isInMapArea(atlas, toStage(atlas.model.stage, { lat: 39, lon: -102.046 + degrees }));
    expect([-1, 0.03, 0.1, 9].map(eastOfBorder)).toEqual([true, true, false, false]);
  });

  it('is outside the map area in the sea within the bounds', async () => {
    const atlas = await atlasOf('FL');
    expect(isInMapArea(atlas, toStage(atlas.model.stage, { lat: 27, lon: -85 }))).toBe(false);
  });
});

describe('town names', () => {
  async function colorado() {
    const { geography, model, towns } = await atlasOf('CO');
    const landmarks = townLandmarks(model, towns);
    const size = { width: 390, height: 844 };
    const insets = { top: 100, right: 12, bottom: 200, left: 12 };
    const camera = homeCamera(geography.outline, landmarks[0]!.point, size, insets);
    return { landmarks, room: { camera, size, insets, lineHeight: 16, taken: [] } };
  }
  const names = (labels: { name: string }[]) => labels.map(({ name }) => name);

  it('are a handful of the largest, and suburbs wait for a closer view', async () => {
    const { landmarks, room } = await colorado();
    const opening = names(placeTownLabels(landmarks, room));
    expect(opening).toHaveLength(6);
    expect(opening).toEqual(expect.arrayContaining(['Denver', 'Grand Junction']));
    expect(opening).not.toContain('Boulder');

    const camera = { ...room.camera, center: landmarks[0]!.point, zoom: 12.5 };
    expect(names(placeTownLabels(landmarks, { ...room, camera }))).toContain('Boulder');
  });

  it('keep clear of the pin, and no suburb stands in for a city that had no room', async () => {
    const { landmarks, room } = await colorado();
    const denver = placeTownLabels(landmarks, room)[0]!;
    const labels = placeTownLabels(landmarks, {
      ...room,
      taken: [{ ...denver, y: denver.y - 31 }],
    });
    expect(labels.filter((label) => distance(label, denver) < 12)).toEqual([]);
  });
});
