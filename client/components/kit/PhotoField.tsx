import { mediaUrl } from '@licol/domain/common/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStores } from '../../hooks/useStores';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

interface Props {
  name: string;
  photoUrl: string | null | undefined;
  onChange(photoUrl: string | null): unknown;
}

export function PhotoField({ name, photoUrl, onChange }: Props) {
  const { t } = useTranslation();
  const { media } = useStores();
  const pickPhoto = usePhotoPicker();
  const choose = useAction(async () => {
    const photo = await pickPhoto();
    if (photo) await onChange(mediaUrl(await media.add(photo)));
  });
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} photoUrl={photoUrl} size="large" />
        <Button
          small
          variant="quiet"
          icon="camera"
          label={t(photoUrl ? 'photo.change' : 'photo.add')}
          onPress={choose.run}
          className="shrink"
        />
        {!!photoUrl && (
          <IconButton icon="trash-outline" label={t('photo.remove')} onPress={() => onChange(null)} />
        )}
      </View>
      <Notice message={choose.error} />
    </View>
  );
}
