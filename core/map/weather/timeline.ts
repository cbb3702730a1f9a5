/** The time bar's steps, the rain frame that belongs to each, and how the thumb moves among them. */
import { least, range } from 'd3-array';
import {
  RADAR_CURRENT_MS,
  RADAR_STEP_MIN,
  timeNear,
  type RadarHistory,
  type RainFrame,
} from '../../radar/frames';
import { RUN_LENGTH_MS } from '../../sources/hrrr';
import { HOUR_MS, MINUTE_MS, startOfHour } from '../../time';

const OFFSETS_MIN = [...range(-60, 61, RADAR_STEP_MIN), ...range(120, 361, 60)];
const BASES = { past: 'Observed', nowcast: 'Estimated', forecast: 'Forecast' } as const;

export const PRESENT_INDEX = OFFSETS_MIN.indexOf(0);

export interface Moment {
  time: number;
  /** Where its rain comes from. */
  kind: RainFrame['kind'];
}

export interface TimeStep extends Moment {
  /** Its place on the bar. Hourly steps fall on the nearest whole hour. */
  offsetMin: number;
  /** "−20 min", "Now", "+2 h" */
  offset: string;
  basis: (typeof BASES)[Moment['kind']];
  available: boolean;
}

export const nearestHour = (time: number) => startOfHour(time + HOUR_MS / 2);

/** The bar counts from the newest radar frame, or without radar from the clock. */
export function timeSteps(now: number, history: RadarHistory | null): TimeStep[] {
  const present = history?.[0] ?? now - (now % (RADAR_STEP_MIN * MINUTE_MS));
  const isOld = now - present >= RADAR_CURRENT_MS;
  return OFFSETS_MIN.map((offsetMin) => {
    const kind = offsetMin <= 0 ? 'past' : offsetMin <= 60 ? 'nowcast' : 'forecast';
    const planned = present + offsetMin * MINUTE_MS;
    const time =
      kind === 'forecast' ? nearestHour(planned) : (timeNear(history ?? [], planned) ?? planned);
    return {
      time,
      offsetMin,
      kind,
      // Frames kept from before the connection was lost must not pass for the present.
      offset: formatOffset(isOld ? Math.round((time - now) / MINUTE_MS) : offsetMin),
      basis: BASES[history ? kind : 'forecast'],
      available: true,
    };
  });
}

function formatOffset(minutes: number): string {
  if (minutes === 0) return 'Now';
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '−' : '+'}${size < 120 ? `${size} min` : `${Math.round(size / 60)} h`}`;
}

export function rainFrameAt(
  { time, kind }: Moment,
  history: RadarHistory | null,
  run: number | null,
): RainFrame | null {
  if (kind === 'forecast') {
    return run !== null && time >= run && time <= run + RUN_LENGTH_MS ? { kind, time, run } : null;
  }
  if (!history) return null;
  const observed = timeNear(history, time);
  if (observed !== undefined) return { kind: 'past', time: observed };
  return time > history[0] ? { kind: 'nowcast', time, history } : null;
}

type Steps = readonly Pick<TimeStep, 'available'>[];

const availableIndexes = (steps: Steps) => range(steps.length).filter((i) => steps[i]!.available);

/** The present, when no step has data. */
export const nearestAvailable = (steps: Steps, index: number) =>
  least(availableIndexes(steps), (i) => Math.abs(i - index)) ?? PRESENT_INDEX;

/** Null at the end of the bar. */
export function nextAvailable(steps: Steps, from: number, direction: number): number | null {
  const beyond = availableIndexes(steps).filter((i) => (i - from) * direction > 0);
  return least(beyond, (i) => Math.abs(i - from)) ?? null;
}
