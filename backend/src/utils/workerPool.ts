import { availableParallelism } from 'node:os';
import { bilingual } from '@licol/domain/common/language';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import { HttpError } from './httpError';

const MAX_THREADS = 4;
const IDLE_MS = 15 * 60_000;
const BUSY = bilingual(
  'The server is busy. Try again in a moment.',
  'Le serveur est occupé. Réessayez dans un instant.',
);

/** Threads start with the first job. Past `maxJobs` under way or waiting, a job is refused at once. */
export function createWorkerPool<Job, Result>(
  script: URL,
  databaseUrl: string,
  maxJobs: number,
  shareOfCores = 1 / 4,
) {
  let pool: Piscina<Job, Result> | undefined;
  let jobs = 0;
  return {
    async run(job: Job): Promise<Result> {
      if (jobs >= maxJobs) throw new HttpError(503, 'busy', BUSY, { retryAfterS: 2 });
      pool ??= new Piscina<Job, Result>({
        filename: script.href,
        execArgv: ['--import', 'tsx'],
        workerData: databaseUrl,
        minThreads: 0,
        maxThreads: clamp(Math.floor(shareOfCores * availableParallelism()), 1, MAX_THREADS),
        idleTimeout: IDLE_MS,
        stricterFIFO: true,
        // The rest of the API gets the processor first.
        niceIncrement: 5,
        // A thread parked on Atomics would not notice that its database connection was cut.
        atomics: 'disabled',
      })
        // A thread that dies while idle is replaced at the next job. With no listener it would end the process.
        .on('error', () => {});
      jobs++;
      return pool.run(job).finally(() => jobs--);
    },
    close: async () => pool?.close({ force: true }),
  };
}
