import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Card } from './Card';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function LoadingCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Animated.View style={still ? undefined : PULSE}>
            <View className="flex-row items-center gap-3">
              <View className="h-14 w-14 rounded-2xl bg-line" />
              <View className="flex-1 gap-2">
                <View className="h-4 w-2/3 rounded-full bg-skeleton" />
                <View className="h-3 w-1/2 rounded-full bg-line" />
              </View>
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}
