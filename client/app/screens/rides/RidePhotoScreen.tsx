import { photoSchema, type Ride, type RidePhoto } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormText, GoneScreen, IconButton, Notice, Screen, Text } from '../../../components/kit';
import { RidePicture } from '../../../components/rides/RidePicture';
import { WithRide } from '../../../components/rides/WithRide';
import { useAction } from '../../../hooks/useAction';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useStores } from '../../../hooks/useStores';

const captionSchema = photoSchema.pick({ caption: true });

function Photo({ ride, photo }: { ride: Ride; photo: RidePhoto }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const { rides, media, accountId } = useStores();
  const { confirm } = useFeedback();
  const isOwn = ride.ownerId === accountId;

  const form = useAppForm({
    schema: captionSchema,
    defaultValues: { caption: photo.caption ?? '' },
    async onSubmit({ caption }) {
      await rides.edit({ action: 'putPhoto', rideId: ride.id, fields: { ...photo, caption } });
      navigation.goBack();
    },
  });

  const remove = useAction(async () => {
    const question = { title: t('photos.deleteTitle'), label: t('common:delete') };
    if (!(await confirm({ ...question, icon: 'trash', destructive: true }))) return;
    await rides.edit({ action: 'deletePhoto', rideId: ride.id, photoId: photo.id });
    navigation.goBack();
    await media.forget(photo.mediaId);
  });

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
