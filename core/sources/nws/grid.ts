/**
 * The raw forecast grid. Each layer merges equal hours into intervals of its own, and these are
 * laid out here on one hourly scale.
 */
import * as z from 'zod/mini';
import { NO_CEILING, type GridForecast, type Metric } from '../../grid/types';
import { MM_PER_INCH } from '../../quantities';
import { runSliced, type SlicedWork } from '../../slices';
import type { LoadContext } from '../../storage/cache';
import { HOUR_MS, startOfHour } from '../../time';
import { instant } from '../instant';
import { asText, request } from '../request';
import {
  inOurUnit,
  NWS_ACCEPT,
  TO_FAHRENHEIT,
  TO_FEET,
  TO_INHG,
  TO_MILES,
  TO_MPH,
  TO_PERCENT,
  type Conversions,
} from './wire';

/** No office forecasts further ahead. */
const MAX_HOURS = 9 * 24;

interface Layer {
  name: string;
  /** A layer that names no unit is looked up under "". */
  units: Conversions;
  /** The value of each hour in an interval, where that is not the interval's own. */
  perHour?(value: number, hours: number): number | null;
}

/** An amount is the total for its interval. Five decimals keep the hours' sum true. */
const amount = (name: string): Layer => ({
  name,
  units: { mm: Number },
  perHour: (mm, hours) => Number((mm / MM_PER_INCH / hours).toFixed(5)),
});

const LAYERS: Record<Metric, Layer> = {
  temp: { name: 'temperature', units: TO_FAHRENHEIT },
  feelsLike: { name: 'apparentTemperature', units: TO_FAHRENHEIT },
  dewpoint: { name: 'dewpoint', units: TO_FAHRENHEIT },
  humidity: { name: 'relativeHumidity', units: TO_PERCENT },
  cloud: { name: 'skyCover', units: TO_PERCENT },
  wind: { name: 'windSpeed', units: TO_MPH },
  gust: { name: 'windGust', units: TO_MPH },
  pop: { name: 'probabilityOfPrecipitation', units: TO_PERCENT },
  qpf: amount('quantitativePrecipitation'),
  snow: amount('snowfallAmount'),
  ice: amount('iceAccumulation'),
  thunder: { name: 'probabilityOfThunder', units: { ...TO_PERCENT, '': Number } },
  visibility: { name: 'visibility', units: TO_MILES },
  ceiling: {
    name: 'ceilingHeight',
    units: TO_FEET,
    perHour: (feet) => (feet < 0 ? NO_CEILING : feet),
  },
  // Said to come in inches with no unit named, so only a figure that could be inches is believed.
  pressure: {
    name: 'pressure',
    units: { ...TO_INHG, '': Number },
    perHour: (inches) => (inches > 15 && inches < 33 ? inches : null),
  },
};

const gridSchema = z.object({ properties: z.looseObject({ updateTime: instant }) });

const layerSchema = z.object({
  uom: z.nullish(z.string()),
  values: z.array(z.object({ validTime: z.string(), value: z.nullable(z.number()) })),
});

/** Such as "2026-05-10T13:00:00+00:00/P1DT6H". */
const INTERVAL = /^(.+)\/P(?:(\d+)D)?(?:T(\d+)H)?$/;

/** A layer or an interval that cannot be read costs only itself. */
function readLayer({ units, perHour }: Layer, sent: unknown, start: number) {
  const { uom, values = [] } = layerSchema.safeParse(sent).data ?? {};
  const byHour: (number | null)[] = [];
  for (const interval of values) {
    const [, opening = '', days = 0, hours = 0] = INTERVAL.exec(interval.validTime) ?? [];
    const first = Math.round((Date.parse(opening) - start) / HOUR_MS);
    const length = Number(days) * 24 + Number(hours);
    const whole = inOurUnit(interval.value, uom ?? '', units);
    if (whole === null) continue;
    const value = perHour ? perHour(whole, length) : whole;
    const end = Math.min(first + length, MAX_HOURS);
    for (let hour = Math.max(first, 0); hour < end; hour++) byHour[hour] = value;
  }
  return Array.from(byHour, (value) => value ?? null);
}

function* readGrid(text: string, placeId: string, start: number): SlicedWork<GridForecast> {
  const { properties } = gridSchema.parse(JSON.parse(text));
  const hours = {} as GridForecast['hours'];
  for (const [metric, layer] of Object.entries(LAYERS)) {
    yield;
    hours[metric as Metric] = readLayer(layer, properties[layer.name], start);
  }
  if (Object.values(hours).every((list) => list.length === 0)) {
    throw new Error('The grid has no hour still to come');
  }
  return { placeId, issued: properties.updateTime, start, hours };
}

/** From this hour on. */
export const fetchGrid = (context: LoadContext, url: string, placeId: string) =>
  request(context, {
    url,
    accept: NWS_ACCEPT,
    read: asText((text) => runSliced(readGrid(text, placeId, startOfHour(context.services.now())))),
  });
