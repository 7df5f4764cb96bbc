import { MAX_PHOTOS, type Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStores } from '../../hooks/useStores';
import { IconButton, Notice, Section, Text } from '../kit';
import { RidePicture } from './RidePicture';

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
        <FlatList
          horizontal
          data={photos}
          initialNumToRender={4}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: { id, mediaId, caption }, index }) => {
            const label = caption ?? t('photos.numbered', { number: index + 1 });
            return (
              <Pressable
                role="button"
                aria-label={label}
                onPress={() => navigation.navigate('RidePhoto', { rideId: ride.id, photoId: id })}
                className="mr-2 h-32 w-32 overflow-hidden rounded-3xl bg-line active:opacity-70"
              >
                <RidePicture ownerId={ride.ownerId} mediaId={mediaId} label={label} />
              </Pressable>
            );
          }}
        />
      )}
    </Section>
  );
}
