import type { Alarm } from '@licol/domain/safety/alarm';
import { useTranslation } from 'react-i18next';
import { useAlarmActions, useAlarmOutcome } from '../../hooks/safety/useAlarms';
import { useFormat } from '../../hooks/useFormat';
import { Button, Text } from '../kit';
import { ContactStatusRow } from './ContactStatusRow';
import { RescuePanel } from './RescuePanel';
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
  const format = useFormat();
  const { cancel, extend, dismiss, openComposer } = useAlarmActions(alarm);
  const { headline, recipients } = useAlarmOutcome(alarm);
  const { kind, answer, composer } = alarm;
  const stands = alarm.phase === 'raised';
  const wasNeverHeld = kind === 'late' && headline === 'unsent' && !alarm.heldDeadline;
  const words = wasNeverHeld ? 'alarm.late.neverHeld' : (`alarm.${kind}.${headline}` as const);

  const actions = (
    <>
      {stands && kind === 'fall' && <RescuePanel position={alarm} />}
      {stands && kind === 'late' && (
        <Button variant="gold" icon="time" label={t('backBy.okAndMore')} onPress={extend} />
      )}
      {stands && (
        <Button
          small
          variant="quietOnDark"
          icon="checkmark-circle"
          label={t('alarm.imOk')}
          onPress={cancel}
        />
      )}
      <Button small variant="quietOnDark" label={t('common:close')} onPress={dismiss} />
    </>
  );
  return (
    <UrgentCard
      icon={ICONS[headline]}
      title={t(`${words}.title`)}
      body={t(`${words}.body`, { deadline: format.time(alarm.heldDeadline ?? alarm.deadline) })}
      actions={actions}
    >
      {(composer || headline === 'cancelling') && (
        <Button
          small
          variant={headline === 'sent' || headline === 'cancelled' ? 'quietOnDark' : 'gold'}
          icon="chatbubble"
          label={t(composer ? 'alarm.openSms' : 'alarm.textThem')}
          onPress={openComposer}
        />
      )}
      {recipients.map(({ id, name, status }) => (
        <ContactStatusRow key={id} onDark name={name} status={status} />
      ))}
      {stands && answer?.state === 'failed' && answer.dueAt && (
        <Text variant="caption" color="faint">
          {t('alarm.keepsTrying')}
        </Text>
      )}
    </UrgentCard>
  );
}
