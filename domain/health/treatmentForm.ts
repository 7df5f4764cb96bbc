import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { day, id, optional, timeOfDay } from '../common/fields';
import { bilingual } from '../common/language';
import { NOT_YET, REQUIRED } from '../common/validation';
import { clockTimeOn, dayAt, type ClockTime } from './clockTime';
import { doseCount } from './doses';
import { regimenOf, withSteps, type Step } from './steps';
import { checkDays, checkRegimen, regimenSchema, treatmentSchema, type Regimen } from './treatment';

const STEP_TOO_SOON = bilingual(
  'Choose a day after the step before it begins.',
  'Choisissez un jour après le début de l’étape précédente.',
);
const STEP_TOO_LATE = bilingual(
  'This is after the treatment’s last day.',
  'Cette date dépasse le dernier jour du traitement.',
);

const stepDraftSchema = regimenSchema.extend({
  /** Null until it is saved. */
  stepId: optional(id),
  /** The first step begins with the treatment. */
  startsOn: optional(day),
});

export type StepDraft = z.output<typeof stepDraftSchema>;

export const treatmentFormSchema = treatmentSchema
  .omit({ dose: true, times: true, schedule: true, stockPerDose: true, trackedFrom: true })
  .extend({
    steps: z.array(stepDraftSchema).min(1),
    /** Whether a change to the step under way mends a mistake, and so applies to its past too. */
    correctsPast: z.boolean().default(false),
  })
  .superRefine((treatment, context) => {
    const refuse = (path: (string | number)[], message: string | false | null | undefined) =>
      message && context.addIssue({ code: 'custom', path, message });
    refuse(['lastDay'], checkDays(treatment)?.lastDay);
    let before = treatment.firstDay;
    for (const [index, step] of treatment.steps.entries()) {
      refuse(['steps', index, 'times'], checkRegimen(step)?.times);
      if (index === 0) continue;
      const { startsOn, stepId } = step;
      // A change made in the course of a day shares that day with the step before it.
      const isTooSoon = startsOn && (stepId ? startsOn < before : startsOn <= before);
      const isTooLate = startsOn && treatment.lastDay && startsOn > treatment.lastDay;
      refuse(
        ['steps', index, 'startsOn'],
        (!startsOn && REQUIRED) || (isTooSoon && STEP_TOO_SOON) || (isTooLate && STEP_TOO_LATE),
      );
      before = startsOn ?? before;
    }
  });

export type TreatmentFormInput = z.input<typeof treatmentFormSchema>;
export type TreatmentForm = z.output<typeof treatmentFormSchema>;

export const draftOf = (step: Step): StepDraft => ({
  ...regimenOf(step),
  stepId: step.id,
  startsOn: dayAt(step.startsAt),
});

/** Whether the horse would get something else, which what a dose takes from the stock does not change. */
export const givesOtherwise = (a: Regimen, b: Regimen) =>
  !isEqual({ ...regimenOf(a), stockPerDose: null }, { ...regimenOf(b), stockPerDose: null });

export const hasPast = ({ startsAt, firstDay }: Step, pastEndsAt: ClockTime) =>
  startsAt < pastEndsAt && clockTimeOn(firstDay) < pastEndsAt;

/** How many doses a form describes as it stands. Null when it has no end, or cannot be read yet. */
export function plannedDoseCount(
  typed: Pick<TreatmentFormInput, 'horseId' | 'firstDay' | 'lastDay' | 'steps'>,
) {
  const { data } = treatmentFormSchema.safeParse({ ...typed, product: '-' });
  if (!data) return null;
  const [first, ...later] = data.steps.map((draft, index) => ({
    ...draft,
    id: String(index),
    treatmentId: '0',
    horseId: data.horseId,
    createdAt: '',
    trackedFrom: null,
    startsAt: clockTimeOn(draft.startsOn ?? data.firstDay),
  }));
  return doseCount(withSteps([{ ...data, ...first! }], later)[0]!);
}

export const givenDoseSchema = (now: ClockTime) =>
  z
    .object({ day, time: timeOfDay })
    .refine((when) => clockTimeOn(when.day, when.time) <= now, { path: ['time'], message: NOT_YET });
