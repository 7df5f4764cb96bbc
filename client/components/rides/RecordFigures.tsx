import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveFigures, useRecording } from '../../hooks/rides/useRecording';
import { useFormat } from '../../hooks/useFormat';
import { Badge, Figure, Icon, Notice, Text } from '../kit';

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
  const distance =
    distanceM < 1000 ? format.distance(distanceM) : `${format.number(distanceM / 1000, 2)}\u00a0km`;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row gap-2">
          <Badge {...BADGES[status]} label={t(`record.${status}`)} />
          {photos.length > 0 && <Badge icon="camera" label={String(photos.length)} />}
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="speedometer" color="faint" />
          <Text variant="title" color="brand">
            {`${format.number(speedKmh, 1)}\u00a0km/h`}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 border-b border-edge pb-3">
        <Figure large onDark label={t('figures.distance')} value={distance} className="min-w-[50%]" />
        <Figure large onDark label={t('figures.time')} value={elapsed} />
      </View>
      <Notice tone="warning" message={lacksGps && t('record.noGps')} />
    </>
  );
}

/** One line, for the folded panel. The way home has figures of its own. */
export function FoldedFigures() {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const isHomeward = !!useRecording('follow')?.homeward;
  const { elapsed, distanceM, speedKmh, lacksGps } = useLiveFigures();
  return (
    <>
      {!isHomeward && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="title" color="white">
            {format.distance(distanceM)}
          </Text>
          <Text variant="title" color="white">
            {elapsed}
          </Text>
          <Text variant="title" color="brand">{`${format.number(speedKmh, 1)}\u00a0km/h`}</Text>
        </View>
      )}
      <Notice tone="warning" message={lacksGps && t('record.noGps')} />
    </>
  );
}
