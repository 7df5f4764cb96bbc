import { omit, pick } from 'es-toolkit/object';
import { defaultsOf, anchorsOf, type CollectionName, type Fields } from '../records/collections';
import { groupOf, isSame, rulesOf } from '../records/edit';
import type { Stamped } from '../records/merge';
import { sharingOf } from './declarations';
import { hasRight, MEMBER_ROLES, type Right, type Role } from './roles';

export type Action = 'read' | 'create' | 'update' | 'delete';

export function rightToRead(name: CollectionName, record: Fields): Right {
  const { read = 'read', costsWhen } = sharingOf(name) ?? { read: 'own' };
  return costsWhen && record[costsWhen.field] === costsWhen.is ? 'costs' : read;
}

/** The one rule for what a role may do, on the server and on screens. With no record, it answers for anyone's. */
export function can(
  role: Role,
  name: CollectionName,
  action: Action,
  record: Fields = {},
  userId?: string | null,
): boolean {
  const sharing = sharingOf(name);
  if (!sharing) return role === 'owner';
  const { write, isCommon } = sharing;
  if (!hasRight(role, rightToRead(name, record))) return false;
  if (action === 'read') return true;
  if (action === 'create') return hasRight(role, sharing.create ?? write);
  if (action === 'delete' && name === 'horseMembers' && userId && record.userId === userId) return true;
  const needed = (action === 'delete' && sharing.delete) || write;
  const isTheirs = (!!userId && record.addedBy === userId) || (action === 'update' && isCommon);
  return hasRight(role, needed === 'log' && !isTheirs ? 'manage' : needed);
}

/** `can`, down to the fields that a write changes. Only an owner moves a record from what it hangs on. */
export function canWrite(
  role: Role,
  name: CollectionName,
  before: Fields | undefined,
  after: Fields,
  userId?: string | null,
): boolean {
  if (!before) return can(role, name, 'create', after);
  if (!can(role, name, 'update', before, userId) || !can(role, name, 'read', after)) return false;
  return [
    ...anchorsOf(name).map(({ field }) => [field, 'own'] as const),
    ...Object.entries(sharingOf(name)?.guarded ?? {}),
  ].every(([field, right]) => hasRight(role, right) || isSame(before[field], after[field]));
}

export const hiddenFields = (role: Role, name: CollectionName) =>
  Object.entries(sharingOf(name)?.hidden ?? {}).flatMap(([field, right]) =>
    hasRight(role, right) ? [] : field,
  );

/** Nothing for a field that is never hidden. */
export function membersWhoSee(name: CollectionName, field: string) {
  const right = sharingOf(name)?.hidden?.[field];
  return right && MEMBER_ROLES.filter((role) => hasRight(role, right));
}

/** Whether the fields give a cost that the role may not see. */
export const setsHiddenCost = (role: Role, name: CollectionName, fields: Fields) =>
  hiddenFields(role, name).some((field) => sharingOf(name)!.hidden![field] === 'costs' && !!fields[field]);

/** A role never writes what it cannot see, except that a hidden field is cleared when those it goes with change. */
export function withoutHidden(role: Role, name: CollectionName, fields: Fields, stored: Fields | undefined) {
  const hidden = hiddenFields(role, name);
  const isChanged = (field: string) =>
    field in fields && !hidden.includes(field) && !isSame(fields[field], stored?.[field]);
  const cleared = hidden.filter((field) => !stored || groupOf(rulesOf(name), field).some(isChanged));
  return { ...omit(fields, hidden), ...pick(defaultsOf(name), cleared) };
}

/** A record as a role sees it, if it does. A stamp would tell that a hidden value is there. */
export function seenAs<Values extends Fields>(role: Role, name: CollectionName, stored: Stamped<Values>) {
  if (role === 'owner') return stored;
  if (!can(role, name, 'read', stored.fields)) return undefined;
  const hidden = hiddenFields(role, name);
  return {
    fields: {
      ...stored.fields,
      ...pick(defaultsOf(name), hidden),
      ...(name === 'horses' && { sharedAs: role }),
    },
    stamps: omit(stored.stamps, hidden),
  } as Stamped<Values>;
}

/** One person's standing with one horse. */
export const accessAs = (role: Role, userId: string | null) => ({
  role,
  userId,
  has: (right: Right) => hasRight(role, right),
  can: (name: CollectionName, action: Action, record?: object) =>
    can(role, name, action, record as Fields | undefined, userId),
});

export type Access = ReturnType<typeof accessAs>;
