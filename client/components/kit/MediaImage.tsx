import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';

interface Props {
  mediaId: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** One of the account's own photos, filling its parent. */
export function MediaImage({ mediaId, label, fit = 'cover' }: Props) {
  const uri = useMediaUri(mediaId);
  return uri ? (
    <Image source={{ uri }} accessibilityLabel={label} contentFit={fit} style={StyleSheet.absoluteFill} />
  ) : null;
}
