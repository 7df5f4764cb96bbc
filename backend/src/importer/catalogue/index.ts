import type { CatalogueRoute } from '../../models/catalogue';
import { readGpx } from './readGpx';
import { readTrails } from './readTrails';

/** Reads a .gpx or .geojson file. `skipped` says why each route that is left out could not be used. */
export const readCatalogueFile = (
  fileName: string,
  bytes: Uint8Array,
): { routes: CatalogueRoute[]; skipped: string[] } =>
  /\.gpx$/i.test(fileName)
    ? { routes: [{ ...readGpx(fileName, bytes), key: fileName }], skipped: [] }
    : readTrails(fileName, bytes);
