import { isKept, isOwn } from '@licol/domain/care/horse';
import { measureTrack, type Measures } from '@licol/domain/rides/figures';
import { rideDetailsSchema } from '@licol/domain/rides/ride';
import { outlineOf } from '@licol/domain/rides/shape';
import { DateTime } from 'luxon';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Figure, FormScreen, Notice } from '../../../components/kit';
import { RecordingPhotos } from '../../../components/rides/RecordingPhotos';
import { RideFields } from '../../../components/rides/RideFields';
import { RouteDrawing } from '../../../components/rides/RouteDrawing';
import { useDiscardRecording } from '../../../hooks/rides/useDiscardRecording';
import { useRecording } from '../../../hooks/rides/useRecording';
import { useAction } from '../../../hooks/useAction';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

function SummaryCard({ lines, distanceM, durationS }: Measures) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const outline = useMemo(() => outlineOf(lines), [lines]);
  return (
    <View className="flex-row items-center gap-4 rounded-[32px] bg-ink p-3">
      <View className="h-32 w-32 rounded-3xl bg-body">
        {lines.length > 0 && <RouteDrawing outline={outline} />}
      </View>
      <View className="flex-1 gap-3">
        <Figure onDark label={t('figures.distance')} value={format.distance(distanceM)} />
        <Figure onDark label={t('figures.time')} value={format.duration(durationS)} />
      </View>
    </View>
  );
}

export function SaveRideScreen({ thenGoBack }: { thenGoBack?: boolean }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { rides, recorder } = useStores();
  const [measures] = useState(() => measureTrack(recorder.segments()));
  const { done } = useFeedback();
  const { zone } = useFormat();
  const horses = useRecords('horses').filter(isKept);
  const { hour } = DateTime.fromMillis(measures.startedAt ?? 0, { zone });
  const ownHorses = horses.filter(isOwn);
  const likelyHorses = ownHorses.length > 0 ? ownHorses : horses;
  const route = useRecording('follow');
  const followed = route?.homeward ? route.homeward.setAside : route;
  const isOver = useRecording('status') === 'idle';
  const discard = useAction(useDiscardRecording());

  const form = useAppForm({
    schema: rideDetailsSchema,
    guarded: !isOver,
    defaultValues: {
      title: followed?.title ?? t(hour < 12 ? 'form.morning' : hour < 18 ? 'form.afternoon' : 'form.evening'),
      description: '',
      visibility: 'private',
      horseId: likelyHorses.length === 1 ? likelyHorses[0]!.id : null,
    },
    async onSubmit(details) {
      const rideId = await rides.saveRecording(details);
      done(t('form.saved'));
      if (thenGoBack) return;
      navigation.popToTop();
      navigation.navigate('RideDetail', { rideId });
    },
  });

  const hasNothingLeft = isOver && !form.busy;
  useEffect(() => {
    if (hasNothingLeft && navigation.isFocused()) navigation.goBack();
  }, [hasNothingLeft, navigation]);

  return (
    <FormScreen title={t('form.saveTitle')} form={form} submitLabel={t('form.save')}>
      <SummaryCard {...measures} />
      <RecordingPhotos />
      <RideFields control={form.control} />
      <Notice message={discard.error} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('discard.confirm')}
        onPress={() => discard.run('unwanted')}
      />
    </FormScreen>
  );
}
