/**
 * An airport's month of daily summaries. No real reply for an airport network was at hand, so the
 * columns are those of a climate network's.
 */
import { max, min, range, sum } from 'd3-array';
import { addDays, HOUR_MS, instantAt, localDate } from '../../core/time';
import { airportsById } from '../world/airports';
import { zoneOf } from '../world/zones';
import { reply, type Answer } from './reply';

const TRACE_INCHES = 0.0001;

export const answerDailySummaries: Answer = async ({ url }, world) => {
  const { station = '', year, month = '' } = Object.fromEntries(url.searchParams);
  const airport = (await airportsById()).get(station.padStart(4, 'K'));
  if (!airport) return reply({ data: [] });
  const zone = zoneOf(airport);
  const yearMonth = `${year}-${month.padStart(2, '0')}`;
  const data = range(31)
    .map((day) => addDays(`${yearMonth}-01`, day))
    .filter((date) => date.startsWith(yearMonth) && date <= localDate(world.now, zone))
    .map((date) => {
      const end = Math.min(instantAt(addDays(date, 1), zone), world.now + 1);
      const hours = range(instantAt(date, zone), end, HOUR_MS).map((time) =>
        world.weatherAt(airport, time + HOUR_MS / 2),
      );
      const inches = sum(hours, (hour) => hour.rainRate);
      return {
        station,
        date,
        max_tmpf: Math.round(max(hours, (hour) => hour.temp)!),
        min_tmpf: Math.round(min(hours, (hour) => hour.temp)!),
        precip: inches && Math.max(TRACE_INCHES, Number(inches.toFixed(2))),
        name: airport.name,
      };
    });
  return reply({ data });
};
