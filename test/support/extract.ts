import { METRES_PER_DEGREE, toLatLng, toRadians, type Position } from '@licol/domain/common/geo';
import { importSource } from '../../backend/src/importer/importSource';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import { toShape } from '../../backend/src/utils/shapes';

/** Draws invented map features, placed in metres east and north of an origin. */
export function sketchAround({ lat, lng }) {
  const position = ([east, north]: number[]): Position => [
    lng + east / METRES_PER_DEGREE / Math.cos(toRadians(lat)),
    lat + north / METRES_PER_DEGREE,
  ];
  const feature =
    (osmType: string, type: string) =>
    (id: number, tags: object, ...spots: number[][]) => ({
      osmType,
      type,
      id,
      tags,
      shapes: [toShape(spots.map(position))],
    });
  return {
    at: (east: number, north: number) => toLatLng(position([east, north])),
    node: feature('node', 'Point'),
    way: feature('way', 'LineString'),
    area: feature('way', 'MultiPolygon'),
  };
}

/** Imports features, nodes first, as if osmium had read them from a file of this name. */
export const importExtract = (db, name: string, features, extract = {}) =>
  importSource(
    db,
    { name, fingerprint: '', credit: 'Sample map', licence: null, sample: true },
    (transaction, dataset) =>
      loadExtract(transaction, dataset, {
        dataDate: '2026-01-01',
        routes: [],
        features: [features],
        ...extract,
      }),
  );
