import { SECOND } from '@licol/domain/common/time';
import type { Alarm } from '@licol/domain/safety/alarm';
import { COUNTDOWN_S } from '@licol/domain/safety/alert';
import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlarmActions } from '../../hooks/safety/useAlarms';
import { useNow } from '../../hooks/useNow';
import { Button, Text } from '../kit';
import { RescuePanel } from './RescuePanel';
import { UrgentCard } from './UrgentCard';

export function CountdownCard({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('safety');
  const { cancel, raise } = useAlarmActions(alarm);
  const secondsLeft = clamp((alarm.deadline - useNow(SECOND / 4)) / SECOND, 0, COUNTDOWN_S);
  const count = Math.ceil(secondsLeft);

  const actions = (
    <>
      <RescuePanel position={alarm} />
      <View className="min-h-20">
        <Button
          variant="gold"
          icon="checkmark-circle"
          label={t('alarm.imOk')}
          onPress={cancel}
          className="grow"
        />
      </View>
      <Button small variant="quietOnDark" label={t('alarm.sendNow')} onPress={raise} />
    </>
  );
  return (
    <UrgentCard
      icon="warning"
      title={t('alarm.countdown.title')}
      body={t('alarm.countdown.body')}
      remaining={secondsLeft / COUNTDOWN_S}
      actions={actions}
    >
      <View accessible role="timer" className="items-center">
        <Text
          variant="figure"
          color="brand"
          style={{ fontSize: 72, lineHeight: 76, fontVariant: ['tabular-nums'] }}
        >
          {count}
        </Text>
        <Text variant="label" color="faint">
          {t('alarm.seconds', { count })}
        </Text>
      </View>
    </UrgentCard>
  );
}
