/** The plain forecast for a place. Its three sources load side by side, and each can fail alone. */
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
  return {
    forecast,
    hourly,
    atHand,
    outlook: outlookOf(atHand, place, useUnits()),
    refresh: () => Promise.all([forecast, hourly, observations].map((view) => view.refresh())),
  };
}
