import type { RecordOf } from '@licol/domain/records/collections';
import { orderBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Card, List, Text } from '../kit';
import { RouteDrawing } from '../rides/RouteDrawing';

const SKETCH_POINTS = 80;

function SavedLoopCard({ saved }: { saved: RecordOf<'savedLoops'> }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const format = useFormat();
  const labels = useLabels();
  const line = saved.loop.geometry.coordinates;
  const step = Math.ceil(line.length / SKETCH_POINTS);
  const roadShare = t('loop.roadShare', { share: labels.share(saved.loop.roadShare) });
  return (
    <Card
      onPress={() => navigation.navigate('SavedLoop', { loopId: saved.id })}
      className="flex-row items-center gap-3"
    >
      <View aria-hidden className="h-16 w-16 rounded-2xl bg-ink">
        <RouteDrawing outline={[line.filter((_, at) => at % step === 0 || at === line.length - 1)]} />
      </View>
      <View className="flex-1">
        <Text variant="strong" color="ink">
          {saved.name}
        </Text>
        <Text variant="caption">{labels.loop(saved)}</Text>
        <Text variant="caption">{dotted(roadShare, format.date(saved.createdAt))}</Text>
      </View>
    </Card>
  );
}

export function SavedLoopList({ header, empty }: { header: ReactNode; empty: ReactNode }) {
  return (
    <List
      items={orderBy(useRecords('savedLoops'), ['createdAt'], ['desc'])}
      keyOf={({ id }) => id}
      renderItem={(saved) => <SavedLoopCard saved={saved} />}
      header={header}
      empty={empty}
    />
  );
}
