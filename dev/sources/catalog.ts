/** Every source that the app calls, and which URLs are its own. */

export const SAMPLE_SOURCES = {
  points: { label: 'Points lookup', urls: /^https:\/\/api\.weather\.gov\/points\// },
  forecast: { label: 'Forecast', urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/forecast$/ },
  hourly: {
    label: 'Hourly forecast',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/hourly$/,
  },
  grid: {
    label: 'Forecast grid (charts)',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/\w+\/\d+,\d+$/,
  },
  stations: {
    label: 'Station list',
    urls: /^https:\/\/api\.weather\.gov\/gridpoints\/.*\/stations$/,
  },
  observations: { label: 'Observations', urls: /^https:\/\/api\.weather\.gov\/stations\// },
  discussion: { label: 'Forecaster notes', urls: /^https:\/\/api\.weather\.gov\/products\// },
  airports: {
    label: 'Airport list',
    urls: /^https:\/\/aviationweather\.gov\/api\/data\/stationinfo\?/,
  },
  metar: { label: 'METARs', urls: /^https:\/\/aviationweather\.gov\/api\/data\/metar\?/ },
  taf: { label: 'TAFs', urls: /^https:\/\/aviationweather\.gov\/api\/data\/taf\?/ },
  terrain: { label: 'Terrain', urls: /^https:\/\/s3\.amazonaws\.com\/elevation-tiles-prod\// },
  radar: { label: 'Radar', urls: /^https:\/\/opengeo\.ncep\.noaa\.gov\// },
  modelRain: {
    label: 'Forecast rain',
    urls: /^https:\/\/mesonet\.agron\.iastate\.edu\/.*\/hrrr\//,
  },
  mapForecast: {
    label: 'Map temperature, clouds and wind',
    urls: /^https:\/\/(graphical|digital)\.weather\.gov\//,
  },
  observedDays: {
    label: 'Observed days (scorecard)',
    urls: /^https:\/\/mesonet\.agron\.iastate\.edu\/api\/1\/daily\.json/,
  },
  uv: { label: 'UV index', urls: /^https:\/\/data\.epa\.gov\// },
  climate: { label: 'Climate', urls: /^https:\/\/data\.rcc-acis\.org\// },
};

export type SourceId = keyof typeof SAMPLE_SOURCES;

export const SOURCE_IDS = Object.keys(SAMPLE_SOURCES) as SourceId[];

export const sourceOf = (url: string) => SOURCE_IDS.find((id) => SAMPLE_SOURCES[id].urls.test(url));
