import { type Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Notice } from '../../../components/kit';
import { RideFields } from '../../../components/rides/RideFields';
import { WithRide } from '../../../components/rides/WithRide';
import { useEditRideForm } from '../../../hooks/rides/useRideForms';

function EditRideForm({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const { form, remove } = useEditRideForm(ride);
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
