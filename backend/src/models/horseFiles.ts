import { mediaUrl } from '@licol/domain/common/media';
import {
  collectionNames,
  collections,
  fileIdsOf,
  type AnyRecord,
  type CollectionName,
  type Fields,
} from '@licol/domain/records/collections';
import { can } from '@licol/domain/sharing/can';
import { sharingOf } from '@licol/domain/sharing/declarations';
import { difference, uniq } from 'es-toolkit';
import { rows, type Queryable } from '../config/db';
import { copyMediaFile } from '../utils/mediaFiles';
import type { Writer } from './editOrigin';
import { findMedia, requireRoom, type Media } from './media';
import { hasHeld } from './memberFeeds';
import { quoted, tableOf } from './records';
import { readerFor, roleFor, type Reader } from './visibleRecords';

// A horse's files belong to its owner, whoever added them. A file and its record travel apart, in either order.

async function recordsNaming(db: Queryable, mediaId: string) {
  const naming: { name: CollectionName; record: AnyRecord }[][] = [];
  for (const name of collectionNames.filter(sharingOf)) {
    const { table, selection } = tableOf(name);
    for (const field of collections[name].files ?? []) {
      const value = field.endsWith('Url') ? mediaUrl(mediaId) : mediaId;
      const records = await rows<AnyRecord>(
        db,
        `SELECT ${selection} FROM ${table} WHERE ${quoted(field)} = $1`,
        [value],
      );
      naming.push(records.map((record) => ({ name, record })));
    }
  }
  return naming.flat();
}

export async function isSharedWith(db: Queryable, reader: Reader, media: Media) {
  if (!reader.ownerIds.includes(media.ownerId)) return false;
  return (await recordsNaming(db, media.id)).some(({ name, record }) => {
    const role = record.ownerId === media.ownerId && roleFor(reader, name, record);
    return role && can(role, name, 'read', record);
  });
}

/** Whose a file becomes as it is uploaded. The photo of an entry still joins it after its author has left. */
export async function ownerOfUpload(db: Queryable, userId: string, mediaId: string, now: number) {
  const naming = await recordsNaming(db, mediaId);
  if (naming.every(({ record }) => record.ownerId === userId)) return userId;
  const reader = await readerFor(db, userId, now);
  for (const { name, record } of naming) {
    const role = roleFor(reader, name, record);
    const isTheirs = role
      ? can(role, name, 'update', record, userId)
      : record.addedBy === userId && (await hasHeld(db, userId, record.id));
    if (isTheirs) return record.ownerId as string;
  }
  return userId;
}

export const filesAdded = (name: CollectionName, before: Fields | undefined, after: Fields) =>
  difference(fileIdsOf(name, after), before ? fileIdsOf(name, before) : []);

/** Naming a file in a record shows it to the horse's people, so a member names only one that they already see. */
export async function mayAttachFiles(
  { write: { db }, author, now }: Writer,
  name: CollectionName,
  before: Fields | undefined,
  after: Fields,
) {
  for (const mediaId of filesAdded(name, before, after)) {
    const media = await findMedia(db, mediaId);
    if (!media || media.ownerId === author.id) continue;
    if (!(await isSharedWith(db, await readerFor(db, author.id, now), media))) return false;
  }
  return true;
}

/** Gives the horse's owner the files that a member uploaded ahead of these records. Clean-up takes the first copy. */
export async function adoptFiles(
  { write, author, storageDir }: Writer,
  name: CollectionName,
  records: Fields[],
) {
  const { db, ownerId } = write;
  for (const mediaId of uniq(records.flatMap((record) => fileIdsOf(name, record)))) {
    const media = await findMedia(db, mediaId);
    if (media?.ownerId !== author.id) continue;
    await requireRoom(db, ownerId);
    await rows(db, 'UPDATE media SET owner_id = $2 WHERE id = $1', [mediaId, ownerId]);
    await copyMediaFile(storageDir, media, { ...media, ownerId });
  }
}
