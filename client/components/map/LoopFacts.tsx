import type { Loop, LoopMode } from '@licol/domain/loops/loop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import { useFormat } from '../../hooks/useFormat';
import { Figure, Notice, Text } from '../kit';
import { MarkerDisc } from './MapMarker';
import { Row } from './Row';
import { SurfaceBar } from './SurfaceBar';

const WORTH_SAYING_M = 100;
const ON_THE_WAY = [
  ['gates', 'gate'],
  ['fords', 'waves'],
  ['busyCrossings', 'car'],
] as const;

export function LoopFacts({ loop, mode }: { loop: Loop; mode: LoopMode }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { share } = useLabels();
  const warning = (key: 'busyRoadM' | 'difficultM') =>
    loop[key] > 0 && t(`loop.${key}`, { distance: format.distance(loop[key]) });
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label={t('loop.time')} value={format.duration(loop.durationS)} />
        <Figure label={t('loop.onRoads')} value={share(loop.roadShare)} />
        <Figure label={t('loop.unstated')} value={share(loop.unstatedShare)} />
      </View>
      <SurfaceBar surfaces={loop.surfaces} />
      <Notice tone="warning" message={warning('busyRoadM')} />
      <Notice tone="warning" message={warning('difficultM')} />
      <View className="gap-2">
        <Text variant="label">{t('loop.onTheWay')}</Text>
        {ON_THE_WAY.map(([key, icon]) => (
          <Row
            key={key}
            leading={<MarkerDisc small icon={icon} />}
            title={t(`loop.${key}`)}
            trailing={format.number(loop[key])}
          />
        ))}
      </View>
      <Notice
        tone="info"
        message={
          loop.approachM > WORTH_SAYING_M && t('loop.approach', { distance: format.distance(loop.approachM) })
        }
      />
      <Text variant="caption">{`${t(`loop.note.${mode}`)} ${t('signsPrevail')}`}</Text>
    </>
  );
}
