import type { Treatment } from '@licol/domain/health/steps';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useStockLevel, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSingleTap } from '../../hooks/useSingleTap';
import { Button, Card, Figure, IconTile, SettingsRow, Text } from '../kit';
import { TONES } from '../kit/tones';

const STOCK_TONES = { enough: 'neutral', low: 'warning', empty: 'danger' } as const;

export function StockCard({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const words = useTreatmentWords();
  const { addBox } = useDoseActions();
  const mayCount = useAccess(treatment.horseId).has('manage');
  const level = useStockLevel(treatment);
  const newBox = useSingleTap(() => addBox(treatment));
  const count = () => navigate('StockForm', { treatmentId: treatment.id });
  if (!level)
    return (
      mayCount && (
        <SettingsRow icon="cube-outline" label={t('stock.track')} detail={t('stock.offer')} onPress={count} />
      )
    );

  const tone = STOCK_TONES[level.state];
  const outlook = words.stockOutlook(level);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="cube" tone={tone} />
        <View className="flex-1">
          <Figure label={t('stock.left')} value={words.quantity(treatment, level.left)} />
          {!!outlook && (
            <Text variant="caption" color={TONES[tone].text}>
              {outlook}
            </Text>
          )}
        </View>
      </View>
      {mayCount && (
        <View className="flex-row flex-wrap gap-2">
          <Button small variant="quiet" label={t('stock.count')} onPress={count} className="grow" />
          <Button small icon="add" label={t('stock.newBox')} onPress={newBox} className="grow" />
        </View>
      )}
    </Card>
  );
}
