import type { Tags } from '@licol/domain/paths/way';
import type { OsmFeature, OsmGeometry } from '../../../backend/src/importer/osm/extract';
import { fromMetres, toMetres, type Metres } from './land';
import type { Spot } from './plan';

const locate = (spot: Spot) => fromMetres(toMetres(spot));

/** Collects what is drawn, in the form that osmium gives real data. Each call returns the new feature's id. */
export function createSheet() {
  const points: OsmFeature[] = [];
  const others: OsmFeature[] = [];

  function add(geometry: OsmGeometry, tags: Tags) {
    // Negative, like all that was never uploaded to OpenStreetMap, so that no real id is taken.
    const id = -(1 + points.length + others.length);
    const isPoint = geometry.type === 'Point';
    const properties = { ...tags, '@type': isPoint ? 'node' : 'way', '@id': id } as OsmFeature['properties'];
    (isPoint ? points : others).push({ geometry, properties });
    return id;
  }

  const outline = (corners: Metres[], tags: Tags) =>
    add({ type: 'MultiPolygon', coordinates: [[[...corners, corners[0]!].map(fromMetres)]] }, tags);

  return {
    batches: [points, others],
    point: (spot: Spot, tags: Tags) => add({ type: 'Point', coordinates: locate(spot) }, tags),
    line: (spots: Spot[], tags: Tags) => add({ type: 'LineString', coordinates: spots.map(locate) }, tags),
    area: (spots: Spot[], tags: Tags) => outline(spots.map(toMetres), tags),
    outline,
  };
}

export type Sheet = ReturnType<typeof createSheet>;
