import { isMainThreadBusy } from '../utils/mainThreadLoad';
import { createWorkers, threadsFor } from '../utils/workerPool';
import type nameSearchWorker from './nameSearchWorker';
import type pathsWorker from './pathsWorker';

const MAX_JOBS = 256;

export type PlaceWorkers = ReturnType<typeof createPlaceWorkers>;

export function createPlaceWorkers(databaseUrl: string) {
  const paths = createWorkers(databaseUrl, {
    atOnce: threadsFor(1 / 4),
    maxJobs: MAX_JOBS,
    slowsWhen: isMainThreadBusy,
  });
  // One thread, since each would hold all the world's towns.
  const names = createWorkers(databaseUrl, { atOnce: 1, maxJobs: MAX_JOBS });
  return {
    pathPageJson: paths.task<typeof pathsWorker>(new URL('./pathsWorker.ts', import.meta.url)),
    searchNames: names.task<typeof nameSearchWorker>(new URL('./nameSearchWorker.ts', import.meta.url)),
    close: () => Promise.all([paths.close(), names.close()]),
  };
}
