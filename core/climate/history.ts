/** All that is known of one station, put together once for the five sections to read. */
import type { SlicedWork } from '../slices';
import { allIn, monthOf, type Day, type Span } from './calendar';
import { tabulate, wellFilledYears, type MonthTable } from './months';
import {
  averageOf,
  baselineYears,
  NORMAL_YEARS,
  type Normals,
  type PublishedNormals,
} from './normals';
import {
  byElement,
  daysOf,
  ELEMENTS,
  isAmount,
  overlay,
  TRACE,
  valueOn,
  type DailyRecord,
} from './record';

export interface RecentDays extends DailyRecord<number[]> {
  /** 24 for a calendar day. */
  closingHour: number | null;
}

/** At least one of the two records. */
export interface HistoryParts {
  whole: DailyRecord | null;
  recent: RecentDays | null;
  published: PublishedNormals | null;
}

export interface History {
  record: DailyRecord;
  /** False while only the recent days are here, which is too little to rank anything. */
  isWhole: boolean;
  years: Span;
  lastDay: Day;
  filledYears: number;
  table: MonthTable;
  normals: Normals;
  /** The years that percentiles are drawn from. */
  baseline: Span | null;
  snow: 'measured' | 'never' | 'unmeasured';
  /** A morning observer files each afternoon's high under the next date. */
  closesInMorning: boolean;
}

const SNOW_LOOKBACK_DAYS = 730;
const MIN_SNOW_REPORTS = 30;

function snowStatus(record: DailyRecord, { canSnow }: MonthTable): History['snow'] {
  const { to } = daysOf(record);
  const hasSnowed = canSnow.includes(true);
  const reports = allIn({ from: to - SNOW_LOOKBACK_DAYS, to })
    .filter((day) => !hasSnowed || canSnow[monthOf(day)])
    .map((day) => valueOn(record, 'snow', day))
    .filter((inches) => inches !== null);
  if (reports.some((inches) => inches > TRACE)) return 'measured';
  if (reports.length < MIN_SNOW_REPORTS) return 'unmeasured';
  return hasSnowed ? 'measured' : 'never';
}

export function* buildHistory({ whole, recent, published }: HistoryParts): SlicedWork<History> {
  const record = overlay([whole, recent].filter((part) => part !== null));
  const table = yield* tabulate(record);
  const baseline = baselineYears(table, 'mean');
  const normals: Normals = byElement(() => null);
  for (const element of ELEMENTS) {
    yield;
    const bySlot = published?.[element];
    if (bySlot) {
      normals[element] = { bySlot, word: 'normal', years: NORMAL_YEARS };
    } else {
      const years = isAmount(element) ? baselineYears(table, element) : baseline;
      normals[element] = years && averageOf(record, element, years);
    }
  }
  yield;
  return {
    record,
    isWhole: whole !== null,
    years: table.years,
    lastDay: daysOf(record).to,
    filledYears: wellFilledYears(table, 'mean').length,
    table,
    normals,
    baseline,
    snow: snowStatus(record, table),
    closesInMorning: (recent?.closingHour ?? 24) < 12,
  };
}

/** The years that a value can be ranked among: none until the whole record is here. */
export const rankedYears = ({ isWhole, years }: History) => (isWhole ? allIn(years) : []);
