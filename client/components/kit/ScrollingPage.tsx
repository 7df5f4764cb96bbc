import { minBy } from 'es-toolkit/array';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { Column } from './Column';

const MARGIN = 16;
/** Time for all of a form's errors to come, and for its footer to grow with its own. */
const SETTLE_MS = 100;

export function ScrollingPage({ paddingBottom, children }: { paddingBottom: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const height = useRef(Infinity);
  const faulty = useRef<{ top: number; bottom: number }[]>([]);

  const reveal = useCallback((view: View) => {
    function showFirst() {
      const { top, bottom } = minBy(faulty.current.splice(0), (field) => field.top)!;
      const y = Math.min(top - MARGIN, Math.max(offset.current, bottom + MARGIN - height.current));
      if (y !== offset.current) scroller.current?.scrollTo({ y });
    }
    view.measureLayout(content.current!, (_left, top, _width, tall) => {
      if (faulty.current.push({ top, bottom: top + tall }) === 1) setTimeout(showFirst, SETTLE_MS);
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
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
