import type { Fields } from '@licol/domain/records/collections';
import { rulesOf, type Stamps } from '@licol/domain/records/edit';
import { merge } from '@licol/domain/records/merge';
import { SHARING } from '@licol/domain/sharing/declarations';
import type { HorseMember, Terms } from '@licol/domain/sharing/member';
import { isEqual, pick } from 'es-toolkit';
import { rows } from '../config/db';
import type { AccountWrite } from './accountWrites';
import { consentTo, noteAccessChanges } from './horseMembers';
import { deletedAmong } from './recordChanges';
import { deleteRecords, findStamped, listOfHorse, saveRecords } from './records';

/**
 * Whether an owner's copy of a membership may come back after a restore. It changes only the terms of one that is
 * there, and of two for one person and horse, the later stays.
 */
export async function admitRestoredMember(write: AccountWrite, before: Fields | undefined, copy: Fields) {
  if (before) {
    Object.assign(copy, pick(before, Object.keys(SHARING.horseMembers.guarded)));
    return true;
  }
  const member = copy as HorseMember;
  if (!member.consent || member.consent !== (await consentTo(write, member))) return false;
  const other = (await listOfHorse(write, 'horseMembers', member.horseId)).find(
    ({ userId }) => userId === member.userId,
  );
  if (!other) return true;
  const isLater = member.createdAt > other.createdAt;
  if (!isLater || (await deletedAmong(write, 'horseMembers', [member.id])).size > 0) return false;
  await deleteRecords(write, 'horseMembers', [other.id]);
  return true;
}

export type MemberTerms = Terms & Pick<HorseMember, 'id' | 'horseId' | 'userId' | 'createdAt'>;

interface WaitingTerms {
  terms: MemberTerms;
  stamps: Stamps;
  displayName: string;
}

/** The terms merge like a phone's copy, so the latest win in whatever order they come. */
async function mergeTerms(write: AccountWrite, { terms, stamps, displayName }: WaitingTerms) {
  const { db, ownerId, ownerName } = write;
  const { id } = terms;
  if ((await deletedAmong(write, 'horseMembers', [id])).size > 0) return;
  const [before] = await findStamped(db, [ownerId], 'horseMembers', [id]);
  const createdAt = new Date(terms.createdAt).toISOString();
  const fields = { ...terms, createdAt, displayName, ownerName, consent: await consentTo(write, terms) };
  const merged = merge(rulesOf('horseMembers'), before, { action: 'restore', fields, stamps }, { at: 0 });
  if (!(await admitRestoredMember(write, before?.fields, merged.fields))) return;
  if (isEqual(merged.fields, before?.fields)) return;
  const [after] = await saveRecords(
    write,
    'horseMembers',
    [{ ...merged.fields, id }],
    [{ stamps: merged.stamps }],
  );
  await noteAccessChanges(write, [{ before: before?.fields, after }]);
}

export async function applyWaitingTerms(write: AccountWrite) {
  const ready = await rows<WaitingTerms>(
    write.db,
    `WITH ready AS (
       DELETE FROM waiting_terms WHERE owner_id = $1
       AND EXISTS (SELECT FROM horses WHERE id = horse_id AND owner_id = $1) RETURNING *)
     SELECT terms, stamps, display_name AS "displayName" FROM ready JOIN users ON id = user_id ORDER BY position`,
    [write.ownerId],
  );
  for (const each of ready) await mergeTerms(write, each);
}

/** Puts back a membership as the server had noted it: now, or when its horse is back. */
export async function restoreTerms(write: AccountWrite, terms: MemberTerms, stamps: Stamps) {
  if ((await deletedAmong(write, 'horses', [terms.horseId])).size > 0) return;
  await rows(
    write.db,
    `INSERT INTO waiting_terms (owner_id, user_id, horse_id, terms, stamps)
     SELECT $1, id, $3, $4, $5 FROM users WHERE id = $2`,
    [write.ownerId, terms.userId, terms.horseId, terms, stamps],
  );
  await applyWaitingTerms(write);
}
