import type { RidePhoto } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { RidePicture } from './RidePicture';

interface Props {
  ownerId: string | null;
  photos: RidePhoto[];
  small?: boolean;
  onOpen(photoId: string): void;
}

export function PhotoStrip({ ownerId, photos, small, onOpen }: Props) {
  const { t } = useTranslation('rides');
  const size = small ? 'h-16 w-16 rounded-2xl' : 'h-32 w-32 rounded-3xl';
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={small ? 6 : 4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      renderItem={({ item: { id, mediaId, caption }, index }) => {
        const label = caption ?? t('photos.numbered', { number: index + 1 });
        return (
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => onOpen(id)}
            className={`mr-2 overflow-hidden bg-line active:opacity-70 ${size}`}
          >
            <RidePicture ownerId={ownerId} mediaId={mediaId} label={label} />
          </Pressable>
        );
      }}
    />
  );
}
