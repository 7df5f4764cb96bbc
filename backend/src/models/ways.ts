import type { WorldBox } from '@licol/domain/common/mercator';
import type { Obstacle, WayFacts } from '@licol/domain/paths/way';
import { memoize } from 'es-toolkit';
import { rows, type Queryable } from '../config/db';
import { boxText, decodeShapes, type Shape } from '../utils/shapes';

export interface Way {
  id: number;
  isPath: boolean;
  facts: WayFacts;
  line: Shape;
  obstacles: (Obstacle & { vertex: number })[];
}

interface WayRow {
  id: number;
  isPath: boolean;
  facts: string;
  obstacles: Way['obstacles'] | null;
  geometry: Buffer;
}

/** Every path and road that touches the box. Of a way that several extracts hold, the newest copy. */
export async function waysIn(db: Queryable, box: WorldBox): Promise<Way[]> {
  const found = await rows<WayRow>(
    db,
    `SELECT DISTINCT ON (way_id) way_id AS id, is_path AS "isPath", facts, obstacles, geometry
     FROM ways WHERE bounds && $1::box ORDER BY way_id, data_date DESC NULLS LAST, revision DESC`,
    [boxText(box)],
  );
  const parseFacts = memoize((text: string) => JSON.parse(text) as WayFacts);
  return found.map((way) => ({
    id: way.id,
    isPath: way.isPath,
    facts: parseFacts(way.facts),
    line: decodeShapes(way.geometry)[0]!,
    obstacles: way.obstacles ?? [],
  }));
}
