import { InvalidInput } from '@licol/domain/common/validation';
import { SNAP_M } from '@licol/domain/routing/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drawing } from '../../hooks/map/useDrawing';
import { useFormat } from '../../hooks/useFormat';
import { describeError } from '../../utils/errors';
import { Button, SwitchRow } from '../kit';
import { SheetError, SheetMessage } from './SheetMessage';

export function PointActions({ drawing, index }: { drawing: Drawing; index: number }) {
  const { t } = useTranslation('map');
  const leg = drawing.legTo(index);
  const look = { small: true, variant: 'quiet', className: 'grow basis-[45%]' } as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {leg === null ? (
          drawing.points.length > 1 && <Button {...look} label={t('draw.close')} onPress={drawing.close} />
        ) : (
          <Button {...look} label={t('draw.addBefore')} onPress={() => drawing.splitLeg(leg)} />
        )}
        <Button
          {...look}
          variant="destructive"
          label={t('draw.remove')}
          onPress={() => drawing.remove(index)}
        />
      </View>
      {leg !== null && (
        <SwitchRow
          label={t('draw.straightHere')}
          detail={t('draw.straightWhy')}
          value={!!drawing.points[leg]!.straight}
          onChange={(straight) => drawing.setStraight([leg], straight)}
        />
      )}
    </>
  );
}

/** Why the route does not reach every point, and the ways out. */
export function DrawingFault({ drawing }: { drawing: Drawing }) {
  const { t, i18n } = useTranslation(['map', 'common']);
  const format = useFormat();
  const { error, data, refetch } = drawing.search;
  if (error instanceof InvalidInput) {
    const undo = drawing.canUndo && { label: t('draw.takeBack'), onPress: drawing.undo };
    return <SheetMessage title={t('draw.tooLong')} body={describeError(error, i18n)} actions={[undo]} />;
  }
  if (error) return <SheetError error={error} onRetry={refetch} />;
  if (!drawing.unreachable) return null;

  const { index, why } = drawing.unreachable;
  const legs =
    why === 'no_way_nearby' || index === 0 || drawing.points[index]!.straight ? [index, index + 1] : [index];
  return (
    <SheetMessage
      title={t('draw.unreachable', { number: (index % drawing.handles.length) + 1 })}
      body={
        data?.missing.length
          ? t('draw.notOnPhone')
          : t(`draw.why.${why}`, { distance: format.distance(SNAP_M) })
      }
      actions={[
        { label: t('draw.goStraight'), onPress: () => drawing.setStraight(legs, true) },
        { label: t('draw.removeIt'), onPress: () => drawing.remove(index) },
      ]}
    />
  );
}
