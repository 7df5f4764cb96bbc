import { photoSchema, type Ride, type RidePhoto } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { usePhotoPicker } from '../usePhotoPicker';
import { useStores } from '../useStores';
import { useRecording } from './useRecording';

const captionSchema = photoSchema.pick({ caption: true });

export function useAddRidePhoto(rideId: string) {
  const { rides } = useStores();
  const pickPhoto = usePhotoPicker();
  return useAction(async () => {
    const photo = await pickPhoto();
    if (photo) await rides.addPhoto(rideId, photo);
  });
}

export function useRidePhotoForm(ride: Ride, photo: RidePhoto) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { rides, media } = useStores();
  const { confirmDeletion } = useFeedback();

  const form = useAppForm({
    schema: captionSchema,
    defaultValues: { caption: photo.caption ?? '' },
    async onSubmit({ caption }) {
      await rides.edit({ action: 'putPhoto', rideId: ride.id, fields: { ...photo, caption } });
      navigation.goBack();
    },
  });

  const remove = useAction(async () => {
    if (!(await confirmDeletion({ title: t('photos.deleteTitle') }))) return;
    await rides.edit({ action: 'deletePhoto', rideId: ride.id, photoId: photo.id });
    navigation.goBack();
    await media.forget(photo.mediaId);
  });

  return { form, remove };
}

/** A photo of the ride that is not saved yet. */
export function useRecordingPhoto(photoId: string) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { recorder } = useStores();
  const { confirmDeletion } = useFeedback();
  const photos = useRecording('photos');
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  const remove = useAction(async () => {
    if (!photo || !(await confirmDeletion({ title: t('photos.deleteTitle') }))) return;
    navigation.goBack();
    await recorder.removePhoto(photo);
  });

  return { photo, index, remove };
}
