import { MAX_PHOTOS, type Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStores } from '../../hooks/useStores';
import { IconButton, Notice, Section, Text } from '../kit';
import { PhotoStrip } from './PhotoStrip';

export function RideGallery({ ride, isOwn }: { ride: Ride; isOwn: boolean }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const { rides } = useStores();
  const pickPhoto = usePhotoPicker();
  const add = useAction(async () => {
    const photo = await pickPhoto();
    if (photo) await rides.addPhoto(ride.id, photo);
  });
  const { photos } = ride;
  if (!isOwn && photos.length === 0) return null;
  const mayAdd = isOwn && photos.length < MAX_PHOTOS;
  return (
    <Section
      title={t('photos.title')}
      action={mayAdd && <IconButton icon="camera" label={t('common:photo.add')} onPress={add.run} />}
    >
      <Notice message={add.error} />
      {photos.length === 0 ? (
        <Text color="subtle">{t('photos.none')}</Text>
      ) : (
        <PhotoStrip
          ownerId={ride.ownerId}
          photos={photos}
          onOpen={(photoId) => navigation.navigate('RidePhoto', { rideId: ride.id, photoId })}
        />
      )}
    </Section>
  );
}
