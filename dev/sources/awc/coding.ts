/** Sample weather written as a METAR and as a TAF. */
import { range } from 'd3-array';
import { HPA_PER_INHG, MPH_PER_KNOT, toCelsius } from '../../../core/quantities';
import { formatInstant, HOUR_MS, MINUTE_MS } from '../../../core/time';
import type { SampleAirport } from '../../world/airports';
import type { SampleWeather, World } from '../../world/weather';
import { cloudCoverOf } from '../nws/wording';

export const TAF_HOURS = 24;
const PERIOD_HOURS = 6;
const GUSTY_MPH = 20;
const FALL_CODES = { rain: 'RA', snow: 'SN', thunder: 'TSRA' };

const digits = (value: number, count: number) =>
  String(Math.round(Math.abs(value))).padStart(count, '0');
const utc = (time: number, pattern: string) => formatInstant(time, 'UTC', pattern);
const knots = (mph: number) => digits(mph / MPH_PER_KNOT, 2);
const direction = (degrees: number) => `${digits(degrees / 10, 2)}0`;

function windGroup({ wind, gust, windFrom }: SampleWeather): string {
  if (wind < 3) return '00000KT';
  return `${direction(windFrom)}${knots(wind)}${gust >= GUSTY_MPH ? `G${knots(gust)}` : ''}KT`;
}

const visibilityGroup = (miles: number) => `${miles < 1 ? '1/2' : Math.round(miles)}SM`;

function fallGroups({ rainRate, kind }: SampleWeather): string[] {
  if (rainRate === 0) return [];
  if (rainRate < 0.1) return [`-${FALL_CODES[kind]}`];
  return [`${rainRate > 0.3 ? '+' : ''}${FALL_CODES[kind]}`, 'BR'];
}

function cloudGroup({ cloud, temp, dewpoint, rainRate, kind }: SampleWeather, clear: string) {
  const { code } = cloudCoverOf(cloud);
  if (code === 'skc') return clear;
  // Rising air cools to its dew point about 230 feet up for each degree between the two.
  const base = digits((temp - dewpoint) * 2.3 + 4, 3);
  return `${code.toUpperCase()}${base}${rainRate > 0 && kind === 'thunder' ? 'CB' : ''}`;
}

export function metarText(world: World, airport: SampleAirport, time: number): string {
  const weather = world.weatherAt(airport, time);
  const { gust, windFrom, pressure, rainRate } = weather;
  const celsius = [weather.temp, weather.dewpoint].map(toCelsius);
  const peak = `PK WND ${direction(windFrom)}${knots(gust + 3)}/${utc(time - 17 * MINUTE_MS, 'HHmm')}`;
  return [
    `METAR ${airport.id} ${utc(time, 'DDHHmm')}Z`,
    windGroup(weather),
    visibilityGroup(weather.visibility),
    ...fallGroups(weather),
    cloudGroup(weather, 'CLR'),
    celsius.map((value) => `${value < 0 ? 'M' : ''}${digits(value, 2)}`).join('/'),
    `A${digits(pressure * 100, 4)} RMK AO2`,
    ...(gust >= 30 ? [peak] : []),
    ...(weather.kind === 'thunder' && weather.pop >= 30 ? ['LTG DSNT W AND NW'] : []),
    `SLP${digits(pressure * HPA_PER_INHG * 10, 3).slice(-3)}`,
    ...(rainRate > 0 ? [`P${digits(rainRate * 100, 4)}`] : []),
    `T${celsius.map((value) => `${value < 0 ? 1 : 0}${digits(value * 10, 3)}`).join('')}`,
  ].join(' ');
}

export function tafText(
  world: World,
  airport: SampleAirport,
  issued: number,
  start: number,
): string {
  const span = (from: number, hours: number) =>
    `${utc(from, 'DDHH')}/${utc(from + hours * HOUR_MS, 'DDHH')}`;
  const periods = range(0, TAF_HOURS, PERIOD_HOURS).flatMap((hours) => {
    const from = start + hours * HOUR_MS;
    const weather = world.weatherAt(airport, from + (PERIOD_HOURS / 2) * HOUR_MS);
    const mayFall = weather.rainRate === 0 && weather.pop >= 25;
    return [
      hours === 0 ? span(start, TAF_HOURS) : `FM${utc(from, 'DDHHmm')}`,
      windGroup(weather),
      weather.visibility > 6 ? 'P6SM' : visibilityGroup(weather.visibility),
      ...fallGroups(weather),
      cloudGroup(weather, 'SKC'),
      ...(mayFall ? [`PROB30 ${span(from, PERIOD_HOURS)} 4SM -${FALL_CODES[weather.kind]}`] : []),
    ];
  });
  return [`TAF ${airport.id} ${utc(issued, 'DDHHmm')}Z`, ...periods].join(' ');
}
