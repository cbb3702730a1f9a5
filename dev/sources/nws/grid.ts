/** The raw grid. Like a real office's, it starts in the past and leaves pressure empty. */
import { range, sum } from 'd3-array';
import { KM_PER_MILE, METERS_PER_FOOT, MM_PER_INCH, toCelsius } from '../../../core/quantities';
import { HOUR_MS, startOfHour } from '../../../core/time';
import { SNOW_PER_INCH } from '../../world/climate';
import type { SampleWeather } from '../../world/weather';
import { reply, type Answer } from '../reply';
import { pointOfGridUrl, utcText } from './wire';

const GRID_HOURS = 174;
const AMOUNT_HOURS = 96;
const AMOUNT_STEP_HOURS = 6;
const NO_CEILING_FEET = -100;

type Reading = (hour: SampleWeather) => number;

function durationText(hours: number): string {
  const [days, rest] = [Math.floor(hours / 24), hours % 24];
  return `P${days ? `${days}D` : ''}${rest ? `T${rest}H` : ''}`;
}

const ceilingFeet: Reading = ({ cloud, temp, dewpoint }) =>
  cloud > 50 ? Math.round((temp - dewpoint) * 2.3) * 100 : NO_CEILING_FEET;

export const answerGrid: Answer = ({ url }, world) => {
  const point = pointOfGridUrl(url);
  const start = world.now - (world.now % (AMOUNT_STEP_HOURS * HOUR_MS));
  const hours = range(GRID_HOURS).map((hour) =>
    world.weatherAt(point, start + (hour + 0.5) * HOUR_MS),
  );
  const interval = (from: number, to: number, value: number) => ({
    validTime: `${utcText(start + from * HOUR_MS)}/${durationText(to - from)}`,
    value,
  });

  function merged(unit: string | null, read: Reading) {
    const values = hours.map(read);
    const changes = range(GRID_HOURS).filter((hour) => values[hour] !== values[hour - 1]);
    return {
      ...(unit && { uom: `wmoUnit:${unit}` }),
      values: changes.map((hour, n) => interval(hour, changes[n + 1] ?? GRID_HOURS, values[hour]!)),
    };
  }
  const degrees = (read: Reading) => merged('degC', (hour) => toCelsius(Math.round(read(hour))));
  const percent = (read: Reading) => merged('percent', (hour) => Math.round(read(hour)));
  const speed = (read: Reading) => merged('km_h-1', (hour) => Math.round(read(hour)) * KM_PER_MILE);
  const amounts = (inches: Reading) => ({
    uom: 'wmoUnit:mm',
    values: range(0, AMOUNT_HOURS, AMOUNT_STEP_HOURS).map((from) => {
      const to = from + AMOUNT_STEP_HOURS;
      return interval(
        from,
        to,
        Number(sum(hours.slice(from, to), inches).toFixed(2)) * MM_PER_INCH,
      );
    }),
  });

  return reply({
    properties: {
      updateTime: utcText(startOfHour(world.now) - HOUR_MS),
      temperature: degrees((hour) => hour.temp),
      apparentTemperature: degrees((hour) => hour.feelsLike),
      dewpoint: degrees((hour) => hour.dewpoint),
      relativeHumidity: percent((hour) => hour.humidity),
      skyCover: percent((hour) => hour.cloud),
      windSpeed: speed((hour) => hour.wind),
      windGust: speed((hour) => hour.gust),
      probabilityOfPrecipitation: percent((hour) => hour.pop),
      probabilityOfThunder: merged(null, ({ kind, pop }) => (kind === 'thunder' ? pop : 0)),
      quantitativePrecipitation: amounts((hour) => hour.rainRate),
      snowfallAmount: amounts((hour) => (hour.kind === 'snow' ? hour.rainRate * SNOW_PER_INCH : 0)),
      iceAccumulation: amounts(() => 0),
      visibility: merged('m', (hour) => Math.ceil(hour.visibility) * KM_PER_MILE * 1000),
      ceilingHeight: merged('m', (hour) => ceilingFeet(hour) * METERS_PER_FOOT),
      pressure: { values: [] },
    },
  });
};
