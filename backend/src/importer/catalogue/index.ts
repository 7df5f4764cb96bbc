import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Queryable } from '../../config/db';
import { replaceCatalogue, type CatalogueRoute } from '../../models/catalogue';
import type { Counts, Dataset } from '../../models/datasets';
import { readGpx } from './readGpx';
import { readTrailFeatures, readTrailTable } from './readTrails';

/** `skipped` says why each route that is left out could not be used. */
export interface Catalogue {
  routes: CatalogueRoute[];
  skipped: string[];
}

/** Reads a .gpx or .geojson file. */
export const readCatalogueFile = (fileName: string, bytes: Uint8Array): Catalogue =>
  /\.gpx$/i.test(fileName)
    ? { routes: [{ ...readGpx(fileName, bytes), key: fileName }], skipped: [] }
    : readTrailFeatures(fileName, bytes);

const load = async (
  transaction: Queryable,
  dataset: Dataset,
  { routes, skipped }: Catalogue,
): Promise<Counts> => ({
  rides: await replaceCatalogue(transaction, dataset.id, routes),
  [`skipped (${skipped.slice(0, 3).join('; ')})`]: skipped.length,
});

export const loadRideFile = async (transaction: Queryable, dataset: Dataset, file: string) =>
  load(transaction, dataset, readCatalogueFile(path.basename(file), await readFile(file)));

export const loadTrailTable = async (transaction: Queryable, dataset: Dataset, file: string) =>
  load(transaction, dataset, await readTrailTable(file));
