/** What the UV index's figures mean. */
import { greatest } from 'd3-array';
import { daysBetween, formatDate, formatHour, localDate, type IsoDate } from '../time';
import type { UvHour } from './types';

export const UV_CATEGORIES = [
  { id: 'low', name: 'Low', from: 0, span: '0–2' },
  { id: 'moderate', name: 'Moderate', from: 3, span: '3–5' },
  { id: 'high', name: 'High', from: 6, span: '6–7' },
  { id: 'veryHigh', name: 'Very high', from: 8, span: '8–10' },
  { id: 'extreme', name: 'Extreme', from: 11, span: '11+' },
] as const;

export const uvCategory = (index: number) =>
  UV_CATEGORIES.findLast(({ from }) => from <= Math.round(index))!;

/** Always names the date, since the EPA's may not be today. */
export function uvWords(hours: UvHour[], today: IsoDate, zone: string) {
  const { time, index } = greatest(hours, (hour) => hour.index)!;
  const date = localDate(time, zone);
  const day = ['today', 'tomorrow'][daysBetween(today, date)] ?? formatDate(date, '[on] MMM D');
  const last = hours.findLast((hour) => hour.index === index)!.time;
  const [from, to] = [time, last].map((each) => formatHour(each, zone));
  const span = last === time ? `at ${from}` : `between ${from} and ${to}`;
  return {
    peak: `${index}, ${uvCategory(index).name.toLowerCase()}`,
    when: index > 0 ? `The peak ${day}, ${span}` : `All day ${day}`,
  };
}
