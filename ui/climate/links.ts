/** A record opens its day or year on a page of its own, so that Back returns to the record. */
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';
import { dateOf, dayOf, type Day } from '../../core/climate/calendar';

export const SECTIONS = {
  today: 'Today',
  year: 'Year',
  records: 'Records',
  trends: 'Trends',
  anyDay: 'Any day',
};

/** What the user is looking at. Null leaves the day or year to its section. */
export interface Focus {
  section: keyof typeof SECTIONS;
  day: Day | null;
  year: number | null;
}

const pathname = '/nerd/climate';

export const openDay = (day: Day) => router.push({ pathname, params: { date: dateOf(day) } });
export const openYear = (year: number) => router.push({ pathname, params: { year } });

export function useLinkedFocus(): Focus {
  const params = useLocalSearchParams();
  const date = z.iso.date().safeParse(params.date).data;
  const year = Number(params.year);
  if (date) return { section: 'anyDay', day: dayOf(date), year: null };
  if (Number.isInteger(year)) return { section: 'year', day: null, year };
  return { section: 'today', day: null, year: null };
}
