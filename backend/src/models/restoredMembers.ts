import type { Fields } from '@licol/domain/records/collections';
import { SHARING } from '@licol/domain/sharing/declarations';
import type { HorseMember } from '@licol/domain/sharing/member';
import { pick } from 'es-toolkit';
import type { AccountWrite } from './accountWrites';
import { consentTo } from './horseMembers';
import { deletedAmong } from './recordChanges';
import { deleteRecords, listOfHorse } from './records';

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
