import { RATION_PARTS, type Ration } from '@licol/domain/health/ration';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Badge, Card, Icon, Text } from '../kit';
import { RATION_ICONS } from './looks';

export function RationCard({ ration, phase }: { ration: Ration; phase: 'upcoming' | 'current' | 'past' }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { id: rationId, horseId, firstDay } = ration;
  const { has } = useAccess(horseId);
  const edit = () => navigate('RationForm', { horseId, rationId });
  return (
    <Card onPress={has('manage') ? edit : undefined} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="value">{t('treatments.from', { first: format.day(firstDay) })}</Text>
        <Badge label={t(`ration.phases.${phase}`)} tone={phase === 'current' ? 'info' : 'neutral'} />
      </View>
      {RATION_PARTS.map(
        (part) =>
          !!ration[part] && (
            <View key={part} className="flex-row items-center gap-3">
              <Icon name={RATION_ICONS[part]} size={24} color="subtle" />
              <View className="flex-1">
                <Text variant="label">{t(`ration.parts.${part}`)}</Text>
                <Text color="ink">{ration[part]}</Text>
              </View>
            </View>
          ),
      )}
    </Card>
  );
}
