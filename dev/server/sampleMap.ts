import { importSource, removeSource } from '../../backend/src/importer/importSource';
import type { Extract } from '../../backend/src/importer/osm/extract';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import type { CoreServices } from '../../backend/src/coreServices';
import { drawGround } from './countryside/ground';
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

function sampleExtract(): Extract {
  const sheet = createSheet();
  const { horseRoute, isCrossed } = drawWays(sheet);
  drawGround(sheet, isCrossed);
  drawVillages(sheet);
  return { dataDate: '2026-01-01', routes: [horseRoute], features: sheet.batches };
}

/** An invented countryside around the sample yard. It enters the importer where osmium's output does. */
export async function loadSampleMap({ db }: Pick<CoreServices, 'db'>): Promise<void> {
  await importSource(db, SOURCE, (transaction, dataset) =>
    loadExtract(transaction, dataset, sampleExtract()),
  );
}

export const removeSampleMap = ({ db }: CoreServices) => removeSource(db, SOURCE.name);
