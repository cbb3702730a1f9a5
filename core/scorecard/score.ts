/** The past week of a sheet, scored: each date's error, and the mean of those that are known. */
import { mean, min } from 'd3-array';
import type { IsoDate } from '../time';
import { scoredDates } from './sheets';
import { FIELDS, SCORED, type Scored, type ScoreEntry, type ScoreSheet } from './types';

/** The mesonet writes a trace as 0.0001 in, and no gauge measures under 0.01. */
const LEAST_MEASURED_INCHES = 0.005;

export interface ScoreRow {
  date: IsoDate;
  forecast: number | null;
  daysAhead: number | null;
  observed: number | null;
  /** Something fell, but too little to measure. It counts as none. */
  isTrace: boolean;
  /** Positive when the forecast was too warm or too wet. */
  error: number | null;
}

export interface ScoreTable {
  scored: Scored;
  /** Yesterday first. */
  rows: ScoreRow[];
  meanAbsoluteError: number | null;
  /** How many rows the mean stands on. */
  daysCounted: number;
}

type Scorecard =
  | { kind: 'blank' }
  | { kind: 'waiting'; firstDate: IsoDate }
  | { kind: 'scored'; tables: ScoreTable[] };

function rowOf(date: IsoDate, entry: ScoreEntry | undefined, scored: Scored): ScoreRow {
  const forecast = entry?.[FIELDS[scored].forecast] ?? null;
  const reported = entry?.[FIELDS[scored].observed] ?? null;
  const isTrace =
    scored === 'precip' && reported !== null && reported > 0 && reported < LEAST_MEASURED_INCHES;
  const observed = isTrace ? 0 : reported;
  const error = forecast === null || observed === null ? null : forecast - observed;
  return { date, forecast, daysAhead: entry?.daysAhead[scored] ?? null, observed, isTrace, error };
}

const hasForecast = (entry: ScoreEntry) =>
  SCORED.some((scored) => entry[FIELDS[scored].forecast] !== null);

/** Rows begin with the first date that has a forecast, so a new user sees no week of dashes. */
export function scorecardOf({ entries }: ScoreSheet, today: IsoDate): Scorecard {
  const week = scoredDates(today);
  const current = entries.filter((entry) => entry.date >= week.at(-1)! && hasForecast(entry));
  const firstDate = min(current, ({ date }) => date);
  if (!firstDate) return { kind: 'blank' };
  if (firstDate >= today) return { kind: 'waiting', firstDate };

  const byDate = new Map(entries.map((entry) => [entry.date, entry]));
  const dates = week.filter((date) => date >= firstDate);
  const tables = SCORED.map((scored) => {
    const rows = dates.map((date) => rowOf(date, byDate.get(date), scored));
    const misses = rows.flatMap(({ error }) => (error === null ? [] : [Math.abs(error)]));
    return { scored, rows, meanAbsoluteError: mean(misses) ?? null, daysCounted: misses.length };
  });
  return { kind: 'scored', tables };
}
