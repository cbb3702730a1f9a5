/** The weather service's two worded forecasts: by half day and by hour. */
import { greatest, mean, range } from 'd3-array';
import { compassPoint, type LatLon } from '../../../core/geo';
import { toCelsius } from '../../../core/quantities';
import { formatInstant, HOUR_MS, localHour, startOfHour } from '../../../core/time';
import { groundMeters } from '../../world/heights';
import type { SampleWeather, World } from '../../world/weather';
import { zoneOf } from '../../world/zones';
import { reply, type Answer } from '../reply';
import { measured, pointOfGridUrl, utcText } from './wire';
import { wordsAndIcon } from './wording';

type Hour = SampleWeather & { time: number; isDaytime: boolean };

const HOURLY_PERIODS = 156;
const HALF_DAY_PERIODS = 14;

function hoursAhead(world: World, point: LatLon, count: number): Hour[] {
  const zone = zoneOf(point);
  return range(count).map((ahead) => {
    const time = startOfHour(world.now) + ahead * HOUR_MS;
    const hour = localHour(time, zone);
    return {
      ...world.weatherAt(point, time + HOUR_MS / 2),
      time,
      isDaytime: hour >= 6 && hour < 18,
    };
  });
}

function periodOver(hours: Hour[], zone: string) {
  const { time, isDaytime, windFrom } = hours[0]!;
  const { pop, kind } = greatest(hours, (hour) => hour.pop)!;
  const winds = hours.map((hour) => Math.round(hour.wind));
  const localText = (instant: number) => formatInstant(instant, zone, 'YYYY-MM-DDTHH:mm:ssZ');
  return {
    name: '',
    startTime: localText(time),
    endTime: localText(time + hours.length * HOUR_MS),
    isDaytime,
    temperature: Math.round((isDaytime ? Math.max : Math.min)(...hours.map((hour) => hour.temp))),
    temperatureUnit: 'F',
    probabilityOfPrecipitation: measured('percent', pop),
    windSpeed: `${[...new Set([Math.min(...winds), Math.max(...winds)])].join(' to ')} mph`,
    windDirection: compassPoint(windFrom),
    ...wordsAndIcon({ pop, kind, cloud: mean(hours, (hour) => hour.cloud)! }, isDaytime),
    detailedForecast: '',
  };
}

function detailOf(period: ReturnType<typeof periodOver>): string {
  const { shortForecast, isDaytime, temperature, windDirection, windSpeed } = period;
  const chance = Math.round((period.probabilityOfPrecipitation.value ?? 0) / 10) * 10;
  const opening = shortForecast[0] + shortForecast.slice(1).toLowerCase();
  return [
    `${opening.replace(/(chance) /i, '$1 of ')}, with a ${isDaytime ? 'high near' : 'low around'} ${temperature}.`,
    `${windDirection} wind ${windSpeed}.`,
    ...(chance >= 20 ? [`Chance of precipitation is ${chance}%.`] : []),
  ].join(' ');
}

function forecastReply(world: World, point: LatLon, periods: object[]) {
  return reply({
    properties: {
      generatedAt: utcText(world.now),
      updateTime: utcText(startOfHour(world.now) - HOUR_MS),
      elevation: measured('m', groundMeters(point)),
      periods: periods.map((period, index) => ({ number: index + 1, ...period })),
    },
  });
}

export const answerForecast: Answer = ({ url }, world) => {
  const point = pointOfGridUrl(url);
  const zone = zoneOf(point);
  const halves: Hour[][] = [];
  for (const hour of hoursAhead(world, point, (HALF_DAY_PERIODS + 1) * 12)) {
    if (halves.at(-1)?.[0]?.isDaytime !== hour.isDaytime) halves.push([]);
    halves.at(-1)!.push(hour);
  }
  const periods = halves.slice(0, HALF_DAY_PERIODS).map((hours) => {
    const period = periodOver(hours, zone);
    const name = formatInstant(hours[0]!.time, zone, period.isDaytime ? 'dddd' : 'dddd [Night]');
    return { ...period, name, detailedForecast: detailOf(period) };
  });
  return forecastReply(world, point, periods);
};

export const answerHourly: Answer = ({ url }, world) => {
  const point = pointOfGridUrl(url);
  const periods = hoursAhead(world, point, HOURLY_PERIODS).map((hour) => ({
    ...periodOver([hour], zoneOf(point)),
    dewpoint: measured('degC', toCelsius(hour.dewpoint)),
    relativeHumidity: measured('percent', Math.round(hour.humidity)),
  }));
  return forecastReply(world, point, periods);
};
