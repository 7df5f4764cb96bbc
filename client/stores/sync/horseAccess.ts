import type { Horse } from '@licol/domain/care/horse';
import type { CollectionName, Fields } from '@licol/domain/records/collections';
import { accessAs, type Access } from '@licol/domain/sharing/can';
import { horseIdOf } from '@licol/domain/sharing/declarations';
import type { Role } from '@licol/domain/sharing/roles';
import { memoize } from 'es-toolkit/function';
import type { RecordReads } from './recordViews';

export type HorseAccess = ReturnType<typeof createHorseAccess>;

/** The account's standing with each horse on the phone. */
export function createHorseAccess({ get, where }: RecordReads, accountId: string | null) {
  const accessOf = memoize((role: Role) => accessAs(role, accountId));
  /** A record that the server has not answered yet names no owner. */
  const isOthers = ({ ownerId = accountId }: Fields = {}) => ownerId !== accountId;
  const roleFor = (horseId?: string | null): Role =>
    (get('horses', horseId) as Horse | undefined)?.sharedAs ?? 'owner';
  const isOthersHorse = (horseId?: string | null) => roleFor(horseId) !== 'owner';

  const membershipOf = (horseId?: string | null) =>
    where('horseMembers', 'horseId', horseId ?? '').find(({ userId }) => userId === accountId);

  return {
    membershipOf,
    isOthersHorse,
    /** The id of a record's horse, if that is someone else's. */
    sharedHorseOf(name: CollectionName, record: Fields = {}) {
      const horseId = horseIdOf(name, record);
      return isOthers(record) || isOthersHorse(horseId) ? horseId : undefined;
    },
    /** The same object for the same role. No horse, or one that is not saved yet, is the account's own. */
    accessTo: (horseId?: string | null): Access => accessOf(roleFor(horseId)),
  };
}
