import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Android has no prompt of its own for exact alarms, so the app asks, once, at the first reminder. */
export function useExactAlarmQuestion() {
  const { t } = useTranslation('health');
  const { reminders } = useStores();
  const { confirm, failed } = useFeedback();
  const isWanted = useStore(reminders.state, (state) => state.asksForExactAlarms);

  useEffect(() => {
    if (!isWanted) return;
    const question = { title: t('settings.exactTitle'), body: t('settings.inexact'), icon: 'alarm' } as const;
    confirm({ ...question, label: t('settings.allow'), cancelLabel: t('settings.notNow') })
      .then(reminders.answerExactAlarms)
      .catch(failed);
  }, [isWanted, reminders, confirm, failed, t]);
}
