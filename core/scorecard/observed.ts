/** Fills in the past week from the nearest airport that the mesonet has figures for. */
import { observingStationsResource } from '../forecast/resources';
import { placeKey, type Place } from '../places/place';
import { fetchObservedDays } from '../sources/mesonet';
import type { Resource } from '../storage/cache';
import { localDate, minutesToMidnight } from '../time';
import { saveObservedDays } from './save';
import { scoredDates } from './sheets';
import type { ScoreStation } from './types';

const TTL_MIN = 60;
const AIRPORTS_TO_TRY = 3;
const FARTHEST_AIRPORT_MILES = 75;
/** The weather service also lists road and hobby stations, which have ids of other lengths. */
const AIRPORT_ID = /^[KPTN][A-Z0-9]{3}$/;

/** The values go on the place's sheet. The cache holds only which station answered, if any did. */
export const observedWeekResource = (place: Place): Resource<ScoreStation | null> => ({
  key: `observedWeek/${placeKey(place)}`,
  ttlMin: (_, fetchedAt) => Math.min(TTL_MIN, minutesToMidnight(fetchedAt, place.timeZone)),
  async load(context) {
    const { body: stations } = await context.cache.get(observingStationsResource(place));
    const airports = stations
      .filter(({ id, miles }) => AIRPORT_ID.test(id) && miles <= FARTHEST_AIRPORT_MILES)
      .slice(0, AIRPORTS_TO_TRY);
    const dates = scoredDates(localDate(context.services.now(), place.timeZone));
    for (const { stateCode, ...station } of airports) {
      const address = { id: station.id, stateCode: stateCode ?? place.stateCode };
      const days = await fetchObservedDays(context, address, dates);
      if (days.every(({ high }) => high === null)) continue;
      await saveObservedDays(context.services, place, station, days);
      return station;
    }
    return null;
  },
});
