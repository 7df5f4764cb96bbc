import type { Steps } from '@licol/domain/common/steps';
import { delay } from 'es-toolkit/promise';

const SLICE_MS = 30;

/** Runs long work while the screen goes on drawing. Rejects once `signal` is aborted. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  onProgress: (share: number) => void,
  signal?: AbortSignal,
) {
  for (let sliceEnd = performance.now() + SLICE_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEnd) continue;
    onProgress(step.value);
    await delay(0, { signal });
    sliceEnd = performance.now() + SLICE_MS;
  }
}
