import { bilingual } from '@licol/domain/common/language';
import type { CollectionName, Fields } from '@licol/domain/records/collections';
import type { Cursor } from '@licol/domain/records/cursor';
import { rulesOf } from '@licol/domain/records/edit';
import { stampDerived, type Stamped } from '@licol/domain/records/merge';
import type { Right } from '@licol/domain/sharing/roles';
import { sumBy } from 'es-toolkit';
import { row, rows, type Db, type Queryable } from '../config/db';
import { HttpError, notFound } from '../utils/httpError';
import { writeAccounts, type AccountWrite } from './accountWrites';

/** A page ends with the record that passes this size, which keeps it well under 5 MB. */
export const PAGE_BYTES = 1_500_000;
export const RECORD_BYTES = 'coalesce(bytes, 1000)';
/** The size of the rows before this one, in a window over `record_changes`. */
export const bytesBefore = (order: string) =>
  `coalesce(sum(${RECORD_BYTES}) OVER (ORDER BY ${order} ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING), 0)`;

export type { AccountWrite };

export interface Change {
  collection: CollectionName | 'profile';
  id: string;
  version: number;
  deleted: boolean;
  /** Null for the account's own record. False when it must drop its copy of someone else's. */
  isHeld: boolean | null;
  sharedHorseId: string | null;
}

/** What is kept about a record beside its fields. A part that is left out stays as it was. */
export interface ChangeNotes extends Partial<Pick<Stamped, 'stamps' | 'typists'>> {
  bytes?: number;
  /** The right that reading it needs. `horseId` is taken only with it. */
  needs?: Right;
  horseId?: string;
  /** Someone typed this change on a phone. */
  isTyped?: boolean;
}

const GONE: ChangeNotes = { stamps: {}, typists: {}, bytes: 100 };

const TOO_LARGE_AT_ONCE = bilingual(
  'These records are too large to change in one request. Send fewer.',
  'Ces éléments sont trop volumineux pour une seule requête. Envoyez-en moins.',
);

/** For a write that need not reach other open phones at once. `writeShared` also nudges them. */
export const writeAsOwner = async <Result>(
  db: Db,
  ownerId: string,
  work: (write: AccountWrite) => Promise<Result>,
) => (await writeAccounts(db, { callerId: ownerId }, work)).result;

/**
 * Gives each id a new version and returns how many it gave. An id that is deleted, or is another account's, gets none.
 * Versions keep up with the clock, so they are still ahead of every phone's cursor after a backup is restored.
 */
export async function logChanges(
  { db, ownerId }: Pick<AccountWrite, 'db' | 'ownerId'>,
  collection: Change['collection'],
  ids: string[],
  { deleted = false, notes = [] }: { deleted?: boolean; notes?: ChangeNotes[] } = {},
): Promise<number> {
  if (ids.length === 0) return 0;
  const logged = await rows(
    db,
    `WITH account AS (
       UPDATE users SET sync_version = greatest(sync_version, (extract(epoch FROM now()) * 1e6)::bigint) + $5
       WHERE id = $1 RETURNING sync_version - $5 AS version)
     INSERT INTO record_changes AS known (collection, record_id, owner_id, version, deleted, stamps, typists, bytes,
       needs, horse_id, typed_version)
     SELECT $2, id, $1, version + position, $4, stamps, typists, bytes,
       needs, "horseId", CASE WHEN "isTyped" THEN version + position END
     FROM account, json_to_recordset($3) AS notes (id uuid, position integer, stamps jsonb, typists jsonb,
       bytes integer, needs text, "horseId" uuid, "isTyped" boolean)
     ON CONFLICT (record_id, collection) DO UPDATE SET version = excluded.version, deleted = excluded.deleted,
       stamps = coalesce(excluded.stamps, known.stamps), typists = coalesce(excluded.typists, known.typists),
       bytes = coalesce(excluded.bytes, known.bytes), needs = coalesce(excluded.needs, known.needs),
       horse_id = CASE WHEN excluded.needs IS NULL THEN known.horse_id ELSE excluded.horse_id END,
       typed_version = coalesce(excluded.typed_version, known.typed_version)
     WHERE known.owner_id = $1 AND NOT known.deleted
     RETURNING 1`,
    [
      ownerId,
      collection,
      JSON.stringify(
        ids.map((id, index) => ({ id, position: index + 1, ...(deleted ? GONE : notes[index]) })),
      ),
      deleted,
      ids.length,
    ],
  );
  return logged.length;
}

