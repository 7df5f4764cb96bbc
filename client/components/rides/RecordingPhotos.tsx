import { useRecording } from '../../hooks/rides/useRecording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccountId } from '../../hooks/useStores';
import { PhotoStrip } from './PhotoStrip';

/** The photos of the ride that is not saved yet. */
export function RecordingPhotos() {
  const navigation = useAppNavigation();
  const accountId = useAccountId();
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
