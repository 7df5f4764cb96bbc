import { z } from 'zod';
import { amount, id, instant, optional, text, whole } from '../common/fields';
import { dayOf, localTime, momentAt, toInstant, type Day } from '../common/time';

export const CARE_TYPES = [
  'vet',
  'farrier',
  'osteopath',
  'dentist',
  'vaccination',
  'deworming',
  'other',
] as const;
export const CARE_SUBTYPES = ['egg_count', 'show', 'covering', 'scan', 'found_empty', 'foaling'] as const;
export const CARE_KINDS = [...CARE_TYPES, ...CARE_SUBTYPES] as const;
export const CARE_STATUSES = ['planned', 'done', 'cancelled'] as const;
export const DISEASES = ['influenza', 'ehv', 'tetanus', 'rabies', 'west_nile', 'strangles'] as const;

export type CareType = (typeof CARE_TYPES)[number];
export type CareSubtype = (typeof CARE_SUBTYPES)[number];
export type CareKind = (typeof CARE_KINDS)[number];
export type Disease = (typeof DISEASES)[number];

/** The reminders of an all-day event count back from this time. */
const ALL_DAY_START = '09:00';

const leadMinutes = whole(0, 366 * 24 * 60);

export const careTitle = text(1, 120);

export const careEventSchema = z.object({
  horseId: id,
  type: z.enum(CARE_TYPES),
  subtype: optional(z.enum(CARE_SUBTYPES)),
  title: optional(careTitle),
  scheduledAt: instant,
  /** Then the event has no hour, and its day is that of `scheduledAt` in UTC, wherever it is read. */
  allDay: z.boolean().default(false),
  status: z.enum(CARE_STATUSES).default('planned'),
  practitionerName: optional(text(1, 120)),
  practitionerId: optional(id),
  placeId: optional(text(1, 200)),
  notes: optional(text(1, 5000)),
  /** This horse's own cost, or its share of the visit's. */
  cost: optional(amount),
  /** Events that have the same one share the sum of their costs. */
  costGroupId: optional(id),
  reminderMinutes: optional(leadMinutes),
  extraReminderMinutes: z.array(leadMinutes).max(5).default([]),
  visitId: optional(id),
  diseases: z.array(z.enum(DISEASES)).max(DISEASES.length).default([]),
  product: optional(text(1, 120)),
  batch: optional(text(1, 60)),
  eggsPerGram: optional(whole(0, 100_000)),
  /** The covering for which this scan, vaccine or foaling was planned. */
  coveringId: optional(id),
  episodeId: optional(id),
});

export type CareEvent = z.output<typeof careEventSchema> & { id: string; createdAt: string };
export type Schedule = Pick<CareEvent, 'scheduledAt' | 'allDay'>;
type Typed = Pick<CareEvent, 'type' | 'subtype'>;

/** The fields that say who gave the care. */
export const WHO = ['practitionerId', 'practitionerName', 'placeId'] as const;

const isSubtype = (kind: CareKind): kind is CareSubtype => CARE_SUBTYPES.includes(kind as CareSubtype);

const typeOf = (subtype: CareSubtype) => (subtype === 'scan' ? 'vet' : 'other');

/** A subtype counts only under its own type, so that changing the type alone changes the kind. */
export const kindOf = ({ type, subtype }: Typed): CareKind =>
  subtype && typeOf(subtype) === type ? subtype : type;

/** An egg count is `other`, so that nothing that reads the type alone takes it for a worming. */
export const careOfKind = (kind: CareKind): Typed =>
  isSubtype(kind) ? { type: typeOf(kind), subtype: kind } : { type: kind, subtype: null };

/** The keeper's register wants the product of these. */
export const hasProduct = (kind: CareKind | undefined) => kind === 'vaccination' || kind === 'deworming';

/** Vets usually advise worming from about this count. */
export const WORMING_EGGS_PER_GRAM = 200;

/** How many minutes ahead each of an event's reminders comes. */
export const leadsOf = ({ reminderMinutes, extraReminderMinutes }: CareEvent) =>
  [reminderMinutes, ...extraReminderMinutes].filter((minutes) => minutes !== null);

/** Noon in UTC falls on the same day nearly everywhere, for readers that ignore `allDay`. */
export const allDayAt = (day: Day) => `${day}T12:00:00.000Z`;

/** With no time, it lasts all day. */
export const scheduleAt = (day: Day, time: string | null, zone: string): Schedule =>
  time
    ? { scheduledAt: toInstant(momentAt(day, time, zone)), allDay: false }
    : { scheduledAt: allDayAt(day), allDay: true };

export const dayOfEvent = ({ scheduledAt, allDay }: Schedule, zone: string): Day =>
  allDay ? scheduledAt.slice(0, 10) : dayOf(scheduledAt, zone);

export const timeOfEvent = ({ scheduledAt, allDay }: Schedule, zone: string) =>
  allDay ? null : localTime(scheduledAt, zone).time;

/** The moment from which its reminders count back. */
export const momentOfEvent = (event: Schedule, zone: string) =>
  event.allDay ? momentAt(dayOfEvent(event, zone), ALL_DAY_START, zone) : Date.parse(event.scheduledAt);

export const hasPassed = (event: Schedule, now: number, zone: string) =>
  event.allDay ? dayOfEvent(event, zone) < dayOf(now, zone) : Date.parse(event.scheduledAt) < now;
