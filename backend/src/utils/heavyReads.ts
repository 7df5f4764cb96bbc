import { createPool, type Db } from '../config/db';
import { createFairQueue } from './fairQueue';
import { isMainThreadBusy } from './mainThreadLoad';

const CONNECTIONS = 3;

export type HeavyReads = ReturnType<typeof createHeavyReads>;

/** For reads of megabytes: connections of their own, and one at a time for each caller. Do not nest them. */
export function createHeavyReads(databaseUrl: string) {
  const db = createPool(databaseUrl, CONNECTIONS);
  const queue = createFairQueue({
    atOnce: CONNECTIONS,
    atOncePerCaller: 1,
    maxJobs: 1024,
    slowsWhen: isMainThreadBusy,
  });
  return {
    run: <Result>(caller: string, read: (db: Db) => Promise<Result>) => queue.run(caller, () => read(db)),
    close: () => db.end(),
  };
}
