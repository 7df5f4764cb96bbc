import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { SetupError } from '../../config/setupError';

const READ_AHEAD_BYTES = 4_000_000;

const NOT_INSTALLED =
  'importing map data needs osmium. Install it with "sudo apt install osmium-tool" or "brew install osmium-tool".';

/** Runs osmium and yields its output in batches of lines. `onLog` then gets the last of its other messages. */
export async function* osmiumLines(
  parameters: string[],
  encoding: BufferEncoding,
  onLog?: (log: string) => void,
) {
  const child = spawn('osmium', parameters, { stdio: ['ignore', 'pipe', 'pipe'] });
  const exit = once(child, 'close').then(
    ([code]) => code as number | null,
    (error: NodeJS.ErrnoException) => error.code,
  );
  let log = '';
  child.stderr.on('data', (text) => (log = (log + text).slice(-2000)));
  try {
    let unfinished = '';
    const output = child.stdout.pipe(new PassThrough({ writableHighWaterMark: READ_AHEAD_BYTES, encoding }));
    for await (const text of output) {
      const lines = (unfinished + text).split('\n');
      unfinished = lines.pop()!;
      yield lines;
      // Lets the pipe drain, so that osmium works on while these lines are handled.
      await setImmediate();
    }
    const outcome = await exit;
    if (outcome === 'ENOENT') throw new SetupError(NOT_INSTALLED);
    if (outcome !== 0) throw new SetupError(`osmium could not read it (${log.trim().split('\n').at(-1)}).`);
    onLog?.(log);
  } finally {
    child.kill();
  }
}

export async function osmium(...parameters: string[]): Promise<string[]> {
  const batches = [];
  for await (const lines of osmiumLines(parameters, 'utf8')) batches.push(lines);
  return batches.flat();
}
