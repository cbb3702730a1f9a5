/** The readings that a Nerd board can show, and the rule for picking them. */
import type { QuantityId } from '../quantities';

export const READINGS = [
  'temp',
  'feelsLike',
  'dewpoint',
  'humidity',
  'wind',
  'gust',
  'pop',
  'cloud',
  'pressure',
  'visibility',
] as const satisfies QuantityId[];

export type Reading = (typeof READINGS)[number];

export const BOARD_SIZE = 4;
export const DEFAULT_READINGS: Reading[] = ['dewpoint', 'humidity', 'wind', 'pressure'];
export const PICK_FOUR = `Pick ${BOARD_SIZE} readings`;

export const isFullBoard = (readings: readonly Reading[]) =>
  readings.length === BOARD_SIZE && new Set(readings).size === BOARD_SIZE;
