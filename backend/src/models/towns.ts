import { fromWorld, type WorldBox } from '@licol/domain/common/mercator';
import type { Town } from '@licol/domain/routing/square';
import { rows, type Queryable } from '../config/db';

export function townsIn(db: Queryable, { minX, minY, maxX, maxY }: WorldBox) {
  const corners = [fromWorld({ x: minX, y: minY }), fromWorld({ x: maxX, y: maxY })];
  return rows<Town>(
    db,
    `SELECT DISTINCT ON (node_id) 'node/' || node_id AS id, kind, name, lat, lng FROM localities
     WHERE point(lng, lat) <@ box(point($1, $2), point($3, $4)) ORDER BY node_id, revision DESC`,
    corners.flatMap(({ lat, lng }) => [lng, lat]),
  );
}
