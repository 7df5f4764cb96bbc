import type { HorseReminders, ReminderSettings } from '@licol/domain/health/reminderSettings';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

const LEAD_UNITS = [
  ['weeks', 7 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
] as const;

export const useReminderState = () => useStore(useStores().reminders.state);

export function useReminderSettings() {
  const { subscribe, getState } = useStores().reminders.settings;
  return useSyncExternalStore(subscribe, getState);
}

export const useDefaultLeadMinutes = () => useReminderSettings().leadMinutes;

export function useReminderActions() {
  const { t } = useTranslation('health');
  const { reminders } = useStores();
  const { done, failed } = useFeedback();
  return {
    save: (changes: Partial<ReminderSettings>) => reminders.settings.save(changes).catch(failed),
    saveForHorse: (chosen: HorseReminders) => reminders.settings.saveForHorse(chosen).catch(failed),
    askPermission: () => reminders.askPermission().catch(failed),
    sendTest: () => reminders.sendTest().then(() => done(t('settings.testSent')), failed),
    replan: reminders.replan,
  };
}

/** Words a lead time: "1 hour before", or "1 hour" when short. */
export function useLeadLabel(length: 'short' | 'long' = 'long') {
  const { t } = useTranslation('health');
  return (minutes: number) => {
    if (minutes === 0) return t('lead.atTheTime');
    const [unit, size] = LEAD_UNITS.find(([, each]) => minutes % each === 0)!;
    const lead = t(`lead.${unit}`, { count: minutes / size });
    return length === 'short' ? lead : t('lead.before', { lead });
  };
}
