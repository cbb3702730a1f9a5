/** The scorecard as the user's own data: where it is stored, and what keeps it small. */
import { least, range } from 'd3-array';
import * as z from 'zod/mini';
import { milesBetween } from '../geo';
import { oncePer } from '../oncePer';
import type { Place } from '../places/place';
import type { DataServices } from '../services';
import { UserData, validItems } from '../storage/userData';
import { addDays, localDate, type IsoDate } from '../time';
import type { ScoreSheet } from './types';

const DAYS_SCORED = 7;
/** A day more than is scored, since another place's date may be a day behind this one's. */
const DAYS_KEPT = DAYS_SCORED + 1;
/** In empty country, one town is the nearest to spots with quite different weather. */
const SAME_TOWN_MILES = 10;
const MAX_SHEETS_PER_PLACE = 8;

const reading = z.catch(z.nullable(z.number()), null);
const days = z.optional(z.number());

const entrySchema = z.object({
  placeId: z.string(),
  date: z.iso.date(),
  fcHigh: reading,
  obsHigh: reading,
  fcLow: reading,
  obsLow: reading,
  fcPrecip: reading,
  obsPrecip: reading,
  daysAhead: z.catch(z.object({ high: days, low: days, precip: days }), {}),
});

const sheetSchema = z.object({
  placeId: z.string(),
  town: z.string(),
  lat: z.number(),
  lon: z.number(),
  station: z.catch(
    z.nullable(z.object({ id: z.string(), name: z.string(), miles: z.number() })),
    null,
  ),
  entries: z.transform((stored) => validItems(entrySchema, stored)),
});

export const scoreSheetsOf = oncePer(
  ({ store }: DataServices) =>
    new UserData<ScoreSheet[]>(store, {
      name: 'scorecard',
      version: 1,
      read: (stored) => validItems(sheetSchema, stored),
    }),
);

/** Yesterday first. */
export const scoredDates = (today: IsoDate) =>
  range(1, DAYS_SCORED + 1).map((back) => addDays(today, -back));

/** A blank one, if nothing is saved for this place in this town. */
export function sheetFor(sheets: ScoreSheet[], place: Place): ScoreSheet {
  const { id: placeId, town, lat, lon } = place;
  const saved = sheets.find(
    (sheet) =>
      sheet.placeId === placeId &&
      sheet.town === town &&
      milesBetween(sheet, place) <= SAME_TOWN_MILES,
  );
  return saved ?? { placeId, town, lat, lon, station: null, entries: [] };
}

/** On a long trip, the towns that were only passed through give way before home does. */
function withRoomFor({ placeId }: ScoreSheet, sheets: ScoreSheet[]): ScoreSheet[] {
  const own = sheets.filter((sheet) => sheet.placeId === placeId);
  if (own.length < MAX_SHEETS_PER_PLACE) return sheets;
  const thinnest = least(own, ({ entries }) => entries.length);
  return sheets.filter((sheet) => sheet !== thinnest);
}

const withoutDatesBefore = (oldest: IsoDate, sheets: ScoreSheet[]) =>
  sheets
    .map((sheet) => ({ ...sheet, entries: sheet.entries.filter(({ date }) => date >= oldest) }))
    .filter(({ entries }) => entries.length > 0);

/**
 * Writes only when something has changed, and then drops every place's expired entries. They expire
 * by `reached`, a date that a service has given, since the phone's clock may have jumped ahead.
 */
export const changeSheet = (
  services: DataServices,
  place: Place,
  reached: IsoDate,
  change: (sheet: ScoreSheet) => ScoreSheet,
) =>
  scoreSheetsOf(services).update((sheets) => {
    const before = sheetFor(sheets, place);
    const after = change(before);
    if (JSON.stringify(after) === JSON.stringify(before)) return sheets;
    const today = localDate(services.now(), place.timeZone);
    return withoutDatesBefore(
      addDays(reached < today ? reached : today, -DAYS_KEPT),
      sheets.includes(before)
        ? sheets.map((sheet) => (sheet === before ? after : sheet))
        : [...withRoomFor(after, sheets), after],
    );
  });
