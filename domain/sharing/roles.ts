import { bilingual } from '../common/language';

export const MEMBER_ROLES = ['partner', 'carer', 'viewer'] as const;

export type MemberRole = (typeof MEMBER_ROLES)[number];
export type Role = 'owner' | MemberRole;

/**
 * `log` ticks, books and notes. `manage` changes the horse, its plans and other people's entries.
 * No role has `server`: it marks what only the server writes.
 */
export type Right = 'read' | 'log' | 'manage' | 'costs' | 'own' | 'server';

export const RIGHTS: Record<Role, readonly Right[]> = {
  owner: ['read', 'log', 'manage', 'costs', 'own'],
  partner: ['read', 'log', 'manage', 'costs'],
  carer: ['read', 'log'],
  viewer: ['read'],
};

export const hasRight = (role: Role, right: Right) => RIGHTS[role].includes(right);

export const outranks = (role: Role, other: Role) => RIGHTS[role].some((right) => !hasRight(other, right));

export const BEYOND_ROLE = bilingual(
  'Your role for this horse does not allow this change.',
  'Votre rôle auprès de ce cheval ne permet pas cette modification.',
);
