import { dayOfEvent, timeOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { leaving } from '@licol/domain/care/costGroups';
import { shownCare } from '@licol/domain/care/log';
import { totalCost, visitKey } from '@licol/domain/care/visit';
import { difference, sortBy } from 'es-toolkit/array';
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

/** The cost that these events share, if they do, as far as this phone sees the horses that share it. */
export function sharedCostOf(records: Records, [first]: readonly CareEvent[]) {
  if (!first?.cost || !first.visitId || shownCare([first], records.list('horses')).length === 0) return null;
  const group = records
    .where('careEvents', 'visitId', first.visitId)
    .filter(({ costGroupId }) => costGroupId && costGroupId === first.costGroupId);
  return records.get('visits', first.visitId)?.sharedCost ?? totalCost(group);
}

/** A share that someone gave it meanwhile is not lost: it stands, and goes to the others in turn. */
export function leaveVisit(care: VisitBatch, eventId: string, changes: EventChanges = {}) {
  const event = care.eventOf(eventId)!;
  const visit = care.visitOf(event.visitId);
  const hasShare = !!(visit?.sharedCost ?? event.costGroupId);
  care.updateEvent(eventId, { ...changes, ...(visit && leaving(event, hasShare)) }, { implied: ['cost'] });
}

/** Each keeps its share as its own cost. */
export function leaveCostGroup(care: VisitBatch, events: readonly CareEvent[]) {
  for (const { id } of events) care.updateEvent(id, { costGroupId: null }, { implied: true });
}

function visitAt(care: VisitBatch, event: CareEvent) {
  const zone = care.devices.clock.zone();
  return {
    day: dayOfEvent(event, zone),
    time: timeOfEvent(event, zone),
    zone,
    isDone: event.status === 'done',
  };
}

/** Gives some events a visit of their own, at the time that they have. Two phones that do so make one record. */
export function startVisitFor(care: VisitBatch, events: readonly CareEvent[]) {
  const first = events[0]!;
  const ids = events.map(({ id }) => id);
  const visitId = care.createVisit(
    visitAt(care, first),
    care.records.derivedId('visits', 'visit', first.visitId ?? '', ...[...ids].sort()),
    { implied: true },
  );
  for (const id of ids) care.updateEvent(id, { visitId }, { implied: true });
  return visitId;
}

interface Purpose {
  isMove?: boolean;
  endsSharing?: boolean;
  leavingIds?: readonly string[];
}

/**
 * The id of a visit that stands for the events shown with this one, so that changing it changes only them. One horse's
 * event, or events that only share a `visitId`, get their record here, at their first change.
 *
 * Unless they move, events stay with those that share their cost, or may do so out of this phone's sight.
 */
export function openVisit(
  care: VisitBatch,
  event: CareEvent,
  { isMove, endsSharing, leavingIds = [] }: Purpose = {},
) {
  const { records } = care;
  const current = records.get('careEvents', event.id) ?? event;
  const { visitId, costGroupId, horseId } = current;
  const shown = eventsOfVisit(records, current);
  const visit = care.visitOf(visitId);
  const others = visitId
    ? care.membersOf(visitId).filter(({ id }) => !shown.some((each) => each.id === id))
    : [];
  const shownElsewhere = shownCare(others, records.list('horses'));
  const mayShare = (current.cost && costGroupId) || records.isOthersHorse(horseId);
  const stays = !isMove && mayShare && shownElsewhere.every((other) => other.costGroupId === costGroupId);

  // The server settles after each edit, and would hand a leaving horse's share to those that stay.
  if (endsSharing && visit && shownElsewhere.length === 0) care.updateVisit(visit.id, { sharedCost: null });
  if (endsSharing) leaveCostGroup(care, shown);
  if (visitId && !visit && stays) return care.assumeVisit(visitAt(care, current), visitId);
  // It takes a member's horses one by one, so those that leave go first, while there is someone to take their share.
  if (!visit || (shownElsewhere.length > 0 && !stays))
    return startVisitFor(care, sortBy(shown, [({ id }) => !leavingIds.includes(id)]));
  for (const archived of difference(others, shownElsewhere)) leaveVisit(care, archived.id);
  return visit.id;
}
