/** The next 48 hours as charts: which readings share one, and what is said about each. */
import { extent, max, sum } from 'd3-array';
import { slotAxis, valueAxis, type Axis } from '../chart/axis';
import { formatValue, QUANTITIES, type Units } from '../quantities';
import { formatInstant, HOUR_MS, localHour, startOfHour } from '../time';
import { listWords } from '../wording';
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
    note: 'Base of the cloud deck, when there is one',
    ifNone: NONE,
  },
  { metrics: ['pressure'], kind: 'level' },
];

interface HourlySeries {
  metric: Metric;
  values: HourlyValue[];
}

export interface Panel extends Pick<PanelSpec, 'kind'> {
  title: string;
  /** "52° to 74°", "0.42 in altogether" or "None expected". */
  summary: string;
  notes: string[];
  /** The main one first. Empty when the summary says it all. */
  series: HourlySeries[];
}

export const hourLabel = (time: number, zone: string) => formatInstant(time, zone, 'ddd h a');

/** Marks each noon, and each midnight with the day that it opens. */
export function hourAxis(times: number[], zone: string): Axis & { midnights: number[] } {
  const marked = times.filter((time) => localHour(time, zone) % 12 === 0);
  const midnights = marked.filter((time) => localHour(time, zone) === 0);
  const ticks = marked.map((at) => ({
    at,
    label: midnights.includes(at) ? formatInstant(at, zone, 'ddd') : 'Noon',
  }));
  return { ...slotAxis(times[0]!, times.at(-1)!, ticks, HOUR_MS), midnights };
}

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

export function readingAxis({ kind, series }: Panel, units: Units): Axis {
  const heights = series.flatMap(({ values }) => values.map(drawnValue));
  // Keeps a round figure, such as 10 miles of visibility, off the top line, where the unit stands.
  const headroom = (max(heights, Number) ?? 0) * 1.05;
  const including = { level: [], size: [0, headroom], share: [0, 100], amount: [0, headroom] };
  return valueAxis(series[0]!.metric, heights, units, { including: including[kind] });
}

function figuresOf({ metric, values }: HourlySeries, kind: Panel['kind'], units: Units): string {
  const shown = (value: number | undefined) => formatValue(metric, value ?? null, units);
  if (kind === 'amount') return `${shown(sum(values, drawnValue))} altogether`;
  const [low = '', high = ''] = extent(values, drawnValue).map(shown);
  // "5 to 14 mph", but "52° to 74°".
  return low === high ? low : `${low.split(' ')[0]} to ${high}`;
}

function earlyEnd({ values }: HourlySeries, zone: string): string[] {
  const last = values.findLast(({ value }) => value !== null)!;
  return last === values.at(-1)
    ? []
    : [`Forecast only until ${hourLabel(last.time + HOUR_MS, zone)}`];
}

function panelOf(spec: PanelSpec, series: HourlySeries[], zone: string, units: Units): Panel {
  const { kind, note, ifNone } = spec;
  const main = series[0]!;
  const title = QUANTITIES[main.metric].name;
  if (ifNone && !main.values.some(drawnValue)) {
    return { title, kind, summary: ifNone, notes: earlyEnd(main, zone), series: [] };
  }
  const notes = series
    .slice(1)
    .map((other) => `${QUANTITIES[other.metric].name} ${figuresOf(other, kind, units)}`)
    .concat(note ?? [], earlyEnd(main, zone));
  return { title, kind, summary: figuresOf(main, kind, units), notes, series };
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
  const names = listWords(missing.map((metric) => QUANTITIES[metric].name.toLowerCase()));
  const leftOut = `Not forecast by this office for these hours: ${names}`;
  return { panels, leftOut: missing.length > 0 ? leftOut : null };
}
