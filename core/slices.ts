/**
 * Long work that does not block a touch. The work is a generator that yields wherever it can pause,
 * and the runner hands the thread back once a slice is spent.
 */
import { inTurn } from './inTurn';
import { pause } from './waiting';

export type SlicedWork<T> = Generator<void, T, void>;

/** Less than a frame: Android runs timers only as one starts, so a longer slice idles through the next. */
const SLICE_MS = 12;

export async function runSliced<T>(work: SlicedWork<T>, signal?: AbortSignal): Promise<T> {
  for (;;) {
    await pause(0, signal);
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEnd);
  }
}

const nextJob = inTurn();

/** For jobs that come in crowds. Side by side, their slices would add up and all would end late. */
export const runInTurn = <T>(work: SlicedWork<T>, signal?: AbortSignal): Promise<T> =>
  nextJob(() => runSliced(work, signal));
