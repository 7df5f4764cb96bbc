import { z } from 'zod';
import { id, timeOfDay, whole } from '../common/fields';
import type { Day } from '../common/time';
import { hasRight, type Right, type Role } from '../sharing/roles';
import { weekdayOf, WEEKDAYS } from './schedule';

export const LEAD_CHOICES = [0, 15, 60, 24 * 60, 2 * 24 * 60, 7 * 24 * 60];
/** As many as a care event holds. */
export const MAX_LEADS = 6;

export const REMINDER_KINDS = ['dose', 'visit', 'due', 'stock'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** What one person wants to be reminded of for one horse. */
const horseRemindersSchema = z.object({
  horseId: id,
  kinds: z.array(z.enum(REMINDER_KINDS)).max(REMINDER_KINDS.length),
  weekdays: z.array(whole(1, 7)).max(WEEKDAYS.length),
});

export type HorseReminders = z.output<typeof horseRemindersSchema>;

export const reminderSettingsSchema = z.object({
  /** What a new appointment starts with. */
  leadMinutes: z
    .array(whole(0, 366 * 24 * 60))
    .max(MAX_LEADS)
    .default([60, 24 * 60]),
  /** When reminders that belong to a day, not to a time, come. */
  dueTime: timeOfDay.default('09:00'),
  byHorse: z.array(horseRemindersSchema).max(1000).default([]),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS = reminderSettingsSchema.parse({});

/** Until they choose, people are reminded of what their role lets them do. */
const RIGHT_FOR: Record<ReminderKind, Right> = { dose: 'log', visit: 'log', due: 'manage', stock: 'manage' };

export const remindersFor = ({ byHorse }: ReminderSettings, horseId: string, role: Role): HorseReminders =>
  byHorse.find((each) => each.horseId === horseId) ?? {
    horseId,
    kinds: REMINDER_KINDS.filter((kind) => hasRight(role, RIGHT_FOR[kind])),
    weekdays: WEEKDAYS,
  };

/** `day` is that of a dose or an appointment. Routines and stocks belong to no day. */
export const isReminded = ({ kinds, weekdays }: HorseReminders, kind: ReminderKind, day?: Day) =>
  kinds.includes(kind) && (!day || weekdays.length === WEEKDAYS.length || weekdays.includes(weekdayOf(day)));
