/** Each layer's scale in the user's units, or the reason why it shows nothing. */
import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { UNAVAILABLE } from '../../freshness';
import {
  convert,
  formatNumber,
  toFahrenheit,
  unitOf,
  type QuantityId,
  type Units,
} from '../../quantities';
import { rainRate } from '../../radar/echo';
import { LAYER_NAMES, type MapLayer } from '../layers';
import type { LayerStyle } from './paint';
import { RAIN_BANDS } from './rain';
import { temperatureTint, type TemperatureSpan } from './temperature';
import { STRONG_WIND_MPH, WIND_INK } from './wind';

export type LayerStatus = keyof typeof NOTES;

const NOTES = {
  loading: null,
  ready: null,
  failed: UNAVAILABLE,
  uncovered: 'Not covered here',
  gap: 'No data for this time',
};

const MEASURED: Record<MapLayer, QuantityId> = {
  radar: 'rainRate',
  temp: 'temp',
  cloud: 'cloud',
  wind: 'wind',
};

/** From the land that shows through a clear sky, to cloud. */
const CLOUD_SCALE = { light: ['#84BC80', '#E4EAF0'], dark: ['#35694F', '#DCE5EE'] };
const USUAL_SPAN: TemperatureSpan = [30, 90];
const TEMPERATURE_COLORS = 13;

interface Scale {
  /** Both are evenly spaced, from low to high. */
  colors: string[];
  labels: string[];
}

export interface Legend extends Scale {
  layer: MapLayer;
  title: string;
  unit: string;
  status: LayerStatus;
  /** Shown in place of the scale. */
  note: string | null;
}

export const legendOf = (
  layer: MapLayer,
  status: LayerStatus,
  options: { style: LayerStyle; units: Units; span?: TemperatureSpan },
): Legend => ({
  layer,
  title: LAYER_NAMES[layer],
  unit: unitOf(MEASURED[layer], options.units),
  status,
  note: NOTES[status],
  ...SCALES[layer](options.units, options.style, options.span ?? USUAL_SPAN),
});

const SCALES: Record<MapLayer, (units: Units, style: LayerStyle, span: TemperatureSpan) => Scale> =
  {
    radar(units) {
      const rateAt = (band: 0 | 2 | 4) =>
        Number(
          Number(formatNumber('rainRate', rainRate(RAIN_BANDS[band].dbz), units)).toPrecision(1),
        );
      return {
        colors: RAIN_BANDS.map(({ color }) => color),
        labels: [`${rateAt(0)}`, `${rateAt(2)}`, `${rateAt(4)}+`],
      };
    },

    temp(units, style, [coldest, warmest]) {
      // Even ends give a whole number in the middle.
      const low = 2 * Math.floor(convert('temp', coldest, units) / 2);
      const high = 2 * Math.floor(convert('temp', warmest, units) / 2) + 2;
      const degreesAt = scaleLinear([0, TEMPERATURE_COLORS - 1], [low, high]);
      return {
        colors: range(TEMPERATURE_COLORS).map((i) =>
          temperatureTint(units === 'us' ? degreesAt(i) : toFahrenheit(degreesAt(i)), style),
        ),
        labels: [low, (low + high) / 2, high].map(String),
      };
    },

    cloud: (_, { look }) => ({
      colors: CLOUD_SCALE[look],
      labels: ['0', '50', '100'],
    }),

    wind(units, { look }) {
      const strong = 10 * Math.round(convert('wind', STRONG_WIND_MPH, units) / 10);
      return {
        colors: [0.15, 0.9].map((alpha) => `rgba(${WIND_INK[look]}, ${alpha})`),
        labels: ['0', `${strong / 2}`, `${strong}+`],
      };
    },
  };
