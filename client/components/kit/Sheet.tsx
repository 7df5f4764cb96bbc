import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/tokens';
import { Column } from './Column';
import { Icon } from './Icon';

interface Props {
  dark?: boolean;
  className?: string;
  /** Makes its handle a button that folds it away. The screen decides what is left in view. */
  fold?: { isFolded: boolean; label: string; onToggle(): void };
  children: ReactNode;
}

/** A panel at the foot of a screen. `-mt-10` makes it overlap the map above it. */
export function Sheet({ dark, className = '', fold, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={shadows.floating}
      className={`rounded-t-[38px] ${dark ? 'bg-ink' : 'bg-white'} ${className}`}
    >
      {fold ? (
        <Pressable
          role="button"
          aria-label={fold.label}
          hitSlop={{ top: 12 }}
          onPress={fold.onToggle}
          className="h-9 items-center justify-center active:opacity-50"
        >
          <Icon
            name={fold.isFolded ? 'chevron-up' : 'chevron-down'}
            size={28}
            color={dark ? 'faint' : 'muted'}
          />
        </Pressable>
      ) : (
        <View className={`my-3 h-1.5 w-12 self-center rounded-full ${dark ? 'bg-edge' : 'bg-line'}`} />
      )}
      <Column className="shrink gap-4" style={{ paddingBottom: 16 + bottom }}>
        {children}
      </Column>
    </View>
  );
}
