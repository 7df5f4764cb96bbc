import { z } from 'zod';
import { day, id, text, timeOfDay } from '../common/fields';
import { bilingual } from '../common/language';
import { daysAtMost, someHorses } from '../health/yardSheet';
import { termsSchema } from './member';

export const MOST_LINK_DAYS = 92;
export const MOST_LINK_HORSES = 50;

const TOO_LONG = bilingual(
  `A link lasts ${MOST_LINK_DAYS} days at most. For longer, invite this person.`,
  `Un lien dure ${MOST_LINK_DAYS} jours au plus. Au-delà, invitez cette personne.`,
);

/** Lets someone with no account look after some horses for some days. */
export const careLinkSchema = z
  .object({
    /** Signs what is done through the link. */
    name: text(1, 60),
    horseIds: someHorses.max(MOST_LINK_HORSES),
    firstDay: day,
    lastDay: day,
    zone: termsSchema.shape.zone,
  })
  .superRefine(daysAtMost(MOST_LINK_DAYS, TOO_LONG));

export type CareLinkTerms = z.output<typeof careLinkSchema>;
export type CareLink = CareLinkTerms & { id: string; url: string };

export const careLinkUrl = (serverUrl: string, token: string) => `${serverUrl}/care#${token}`;

export const linkTickSchema = z.object({
  treatmentId: id,
  day,
  time: timeOfDay,
  /** The amount that the page showed. */
  dose: z.string().nullish(),
  isGiven: z.boolean(),
});
export const linkNoteSchema = z.object({ horseId: id, notes: text(1, 2000) });

export type LinkTick = z.output<typeof linkTickSchema>;
export type LinkNote = z.output<typeof linkNoteSchema>;
