import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, GoneScreen, MediaImage, Notice, Screen } from '../../../components/kit';
import { useRecording } from '../../../hooks/rides/useRecording';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useStores } from '../../../hooks/useStores';

export function RecordingPhotoScreen({ photoId }: { photoId: string }) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const { recorder } = useStores();
  const { confirm } = useFeedback();
  const photos = useRecording('photos');
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  const remove = useAction(async () => {
    const question = { title: t('photos.deleteTitle'), label: t('common:delete') };
    if (!photo || !(await confirm({ ...question, icon: 'trash', destructive: true }))) return;
    navigation.goBack();
    await recorder.removePhoto(photo);
  });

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
