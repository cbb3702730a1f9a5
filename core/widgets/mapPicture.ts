/** Takes the State map widget's picture, from the same scene as the Map tab. */
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BASE_STYLE, SOURCE_TILING } from '../map/baseStyle';
import { lens } from '../map/camera';
import { homeCamera } from '../map/framing';
import { landLayers, landSources, stackParts } from '../map/landScene';
import { atlasResource, finestDetail, modelResource, terrainResource } from '../map/modelResources';
import { composeScene, type Scene } from '../map/scene';
import { toPosition, toStage } from '../map/stage';
import { surfaceAt } from '../map/stateModel';
import { newestRain } from '../map/weather/newestRain';
import { placeKey, type Place } from '../places/place';
import type { StateCode } from '../places/states';
import type { Look } from '../quantities';
import type { WidgetHost } from '../services';
import type { LoadContext } from '../storage/cache';
import { withDeadline } from '../waiting';
import type { MapPicture } from './radarResources';
import { MAP_PICTURE } from './types';

/** On Android a snapshot that fails never settles. */
const SNAPSHOT_TIMEOUT_MS = 15_000;
const MARGINS = { top: 4, right: 10, bottom: 12, left: 10 };

async function loadModel({ cache, services }: LoadContext, code: StateCode) {
  const { geography, model } = (await cache.get(atlasResource(code))).body;
  if (model.detail !== 'flat') return { geography, model };
  const { body: terrain } = await cache.get(terrainResource(geography));
  const built = await cache.get(modelResource(geography, terrain, finestDetail(services)));
  return { geography, model: built.body };
}

const styleOf = ({ sources, layers }: Scene): StyleSpecification => ({
  ...BASE_STYLE,
  sources: Object.fromEntries(
    sources.map(({ id, ...source }) => [id, { type: 'geojson', ...SOURCE_TILING, ...source }]),
  ),
  layers,
});

export async function takeMapPicture(
  context: LoadContext,
  host: WidgetHost,
  code: StateCode,
  places: Place[],
): Promise<MapPicture> {
  const { geography, model } = await loadModel(context, code);
  const spots = places.map((place) => toStage(model.stage, place));
  const camera = homeCamera(geography.outline, spots[0]!, MAP_PICTURE, MARGINS);
  const land = landSources(model);
  const { grounds } = await host.surface();

  async function snap(look: Look) {
    const rain = await newestRain(context, model, look);
    const parts = stackParts(land, landLayers(look, grounds[look]), rain ? [rain.part] : []);
    const view = { ...camera, ...MAP_PICTURE, center: toPosition(camera.center) };
    const png = await withDeadline(SNAPSHOT_TIMEOUT_MS, () =>
      host.snapMap({ ...view, style: styleOf(composeScene(parts)) }),
    );
    return { png, radarTime: rain?.time ?? null };
  }

  // Neither replaces the last picture until both are made.
  const [light, dark] = [await snap('light'), await snap('dark')];
  const view = lens(camera, MAP_PICTURE);
  const pins = spots.map((spot) => view.toScreen(spot, surfaceAt(model, spot)));
  return {
    addresses: {
      light: await host.keepPicture(`${code}-light`, light.png),
      dark: await host.keepPicture(`${code}-dark`, dark.png),
    },
    radarTime: light.radarTime,
    pins: Object.fromEntries(places.map((place, i) => [placeKey(place), pins[i] ?? null])),
  };
}
