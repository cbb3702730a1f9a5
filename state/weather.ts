/** The plain forecast for a place. Its three sources load side by side, and each can fail alone. */
import { least } from 'd3-array';
import { outlookOf } from '../core/forecast/outlook';
import { forecastResource, hourlyResource, observationsResource } from '../core/forecast/resources';
import type { Place } from '../core/places/place';
import { useNow } from './clock';
import { useResource } from './resource';
import { useUnits } from './userData';

export function useWeather(place: Place) {
  const forecast = useResource(forecastResource(place));
  const hourly = useResource(hourlyResource(place));
  const observations = useResource(observationsResource(place));
  const atHand = {
    periods: forecast.entry?.body.periods ?? [],
    hours: hourly.entry?.body.periods ?? [],
    observations: observations.entry?.body ?? [],
    now: useNow(),
    zone: place.timeZone,
  };
  const refresh = () => Promise.all([forecast, hourly, observations].map((view) => view.refresh()));
  const older = least([forecast, hourly], ({ entry }) => entry?.fetchedAt) ?? forecast;
  return {
    forecast,
    hourly,
    /** For the banner and the stamp, so that old hours cannot pass for new beside a fresh week. */
    oldest: { ...older, refresh },
    atHand,
    outlook: outlookOf(atHand, place, useUnits()),
    refresh,
  };
}
