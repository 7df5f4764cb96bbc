import { seriesKey } from '@licol/domain/history/measurement';
import { maxBy } from 'es-toolkit/array';
import { useReadings } from '../../hooks/history/useReadings';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordsWhere } from '../../hooks/useRecords';
import { Tile } from '../kit';
import { KIND_ICONS } from './icons';

export function HorseFileTiles({ horseId }: { horseId: string }) {
  const { t, reading } = useWording();
  const { navigate } = useAppNavigation();
  const latest = maxBy(useReadings(horseId), ({ takenAt }) => Date.parse(takenAt));
  const count = useRecordsWhere('papers', 'horseId', horseId).length;
  return (
    <>
      <Tile
        icon={KIND_ICONS.journal}
        label={t('journal.title')}
        detail={t('tiles.journal')}
        onPress={() => navigate('Journal', { horseId })}
      />
      <Tile
        icon={KIND_ICONS.measurement}
        label={t('measurements.title')}
        detail={latest ? reading(latest) : t('tiles.measurements')}
        onPress={() => navigate('Measurements', { horseId, series: latest && seriesKey(latest) })}
      />
      <Tile
        icon={KIND_ICONS.paper}
        label={t('papers.title')}
        detail={count > 0 ? t('papers.count', { count }) : t('tiles.papers')}
        onPress={() => navigate('Papers', { horseId })}
      />
    </>
  );
}
