import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadGeography } from '../../../core/map/geography';
import { decodeModel, encodeModel } from '../../../core/map/modelFile';
import { atlasResource, modelResource, terrainResource } from '../../../core/map/modelResources';
import type { ModelDetail } from '../../../core/map/stateModel';
import type { Services } from '../../../core/services';
import { runSliced } from '../../../core/slices';
import { Cache } from '../../../core/storage/cache';
import { sampleFetch } from '../../../dev/sources/sampleFetch';
import { loneMountain, madeUpModel } from '../../support/madeUpLand';
import { switchableConnectivity, testServices } from '../../support/services';

const online = () => testServices({ fetch: sampleFetch({ now: Date.now, scenario: 'fair' }) });

async function build(services: Services, detail: ModelDetail) {
  const cache = new Cache(services);
  const geography = await loadGeography('VT');
  const terrain = await cache.get(terrainResource(geography));
  return (await cache.get(modelResource(geography, terrain.body, detail))).body;
}

async function reopenOffline(services: Services) {
  const cache = new Cache({ ...services, connectivity: switchableConnectivity(false) });
  return (await cache.get(atlasResource('VT'))).body.model;
}

describe('a stored model', () => {
  it('opens offline just as it was built', async () => {
    const services = online();
    const built = await build(services, 'full');
    const asData = (model: object) => JSON.parse(JSON.stringify(model));
    expect(asData(await reopenOffline(services))).toEqual(asData(built));
  });

  it('is the coarse one only on a low-memory device', async () => {
    const roomy = online();
    const small = { ...online(), device: { ...roomy.device, isLowMemory: true } };
    await Promise.all([build(roomy, 'coarse'), build(small, 'coarse')]);
    expect((await reopenOffline(roomy)).detail).toBe('flat');
    expect((await reopenOffline(small)).detail).toBe('coarse');
  });

  it("is not shown under another provider's credit", async () => {
    const services = online();
    await build(services, 'full');
    expect((await reopenOffline({ ...services, mapboxToken: 'pk.test' })).detail).toBe('flat');
  });

  it('is refused wherever it is cut short', async () => {
    const geography = await loadGeography('CO');
    const file = await runSliced(encodeModel(await madeUpModel('CO', loneMountain, 'coarse')));
    await fc.assert(
      fc.asyncProperty(fc.nat(file.length - 1), async (length) => {
        await expect(runSliced(decodeModel(geography, file.slice(0, length)))).rejects.toThrow();
      }),
    );
  });
});
