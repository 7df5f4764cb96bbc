import { z } from 'zod';
import { day, id, optional, text } from '../common/fields';
import { bilingual } from '../common/language';
import { addToDay, momentAt, type Day } from '../common/time';
import { DEFAULT_ZONE, zoneName } from '../history/periods';
import { MEMBER_ROLES } from './roles';

export const MOST_MEMBERS_OF_HORSE = 50;

/** The code of the 404 for an edit to a horse that is no longer shared with its author. */
export const ACCESS_ENDED = 'access_ended';
export const NO_LONGER_SHARED = bilingual(
  'This horse is no longer shared with you, so this change was not saved. Tell its owner.',
  'Ce cheval n’est plus partagé avec vous\u00a0: cette modification n’a pas été enregistrée. Prévenez son propriétaire.',
);

/** The code of the 404 for a member's edit to something that the server has never held, or has lost to a restore. */
export const NOT_THERE_YET = 'not_there_yet';
export const WAITS_FOR_RECORD = bilingual(
  'The server does not have what this change rests on. It will be sent again as soon as that arrives.',
  'Le serveur n’a pas l’élément dont dépend cette modification. Elle sera renvoyée dès qu’il arrivera.',
);

export const termsSchema = z.object({
  role: z.enum(MEMBER_ROLES),
  /** Access ends with this day, as it is counted in `zone`. */
  lastDay: optional(day),
  zone: zoneName.default(DEFAULT_ZONE),
});

export const DAY_PASSED = bilingual('This day has passed.', 'Ce jour est déjà passé.');

export const termsFormSchema = (today: Day) =>
  z.object({
    role: termsSchema.shape.role,
    lastDay: optional(day.refine((last) => last >= today, DAY_PASSED)),
  });

export const horseMemberSchema = z.object({
  horseId: id,
  userId: id,
  displayName: text(1, 120),
  ownerName: text(1, 120),
  ...termsSchema.shape,
  /** Proves to a server that went back to a backup that this person had accepted. */
  consent: optional(text(1, 100)),
});

export type Terms = z.output<typeof termsSchema>;
export type HorseMember = z.output<typeof horseMemberSchema> & { id: string; createdAt: string };

type Period = Pick<Terms, 'lastDay' | 'zone'>;

export const accessEndsAt = ({ lastDay, zone }: Period) =>
  lastDay ? momentAt(addToDay(lastDay, { days: 1 }), '00:00', zone) : Infinity;

export const hasAccess = (member: Period, now: number) => now < accessEndsAt(member);
