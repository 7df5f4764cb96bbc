import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { amount, day, id, optional, text, timeOfDay } from '../common/fields';
import { bilingual } from '../common/language';
import type { Day } from '../common/time';
import { NOT_YET, REQUIRED, type FieldMessages } from '../common/validation';
import { CARE_KINDS, careEventSchema } from './careEvent';
import { horseSchema } from './horse';
import { practitionerSchema } from './practitioner';
import { routineFaults, routineSchema } from './routine';

// Forms reuse their records' fields. They refuse the future to the day, since only the phone knows what day it is there.

const NO_HORSE = bilingual('Choose at least one horse.', 'Choisissez au moins un cheval.');
const BEFORE_COVERING = bilingual('Choose a day after the covering.', 'Choisissez un jour après la saillie.');
const NOT_AHEAD = bilingual('Choose a day to come.', 'Choisissez un jour à venir.');

const reporting =
  <Values>(faultsOf: (values: Values) => FieldMessages | undefined) =>
  (values: Values, context: z.RefinementCtx) => {
    for (const [field, message] of Object.entries(faultsOf(values) ?? {}))
      context.addIssue({ code: 'custom', message, path: [field] });
  };

export const dayUpTo = (today: Day) => day.refine((value) => value <= today, NOT_YET);

export const horseFormSchema = (today: Day) =>
  horseSchema.extend({
    birthDate: optional(dayUpTo(today)),
    birthYear: horseSchema.shape.birthYear.refine((year) => !year || year <= parseInt(today, 10), NOT_YET),
  });

export const visitFormSchema = (today: Day) =>
  careEventSchema
    .pick({
      title: true,
      status: true,
      allDay: true,
      practitionerId: true,
      notes: true,
      cost: true,
      diseases: true,
      product: true,
      batch: true,
      eggsPerGram: true,
      episodeId: true,
    })
    .extend({
      kind: z.enum(CARE_KINDS),
      horseIds: z.array(id).min(1, NO_HORSE),
      day,
      time: optional(timeOfDay),
      /** Null stands for the horses' usual practitioner, and an empty name for nobody. */
      practitionerName: text(0, 120).nullable(),
      leads: z.array(z.number()),
      isCostShared: z.boolean(),
    })
    .refine((visit) => visit.status !== 'done' || visit.day <= today, { error: NOT_YET, path: ['day'] })
    .refine(({ allDay, time }) => allDay || time, { error: REQUIRED, path: ['time'] });

/** Values that the form has hidden are dropped unchecked, so that no unseen error blocks the save. */
export function visitOutcomeSchema(today: Day) {
  const { product, batch, eggsPerGram } = careEventSchema.shape;
  const typedByEvent = z.record(z.string(), z.string().nullable());
  const outcome = z.object({
    day: dayUpTo(today),
    seenIds: z.array(id).min(1, NO_HORSE),
    isCostShared: z.boolean(),
    product,
    batch,
    /** What a pregnancy scan found. */
    isEmpty: z.boolean().default(false),
  });
  return outcome
    .extend({ sharedCost: z.string(), costs: typedByEvent, eggs: typedByEvent.default({}) })
    .transform((typed): unknown => ({
      ...typed,
      eggs: pick(typed.eggs, typed.seenIds),
      ...(typed.isCostShared ? { costs: {} } : { sharedCost: null, costs: pick(typed.costs, typed.seenIds) }),
    }))
    .pipe(
      outcome.extend({
        sharedCost: optional(amount),
        costs: z.record(id, optional(amount)),
        eggs: z.record(id, eggsPerGram),
      }),
    );
}

export const routinesFormSchema = (today: Day) =>
  z.object({
    routines: z.array(
      routineSchema
        .pick({ kind: true, every: true, unit: true, active: true })
        .extend({ lastDoneOn: optional(dayUpTo(today)) })
        .superRefine(reporting(routineFaults)),
    ),
  });

export const routineFormSchema = (today: Day) =>
  routineSchema
    .pick({ kind: true, title: true, every: true, unit: true, fixedOn: true, pausedUntil: true })
    .extend({ isFixed: z.boolean(), isPaused: z.boolean(), lastDoneOn: optional(dayUpTo(today)) })
    .superRefine(reporting(routineFaults))
    .refine(({ isFixed, fixedOn }) => !isFixed || fixedOn, { error: REQUIRED, path: ['fixedOn'] })
    .refine(({ isPaused, pausedUntil }) => !isPaused || (pausedUntil && pausedUntil > today), {
      error: NOT_AHEAD,
      path: ['pausedUntil'],
    });

/** `steps` are in the order of `PREGNANCY_STEPS`. */
export const coveringFormSchema = (today: Day) =>
  careEventSchema
    .pick({ notes: true, cost: true })
    .extend({ day: dayUpTo(today), steps: z.array(z.object({ isWanted: z.boolean(), day: optional(day) })) })
    .superRefine((covering, context) =>
      covering.steps.forEach((step, index) => {
        if (step.isWanted && (step.day ?? '') <= covering.day)
          context.addIssue({ code: 'custom', message: BEFORE_COVERING, path: ['steps', index, 'day'] });
      }),
    );

export const practitionerFormSchema = practitionerSchema.extend({ usualFor: z.array(id) });

export type VisitForm = z.output<ReturnType<typeof visitFormSchema>>;
export type VisitOutcome = z.output<ReturnType<typeof visitOutcomeSchema>>;
export type RoutineChoice = z.output<ReturnType<typeof routinesFormSchema>>['routines'][number];
export type RoutineForm = z.output<ReturnType<typeof routineFormSchema>>;
export type CoveringForm = z.output<ReturnType<typeof coveringFormSchema>>;
export type PractitionerForm = z.output<typeof practitionerFormSchema>;
