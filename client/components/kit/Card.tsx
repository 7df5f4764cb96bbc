import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../../constants/tokens';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so put no other button inside. */
  onPress?(): unknown;
  /** Leaves out the padding. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, flush, className = '' }: Props) {
  const look = `rounded-3xl border border-hairline bg-white ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={shadows.card}
      className={`active:opacity-70 ${look}`}
    >
      {children}
    </Pressable>
  ) : (
    <View style={shadows.card} className={look}>
      {children}
    </View>
  );
}
