import { phaseOn } from '@licol/domain/health/doses';
import { withdrawalEnd } from '@licol/domain/health/given';
import { stepOn, type Treatment } from '@licol/domain/health/steps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTicks, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Badge, Card, IconTile, Text } from '../kit';

interface Props {
  treatment: Treatment;
  onPress?(): unknown;
  children?: ReactNode;
}

export function TreatmentCard({ treatment, onPress, children }: Props) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const words = useTreatmentWords();
  const today = useToday();
  const { dose, times, schedule } = stepOn(treatment, today);
  const phase = phaseOn(treatment, today);
  const tone = phase === 'current' ? 'info' : 'neutral';
  const rhythm = words.rhythm(schedule);
  const withdrawnUntil = withdrawalEnd(treatment, useTicks(treatment));
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={dose ? 'pill' : 'bandage'} tone={tone} />
        <View className="flex-1">
          <Text variant="value">{treatment.product}</Text>
          {!!dose && <Text variant="strong">{dose}</Text>}
          <Text variant="caption">{words.days(treatment, today)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={t(`treatments.phases.${treatment.stoppedAt ? 'stopped' : phase}`)} tone={tone} />
        {times.length > 0 && <Badge icon="time-outline" label={times.join(' · ')} />}
        {!!rhythm && <Badge icon="repeat" label={rhythm} />}
        {!!withdrawnUntil && withdrawnUntil >= today && (
          <Badge
            tone="warning"
            label={t('treatments.withdrawalUntil', { day: format.day(withdrawnUntil) })}
          />
        )}
      </View>
      {children}
    </Card>
  );
}