/** Logs changes that the server worked out itself. `was` holds the changed fields alone, with their old values. */
export async function logDerived(
  write: AccountWrite,
  collection: CollectionName,
  changed: { id: string; was: Fields }[],
) {
  const formerly = new Map(changed.map(({ id, was }) => [id, was]));
  const known = await rows<Omit<Stamped, 'fields'> & { id: string }>(
    write.db,
    'SELECT record_id AS id, stamps, typists FROM record_changes WHERE record_id = ANY($1) AND collection = $2',
    [[...formerly.keys()], collection],
  );
  const notes = known.map(({ id, ...before }) =>
    stampDerived(rulesOf(collection), { ...before, fields: formerly.get(id)! }, !write.isRestoring),
  );
  await logChanges(
    write,
    collection,
    known.map(({ id }) => id),
    { notes },
  );
}

/** One page of an account's own changes and then of its feed, bounded in number and in bytes. */
export async function changesSince(db: Queryable, userId: string, since: Cursor, limit: number) {
  const order = '"isHeld" IS NOT NULL, version';
  const listed = await rows<Change & { bytes: number; fits: boolean }>(
    db,
    `SELECT collection, record_id AS id, version, deleted, "isHeld", "sharedHorseId", ${RECORD_BYTES} AS bytes,
       ${bytesBefore(order)} < $5 AS fits
     FROM (
       (SELECT collection, record_id, version, deleted, bytes, null::boolean AS "isHeld", null::uuid AS "sharedHorseId"
        FROM record_changes WHERE owner_id = $1 AND version > $2 ORDER BY version LIMIT $4)
       UNION ALL
       SELECT collection, record_id, version, deleted, bytes, is_held, horse_id
       FROM (SELECT * FROM member_changes WHERE user_id = $1 AND version > $3 ORDER BY version LIMIT $4) AS fed
       LEFT JOIN LATERAL (SELECT deleted, bytes, horse_id FROM record_changes
         WHERE record_id = fed.record_id AND collection = fed.collection OFFSET 0) AS logged ON true
     ) AS changes ORDER BY ${order} LIMIT $4`,
    [userId, since.own, since.shared, limit, PAGE_BYTES],
  );
  const page = listed.filter(({ fits }) => fits);
  return {
    changes: page as Change[],
    bytes: sumBy(page, ({ bytes }) => bytes),
    more: listed.length === limit || page.length < listed.length,
  };
}

/** A few small edits could otherwise load, and be answered with, hundreds of large records. */
export async function refuseTooLarge(db: Queryable, ownerIds: string[], ids: string[]) {
  if (ids.length < 2) return;
  const total = await row<{ bytes: number | null }>(
    db,
    `SELECT sum((SELECT sum(bytes) FILTER (WHERE owner_id = ANY($1)) FROM record_changes WHERE record_id = id))::bigint AS bytes
     FROM unnest($2::uuid[]) AS id`,
    [ownerIds, ids],
  );
  if ((total?.bytes ?? 0) > 2 * PAGE_BYTES) throw new HttpError(413, 'too_large', TOO_LARGE_AT_ONCE);
}

/** Those of the ids that this account has deleted. */
export async function deletedAmong(
  { db, ownerId }: AccountWrite,
  collection: CollectionName,
  ids: unknown[],
) {
  const deleted = await rows<{ id: string }>(
    db,
    `SELECT record_id AS id FROM (SELECT * FROM record_changes WHERE record_id = ANY($1) OFFSET 0) AS wanted
     WHERE collection = $2 AND owner_id = $3 AND deleted`,
    [ids, collection, ownerId],
  );
  return new Set<unknown>(deleted.map(({ id }) => id));
}

/** Returns those of the edits that were not applied before. */
export async function claimEdits({ db, ownerId }: AccountWrite, editIds: string[]) {
  const claimed = await rows<{ id: string }>(
    db,
    'INSERT INTO applied_edits SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING RETURNING edit_id AS id',
    [ownerId, editIds],
  );
  return new Set(claimed.map(({ id }) => id));
}

export const claimEdit = async (write: AccountWrite, editId: string | undefined) =>
  !editId || (await claimEdits(write, [editId])).size > 0;

/** An id that is unknown passes: its row may be gone, or yet to come. */
export async function refuseOthers(
  { db, ownerId }: Pick<AccountWrite, 'db' | 'ownerId'>,
  table: string,
  ids: unknown[],
) {
  const named = ids.filter(Boolean);
  const others = `SELECT 1 FROM ${table} WHERE id = ANY($2) AND owner_id <> $1 LIMIT 1`;
  if (named.length > 0 && (await row(db, others, [ownerId, named]))) throw notFound();
}
