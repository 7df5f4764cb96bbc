import { bilingual } from '@licol/domain/common/language';
import {
  collectionNames,
  collections,
  fieldNamesOf,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type Fields,
  type RecordOf,
} from '@licol/domain/records/collections';
import type { Stamped } from '@licol/domain/records/merge';
import { rightToRead } from '@licol/domain/sharing/can';
import { horseFieldOf, horseIdOf, sharingOf } from '@licol/domain/sharing/declarations';
import { SIGNATURE_FIELDS } from '@licol/domain/sharing/signature';
import { memoize, pick, snakeCase, uniq } from 'es-toolkit';
import { row, rows, type Queryable } from '../config/db';
import { HttpError, idTaken, notFound } from '../utils/httpError';
import { deletedAmong, logChanges, refuseOthers, type AccountWrite, type ChangeNotes } from './recordChanges';
import { SERVER_EXTRAS } from './recordExtras';

/** These calls stay within one account, always `$1`. visibleRecords.ts reads across accounts. */
const OF_OWNER = 'owner_id = $1';

/** What an answer adds to a record's own fields. */
const ANSWER_BYTES = 200;

const sqlName = memoize(snakeCase);
export const quoted = (name: string) => `"${sqlName(name)}"`;

export const tableOf = memoize((name: CollectionName) => {
  const fields = [...fieldNamesOf(name), ...(sharingOf(name)?.signed ? SIGNATURE_FIELDS : [])];
  return {
    table: quoted(name),
    columns: fields.map(quoted),
    selection: ['id', 'ownerId', 'createdAt', ...fields]
      .map((field) => `${quoted(field)} AS "${field}"`)
      .concat(SERVER_EXTRAS[name]?.readOnly ?? [])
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
    `SELECT ${selection} FROM (SELECT * FROM ${table} WHERE id = ANY($2) OFFSET 0) AS wanted WHERE ${OF_OWNER}`,
    [ownerId, ids],
  );
}

type Notes = Required<Omit<Stamped, 'fields'>>;

/** Records with what a merge needs to know of them. */
export async function findStamped(db: Queryable, ownerIds: string[], name: CollectionName, ids: string[]) {
  const { table, selection } = tableOf(name);
  const stored = await rows<AnyRecord & { _notes: Notes | null }>(
    db,
    `SELECT ${selection}, (
       SELECT json_build_object('stamps', coalesce(stamps, '{}'), 'typists', coalesce(typists, '{}'))
       FROM record_changes WHERE record_id = wanted.id AND collection = $3) AS _notes
     FROM (SELECT * FROM ${table} WHERE id = ANY($2) OFFSET 0) AS wanted WHERE owner_id = ANY($1)`,
    [ownerIds, ids, name],
  );
  return stored.map(({ _notes, ...fields }): Stamped<AnyRecord> => ({ stamps: {}, ..._notes, fields }));
}

export function listRecords<Name extends CollectionName>(db: Queryable, ownerId: string, name: Name) {
  const { table, selection } = tableOf(name);
  return rows<RecordOf<Name>>(db, `SELECT ${selection} FROM ${table} WHERE ${OF_OWNER} ORDER BY id`, [
    ownerId,
  ]);
}

export function listOfHorse<Name extends CollectionName>(
  { db, ownerId }: Pick<AccountWrite, 'db' | 'ownerId'>,
  name: Name,
  horseId: string,
) {
  const { table, selection } = tableOf(name);
  return rows<RecordOf<Name> & AnyRecord>(
    db,
    `SELECT ${selection} FROM ${table} WHERE ${OF_OWNER} AND ${quoted(horseFieldOf(name))} = $2`,
    [ownerId, horseId],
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
  const { db, ownerId, onlyHorseId } = write;
  for (const { field, parent, onDelete, copies, cleared } of referencesOf(name)) {
    const ids = uniq(records.map((record) => record[field] as string)).filter(Boolean);
    if (ids.length === 0) continue;
    const parents = [...(await findRecords(db, ownerId, parent, ids)), ...(parent === name ? records : [])];
    const isInReach = (each: Fields) =>
      !onlyHorseId || (horseIdOf(parent, each) ?? onlyHorseId) === onlyHorseId;
    const known = new Map<unknown, Fields>(parents.filter(isInReach).map((each) => [each.id, each]));
    await refuseOthers(
      write,
      tableOf(parent).table,
      ids.filter((id) => !known.has(id)),
    );
    for (const record of records.filter((each) => each[field])) {
      const found = known.get(record[field]);
      if (found) Object.assign(record, pick(found, copies));
      else if (onDelete === 'delete') throw notFound();
      // Another phone deleted it first: the result is the same as if it had done so afterwards.
      else Object.assign(record, cleared);
    }
  }
}

type Unsaved = Fields & { id: string };

// An object that is given so many keys one by one, as by `mapKeys`, becomes a slow dictionary.
const sqlJson = (record: Fields) =>
  JSON.stringify(Object.fromEntries(Object.keys(record).map((field) => [sqlName(field), record[field]])));

async function upsertRecords(
  write: AccountWrite,
  name: CollectionName,
  records: Unsaved[],
  notes: ChangeNotes[],
  selection: string,
) {
  if (records.length === 0) return [];
  const ids = records.map(({ id }) => id);
  await requireParents(write, name, records);
  const texts = records.map(sqlJson);
  const sized = texts.map((text, index) => ({
    ...notes[index],
    needs: rightToRead(name, records[index]!),
    horseId: horseIdOf(name, records[index]!),
    bytes: Buffer.byteLength(text) + JSON.stringify(notes[index]?.stamps ?? {}).length + ANSWER_BYTES,
  }));
  if ((await logChanges(write, name, ids, { notes: sized })) < ids.length) {
    const canTakeAnotherId = notes[0]?.isTyped && (await deletedAmong(write, name, ids)).size === 0;
    throw canTakeAnotherId ? idTaken() : notFound();
  }
  const { table, columns } = tableOf(name);
  const saved = await rows<AnyRecord & { isNew: boolean }>(
    write.db,
    `INSERT INTO ${table} (id, owner_id, created_at, ${columns.join()})
     SELECT id, $1, coalesce(created_at, now()), ${columns.join()} FROM json_populate_recordset(null::${table}, $2)
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}
     WHERE ${table}.${OF_OWNER}
     RETURNING ${selection}, xmax = 0 AS "isNew"`,
    [write.ownerId, `[${texts.join()}]`],
  );
  const added = saved.filter(({ isNew }) => isNew).length;
  if (added > 0) await countRecords(write, name, added);
  return saved;
}

/** Creates or replaces whole, already parsed records, with their signatures. It checks no role. `notes` are in the same order. */
export async function saveRecords(
  write: AccountWrite,
  name: CollectionName,
  records: Unsaved[],
  notes: ChangeNotes[] = [],
): Promise<AnyRecord[]> {
  const saved = await upsertRecords(write, name, records, notes, tableOf(name).selection);
  return saved.map(({ isNew: _, ...record }) => record as AnyRecord);
}

/** The same, without reading them back. */
export async function storeRecords(write: AccountWrite, name: CollectionName, records: Unsaved[]) {
  await upsertRecords(write, name, records, [], 'id');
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
    for (const { field, onDelete, cleared } of referencesOf(child).filter(({ parent }) => parent === name)) {
      const { table } = tableOf(child);
      const pointing = `WHERE ${OF_OWNER} AND ${quoted(field)} = ANY($2)`;
      if (onDelete === 'clear') {
        const nulls = Object.keys(cleared).map((each) => `${quoted(each)} = null`);
        await logChanges(
          write,
          child,
          await idsFrom(`UPDATE ${table} SET ${nulls.join()} ${pointing} RETURNING id`),
        );
      } else {
        const children = await idsFrom(`SELECT id FROM ${table} ${pointing}`);
        if (children.length > 0) await deleteRecords(write, child, children);
      }
    }
  }
  const { afterWrite } = SERVER_EXTRAS[name] ?? {};
  const doomed = afterWrite ? await findRecords(write.db, write.ownerId, name, ids) : [];
  const deleted = await idsFrom(
    `DELETE FROM ${tableOf(name).table} WHERE ${OF_OWNER} AND id = ANY($2) RETURNING id`,
  );
  await logChanges(write, name, deleted, { deleted: true });
  await countRecords(write, name, -deleted.length);
  await afterWrite?.(
    write,
    doomed.map((before) => ({ before })),
  );
  return deleted.length;
}
