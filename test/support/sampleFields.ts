/** Answers the gridded forecast's URLs from four real hours of dense model fields. */
import type { LatLon } from '../../core/geo';
import { MPH_PER_KNOT } from '../../core/quantities';
import { HOUR_MS } from '../../core/time';
import { forecastXml } from '../../dev/sources/map/ndfd';
import { sampleText } from './samples';

export const SAMPLE_FIELD_HOURS = 4;

type Fields = Record<'west' | 'south' | 'step' | 'nx' | 'ny', number> &
  Record<'tempF' | 'skyPercent' | 'windKnots' | 'windFromDegrees', number[]>;

const hours: Fields[] = [];

export const sampleFields = (hour: number) =>
  (hours[hour] ??= JSON.parse(sampleText(`map/fields/20200513-0${hour}z.json.gz`)) as Fields);

/** The nearest cell, or null outside the lower 48. The four hours repeat through the day. */
export function fieldWeatherAt({ lat, lon }: LatLon, time: number) {
  const fields = sampleFields(Math.floor(time / HOUR_MS) % SAMPLE_FIELD_HOURS);
  const col = Math.round((lon - fields.west) / fields.step);
  const row = Math.round((lat - fields.south) / fields.step);
  if (col < 0 || col >= fields.nx || row < 0 || row >= fields.ny) return null;
  const i = row * fields.nx + col;
  return {
    temp: fields.tempF[i]!,
    cloud: fields.skyPercent[i]!,
    wind: fields.windKnots[i]! * MPH_PER_KNOT,
    windFrom: fields.windFromDegrees[i]!,
  };
}

export const sampleFieldsXml = (url: string) => forecastXml(new URL(url), fieldWeatherAt);
