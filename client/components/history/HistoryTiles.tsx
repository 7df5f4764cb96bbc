import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Tile } from '../kit';

/** With a horse, the same three screens for that horse alone. */
export function HistoryTiles({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('history');
  const { navigate } = useAppNavigation();
  const { horses, archived } = useHorses('costs');
  const hasCosts = [...horses, ...archived].some(({ id }) => !horseId || id === horseId);
  return (
    <>
      <Tile
        icon="time-outline"
        label={t('timeline.title')}
        detail={t('tiles.history')}
        onPress={() => navigate('History', { horseId })}
      />
      {hasCosts && (
        <Tile
          icon="wallet-outline"
          label={t('costs.title')}
          detail={t('tiles.costs')}
          onPress={() => navigate('Costs', { horseId })}
        />
      )}
      <Tile
        icon="print-outline"
        label={t(horseId ? 'export.title' : 'export.yardTitle')}
        detail={t(horseId ? 'tiles.horseExport' : 'tiles.yardExport')}
        onPress={() => navigate('Export', { horseId })}
      />
    </>
  );
}
