import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Tile } from '../kit';

/** With a horse, the same three screens for that horse alone. */
export function HistoryTiles({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('history');
  const { navigate } = useAppNavigation();
  return (
    <>
      <Tile
        icon="time-outline"
        label={t('timeline.title')}
        detail={t('tiles.history')}
        onPress={() => navigate('History', { horseId })}
      />
      <Tile
        icon="wallet-outline"
        label={t('costs.title')}
        detail={t('tiles.costs')}
        onPress={() => navigate('Costs', { horseId })}
      />
      <Tile
        icon="print-outline"
        label={t(horseId ? 'export.title' : 'export.yardTitle')}
        detail={t(horseId ? 'tiles.horseExport' : 'tiles.yardExport')}
        onPress={() => navigate('Export', { horseId })}
      />
    </>
  );
}
