import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { dotted } from '../../utils/dotted';
import { Text } from '../kit';

interface Props {
  leading: ReactNode;
  title: string;
  /** Those that are set are joined into one line. */
  details?: (string | null | undefined | false)[];
  /** At the right, or with the details when the text is large. */
  trailing?: string | null;
  onPress?(): unknown;
}

/** One line of a list in a sheet, denser than a card. */
export function Row({ leading, title, details = [], trailing, onPress }: Props) {
  const isTight = useLargeText() && details.length > 0;
  const detail = dotted(isTight && trailing?.replace('\n', ' '), ...details);
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="strong" color="ink">
          {title}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      {!!trailing && !isTight && (
        <Text variant="caption" color="ink" className="text-right" style={{ fontWeight: 900 }}>
          {trailing}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View className="flex-row items-center gap-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
