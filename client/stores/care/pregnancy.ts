import { allDayAt, careOfKind, dayOfEvent, kindOf, type CareEvent } from '@licol/domain/care/careEvent';
import type { CoveringForm } from '@licol/domain/care/forms';
import { pregnancyOf, PREGNANCY_STEPS, stepIdParts, withdrawnAfter } from '@licol/domain/care/pregnancy';
import { DAY, MINUTE, type Day } from '@licol/domain/common/time';
import { sortBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Batch, Records } from '../sync/records';
import { usualPractitioner } from './practitioners';
import { newSharedId, type Sources } from './sources';
import { changingVisits, type VisitBatch } from './visitBatch';
import { startVisitFor } from './visitMembers';

/** Nobody has called the vet yet, so the first reminder leaves a week for that. */
const STEP_REMINDERS = { reminderMinutes: DAY / MINUTE, extraReminderMinutes: [(7 * DAY) / MINUTE] };

const onDay = (day: Day) => ({ allDay: true, scheduledAt: allDayAt(day) });

const stepId = (records: Records, coveringId: string, key: string) =>
  records.derivedId('careEvents', ...stepIdParts(coveringId, key));

/** The event of each of `PREGNANCY_STEPS`, where it has one. A copy under another id, as after a sale, is known by its care. */
export function stepEventsOf(records: Records, coveringId: string) {
  const byId = PREGNANCY_STEPS.map(({ key }) => records.get('careEvents', stepId(records, coveringId, key)));
  const copies = new Set(
    sortBy(
      records.where('careEvents', 'coveringId', coveringId).filter((event) => !byId.includes(event)),
      ['scheduledAt'],
    ),
  );
  return PREGNANCY_STEPS.map(({ care }, index) => {
    const event =
      byId[index] ??
      [...copies].find((copy) => kindOf(copy) === kindOf(care) && isEqual(copy.diseases, care.diseases));
    if (event) copies.delete(event);
    return event;
  });
}

/** Someone who may not delete it cancels it. */
const dropStep = (care: VisitBatch, step: CareEvent) =>
  care.records.accessTo(step.horseId).can('careEvents', 'delete', step)
    ? care.removeEvent(step.id)
    : care.updateEvent(step.id, { status: 'cancelled' });

/** Ends the pregnancy that was under way on `day`, if any, and returns its covering's id. */
export function withdrawSteps(care: VisitBatch, mareId: string, day: Day) {
  const zone = care.devices.clock.zone();
  const events = care.records.where('careEvents', 'horseId', mareId);
  const pregnancy = pregnancyOf(events, zone);
  if (!pregnancy || pregnancy.coveredOn > day) return undefined;
  for (const step of withdrawnAfter(day, pregnancy.covering.id, events, zone)) {
    if (care.eventOf(step.id)?.status === 'planned') dropStep(care, step);
  }
  return pregnancy.covering.id;
}

export function logFoundEmpty(care: VisitBatch, horseId: string, day: Day) {
  const coveringId = withdrawSteps(care, horseId, day);
  care.createEvent(
    { ...careOfKind('found_empty'), ...onDay(day), horseId, coveringId, status: 'done' },
    newSharedId(care, 'careEvents', 'found empty', horseId, day),
  );
}

export const markEmpty = (batch: Batch, sources: Sources, horseId: string, day: Day) =>
  changingVisits(batch, sources, (care) => logFoundEmpty(care, horseId, day));

/** Other horses that were added to the step keep their day. */
function moveStep(care: VisitBatch, step: CareEvent, day: Day) {
  if (dayOfEvent(step, care.devices.clock.zone()) === day) return;
  const visit = care.visitOf(step.visitId);
  const isAlone = visit && care.membersOf(visit.id).length === 1;
  care.updateVisit(isAlone ? visit.id : startVisitFor(care, [step]), { day });
}

interface CoveringEdit {
  covering: CareEvent;
  /** The form as it opened. */
  shown: Pick<CoveringForm, 'steps'>;
  changes: Partial<CoveringForm>;
}

/** A new covering withdraws what was still planned for the one before. */
export function saveCovering(
  batch: Batch,
  sources: Sources,
  horseId: string,
  form: CoveringForm,
  edit?: CoveringEdit,
) {
  const { records } = sources;
  const { day, notes, cost, steps } = form;
  changingVisits(batch, sources, (care) => {
    const coveringId = edit?.covering.id ?? newSharedId(care, 'careEvents', 'covering', horseId, day);
    if (edit) {
      care.updateEvent(coveringId, {
        ...pick(edit.changes, ['notes', 'cost']),
        ...(edit.changes.day && onDay(day)),
      });
    } else {
      withdrawSteps(care, horseId, day);
      care.createEvent(
        { ...careOfKind('covering'), ...onDay(day), horseId, notes, cost, status: 'done' },
        coveringId,
      );
    }

    const stepEvents = stepEventsOf(records, coveringId);
    PREGNANCY_STEPS.forEach(({ key, care: planned }, index) => {
      const [step, shown] = [steps[index]!, edit?.shown.steps[index]];
      if (step.isWanted === shown?.isWanted && step.day === shown.day) return;
      const event = stepEvents[index];
      if (event?.status === 'done') return;
      if (!step.isWanted) return event?.status === 'planned' && dropStep(care, event);
      if (event) {
        care.updateEvent(event.id, { status: 'planned' });
        return moveStep(care, event, step.day!);
      }
      const vet = usualPractitioner(records, horseId, planned.type);
      const by = { practitionerId: vet?.id, practitionerName: vet?.name };
      care.createEvent(
        { ...planned, ...onDay(step.day!), ...STEP_REMINDERS, ...by, horseId, coveringId },
        stepId(records, coveringId, key),
      );
    });
  });
}
