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

export interface DatedWay extends Way {
  dataDate: string | null;
  fetchedAt: string;
  sample: boolean;
}

type WayRow<Read extends Way> = Omit<Read, 'facts' | 'line' | 'obstacles'> & {
  facts: string;
  line: Buffer;
  obstacles: Way['obstacles'] | null;
};

/** Of a way that several extracts hold, this reads the newest copy. */
async function readWays<Read extends Way>(db: Queryable, rest: string, values: unknown[]): Promise<Read[]> {
  const found = await rows<WayRow<Read>>(
    db,
    `SELECT DISTINCT ON (way_id) way_id AS id, is_path AS "isPath", facts, obstacles, geometry AS line ${rest}
     ORDER BY way_id, ways.data_date DESC NULLS LAST, revision DESC`,
    values,
  );
  const parseFacts = memoize((text: string) => JSON.parse(text) as WayFacts);
  return found.map(
    (way) =>
      ({
        ...way,
        facts: parseFacts(way.facts),
        line: decodeShapes(way.line)[0]!,
        obstacles: way.obstacles ?? [],
      }) as Read,
  );
}

/** Every path and road that touches the box. */
export const waysIn = (db: Queryable, box: WorldBox) =>
  readWays<Way>(db, 'FROM ways WHERE bounds && $1::box', [boxText(box)]);

/**
 * The paths that touch one of the boxes, less those that touch `except`. The planner takes any box to hold 0.5% of
 * the table, and would scan it all for many of them: OFFSET 0 keeps it to one index search for each.
 */
export const pathWaysIn = (db: Queryable, boxes: WorldBox[], except: WorldBox | null) =>
  readWays<DatedWay>(
    db,
    `, data_date AS "dataDate", revision IN (SELECT revision FROM datasets WHERE sample) AS sample,
       (SELECT imported_at FROM datasets WHERE datasets.revision = ways.revision) AS "fetchedAt"
     FROM unnest($1::text[]::box[]) wanted, LATERAL (SELECT * FROM ways WHERE bounds && wanted OFFSET 0) ways
     WHERE is_path AND (bounds && $2::box) IS NOT TRUE`,
    [boxes.map(boxText), except && boxText(except)],
  );

export async function hasWaysIn(db: Queryable, box: WorldBox): Promise<boolean> {
  // The order makes the planner use the index, where a bare LIMIT would have it scan every way in hope.
  const sql = 'SELECT FROM ways WHERE bounds && $1::box ORDER BY bounds <-> center($1::box) LIMIT 1';
  return (await rows(db, sql, [boxText(box)])).length > 0;
}
