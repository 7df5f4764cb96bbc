import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LeadTimesField } from '../../../components/health/LeadTimesField';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { Button, Card, DateField, IconTile, Notice, Screen, Section, Text } from '../../../components/kit';
import { SharedHorseReminders } from '../../../components/sharing/HorseRemindersRow';
import {
  useReminderActions,
  useReminderSettings,
  useReminderState,
} from '../../../hooks/health/useReminders';
import { useFormat } from '../../../hooks/useFormat';

const NEXT_SHOWN = 5;

export function NotificationSettingsScreen() {
  const { t } = useTranslation('health');
  const format = useFormat();
  const { permission, upcoming } = useReminderState();
  const { leadMinutes, dueTime } = useReminderSettings();
  const { save, askPermission, sendTest } = useReminderActions();

  return (
    <Screen title={t('settings.title')}>
      <NotificationsOffNotice always />
      <Notice
        tone="info"
        icon="notifications"
        message={permission === 'undetermined' && t('settings.notAsked')}
        action={{ label: t('settings.allow'), onPress: askPermission }}
      />
      {permission === 'granted' && (
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile name="notifications" tone="brand" />
            <Text variant="strong" className="flex-1">
              {t('settings.on')}
            </Text>
          </View>
          <Button small label={t('settings.test')} onPress={sendTest} />
        </Card>
      )}
      <Section title={t('settings.appointments')}>
        <Card>
          <LeadTimesField
            value={leadMinutes}
            onChange={(chosen) => save({ leadMinutes: chosen })}
            hint={t('settings.leadHint')}
          />
        </Card>
      </Section>
      <Section title={t('settings.routines')}>
        <Card>
          <DateField
            mode="time"
            label={t('settings.dueTime')}
            hint={t('settings.dueHint')}
            value={dueTime}
            onChange={(time) => time && save({ dueTime: time })}
          />
        </Card>
      </Section>
      <SharedHorseReminders />
      <Text variant="caption" className="px-1">
        {t('settings.followAccount')}
      </Text>
      <Section title={t('settings.next')}>
        <Card className="gap-3">
          {upcoming.length === 0 && <Text color="subtle">{t('settings.none')}</Text>}
          {upcoming.slice(0, NEXT_SHOWN).map(({ id, at, title }) => (
            <View key={id} accessible>
              <Text variant="label">{`${format.date(at, 'weekday')} · ${format.time(at)}`}</Text>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
