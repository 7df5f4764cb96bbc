import { OSM_CREDIT } from '@licol/domain/places/dataset';
import type { Queryable } from '../config/db';
import type { Counts, Dataset } from '../models/datasets';
import { TERRAIN_LOADERS } from './terrain';

export interface Format {
  load(
    transaction: Queryable,
    dataset: Dataset,
    file: string,
    onProgress?: (step: string) => void,
  ): Promise<Counts>;
  /** Where the format has one publisher. */
  credit?: { credit: string; licence: string };
}

// Each reader is loaded when it is needed, since their libraries together would slow the start of every import.
const extract = async () => ({ load: (await import('./osm/osmFile')).loadOsmFile, credit: OSM_CREDIT });
const rides = async () => ({ load: (await import('./catalogue')).loadRideFile });

export const FORMATS: Record<string, (file: string) => Promise<Format>> = {
  '.pbf': extract,
  '.osm': extract,
  '.osm.gz': extract,
  '.osm.bz2': extract,
  '.csv': async (file) => (await import('./csv')).csvFormatOf(file),
  '.gpx': rides,
  '.geojson': rides,
  '.json': rides,
  ...Object.fromEntries(
    Object.entries(TERRAIN_LOADERS).map(([ending, load]) => [ending, async () => ({ load })]),
  ),
};

export const endingOf = (file: string) =>
  Object.keys(FORMATS).find((ending) => file.toLowerCase().endsWith(ending));
