import type { Position } from '@licol/domain/common/geo';
import { fromWorld, type WorldBox } from '@licol/domain/common/mercator';
import { MAX_HORSE_ROUTES } from '@licol/domain/places/horseRoute';
import { row, rows, type Queryable } from '../config/db';

/** Some 130,000 points, and 2.5 MB. */
const MAX_PIECES = 2000;

const IN_BOX = 'bounds && box(point($1, $2), point($3, $4))';

const cornersOf = ({ minX, minY, maxX, maxY }: WorldBox) =>
  [fromWorld({ x: minX, y: minY }), fromWorld({ x: maxX, y: maxY })].flatMap(({ lat, lng }) => [lng, lat]);

export async function horseRouteLinesIn(db: Queryable, box: WorldBox): Promise<Position[][]> {
  const sql = `SELECT positions FROM horse_route_pieces WHERE ${IN_BOX}`;
  return (await rows<{ positions: Position[] }>(db, sql, cornersOf(box))).map(({ positions }) => positions);
}

/** A list of HorseRoute as JSON text, nearest first. Pieces that follow each other are joined into one line. */
export async function horseRoutesJson(db: Queryable, box: WorldBox): Promise<string> {
  const found = await row<{ json: string }>(
    db,
    `WITH near AS (
       SELECT *, point(($1 + $3) / 2, ($2 + $4) / 2) <-> bounds AS away
       FROM (SELECT * FROM horse_route_pieces WHERE ${IN_BOX}) inside ORDER BY away LIMIT ${MAX_PIECES}
     ), runs AS (
       SELECT *, piece - row_number() OVER (PARTITION BY ride_id, line ORDER BY piece) AS run FROM near
     ), lines AS (
       SELECT ride_id, min(away) AS away,
         concat('[', string_agg(left(substr(positions::text, 2), -1), ',' ORDER BY piece), ']')::json AS positions
       FROM runs GROUP BY ride_id, line, run
     )
     SELECT coalesce(json_agg(routes), '[]')::text AS json FROM (
       SELECT id, title, distance_m AS "distanceM", json_agg(positions) AS lines
       FROM lines JOIN rides ON id = ride_id GROUP BY id ORDER BY min(away), id LIMIT ${MAX_HORSE_ROUTES}
     ) routes`,
    cornersOf(box),
  );
  return found!.json;
}
