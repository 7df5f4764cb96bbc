import { useRecording } from '../../hooks/rides/useRecording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { PhotoStrip } from './PhotoStrip';

/** The photos of the ride that is not saved yet. */
export function RecordingPhotos() {
  const navigation = useAppNavigation();
  const { accountId } = useStores();
  const photos = useRecording('photos');
  if (photos.length === 0) return null;
  return (
    <PhotoStrip
      small
      ownerId={accountId}
      photos={photos}
      onOpen={(photoId) => navigation.navigate('RecordingPhoto', { photoId })}
    />
  );
}
