import { difference, union } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { MemberRole } from '../sharing/roles';
import type { Author } from '../sharing/signature';
import type { Collection } from './collection';
import { collections, defaultsOf, fieldNamesOf, type CollectionName, type Fields } from './collections';
import type { Made } from './editTime';

/**
 * For each field, when its value was entered: microseconds on the server's clock.
 * `*` stands for every field that is not listed and is not at its default.
 */
export type Stamps = Record<string, number>;

/** Without `made`, as from a plain PUT or PATCH, an entry counts as made on arrival by someone who saw the record. */
interface Entry {
  fields: Fields;
  made?: Made;
  /** Fields that nobody typed: side effects and prefilled values. */
  implied?: string[];
}

export type Update = Entry & {
  action: 'update';
  /** What the phone showed before. */
  was?: Fields;
  /** The stamps of those values. */
  seen?: Stamps;
};

export type Change =
  | (Entry & { action: 'create' })
  | Update
  /** What a phone holds, sent again to a server that went back to a backup. */
  | { action: 'restore'; fields: Fields; stamps: Stamps };

interface Deletion {
  action: 'delete';
  seen?: Stamps;
  /** How far the phone had pulled. What came later went with the record unseen. */
  cursor?: string;
  /** Sent again after a restore. Someone else may have made it. */
  isRepeat?: boolean;
}

interface Target {
  collection: CollectionName;
  id: string;
  /** Names the horse when it is someone else's, so that the record never lands in the sender's own account. */
  sharedHorseId?: string;
  /** The role in which it was held, when it is sent again. The backup may have a lower one. */
  heldAs?: MemberRole;
}

export type Edit = Target &
  (
    | (Change & { createdAt?: string; /** Shown until the server has signed. Never sent. */ author?: Author })
    /** Shows what the server will work out by itself. The fields are never sent. */
    | { action: 'expect'; fields?: Fields }
    | Deletion
  );

export interface MergeRules extends Pick<Collection, 'together' | 'resolve'> {
  fields: string[];
  defaults: Fields;
}

export const rulesOf = memoize((name: CollectionName): MergeRules => ({
  ...pick(collections[name], ['together', 'resolve']),
  fields: fieldNamesOf(name),
  defaults: defaultsOf(name),
}));

/** `isEqual`, which is slow on the plain values that most fields hold. */
export const isSame = (a: unknown, b: unknown) => a === b || (!!a && typeof a === 'object' && isEqual(a, b));

export const groupOf = ({ together }: MergeRules, field: string) =>
  together?.find((group) => group.includes(field)) ?? [field];

/** The update that takes what the phone shows to `wanted`, or nothing if they are the same. */
export function updateFor(
  rules: MergeRules,
  shown: Fields,
  { fields: wanted, implied = [], made }: Entry,
): Update | undefined {
  const changed = Object.keys(wanted).filter((field) => !isSame(wanted[field], shown[field]));
  if (changed.length === 0) return undefined;
  const sent = union(
    changed,
    changed.flatMap((field) => groupOf(rules, field)),
  );
  return {
    action: 'update',
    fields: pick({ ...shown, ...wanted }, sent),
    was: pick(shown, rules.resolve ? rules.fields : sent),
    implied: difference(sent, difference(changed, implied)),
    made,
  };
}
