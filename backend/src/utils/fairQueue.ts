import { maxBy } from 'es-toolkit/array';
import { serverBusy } from './httpError';

export interface QueueLimits {
  /** Jobs under way at once. */
  atOnce: number;
  /** How many of those may be one caller's. All, unless given. */
  atOncePerCaller?: number;
  /** Jobs under way or waiting. */
  maxJobs: number;
}

interface Line {
  running: number;
  waiting: { start(): void; refuse(error: Error): void }[];
}

/** Callers take turns, and each one's jobs start in order. When it is full, the longest line loses its last job to a 503. */
export function createFairQueue({ atOnce, atOncePerCaller = atOnce, maxJobs }: QueueLimits) {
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
      try {
        return await work();
      } finally {
        running--;
        line.running--;
        sendToBack(caller, line);
        startNext();
      }
    },
  };
}
