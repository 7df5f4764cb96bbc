import { profileChangesSchema } from '@licol/domain/account/account';
import { mediaIdOf } from '@licol/domain/common/media';
import { parseInput } from '@licol/domain/common/validation';
import type { Fields } from '@licol/domain/records/collections';
import { merge, type Stamped } from '@licol/domain/records/merge';
import { PROFILE_RULES, type ProfileChange, type StampedProfile } from '@licol/domain/records/sync';
import { row, type Queryable } from '../config/db';
import { found } from '../utils/httpError';
import { logChanges, refuseOthers, type AccountWrite } from './recordChanges';
import { originOf, type Arrival } from './editOrigin';
import { keepLosses } from './syncPhones';
import { findUser, updateProfile } from './users';

export async function findStampedProfile(db: Queryable, userId: string) {
  const user = found(await findUser(db, userId));
  const notes = await row<Partial<Stamped>>(
    db,
    `SELECT stamps, typists FROM record_changes WHERE record_id = $1 AND collection = 'profile'`,
    [userId],
  );
  return { user, stamps: notes?.stamps ?? {}, typists: notes?.typists ?? {} };
}

/** The profile follows the same rules as a record. */
export async function mergeProfile(
  write: AccountWrite,
  change: ProfileChange,
  arrival: Arrival,
): Promise<StampedProfile> {
  const { db, ownerId } = write;
  const fields = parseInput(profileChangesSchema, change.fields);
  await refuseOthers(write, 'media', [fields.photoUrl && mediaIdOf(fields.photoUrl)]);
  const { user, ...notes } = await findStampedProfile(db, ownerId);
  const stored = { fields: { ...user }, ...notes };
  const merged = merge(PROFILE_RULES, stored, { ...change, fields }, originOf(change, arrival));
  const { stamps, typists, losses } = merged;
  await logChanges(write, 'profile', [ownerId], { notes: [{ stamps, typists }] });
  await keepLosses(write, 'profile', [{ id: ownerId, losses }]);
  return { user: found(await updateProfile(db, ownerId, { ...user, ...merged.fields })), stamps };
}

/** A plain change, which replaces whatever is there. */
export const changeProfile = async (write: AccountWrite, { fields }: { fields: Fields }, now: number) =>
  (await mergeProfile(write, { action: 'update', fields }, { now })).user;
