/** The next 48 hours as charts: which readings share one, and what is said about each. */
import { extent, sum } from 'd3-array';
import { formatValue, QUANTITIES, type Units } from '../quantities';
import { formatInstant, HOUR_MS, startOfHour } from '../time';
import { capitalize, listWords } from '../wording';
import { hourlyValues } from './hourlyValues';
import { NO_CEILING, type GridForecast, type HourlyValue, type Metric } from './types';

const HOURS_CHARTED = 48;

interface PanelSpec {
  metrics: Metric[];
  /** A level may sit anywhere, a size starts at 0, a share runs to 100 and amounts add up. */
  kind: 'level' | 'size' | 'share' | 'amount';
  note?: string;
  /** Said in place of a chart that would have nothing on it. */
  ifNone?: string;
}

const NONE = 'None expected';

const PANELS: PanelSpec[] = [
  { metrics: ['temp', 'feelsLike'], kind: 'level' },
  { metrics: ['dewpoint'], kind: 'level' },
  { metrics: ['humidity'], kind: 'share' },
  { metrics: ['cloud'], kind: 'share' },
  { metrics: ['wind', 'gust'], kind: 'size' },
  { metrics: ['pop'], kind: 'share' },
  {
    metrics: ['qpf'],
    kind: 'amount',
    note: 'Rain, plus any snow or ice once melted',
    ifNone: NONE,
  },
  { metrics: ['snow'], kind: 'amount', note: 'Depth of new snow', ifNone: NONE },
  { metrics: ['ice'], kind: 'amount', ifNone: NONE },
  { metrics: ['thunder'], kind: 'share', ifNone: NONE },
  { metrics: ['visibility'], kind: 'size' },
  {
    metrics: ['ceiling'],
    kind: 'size',
    note: 'Base of the lowest layer that covers most of the sky',
    ifNone: NONE,
  },
  { metrics: ['pressure'], kind: 'level' },
];

export interface HourlySeries {
  metric: Metric;
  values: HourlyValue[];
}

export interface Panel extends Pick<PanelSpec, 'kind' | 'note'> {
  title: string;
  /** "52° to 74°", "0.42 in altogether" or "None expected", and until when if that is early. */
  summary: string;
  /** The main one first. Empty when the summary says it all. */
  series: HourlySeries[];
}

export const hourLabel = (time: number, zone: string) => formatInstant(time, zone, 'ddd h a');

const nameList = (metrics: Metric[]) =>
  listWords(metrics.map((metric) => QUANTITIES[metric].name.toLowerCase()));

/** A sixth of a small total needs a further decimal, or a wet hour would read as dry. */
export function readingWords(
  { metric, value }: HourlyValue,
  { kind }: Panel,
  units: Units,
): string {
  if (value === null) return 'Not forecast';
  if (metric === 'ceiling' && value === NO_CEILING) return 'None';
  const decimals = QUANTITIES[metric][units].decimals + (kind === 'amount' && value > 0 ? 1 : 0);
  return formatValue(metric, value, units, { decimals });
}

/** What a chart draws for an hour. Null leaves a gap. */
export const drawnValue = ({ metric, value }: HourlyValue) =>
  metric === 'ceiling' && value === NO_CEILING ? null : value;

function figuresOf({ metric, values }: HourlySeries, kind: Panel['kind'], units: Units): string {
  const shown = (value: number | undefined) => formatValue(metric, value ?? null, units);
  if (kind === 'amount') return `${shown(sum(values, drawnValue))} altogether`;
  return [...new Set(extent(values, drawnValue).map(shown))].join(' to ');
}

function panelOf(spec: PanelSpec, series: HourlySeries[], zone: string, units: Units): Panel {
  const { kind, note, ifNone } = spec;
  const main = series[0]!;
  const title = capitalize(nameList(series.map(({ metric }) => metric)));
  const last = main.values.filter(({ value }) => value !== null).at(-1)!;
  const until =
    last === main.values.at(-1)
      ? ''
      : ` until ${hourLabel(last.time + HOUR_MS, zone)}, when its forecast ends`;
  if (ifNone && !main.values.some(drawnValue)) {
    return { title, kind, summary: ifNone + until, series: [] };
  }
  return { title, kind, note, summary: figuresOf(main, kind, units) + until, series };
}

/** `leftOut` names the readings that have no value in these hours, which are never drawn as zero. */
export function chartPanels(grid: GridForecast, now: number, zone: string, units: Units) {
  const from = startOfHour(now);
  const panels: Panel[] = [];
  const missing: Metric[] = [];
  for (const spec of PANELS) {
    const series: HourlySeries[] = [];
    for (const metric of spec.metrics) {
      const values = hourlyValues(grid, metric, from, from + HOURS_CHARTED * HOUR_MS);
      if (values.some(({ value }) => value !== null)) series.push({ metric, values });
      else missing.push(metric);
    }
    if (series.length > 0) panels.push(panelOf(spec, series, zone, units));
  }
  const leftOut = `Not forecast by this office for these hours: ${nameList(missing)}`;
  return { panels, leftOut: missing.length > 0 ? leftOut : null };
}
