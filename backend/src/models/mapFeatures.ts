import { MAX_TILE_ZOOM, type WorldBox } from '@licol/domain/common/mercator';
import { rows, type Queryable } from '../config/db';
import { LEVELS, type FeatureKind } from '../importer/osm/featureKinds';
import { boxText, decodeShapes, type Shape } from '../utils/shapes';

export interface MapFeature {
  kind: FeatureKind;
  name: string | null;
  shapes: Shape[];
}

async function select(db: Queryable, zoom: number, box: WorldBox, condition: string, ...values: unknown[]) {
  const level = LEVELS.findLastIndex(({ minZoom }) => minZoom <= zoom);
  if (level < 0) return [];
  const found = await rows<Omit<MapFeature, 'shapes'> & { geometry: Buffer }>(
    db,
    // Each level has a partial index, which a parameter would hide from the planner.
    `SELECT kind, name, geometry FROM map_features
     WHERE level = ${level} AND min_zoom <= $1 AND bounds && $2::box AND ${condition}`,
    [zoom, boxText(box), ...values],
  );
  return found.map(({ kind, name, geometry }): MapFeature => ({
    kind,
    name,
    shapes: decodeShapes(geometry),
  }));
}

export const featuresIn = (db: Queryable, zoom: number, box: WorldBox) =>
  select(db, zoom, box, `kind <> 'coastline'`);

/** Always in full detail, because a simplified coast may cross itself, which swaps land and sea. */
export const coastlineIn = (db: Queryable, box: WorldBox) =>
  select(db, MAX_TILE_ZOOM, box, `kind = 'coastline'`);

export const namedFeaturesIn = (db: Queryable, zoom: number, box: WorldBox, kinds: string[]) =>
  select(db, zoom, box, 'name IS NOT NULL AND kind = ANY($3)', kinds);
