import { Readable } from 'node:stream';
import { Piscina } from 'piscina';
import { SetupError } from '../../config/setupError';
import type { Drawer, Drawn, OsmFeature } from './extract';
import { exportedFeatures, type Export } from './osmiumExport';

const MAX_ANSWERS_AHEAD = 50;

function readAhead(source: AsyncIterable<unknown>, highWaterMark: number) {
  const stream = Readable.from(source, { highWaterMark });
  // Its failure is thrown when its turn comes.
  stream.on('error', () => {}).read(0);
  return stream;
}

/**
 * Starts at once. Drawing is half of the work and depends on nothing else, so a second thread does it, from its own
 * osmium. `onOpened` is called once each osmium holds its files open.
 */
export function readFeatures(job: Export, onOpened: () => Promise<void>) {
  const worker = new Piscina<Export, IteratorResult<Drawn[], number>>({
    filename: new URL('drawWorker.ts', import.meta.url).href,
    // Piscina requires the file, and hooks for `import` would start yet another thread.
    execArgv: ['--require', 'tsx/cjs'],
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
  });
  let skipped = 0;

  async function* askWorker() {
    for (;;) {
      // An error loses its class between threads.
      const { done, value } = await worker
        .run(job)
        .catch(({ message }: Error) => Promise.reject(new SetupError(message)));
      if (done) return void (skipped = value);
      yield value;
    }
  }

  const answers = readAhead(askWorker(), MAX_ANSWERS_AHEAD);
  const batches = readAhead(exportedFeatures(job, 'point', 'linestring'), 1);

  const drawer: Drawer = {
    draw() {
      const drawn = answers.read() as Drawn[] | null;
      return drawn ? onOpened().then(() => drawn) : [];
    },
    async *finish() {
      for await (const drawn of answers) yield* await onOpened().then(() => drawn as Drawn[]);
    },
  };

  return {
    features: batches as AsyncIterable<OsmFeature[]>,
    drawer,
    skipped: () => skipped,
    close() {
      batches.destroy();
      return worker.destroy();
    },
  };
}
