import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/tokens';
import { Column } from './Column';

interface Props {
  dark?: boolean;
  className?: string;
  children: ReactNode;
}

/** A panel at the foot of a screen. `-mt-10` makes it overlap the map above it. */
export function Sheet({ dark, className = '', children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={shadows.floating}
      className={`rounded-t-[38px] ${dark ? 'bg-ink' : 'bg-white'} ${className}`}
    >
      <View className={`my-3 h-1.5 w-12 self-center rounded-full ${dark ? 'bg-edge' : 'bg-line'}`} />
      <Column className="shrink gap-4" style={{ paddingBottom: 16 + bottom }}>
        {children}
      </Column>
    </View>
  );
}
