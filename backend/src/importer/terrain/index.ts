import type { Queryable } from '../../config/db';
import type { Dataset } from '../../models/datasets';
import { loadRaster } from './loadRaster';

// The readers are loaded when they are needed, since their libraries would slow the start of every import.

async function loadHgt(transaction: Queryable, dataset: Dataset, file: string) {
  const { readHgt } = await import('./hgt');
  return loadRaster(transaction, dataset, await readHgt(file));
}

async function loadGeoTiff(transaction: Queryable, dataset: Dataset, file: string) {
  const { withGeoTiff } = await import('./geoTiff');
  return withGeoTiff(file, (raster) => loadRaster(transaction, dataset, raster));
}

/** By the ending of a file's name. */
export const TERRAIN_LOADERS = {
  '.hgt': loadHgt,
  '.hgt.zip': loadHgt,
  '.tif': loadGeoTiff,
  '.tiff': loadGeoTiff,
};
