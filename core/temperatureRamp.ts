/** The one temperature color scale, for the week's bars, hourly figures, the map and its legend. */
import { scaleLinear } from 'd3-scale';
import type { Look } from './quantities';

/** A stop's color as a fill, then with its lightness shifted to read as text in each look. */
export const TEMPERATURE_STOPS = [
  { fahrenheit: -4, fill: '#244E8C', light: '#244E8C', dark: '#86AAE6' },
  { fahrenheit: 14, fill: '#3A70B0', light: '#33669F', dark: '#7FB0E6' },
  { fahrenheit: 32, fill: '#7FD9C9', light: '#157366', dark: '#7FD9C9' },
  { fahrenheit: 50, fill: '#5CB85C', light: '#2D752D', dark: '#6FC56F' },
  { fahrenheit: 59, fill: '#D8C548', light: '#756808', dark: '#D8C548' },
  { fahrenheit: 68, fill: '#F2A134', light: '#9A5A03', dark: '#F2A134' },
  { fahrenheit: 77, fill: '#EA7F2E', light: '#AB4E0A', dark: '#F08E44' },
  { fahrenheit: 86, fill: '#E0483F', light: '#C0322A', dark: '#F27C74' },
  { fahrenheit: 104, fill: '#7A1414', light: '#7A1414', dark: '#F0708C' },
] as const;

const ramp = (use: Look | 'fill') =>
  scaleLinear<string>(
    TEMPERATURE_STOPS.map((stop) => stop.fahrenheit),
    TEMPERATURE_STOPS.map((stop) => stop[use]),
  ).clamp(true);

const RAMPS = { fill: ramp('fill'), light: ramp('light'), dark: ramp('dark') };

export const temperatureFill = (fahrenheit: number) => RAMPS.fill(fahrenheit);
export const temperatureInk = (fahrenheit: number, look: Look) => RAMPS[look](fahrenheit);
