/** The kinds of weather that the map can show, in the order of its menu. */
export const MAP_LAYERS = ['radar', 'temp', 'cloud', 'wind'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

export const LAYER_NAMES: Record<MapLayer, string> = {
  radar: 'Radar',
  temp: 'Temperature',
  cloud: 'Clouds',
  wind: 'Wind',
};
