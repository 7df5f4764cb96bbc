import { readdir } from 'node:fs/promises';
import { getPriority, setPriority } from 'node:os';

/** At equal demand, the main thread gets 28 times the processor of a thread that is this much nicer. */
export const BACKGROUND_NICENESS = 15;
const LOWEST_PRIORITY = 19;

/**
 * Node's own threads collect the workers' garbage, resize photos and compress pages. This puts them behind the
 * main thread, which answers fall reports. Only Linux gives each thread a priority.
 */
export async function favourMainThread() {
  if (process.platform !== 'linux') return;
  const priority = Math.min(getPriority() + BACKGROUND_NICENESS, LOWEST_PRIORITY);
  for (const thread of (await readdir('/proc/self/task')).map(Number))
    if (thread !== process.pid) setPriority(thread, priority);
}
