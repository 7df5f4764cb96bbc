import type { Database, Statement } from '../../device/storage';
import { mapTables } from './mapTables';
import { rideChanges, rideTables } from './rideTables';
import { safetyChanges, safetyTables } from './safetyTables';

const syncTables = [
  `CREATE TABLE saved_values (account_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
     PRIMARY KEY (account_id, key))`,
  `CREATE TABLE records (account_id TEXT NOT NULL, collection TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL,
     PRIMARY KEY (id, collection, account_id))`,
  // Rows are written and read in order of arrival. In order of their random ids, each sync would rewrite them all.
  'CREATE INDEX records_by_collection ON records (account_id, collection)',
  `CREATE TABLE outbox (position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, account_id TEXT NOT NULL,
     kind TEXT NOT NULL, payload TEXT NOT NULL, refusal TEXT)`,
];

const syncChanges = [
  `ALTER TABLE records ADD stamps TEXT NOT NULL DEFAULT '{}'`,
  `CREATE TABLE deleted_records (account_id TEXT NOT NULL, collection TEXT NOT NULL, id TEXT NOT NULL,
     shared_horse_id TEXT, PRIMARY KEY (account_id, collection, id)) WITHOUT ROWID`,
  `UPDATE outbox SET payload = json_object('action', 'update', 'fields', json(payload)) WHERE kind = 'profile'`,
];

/** One list of statements for each version. A released list is never edited: add the next. */
export const VERSIONS: string[][] = [
  [...syncTables, ...mapTables, ...rideTables, ...safetyTables],
  [...syncChanges, ...safetyChanges, ...rideChanges],
  ['ALTER TABLE outbox ADD refusal_code TEXT'],
];

export async function migrate(database: Database, versions = VERSIONS) {
  const [stored] = await database.read<{ user_version: number }>('PRAGMA user_version');
  const missing = versions.slice(stored!.user_version).flat();
  if (missing.length === 0) return;
  await database.write([
    ...missing.map((sql): Statement => [sql]),
    [`PRAGMA user_version = ${versions.length}`],
  ]);
}
