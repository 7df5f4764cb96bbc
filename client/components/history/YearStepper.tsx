import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { IconButton, Text } from '../kit';

export function YearStepper({ year, onChange }: { year: string; onChange(year: string): void }) {
  const { t } = useTranslation('history');
  const isLatest = year >= useToday().slice(0, 4);
  const step = (years: number) => () => onChange(String(Number(year) + years));
  return (
    <View className="flex-row items-center justify-between">
      <IconButton icon="chevron-back" label={t('year.previous')} onPress={step(-1)} />
      <Text variant="title" aria-live="polite">
        {year}
      </Text>
      <IconButton icon="chevron-forward" label={t('year.next')} disabled={isLatest} onPress={step(1)} />
    </View>
  );
}
