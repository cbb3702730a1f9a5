/** Watches the radar's times and the model's run, which say what rain frame each step has. */
import type { LayerStatus } from '../../core/map/weather/legends';
import { rainFrameAt, type Moment } from '../../core/map/weather/timeline';
import type { StateCode } from '../../core/places/states';
import { radarArea } from '../../core/radar/area';
import { modelRunResource, RADAR_CURRENT_MS, radarHistoryResource } from '../../core/radar/frames';
import { useNow } from '../clock';
import { useResource } from '../resource';
import { useIsOnline } from '../services';

export type RainSources = ReturnType<typeof useRainSources>;

export function useRainSources(code: StateCode, wanted: { radar: boolean; model: boolean }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const area = radarArea(code);
  const hasModel = area?.region === 'conus';
  const radar = useResource(radarHistoryResource(code), { enabled: wanted.radar && area !== null });
  const run = useResource(modelRunResource, { enabled: wanted.model && hasModel });

  // Old frames show only offline, where a banner gives their age.
  const isUsable = radar.entry && (!isOnline || now - radar.entry.body[0] < RADAR_CURRENT_MS);
  const entry = isUsable ? radar.entry : null;
  const history = entry?.body ?? null;
  return {
    area,
    history,
    fetchedAt: entry?.fetchedAt ?? null,
    frameAt: (moment: Moment) => rainFrameAt(moment, history, run.entry?.body ?? null),

    whyNoFrame({ kind }: Moment): LayerStatus {
      if (kind === 'forecast' ? !hasModel : !area) return 'uncovered';
      const source = kind === 'forecast' ? run : { ...radar, entry };
      if (source.hasFailed) return 'failed';
      return source.entry ? 'gap' : 'loading';
    },

    retry() {
      for (const source of [radar, run]) if (source.hasFailed) void source.refresh();
    },
  };
}
