/** The stations near a grid cell, and what each last measured. */
import { milesBetween } from '../../../core/geo';
import { HPA_PER_INHG, KM_PER_MILE, toCelsius } from '../../../core/quantities';
import { airportsById, airportsNear, latestReportTime } from '../../world/airports';
import { zoneOf } from '../../world/zones';
import { reply, type Answer } from '../reply';
import { measured, pointOfGridUrl, utcText } from './wire';
import { cloudCoverOf, FALLS, iconUrl } from './wording';

const REPORTED_AS = { rain: 'Rain', snow: 'Snow', thunder: 'Thunderstorms and Rain' };

export const answerStations: Answer = async ({ url }) => {
  const point = pointOfGridUrl(url);
  const features = (await airportsNear(point, 8)).map((airport) => ({
    geometry: { type: 'Point', coordinates: [airport.lon, airport.lat] },
    properties: {
      stationIdentifier: airport.id,
      name: airport.name,
      timeZone: zoneOf(airport),
      distance: measured('m', milesBetween(airport, point) * KM_PER_MILE * 1000),
    },
  }));
  return reply({ features });
};

export const answerObservation: Answer = async ({ url }, world) => {
  const airport = (await airportsById()).get(url.pathname.split('/')[2] ?? '');
  if (!airport) return reply({ title: 'Not Found', status: 404 }, 404);
  const time = latestReportTime(world.now);
  const weather = world.weatherAt(airport, time);
  const { temp, feelsLike, kind } = weather;
  const sky = cloudCoverOf(weather.cloud);
  const isWet = weather.rainRate > 0;
  return reply({
    properties: {
      stationId: airport.id,
      timestamp: utcText(time),
      rawMessage: '',
      textDescription: isWet ? REPORTED_AS[kind] : sky.night,
      icon: iconUrl(isWet ? FALLS[kind].code : sky.code, true),
      temperature: measured('degC', toCelsius(temp)),
      dewpoint: measured('degC', toCelsius(weather.dewpoint)),
      heatIndex: measured('degC', feelsLike > temp ? toCelsius(feelsLike) : null),
      windChill: measured('degC', feelsLike < temp ? toCelsius(feelsLike) : null),
      relativeHumidity: measured('percent', weather.humidity),
      windDirection: measured('degree_(angle)', Math.round(weather.windFrom / 10) * 10),
      windSpeed: measured('km_h-1', weather.wind * KM_PER_MILE),
      windGust: measured('km_h-1', weather.gust >= 20 ? weather.gust * KM_PER_MILE : null),
      barometricPressure: measured('Pa', weather.pressure * HPA_PER_INHG * 100),
      visibility: measured('m', weather.visibility * KM_PER_MILE * 1000),
    },
  });
};
