import type { Queryable } from '../../config/db';
import type { Dataset } from '../../models/datasets';

// The readers are loaded when they are needed, since their libraries would slow the start of every import.

async function loadHgt(transaction: Queryable, dataset: Dataset, file: string) {
  const [{ readHgt }, { loadRaster }] = await Promise.all([import('./hgt'), import('./loadRaster')]);
  return loadRaster(transaction, dataset, await readHgt(file));
}

async function loadGeoTiff(transaction: Queryable, dataset: Dataset, file: string) {
  const [{ withGeoTiff }, { loadRaster }] = await Promise.all([import('./geoTiff'), import('./loadRaster')]);
  return withGeoTiff(file, (raster) => loadRaster(transaction, dataset, raster));
}

/** By the ending of a file's name. */
export const TERRAIN_LOADERS = {
  '.hgt': loadHgt,
  '.hgt.zip': loadHgt,
  '.tif': loadGeoTiff,
  '.tiff': loadGeoTiff,
};
