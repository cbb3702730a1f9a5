/** The figures of the Year section: one year day by day, its totals, and the typical year. */
import { mean } from 'd3-array';
import type { SlicedWork } from '../../slices';
import { accumulation, type Accumulation } from '../accumulation';
import {
  allIn,
  firstOf,
  JANUARY,
  JULY,
  LEAP_YEAR,
  MONTHS,
  monthSpan,
  sameDateIn,
  SLOTS,
  slotsIn,
  upTo,
  yearOf,
  yearSpan,
  type Day,
} from '../calendar';
import type { History } from '../history';
import { MIN_BASELINE_YEARS, normalOver } from '../normals';
import { yearPeriod, type Period } from '../periods';
import { byElement, MISSING, TRACE, valueOn, type Element, type Temperature } from '../record';
import { degreeDays, tally, yearTotal, type DegreeDays, type Summary } from '../summary';

interface DayExtreme {
  value: number | null;
  normal: number | null;
  /** As it stood before this year. */
  record: number | null;
  /** Set or tied. */
  isRecord: boolean;
}

interface Degrees {
  from: number;
  to: number;
}

export interface YearDay extends Record<Temperature, DayExtreme> {
  day: Day;
  /** The parts of the day's range that lie outside the normal one. */
  above: Degrees | null;
  below: Degrees | null;
}

export interface DegreeDaySeason extends Summary {
  year: number;
  isRunning: boolean;
  /** Over the same dates of the baseline years. */
  average: number | null;
}

export type TypicalMonth = Record<Element, number | null>;

export interface YearFigures extends Record<DegreeDays, DegreeDaySeason> {
  year: number;
  period: Period;
  days: YearDay[];
  precip: Accumulation;
  snow: Accumulation | null;
  typical: TypicalMonth[];
}

export const DEGREE_DAY_STARTS = { heating: JULY, cooling: JANUARY };

/** In a station's first years, nearly every day is a record. */
const MIN_YEARS_FOR_RECORDS = 10;
const NOVEMBER = 10;

/** A year of a few days makes no picture, so January opens on the year before. */
export const openingYear = ({ lastDay, years }: History) =>
  Math.max(years.from, yearOf(lastDay - 31));

function* recordsBefore(
  { record, years }: History,
  element: Temperature,
  year: number,
): SlicedWork<(number | null)[]> {
  const sign = element === 'high' ? 1 : -1;
  const codes = record[element];
  const best = new Array<number>(SLOTS).fill(-sign * Infinity);
  for (const earlier of allIn(upTo(year - 1, years))) {
    const slots = slotsIn(earlier);
    const start = firstOf(earlier) - record.firstDay;
    for (let index = Math.max(0, -start); index < slots.length; index++) {
      const code = codes[start + index]!;
      const slot = slots[index]!;
      if (sign * (code - best[slot]!) > 0 && code !== MISSING) best[slot] = code;
    }
    yield;
  }
  return best.map((code) => (Number.isFinite(code) ? code : null));
}

function pastNormal(
  { value, normal }: DayExtreme,
  { value: other }: DayExtreme,
  sign: number,
): Degrees | null {
  if (value === null || other === null || normal === null || sign * (value - normal) <= 0) {
    return null;
  }
  return { from: sign * (other - normal) > 0 ? other : normal, to: value };
}

function* daysOfYear(history: History, year: number): SlicedWork<YearDay[]> {
  const records = {
    high: yield* recordsBefore(history, 'high', year),
    low: yield* recordsBefore(history, 'low', year),
  };
  const keepsRecords = year - history.years.from >= MIN_YEARS_FOR_RECORDS;
  return slotsIn(year).map((slot, index) => {
    const day = firstOf(year) + index;
    const extreme = (element: Temperature, sign: number): DayExtreme => {
      const value = valueOn(history.record, element, day);
      const record = records[element][slot] ?? null;
      const isRecord =
        keepsRecords && value !== null && record !== null && sign * (value - record) >= 0;
      return { value, normal: history.normals[element]?.bySlot[slot] ?? null, record, isRecord };
    };
    const [high, low] = [extreme('high', 1), extreme('low', -1)];
    return { day, high, low, above: pastNormal(high, low, 1), below: pastNormal(low, high, -1) };
  });
}

/** The winter that begins in the year, or the one before while that has not got going. */
function winterOf({ record, lastDay }: History, year: number): number {
  const snow = tally(record, 'snow', yearSpan(year, JULY)).value ?? 0;
  return lastDay >= firstOf(year, NOVEMBER) || snow > TRACE ? year : year - 1;
}

function degreeDaySeason(
  { record, lastDay, baseline }: History,
  kind: DegreeDays,
  year: number,
): DegreeDaySeason {
  const startMonth = DEGREE_DAY_STARTS[kind];
  const isRunning = lastDay < yearSpan(year, startMonth).to;
  function inSeason(other: number): Summary {
    if (!isRunning) return yearTotal((span) => degreeDays(record, kind, span), other, startMonth);
    const to = sameDateIn(other + yearOf(lastDay) - year, lastDay);
    return degreeDays(record, kind, { from: firstOf(other, startMonth), to });
  }
  const others = (baseline ? allIn(baseline) : [])
    .map(inSeason)
    .filter(({ isComplete }) => isComplete);
  const average = others.length >= MIN_BASELINE_YEARS ? mean(others, ({ value }) => value)! : null;
  return { ...inSeason(year), year, isRunning, average };
}

const typicalMonths = ({ normals }: History): TypicalMonth[] =>
  MONTHS.map((month) =>
    byElement((element) => normalOver(normals, element, monthSpan(LEAP_YEAR, month))),
  );

export function* yearFigures(history: History, year: number): SlicedWork<YearFigures> {
  const winter = winterOf(history, year);
  const heating = degreeDaySeason(history, 'heating', winter);
  const cooling = degreeDaySeason(history, 'cooling', year);
  yield;
  return {
    year,
    heating,
    cooling,
    typical: typicalMonths(history),
    period: yield* yearPeriod(history, year),
    days: yield* daysOfYear(history, year),
    precip: yield* accumulation(history, 'precip', year),
    snow: history.snow === 'measured' ? yield* accumulation(history, 'snow', winter) : null,
  };
}
