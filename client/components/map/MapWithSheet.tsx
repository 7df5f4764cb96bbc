import type { Insets } from '@licol/domain/map/camera';
import { minBy } from 'es-toolkit/array';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { shadows } from '../../constants/tokens';
import { SHEET_LEVELS, useSheetLevel } from '../../hooks/map/useSheetLevel';
import { useSize } from '../../hooks/map/useSize';
import { Column } from '../kit';

const HALF_SHARE = 0.44;
/** A flick carries the sheet as far as it would go in this many seconds. */
const FLICK_S = 0.15;

interface Props {
  /** Hand the insets to MapCanvas. */
  map(insets: Insets): ReactNode;
  /** Floats over the map, under the status bar. */
  top?: ReactNode;
  /** Round buttons that ride on the sheet's right shoulder. */
  controls?: ReactNode;
  /** Always in view. Dragging it moves the sheet. */
  header: ReactNode;
  /** Always in view, above the home bar. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. It then has no gutters. */
  scroll?: boolean;
  /** For a screen that moves the sheet itself. */
  level?: ReturnType<typeof useSheetLevel>;
  /** Another page starts at its top. */
  page?: string;
  /** In a tab, whose bar already clears the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

/** A whole screen: a map under a light sheet that is dragged, or tapped, between three heights. */
export function MapWithSheet(props: Props) {
  const { map, top, controls, header, footer, scroll = true, inTab, children } = props;
  const { t } = useTranslation('map');
  const safe = useSafeAreaInsets();
  const ownLevel = useSheetLevel();
  const [level, setLevel] = props.level ?? ownLevel;
  const [screen, onScreenLayout] = useSize();
  const [bar, onBarLayout] = useSize();
  const [head, onHeadLayout] = useSize();
  const [foot, onFootLayout] = useSize();

  const low = (head?.height ?? 0) + (foot?.height ?? 0);
  const half = Math.max(low, (screen?.height ?? 0) * HALF_SHARE);
  const full = Math.max(half, (screen?.height ?? 0) - (bar?.height ?? 0));
  const heights = { low, half, full };
  const resting = heights[level];

  const height = useSharedValue(0);
  useEffect(() => height.set(withTiming(resting)), [height, resting]);
  const sheetStyle = useAnimatedStyle(() => ({ height: height.get() }));

  function settle(near: number) {
    const next = minBy([...SHEET_LEVELS], (each) => Math.abs(heights[each] - near))!;
    height.set(withTiming(heights[next]));
    setLevel(next);
  }
  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => height.set(Math.min(full, Math.max(low, height.get() - changeY))))
    .onEnd(({ velocityY }) => scheduleOnRN(settle, height.get() - velocityY * FLICK_S));

  return (
    <View onLayout={onScreenLayout} className="flex-1 justify-end overflow-hidden bg-hairline">
      <View className="absolute inset-0">
        {screen && bar && map({ top: bar.height, bottom: Math.min(resting, half) })}
      </View>
      <View onLayout={onBarLayout} pointerEvents="box-none" className="absolute inset-x-0 top-0">
        <Column pointerEvents="box-none" style={{ paddingTop: safe.top + 8 }} className="gap-2 pb-2">
          {top}
        </Column>
      </View>
      {level !== 'full' && <View className="mb-7 mr-4 self-end roomy:mr-6">{controls}</View>}
      <Animated.View style={sheetStyle}>
        <View style={shadows.floating} className="flex-1 rounded-t-[38px] bg-white">
          <GestureDetector gesture={drag}>
            <View collapsable={false} onLayout={onHeadLayout}>
              <Pressable
                role="button"
                aria-label={t(level === 'full' ? 'sheet.shrink' : 'sheet.grow')}
                hitSlop={10}
                onPress={() => setLevel(level === 'half' ? 'full' : 'half')}
                className="h-7 items-center justify-center active:opacity-50"
              >
                <View className="h-1.5 w-12 rounded-full bg-skeleton" />
              </Pressable>
              <Column className="gap-3 pb-3">{header}</Column>
            </View>
          </GestureDetector>
          <View className="flex-1 overflow-hidden">
            {scroll ? (
              <ScrollView key={props.page} keyboardShouldPersistTaps="handled">
                <Column className="gap-4 pb-6">{children}</Column>
              </ScrollView>
            ) : (
              children
            )}
          </View>
          <View onLayout={onFootLayout} style={{ paddingBottom: inTab ? 0 : safe.bottom }}>
            {!!footer && <Column className="gap-2 border-t border-hairline py-3">{footer}</Column>}
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
