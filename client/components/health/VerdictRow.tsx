import type { Standing } from '@licol/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text } from '../kit';
import { TONES } from '../kit/tones';
import { VERDICT_LOOKS } from './looks';

export function VerdictRow({ label, standing: { verdict, reason } }: { label: string; standing: Standing }) {
  const { t } = useTranslation('health');
  const { tone, icon } = VERDICT_LOOKS[verdict];
  return (
    <View accessible aria-live="polite" className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="title" color={TONES[tone].text}>
            {t(`vaccines.verdicts.${verdict}`)}
          </Text>
        </View>
      </View>
      <Text variant="caption">{t(`vaccines.reasons.${reason}`)}</Text>
    </View>
  );
}
