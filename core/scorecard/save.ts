/** Writes on a place's sheet: each date's first forecast, and later what was observed. */
import { range, sum } from 'd3-array';
import { hourlyValues } from '../grid/hourlyValues';
import type { GridForecast } from '../grid/types';
import type { Forecast } from '../forecast/types';
import type { Place } from '../places/place';
import type { DataServices } from '../services';
import type { CacheEntry } from '../storage/cache';
import { addDays, daysBetween, instantAt, localDate, type IsoDate } from '../time';
import { changeSheet } from './sheets';
import {
  FIELDS,
  type ObservedDay,
  type Prediction,
  type ScoreEntry,
  type ScoreSheet,
  type ScoreStation,
} from './types';

export type FetchedForecast = Pick<CacheEntry<Forecast>, 'body' | 'fetchedAt'>;

const NOT_FORECAST = { fcHigh: null, fcLow: null, fcPrecip: null, daysAhead: {} };
const NOT_OBSERVED = { obsHigh: null, obsLow: null, obsPrecip: null };

function withEntry(sheet: ScoreSheet, date: IsoDate, change: (entry: ScoreEntry) => ScoreEntry) {
  const entries = sheet.entries.some((entry) => entry.date === date)
    ? sheet.entries
    : [...sheet.entries, { placeId: sheet.placeId, date, ...NOT_FORECAST, ...NOT_OBSERVED }];
  return {
    ...sheet,
    entries: entries.map((entry) => (entry.date === date ? change(entry) : entry)),
  };
}

function withPrediction(sheet: ScoreSheet, { date, scored, value }: Prediction, madeOn: IsoDate) {
  if (date <= madeOn) return sheet;
  const field = FIELDS[scored].forecast;
  return withEntry(sheet, date, (entry) => {
    if (entry[field] !== null) return entry;
    const daysAhead = { ...entry.daysAhead, [scored]: daysBetween(madeOn, date) };
    return { ...entry, [field]: value, daysAhead };
  });
}

const savePredictions = (
  services: DataServices,
  place: Place,
  predictions: Prediction[],
  madeOn: IsoDate,
) =>
  changeSheet(services, place, (sheet) =>
    predictions.reduce((soFar, prediction) => withPrediction(soFar, prediction, madeOn), sheet),
  );

/** A period belongs to the date on which it ends, since a night is coldest toward morning. */
export function saveTemperatures(services: DataServices, place: Place, forecast: FetchedForecast) {
  const zone = place.timeZone;
  const predictions = forecast.body.periods.flatMap(({ end, isDaytime, temp }): Prediction[] =>
    temp === null
      ? []
      : [{ date: localDate(end, zone), scored: isDaytime ? 'high' : 'low', value: temp }],
  );
  return savePredictions(services, place, predictions, localDate(forecast.fetchedAt, zone));
}

/** Only for the dates whose every hour the grid covers. */
export function savePrecipitation(services: DataServices, place: Place, grid: GridForecast) {
  const zone = place.timeZone;
  const madeOn = localDate(grid.start, zone);
  const predictions = range(grid.hours.qpf.length / 24).flatMap((day): Prediction[] => {
    const date = addDays(madeOn, day + 1);
    const hours = hourlyValues(
      grid,
      'qpf',
      instantAt(date, zone),
      instantAt(addDays(date, 1), zone),
    );
    if (hours.some(({ value }) => value === null)) return [];
    // Gauges report hundredths of an inch.
    return [{ date, scored: 'precip', value: Number(sum(hours, (hour) => hour.value).toFixed(2)) }];
  });
  return savePredictions(services, place, predictions, madeOn);
}

function withStation(sheet: ScoreSheet, station: ScoreStation): ScoreSheet {
  if (sheet.station?.id === station.id) return sheet;
  const entries = sheet.entries.map((entry) => ({ ...entry, ...NOT_OBSERVED }));
  return { ...sheet, station, entries };
}

/** The newest value wins, since official figures replace the first ones within a day or two. */
const withObservedDay = (sheet: ScoreSheet, day: ObservedDay) =>
  withEntry(sheet, day.date, (entry) => ({
    ...entry,
    obsHigh: day.high ?? entry.obsHigh,
    obsLow: day.low ?? entry.obsLow,
    obsPrecip: day.precip ?? entry.obsPrecip,
  }));

export const saveObservedDays = (
  services: DataServices,
  place: Place,
  station: ScoreStation,
  days: ObservedDay[],
) =>
  changeSheet(services, place, (sheet) =>
    days.reduce(withObservedDay, withStation(sheet, station)),
  );
