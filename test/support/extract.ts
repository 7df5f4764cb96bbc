import { toLatLng } from '@licol/domain/common/geo';
import { importSource } from '../../backend/src/importer/importSource';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import * as sketchedMap from './sketchedMap';

/** A sketch whose features are given their ids. */
export function sketchAround(origin) {
  const { position, node, way, area } = sketchedMap.sketchAround(origin);
  const withId =
    (draw) =>
    (id: number, ...rest) => ({ ...draw(...rest), id });
  return {
    at: (east: number, north: number) => toLatLng(position([east, north])),
    node: withId(node),
    way: withId(way),
    area: withId(area),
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
