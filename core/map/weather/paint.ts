/** The paint that the weather's layers share. */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Look } from '../../quantities';
import { slabLayer } from '../slabs';

/** What a layer's paint depends on, besides the hour. */
export interface LayerStyle {
  look: Look;
  pitch: number;
  isRainOn: boolean;
  isTemperatureOn: boolean;
}

/** Land that a source says nothing about, which must not pass for dry or clear. */
export const NO_DATA_COLOR: Record<Look, string> = { light: '#B4BBBD', dark: '#5A6467' };
/** On the canopy it lies under all the rain. */
export const NO_DATA_BAND = -1;

/** Hiding by opacity keeps a layer ready in the map, so showing it again costs nothing. */
export const weatherLayer = (
  id: string,
  source: string,
  color: string | ExpressionSpecification,
  opacity: number,
) => slabLayer(id, source, { 'fill-extrusion-color': color, 'fill-extrusion-opacity': opacity });
