import { createDrawer } from './drawer';
import type { Drawn } from './extract';
import { exportedFeatures, type Export } from './osmiumExport';

/** The base map's rows leave this thread so many at a time. */
const PACKS_AT_ONCE = 1000;

async function* drawExtract(job: Export): AsyncGenerator<Drawn[], number> {
  const { draw, finish } = createDrawer();
  const features = exportedFeatures(job, 'point', 'linestring', 'polygon');
  const drawn: Drawn[] = [];
  // The first answer leaves at once, to tell that osmium has opened its files.
  let packs = PACKS_AT_ONCE;
  for await (const batch of features) {
    drawn.push(...draw(batch));
    packs += 1 + drawn.at(-1)!.packs.length;
    if (packs < PACKS_AT_ONCE) continue;
    packs = 0;
    yield drawn.splice(0);
  }
  yield [...drawn, ...finish()];
  return features.skipped();
}

let drawing: ReturnType<typeof drawExtract> | undefined;

/** Each call gives the next part of the extract, drawn. The last gives how many features were skipped. */
export default (job: Export) => (drawing ??= drawExtract(job)).next();
