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
} satisfies Record<string, SampleSource>;

export type SourceId = keyof typeof SAMPLE_SOURCES;

export const SOURCE_IDS = Object.keys(SAMPLE_SOURCES) as SourceId[];

export const sourceOf = (url: string) => SOURCE_IDS.find((id) => SAMPLE_SOURCES[id].urls.test(url));
