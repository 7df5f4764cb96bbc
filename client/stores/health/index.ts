import { DEFAULT_REMINDER_SETTINGS } from '@licol/domain/health/reminderSettings';
import type { Core } from '../core';

export async function createHealthStores(core: Core) {
  return { reminderSettings: await core.saved.store('reminders.settings', DEFAULT_REMINDER_SETTINGS) };
}
