import { type Ride, type RidePhoto } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormText, GoneScreen, IconButton, Notice, Screen, Text } from '../../../components/kit';
import { RidePicture } from '../../../components/rides/RidePicture';
import { WithRide } from '../../../components/rides/WithRide';
import { useRidePhotoForm } from '../../../hooks/rides/useRidePhotos';
import { useAccountId } from '../../../hooks/useStores';

function Photo({ ride, photo }: { ride: Ride; photo: RidePhoto }) {
  const { t } = useTranslation(['rides', 'common']);
  const { form, remove } = useRidePhotoForm(ride, photo);
  const isOwn = ride.ownerId === useAccountId();

  const captionForm = (
    <>
      <Notice message={form.error ?? remove.error} />
      <FormText control={form.control} name="caption" label={t('photos.caption')} />
      <Button label={t('common:save')} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title={ride.title}
      scroll={false}
      action={isOwn && <IconButton icon="trash-outline" label={t('photos.delete')} onPress={remove.run} />}
      footer={isOwn ? captionForm : !!photo.caption && <Text>{photo.caption}</Text>}
    >
      <View className="flex-1 bg-ink">
        <RidePicture
          ownerId={ride.ownerId}
          mediaId={photo.mediaId}
          label={photo.caption ?? ride.title}
          fit="contain"
        />
      </View>
    </Screen>
  );
}

export function RidePhotoScreen({ rideId, photoId }: { rideId: string; photoId: string }) {
  return (
    <WithRide rideId={rideId}>
      {(ride) => {
        const photo = ride.photos.find(({ id }) => id === photoId);
        return photo ? <Photo ride={ride} photo={photo} /> : <GoneScreen title={ride.title} />;
      }}
    </WithRide>
  );
}
