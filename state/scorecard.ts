/** A place's scorecard. Its rows come from the user's own data, which the resources only add to. */
import type { Place } from '../core/places/place';
import { savedForecastResource } from '../core/scorecard/feed';
import { observedWeekResource } from '../core/scorecard/observed';
import { scorecardOf } from '../core/scorecard/score';
import { scoreSheetsOf, sheetFor } from '../core/scorecard/sheets';
import { localDate } from '../core/time';
import { useNow } from './clock';
import { useObservable } from './observable';
import { useResource } from './resource';
import { useServices } from './services';

export function useScorecard(place: Place) {
  const stored = scoreSheetsOf(useServices());
  const sheet = sheetFor(useObservable(stored.value), place);
  const today = localDate(useNow(), place.timeZone);
  const card = scorecardOf(sheet, today);
  const forecast = useResource(savedForecastResource(place));
  const observed = useResource(observedWeekResource(place), { enabled: card.kind === 'scored' });
  return {
    card,
    today,
    station: sheet.station,
    forecast,
    observed,
    isUnsaved: useObservable(stored.isUnsaved),
    saveAgain: () => stored.save(),
  };
}
