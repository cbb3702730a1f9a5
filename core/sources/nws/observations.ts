/** The stations near a grid cell, and a station's latest report. */
import * as z from 'zod/mini';
import type { Observation, ObservingStation } from '../../forecast/types';
import { milesBetween, type LatLon } from '../../geo';
import { instant } from '../instant';
import type { RequestContext } from '../request';
import {
  measurement,
  NWS_API,
  requestNws,
  stateOfCounty,
  TO_DEGREES,
  TO_FAHRENHEIT,
  TO_INHG,
  TO_MILES,
  TO_MPH,
  TO_PERCENT,
} from './wire';

const stationsSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.object({
        stationIdentifier: z.string(),
        name: z.nullish(z.string()),
        county: z.nullish(z.string()),
      }),
    }),
  ),
});

const observationSchema = z.object({
  properties: z.object({
    timestamp: instant,
    rawMessage: z.nullish(z.string()),
    textDescription: z.nullish(z.string()),
    temperature: measurement(TO_FAHRENHEIT),
    dewpoint: measurement(TO_FAHRENHEIT),
    heatIndex: measurement(TO_FAHRENHEIT),
    windChill: measurement(TO_FAHRENHEIT),
    relativeHumidity: measurement(TO_PERCENT),
    windSpeed: measurement(TO_MPH),
    windGust: measurement(TO_MPH),
    windDirection: measurement(TO_DEGREES),
    barometricPressure: measurement(TO_INHG),
    seaLevelPressure: measurement(TO_INHG),
    visibility: measurement(TO_MILES),
  }),
});

/** The nearest first. */
export async function fetchStations(
  context: RequestContext,
  url: string,
  from: LatLon,
): Promise<ObservingStation[]> {
  const { features } = await requestNws(context, url, stationsSchema);
  return features
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      const { stationIdentifier: id, name, county } = properties;
      const miles = milesBetween(from, { lat, lon });
      return { id, name: name ?? id, stateCode: stateOfCounty(county), miles };
    })
    .sort((a, b) => a.miles - b.miles);
}

export async function fetchObservation(
  context: RequestContext,
  stationId: string,
): Promise<Observation> {
  const url = `${NWS_API}/stations/${encodeURIComponent(stationId)}/observations/latest`;
  const { properties: report } = await requestNws(context, url, observationSchema);
  return {
    stationId,
    time: report.timestamp,
    temp: report.temperature,
    rawMetar: report.rawMessage ?? '',
    decoded: {
      feelsLike: report.heatIndex ?? report.windChill,
      dewpoint: report.dewpoint,
      humidity: report.relativeHumidity,
      wind: report.windSpeed,
      // A calm is sent with a direction of 0, which is not north.
      windFrom: report.windSpeed ? report.windDirection : null,
      gust: report.windGust,
      pressure: report.barometricPressure ?? report.seaLevelPressure,
      visibility: report.visibility,
      text: report.textDescription || null,
    },
  };
}
