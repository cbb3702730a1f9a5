/** The weather at a pressed spot, in words. It is read from the data, never from the map's colors. */
import { compassPoint } from '../../geo';
import { formatValue, type Units } from '../../quantities';
import type { StagePoint } from '../stage';
import type { StateModel } from '../stateModel';
import { forecastReader } from './blend';
import { hourIndexAt, type StateForecast } from './stateForecast';
import type { Moment } from './timeline';

const CALM_MPH = 1;

interface SpotSources {
  forecast: StateForecast | null;
  /** Inches an hour, or null where nothing is known. */
  rainRate: number | null;
}

/** A missing value is a dash, and a missing direction is empty. */
export function spotWeather(
  model: StateModel,
  spot: StagePoint,
  { time, kind }: Moment,
  { forecast, rainRate }: SpotSources,
  units: Units,
) {
  const hour = forecast?.hours[hourIndexAt(forecast, time)];
  const {
    temp = null,
    cloud = null,
    wind = null,
    windFrom = null,
  } = hour ? forecastReader(model, forecast, hour)(spot) : {};
  const isCalm = wind !== null && wind < CALM_MPH;
  // A clear radar pixel may only be out of range, so it is no promise of dry weather.
  const dry = kind === 'forecast' ? 'No rain forecast' : 'No rain on radar';
  return {
    temp: formatValue('temp', temp, units),
    cloud: formatValue('cloud', cloud, units),
    wind: isCalm ? 'Calm' : formatValue('wind', wind, units),
    windFrom: isCalm || windFrom === null ? '' : `from ${compassPoint(windFrom)}`,
    rain: rainRate === 0 ? dry : formatValue('rainRate', rainRate, units),
  };
}
