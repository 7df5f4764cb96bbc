import type { Reminder } from '@licol/domain/health/reminders/plan';
import { keyOf, type TaskKey } from '@licol/domain/health/reminders/tasks';
import type { Notice, ScheduledNotice } from '../../device/notifications';
import type { ReminderWords } from './reminderWords';

export const SUMMARY_ID = 'reminder-summary';

export const isReminder = (notice: Notice): notice is ScheduledNotice => notice.data?.tasks !== undefined;
export const keysIn = (notice: Notice) => JSON.parse(notice.data?.tasks ?? '[]') as TaskKey[];

export const noticeOf = (
  { id, at, tasks }: Reminder,
  words: ReminderWords,
  readAt = at,
): ScheduledNotice => ({
  ...(id === SUMMARY_ID ? words.summary : words.reminder)(tasks, readAt),
  id,
  at,
  channel: tasks.some(({ kind }) => kind === 'dose') ? 'doses' : 'care',
  data: { tasks: JSON.stringify(tasks.map(keyOf)) },
});
