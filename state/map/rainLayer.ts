/** Loads the rain for every step of the time bar, the most wanted first. */
import { useQueries } from '@tanstack/react-query';
import { sort } from 'd3-array';
import type { StateModel } from '../../core/map/stateModel';
import type { LayerStatus } from '../../core/map/weather/legends';
import { drawnRainResource } from '../../core/map/weather/rain';
import { PRESENT_INDEX, type Moment } from '../../core/map/weather/timeline';
import { cacheOf } from '../../core/storage/cache';
import { useServices } from '../services';
import type { RainSources } from './rainSources';

/** One can download while the other is drawn. More would only hold up the one that is wanted. */
const FRAMES_AT_ONCE = 2;

/** With no model it loads nothing. */
export function useRainLayer(
  model: StateModel | null,
  sources: RainSources,
  steps: readonly Moment[],
  { wanted, active }: { wanted: number; active: boolean },
) {
  const cache = cacheOf(useServices());
  const { area, history } = sources;
  const loads = steps.flatMap((step, index) => {
    const frame = history && sources.frameAt(step);
    if (!model || !area || !frame) return [];
    return { index, options: cache.queryOptions(drawnRainResource(model, area, frame)) };
  });

  const queue = sort(
    loads.filter(({ options }) => {
      const state = cache.client.getQueryState(options.queryKey);
      return !state?.data && !state?.errorUpdateCount;
    }),
    ({ index }) => (index === wanted ? -2 : index === PRESENT_INDEX ? -1 : index),
  );
  const held = queue.slice(queue[0]?.index === PRESENT_INDEX ? 1 : FRAMES_AT_ONCE);
  const results = useQueries({
    queries: loads.map((load) => ({ ...load.options, enabled: active && !held.includes(load) })),
  });
  const frames = results.map(({ data, isError }) => ({ rain: data?.body ?? null, isError }));
  const frameAt = (index: number) => frames[loads.findIndex((load) => load.index === index)];

  return {
    loaded: frames.flatMap(({ rain }) => rain ?? []),
    fetchedAt: sources.fetchedAt,
    rainAt: (index: number) => frameAt(index)?.rain ?? null,

    statusAt(index: number): LayerStatus {
      const frame = frameAt(index);
      if (frame) return frame.rain ? 'ready' : frame.isError ? 'failed' : 'loading';
      return model ? sources.whyNoFrame(steps[history ? index : PRESENT_INDEX]!) : 'loading';
    },

    retry() {
      sources.retry();
      for (const result of results) if (result.isError) void result.refetch();
    },
  };
}
