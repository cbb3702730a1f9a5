/** What the weather service tells us about a place, in US units. A missing value is null. */
import type { StateCode } from '../places/states';

export interface PointMeta {
  placeId: string;
  /** The office that writes the discussion, which in Alaska is not the grid's name. */
  office: string;
  gridX: number;
  gridY: number;
  forecastUrl: string;
  hourlyUrl: string;
  gridDataUrl: string;
  stationsUrl: string;
  radarStation: string | null;
  fetchedAt: number;
}

export interface PointLookup {
  timeZone: string;
  /** Null over water, where there is no county. */
  stateCode: StateCode | null;
  /** Null where the service has no forecast. */
  meta: PointMeta | null;
}

/** A day, a night, or one hour. */
export interface ForecastPeriod {
  placeId: string;
  start: number;
  end: number;
  /** From 6 am to 6 pm by the clock, whatever the sun does. */
  isDaytime: boolean;
  /** A day's high, or a night's low. */
  temp: number | null;
  precipChance: number | null;
  /** The top of the sustained range. */
  windSpeed: number | null;
  /** The compass point that it blows from, or "". */
  windDir: string;
  shortText: string;
  detailText: string;
  /** Only hours have these two. */
  dewpoint: number | null;
  humidity: number | null;
}

export interface Forecast {
  /** When the office last changed it, which can be long before it was fetched. */
  issued: number;
  elevation: number | null;
  periods: ForecastPeriod[];
}

export interface ObservingStation {
  id: string;
  name: string;
  /** Null where the list gives no county. */
  stateCode: StateCode | null;
  miles: number;
}

/** The readings of one moment, besides the temperature. */
export interface Readings {
  feelsLike: number | null;
  dewpoint: number | null;
  humidity: number | null;
  wind: number | null;
  /** Degrees that the wind blows from. */
  windFrom: number | null;
  gust: number | null;
  pressure: number | null;
  visibility: number | null;
  /** Such as "Light Rain". */
  text: string | null;
}

export interface Observation {
  stationId: string;
  time: number;
  temp: number | null;
  rawMetar: string;
  decoded: Readings;
}

/** All that the plain forecast is worked out from. Hours and reports may be missing. */
export interface WeatherAtHand {
  periods: ForecastPeriod[];
  hours: ForecastPeriod[];
  /** The nearest station's first. */
  observations: Observation[];
  now: number;
  zone: string;
}
