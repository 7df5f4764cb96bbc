import { MAX_PHOTOS, type Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useAddRidePhoto } from '../../hooks/rides/useRidePhotos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton, Notice, Section, Text } from '../kit';
import { PhotoStrip } from './PhotoStrip';

export function RideGallery({ ride, isOwn }: { ride: Ride; isOwn: boolean }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const add = useAddRidePhoto(ride.id);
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
