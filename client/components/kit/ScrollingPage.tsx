import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { Column } from './Column';

const ROOM_ABOVE = 16;

export function ScrollingPage({ paddingBottom, children }: { paddingBottom: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  const reveal = useCallback((view: View) => {
    view.measureLayout(content.current!, (_left, top) => {
      if (top >= offset.current) return;
      offset.current = top - ROOM_ABOVE;
      scroller.current?.scrollTo({ y: offset.current });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content}>
        <Column className="gap-4 pt-4" style={{ paddingBottom }}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </Column>
      </View>
    </ScrollView>
  );
}
