/** A stand-in for the gridded forecast, in its DWML format. */
import { range } from 'd3-array';
import type { LatLon } from '../../../core/geo';
import { MPH_PER_KNOT } from '../../../core/quantities';
import { formatInstant, HOUR_MS } from '../../../core/time';
import type { SampleWeather } from '../../world/weather';
import { reply, type Answer } from '../reply';

type GridWeather = Pick<SampleWeather, 'temp' | 'cloud' | 'wind' | 'windFrom'>;

const ANSWERED_POINTS = 100;

const SERIES: [tag: string, type: string, units: string, read: (w: GridWeather) => number][] = [
  ['temperature', 'hourly', 'Fahrenheit', (weather) => weather.temp],
  ['wind-speed', 'sustained', 'knots', (weather) => weather.wind / MPH_PER_KNOT],
  ['direction', 'wind', 'degrees true', (weather) => Math.round(weather.windFrom / 10) * 10],
  ['cloud-amount', 'total', 'percent', (weather) => weather.cloud],
];

/** `weatherAt` gives null off the forecast's grid. */
export function forecastXml(
  { searchParams }: URL,
  weatherAt: (point: LatLon, time: number) => GridWeather | null,
): string {
  const instant = (name: string) => Date.parse(searchParams.get(name)!);
  const times = range(instant('begin'), instant('end') + 1, HOUR_MS);
  const layout = `k-p1h-n${times.length}-1`;
  const pairs = searchParams.get('listLatLon')!.split(' ').slice(0, ANSWERED_POINTS);

  const points = pairs.map((pair, index) => {
    const [lat, lon] = pair.split(',');
    const hours = times.map((time) => weatherAt({ lat: Number(lat), lon: Number(lon) }, time));
    const series = SERIES.map(([tag, type, units, read]) => {
      const values = hours.map((weather) =>
        weather ? `<value>${Math.round(read(weather))}</value>` : '<value xsi:nil="true"/>',
      );
      return `<${tag} type="${type}" units="${units}" time-layout="${layout}">
        <name>${tag}</name>
        ${values.join('\n        ')}
      </${tag}>`;
    });
    const key = `point${index + 1}`;
    return {
      location: `<location><location-key>${key}</location-key>
        <point latitude="${lat}" longitude="${lon}"/></location>`,
      parameters: `<parameters applicable-location="${key}">${series.join('')}</parameters>`,
    };
  });
  const starts = times
    .map((time) => formatInstant(time, 'America/Chicago', 'YYYY-MM-DDTHH:mm:ssZ'))
    .map((start) => `<start-valid-time>${start}</start-valid-time>`);

  return `<?xml version="1.0" encoding="UTF-8"?>
<dwml version="1.0" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"><data>
  ${points.map((point) => point.location).join('\n')}
  <time-layout time-coordinate="local"><layout-key>${layout}</layout-key>${starts.join('')}</time-layout>
  ${points.map((point) => point.parameters).join('\n')}
</data></dwml>`;
}

export const answerGriddedForecast: Answer = ({ url }, world) =>
  reply(forecastXml(url, world.weatherAt));
