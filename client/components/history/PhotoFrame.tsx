import { View } from 'react-native';
import { Icon, MediaImage } from '../kit';

interface Props {
  mediaId: string;
  label?: string;
  fit?: 'cover' | 'contain';
  /** Gives the size. */
  className: string;
}

/** A photo, over an icon that stays in view until the file is on this phone. */
export function PhotoFrame({ mediaId, label = '', fit, className }: Props) {
  return (
    <View
      aria-hidden={!label}
      className={`items-center justify-center overflow-hidden rounded-2xl bg-hairline ${className}`}
    >
      <Icon name="image-outline" size={32} color="muted" />
      <MediaImage key={mediaId} mediaId={mediaId} label={label} fit={fit} />
    </View>
  );
}
