import { dayOfEvent, timeOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { shownCare } from '@licol/domain/care/log';
import { visitKey } from '@licol/domain/care/visit';
import { derivedId } from '@licol/domain/common/derivedId';
import type { Records } from '../sync/records';
import type { EventChanges, VisitBatch } from './visitBatch';

/** The events that are shown as one visit with this one. An archived horse has left the visits still to come. */
export function eventsOfVisit(records: Records, event: CareEvent): CareEvent[] {
  if (!event.visitId) return [event];
  const mayLog = ({ horseId }: CareEvent) => records.accessTo(horseId).has('log');
  const events = shownCare(
    records.where('careEvents', 'visitId', event.visitId),
    records.list('horses'),
  ).filter((each) => visitKey(each) === visitKey(event) && mayLog(each) === mayLog(event));
  return events.some(({ id }) => id === event.id) ? events : [event];
}

/** The cost that these events share between them, if they do. */
export function sharedCostOf(records: Records, [first]: readonly CareEvent[]) {
  const isSharing = first?.cost && shownCare([first], records.list('horses')).length > 0;
  return (isSharing && records.get('visits', first.visitId)?.sharedCost) || null;
}

/** It tells where the event came from, so that ticking its horse again brings that same event back. */
export const idAfterLeaving = (visitId: string, eventId: string) => derivedId('left', visitId, eventId);

/** The horse's share goes to those that stay. */
export function leaveVisit(care: VisitBatch, eventId: string, changes: EventChanges = {}) {
  const visit = care.visitOf(care.eventOf(eventId)?.visitId ?? null);
  const leaving = visit && {
    visitId: idAfterLeaving(visit.id, eventId),
    ...(visit.sharedCost && { cost: null }),
  };
  care.updateEvent(eventId, { ...changes, ...leaving });
}

/** Gives some events a visit of their own, at the time that they have. Two phones that do so make one record. */
export function startVisitFor(care: VisitBatch, events: readonly CareEvent[]) {
  const first = events[0]!;
  const zone = care.devices.clock.zone();
  const ids = events.map(({ id }) => id).sort();
  const visitId = care.createVisit(
    { day: dayOfEvent(first, zone), time: timeOfEvent(first, zone), zone, isDone: first.status === 'done' },
    care.records.derivedId('visits', 'visit', first.visitId ?? '', ...ids),
    { implied: true },
  );
  for (const id of ids) care.updateEvent(id, { visitId }, { implied: true });
  return visitId;
}

/**
 * The id of a visit record that stands for the events shown with this one and for no other, so that changing it changes
 * only them. One horse's event, or events that only share a `visitId`, get their record here, at their first change.
 */
export function openVisit(care: VisitBatch, event: CareEvent, { endsSharing = false } = {}) {
  const { records } = care;
  const current = records.get('careEvents', event.id) ?? event;
  const shown = eventsOfVisit(records, current);
  const visit = care.visitOf(current.visitId);
  const others = visit
    ? care.membersOf(visit.id).filter(({ id }) => !shown.some((each) => each.id === id))
    : [];
  if (!visit || shownCare(others, records.list('horses')).length > 0) return startVisitFor(care, shown);
  // The server settles after each edit, and would hand a leaving horse's share to those that stay.
  if (endsSharing) care.updateVisit(visit.id, { sharedCost: null });
  for (const archived of others) leaveVisit(care, archived.id);
  return visit.id;
}
