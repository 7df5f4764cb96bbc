import { bilingual } from '@licol/domain/common/language';
import { mediaIdOf } from '@licol/domain/common/media';
import {
  collectionNames,
  collections,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type Fields,
  type RecordOf,
} from '@licol/domain/records/collections';
import { mapKeys, memoize, snakeCase, uniq } from 'es-toolkit';
import { row, rows, type Queryable } from '../config/db';
import { HttpError, notFound } from '../utils/httpError';
import { logChanges, refuseOthers, type AccountWrite } from './recordChanges';

/** The one rule for who may read or write a record. `$1` is always the caller. */
const CALLERS = 'owner_id = $1';
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** Fields of an answer that no request can set. */
const READ_ONLY: Partial<Record<CollectionName, string[]>> = {
  emergencyContacts: [
    'owner_id AS "userId"',
    '(SELECT user_id FROM contact_links WHERE contact_id = id) AS "linkedUserId"',
  ],
};

const sqlName = memoize(snakeCase);
const quoted = (name: string) => `"${sqlName(name)}"`;

const tableOf = memoize((name: CollectionName) => {
  const fields = Object.keys(collections[name].schema.shape);
  return {
    table: quoted(name),
    columns: fields.map(quoted),
    selection: ['id', 'ownerId', 'createdAt', ...fields]
      .map((field) => `${quoted(field)} AS "${field}"`)
      .concat(READ_ONLY[name] ?? [])
      .join(),
  };
});

export function findRecords<Name extends CollectionName>(
  db: Queryable,
  ownerId: string,
  name: Name,
  ids: string[],
) {
  const { table, selection } = tableOf(name);
  // OFFSET 0 keeps the look-up on the primary key: the owner's index would read the whole account.
  return rows<RecordOf<Name> & AnyRecord>(
    db,
    `SELECT ${selection} FROM (SELECT * FROM ${table} WHERE id = ANY($2) OFFSET 0) AS wanted WHERE ${CALLERS}`,
    [ownerId, ids],
  );
}

interface Listing {
  from?: string;
  limit?: number;
  under?: { field: string; id: string };
}

export function listRecords<Name extends CollectionName>(
  db: Queryable,
  ownerId: string,
  name: Name,
  { from = FIRST_ID, limit, under }: Listing = {},
) {
  const { table, selection } = tableOf(name);
  return rows<RecordOf<Name>>(
    db,
    `SELECT ${selection} FROM ${table} WHERE ${CALLERS} AND id >= $2
     ${under ? `AND ${quoted(under.field)} = $3` : ''} ORDER BY id LIMIT ${limit ?? 'ALL'}`,
    [ownerId, from, ...(under ? [under.id] : [])],
  );
}

async function countRecords({ db, ownerId }: AccountWrite, name: CollectionName, added: number) {
  const counted = await row<{ total: number }>(
    db,
    `INSERT INTO record_counts AS counts VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, collection) DO UPDATE SET total = counts.total + $3 RETURNING total`,
    [ownerId, name, added],
  );
  const { limit } = collections[name];
  if (added > 0 && counted!.total > limit) {
    const message = bilingual(`The limit of ${limit} is reached.`, `La limite de ${limit} est atteinte.`);
    throw new HttpError(409, 'limit_reached', message);
  }
}

async function requireParents(write: AccountWrite, name: CollectionName, records: Fields[]) {
  const { db, ownerId } = write;
  const files = records.map(({ mediaId, photoUrl }) =>
    typeof photoUrl === 'string' ? mediaIdOf(photoUrl) : mediaId,
  );
  await refuseOthers(write, 'media', files);
  for (const { field, parent, onDelete } of referencesOf(name)) {
    const ids = uniq(records.map((record) => record[field] as string | null)).filter((id) => id !== null);
    if (ids.length === 0) continue;
    const known = new Set<unknown>((await findRecords(db, ownerId, parent, ids)).map(({ id }) => id));
    await refuseOthers(
      write,
      tableOf(parent).table,
      ids.filter((id) => !known.has(id)),
    );
    for (const record of records.filter((each) => each[field] !== null && !known.has(each[field]))) {
      if (onDelete === 'delete') throw notFound();
      // Another phone deleted it first: the result is the same as if it had done so afterwards.
      record[field] = null;
    }
  }
}

/** Creates or replaces whole, already parsed records. */
export async function saveRecords(
  write: AccountWrite,
  name: CollectionName,
  records: (Fields & { id: string })[],
): Promise<AnyRecord[]> {
  const ids = records.map(({ id }) => id);
  if ((await logChanges(write, name, ids)) < ids.length) throw notFound();
  await requireParents(write, name, records);
  const { table, columns, selection } = tableOf(name);
  const saved = await rows<AnyRecord & { isNew: boolean }>(
    write.db,
    `INSERT INTO ${table} (id, owner_id, ${columns.join()})
     SELECT id, $1, ${columns.join()} FROM json_populate_recordset(null::${table}, $2)
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}
     WHERE ${table}.${CALLERS}
     RETURNING ${selection}, xmax = 0 AS "isNew"`,
    [write.ownerId, JSON.stringify(records.map((record) => mapKeys(record, (_, field) => sqlName(field))))],
  );
  const added = saved.filter(({ isNew }) => isNew).length;
  if (added > 0) await countRecords(write, name, added);
  return saved.map(({ isNew: _, ...record }) => record as AnyRecord);
}

/** Deletes records and what hangs on them, logging each so that other phones follow. Returns how many there were. */
export async function deleteRecords(
  write: AccountWrite,
  name: CollectionName,
  ids: string[],
): Promise<number> {
  const idsFrom = async (statement: string) =>
    (await rows<{ id: string }>(write.db, statement, [write.ownerId, ids])).map(({ id }) => id);

  for (const child of collectionNames) {
    for (const { field, onDelete } of referencesOf(child).filter(({ parent }) => parent === name)) {
      const { table } = tableOf(child);
      const pointing = `WHERE ${CALLERS} AND ${quoted(field)} = ANY($2)`;
      if (onDelete === 'clear') {
        await logChanges(
          write,
          child,
          await idsFrom(`UPDATE ${table} SET ${quoted(field)} = null ${pointing} RETURNING id`),
        );
      } else {
        const children = await idsFrom(`SELECT id FROM ${table} ${pointing}`);
        if (children.length > 0) await deleteRecords(write, child, children);
      }
    }
  }
  const deleted = await idsFrom(
    `DELETE FROM ${tableOf(name).table} WHERE ${CALLERS} AND id = ANY($2) RETURNING id`,
  );
  await logChanges(write, name, deleted, true);
  await countRecords(write, name, -deleted.length);
  return deleted.length;
}
