import { z } from 'zod';
import { profileChangesSchema, type User } from '../account/account';
import { id, instant } from '../common/fields';
import { MEMBER_ROLES } from '../sharing/roles';
import { collectionNames, type AnyRecord, type CollectionName, type Fields } from './collections';
import { cursorText } from './cursor';
import type { MergeRules, Stamps } from './edit';

export const MOST_EDITS_AT_ONCE = 500;
/** The code of the 409 that tells a phone that the server has gone back to a backup. */
export const SERVER_WENT_BACK = 'server_went_back';
/** The code of the 404 that tells a phone to give its new record another id. */
export const ID_TAKEN = 'id_taken';

export const PROFILE_RULES: MergeRules = {
  fields: Object.keys(profileChangesSchema.shape),
  defaults: {},
  together: [['homeLat', 'homeLng']],
};

const fields = z.record(z.string(), z.unknown());
const fieldName = z.string().regex(/^(\*|[a-zA-Z]\w{0,40})$/);
const stamps = z.record(fieldName, z.int().min(0).max(8e15)).refine((all) => Object.keys(all).length < 100);
const time = z.number().min(-1e14).max(1e14);
const entry = {
  fields,
  implied: z.array(fieldName).max(100).optional(),
  made: z
    .object({ at: time, lastContact: z.object({ phoneTime: time, serverTime: time }).optional() })
    .optional(),
};
const create = z.object({ action: z.literal('create'), ...entry });
const update = z.object({
  action: z.literal('update'),
  ...entry,
  was: fields.optional(),
  seen: stamps.optional(),
});
const restore = z.object({ action: z.literal('restore'), fields, stamps });
const target = {
  editId: id,
  collection: z.enum(collectionNames),
  id,
  sharedHorseId: id.optional(),
  heldAs: z.enum(MEMBER_ROLES).optional(),
};

/** The body of `POST /api/sync`. */
export const pushSchema = z.object({
  phoneId: id,
  /** The last one that the server gave this phone, or 0. */
  turn: z.int().min(0),
  sentAt: time,
  edits: z
    .array(
      z.discriminatedUnion('action', [
        create.extend(target),
        update.extend(target),
        restore.extend({ ...target, createdAt: instant.optional() }),
        z.object({ action: z.literal('expect'), ...target }),
        z.object({
          action: z.literal('delete'),
          seen: stamps.optional(),
          cursor: cursorText.optional(),
          isRepeat: z.boolean().optional(),
          ...target,
        }),
      ]),
    )
    .max(MOST_EDITS_AT_ONCE)
    .default([]),
  profile: z.discriminatedUnion('action', [update, restore]).optional(),
});

export type Push = z.input<typeof pushSchema>;
export type ProfileChange = NonNullable<Push['profile']>;

export interface RecordChanges {
  records: Partial<Record<CollectionName, AnyRecord[]>>;
  /** In the order of `records`. */
  stamps: Partial<Record<CollectionName, Stamps[]>>;
  deleted: { collection: CollectionName; id: string; sharedHorseId?: string }[];
  /** No longer shared with this account. Unlike a deleted record, one of these may come back. */
  withdrawn?: { collection: CollectionName; id: string }[];
}

export interface StampedProfile {
  user: User;
  stamps: Stamps;
}

export interface PushAnswer extends RecordChanges {
  turn: number;
  serverTime: number;
  profile?: StampedProfile;
}

/** Values typed on one phone that lost to another's. */
export interface LostEntry {
  id: string;
  collection: CollectionName | 'profile';
  recordId: string;
  fields: Fields;
}

/** What changed in an account since a cursor, as a phone gets it. */
export interface SyncPage extends PushAnswer {
  lost: LostEntry[];
  profileChanged: boolean;
  cursor: string;
  more: boolean;
}
