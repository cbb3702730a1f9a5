/** Brings a maplibre-gl map from one scene to the next, touching only what differs. */
import type { GeoJSONSource, LayerSpecification, Map as GlMap } from 'maplibre-gl';
import { SOURCE_TILING } from '../../core/map/baseStyle';
import type { Scene, SceneLayer } from '../../core/map/scene';

const byId = <T extends { id: string }>(items: T[]) => new Map(items.map((it) => [it.id, it]));

const drawnScenes = new WeakMap<GlMap, Scene>();

export function drawScene(map: GlMap, { sources, layers }: Scene): void {
  const drawn = drawnScenes.get(map) ?? { sources: [], layers: [] };
  drawnScenes.set(map, { sources, layers });
  const [oldSources, newSources] = [byId(drawn.sources), byId(sources)];
  const [oldLayers, newLayers] = [byId(drawn.layers), byId(layers)];
  for (const id of oldLayers.keys()) if (!newLayers.has(id)) map.removeLayer(id);
  for (const id of oldSources.keys()) if (!newSources.has(id)) map.removeSource(id);

  for (const { id, ...source } of sources) {
    const old = oldSources.get(id);
    if (!old) map.addSource(id, { type: 'geojson', ...SOURCE_TILING, ...source });
    else if (old.data !== source.data) void map.getSource<GeoJSONSource>(id)!.setData(source.data);
  }

  // From the top down, so that the layer to go beneath is always there.
  let above: string | undefined;
  for (const layer of [...layers].reverse()) {
    const old = oldLayers.get(layer.id);
    if (!old) map.addLayer(layer as LayerSpecification, above);
    else if (old !== layer) restyle(map, layer);
    above = layer.id;
  }
}

/** As on a phone, a property that a layer stops naming keeps its last value. */
function restyle(map: GlMap, layer: SceneLayer): void {
  for (const [name, value] of Object.entries(layer.paint ?? {})) {
    map.setPaintProperty(layer.id, name as never, value as never);
  }
  for (const [name, value] of Object.entries(layer.layout ?? {})) {
    map.setLayoutProperty(layer.id, name as never, value as never);
  }
  if ('filter' in layer) map.setFilter(layer.id, layer.filter);
}
