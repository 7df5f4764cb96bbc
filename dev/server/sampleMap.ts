import { importSource, removeSource } from '../../backend/src/importer/importSource';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import { loadRaster } from '../../backend/src/importer/terrain/loadRaster';
import type { CoreServices } from '../../backend/src/coreServices';
import { drawGround } from './countryside/ground';
import { sampleHills } from './countryside/hills';
import { createSheet } from './countryside/sheet';
import { drawVillages } from './countryside/villages';
import { drawWays } from './countryside/ways';

const SOURCE = {
  name: 'Sample countryside',
  fingerprint: '',
  credit: 'Licol sample data',
  licence: null,
  sample: true,
};

function sampleExtract() {
  const sheet = createSheet();
  const { horseRoute, isCrossed } = drawWays(sheet);
  drawGround(sheet, isCrossed);
  drawVillages(sheet);
  return { dataDate: '2026-01-01', routes: [horseRoute], features: sheet.batches };
}

/** An invented countryside around the sample yard. It enters the importer where osmium's output does. */
export async function loadSampleMap({ db }: Pick<CoreServices, 'db'>): Promise<void> {
  const extract = sampleExtract();
  await importSource(db, SOURCE, async (transaction, dataset) => ({
    ...(await loadRaster(transaction, dataset, sampleHills(extract.features.flat()))),
    ...(await loadExtract(transaction, dataset, extract)),
  }));
}

export const removeSampleMap = ({ db }: CoreServices) => removeSource(db, SOURCE.name);
