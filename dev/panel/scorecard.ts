/** The scorecard takes a week to fill, so the preview can live through one in a moment. */
import { loadUser } from '../../core/places/savedPlaces';
import { feedScorecard } from '../../core/scorecard/feed';
import { scoreSheetsOf } from '../../core/scorecard/sheets';
import { DAY_MS } from '../../core/time';
import { previewServices } from '../services';

/** Runs what the background task runs for the active place, once on each of the last eight days. */
export async function fillPastWeek(): Promise<void> {
  const { sampleFetch } = await import('../sources/sampleFetch');
  let daysAgo = 8;
  const now = () => Date.now() - daysAgo * DAY_MS;
  const present = previewServices();
  const past = { ...present, now, fetch: sampleFetch({ now, scenario: 'fair' }) };
  const { active: place } = await loadUser(past);
  if (!place) return;
  for (; daysAgo > 0; daysAgo--) await feedScorecard(past, place);
  // Leaves today's forecast in the cache, in place of yesterday's.
  await feedScorecard(present, place);
  location.reload();
}

/** A sample forecast must never be scored against live weather, nor a live one against sample. */
export const eraseScorecard = () => scoreSheetsOf(previewServices()).update(() => []);
