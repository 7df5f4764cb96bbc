import { isKept, isOwn } from '@licol/domain/care/horse';
import { measureTrack } from '@licol/domain/rides/figures';
import { chosenRoute } from '@licol/domain/rides/guidance';
import { rideDetailsSchema, type Ride } from '@licol/domain/rides/ride';
import { pick } from 'es-toolkit/object';
import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useRecords } from '../useRecords';
import { useOnline, useStores } from '../useStores';
import { useDiscardRecording } from './useDiscardRecording';
import { useRecording } from './useRecording';
import { useIsNotYetPrivate, useIsUnsent } from './useRides';

/** Saves the recording as a ride. The screen closes once there is none left. */
export function useSaveRideForm(thenGoBack?: boolean) {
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
  const followed = chosenRoute(useRecording('follow'));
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

  return { form, measures, discard };
}

export function useEditRideForm(ride: Ride) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { rides } = useStores();
  const online = useOnline();
  const isUnsent = useIsUnsent(ride.id);
  const isPublished = useIsNotYetPrivate(ride.id) || ride.visibility === 'public';
  const { confirmDeletion, done } = useFeedback();

  const form = useAppForm({
    schema: rideDetailsSchema,
    defaultValues: pick(ride, ['title', 'description', 'visibility', 'horseId']),
    async onSubmit(_, fields) {
      await rides.edit({ action: 'update', rideId: ride.id, fields });
      navigation.goBack();
    },
  });

  const remove = useAction(async () => {
    if (!(await confirmDeletion({ title: t('form.deleteTitle'), body: t('form.deleteBody') }))) return;
    await rides.deleteRide(ride);
    done(t(isPublished && !isUnsent && !online ? 'form.deletedHere' : 'form.deleted'));
    navigation.pop(2);
  });

  return { form, remove };
}
