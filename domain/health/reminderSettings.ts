export interface ReminderSettings {
  /** What a new appointment starts with. */
  leadMinutes: number[];
  /** When reminders that belong to a day, not to a time, come. */
  dueTime: string;
}

export const LEAD_CHOICES = [0, 15, 60, 24 * 60, 2 * 24 * 60, 7 * 24 * 60];
/** As many as a care event holds. */
export const MAX_LEADS = 6;
export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = { leadMinutes: [60, 24 * 60], dueTime: '09:00' };
