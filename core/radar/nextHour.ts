/** The nowcast at one place, with no map or screen. */
import { range } from 'd3-array';
import type { LatLon } from '../geo';
import type { StateCode } from '../places/states';
import type { LoadContext } from '../storage/cache';
import { MINUTE_MS } from '../time';
import { pixelAt, radarArea } from './area';
import { rainRateAt } from './echo';
import { loadEchoes, RADAR_STEP_MIN, radarHistoryResource } from './frames';

export interface RainAtTime {
  time: number;
  /** Inches an hour. Null where the weather would come from beyond the picture. */
  rate: number | null;
}

/**
 * The newest frame, then each ten minutes to an hour after it. Null where there is no radar.
 * Offline it starts from the last frame kept, so check the times.
 */
export async function nextHourRain(
  context: LoadContext,
  place: LatLon & { stateCode: StateCode },
): Promise<RainAtTime[] | null> {
  const area = radarArea(place.stateCode);
  if (!area || pixelAt(area, place) === null) return null;
  const { body: history } = await context.cache.get(radarHistoryResource(area.code));
  const steps: RainAtTime[] = [];
  for (const minutes of range(0, 61, RADAR_STEP_MIN)) {
    const time = history[0] + minutes * MINUTE_MS;
    const echoes = await loadEchoes(
      context,
      area,
      minutes === 0 ? { kind: 'past', time } : { kind: 'nowcast', time, history },
    );
    steps.push({ time, rate: rainRateAt(area, echoes, place) });
  }
  return steps;
}
