import { LOOP_TOLERANCE, MAX_APPROACH_M } from '@licol/domain/loops/loop';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/map/useLabels';
import type { LoopFinder } from '../../hooks/map/useLoopFinder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { LoadingCards } from '../kit';
import { SheetError, SheetMessage } from './SheetMessage';

export function NoLoop({ finder: { search, wish, rules, setWish } }: { finder: LoopFinder }) {
  const { t } = useTranslation(['map', 'common']);
  const labels = useLabels();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isSteered = useRecords('avoidedPaths').length > 0 || !!rules.blocked?.length;
  const { data, error, refetch } = search;

  if (error) return <SheetError error={error} onRetry={refetch} />;
  if (!data || search.isPlaceholderData) return <LoadingCards count={2} />;
  if (data.missing.length > 0) {
    const actions = [
      { label: t('saved.loops'), onPress: () => navigation.navigate('SavedLoops') },
      { label: t('common:retry'), onPress: refetch },
    ];
    return <SheetMessage title={t('route.offlineTitle')} body={t('route.offlineBody')} actions={actions} />;
  }

  const ownNotes = isSteered && {
    label: t('note.listTitle'),
    onPress: () => navigation.navigate('OwnNotes'),
  };
  if (data.reason === 'via_unreachable')
    return <SheetMessage title={t('loop.noViaTitle')} body={t('loop.noViaBody')} actions={[ownNotes]} />;
  if (data.reason === 'no_way_nearby')
    return (
      <SheetMessage
        title={t('loop.noWayTitle')}
        body={t('loop.noWayBody', { distance: format.distance(MAX_APPROACH_M) })}
        actions={[ownNotes]}
      />
    );

  const { closestM } = data;
  return (
    <SheetMessage
      title={t('loop.noneTitle', { length: format.distance(wish.distance) })}
      body={t('loop.noneBody', { tolerance: labels.share(LOOP_TOLERANCE) })}
      actions={[
        !!closestM &&
          closestM !== wish.distance && {
            label: t('loop.try', { length: format.distance(closestM) }),
            onPress: () => setWish({ ...wish, distance: closestM }),
          },
        ownNotes,
      ]}
    />
  );
}
