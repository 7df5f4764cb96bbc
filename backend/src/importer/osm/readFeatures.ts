import { partition } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { Drawn } from './extract';
import { isArea, parseFeature } from './osmiumOutput';

const MAX_BATCHES_AHEAD = 200;

/** Reads osmium's lines. Areas are over half of the work and depend on nothing else, so a second thread draws them. */
export async function* readFeatures(batches: AsyncIterable<string[]>) {
  const worker = new Piscina<string[] | 'finish', Drawn>({
    filename: new URL('areaWorker.ts', import.meta.url).href,
    execArgv: ['--import', 'tsx'],
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: MAX_BATCHES_AHEAD,
  });
  const underWay: Promise<Drawn>[] = [];
  try {
    for await (const lines of batches) {
      const [areas, others] = partition(lines, isArea);
      const drawing = worker.run(areas);
      // Its failure is thrown when its turn comes.
      drawing.catch(() => {});
      underWay.push(drawing);
      yield others.map(parseFeature);
      if (underWay.length === MAX_BATCHES_AHEAD) yield underWay.shift()!;
    }
    yield* await Promise.all(underWay);
    yield worker.run('finish');
  } finally {
    await worker.destroy();
  }
}
