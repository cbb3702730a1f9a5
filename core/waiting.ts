/** Waits that can be canceled: for a set time, and for work that must end in time. */

export class TimeoutError extends Error {}

/** Resolves after the wait, or rejects as soon as the signal aborts. */
export function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', settle);
      if (signal?.aborted) reject(new Error('Canceled'));
      else resolve();
    };
    const timer = setTimeout(settle, signal?.aborted ? 0 : ms);
    signal?.addEventListener('abort', settle);
  });
}

/** Settles in time even if the work ignores its signal, and leaves no download running. */
export async function withDeadline<T>(
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  if (signal?.aborted) throw new Error('Canceled');
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.addEventListener('abort', abort);
  const timeout = async (): Promise<never> => {
    await pause(ms, controller.signal);
    throw new TimeoutError(`No reply in ${ms / 1000} s`);
  };
  try {
    return await Promise.race([work(controller.signal), timeout()]);
  } finally {
    signal?.removeEventListener('abort', abort);
    abort();
  }
}
