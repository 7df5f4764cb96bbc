import type { Edit } from '@licol/domain/records/edit';
import { trueTime, type Made } from '@licol/domain/records/editTime';
import type { Origin } from '@licol/domain/records/merge';
import type { Role } from '@licol/domain/sharing/roles';
import type { Author } from '@licol/domain/sharing/signature';
import type { AccountWrite } from './accountWrites';

export type SentEdit = Edit & {
  /** An edit whose id was seen before changes nothing, and is answered with the record as it now is. */
  editId?: string;
  wasApplied?: boolean;
  /** It comes from `waiting_copies`, and does not go back there. */
  hasWaited?: boolean;
  /** A plain DELETE of an id that was never there is a 404. */
  mustExist?: boolean;
};

/** When edits arrived, and from which phone with what on its clock. */
export interface Arrival {
  now: number;
  phoneId?: string;
  sentAt?: number;
}

/** Who writes, in whose account, and with which role there. */
export interface Writer extends Arrival {
  write: AccountWrite;
  role: Role;
  author: Author;
  storageDir: string;
}

export const originOf = (
  change: { action: string; made?: Made },
  { now, phoneId, sentAt = now }: Arrival,
): Origin => ({
  phoneId,
  at: change.made ? trueTime(change.made, { phoneTime: sentAt, serverTime: now }) : now,
});

/** What a phone sends again after a restore is nobody's action, so where it is not allowed it is passed over. */
export const isSentAgain = (edit: Edit) =>
  edit.action === 'restore' || (edit.action === 'delete' && !!edit.isRepeat);
