import type { Stamps } from '@licol/domain/records/edit';
import { deleteAccount } from '../deleteAccount';
import { restoreTerms, type MemberTerms } from '../models/restoredMembers';
import { deleteForGood } from '../models/recordDeletions';
import { removeComment } from '../models/rideReactions';
import { takeNoteDown } from '../models/sharedNotes';
import { markRepeated, repeatedUntil, repeatInSql } from '../models/withdrawals';
import type { Services } from '../services';
import { writeUnlessDeleted } from '../sharing/memberships';
import { withdrawalsAfter } from './journal';

/** The kinds that have no statement of their own in models/withdrawals.ts. */
const REPEATS: Record<string, (services: Services, ...details: never[]) => Promise<unknown>> = {
  account: deleteAccount,
  member: (services, ownerId: string, id: string) =>
    writeUnlessDeleted(services, ownerId, (write) => deleteForGood(write, 'horseMembers', [id])),
  memberTerms: (services, ownerId: string, terms: MemberTerms, stamps: Stamps) =>
    writeUnlessDeleted(services, ownerId, (write) => restoreTerms(write, terms, stamps)),
  liveLink: ({ live }, userId: string, id: string) => live.links.end(userId, id),
  comment: ({ db }, id: string) => removeComment(db, id),
  sharedNote: ({ db }, id: string) => takeNoteDown(db, id),
};

/**
 * Takes away again the access that a restored backup gave back. It also meets withdrawals that the database has,
 * so each kind must be harmless to repeat, even after the access was given again.
 */
export async function repeatWithdrawals(services: Services) {
  const from = await repeatedUntil(services.db);
  let until = from;
  for await (const { at, withdrawals } of withdrawalsAfter(services, from)) {
    for (const each of withdrawals)
      await (REPEATS[each.kind]?.(services, ...(each.details as never[])) ?? repeatInSql(services.db, each));
    until = at;
  }
  if (until > from) await markRepeated(services.db, from, until);
}
