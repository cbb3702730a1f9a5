/** What both renderers are set up with. A new style reloads the phone's map, so none of it changes. */
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

export const BASE_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [],
  // Frames swap by opacity, and a fade between them would flicker.
  transition: { duration: 0, delay: 0 },
  light: { anchor: 'map', position: [1.15, 250, 35], intensity: 0.38, color: '#FFFFFF' },
};

/** Every state is one size on the stage, and fills a phone at about zoom 10. */
export const ZOOM_LIMITS = { minZoom: 8.5, maxZoom: 12.5 };

/** The stage fits in one tile at zoom 10, and its shapes are already simplified. */
export const SOURCE_TILING = { maxzoom: 10, buffer: 4, tolerance: 0 };
