import { mediaIdOf } from '@licol/domain/common/media';
import { View } from 'react-native';
import { MediaImage } from './MediaImage';
import { Text } from './Text';

const SIZES = {
  small: ['h-11 w-11 rounded-2xl', 'value'],
  medium: ['h-16 w-16 rounded-[22px]', 'hero'],
  large: ['h-24 w-24 rounded-[35px] border-4 border-white', 'figure'],
} as const;

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, photoUrl, size = 'medium' }: Props) {
  const [shape, variant] = SIZES[size];
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-brand ${shape}`}>
      <Text variant={variant} allowFontScaling={false}>
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
      {!!photoUrl && <MediaImage mediaId={mediaIdOf(photoUrl)} label={name} />}
    </View>
  );
}
