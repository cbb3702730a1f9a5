/**
 * One invented, seeded weather for any US point and any time. Every stand-in reads it, so the rain
 * in the sentence is the rain on the radar, and an airport's report matches Home.
 */
import alea from 'alea';
import { scaleLinear } from 'd3-scale';
import { createNoise3D } from 'simplex-noise';
import { clamp } from '../../core/clamp';
import { feelsLike } from '../../core/forecast/feelsLike';
import type { LatLon } from '../../core/geo';
import { toCelsius } from '../../core/quantities';
import { LIGHTEST_RAIN_DBZ, rainRate } from '../../core/radar/echo';
import { HOUR_MS } from '../../core/time';
import { normalDay } from './climate';
import { SCENARIOS, type Scenario, type ScenarioId } from './scenarios';

/** In US units, like the app's own values. */
export interface SampleWeather {
  temp: number;
  feelsLike: number;
  dewpoint: number;
  humidity: number;
  cloud: number;
  wind: number;
  gust: number;
  /** Degrees that the wind blows from. */
  windFrom: number;
  /** The chance of precipitation that a forecaster would give. */
  pop: number;
  /** What falls, or would. */
  kind: 'rain' | 'snow' | 'thunder';
  /** Melted inches an hour; 0 when dry. */
  rainRate: number;
  visibility: number;
  pressure: number;
}

export interface World {
  now: number;
  /** Radar reflectivity; 0 when dry. Quick enough to call for every pixel. */
  dbzAt(point: LatLon, time: number): number;
  weatherAt(point: LatLon, time: number): SampleWeather;
}

/** A scenario starts again this often, so that it stays relative to now. */
const RESTART_MS = 3 * HOUR_MS;
const DRIFT_DEGREES_PER_HOUR = { east: 0.5, north: 0.16 };

const noise = createNoise3D(alea('plainair'));

/** A pattern about `degrees` across that drifts with the storms and changes over `hours`. */
function pattern({ lat, lon }: LatLon, time: number, degrees: number, hours: number): number {
  const elapsed = time / HOUR_MS;
  const x = ((lon + 720) % 360) - DRIFT_DEGREES_PER_HOUR.east * elapsed;
  const y = lat - DRIFT_DEGREES_PER_HOUR.north * elapsed;
  // Skewed, so that rain lies in bands from southwest to northeast.
  return noise((x - 0.5 * y) / degrees, (0.8 * y) / degrees, elapsed / hours);
}

function humidityOf(temp: number, dewpoint: number): number {
  const vapor = (f: number) => Math.exp((17.625 * toCelsius(f)) / (243.04 + toCelsius(f)));
  return (100 * vapor(dewpoint)) / vapor(temp);
}

export function createWorld(scenarioId: ScenarioId, now: number): World {
  const scenario: Scenario = SCENARIOS[scenarioId];
  const start = now - (now % RESTART_MS);
  const overHours = (stops: [number, number][]) =>
    scaleLinear(
      stops.map(([hours]) => start + hours * HOUR_MS),
      stops.map(([, value]) => value),
    ).clamp(true);
  const scenarioWetness = overHours(scenario.wetness);
  // Ordinary weather comes before the scenario and after it.
  // prettier-ignore
  const scenarioShare = overHours([[-72, 0], [-24, 1], [40, 1], [80, 0]]);
  const blend = (time: number, asked: number, ordinary: () => number) => {
    const share = scenarioShare(time);
    return share === 1 ? asked : share * asked + (1 - share) * ordinary();
  };

  /** Above 0 it precipitates. */
  const wetness = (point: LatLon, time: number) =>
    blend(time, scenarioWetness(time), () => pattern(point, time, 60, 70) - 0.75) +
    0.55 * pattern(point, time, 3.4, 20) +
    0.2 * pattern(point, time, 0.9, 6);

  function dbzAt(point: LatLon, time: number): number {
    const wet = wetness(point, time);
    if (wet <= 0) return 0;
    const strength = Math.tanh(wet * 1.9) * (0.8 + 0.2 * pattern(point, time, 0.35, 3));
    return LIGHTEST_RAIN_DBZ + (scenario.peakDbz - LIGHTEST_RAIN_DBZ) * strength;
  }

  function weatherAt(point: LatLon, time: number): SampleWeather {
    const wet = wetness(point, time);
    const dbz = dbzAt(point, time);
    const cloud = clamp(96 + 105 * wet, 0, 100);
    const normal = normalDay(point, time);
    const solarHour = time / HOUR_MS + point.lon / 15;
    const temp =
      blend(
        time,
        scenario.meanTemp(normal.mean),
        () => normal.mean + 9 * pattern(point, time, 70, 90),
      ) +
      3 * pattern(point, time, 14, 40) +
      normal.swing * (1 - cloud / 300) * Math.cos((2 * Math.PI * (solarHour - 15)) / 24);
    const dewpoint = Math.min(74, temp - clamp(3 - 13 * wet, 1, 24));
    const wind = blend(time, scenario.windMph, () => 8) * (1 + 0.55 * pattern(point, time, 5, 16));
    const humidity = humidityOf(temp, dewpoint);
    const warmKind = scenario.peakDbz >= 50 ? 'thunder' : 'rain';
    return {
      temp,
      feelsLike: feelsLike(temp, humidity, wind),
      dewpoint,
      humidity,
      cloud,
      wind,
      gust: wind * 1.5,
      windFrom: 245 + 70 * pattern(point, time, 8, 30),
      pop: Math.floor(clamp(50 + 150 * wet, 0, 100)),
      kind: temp <= 32 ? 'snow' : warmKind,
      rainRate: rainRate(dbz),
      visibility: clamp(12 - dbz / (temp <= 32 ? 2.5 : 5), 0.5, 10),
      pressure: 29.9 - 0.15 * wet,
    };
  }

  return { now, dbzAt, weatherAt };
}
