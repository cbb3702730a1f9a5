/** The steps from a state's code to its finished model. None of them needs a screen. */
import type { StateCode } from '../places/states';
import { loadTowns, type Town } from '../places/towns';
import type { DataServices } from '../services';
import { runSliced } from '../slices';
import { fetchTerrain, terrainProvider, type Terrain } from '../sources/terrain';
import type { Resource } from '../storage/cache';
import { fileShelf } from '../storage/fileShelf';
import { buildFlatModel, buildModel } from './buildModel';
import { loadGeography, type Geography } from './geography';
import { decodeModel, encodeModel } from './modelFile';
import type { ModelDetail, StateModel } from './stateModel';

/** All that is known of a state without the network. */
export interface StateAtlas {
  geography: Geography;
  towns: Town[];
  /** The stored model, or else a flat one. */
  model: StateModel;
}

/** Land does not change, and what is worth keeping is kept in a file. */
const LASTING = { ttlMin: Infinity, transient: true };

export const finestDetail = ({ device }: DataServices): ModelDetail =>
  device.isLowMemory ? 'coarse' : 'full';

function modelFile(services: DataServices, geography: Geography) {
  const shelf = fileShelf<StateModel>(services.files, {
    name: 'model',
    maxFiles: 12,
    maxBytes: 10_000_000,
    encode: (model) => runSliced(encodeModel(model)),
    decode: (file) => runSliced(decodeModel(geography, file)),
  });
  // The map credits the build's provider, so it must not show another's heights.
  const key = `${geography.code}.${terrainProvider(services)}`;
  return { read: () => shelf.read(key), write: (model: StateModel) => shelf.write(key, model) };
}

export const atlasResource = (code: StateCode): Resource<StateAtlas> => ({
  ...LASTING,
  key: `atlas/${code}`,
  async load({ services, signal }) {
    const [geography, towns] = await Promise.all([loadGeography(code), loadTowns(code)]);
    const stored = await modelFile(services, geography).read();
    const model = stored ?? (await runSliced(buildFlatModel(geography), signal));
    return { geography, towns, model };
  },
});

export const terrainResource = ({ code, stage }: Geography): Resource<Terrain> => ({
  ...LASTING,
  key: `terrain/${code}`,
  load: (context) => fetchTerrain(context, stage),
});

export const modelResource = (
  geography: Geography,
  terrain: Terrain,
  detail: ModelDetail,
): Resource<StateModel> => ({
  ...LASTING,
  key: `model/${geography.code}/${detail}`,
  async load({ services, signal }) {
    const model = await runSliced(buildModel(geography, terrain, detail), signal);
    if (detail === finestDetail(services)) await modelFile(services, geography).write(model);
    return model;
  },
});
