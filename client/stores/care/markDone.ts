import {
  dayOfEvent,
  kindOf,
  scheduleAt,
  timeOfEvent,
  type CareEvent,
  type Schedule,
} from '@licol/domain/care/careEvent';
import type { VisitOutcome } from '@licol/domain/care/forms';
import { careFor, routinesMetBy, type Care } from '@licol/domain/care/routine';
import { keepsBooking } from '@licol/domain/care/visit';
import { fold } from '@licol/domain/common/text';
import { dayOf, toInstant, type Day } from '@licol/domain/common/time';
import { partition } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import type { Batch } from '../sync/records';
import { usualPractitioner } from './practitioners';
import { logFoundEmpty, withdrawSteps } from './pregnancy';
import { newSharedId, type Sources } from './sources';
import { changingVisits, type EventChanges, type VisitBatch } from './visitBatch';
import {
  eventsOfVisit,
  leaveCostGroup,
  leaveVisit,
  openVisit,
  sharedCostOf,
  startVisitFor,
} from './visitMembers';

/** With no word on the cost or the details, they stay as they were booked. */
export type Outcome = Pick<VisitOutcome, 'day' | 'seenIds'> & Partial<VisitOutcome>;

const todayAt = ({ devices: { clock } }: Sources) => dayOf(clock.now(), clock.zone());

/** At the booked time of that day. Care that is done before its time was done now. */
function doneAt({ devices: { clock } }: Sources, booked: Schedule, day: Day): Schedule {
  const zone = clock.zone();
  const { scheduledAt, allDay } =
    day === dayOfEvent(booked, zone) ? booked : scheduleAt(day, timeOfEvent(booked, zone), zone);
  const now = toInstant(clock.now());
  return { allDay, scheduledAt: allDay || scheduledAt < now ? scheduledAt : now };
}

/** The seen horses go their own way. A shared cost goes with them only when they are said to have paid all of it. */
function splitOffSeen(care: VisitBatch, seen: CareEvent[], waiting: CareEvent[], paid?: string | null) {
  const visit = care.visitOf(seen[0]!.visitId);
  if (paid && paid === sharedCostOf(care.records, seen)) {
    if (visit) care.updateVisit(visit.id, { sharedCost: null });
    for (const { id } of waiting) care.updateEvent(id, { cost: null, costGroupId: null });
  }
  if (paid === null) leaveCostGroup(care, seen);
  return startVisitFor(care, seen);
}

/** Returns the visit of the horses that were seen. `detailsOf` gives more fields for each one's event. */
export function finishEvents(
  care: VisitBatch,
  shown: readonly CareEvent[],
  { day, seenIds, isCostShared, sharedCost, costs, eggs, product, batch, isEmpty }: Outcome,
  { othersWait = false, detailsOf = (_: CareEvent): EventChanges => ({}) } = {},
) {
  const [seen, missed] = partition(shown, ({ id }) => seenIds.includes(id));
  const isEarly = keepsBooking(seen[0]!, day, care.devices.clock.zone());
  const isSplit = missed.length > 0 && (othersWait || isEarly);
  // The form of one horse does not ask whether its cost is shared.
  const mayShareUnseen = shown.length === 1 && care.records.isOthersHorse(seen[0]!.horseId);
  const visitId = isSplit
    ? splitOffSeen(care, seen, missed, sharedCost)
    : openVisit(care, seen[0]!, {
        isMove: isEarly,
        endsSharing: sharedCost === null && !mayShareUnseen,
        leavingIds: missed.map(({ id }) => id),
      });
  const isRepriced = sharedCost !== undefined && (isSplit || sharedCost !== sharedCostOf(care.records, seen));
  care.updateVisit(visitId, { isDone: true, ...(isRepriced && { sharedCost }) });

  // First, in case someone else has marked the others done at another time, which takes them out of the visit.
  if (!isSplit) for (const { id } of missed) leaveVisit(care, id, { status: 'cancelled' });
  const schedule = doneAt(care, seen[0]!, day);
  for (const event of seen) {
    const typed = {
      cost: isCostShared ? undefined : costs?.[event.id],
      eggsPerGram: eggs?.[event.id],
      product,
      batch,
    };
    // A value left as it was shown must not erase one that another phone has given since.
    const changed = pickBy(typed, (value, field) => value !== undefined && value !== event[field]);
    care.updateEvent(
      event.id,
      { status: 'done', ...schedule, ...changed, ...detailsOf(event) },
      {
        implied: ['scheduledAt', 'allDay'],
      },
    );
    if (event.subtype === 'foaling') withdrawSteps(care, event.horseId, day);
    if (event.subtype === 'scan' && isEmpty) logFoundEmpty(care, event.horseId, day);
  }
  return visitId;
}

/** A horse that was not seen on the day has its event cancelled, so its routine stays due. */
export function finishVisit(batch: Batch, sources: Sources, shown: readonly CareEvent[], outcome: Outcome) {
  changingVisits(batch, sources, (care) => finishEvents(care, shown, outcome));
}

/** An event that is gone or no longer planned is left alone. */
function markAsBooked(batch: Batch, sources: Sources, eventId: string, isSeen: (id: string) => boolean) {
  const event = sources.records.get('careEvents', eventId);
  if (event?.status !== 'planned') return;
  const shown = eventsOfVisit(sources.records, event);
  const day = [dayOfEvent(event, sources.devices.clock.zone()), todayAt(sources)].sort()[0]!;
  const seenIds = shown.map(({ id }) => id).filter(isSeen);
  changingVisits(batch, sources, (care) => finishEvents(care, shown, { day, seenIds }, { othersWait: true }));
}

/** For every horse of the event's visit. */
export const markVisitDone = (batch: Batch, sources: Sources, eventId: string) =>
  markAsBooked(batch, sources, eventId, () => true);

/** For the event's horse alone: the others stay booked. */
export const markHorseSeen = (batch: Batch, sources: Sources, eventId: string) =>
  markAsBooked(batch, sources, eventId, (id) => id === eventId);

/** Two phones that mark the same routine done on one day make one event. */
export const routineDoneId = (sources: Sources, horseId: string, care: Care, day: Day) =>
  newSharedId(
    sources,
    'careEvents',
    'routine done',
    horseId,
    kindOf(care),
    ...[...care.diseases].sort(),
    fold(care.title ?? ''),
    day,
  );

/** Completes this horse's booking of today, or else logs the care as done now. Twice in a day counts once. */
export function markRoutineDone(batch: Batch, sources: Sources, routineId: string) {
  const { records, devices } = sources;
  const routine = records.get('routines', routineId);
  if (!routine) return;
  const { horseId, kind, title } = routine;
  const today = todayAt(sources);
  const running = records.where('routines', 'horseId', horseId).filter(({ active }) => active);
  const todays = records
    .where('careEvents', 'horseId', horseId)
    .filter((event) => event.status !== 'cancelled' && routinesMetBy(event, running).includes(routine))
    .filter((event) => dayOfEvent(event, devices.clock.zone()) === today);
  if (todays.some(({ status }) => status === 'done')) return;
  if (todays[0]) return markHorseSeen(batch, sources, todays[0].id);

  const given = careFor(kind, title);
  const practitioner = usualPractitioner(records, horseId, given.type);
  const event = {
    ...given,
    horseId,
    status: 'done' as const,
    scheduledAt: toInstant(devices.clock.now()),
    practitionerId: practitioner?.id,
    practitionerName: practitioner?.name,
  };
  batch.create('careEvents', event, routineDoneId(sources, horseId, given, today), { implied: true });
}
