import type { AnyRecord, CollectionName, RecordOf } from '@licol/domain/records/collections';
import type { Stamped } from '@licol/domain/records/merge';
import { can, seenAs } from '@licol/domain/sharing/can';
import { horseFieldOf, horseIdOf, sharingOf } from '@licol/domain/sharing/declarations';
import { hasRight, type Role } from '@licol/domain/sharing/roles';
import { sumBy, uniq } from 'es-toolkit';
import { rows, type Queryable } from '../config/db';
import { membershipsOf } from './horseMembers';
import { bytesBefore, PAGE_BYTES, RECORD_BYTES } from './recordChanges';
import { findStamped, quoted, tableOf } from './records';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** An account, with the horses that others share with it. */
export interface Reader {
  userId: string;
  ownerIds: string[];
  roles: Record<string, Role>;
}

export const ownRecordsOnly = (userId: string): Reader => ({ userId, ownerIds: [userId], roles: {} });

export async function readerFor(db: Queryable, userId: string, now: number): Promise<Reader> {
  const memberships = await membershipsOf(db, userId, now);
  return {
    userId,
    ownerIds: uniq([userId, ...memberships.map(({ ownerId }) => ownerId)]),
    roles: Object.fromEntries(memberships.map(({ horseId, role }) => [horseId, role])),
  };
}

export const roleFor = ({ userId, roles }: Reader, name: CollectionName, record: AnyRecord) =>
  record.ownerId === userId ? 'owner' : roles[horseIdOf(name, record) ?? ''];

const seenBy = (reader: Reader, name: CollectionName, stored: Stamped<AnyRecord>[]) =>
  stored.flatMap((each) => {
    const role = roleFor(reader, name, each.fields);
    return (role && seenAs(role, name, each)) ?? [];
  });

export const findVisible = async (db: Queryable, reader: Reader, name: CollectionName, ids: string[]) =>
  seenBy(reader, name, await findStamped(db, reader.ownerIds, name, ids));

/** The condition for the rows that a reader sees. It adds its values to `values`. */
function visibleRows({ userId, roles }: Reader, name: CollectionName, values: unknown[]) {
  const bind = (value: unknown) => `$${values.push(value)}`;
  const own = `owner_id = ${bind(userId)}`;
  const horseIds = Object.keys(roles).filter((id) => can(roles[id]!, name, 'read'));
  if (horseIds.length === 0) return own;
  const ofHorses = (ids: string[]) => `${quoted(horseFieldOf(name))} = ANY(${bind(ids)})`;
  const { costsWhen } = sharingOf(name)!;
  if (!costsWhen) return `(${own} OR ${ofHorses(horseIds)})`;
  return `(${own} OR ${ofHorses(horseIds.filter((id) => hasRight(roles[id]!, 'costs')))}
    OR ${ofHorses(horseIds)} AND ${quoted(costsWhen.field)} <> ${bind(costsWhen.is)})`;
}

export async function listVisible<Name extends CollectionName>(db: Queryable, reader: Reader, name: Name) {
  const { table, selection } = tableOf(name);
  const values: unknown[] = [];
  const listed = await rows<AnyRecord>(
    db,
    `SELECT ${selection} FROM ${table} WHERE ${visibleRows(reader, name, values)} ORDER BY id`,
    values,
  );
  const stored = listed.map((fields) => ({ fields, stamps: {} }));
  return seenBy(reader, name, stored).map(({ fields }) => fields as RecordOf<Name> & AnyRecord);
}

interface Listing {
  from?: string;
  limit: number;
  under?: { field: string; id: string };
}

/** One page in order of id, bounded in number and in bytes. */
export async function pageOfIds(
  db: Queryable,
  reader: Reader,
  name: CollectionName,
  { from = FIRST_ID, limit, under }: Listing,
) {
  const values = [from, name, ...(under ? [under.id] : [])];
  const listed = await rows<{ id: string; bytes: number; fits: boolean }>(
    db,
    `SELECT id, ${RECORD_BYTES} AS bytes, ${bytesBefore('id')} < ${PAGE_BYTES} AS fits FROM (
       SELECT id, (SELECT bytes FROM record_changes WHERE record_id = id AND collection = $2)
       FROM ${tableOf(name).table} WHERE ${visibleRows(reader, name, values)} AND id >= $1
       ${under ? `AND ${quoted(under.field)} = $3` : ''} ORDER BY id LIMIT ${limit + 1}) AS listed ORDER BY id`,
    values,
  );
  const page = listed.filter(({ fits }, index) => fits && index < limit);
  return {
    ids: page.map(({ id }) => id),
    bytes: sumBy(page, ({ bytes }) => bytes),
    nextCursor: listed[page.length]?.id ?? null,
  };
}
