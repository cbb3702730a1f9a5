/** Loads a state's rain for any time, past or future. The map and the widgets both start here. */
import { least, range } from 'd3-array';
import type { StateCode } from '../places/states';
import { runInTurn } from '../slices';
import { fetchModelFrame, fetchModelRun } from '../sources/hrrr';
import { fetchRadarFrame, fetchRadarTimes } from '../sources/mrms';
import { SourceError } from '../sources/request';
import type { LoadContext, Resource } from '../storage/cache';
import { fileShelf } from '../storage/fileShelf';
import { MINUTE_MS } from '../time';
import { radarArea, type RadarArea } from './area';
import type { Echoes } from './echo';
import { LONGEST_GAP_MS, measureMotion, type Motion, type TimedEchoes } from './motion';
import { nowcast } from './nowcast';

export const RADAR_STEP_MIN = 10;
/** Radar that has stalled for longer no longer shows the present. */
export const RADAR_CURRENT_MS = 30 * MINUTE_MS;

const RADAR_TTL_MIN = 5;
const MODEL_RUN_TTL_MIN = 30;
/** The server keeps two hours, and answers for an older time with a picture of no rain. */
const OLDEST_FETCH_MS = 105 * MINUTE_MS;
const FRAMES_FOR_MOTION = 3;

/** The times of the past hour's frames, newest first. A step that radar missed is left out. */
export type RadarHistory = [newest: number, ...earlier: number[]];

export type RainFrame =
  | { kind: 'past'; time: number }
  | { kind: 'nowcast'; time: number; history: RadarHistory }
  | { kind: 'forecast'; time: number; run: number };

/** The listed time that is nearest, if one is within half a step. */
export function timeNear(listed: readonly number[], wanted: number): number | undefined {
  const miss = (time: number) => Math.abs(wanted - time) / MINUTE_MS;
  return least(
    listed.filter((time) => miss(time) < RADAR_STEP_MIN / 2),
    miss,
  );
}

function pickHistory(listed: readonly number[], newest: number): RadarHistory {
  const back = range(RADAR_STEP_MIN, 61, RADAR_STEP_MIN);
  return [newest, ...back.flatMap((min) => timeNear(listed, newest - min * MINUTE_MS) ?? [])];
}

/** A history is cached only once its newest frame is in a file, so it always opens offline. */
export const radarHistoryResource = (code: StateCode): Resource<RadarHistory> => ({
  key: `radar/${code}`,
  ttlMin: RADAR_TTL_MIN,
  async load(context) {
    const area = radarArea(code);
    if (!area) throw new SourceError('status', 'No radar covers the state', 404);
    const listed = await fetchRadarTimes(context, area.region);
    const current = listed.filter((time) => context.services.now() - time < RADAR_CURRENT_MS);
    const startingAt = async (time: number | undefined) => {
      if (time === undefined) throw new SourceError('shape', 'The radar has no recent frame');
      await loadEchoes(context, area, { kind: 'past', time });
      return pickHistory(listed, time);
    };
    return startingAt(current.at(-1)).catch(() => startingAt(current.at(-2)));
  },
});

export const modelRunResource: Resource<number> = {
  key: 'modelRun',
  ttlMin: MODEL_RUN_TTL_MIN,
  load: fetchModelRun,
};

/** Names all that a frame depends on. Its content never changes. */
export function frameKey({ code }: RadarArea, frame: RainFrame): string {
  if (frame.kind === 'past') return `${code}-${frame.time}`;
  const origin = frame.kind === 'nowcast' ? frame.history[0] : frame.run;
  return `${code}-${frame.time}-${frame.kind}-${origin}`;
}

/** Never watched itself: a watcher that left would cancel a load that others share. */
const echoesOf = (area: RadarArea, frame: RainFrame): Resource<Echoes> => ({
  key: `rainEchoes/${frameKey(area, frame)}`,
  ttlMin: Infinity,
  transient: true,
  load: (context) =>
    frame.kind === 'nowcast'
      ? estimate(context, area, frame.history, frame.time)
      : loadPicture(context, area, frame),
});

export const loadEchoes = async ({ cache }: LoadContext, area: RadarArea, frame: RainFrame) =>
  (await cache.get(echoesOf(area, frame))).body;

export const rainEchoesResource = (area: RadarArea, frame: RainFrame): Resource<Echoes> => ({
  ...echoesOf(area, frame),
  key: `watchedEchoes/${frameKey(area, frame)}`,
  load: (context) => loadEchoes(context, area, frame),
});

async function estimate(
  context: LoadContext,
  area: RadarArea,
  history: RadarHistory,
  time: number,
): Promise<Echoes> {
  const motion = await loadMotion(context, area, history);
  const newest = await loadEchoes(context, area, { kind: 'past', time: history[0] });
  return runInTurn(nowcast(area, newest, motion, (time - history[0]) / MINUTE_MS));
}

async function loadPicture(
  context: LoadContext,
  area: RadarArea,
  frame: Exclude<RainFrame, { kind: 'nowcast' }>,
): Promise<Echoes> {
  const shelf = frameShelf(context, area);
  const stored = await shelf.read(frameKey(area, frame));
  if (stored) return stored;
  if (context.services.now() - frame.time > OLDEST_FETCH_MS) {
    throw new SourceError('shape', 'The frame has expired');
  }
  const echoes = await (frame.kind === 'past'
    ? fetchRadarFrame(context, area, frame.time)
    : fetchModelFrame(context, area, frame.run, frame.time));
  await shelf.write(frameKey(area, frame), echoes);
  return echoes;
}

/** Frames are kept as plain echoes, so that reading one back costs no decode. */
const frameShelf = ({ services }: LoadContext, { width, height }: RadarArea) =>
  fileShelf<Echoes>(services.files, {
    name: 'radar',
    maxFiles: 72,
    maxBytes: 12_000_000,
    encode: (echoes) => echoes,
    decode(content) {
      if (content.length !== width * height) throw new Error('The frame is of another area');
      return content;
    },
  });

/** A state has one cache entry for its motion, which is replaced when a newer frame comes. */
async function loadMotion(context: LoadContext, area: RadarArea, history: RadarHistory) {
  const resource: Resource<{ time: number; motion: Motion }> = {
    key: `radarMotion/${area.code}`,
    ttlMin: RADAR_CURRENT_MS / MINUTE_MS,
    async load() {
      const frames = await recentFrames(context, area, history);
      const motion = await runInTurn(measureMotion(area, frames));
      if (!motion) throw new SourceError('shape', 'Too few radar frames to measure motion');
      return { time: history[0], motion };
    },
  };
  const { body } = await context.cache.get(resource);
  return (body.time === history[0] ? body : (await context.cache.renew(resource)).body).motion;
}

/** The newest few frames that can be had, passing over any that fails. */
async function recentFrames(context: LoadContext, area: RadarArea, history: RadarHistory) {
  const frames: TimedEchoes[] = [];
  for (const time of history) {
    if (frames.length === FRAMES_FOR_MOTION || history[0] - time > LONGEST_GAP_MS) break;
    const echoes = await loadEchoes(context, area, { kind: 'past', time }).catch(() => null);
    if (echoes) frames.push({ time, echoes });
  }
  return frames;
}
