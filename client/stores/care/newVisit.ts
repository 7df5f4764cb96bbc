import { dayOfEvent, kindOf, scheduleAt, WHO, type CareEvent } from '@licol/domain/care/careEvent';
import type { VisitForm } from '@licol/domain/care/forms';
import { fold } from '@licol/domain/common/text';
import { compact, uniq } from 'es-toolkit/array';
import { omit, omitBy } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import type { Batch } from '../sync/records';
import { finishEvents, routineDoneId } from './markDone';
import { choosePractitioner, type BookSources } from './practitioners';
import { withdrawSteps } from './pregnancy';
import { newSharedId, type Sources } from './sources';
import { changingVisits, type EventChanges, type VisitBatch } from './visitBatch';
import { detailsFor } from './visitFields';
import { eventsOfVisit } from './visitMembers';

/** A booking that care logged as done may be, or may not: only the rider knows. */
export function similarBooking(
  { records, devices }: Sources,
  { status, horseIds, kind, title, day }: VisitForm,
) {
  if (status !== 'done') return undefined;
  return horseIds
    .flatMap((horseId) => records.where('careEvents', 'horseId', horseId))
    .find(
      (event) =>
        event.status === 'planned' &&
        kindOf(event) === kind &&
        (!title || !event.title || fold(title) === fold(event.title)) &&
        dayOfEvent(event, devices.clock.zone()) === day,
    );
}

const sharedCostIn = ({ isCostShared, horseIds, cost }: VisitForm) =>
  isCostShared && horseIds.length > 1 ? cost : null;

/** What the form leaves blank stays as it was booked, and horses that it does not name stay booked. */
function completeBooking(
  care: VisitBatch,
  booking: CareEvent,
  form: VisitForm,
  fieldsFor: (horseId: string) => EventChanges,
) {
  const shown = eventsOfVisit(care.records, booking);
  const seen = shown.filter(({ horseId }) => form.horseIds.includes(horseId));
  const outcome = {
    day: form.day,
    seenIds: seen.map(({ id }) => id),
    ...(form.cost && { sharedCost: sharedCostIn(form) }),
  };
  function detailsOf({ horseId, notes, diseases, practitionerName }: CareEvent) {
    const fields = fieldsFor(horseId);
    const keepsPractitioner = form.practitionerName === null && practitionerName;
    return {
      ...omitBy(
        omit(fields, ['reminderMinutes', 'extraReminderMinutes', ...(keepsPractitioner ? WHO : [])]),
        isNull,
      ),
      diseases: fields.diseases?.length ? fields.diseases : diseases,
      notes: uniq(compact([notes, form.notes])).join('\n') || null,
    };
  }
  return { visitId: finishEvents(care, shown, outcome, { othersWait: true, detailsOf }), seen };
}

interface Origin {
  /** The booking that the rider says this care was. */
  booking?: CareEvent;
  /** The rider came from the Done button of a routine. */
  isRoutine?: boolean;
}

/** Gives each horse its own event, and returns their ids. */
export function createVisit(
  batch: Batch,
  sources: BookSources,
  form: VisitForm,
  { booking, isRoutine }: Origin = {},
) {
  const { records, devices } = sources;
  const { horseIds, status, day } = form;
  const zone = devices.clock.zone();
  const time = form.allDay ? null : form.time;
  const sharedCost = sharedCostIn(form);
  const who = choosePractitioner(batch, sources, form);
  const fieldsFor = (horseId: string) => ({
    ...detailsFor(records, form, horseId),
    ...scheduleAt(day, time, zone),
    ...who,
    horseId,
    status,
    cost: sharedCost ? null : form.cost,
  });
  const isDone = status === 'done';
  const newIds = horseIds.map((horseId) =>
    isRoutine && isDone ? routineDoneId(sources, horseId, fieldsFor(horseId), day) : devices.system.newId(),
  );

  return changingVisits(batch, sources, (care) => {
    const completed = booking && completeBooking(care, booking, form, fieldsFor);
    const startVisit = () =>
      care.createVisit(
        { day, time, zone, sharedCost, isDone },
        newSharedId(sources, 'visits', 'new visit', ...[...newIds].sort()),
        { implied: ['time'] },
      );
    const visitId = completed?.visitId ?? (horseIds.length > 1 ? startVisit() : null);
    return horseIds.map((horseId, index) => {
      const booked = completed?.seen.find((event) => event.horseId === horseId);
      if (booked) return booked.id;
      const coveringId = isDone && form.kind === 'foaling' ? withdrawSteps(care, horseId, day) : null;
      return care.createEvent({ ...fieldsFor(horseId), visitId, coveringId }, newIds[index], {
        implied: ['scheduledAt', 'visitId', ...(form.practitionerName === null ? WHO : [])],
      });
    });
  });
}
