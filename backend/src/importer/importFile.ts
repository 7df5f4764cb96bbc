import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import type { Db, Queryable } from '../config/db';
import { SetupError } from '../config/settings';
import { replaceCatalogue } from '../models/catalogue';
import { listDatasets, type Counts, type Dataset } from '../models/datasets';
import { replacePlaces } from '../models/placeRecords';
import { fillInTowns } from '../places/nearestTown';
import { readCatalogueFile } from './catalogue';
import { creditOf } from './credits';
import { importSource } from './importSource';
import { loadOsmFile } from './osm/osmFile';
import { readPlaceList } from './placeList';
import { refuseShrinkage } from './shrinkage';
import { TERRAIN_LOADERS } from './terrain';

async function loadPlaceList(transaction: Queryable, dataset: Dataset, file: string): Promise<Counts> {
  const places = readPlaceList(await readFile(file));
  fillInTowns(places);
  await replacePlaces(transaction, dataset.id, places);
  return { places: new Set(places.map(({ sourceId }) => sourceId)).size };
}

async function loadRides(transaction: Queryable, dataset: Dataset, file: string): Promise<Counts> {
  const { routes, skipped } = readCatalogueFile(path.basename(file), await readFile(file));
  const rides = await replaceCatalogue(transaction, dataset.id, routes);
  return { rides, [`skipped (${skipped.slice(0, 3).join('; ')})`]: skipped.length };
}

const LOADERS: Record<string, typeof loadOsmFile> = {
  '.pbf': loadOsmFile,
  '.osm': loadOsmFile,
  '.osm.gz': loadOsmFile,
  '.osm.bz2': loadOsmFile,
  '.csv': loadPlaceList,
  '.gpx': loadRides,
  '.geojson': loadRides,
  '.json': loadRides,
  ...TERRAIN_LOADERS,
};

export const loaderOf = (file: string) =>
  Object.entries(LOADERS).find(([ending]) => file.toLowerCase().endsWith(ending))?.[1];

interface ImportOptions {
  skipUnchanged?: boolean;
  /** Accepts a file that holds much less than the one it replaces. */
  force?: boolean;
  onProgress?: (step: string) => void;
}

/** Null when the file was skipped. What the operator can mend is thrown as a SetupError that names the file. */
export async function importFile(db: Db, file: string, options: ImportOptions = {}): Promise<Counts | null> {
  const name = path.basename(file);
  try {
    const { size, mtimeMs } = await stat(file);
    const load = loaderOf(file);
    if (!load) throw new SetupError(`its name must end in one of ${Object.keys(LOADERS).join(', ')}.`);
    const credit = await creditOf(file, load === loadOsmFile);
    const fingerprint = JSON.stringify([name, size, mtimeMs, credit]);
    if (options.skipUnchanged && (await listDatasets(db)).some((known) => known.fingerprint === fingerprint))
      return null;
    const source = { name, fingerprint, sample: false, ...credit };
    return await importSource(db, source, async (transaction, dataset) => {
      const counts = await load(transaction, dataset, file, options.onProgress);
      if (!options.force) refuseShrinkage(dataset.earlierCounts, counts);
      return counts;
    });
  } catch (error) {
    const { message, path: unreadable } = error as NodeJS.ErrnoException;
    if (!(error instanceof SetupError || error instanceof InvalidInput || unreadable)) throw error;
    throw new SetupError(`${name} was not imported: ${inLanguage(message, 'en')}`);
  }
}
