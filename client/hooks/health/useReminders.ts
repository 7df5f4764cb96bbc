import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../useStores';

const LEAD_UNITS = [
  ['weeks', 7 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
] as const;

export const useDefaultLeadMinutes = () =>
  useStore(useStores().reminderSettings, ({ leadMinutes }) => leadMinutes);

/** Words a lead time, such as "1 hour before". */
export function useLeadLabel() {
  const { t } = useTranslation('health');
  return (minutes: number) => {
    const [unit, size] = LEAD_UNITS.find(([, each]) => minutes % each === 0)!;
    return minutes === 0 ? t('lead.atTheTime') : t(`lead.${unit}`, { count: minutes / size });
  };
}
