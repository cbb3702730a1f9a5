/** What is normal in the sample world, from latitude, height and season. */
import type { LatLon } from '../../core/geo';
import { METERS_PER_FOOT } from '../../core/quantities';
import { DAY_MS } from '../../core/time';
import { groundMeters } from './heights';

/** Inches of snow from an inch of water. */
export const SNOW_PER_INCH = 12;
const YEAR_DAYS = 365.2425;
const WARMEST_DAY_OF_YEAR = 200;
const COOLING_PER_FOOT = 0.0033;

/** The day's normal mean in °F, and how far its high and low lie from that. */
export function normalDay(point: LatLon, time: number): { mean: number; swing: number } {
  const fromTropics = Math.max(0, Math.abs(point.lat) - 23);
  const feet = groundMeters(point) / METERS_PER_FOOT;
  const season = Math.cos((2 * Math.PI * (time / DAY_MS - WARMEST_DAY_OF_YEAR)) / YEAR_DAYS);
  // The West and Alaska are milder than their height and latitude alone would make them.
  const westernWarmth = Math.min(fromTropics, 13, Math.max(0, (-point.lon - 93) * 1.1));
  const yearly = 79 - 1.45 * fromTropics - COOLING_PER_FOOT * feet + westernWarmth;
  return {
    mean: yearly + Math.min(24, 4 + 1.2 * fromTropics) * season,
    swing: Math.min(10, 6 + fromTropics / 3) + Math.min(4, feet / 1500),
  };
}
