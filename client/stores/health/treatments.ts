import { dayOf, toInstant } from '@licol/domain/common/time';
import { clockTimeOf, clockTimeOn, type ClockTime } from '@licol/domain/health/clockTime';
import { endOfPast, phaseOn } from '@licol/domain/health/doses';
import { whileKept } from '@licol/domain/health/given';
import { regimenOf, stepOn, withSteps, type Treatment } from '@licol/domain/health/steps';
import type { Regimen, TreatmentRecord } from '@licol/domain/health/treatment';
import {
  draftOf,
  givesOtherwise,
  hasPast,
  type StepDraft,
  type TreatmentForm,
} from '@licol/domain/health/treatmentForm';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Clock } from '../../device/system';
import type { Batch, Records } from '../sync/records';
import { tickReaders } from './doses';

/** Records as every rule must read them: with their steps, and ended if their horse has left. */
export const asTreatments = (
  records: Records,
  saved: readonly TreatmentRecord[],
  horses = records.list('horses'),
  steps = records.list('treatmentSteps'),
) => {
  const byId = new Map(horses.map((horse) => [horse.id, horse]));
  const { ticksOf } = tickReaders(records);
  return withSteps(
    saved.map((record) => whileKept(record, byId.get(record.horseId), ticksOf)),
    steps,
  );
};

export const treatmentsIn = (records: Records, horseId?: string) =>
  asTreatments(
    records,
    horseId ? records.where('treatments', 'horseId', horseId) : records.list('treatments'),
  );

type StepChanges = Partial<Regimen & Pick<TreatmentRecord, 'trackedFrom'>>;

export function changeStep(batch: Batch, treatment: Treatment, stepId: string, changes: StepChanges) {
  batch.update(stepId === treatment.id ? 'treatments' : 'treatmentSteps', stepId, changes, {
    implied: ['trackedFrom'],
  });
}

const changesIn = (draft: Regimen, saved: Regimen) =>
  pickBy(regimenOf(draft), (value, field) => !isEqual(value, saved[field]));

export function createTreatments(records: Records, clock: Clock) {
  const today = () => dayOf(clock.now(), clock.zone());
  const tracked = (draft: Regimen) => ({ ...regimenOf(draft), trackedFrom: toInstant(clock.now()) });

  function addStep(batch: Batch, treatmentId: string, draft: StepDraft, startsAt: ClockTime, id?: string) {
    const step = { ...tracked(draft), treatmentId, startsAt };
    batch.create('treatmentSteps', step, id, { implied: ['trackedFrom'] });
  }

  /** Two phones that change the same step from the same time make one record, in which the later change wins. */
  function changeFrom(batch: Batch, treatmentId: string, draft: StepDraft, startsAt: ClockTime) {
    addStep(
      batch,
      treatmentId,
      draft,
      startsAt,
      records.derivedId('treatmentSteps', draft.stepId!, startsAt),
    );
  }

  function changeSteps(batch: Batch, shown: Treatment, { steps: drafts, correctsPast }: TreatmentForm) {
    const ticks = records.where('doses', 'treatmentId', shown.id);
    const pastEndsAt = endOfPast(shown, ticks, clock.now(), clock.zone());
    const startOf = ({ startsOn }: StepDraft) => (startsOn === today() ? pastEndsAt : clockTimeOn(startsOn!));
    const underWay = phaseOn(shown, today()) === 'current' && stepOn(shown, today());
    const keptIds = new Set([shown.id, ...drafts.map(({ stepId }) => stepId)]);

    for (const draft of drafts) {
      const step = shown.steps.find(({ id }) => id === draft.stepId);
      if (!step) {
        addStep(batch, shown.id, draft, startOf(draft));
        continue;
      }
      if (draft.startsOn !== draftOf(step).startsOn)
        batch.update('treatmentSteps', step.id, { startsAt: startOf(draft) });
      const changes = changesIn(draft, step);
      const isNews = givesOtherwise(draft, step);
      // A step that began after yesterday's last dose has no past, but a later time of day would give it one.
      const altersPast = hasPast(step, pastEndsAt) || ('times' in changes && step.startsAt < pastEndsAt);
      if (isNews && !altersPast)
        changeStep(batch, shown, step.id, { ...changes, trackedFrom: toInstant(clock.now()) });
      else if (isNews && step === underWay && !correctsPast) changeFrom(batch, shown.id, draft, pastEndsAt);
      else changeStep(batch, shown, step.id, changes);
    }
    for (const { id } of shown.steps) if (!keptIds.has(id)) batch.remove('treatmentSteps', id);
  }

  return {
    add: ({ steps: [first, ...later], ...fields }: TreatmentForm) =>
      records.save((batch) => {
        const id = batch.create('treatments', { ...fields, ...tracked(first!) });
        for (const draft of later) addStep(batch, id, draft, clockTimeOn(draft.startsOn!));
        return id;
      }),
    /** `shown` is the treatment as the form opened on it, so that only what the rider changed is written. */
    change: (shown: Treatment, form: TreatmentForm, edited: Partial<TreatmentForm>) =>
      records.save((batch) => {
        const resumes = shown.stoppedAt && form.lastDay !== shown.lastDay;
        const fields = omit(edited, ['steps', 'correctsPast']);
        batch.update('treatments', shown.id, { ...fields, ...(resumes && { stoppedAt: null }) });
        changeSteps(batch, shown, form);
      }),
    /** Sent at once. It writes no dose, so it cannot undo another phone's tick. Resolves to the function that resumes. */
    async stop({ id, lastDay }: Treatment) {
      await records.update('treatments', id, {
        lastDay: today(),
        stoppedAt: clockTimeOf(clock.now(), clock.zone()),
      });
      return () => records.update('treatments', id, { lastDay, stoppedAt: null });
    },
    remove: ({ id }: Treatment) => records.remove('treatments', id),
  };
}
