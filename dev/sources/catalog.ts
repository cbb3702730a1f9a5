/** Every source that the app calls: which URLs are its own, and its stand-in, loaded on demand. */
import type { Answer } from './reply';

interface SampleSource {
  label: string;
  urls: RegExp;
  load(): Promise<Answer>;
}

export const SAMPLE_SOURCES = {
  points: {
    label: 'Points lookup',
    urls: /^https:\/\/api\.weather\.gov\/points\//,
    load: async () => (await import('./nws/points')).answerPoints,
  },
  forecast: {
    label: 'Forecast',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/forecast$/,
    load: async () => (await import('./nws/forecast')).answerForecast,
  },
  hourly: {
    label: 'Hourly forecast',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/hourly$/,
    load: async () => (await import('./nws/forecast')).answerHourly,
  },
  grid: {
    label: 'Forecast grid (charts)',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/\w+\/\d+,\d+$/,
    load: async () => (await import('./nws/grid')).answerGrid,
  },
  stations: {
    label: 'Station list',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/stations$/,
    load: async () => (await import('./nws/observations')).answerStations,
  },
  observations: {
    label: 'Observations',
    urls: /^https:\/\/api\.weather\.gov\/stations\//,
    load: async () => (await import('./nws/observations')).answerObservation,
  },
  discussion: {
    label: 'Forecaster notes',
    urls: /^https:\/\/api\.weather\.gov\/products\//,
    load: async () => (await import('./nws/discussion')).answerDiscussion,
  },
  airports: {
    label: 'Airport list',
    urls: /^https:\/\/aviationweather\.gov\/api\/data\/stationinfo\?/,
    load: async () => (await import('./awc/answers')).answerAirports,
  },
  metar: {
    label: 'METARs',
    urls: /^https:\/\/aviationweather\.gov\/api\/data\/metar\?/,
    load: async () => (await import('./awc/answers')).answerMetars,
  },
  taf: {
    label: 'TAFs',
    urls: /^https:\/\/aviationweather\.gov\/api\/data\/taf\?/,
    load: async () => (await import('./awc/answers')).answerTafs,
  },
  terrain: {
    label: 'Terrain',
    urls: /^https:\/\/s3\.amazonaws\.com\/elevation-tiles-prod\//,
    load: async () => (await import('./map/terrain')).answerTerrain,
  },
  radar: {
    label: 'Radar',
    urls: /^https:\/\/opengeo\.ncep\.noaa\.gov\//,
    load: async () => (await import('./map/radar')).answerRadar,
  },
  modelRain: {
    label: 'Forecast rain',
    urls: /^https:\/\/mesonet\.agron\.iastate\.edu\/.*\/hrrr\//,
    load: async () => (await import('./map/radar')).answerModelRain,
  },
  mapForecast: {
    label: 'Map temperature, clouds and wind',
    urls: /^https:\/\/(graphical|digital)\.weather\.gov\//,
    load: async () => (await import('./map/ndfd')).answerGriddedForecast,
  },
  observedDays: {
    label: 'Observed days (scorecard)',
    urls: /^https:\/\/mesonet\.agron\.iastate\.edu\/api\/1\/daily\.json/,
    load: async () => (await import('./mesonet')).answerDailySummaries,
  },
  uv: {
    label: 'UV index',
    urls: /^https:\/\/data\.epa\.gov\//,
    load: async () => (await import('./epa')).answerUv,
  },
} satisfies Record<string, SampleSource>;

export type SourceId = keyof typeof SAMPLE_SOURCES;

export const SOURCE_IDS = Object.keys(SAMPLE_SOURCES) as SourceId[];

export const sourceOf = (url: string) => SOURCE_IDS.find((id) => SAMPLE_SOURCES[id].urls.test(url));
