/** What every reply of the National Weather Service shares. */
import * as z from 'zod/mini';
import { isStateCode } from '../../places/states';
import { HPA_PER_INHG, KM_PER_MILE, METERS_PER_FOOT, toFahrenheit } from '../../quantities';
import { asJson, request, type RequestContext } from '../request';

export const NWS_API = 'https://api.weather.gov';

/** Without this Accept header the service has been seen to send old forecasts. */
export const NWS_ACCEPT = 'application/geo+json';

export const requestNws = <T>(context: RequestContext, url: string, schema: z.ZodMiniType<T>) =>
  request(context, { url, accept: NWS_ACCEPT, read: asJson(schema) });

/** A county's link ends in its id, which opens with its state: ".../NYC061". */
export function stateOfCounty(link: string | null | undefined) {
  const state = link?.split('/').pop()?.slice(0, 2) ?? '';
  return isStateCode(state) ? state : null;
}

/** The units that a kind of measurement may come in, each with its conversion to ours. */
export type Conversions = Partial<Record<string, (value: number) => number>>;

export const TO_FAHRENHEIT: Conversions = { degC: toFahrenheit, degF: Number };
export const TO_MPH: Conversions = { 'km_h-1': (kmh) => kmh / KM_PER_MILE };
export const TO_PERCENT: Conversions = { percent: Number };
export const TO_DEGREES: Conversions = { 'degree_(angle)': Number };
export const TO_FEET: Conversions = { m: (meters) => meters / METERS_PER_FOOT };
export const TO_MILES: Conversions = { m: (meters) => meters / 1000 / KM_PER_MILE };
export const TO_INHG: Conversions = { Pa: (pascals) => pascals / 100 / HPA_PER_INHG };

/** A value in a unit that we do not know is missing, since a guess would show a wrong number. */
export function inOurUnit(value: number | null, unitCode: string, conversions: Conversions) {
  const convert = conversions[unitCode.slice(unitCode.indexOf(':') + 1)];
  return value === null || !convert ? null : Math.round(convert(value) * 100) / 100;
}

const FAILED_QUALITY_CHECKS = ['X', 'Q', 'B'];

const measurementSchema = z.object({
  unitCode: z.string(),
  value: z.nullish(z.number()),
  maxValue: z.nullish(z.number()),
  qualityControl: z.nullish(z.string()),
});

/** A measurement's value, or the top of its range. */
export const measurement = (conversions: Conversions) =>
  z.pipe(
    z.nullish(measurementSchema),
    z.transform((found) =>
      !found || FAILED_QUALITY_CHECKS.includes(found.qualityControl ?? '')
        ? null
        : inOurUnit(found.value ?? found.maxValue ?? null, found.unitCode, conversions),
    ),
  );
