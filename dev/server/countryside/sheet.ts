import type { Tags } from '@licol/domain/paths/way';
import type { OsmFeature } from '../../../backend/src/importer/osm/extract';
import { toShape } from '../../../backend/src/utils/shapes';
import { fromMetres, toMetres, type Metres } from './land';
import type { Spot } from './plan';

/** Collects what is drawn, in the form that osmium gives real data. Each call returns the new feature's id. */
export function createSheet() {
  const points: OsmFeature[] = [];
  const others: OsmFeature[] = [];

  function add(type: OsmFeature['type'], positions: Metres[], tags: Tags) {
    // Negative, like all that was never uploaded to OpenStreetMap, so that no real id is taken.
    const id = -(1 + points.length + others.length);
    const [batch, osmType] = type === 'Point' ? [points, 'node'] : [others, 'way'];
    batch.push({ osmType, id, tags, type, shapes: [toShape(positions.map(fromMetres))] });
    return id;
  }

  const outline = (corners: Metres[], tags: Tags) => add('MultiPolygon', [...corners, corners[0]!], tags);

  return {
    batches: [points, others],
    point: (spot: Spot, tags: Tags) => add('Point', [toMetres(spot)], tags),
    line: (spots: Spot[], tags: Tags) => add('LineString', spots.map(toMetres), tags),
    area: (spots: Spot[], tags: Tags) => outline(spots.map(toMetres), tags),
    outline,
  };
}

export type Sheet = ReturnType<typeof createSheet>;
