import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { bilingual } from '@licol/domain/common/language';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import { createFairQueue, type QueueLimits } from './fairQueue';
import { HttpError, serverBusy } from './httpError';
import { BACKGROUND_NICENESS } from './threadPriority';
import type { WorkerCall, WorkerOutcome } from './workerEntry';

const MAX_THREADS = 4;
const IDLE_MS = 15 * 60_000;
/** Left to itself, each thread would also keep 48 MB for new objects. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 12 };
const TOO_HEAVY = bilingual(
  'This is too large to handle in one go. Try a smaller part.',
  'C’est trop volumineux pour être traité en une fois. Essayez avec une partie.',
);

export const threadsFor = (shareOfCores: number) =>
  clamp(Math.floor(shareOfCores * availableParallelism()), 1, MAX_THREADS);

export type Workers = ReturnType<typeof createWorkers>;

/** Threads behind a fair queue. They start with the first job, and one that outgrows its heap ends alone. */
export function createWorkers(databaseUrl: string, limits: QueueLimits) {
  const queue = createFairQueue(limits);
  let pool: Piscina<WorkerCall, WorkerOutcome> | undefined;
  let isClosed = false;

  const startPool = () =>
    new Piscina<WorkerCall, WorkerOutcome>({
      filename: new URL('./workerEntry.ts', import.meta.url).href,
      execArgv: ['--import', 'tsx'],
      workerData: databaseUrl,
      minThreads: 0,
      maxThreads: limits.atOnce,
      idleTimeout: IDLE_MS,
      resourceLimits: HEAP_LIMITS,
      niceIncrement: BACKGROUND_NICENESS,
      // A thread parked on Atomics would not notice that its database connection was cut.
      atomics: 'disabled',
    })
      // A thread that dies while idle is replaced at the next job. With no listener it would end the process.
      .on('error', () => {});

  async function runInThread(call: WorkerCall) {
    const outcome = await (pool ??= startPool()).run(call).catch((error: NodeJS.ErrnoException) => {
      // At shutdown a job is cancelled, which is no fault.
      if (isClosed) throw serverBusy();
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new HttpError(413, 'too_large', TOO_HEAVY) : error;
    });
    if ('refusal' in outcome) throw new HttpError(...outcome.refusal);
    return outcome.result;
  }

  return {
    /** A function that `script` exports, to be called in a thread. Its refusals arrive as if thrown here. */
    task<Task extends (job: never) => unknown>(script: URL, exportName = 'default') {
      return (caller: string, job: Parameters<Task>[0]) =>
        queue.run(caller, () => runInThread({ script: fileURLToPath(script), exportName, job })) as Promise<
          Awaited<ReturnType<Task>>
        >;
    },
    async close() {
      isClosed = true;
      await pool?.close({ force: true });
    },
  };
}
