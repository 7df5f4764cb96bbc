import { phaseOn } from '@licol/domain/health/doses';
import { withdrawalEnd, type Treatment } from '@licol/domain/health/treatment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const today = useToday();
  const { product, dose, times, firstDay, lastDay } = treatment;
  const phase = phaseOn(treatment, today);
  const tone = phase === 'current' ? 'info' : 'neutral';
  const withdrawnUntil = withdrawalEnd(treatment);
  const first = format.day(firstDay, lastDay?.startsWith(firstDay.slice(0, 4)) ? 'short' : 'medium');
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="pill" tone={tone} />
        <View className="flex-1">
          <Text variant="value">{product}</Text>
          <Text variant="strong">{dose}</Text>
          <Text variant="caption">
            {lastDay
              ? t('treatments.between', { first, last: format.day(lastDay) })
              : t('treatments.from', { first })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={t(`treatments.phases.${phase}`)} tone={tone} />
        <Badge icon="time-outline" label={times.join(' · ')} />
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
