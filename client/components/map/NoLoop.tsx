import { LOOP_TOLERANCE, MAX_APPROACH_M, MAX_LOOP_M, MIN_LOOP_M } from '@licol/domain/loops/loop';
import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/map/useLabels';
import type { useLoops } from '../../hooks/map/useLoops';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useStores';
import { LoadingCards } from '../kit';
import { SheetError, SheetMessage } from './SheetMessage';

interface Props {
  search: ReturnType<typeof useLoops>;
  distance: number;
  onDistance(distance: number): void;
}

export function NoLoop({ search: { data, error, refetch }, distance, onDistance }: Props) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();

  if (error && !online) {
    const actions = [{ label: t('saved.loops'), onPress: () => navigation.navigate('SavedPlaces') }];
    return <SheetMessage title={t('loop.offlineTitle')} body={t('loop.offlineBody')} actions={actions} />;
  }
  if (error) return <SheetError error={error} onRetry={refetch} />;
  if (!data) return <LoadingCards count={2} />;
  if (data.reason === 'no_way_nearby')
    return (
      <SheetMessage
        title={t('loop.noWayTitle')}
        body={t('loop.noWayBody', { distance: format.distance(MAX_APPROACH_M) })}
      />
    );

  const closest = clamp(data.closestM ?? distance, MIN_LOOP_M, MAX_LOOP_M);
  return (
    <SheetMessage
      title={t('loop.noneTitle', { length: format.distance(distance) })}
      body={t('loop.noneBody', { tolerance: labels.share(LOOP_TOLERANCE) })}
      actions={[
        closest !== distance && {
          label: t('loop.try', { length: format.distance(closest) }),
          onPress: () => onDistance(closest),
        },
      ]}
    />
  );
}
