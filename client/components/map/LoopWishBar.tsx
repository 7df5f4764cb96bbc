import { LOOP_MODES } from '@licol/domain/loops/loop';
import { timeAtWalkS } from '@licol/domain/loops/pace';
import { changeWish, stepsFrom, type LoopWish } from '@licol/domain/map/loopWish';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Chip, ChipRow, IconButton, Text } from '../kit';
import { FloatingBack } from './FloatingBack';
import { MODE_ICONS } from './looks';

export function LoopWishBar({ wish, onChange }: { wish: LoopWish; onChange(wish: LoopWish): void }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { distance, mode, byTime } = wish;
  const length = format.distance(distance);
  const time = format.duration(timeAtWalkS(distance, mode));
  const { shorter, longer } = stepsFrom(wish);
  const step = (to: number | undefined) => ({
    disabled: !to,
    onPress: () => onChange({ ...wish, distance: to ?? distance }),
  });

  return (
    <>
      <View className="flex-row items-center gap-2">
        <FloatingBack />
        <View style={shadows.floating} className="flex-1 flex-row items-center rounded-full bg-white p-1">
          <IconButton icon="remove" label={t('loop.shorter')} {...step(shorter)} />
          <View accessible aria-live="polite" className="flex-1 items-center">
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {byTime ? time : length}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {t('loop.about', { amount: byTime ? length : time })}
            </Text>
          </View>
          <IconButton icon="add" label={t('loop.longer')} {...step(longer)} />
        </View>
      </View>
      <ChipRow scroll label={t('filters.label')}>
        {LOOP_MODES.map((each) => (
          <Chip
            key={each}
            role="radio"
            icon={MODE_ICONS[each]}
            label={t(`modes.${each}`)}
            chosen={each === mode}
            onPress={() => onChange(changeWish(wish, { mode: each }))}
          />
        ))}
        <Chip
          role="checkbox"
          icon="time-outline"
          label={t('loop.byTime')}
          chosen={byTime}
          onPress={() => onChange(changeWish(wish, { byTime: !byTime }))}
        />
      </ChipRow>
    </>
  );
}
