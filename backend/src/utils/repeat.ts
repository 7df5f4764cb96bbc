import type { Logger } from 'pino';

/** Runs a job again and again, never twice at once, and logs the first of a run of failures. Returns its stop. */
export function repeat(log: Logger, job: () => Promise<unknown>, firstAfter: number, every: number) {
  let running = Promise.resolve();
  let isFailing = false;
  let timer = setTimeout(() => (running = run()), firstAfter);

  async function run() {
    try {
      await job();
      isFailing = false;
    } catch (err) {
      if (!isFailing) log.error({ err }, 'a background job failed');
      isFailing = true;
    }
    timer = setTimeout(() => (running = run()), every);
  }

  return async () => {
    clearTimeout(timer);
    await running;
    // The run that was under way has set another.
    clearTimeout(timer);
  };
}
