import { collectionNames } from '@licol/domain/records/collections';
import type { RecordChanges } from '@licol/domain/records/sync';
import { horseIdOf } from '@licol/domain/sharing/declarations';
import { hasAccess, type HorseMember } from '@licol/domain/sharing/member';
import type { ConfirmedRecords } from './confirmedRecords';

/** What the server would withdraw by now, for a phone that cannot hear from it. */
export function expiredHorses(
  confirmed: ConfirmedRecords,
  accountId: string | null,
  now: number,
): RecordChanges | undefined {
  const horseIds = ([...confirmed.of('horseMembers').records.values()] as HorseMember[])
    .filter((member) => member.userId === accountId && !hasAccess(member, now))
    .map(({ horseId }) => horseId);
  if (horseIds.length === 0) return undefined;
  const withdrawn = collectionNames.flatMap((collection) =>
    [...confirmed.of(collection).records.values()]
      .filter((record) => horseIds.includes(horseIdOf(collection, record)!))
      .map(({ id }) => ({ collection, id })),
  );
  return { records: {}, stamps: {}, deleted: [], withdrawn };
}
