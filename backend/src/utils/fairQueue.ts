import { maxBy } from 'es-toolkit/array';
import { serverBusy } from './httpError';

export interface QueueLimits {
  /** Jobs under way at once. */
  atOnce: number;
  /** How many of those may be one caller's. All, unless given. */
  atOncePerCaller?: number;
  /** Jobs under way or waiting. */
  maxJobs: number;
  /** While this holds, a caller with more jobs waiting rests after each, for longer than it took. */
  slowsWhen?: () => boolean;
}

const REST_PER_WORK = 3;
const LONGEST_REST_MS = 1000;

interface Line {
  running: number;
  waiting: { start(): void; refuse(error: Error): void }[];
}

/** Callers take turns, and each one's jobs start in order. When it is full, the longest line loses its last job to a 503. */
export function createFairQueue({ atOnce, atOncePerCaller = atOnce, maxJobs, slowsWhen }: QueueLimits) {
  /** In the order of their turns. */
  const lines = new Map<string, Line>();
  let running = 0;
  let waiting = 0;

  function sendToBack(caller: string, line: Line) {
    lines.delete(caller);
    if (line.running + line.waiting.length > 0) lines.set(caller, line);
  }

  function startNext() {
    if (running >= atOnce || waiting === 0) return;
    for (const [caller, line] of lines) {
      const job = line.running < atOncePerCaller && line.waiting.shift();
      if (!job) continue;
      waiting--;
      running++;
      line.running++;
      sendToBack(caller, line);
      return job.start();
    }
  }

  function endTurn(caller: string, line: Line) {
    line.running--;
    sendToBack(caller, line);
    startNext();
  }

  function makeRoomIn(line: Line) {
    const longest = maxBy([...lines.values()], (each) => each.waiting.length)!;
    if (longest.waiting.length <= line.waiting.length + 1) throw serverBusy();
    waiting--;
    longest.waiting.pop()!.refuse(serverBusy());
  }

  return {
    async run<Result>(caller: string, work: () => Result | Promise<Result>): Promise<Result> {
      const line = lines.get(caller) ?? { running: 0, waiting: [] };
      if (running + waiting >= maxJobs) makeRoomIn(line);
      lines.set(caller, line);
      await new Promise<void>((start, refuse) => {
        waiting++;
        line.waiting.push({ start, refuse });
        startNext();
      });
      const startedAt = performance.now();
      try {
        return await work();
      } finally {
        running--;
        if (line.waiting.length > 0 && slowsWhen?.()) {
          const restMs = Math.min(REST_PER_WORK * (performance.now() - startedAt), LONGEST_REST_MS);
          setTimeout(endTurn, restMs, caller, line);
          startNext();
        } else endTurn(caller, line);
      }
    },
  };
}
