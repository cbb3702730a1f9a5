/** The figures of the Today section: the forecast against history, and how recent days have gone. */
import type { SlicedWork } from '../../slices';
import { allIn, type Day } from '../calendar';
import { inEarlierYears, percentileOn, standingOf, type Standing } from '../dateHistory';
import type { History } from '../history';
import { runningStreaks, sinceWhen, type DayReading, type Since, type Streak } from '../notable';
import { lastDays, monthPeriod, yearPeriod, type Period } from '../periods';
import { signOf, type Dated, type End, type Extreme } from '../ranks';
import { byElement, TRACE, valueOn, type Element, type Temperature } from '../record';

export interface ComingDay extends Record<Temperature, Standing> {
  day: Day;
}

/** The reading that the section's sentence is about. */
export interface Lead extends Standing {
  element: Temperature;
  value: number;
  isForecast: boolean;
  percentile: number | null;
}

export interface RecordInReach {
  day: Day;
  element: Temperature;
  value: number;
  end: End;
  record: Extreme;
}

export interface TodayFigures {
  today: ComingDay;
  /** The low of the night that is under way or comes next. */
  tonight: Standing | null;
  lead: Lead | null;
  /** This date in each earlier year. */
  everyYear: Record<Element, Dated[]>;
  /** Empty without a forecast. */
  week: ComingDay[];
  inReach: RecordInReach[];
  lately: Record<'week' | 'thirty' | 'ninety' | 'month' | 'year', Period>;
  sinces: Since[];
  streaks: Streak[];
}

const WEEK_DAYS = 7;
const REACH_DEGREES = 3;
/** An older report is no longer news. */
const NEWS_DAYS = 2;

const TEMPERATURES = ['high', 'low'] as const;

/** Today's high, or else tonight's low, or else the latest high that was reported. */
function leadOf(history: History, today: ComingDay, tonight: Standing | null): Lead | null {
  const lead = (standing: Standing | null, element: Temperature, isForecast: boolean) => {
    if (!standing || standing.value === null) return null;
    const { day, value } = standing;
    return {
      ...standing,
      element,
      value,
      isForecast,
      percentile: percentileOn(history, element, day, value),
    };
  };
  const reported = (day: Day) =>
    lead(standingOf(history, 'high', day, valueOn(history.record, 'high', day)), 'high', false);
  return (
    lead(today.high, 'high', true) ??
    lead(tonight, 'low', true) ??
    reported(today.day) ??
    reported(today.day - 1)
  );
}

const recordsInReach = ({ day, ...standings }: ComingDay): RecordInReach[] =>
  TEMPERATURES.flatMap((element) => {
    const { value, rank, ...records } = standings[element];
    const record = rank && records[rank.end];
    if (value === null || !record) return [];
    // In the tropics an ordinary day is within a few degrees of the record, so it must rank too.
    const isRare = rank.place <= Math.max(1, rank.among / 10);
    const isNear = signOf(rank.end) * (record.value - value) <= REACH_DEGREES;
    return isRare && isNear ? [{ day, element, value, end: rank.end, record }] : [];
  });

/** At most one for each element: of the forecast, or else of the latest report. */
function* sincesOf(history: History, expected: (Standing | null)[]): SlicedWork<Since[]> {
  const { record, lastDay } = history;
  const readings = expected.flatMap((standing): DayReading[] =>
    standing?.value == null ? [] : [{ ...standing, value: standing.value, isForecast: true }],
  );
  for (const element of ['high', 'low', 'precip'] as const) {
    const value = valueOn(record, element, lastDay);
    if (value !== null) readings.push({ element, day: lastDay, value, isForecast: false });
  }
  const found: Partial<Record<Element, Since | null>> = {};
  for (const reading of readings) {
    const { element, value } = reading;
    if (element === 'precip' && value <= TRACE) continue;
    found[element] ??= yield* sinceWhen(history, reading, 'top');
    if (element !== 'precip') found[element] ??= yield* sinceWhen(history, reading, 'bottom');
  }
  return Object.values(found).filter((since) => since !== null);
}

export function* todayFigures(
  history: History,
  day: Day,
  forecast: DayReading[],
): SlicedWork<TodayFigures> {
  const { lastDay, isWhole, closesInMorning } = history;
  const filedOn = (element: Element, date: Day) =>
    closesInMorning && element === 'high' ? date + 1 : date;
  const expected = (element: Temperature, date: Day) => {
    const reading = forecast.find((other) => other.element === element && other.day === date);
    return standingOf(history, element, filedOn(element, date), reading?.value ?? null);
  };

  const days: ComingDay[] = [];
  for (const date of allIn({ from: day, to: day + WEEK_DAYS - 1 })) {
    days.push({ day: date, high: expected('high', date), low: expected('low', date) });
    yield;
  }
  const today = days[0]!;
  const tonight = [today.low, days[1]!.low].find(({ value }) => value !== null) ?? null;
  const lead = leadOf(history, today, tonight);
  const everyYear = byElement((element) => inEarlierYears(history, element, filedOn(element, day)));
  yield;

  const isNews = isWhole && day - lastDay <= NEWS_DAYS;
  return {
    today,
    tonight,
    lead,
    everyYear,
    week: forecast.length > 0 ? days : [],
    inReach: days.flatMap(recordsInReach),
    lately: {
      week: yield* lastDays(history, 7),
      thirty: yield* lastDays(history, 30),
      ninety: yield* lastDays(history, 90),
      month: yield* monthPeriod(history, lastDay),
      year: yield* yearPeriod(history, history.years.to),
    },
    sinces: isNews ? yield* sincesOf(history, [today.high, tonight]) : [],
    streaks: isNews ? yield* runningStreaks(history) : [],
  };
}
