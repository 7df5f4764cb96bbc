import { Readable } from 'node:stream';
import { Piscina } from 'piscina';
import { SetupError } from '../../config/setupError';
import type { Drawn } from './extract';
import { exportedFeatures, type Export } from './osmiumExport';

const MAX_ANSWERS_AHEAD = 50;

/** Areas are over half of the work and depend on nothing else, so a second thread draws them, from its own osmium. */
export function createFeatureReader() {
  const worker = new Piscina<Export, IteratorResult<Drawn[], number>>({
    filename: new URL('areaWorker.ts', import.meta.url).href,
    execArgv: ['--import', 'tsx'],
    minThreads: 1,
    maxThreads: 1,
    atomics: 'disabled',
  });
  let skipped = 0;

  async function* drawnAreas(job: Export) {
    for (;;) {
      // An error loses its class between threads.
      const { done, value } = await worker
        .run(job)
        .catch(({ message }: Error) => Promise.reject(new SetupError(message)));
      if (done) return void (skipped += value);
      yield value;
    }
  }

  /** `onOpened` is called once each osmium holds its files open. */
  async function* read(job: Export, onOpened: () => Promise<void>) {
    const areas = Readable.from(drawnAreas(job), { highWaterMark: MAX_ANSWERS_AHEAD });
    // Its failure is thrown when its turn comes.
    areas.on('error', () => {}).read(0);
    const others = exportedFeatures(job, 'point', 'linestring');
    for await (const batch of others) {
      yield batch;
      const drawn = areas.read() as Drawn[] | null;
      if (drawn) yield* await onOpened().then(() => drawn);
    }
    skipped += others.skipped();
    for await (const drawn of areas) yield* await onOpened().then(() => drawn as Drawn[]);
  }

  return { read, skipped: () => skipped, close: () => worker.destroy() };
}
