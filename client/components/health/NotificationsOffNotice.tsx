import { useTranslation } from 'react-i18next';
import { useReminderState } from '../../hooks/health/useReminders';
import { useStores } from '../../hooks/useStores';
import { Notice } from '../kit';

/** Says why reminders will not come, when they will not. */
export function NotificationsOffNotice() {
  const { t } = useTranslation(['health', 'common']);
  const { devices, reminders } = useStores();
  const { permission, muted, failed } = useReminderState();
  const silenced = muted.find((channel) => channel !== 'safety');
  if (permission !== 'denied' && !silenced) {
    const retry = { label: t('common:retry'), onPress: reminders.replan };
    return <Notice message={failed && permission === 'granted' && t('settings.failed')} action={retry} />;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message={
        silenced && permission !== 'denied'
          ? t('settings.muted', { channel: t(`channels.${silenced}`) })
          : t('settings.off')
      }
      action={{ label: t('common:openSettings'), onPress: devices.system.openSettings }}
    />
  );
}
