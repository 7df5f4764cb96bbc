import { collectionNames } from '@licol/domain/records/collections';
import { snakeCase } from 'es-toolkit';
import { row, rows, type Queryable } from '../config/db';
import type { HeavyReads } from '../utils/heavyReads';

/** As stored, which is compressed. */
const PAGE_BYTES = 128 * 1024;
const SECRET_COLUMNS = ['password_hash', 'token', 'hiding_secret', 'consent_secret', 'consent', 'token_hash'];
const DERIVED_COLUMNS = [
  'sync_version',
  'has_shared',
  'sketch',
  'public_sketch',
  'public_lines',
  'public_figures',
  'place',
  'freshness',
  'was_hidden_again',
];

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
  horse_members: 'owner_id = $1 OR user_id = $1',
  horse_invitations: 'owner_id = $1',
};

export const EXPORTED_TABLES = Object.keys(OWN_ROWS);

const ownRowsOf = (table: string) => `FROM ${table} AS own WHERE (${OWN_ROWS[table]})`;

/** The values of a table's first column, in groups whose rows make about a page. */
async function pagesOf(db: Queryable, userId: string, table: string) {
  const columns = (await db.query(`SELECT * FROM ${table} LIMIT 0`)).fields.map(({ name }) => `"${name}"`);
  const bytes = columns.map((column) => `coalesce(pg_column_size(${column}), 0)`).join(' + ');
  const key = columns[0]!;
  const pages = await rows<{ keys: string }>(
    db,
    `SELECT array_agg(key)::text AS keys FROM (
       SELECT ${key} AS key, div(sum(sum(${bytes})) OVER (ORDER BY ${key}), ${PAGE_BYTES}) AS page
       ${ownRowsOf(table)} GROUP BY ${key}
     ) AS weighed GROUP BY page ORDER BY page`,
    [userId],
  );
  return { key, pages };
}

/** A JSON list, piece by piece. No connection is held while a slow phone reads. */
export async function* exportedJson(reads: HeavyReads, userId: string, table: string) {
  const { key, pages } = await reads.run(userId, (db) => pagesOf(db, userId, table));
  let separator = '\n';
  yield '[';
  for (const { keys } of pages) {
    const page = await reads.run(userId, (db) =>
      row<{ json: string | null }>(
        db,
        `SELECT string_agg((to_jsonb(own) - $3::text[])::text, E',\\n') AS json ${ownRowsOf(table)} AND ${key} = ANY($2)`,
        [userId, keys, [...SECRET_COLUMNS, ...DERIVED_COLUMNS]],
      ),
    );
    if (!page?.json) continue;
    yield separator + page.json;
    separator = ',\n';
  }
  yield '\n]\n';
}
