/** The weather service's recorded replies, restored to the form in which it sends them. */
import type { Fetch } from '../../core/services';
import { MINUTE_MS } from '../../core/time';
import { sourceOf } from '../../dev/sources/catalog';
import { utcText } from '../../dev/sources/nws/wire';
import { reply } from '../../dev/sources/reply';
import { samplesIn, sampleText } from './samples';

/** These recordings hold offsets from this time in place of their time stamps. */
export const RECORDED_AT = {
  'relative-guam': Date.parse('2026-05-14T16:35:22Z'),
  'relative-north-slope-ak': Date.parse('2026-06-02T17:05:54Z'),
  'relative-norton-ma': Date.parse('2026-07-15T20:00:38Z'),
};

function withTimeStamps(text: string, path: string): string {
  const [, now = NaN] = Object.entries(RECORDED_AT).find(([name]) => path.includes(name)) ?? [];
  return text.replace(/date:now ([+-]\d+) seconds( \/ )?/g, (_, seconds, slash) => {
    const time = Math.round((now + seconds * 1000) / MINUTE_MS) * MINUTE_MS;
    return utcText(time) + (slash ? '/' : '');
  });
}

/** The body of a file under `nws/`, or null for a station that had no report. */
export function nwsSample(path: string): object | null {
  const body = JSON.parse(withTimeStamps(sampleText(path), path));
  if (path.includes('forecast-properties')) return { properties: body };
  if (path.includes('observations-limit1')) return body.features[0] ?? null;
  if (path.includes('hourly-trimmed')) {
    for (const period of body.properties.periods) {
      const hour = Number(period.startTime.slice(11, 13));
      period.isDaytime = hour >= 6 && hour < 18;
    }
  }
  return body;
}

/** Answers the weather service's URLs from one folder, and with a 404 where that has no reply. */
export function recordedNws(folder: string): Fetch {
  return async (url) => {
    const station = /\/stations\/(\w+)/.exec(url)?.[1];
    const name = station ? `observation.*${station}` : `${sourceOf(url)}(-properties|-trimmed)?`;
    const [path] = samplesIn(`nws/${folder}`, new RegExp(`\\b${name}\\.json$`));
    const body = path && nwsSample(path);
    return body ? reply(body) : reply('', 404);
  };
}
