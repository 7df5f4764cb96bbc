import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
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
