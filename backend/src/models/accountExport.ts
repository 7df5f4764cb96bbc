import { collectionNames } from '@licol/domain/records/collections';
import { chunk, snakeCase } from 'es-toolkit';
import { rows, type Queryable } from '../config/db';

const PAGE = 25;
const SECRET_COLUMNS = ['password_hash', 'token'];
const DERIVED_COLUMNS = ['sync_version', 'sketch', 'public_sketch', 'public_lines', 'place', 'freshness'];

/** For each table, the rows that are the account's own. `$1` is its id. */
const OWN_ROWS: Record<string, string> = {
  users: 'id = $1',
  identities: 'user_id = $1',
  media: 'owner_id = $1',
  rides: 'owner_id = $1',
  ride_photos: 'owner_id = $1',
  ride_likes: 'user_id = $1',
  ride_comments: 'author_id = $1',
  ride_reports: 'reporter_id = $1',
  blocks: 'user_id = $1',
  contact_links: 'user_id = $1',
  live_sessions: 'user_id = $1',
  live_positions: 'session_id IN (SELECT id FROM live_sessions WHERE user_id = $1)',
  fall_alerts: 'user_id = $1',
  ...Object.fromEntries(collectionNames.map((name) => [snakeCase(name), 'owner_id = $1'])),
};

export const EXPORTED_TABLES = Object.keys(OWN_ROWS);

/** A JSON list, piece by piece. No connection is held while a slow phone reads. */
export async function* exportedJson(db: Queryable, userId: string, table: string) {
  const { fields } = await db.query(`SELECT * FROM ${table} LIMIT 0`);
  const key = `"${fields[0]!.name}"`;
  const own = `FROM ${table} AS own WHERE ${OWN_ROWS[table]}`;
  const keys = await rows<{ key: unknown }>(db, `SELECT DISTINCT ${key} AS key ${own}`, [userId]);
  let separator = '\n';
  yield '[';
  for (const page of chunk(keys, PAGE)) {
    const found = await rows<{ json: string }>(
      db,
      `SELECT (to_jsonb(own) - $3::text[])::text AS json ${own} AND ${key} = ANY($2)`,
      [userId, page.map((each) => each.key), [...SECRET_COLUMNS, ...DERIVED_COLUMNS]],
    );
    for (const { json } of found) {
      yield separator + json;
      separator = ',\n';
    }
  }
  yield '\n]\n';
}
