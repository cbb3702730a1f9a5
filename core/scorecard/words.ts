/** The scorecard's figures as they are shown and spoken. */
import { DASH, formatDistance, formatValue, type QuantityId, type Units } from '../quantities';
import { addDays, formatDate, type IsoDate } from '../time';
import { countText } from '../wording';
import type { ScoreRow, ScoreTable } from './score';
import type { Scored, ScoreStation } from './types';

/** An error in degrees is a difference, which converts without the 32° offset. */
export const SCORED_QUANTITIES: Record<Scored, { value: QuantityId; error: QuantityId }> = {
  high: { value: 'high', error: 'tempDifference' },
  low: { value: 'low', error: 'tempDifference' },
  precip: { value: 'qpf', error: 'qpf' },
};

export function rowWords(row: ScoreRow, scored: Scored, units: Units) {
  const quantity = SCORED_QUANTITIES[scored];
  // Whole degrees Celsius are too coarse for a row to add up: 22° against 22° could be 1° off.
  const decimals = units === 'metric' ? 1 : undefined;
  const figures = {
    forecast: formatValue(quantity.value, row.forecast, units, { decimals }),
    observed: row.isTrace
      ? 'Trace'
      : formatValue(quantity.value, row.observed, units, { decimals }),
    error: formatValue(quantity.error, row.error, units, { decimals, signed: true }),
  };
  const lead = row.daysAhead === null ? 'None saved' : `${countText(row.daysAhead, 'day')} ahead`;
  const said = (figure: string) => (figure === DASH ? 'missing' : figure);
  const spoken = [
    formatDate(row.date, 'dddd, MMMM D'),
    row.forecast === null ? 'no forecast saved' : `forecast ${figures.forecast}, made ${lead}`,
    `observed ${said(figures.observed)}`,
    ...(row.error === null ? [] : [`error ${figures.error}`]),
  ].join(', ');
  // The table's title gives the unit, for which a small phone's columns have no room.
  const [forecast, observed, error] = Object.values(figures).map((figure) => figure.split(' ')[0]);
  return { date: formatDate(row.date, 'ddd, MMM D'), lead, forecast, observed, error, spoken };
}

export function meanWords({ scored, meanAbsoluteError, daysCounted }: ScoreTable, units: Units) {
  const decimals = scored === 'precip' ? undefined : 1;
  return {
    figure: formatValue(SCORED_QUANTITIES[scored].error, meanAbsoluteError, units, { decimals }),
    basis: daysCounted === 0 ? 'No days yet' : `Over ${countText(daysCounted, 'day')}`,
  };
}

export function stationWords({ id, name, miles }: ScoreStation, units: Units): string {
  return `Observed ${formatDistance(miles, units)} away, at ${name}\u00A0(${id})`;
}

export function waitingWords(firstDate: IsoDate, today: IsoDate) {
  const isToday = firstDate === today;
  return {
    title: `Your first row will come ${isToday ? 'tomorrow' : formatDate(addDays(firstDate, 1), '[on] dddd')}`,
    hint: `${isToday ? 'Today' : formatDate(firstDate, 'dddd')}’s forecast is saved. Once the day is over, you can compare it here with what happened.`,
  };
}
