import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useOwnRides } from '../../hooks/rides/useRides';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Tile } from '../kit/Tile';

export function HorseRides({ horseId }: { horseId: string }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { rides } = useOwnRides(horseId);
  const distance = format.distance(sumBy(rides, ({ distanceM }) => distanceM));
  return (
    <Tile
      icon="trail-sign"
      label={t('title')}
      detail={rides.length > 0 ? t('mine.total', { count: rides.length, distance }) : t('mine.none')}
      onPress={() => navigation.navigate('MyRides', { horseId })}
    />
  );
}
