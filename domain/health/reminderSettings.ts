import { z } from 'zod';
import { timeOfDay, whole } from '../common/fields';

export const LEAD_CHOICES = [0, 15, 60, 24 * 60, 2 * 24 * 60, 7 * 24 * 60];
/** As many as a care event holds. */
export const MAX_LEADS = 6;

export const reminderSettingsSchema = z.object({
  /** What a new appointment starts with. */
  leadMinutes: z
    .array(whole(0, 366 * 24 * 60))
    .max(MAX_LEADS)
    .default([60, 24 * 60]),
  /** When reminders that belong to a day, not to a time, come. */
  dueTime: timeOfDay.default('09:00'),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS = reminderSettingsSchema.parse({});
