import { useTranslation } from 'react-i18next';
import { useReminderActions, useReminderState } from '../../hooks/health/useReminders';
import { useDevices } from '../../hooks/useStores';
import { Notice } from '../kit';

/** Says why reminders will not come, or will come late. Lateness is told once there is a reminder, or `always`. */
export function NotificationsOffNotice({ always }: { always?: boolean }) {
  const { t } = useTranslation(['health', 'common']);
  const devices = useDevices();
  const { replan } = useReminderActions();
  const { permission, muted, failed, inexact, upcoming } = useReminderState();
  const silenced = muted.find((channel) => channel !== 'safety');
  if (permission === 'granted' && inexact && !silenced && !failed) {
    const allow = { label: t('settings.allow'), onPress: devices.notifications.openAlarmSettings };
    return (
      <Notice
        tone="warning"
        icon="alarm"
        message={(always || upcoming.length > 0) && t('settings.inexact')}
        action={allow}
      />
    );
  }
  if (permission !== 'denied' && !silenced) {
    const retry = { label: t('common:retry'), onPress: replan };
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
