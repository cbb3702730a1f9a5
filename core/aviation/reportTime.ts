/** Reports give times in UTC with no month, and often no day. These find the instant meant. */
import { least } from 'd3-array';
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfHour } from '../time';

function sinceMidnight(digits: string): number | null {
  const minutes = Number(digits.slice(2));
  const elapsed = Number(digits.slice(0, 2)) * HOUR_MS + minutes * MINUTE_MS;
  return minutes < 60 && elapsed <= DAY_MS ? elapsed : null;
}

/** "DDHH" or "DDHHMM", in the month that puts it closest to `near`. Hour 24 ends its day. */
export function dayTime(digits: string, near: number): number | null {
  const day = Number(digits.slice(0, 2));
  const elapsed = sinceMidnight(digits.slice(2));
  const date = new Date(near);
  const midnights = [-1, 0, 1]
    .map((months) => Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months, day))
    .filter((midnight) => new Date(midnight).getUTCDate() === day);
  const midnight = least(midnights, (candidate) => Math.abs(candidate - near));
  return midnight === undefined || elapsed === null ? null : midnight + elapsed;
}

/** "HHMM" on the day that puts it closest to the report, or "MM" in the hour leading up to it. */
export function eventTime(digits: string, reported: number): number | null {
  const elapsed = sinceMidnight(digits.padStart(4, '0'));
  if (elapsed === null) return null;
  if (digits.length === 4) return elapsed + Math.round((reported - elapsed) / DAY_MS) * DAY_MS;
  const time = startOfHour(reported) + elapsed;
  return time > reported ? time - HOUR_MS : time;
}
