import { sumBy } from 'es-toolkit/math';
import { Info } from 'luxon';
import { z } from 'zod';
import { amount, day, optional, text, timeOfDay } from '../common/fields';
import { bilingual } from '../common/language';
import { fromCents, partOf, toCents } from '../common/money';
import type { Day } from '../common/time';
import { dayOfEvent, type CareEvent, type Schedule } from './careEvent';

const timeZone = text(1, 60).refine(
  (name) => Info.normalizeZone(name).isValid,
  bilingual('Give a time zone such as Europe/Paris.', 'Indiquez un fuseau horaire comme Europe/Paris.'),
);

/**
 * What the horses of a visit have in common. Its horses are those whose events name it.
 * The day and the time are apart, so that two phones can each change one.
 */
export const visitSchema = z.object({
  day,
  /** Null for all day. */
  time: optional(timeOfDay),
  zone: timeZone,
  sharedCost: optional(amount),
  isDone: z.boolean().default(false),
});

export type VisitRecord = z.output<typeof visitSchema> & { id: string };

/** One practitioner's call, with an event for each horse. `lead` is the same event on every phone. */
export interface Visit {
  lead: CareEvent;
  events: CareEvent[];
}

/** A horse that was moved to another time, or not seen, has left the visit. */
export const visitKey = ({ id, visitId, type, scheduledAt, status }: CareEvent) =>
  visitId ? `${visitId} ${type} ${scheduledAt} ${status}` : id;

const soonestFirst = ({ lead: a }: Visit, { lead: b }: Visit) =>
  (a.scheduledAt === b.scheduledAt ? a.id < b.id : a.scheduledAt < b.scheduledAt) ? -1 : 1;

/** Soonest first. An event for one horse is a visit of its own. */
export function groupVisits(events: readonly CareEvent[]): Visit[] {
  const visits = new Map<string, Visit>();
  for (const event of events) {
    const key = visitKey(event);
    const visit = visits.get(key) ?? { lead: event, events: [] };
    visit.events.push(event);
    if (event.id < visit.lead.id) visit.lead = event;
    visits.set(key, visit);
  }
  return [...visits.values()].sort(soonestFirst);
}

/** Before its day, a visit is still to come for the horses that were not seen. */
export const keepsBooking = (booked: Schedule, doneOn: Day, zone: string) =>
  doneOn < dayOfEvent(booked, zone);

/** The shares add up to the total exactly: the first ones take the odd cents. */
export function shareCost(total: string, horses: number): string[] {
  const cents = toCents(total);
  return Array.from({ length: horses }, (_, index) => fromCents(partOf(cents, horses, index)));
}

/** Null when no cost was given. */
export const totalCost = (events: readonly Pick<CareEvent, 'cost'>[]) =>
  events.some(({ cost }) => cost) ? fromCents(sumBy(events, ({ cost }) => toCents(cost ?? '0'))) : null;
