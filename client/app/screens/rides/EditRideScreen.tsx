import { rideDetailsSchema, type Ride } from '@licol/domain/rides/ride';
import { pick } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Notice } from '../../../components/kit';
import { RideFields } from '../../../components/rides/RideFields';
import { WithRide } from '../../../components/rides/WithRide';
import { useIsNotYetPrivate, useIsUnsent } from '../../../hooks/rides/useRides';
import { useAction } from '../../../hooks/useAction';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOnline, useStores } from '../../../hooks/useStores';

function EditRideForm({ ride }: { ride: Ride }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const { rides } = useStores();
  const online = useOnline();
  const isUnsent = useIsUnsent(ride.id);
  const isPublished = useIsNotYetPrivate(ride.id) || ride.visibility === 'public';
  const { confirm, done } = useFeedback();

  const form = useAppForm({
    schema: rideDetailsSchema,
    defaultValues: pick(ride, ['title', 'description', 'visibility', 'horseId']),
    async onSubmit(_, fields) {
      await rides.edit({ action: 'update', rideId: ride.id, fields });
      navigation.goBack();
    },
  });

  const remove = useAction(async () => {
    const question = { title: t('form.deleteTitle'), body: t('form.deleteBody'), label: t('common:delete') };
    if (!(await confirm({ ...question, icon: 'trash', destructive: true }))) return;
    await rides.deleteRide(ride);
    done(t(isPublished && !isUnsent && !online ? 'form.deletedHere' : 'form.deleted'));
    navigation.pop(2);
  });

  return (
    <FormScreen title={t('form.editTitle')} form={form}>
      <RideFields control={form.control} />
      <Notice message={remove.error} />
      <Button variant="destructive" icon="trash-outline" label={t('form.delete')} onPress={remove.run} />
    </FormScreen>
  );
}

export function EditRideScreen({ rideId }: { rideId: string }) {
  return <WithRide rideId={rideId}>{(ride) => <EditRideForm ride={ride} />}</WithRide>;
}
