import { extent } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { stageOf } from '../../../core/map/geography';
import { valueAt } from '../../../core/map/grid';
import { toStage } from '../../../core/map/stage';
import { STATE_CODES, type StateCode } from '../../../core/places/states';
import type { Fetch } from '../../../core/services';
import { decodePng } from '../../../core/sources/png';
import { fetchTerrain, PIXEL_METERS, type TerrainProvider } from '../../../core/sources/terrain';
import { terrariumTile, tileIn } from '../../../dev/sources/map/terrariumTile';
import { hasSamples, sampleBytes } from '../../support/samples';
import { sampleTerrain } from '../../support/sampleTerrain';
import { recording, reply, testServices } from '../../support/services';

const load = (code: StateCode, fetch: Fetch, mapboxToken: string | null = null) =>
  fetchTerrain({ services: testServices({ fetch, mapboxToken }) }, stageOf(code));

async function urlsFor(code: StateCode, token: string | null = null) {
  const { fetch, urls } = recording(async () => reply('', 404));
  await load(code, fetch, token).catch(() => null);
  return urls;
}

describe('terrain requests', () => {
  it('asks for at most 9 tiles a state, each once', async () => {
    for (const code of STATE_CODES) {
      const urls = await urlsFor(code);
      expect(new Set(urls).size, code).toBe(urls.length);
      expect(urls.length, code).toBeLessThanOrEqual(9);
    }
  });

  it('asks on both sides of 180° for Alaska', async () => {
    const tiles = (await urlsFor('AK')).map(tileIn);
    expect(extent(tiles, (tile) => tile.x)).toEqual([0, 2 ** tiles[0]!.zoom - 1]);
  });

  it('uses Mapbox only when the build has a token', async () => {
    expect((await urlsFor('CO'))[0]).toBe(
      'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/6/12/23.png',
    );
    expect((await urlsFor('CO', 'pk.test'))[0]).toBe(
      'https://api.mapbox.com/v4/mapbox.terrain-rgb/6/12/23.pngraw?access_token=pk.test',
    );
  });
});

describe('terrain replies', () => {
  it.each([
    ['an error page sent as 200', reply('<Error>SlowDown</Error>'), null],
    ['a missing public tile', reply('', 404), null],
    ['a refused token', reply('', 401), 'pk.test'],
    ['a Mapbox with no tile at all', reply('', 404), 'pk.test'],
  ])('fails on %s, and never gives flat land', async (_, answer, token) => {
    await expect(load('CO', async () => answer, token)).rejects.toMatchObject({
      name: 'SourceError',
    });
  });

  it('fills a hole in the data from its neighbor', async () => {
    const tile = terrariumTile((col) => (col === 100 ? -32_768 : 1000));
    const { feet } = await load('CO', async () => reply(tile));
    expect(extent(feet, Math.round)).toEqual([3281, 3281]);
  });
});

describe.skipIf(!hasSamples)('real tiles', () => {
  const recorded = (name: string) => sampleBytes(`map/terrain/recorded/${name}.png`);

  function metersOf(name: string, provider: TerrainProvider) {
    const rgba = decodePng(recorded(name), { width: 256, height: 256 });
    return Array.from({ length: 256 * 256 }, (_, i) =>
      PIXEL_METERS[provider](rgba[4 * i]!, rgba[4 * i + 1]!, rgba[4 * i + 2]!),
    );
  }

  it('reads the same hill from both encodings', () => {
    const middle = 128 * 256 + 128;
    expect(metersOf('terrarium-12-759-1608', 'public')[middle]).toBeCloseTo(1484.7, 1);
    expect(metersOf('terrain-rgb-12-759-1608', 'mapbox')[middle]).toBeCloseTo(1482.5, 1);
  });

  it('reads the sea floor', () => {
    expect(extent(metersOf('terrarium-5-5-12', 'public'), Math.round)).toEqual([-4752, 3831]);
    expect(extent(metersOf('terrarium-12-654-1582', 'public'), Math.round)).toEqual([-114, 342]);
  });

  it("takes Mapbox's 404 for open sea", async () => {
    const land = [reply(recorded('terrain-rgb-12-759-1608'))];
    const { feet } = await load('HI', async () => land.pop() ?? reply('', 404), 'pk.test');
    expect(feet[0]).toBeGreaterThan(1000);
    expect(feet.at(-1)).toBe(0);
  });

  it.each([
    ['IL', { lat: 39.8017, lon: -89.6437 }, 600],
    ['CO', { lat: 39.7392, lon: -104.9903 }, 5280],
    ['CO', { lat: 37.4695, lon: -105.87 }, 7543],
  ] as const)('puts the heights of %s in the right place', async (code, town, expected) => {
    const { grid, feet } = await sampleTerrain(code);
    expect(Math.abs(valueAt(grid, feet, toStage(stageOf(code), town)) - expected)).toBeLessThan(60);
  });
});
