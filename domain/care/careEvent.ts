import { z } from 'zod';
import { amount, id, instant, optional, text, whole } from '../common/fields';

export const CARE_TYPES = [
  'vet',
  'farrier',
  'osteopath',
  'dentist',
  'vaccination',
  'deworming',
  'other',
] as const;
export const CARE_STATUSES = ['planned', 'done', 'cancelled'] as const;
export const DISEASES = ['influenza', 'ehv', 'tetanus', 'rabies', 'west_nile', 'strangles'] as const;

export type CareType = (typeof CARE_TYPES)[number];
export type Disease = (typeof DISEASES)[number];

const leadMinutes = whole(0, 366 * 24 * 60);

export const careEventSchema = z.object({
  horseId: id,
  type: z.enum(CARE_TYPES),
  scheduledAt: instant,
  status: z.enum(CARE_STATUSES).default('planned'),
  practitionerName: optional(text(1, 120)),
  practitionerId: optional(id),
  placeId: optional(text(1, 200)),
  notes: optional(text(1, 5000)),
  cost: optional(amount),
  reminderMinutes: optional(leadMinutes),
  extraReminderMinutes: z.array(leadMinutes).max(5).default([]),
  /** Shared by the events of one visit to several horses. */
  visitId: optional(id),
  diseases: z.array(z.enum(DISEASES)).max(DISEASES.length).default([]),
  product: optional(text(1, 120)),
  batch: optional(text(1, 60)),
});

export type CareEvent = z.output<typeof careEventSchema> & { id: string; createdAt: string };

/** How many minutes ahead each of an event's reminders comes. */
export const leadsOf = ({ reminderMinutes, extraReminderMinutes }: CareEvent) =>
  [reminderMinutes, ...extraReminderMinutes].filter((minutes) => minutes !== null);
