/** How to read each source for a place, through the resources that screens watch. */
import { airportsResource, metarsResource, tafsResource } from '../../core/aviation/resources';
import {
  climateStationsResource,
  normalsResource,
  recentDaysResource,
  storedRecordResource,
  wholeRecordResource,
} from '../../core/climate/resources';
import { bestStation, stationsAround } from '../../core/climate/stations';
import { discussionResource } from '../../core/discussion/resources';
import {
  forecastResource,
  hourlyResource,
  observationsResource,
  observingStationsResource,
  pointResource,
} from '../../core/forecast/resources';
import type { Forecast } from '../../core/forecast/types';
import { gridResource } from '../../core/grid/resources';
import { loadGeography } from '../../core/map/geography';
import { terrainResource } from '../../core/map/modelResources';
import {
  hasForecastGrid,
  hasLayer,
  stateForecastResource,
} from '../../core/map/weather/stateForecast';
import type { Place } from '../../core/places/place';
import type { StateCode } from '../../core/places/states';
import { radarArea } from '../../core/radar/area';
import {
  modelRunResource,
  radarHistoryResource,
  rainEchoesResource,
} from '../../core/radar/frames';
import { observedWeekResource } from '../../core/scorecard/observed';
import { scoreSheetsOf, sheetFor } from '../../core/scorecard/sheets';
import type { DataServices } from '../../core/services';
import { cacheOf, type Resource } from '../../core/storage/cache';
import { uvResource } from '../../core/sun/resources';
import { HOUR_MS } from '../../core/time';
import type { SourceId } from '../../dev/sources/catalog';

const AIRPORT_REACH_MILES = 250;
const MODEL_LEAD_MS = 6 * HOUR_MS;

export interface Probe<T = unknown> {
  /** The sources that it cannot be reached without. */
  needs?: SourceId[];
  covers?(state: StateCode): boolean;
  read(services: DataServices, place: Place): Promise<T>;
  /** What should have come and did not. The clients leave out what they cannot read, and go on. */
  lacks?(result: T): string[];
}

const probe = <T>(definition: Probe<T>): Probe => definition;

const body = async <T>(services: DataServices, resource: Resource<T>) =>
  (await cacheOf(services).get(resource)).body;

const unless = (isThere: unknown, name: string) => (isThere ? [] : [name]);

/** Those of the fields that no row has a value for. */
const blankFields = <Row>(rows: Row[], ...fields: (keyof Row & string)[]) =>
  fields.filter((field) => rows.every((row) => row[field] === null || row[field] === ''));

const blankPeriods = ({ periods }: Forecast) =>
  blankFields(periods, 'temp', 'precipChance', 'windSpeed', 'shortText');

export const PROBES: Record<SourceId, Probe> = {
  points: probe({
    read: (services, place) => body(services, pointResource(place)),
    lacks: ({ meta }) => unless(meta, 'forecast links'),
  }),
  forecast: probe({
    needs: ['points'],
    read: (services, place) => body(services, forecastResource(place)),
    lacks: blankPeriods,
  }),
  hourly: probe({
    needs: ['points'],
    read: (services, place) => body(services, hourlyResource(place)),
    lacks: blankPeriods,
  }),
  grid: probe({
    needs: ['points'],
    read: (services, place) => body(services, gridResource(place)),
    lacks: ({ hours }) =>
      (['temp', 'dewpoint', 'humidity', 'cloud', 'wind', 'pop', 'qpf'] as const).filter(
        (metric) => hours[metric].length === 0,
      ),
  }),
  stations: probe({
    needs: ['points'],
    read: (services, place) => body(services, observingStationsResource(place)),
    lacks: ({ length }) => unless(length, 'stations'),
  }),
  observations: probe({
    needs: ['points', 'stations'],
    read: (services, place) => body(services, observationsResource(place)),
    lacks(reports) {
      if (reports.length === 0) return ['recent report nearby'];
      const readings = reports.map(({ temp, decoded }) => ({ temp, ...decoded }));
      return blankFields(readings, 'temp', 'humidity', 'wind');
    },
  }),
  discussion: probe({
    needs: ['points'],
    read: (services, place) => body(services, discussionResource(place)),
  }),
  airports: probe({
    read: (services, place) => body(services, airportsResource(place, AIRPORT_REACH_MILES)),
    lacks: ({ length }) => unless(length, 'airports'),
  }),
  metar: probe({
    needs: ['airports'],
    read: (services, place) => body(services, metarsResource(place)),
  }),
  taf: probe({
    needs: ['airports', 'metar'],
    read: async (services, place) =>
      body(services, tafsResource(await body(services, metarsResource(place)))),
  }),
  terrain: probe({
    read: async (services, { stateCode }) =>
      body(services, terrainResource(await loadGeography(stateCode))),
    lacks: ({ feet }) =>
      unless(
        feet.find((height) => height > 0),
        'land',
      ),
  }),
  radar: probe({
    covers: (state) => radarArea(state) !== null,
    async read(services, { stateCode }) {
      const [time] = await body(services, radarHistoryResource(stateCode));
      const frame = rainEchoesResource(radarArea(stateCode)!, { kind: 'past', time });
      return { time, echoes: await body(services, frame) };
    },
  }),
  modelRain: probe({
    covers: (state) => radarArea(state)?.region === 'conus',
    async read(services, { stateCode }) {
      const run = await body(services, modelRunResource);
      const time = run + MODEL_LEAD_MS;
      const frame = rainEchoesResource(radarArea(stateCode)!, { kind: 'forecast', time, run });
      return { time, echoes: await body(services, frame) };
    },
  }),
  mapForecast: probe({
    covers: hasForecastGrid,
    read: (services, { stateCode }) => body(services, stateForecastResource(stateCode)),
    lacks: (forecast) =>
      (['temp', 'cloud', 'wind'] as const).filter((layer) => !hasLayer(forecast, layer)),
  }),
  observedDays: probe({
    needs: ['points', 'stations'],
    async read(services, place) {
      await body(services, observedWeekResource(place));
      const { entries } = sheetFor(await scoreSheetsOf(services).load(), place);
      return entries.map(({ date, obsHigh, obsLow, obsPrecip }) => ({
        date,
        high: obsHigh,
        low: obsLow,
        precip: obsPrecip,
      }));
    },
    lacks: (days) => blankFields(days, 'high', 'low', 'precip'),
  }),
  uv: probe({
    read: (services, place) => body(services, uvResource(place)),
  }),
  climate: probe({
    async read(services, place) {
      const list = await body(services, climateStationsResource(place));
      const id = bestStation(stationsAround(list.stations, place, null))?.id;
      if (!id) throw new Error('No station is listed');
      const recent = await body(services, recentDaysResource(id, place.timeZone));
      const normals = await body(services, normalsResource(id));
      const stored = await body(services, storedRecordResource(id));
      const whole = stored ?? (await body(services, wholeRecordResource(id)));
      return { list, recent, normals, whole };
    },
    lacks: ({ list, normals }) => [
      ...unless(!list.isPartial, 'threaded records'),
      ...unless(normals.high, 'normals'),
    ],
  }),
};
