import type { Surface } from '@licol/domain/paths/way';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../kit';

const FILLS: Record<Surface, string> = {
  paved: 'bg-ink',
  gravel: 'bg-faint',
  dirt: 'bg-warning',
  grass: 'bg-success',
  sand: 'bg-brand',
  rock: 'bg-subtle',
  unpaved: 'bg-warning/50',
  unknown: 'bg-line',
};

export function SurfaceBar({ surfaces }: { surfaces: { surface: Surface; lengthM: number }[] }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  return (
    <View className="gap-2">
      <Text variant="label">{t('surface')}</Text>
      <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {surfaces.map(({ surface, lengthM }) => (
          <View key={surface} style={{ flexGrow: lengthM }} className={FILLS[surface]} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {surfaces.map(({ surface, lengthM }) => (
          <View key={surface} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${FILLS[surface]}`} />
            <Text
              variant="caption"
              color="body"
            >{`${t(`surfaces.${surface}`)} ${format.distance(lengthM)}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
