/** Writes on a place's sheet: each date's first forecast, and later what was observed. */
import { max, range, sum } from 'd3-array';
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
  const field = FIELDS[scored].forecast;
  return withEntry(sheet, date, (entry) => {
    if (entry[field] !== null) return entry;
    const daysAhead = { ...entry.daysAhead, [scored]: daysBetween(madeOn, date) };
    return { ...entry, [field]: value, daysAhead };
  });
}

/** A forecast is dated by its issue time, which a wrong clock on the phone cannot change. */
function savePredictions(
  services: DataServices,
  place: Place,
  predictions: Prediction[],
  { issued, fetchedAt }: { issued: number; fetchedAt: number },
) {
  const madeOn = localDate(issued, place.timeZone);
  const seenOn = localDate(Math.max(issued, fetchedAt), place.timeZone);
  const toCome = predictions.filter(({ date }) => date > seenOn);
  return changeSheet(services, place, madeOn, (sheet) =>
    toCome.reduce((soFar, prediction) => withPrediction(soFar, prediction, madeOn), sheet),
  );
}

/** A period belongs to the date on which it ends, since a night is coldest toward morning. */
export function saveTemperatures(
  services: DataServices,
  place: Place,
  { body, fetchedAt }: FetchedForecast,
) {
  const zone = place.timeZone;
  const predictions = body.periods.flatMap(({ end, isDaytime, temp }): Prediction[] =>
    temp === null
      ? []
      : [{ date: localDate(end, zone), scored: isDaytime ? 'high' : 'low', value: temp }],
  );
  return savePredictions(services, place, predictions, { issued: body.issued, fetchedAt });
}

/** Only for the dates whose every hour the grid covers. */
export function savePrecipitation(services: DataServices, place: Place, grid: GridForecast) {
  const zone = place.timeZone;
  const firstDate = localDate(grid.start, zone);
  const predictions = range(grid.hours.qpf.length / 24).flatMap((day): Prediction[] => {
    const date = addDays(firstDate, day + 1);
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
  return savePredictions(services, place, predictions, {
    issued: grid.issued,
    fetchedAt: grid.start,
  });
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

/** At least one of the days has a high. */
export const saveObservedDays = (
  services: DataServices,
  place: Place,
  station: ScoreStation,
  days: ObservedDay[],
) =>
  changeSheet(
    services,
    place,
    max(days, ({ date, high }) => (high === null ? null : date))!,
    (sheet) => days.reduce(withObservedDay, withStation(sheet, station)),
  );
