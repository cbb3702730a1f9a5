/**
 * The stand-in for ACIS. Every sample airport keeps a record: a city's has a thread, and a small
 * town's is read each morning by a volunteer, has gaps and has no normals.
 */
import alea from 'alea';
import { max, mean, min, range, sum } from 'd3-array';
import { allIn, dateOf, dayOf, firstOf, SLOTS, type Day } from '../../../core/climate/calendar';
import { NORMAL_YEARS } from '../../../core/climate/normals';
import { oncePer } from '../../../core/oncePer';
import { METERS_PER_FOOT } from '../../../core/quantities';
import { HOUR_MS, instantAt, localDate } from '../../../core/time';
import { airportsById, isCity, type SampleAirport } from '../../world/airports';
import { SNOW_PER_INCH } from '../../world/climate';
import { groundMeters } from '../../world/heights';
import { pastDaysAt, type PastDay } from '../../world/pastDays';
import type { World } from '../../world/weather';
import { zoneOf } from '../../world/zones';
import type { Answer } from '../reply';
import { acisReply, type Cells, type WireStation } from './wire';

const SMALL_TOWN_POPULATION = 8000;
/** These come from the hourly weather, so that they match the other stand-ins. */
const DAYS_FROM_WEATHER = 10;

const pastOf = oncePer((airport: SampleAirport) => pastDaysAt(airport));

function fromWeather(world: World, airport: SampleAirport, day: Day, closingHour: number): PastDay {
  const end = instantAt(dateOf(day), zoneOf(airport), closingHour);
  const hours = range(1, 25).map((back) => world.weatherAt(airport, end - back * HOUR_MS));
  const temps = hours.map(({ temp }) => temp);
  const melted = sum(hours, ({ kind, rainRate }) => (kind === 'snow' ? rainRate : 0));
  return [max(temps)!, min(temps)!, sum(hours, ({ rainRate }) => rainRate), melted * SNOW_PER_INCH];
}

function amountCell(inches: number, decimals: number): string {
  const text = inches.toFixed(decimals);
  return inches > 0 && Number(text) === 0 ? 'T' : text;
}

function normalsOf(airport: SampleAirport): Cells[] {
  const meanDay = (days: number[][]) => range(4).map((index) => mean(days, (day) => day[index])!);
  const rough = range(SLOTS).map((slot) =>
    meanDay(allIn(NORMAL_YEARS).map((year) => pastOf(airport)(firstOf(year) + slot))),
  );
  const smooth = (days: number[][]) =>
    days.map((_, slot) =>
      meanDay(range(slot - 15, slot + 16).map((near) => days.at(near % SLOTS)!)),
    );
  return smooth(smooth(rough)).map((day) =>
    day.map((value, index) => value.toFixed(index === 2 ? 2 : 1)),
  );
}

function stationsAt(airport: SampleAirport, index: number, world: World): WireStation[] {
  const { id, lat, lon, town } = airport;
  const random = alea(id);
  const isVolunteer = town.population < SMALL_TOWN_POPULATION;
  const closingHour = isVolunteer ? 7 : 24;
  const to = dayOf(localDate(world.now, zoneOf(airport))) - 1;
  const gapStart = firstOf(1975) + Math.floor(random() * 5000);
  const station: WireStation = {
    uid: 2 * index + 1,
    name: (isVolunteer ? `${town.name} 2 NE` : airport.name).toUpperCase(),
    sids: isVolunteer ? [`${100_000 + index} 2`] : [`${id} 7`],
    lat,
    lon,
    elevation: Math.round(groundMeters(airport) / METERS_PER_FOOT),
    days: { from: firstOf(1930 + Math.floor(random() * 40)), to },
    closingHour,
    cellsOn(day) {
      if (isVolunteer && day >= gapStart && day < gapStart + 500) return ['M', 'M', 'M', 'M'];
      const [high, low, precip, snow] =
        to - day < DAYS_FROM_WEATHER
          ? fromWeather(world, airport, day, closingHour)
          : pastOf(airport)(day);
      return [high.toFixed(0), low.toFixed(0), amountCell(precip, 2), amountCell(snow, 1)];
    },
    normals: () => (isVolunteer ? null : normalsOf(airport)),
  };
  if (!isCity(town)) return [station];
  const days = { from: firstOf(1871 + Math.floor(random() * 25)), to };
  return [
    station,
    { ...station, uid: station.uid + 1, name: `${town.name} Area`, sids: [`${id}thr 9`], days },
  ];
}

export const answerClimate: Answer = async (request, world) => {
  const airports = [...(await airportsById()).values()];
  return acisReply(
    request,
    airports.flatMap((airport, index) => stationsAt(airport, index, world)),
  );
};
