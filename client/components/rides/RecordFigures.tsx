import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveFigures, useRecording } from '../../hooks/rides/useRecording';
import { useFormat } from '../../hooks/useFormat';
import { Badge, Figure, Notice } from '../kit';

const BADGES = {
  idle: { tone: 'neutral' },
  recording: { tone: 'danger', icon: 'ellipse' },
  paused: { tone: 'warning', icon: 'pause' },
  stopped: { tone: 'neutral', icon: 'stop' },
} as const;

export function RecordFigures() {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const status = useRecording('status');
  const { elapsed, distanceM, speedKmh, lacksGps } = useLiveFigures();
  const photos = useRecording('photos');
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-2">
        <Figure large onDark label={t('figures.distance')} value={format.distance(distanceM)} />
        <Badge {...BADGES[status]} label={t(`record.${status}`)} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-3 rounded-3xl bg-body px-4 py-3">
        <Figure onDark label={t('figures.time')} value={elapsed} className="min-w-20" />
        <Figure
          onDark
          label={t('figures.speed')}
          value={`${format.number(speedKmh, 1)}\u00a0km/h`}
          className="min-w-20"
        />
        <Figure onDark label={t('photos.title')} value={String(photos.length)} />
      </View>
      <Notice tone="warning" message={lacksGps && t('record.noGps')} />
    </>
  );
}
