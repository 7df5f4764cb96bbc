import { randomUUID } from 'node:crypto';
import { bilingual } from '@licol/domain/common/language';
import { DAY, toInstant } from '@licol/domain/common/time';
import { rulesOf } from '@licol/domain/records/edit';
import { merge } from '@licol/domain/records/merge';
import { DELETION_DAYS } from '@licol/domain/sharing/deletion';
import { hasAccess, MOST_MEMBERS_OF_HORSE } from '@licol/domain/sharing/member';
import { groupBy } from 'es-toolkit';
import type { CoreServices } from '../coreServices';
import { deletionsBefore } from '../models/deletedCopies';
import { deleteHorseInvitationsOf, type HorseInvitation } from '../models/horseInvitations';
import {
  consentTo,
  expiredMemberships,
  membershipsWith,
  membersOfYard,
  misnamedMemberships,
  noteAccessChanges,
  renameMembers,
} from '../models/horseMembers';
import { logChanges, type AccountWrite } from '../models/recordChanges';
import { deleteRecords, findRecords, findStamped, saveRecords } from '../models/records';
import { eraseSignatures, ownersSignedFor } from '../models/signatures';
import { HttpError } from '../utils/httpError';
import { writeShared } from './sharedWrites';

const TOO_MANY_MEMBERS = bilingual(
  `A horse can be shared with ${MOST_MEMBERS_OF_HORSE} people at most.`,
  `Un cheval peut être partagé avec ${MOST_MEMBERS_OF_HORSE} personnes au plus.`,
);

/** Someone who is a member already takes the invitation's terms. */
export async function joinHorses(
  owner: AccountWrite,
  joiner: AccountWrite,
  invitation: HorseInvitation,
  now: number,
) {
  const { db, ownerId, ownerName } = owner;
  const { ownerId: userId, ownerName: displayName } = joiner;
  const { role, lastDay, zone } = invitation;
  const membersOf = groupBy(await membersOfYard(db, ownerId), ({ horseId }) => horseId);
  for (const { id: horseId } of await findRecords(db, ownerId, 'horses', invitation.horseIds)) {
    const members = membersOf[horseId] ?? [];
    const id = members.find((member) => member.userId === userId)?.id ?? randomUUID();
    const [before] = await findStamped(db, [ownerId], 'horseMembers', [id]);
    if (!before && members.length >= MOST_MEMBERS_OF_HORSE)
      throw new HttpError(409, 'limit_reached', TOO_MANY_MEMBERS);
    const consent = await consentTo(owner, { id, horseId, userId });
    const asked = { horseId, userId, displayName, ownerName, role, lastDay, zone, consent };
    const { fields, stamps } = merge(
      rulesOf('horseMembers'),
      before,
      { action: 'create', fields: asked },
      { at: now },
    );
    const [after] = await saveRecords(owner, 'horseMembers', [{ ...fields, id }], [{ stamps }]);
    await noteAccessChanges(owner, [{ before: before?.fields, after }]);
  }
}

/** Does nothing if the owner's account is gone. */
export const writeUnlessDeleted = (
  services: CoreServices,
  ownerId: string,
  work: (write: AccountWrite) => Promise<unknown>,
) =>
  writeShared(services, { callerId: ownerId }, work).catch((error: unknown) => {
    if (!(error instanceof HttpError && error.status === 404)) throw error;
  });

async function forEachOwner(
  services: CoreServices,
  records: { id?: string; ownerId: string }[],
  work: (write: AccountWrite, ids: string[]) => Promise<unknown>,
) {
  for (const [ownerId, owned] of Object.entries(groupBy(records, ({ ownerId }) => ownerId))) {
    const ids = owned.flatMap(({ id }) => id ?? []);
    await writeUnlessDeleted(services, ownerId, (write) => work(write, ids));
  }
}

export async function endExpiredMemberships(services: CoreServices) {
  const now = services.clock.now();
  await forEachOwner(services, await expiredMemberships(services.db, now), async (write) => {
    // The owner may have given more days since they were listed.
    const expired = (await membersOfYard(write.db, write.ownerId)).filter(
      (member) => !hasAccess(member, now),
    );
    await deleteRecords(
      write,
      'horseMembers',
      expired.map(({ id }) => id),
    );
  });
}

export async function forgetOldDeletions(services: CoreServices) {
  const old = await deletionsBefore(services.db, toInstant(services.clock.now() - DELETION_DAYS * DAY));
  await forEachOwner(services, old, (write, ids) => deleteRecords(write, 'deletions', ids));
}

export const renameMemberships = async (services: CoreServices, accountId: string) =>
  forEachOwner(services, await misnamedMemberships(services.db, accountId), async (write, ids) =>
    logChanges(write, 'horseMembers', await renameMembers(write, ids)),
  );

/** Of its own horses, and of other people's. */
export async function endAllSharing(services: CoreServices, accountId: string) {
  await deleteHorseInvitationsOf(services.db, accountId);
  await forEachOwner(services, await membershipsWith(services.db, accountId), (write, ids) =>
    deleteRecords(write, 'horseMembers', ids),
  );
}

/** Before an account is deleted, since a cascade would tell no phone. */
export async function leaveEveryHorse(services: CoreServices, accountId: string) {
  await endAllSharing(services, accountId);
  await forEachOwner(services, await ownersSignedFor(services.db, accountId), (write) =>
    eraseSignatures(write, accountId),
  );
}
