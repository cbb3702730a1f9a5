/**
 * Each quantity that the app shows, described once: its name, color, conversion and format.
 * Values are held in US units everywhere and converted only here, on their way to a screen.
 */

export type Units = 'us' | 'metric';
export type Look = 'light' | 'dark';

/** Stands in a missing value's slot. */
export const DASH = '–';

export const KM_PER_MILE = 1.609;
export const MM_PER_INCH = 25.4;
export const METERS_PER_FOOT = 0.3048;
export const MPH_PER_KNOT = 1.15078;
export const HPA_PER_INHG = 33.8639;

export const toCelsius = (fahrenheit: number) => ((fahrenheit - 32) * 5) / 9;
export const toFahrenheit = (celsius: number) => (celsius * 9) / 5 + 32;

interface Measure {
  unit: string;
  decimals: number;
  fromUs(value: number): number;
}

interface Quantity extends Record<Units, Measure> {
  name: string;
  /** Holds 4.5:1 against the page and the cards of its look. */
  color: Record<Look, string>;
}

const measure = (unit: string, decimals = 0, factor = 1): Measure => ({
  unit,
  decimals,
  fromUs: (value) => value * factor,
});

const DEGREES = { us: measure('°F'), metric: { ...measure('°C'), fromUs: toCelsius } };
const DEGREE_STEPS = { us: measure('°F'), metric: measure('°C', 0, 5 / 9) };
const PERCENT = { us: measure('%'), metric: measure('%') };
const SPEED = { us: measure('mph'), metric: measure('km/h', 0, KM_PER_MILE) };
const LIQUID = { us: measure('in', 2), metric: measure('mm', 1, MM_PER_INCH) };
const LIQUID_RATE = { us: measure('in/h', 2), metric: measure('mm/h', 1, MM_PER_INCH) };
const DEPTH = { us: measure('in', 1), metric: measure('cm', 1, MM_PER_INCH / 10) };
const SIGHT = { us: measure('mi', 1), metric: measure('km', 1, KM_PER_MILE) };
const DISTANCE = { us: measure('mi'), metric: measure('km', 0, KM_PER_MILE) };
const HEIGHT = { us: measure('ft'), metric: measure('m', 0, METERS_PER_FOOT) };
const PRESSURE = { us: measure('inHg', 2), metric: measure('hPa', 0, HPA_PER_INHG) };
const INDEX = { us: measure(''), metric: measure('') };

const RED = { light: '#BE3B37', dark: '#E8817D' };
const BLUE = { light: '#256BAF', dark: '#6FAEE8' };
const AMBER = { light: '#985B0B', dark: '#E8A94E' };
const SKY = { light: '#0E7099', dark: '#3FC1EF' };
const GREEN = { light: '#2B7544', dark: '#74C98F' };
const VIOLET = { light: '#6A54C2', dark: '#B3A4F5' };
const PLUM = { light: '#A23E8C', dark: '#E594D3' };
const TEAL = { light: '#11726F', dark: '#63CFC6' };
const SLATE = { light: '#566879', dark: '#A9B9C9' };

export const QUANTITIES = {
  temp: { name: 'Temperature', color: RED, ...DEGREES },
  high: { name: 'High', color: RED, ...DEGREES },
  low: { name: 'Low', color: BLUE, ...DEGREES },
  feelsLike: { name: 'Feels like', color: AMBER, ...DEGREES },
  dewpoint: { name: 'Dew point', color: GREEN, ...DEGREES },
  /** Errors, departures, trends and degree days, which convert without the 32° offset. */
  tempDifference: { name: 'Difference', color: SLATE, ...DEGREE_STEPS },
  humidity: { name: 'Humidity', color: GREEN, ...PERCENT },
  cloud: { name: 'Cloud cover', color: SLATE, ...PERCENT },
  wind: { name: 'Wind', color: TEAL, ...SPEED },
  gust: { name: 'Gusts', color: TEAL, ...SPEED },
  pop: { name: 'Rain chance', color: SKY, ...PERCENT },
  qpf: { name: 'Precipitation', color: SKY, ...LIQUID },
  rainRate: { name: 'Rain rate', color: SKY, ...LIQUID_RATE },
  snow: { name: 'Snow', color: VIOLET, ...DEPTH },
  ice: { name: 'Ice', color: PLUM, ...LIQUID },
  thunder: { name: 'Thunder chance', color: AMBER, ...PERCENT },
  visibility: { name: 'Visibility', color: SLATE, ...SIGHT },
  ceiling: { name: 'Ceiling', color: SLATE, ...HEIGHT },
  pressure: { name: 'Pressure', color: PLUM, ...PRESSURE },
  uv: { name: 'UV index', color: AMBER, ...INDEX },
  elevation: { name: 'Elevation', color: GREEN, ...HEIGHT },
  distance: { name: 'Distance', color: SLATE, ...DISTANCE },
} satisfies Record<string, Quantity>;

export type QuantityId = keyof typeof QUANTITIES;

export interface FormatOptions {
  /** In place of the quantity's usual count. */
  decimals?: number;
  /** Puts a plus sign before a positive value. */
  signed?: boolean;
}

export const convert = (id: QuantityId, value: number, units: Units) =>
  QUANTITIES[id][units].fromUs(value);

export const unitOf = (id: QuantityId, units: Units) => QUANTITIES[id][units].unit;

/** The figure alone: "68", "5,280", or a dash. Never "-0". */
export function formatNumber(
  id: QuantityId,
  value: number | null,
  units: Units,
  { decimals = QUANTITIES[id][units].decimals, signed = false }: FormatOptions = {},
): string {
  if (value === null || !Number.isFinite(value)) return DASH;
  const scale = 10 ** decimals;
  const rounded = Math.round(convert(id, value, units) * scale) / scale;
  const digits = rounded.toFixed(decimals).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return signed && rounded > 0 ? `+${digits}` : digits;
}

/** The figure as it reads in a sentence: "68°", "54%", "12 mph", or a dash. */
export function formatValue(
  id: QuantityId,
  value: number | null,
  units: Units,
  options?: FormatOptions,
): string {
  const figure = formatNumber(id, value, units, options);
  const unit = unitOf(id, units);
  if (figure === DASH || unit === '') return figure;
  if (unit.startsWith('°')) return `${figure}°`;
  return unit === '%' ? `${figure}%` : `${figure} ${unit}`;
}

/** With tenths under a mile, so that nothing is "0 mi" away. */
export const formatDistance = (miles: number, units: Units) =>
  formatValue('distance', miles, units, { decimals: miles < 1 ? 1 : 0 });
