import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlarmActions, useAlarmOutcome } from '../../hooks/safety/useFallAlarm';
import type { Alarm } from '../../stores/safety/fallAlarm';
import { Button } from '../kit';
import { RescuePanel } from './RescuePanel';
import { ContactStatusRow } from './ContactStatusRow';
import { UrgentCard } from './UrgentCard';

const ICONS = {
  unsent: 'time',
  sent: 'checkmark-done',
  partlySent: 'alert',
  failed: 'alert',
  cancelling: 'time',
  cancelled: 'checkmark',
} as const;

export function OutcomeCard({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['safety', 'common']);
  const { cancel, dismiss, openComposer } = useAlarmActions(alarm);
  const { headline, recipients } = useAlarmOutcome(alarm);
  const isRaised = alarm.phase === 'raised';

  return (
    <UrgentCard
      icon={ICONS[headline]}
      title={t(`alarm.${headline}.title`)}
      body={t(`alarm.${headline}.body`)}
    >
      {recipients.map(({ id, name, status }) => (
        <ContactStatusRow key={id} onDark name={name} status={status} />
      ))}
      {alarm.composer && (
        <Button
          variant={isRaised && headline !== 'sent' ? 'gold' : 'quietOnDark'}
          icon="chatbubble"
          label={t('alarm.openSms')}
          onPress={openComposer}
          className="mt-1"
        />
      )}
      {isRaised && <RescuePanel alarm={alarm} />}
      <View className="flex-row gap-3">
        {isRaised && (
          <Button small variant="quietOnDark" label={t('alarm.imOk')} onPress={cancel} className="flex-1" />
        )}
        <Button small variant="quietOnDark" label={t('common:close')} onPress={dismiss} className="flex-1" />
      </View>
    </UrgentCard>
  );
}
