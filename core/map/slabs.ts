/** How the land and the weather are both drawn: as shapes raised from a `base` to a `top`. */
import type { FillExtrusionLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

export const slabLayer = (
  id: string,
  source: string,
  paint: FillExtrusionLayerSpecification['paint'],
): FillExtrusionLayerSpecification => ({
  id,
  type: 'fill-extrusion',
  source,
  paint: {
    'fill-extrusion-base': ['get', 'base'],
    'fill-extrusion-height': ['get', 'top'],
    'fill-extrusion-vertical-gradient': false,
    ...paint,
  },
});
