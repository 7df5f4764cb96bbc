import { METRES_PER_DEGREE, toRadians, type LatLng, type Position } from '@licol/domain/common/geo';
import { partition } from 'es-toolkit';
import { importSource } from '../../backend/src/importer/importSource';
import type { OsmFeature } from '../../backend/src/importer/osm/extract';
import { loadExtract } from '../../backend/src/importer/osm/loadExtract';
import { loadRaster } from '../../backend/src/importer/terrain/loadRaster';
import { windowReader } from '../../backend/src/importer/terrain/raster';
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
    /** Heights out to 5 km from the origin. */
    hills(heightAt: (east: number, north: number) => number) {
      const side = 201;
      const metresAt = ([column, row]: number[]): [number, number] => [50 * column - 5000, 5000 - 50 * row];
      const [[west, north], [nextLng, nextLat]] = [0, 1].map((cell) => position(metresAt([cell, cell])));
      const heights = new Float32Array(side ** 2).map((_, at) =>
        heightAt(...metresAt([at % side, Math.floor(at / side)])),
      );
      return {
        width: side,
        height: side,
        toPosition: (cell: number[]) => position(metresAt(cell)),
        toCell: ([lng, lat]) => [(lng - west) / (nextLng - west), (lat - north) / (nextLat - north)],
        read: windowReader(heights, side),
      };
    },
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

const sampleSource = (name: string) => ({
  name,
  fingerprint: '',
  credit: 'Sample',
  licence: null,
  sample: true,
});

export const importHills = (db: any, name: string, hills: any) =>
  importSource(db, sampleSource(name), (transaction, dataset) => loadRaster(transaction, dataset, hills));

/** Enters the importer where osmium's output does. */
export const importSketch = (db: any, name: string, features: OsmFeature[]) =>
  importSource(db, sampleSource(name), (transaction, dataset) =>
    loadExtract(transaction, dataset, {
      dataDate: null,
      routes: [],
      features: partition(features, ({ type }) => type === 'Point'),
    }),
  );
