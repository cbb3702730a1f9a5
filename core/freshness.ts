/** What a screen says about data that is missing, or older than it should be. */
import { isFresh, type CacheEntry } from './storage/cache';
import { formatStamp } from './time';

export const UNAVAILABLE = 'Data unavailable right now';
export const NO_CONNECTION = 'No connection';

export const STALE_AFTER_MIN = 90;

interface FreshnessInput {
  entry: Pick<CacheEntry<unknown>, 'fetchedAt' | 'ttlMin'>;
  hasFailed: boolean;
  isOnline: boolean;
  now: number;
  zone: string;
}

export function freshnessWarning({ entry, hasFailed, isOnline, now, zone }: FreshnessInput) {
  const showing = (cause: string) =>
    `${cause}, showing data from ${formatStamp(entry.fetchedAt, now, zone)}`;
  if (!isOnline) return showing('Offline');
  const ttlMin = Math.max(entry.ttlMin, STALE_AFTER_MIN);
  if (!isFresh({ ...entry, ttlMin }, now)) return showing('Out of date');
  return hasFailed ? showing('Could not refresh') : null;
}
