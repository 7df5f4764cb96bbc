import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, GoneScreen, MediaImage, Notice, Screen } from '../../../components/kit';
import { useRecordingPhoto } from '../../../hooks/rides/useRidePhotos';

export function RecordingPhotoScreen({ photoId }: { photoId: string }) {
  const { t } = useTranslation('rides');
  const { photo, index, remove } = useRecordingPhoto(photoId);
  if (!photo) return <GoneScreen title={t('photos.title')} />;
  const title = t('photos.numbered', { number: index + 1 });
  const footer = (
    <>
      <Notice message={remove.error} />
      <Button variant="destructive" icon="trash-outline" label={t('photos.delete')} onPress={remove.run} />
    </>
  );
  return (
    <Screen title={title} scroll={false} footer={footer}>
      <View className="flex-1 bg-ink">
        <MediaImage mediaId={photo.mediaId} label={title} fit="contain" />
      </View>
    </Screen>
  );
}
