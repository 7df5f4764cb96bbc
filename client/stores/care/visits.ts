import { dayOfEvent, scheduleAt, timeOfEvent, WHO, type CareEvent } from '@licol/domain/care/careEvent';
import { idAfterLeaving } from '@licol/domain/care/costGroups';
import type { VisitForm } from '@licol/domain/care/forms';
import { plannedFor } from '@licol/domain/care/pregnancy';
import { isDoneBy } from '@licol/domain/care/settleVisit';
import { pick } from 'es-toolkit/object';
import type { Batch } from '../sync/records';
import { choosePractitioner, type BookSources } from './practitioners';
import { newSharedId, type Sources } from './sources';
import { changingVisits, type EventChanges, type VisitBatch } from './visitBatch';
import { detailsChangedBy, detailsFor } from './visitFields';
import { leaveVisit, openVisit } from './visitMembers';

interface VisitEdit {
  /** Those that the form showed. */
  events: readonly CareEvent[];
  changes: Partial<VisitForm>;
}

const hasAny = (changes: Partial<VisitForm>, ...names: (keyof VisitForm)[]) =>
  names.some((name) => name in changes);

/** Only the half that the rider changed is written, unless the visit was booked in another zone. */
function moveVisit(care: VisitBatch, visitId: string, form: VisitForm, changes: Partial<VisitForm>) {
  const zone = care.devices.clock.zone();
  const visit = care.visitOf(visitId)!;
  const booked = scheduleAt(visit.day, visit.time, visit.zone);
  care.updateVisit(visitId, {
    zone,
    day: changes.day ?? dayOfEvent(booked, zone),
    time: hasAny(changes, 'time', 'allDay') ? (form.allDay ? null : form.time) : timeOfEvent(booked, zone),
  });
}

/** A horse that was taken off this visit gets its own event back. Two phones that add one horse make one event. */
function addHorse(
  care: VisitBatch,
  visitId: string,
  horseId: string,
  fields: EventChanges & Pick<CareEvent, 'type'>,
) {
  const former = care.records
    .where('careEvents', 'horseId', horseId)
    .find(
      (event) =>
        event.status !== 'done' && [visitId, idAfterLeaving(visitId, event.id)].includes(event.visitId!),
    );
  const { day, time, zone, sharedCost } = care.visitOf(visitId)!;
  if (former) {
    const kept = {
      notes: former.notes ?? fields.notes,
      cost: sharedCost || former.costGroupId ? former.cost : fields.cost,
    };
    care.updateEvent(former.id, { ...fields, ...kept, visitId });
    return former.id;
  }
  return care.createEvent(
    { ...fields, ...scheduleAt(day, time, zone), horseId, visitId },
    newSharedId(care, 'careEvents', 'joins', visitId, horseId),
    { implied: true },
  );
}

/** Returns the ids of the horses' events. A horse that is taken off the visit keeps its event, cancelled and apart. */
export function editVisit(
  batch: Batch,
  sources: BookSources,
  form: VisitForm,
  { events, changes }: VisitEdit,
) {
  const { records, devices } = sources;
  const first = events[0]!;
  const isDone = first.status === 'done';
  const isMoved = hasAny(changes, 'day', 'time', 'allDay');
  const isRepriced = hasAny(changes, 'cost', 'isCostShared');
  const sharedCost = form.isCostShared ? form.cost : null;
  const cost = sharedCost ? null : form.cost;
  const who = hasAny(changes, 'practitionerId', 'practitionerName')
    ? choosePractitioner(batch, sources, form)
    : pick(first, WHO);
  const own = {
    ...(isRepriced && !sharedCost && { cost }),
    ...(isMoved && isDone && scheduleAt(form.day, form.allDay ? null : form.time, devices.clock.zone())),
  };

  return changingVisits(batch, sources, (care) => {
    const wasShared = care.visitOf(first.visitId)?.sharedCost ?? first.costGroupId;
    const leavingIds = events.filter(({ horseId }) => !form.horseIds.includes(horseId)).map(({ id }) => id);
    const needsVisit = changes.horseIds || (isMoved && !isDone) || (isRepriced && (sharedCost || wasShared));
    const visitId = needsVisit
      ? openVisit(care, first, {
          isMove: isMoved && !isDone,
          endsSharing: isRepriced && !sharedCost,
          leavingIds,
        })
      : undefined;
    if (visitId && isMoved && !isDone) moveVisit(care, visitId, form, changes);
    if (visitId && isRepriced) care.updateVisit(visitId, { sharedCost });
    if (visitId && isRepriced && wasShared && form.isCostShared && !sharedCost)
      for (const { id } of care.membersOf(visitId)) care.updateEvent(id, { cost: null });

    const eventIds = form.horseIds.map((horseId) => {
      const details = { ...detailsFor(records, form, horseId), ...who };
      const event = events.find((each) => each.horseId === horseId);
      if (!event) return addHorse(care, visitId!, horseId, { ...details, cost, status: first.status });
      care.updateEvent(event.id, { ...pick(details, detailsChangedBy(changes)), ...own });
      return event.id;
    });
    for (const id of leavingIds) leaveVisit(care, id, { status: 'cancelled' });
    return eventIds;
  });
}

/** Cancels or restores the events shown. Care that was not done after all goes back to the time for which it was booked. */
export function setStatus(
  batch: Batch,
  sources: Sources,
  events: readonly CareEvent[],
  status: 'planned' | 'cancelled',
) {
  changingVisits(batch, sources, (care) => {
    for (const { id } of events) care.updateEvent(id, { status });
    const visit = care.visitOf(events[0]!.visitId);
    if (visit?.isDone)
      care.updateVisit(visit.id, { isDone: isDoneBy(visit, care.membersOf(visit.id)) }, { implied: true });
  });
}

/** What was still planned for a covering goes with it. */
export function removeEvents(batch: Batch, sources: Sources, events: readonly CareEvent[]) {
  changingVisits(batch, sources, (care) => {
    for (const event of events) {
      const steps = plannedFor(event.id, sources.records.where('careEvents', 'horseId', event.horseId));
      for (const { id } of [...steps, event]) care.removeEvent(id);
    }
  });
}
