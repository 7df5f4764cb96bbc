import { delay } from 'es-toolkit/promise';

/** Awaited between short pieces of work. It may let other tasks run, or throw to end the search. */
export type Pause = () => Promise<void> | void;

const WORK_MS = 16;
/** Nodes or edges between two pauses: a millisecond or two on a phone. */
export const SLICE = 1000;

/** Gives the thread back every 16 ms, so that the screen keeps answering. */
export function pauseNowAndThen(signal?: AbortSignal): Pause {
  let since = performance.now();
  return () => {
    if (performance.now() - since < WORK_MS && !signal?.aborted) return;
    return delay(0, { signal }).then(() => void (since = performance.now()));
  };
}

export async function inSlices(count: number, pause: Pause, work: (first: number, end: number) => void) {
  for (let first = 0; first < count; first += SLICE) {
    work(first, Math.min(count, first + SLICE));
    await pause();
  }
}
