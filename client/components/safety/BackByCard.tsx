import type { Alarm } from '@licol/domain/safety/alarm';
import { GRACE } from '@licol/domain/safety/backBy';
import { useTranslation } from 'react-i18next';
import { useAlarmActions } from '../../hooks/safety/useAlarms';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../kit';
import { UrgentCard } from './UrgentCard';

export function BackByCard({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['safety', 'common']);
  const { time } = useFormat();
  const { extend, dismiss } = useAlarmActions(alarm);
  const { deadline, heldDeadline } = alarm;
  return (
    <UrgentCard
      icon="alarm"
      title={t('notification.backBy.title', { backBy: time(deadline - GRACE) })}
      body={
        heldDeadline ? t('notification.backBy.body', { deadline: time(heldDeadline) }) : t('backBy.unsent')
      }
      actions={
        <>
          <Button variant="gold" icon="time" label={t('backBy.more')} onPress={extend} />
          <Button small variant="quietOnDark" label={t('common:close')} onPress={dismiss} />
        </>
      }
    />
  );
}
