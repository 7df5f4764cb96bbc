import { mediaUrl } from '@licol/domain/common/media';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { MediaImage } from '../kit';

interface Props {
  ownerId: string | null;
  mediaId: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. The rider's own photos stay on the phone; those of others go through the image cache. */
export function RidePicture({ ownerId, mediaId, label, fit = 'cover' }: Props) {
  const { accountId, serverUrl } = useStores();
  if (ownerId === accountId) return <MediaImage {...{ mediaId, label, fit }} />;
  return (
    <Image
      source={{ uri: serverUrl + mediaUrl(mediaId) }}
      recyclingKey={mediaId}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
