import { METRES_PER_DEGREE, toRadians, type LatLng, type Position } from '@licol/domain/common/geo';
import { partition } from 'es-toolkit';
import { importSource } from '../../backend/src/importer/importSource';
import type { OsmFeature } from '../../backend/src/importer/osm/extract';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import { toShape } from '../../backend/src/utils/shapes';

let lastId = 0;

/** Invented map features, drawn in metres east and north of an origin. */
export function sketchAround(origin: LatLng) {
  const position = ([east, north]: number[]): Position => [
    origin.lng + east / METRES_PER_DEGREE / Math.cos(toRadians(origin.lat)),
    origin.lat + north / METRES_PER_DEGREE,
  ];
  const feature =
    (osmType: string, type: OsmFeature['type']) =>
    (tags: any, ...points: number[][]): OsmFeature => ({
      osmType,
      id: ++lastId,
      tags,
      type,
      shapes: [toShape(points.map(position))],
    });
  return {
    position,
    node: feature('node', 'Point'),
    way: feature('way', 'LineString'),
    area: feature('way', 'MultiPolygon'),
  };
}

/** A closed ring, anticlockwise from its south-west corner. */
export const square = (side: number, [east, north] = [0, 0]) =>
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ].map(([x, y]) => [east + x * side, north + y * side]);

/** Enters the importer where osmium's output does. */
export const importSketch = (db: any, name: string, features: OsmFeature[]) =>
  importSource(
    db,
    { name, fingerprint: '', credit: 'Sample', licence: null, sample: true },
    (transaction, dataset) =>
      loadExtract(transaction, dataset, {
        dataDate: null,
        routes: [],
        features: partition(features, ({ type }) => type === 'Point'),
      }),
  );
