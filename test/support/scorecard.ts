/** A phone that keeps its store while the app is closed and opened again at other times. */
import type { Place } from '../../core/places/place';
import { feedScorecard } from '../../core/scorecard/feed';
import { observedWeekResource } from '../../core/scorecard/observed';
import type { Fetch } from '../../core/services';
import { cacheOf } from '../../core/storage/cache';
import { sourceOf, type SourceId } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { memoryStore, recording, testServices } from './services';

type Answers = Partial<Record<SourceId, (url: string, now: number) => ReturnType<Fetch>>>;

/** Sources with no answer of their own come from the sample world. */
export function testPhone(answers: Answers = {}) {
  const items = new Map<string, string>();

  function launch(at: string) {
    const now = () => Date.parse(at);
    const sample = sampleFetch({ now, scenario: 'fair' });
    const { fetch, urls } = recording(
      (url, options) => answers[sourceOf(url)!]?.(url, now()) ?? sample(url, options),
    );
    return { services: testServices({ now, fetch, store: memoryStore(items) }), urls };
  }

  async function openScorecard(at: string, place: Place) {
    const app = launch(at);
    await feedScorecard(app.services, place);
    await cacheOf(app.services).get(observedWeekResource(place));
    return app;
  }

  return { items, launch, openScorecard };
}
