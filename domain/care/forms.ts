import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { amount, day, id, optional, text, timeOfDay } from '../common/fields';
import { bilingual } from '../common/language';
import type { Day } from '../common/time';
import { NOT_YET } from '../common/validation';
import { careEventSchema } from './careEvent';
import { horseSchema } from './horse';
import { practitionerSchema } from './practitioner';
import { routineSchema } from './routine';

// Forms reuse their records' fields. They refuse the future to the day, since only the phone knows what day it is there.

const NO_HORSE = bilingual('Choose at least one horse.', 'Choisissez au moins un cheval.');

export const dayUpTo = (today: Day) => day.refine((value) => value <= today, NOT_YET);

export const horseFormSchema = (today: Day) =>
  horseSchema.extend({
    birthDate: optional(dayUpTo(today)),
    birthYear: horseSchema.shape.birthYear.refine((year) => !year || year <= parseInt(today, 10), NOT_YET),
  });

export const visitFormSchema = (today: Day) =>
  careEventSchema
    .pick({
      type: true,
      status: true,
      practitionerId: true,
      notes: true,
      cost: true,
      diseases: true,
      product: true,
      batch: true,
    })
    .extend({
      horseIds: z.array(id).min(1, NO_HORSE),
      day,
      time: timeOfDay,
      /** Null stands for the horses' usual practitioner, and an empty name for nobody. */
      practitionerName: text(0, 120).nullable(),
      leads: z.array(z.number()),
      isCostShared: z.boolean(),
    })
    .refine((visit) => visit.status !== 'done' || visit.day <= today, { error: NOT_YET, path: ['day'] });

/** Amounts that the form has hidden are dropped unchecked, so that no unseen error blocks the save. */
export function visitOutcomeSchema(today: Day) {
  const outcome = z.object({
    day: dayUpTo(today),
    seenIds: z.array(id).min(1, NO_HORSE),
    isCostShared: z.boolean(),
  });
  return outcome
    .extend({ sharedCost: z.string(), costs: z.record(z.string(), z.string().nullable()) })
    .transform((typed): unknown =>
      typed.isCostShared
        ? { ...typed, costs: {} }
        : { ...typed, sharedCost: null, costs: pick(typed.costs, typed.seenIds) },
    )
    .pipe(outcome.extend({ sharedCost: optional(amount), costs: z.record(id, optional(amount)) }));
}

export const routinesFormSchema = (today: Day) =>
  z.object({
    routines: z.array(
      routineSchema
        .pick({ kind: true, every: true, unit: true, active: true })
        .extend({ lastDoneOn: optional(dayUpTo(today)) }),
    ),
  });

export const practitionerFormSchema = practitionerSchema.extend({ usualFor: z.array(id) });

export type VisitForm = z.output<ReturnType<typeof visitFormSchema>>;
export type VisitOutcome = z.output<ReturnType<typeof visitOutcomeSchema>>;
export type RoutineChoice = z.output<ReturnType<typeof routinesFormSchema>>['routines'][number];
export type PractitionerForm = z.output<typeof practitionerFormSchema>;
