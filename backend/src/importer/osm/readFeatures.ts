import { Readable } from 'node:stream';
import { Piscina } from 'piscina';
import { SetupError } from '../../config/setupError';
import type { Drawn, OsmFeature } from './extract';
import { exportedFeatures, type Export } from './osmiumExport';

const MAX_ANSWERS_AHEAD = 50;

function readAhead(source: AsyncIterable<unknown>, highWaterMark: number) {
  const stream = Readable.from(source, { highWaterMark });
  // Its failure is thrown when its turn comes.
  stream.on('error', () => {}).read(0);
  return stream;
}

/**
 * Starts at once. Areas are half of the work and depend on nothing else, so a second thread draws them, from its own
 * osmium. `onOpened` is called once each osmium holds its files open.
 */
export function readFeatures(job: Export, onOpened: () => Promise<void>) {
  const worker = new Piscina<Export, IteratorResult<Drawn[], number>>({
    filename: new URL('areaWorker.ts', import.meta.url).href,
    // Piscina requires the file, and hooks for `import` would start yet another thread.
    execArgv: ['--require', 'tsx/cjs'],
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
  });
  let skippedAreas = 0;

  async function* drawnAreas() {
    for (;;) {
      // An error loses its class between threads.
      const { done, value } = await worker
        .run(job)
        .catch(({ message }: Error) => Promise.reject(new SetupError(message)));
      if (done) return void (skippedAreas = value);
      yield value;
    }
  }

  const others = exportedFeatures(job, 'point', 'linestring');
  const [areas, batches] = [readAhead(drawnAreas(), MAX_ANSWERS_AHEAD), readAhead(others, 1)];

  async function* inTurns() {
    for await (const batch of batches) {
      yield batch as OsmFeature[];
      const drawn = areas.read() as Drawn[] | null;
      if (drawn) yield* await onOpened().then(() => drawn);
    }
  }

  async function* lastAreas() {
    for await (const drawn of areas) yield* await onOpened().then(() => drawn as Drawn[]);
  }

  return {
    features: inTurns(),
    lastAreas: lastAreas(),
    skipped: () => skippedAreas + others.skipped(),
    close() {
      batches.destroy();
      return worker.destroy();
    },
  };
}
