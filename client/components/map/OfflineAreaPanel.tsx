import { AREA_RADIUS_M, wholeSince } from '@licol/domain/map/offlineArea';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOfflineArea } from '../../hooks/map/useOfflineArea';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { Badge, Button, Notice, Text } from '../kit';
import { ProgressBar } from '../kit/ProgressBar';

export function OfflineAreaPanel({ place }: { place: SavedPlace }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { confirm } = useFeedback();
  const { area, fault, lacksSignal, hasMoved, isOutdated, ...steps } = useOfflineArea(place);
  const action = useAction(async (step: keyof typeof steps) => {
    const question = {
      title: t('area.removeTitle'),
      body: t('area.removeBody'),
      label: t('area.remove'),
      destructive: true,
    };
    if (step !== 'remove' || (await confirm({ ...question, icon: 'trash' }))) await steps[step]();
  });
  const button = (step: keyof typeof steps, label: string) => (
    <Button small variant="quiet" className="grow" label={label} onPress={() => action.run(step)} />
  );

  if (!area) {
    return (
      <>
        <Text variant="caption">{t('area.offer', { radius: format.distance(AREA_RADIUS_M) })}</Text>
        <Notice message={action.error} />
        <Button small icon="cloud-download" label={t('area.keep')} onPress={() => action.run('keep')} />
      </>
    );
  }

  const size = t('area.size', { megabytes: format.number(area.bytes / 1e6, 1) });
  const keptAt = wholeSince(area);
  const isKept = area.state === 'kept';
  const isRunning = area.state === 'wanted' && !fault;
  const isBare = area.ways?.isCovered === false;
  const progress = t(isRunning ? 'area.running' : lacksSignal ? 'area.waiting' : 'area.paused');
  const share = area.share > 0 && t('percent', { value: Math.floor(area.share * 100) });

  function warning() {
    if (fault && !lacksSignal) return fault;
    if (hasMoved) return t('area.moved');
    if (isBare) return t('area.bareWhy');
    if (isKept && !area?.ways) return t('area.noWaysYet');
    return isKept && isOutdated && t('area.outdated');
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {!keptAt ? (
          <Badge tone={isRunning ? 'info' : 'warning'} label={progress} />
        ) : isBare ? (
          <Badge tone="warning" label={t('area.bare')} />
        ) : (
          <Badge tone="success" icon="checkmark-circle" label={t('area.kept')} />
        )}
        <Text variant="caption">{dotted(size, keptAt ? format.date(keptAt) : share)}</Text>
      </View>
      {!isKept && (isRunning || area.share > 0) && (
        <ProgressBar label={t('area.running')} share={area.share} />
      )}
      {!isKept && !!keptAt && (
        <Text variant="caption">{t('area.refreshing', { progress: dotted(progress, share) })}</Text>
      )}
      <Notice tone="warning" message={warning()} />
      <Notice message={action.error} />
      <View className="flex-row flex-wrap gap-2">
        {isKept
          ? button('keep', t('area.refresh'))
          : isRunning
            ? button('pause', t('area.pause'))
            : button('resume', t('area.resume'))}
        {button('remove', t('area.remove'))}
      </View>
    </>
  );
}
