import { timeAtWalkS, WALKING_PACE } from '@licol/domain/loops/pace';
import { changeWish, stepsFrom } from '@licol/domain/map/loopWish';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '../../constants/tokens';
import { useLabels } from '../../hooks/map/useLabels';
import type { LoopFinder } from '../../hooks/map/useLoopFinder';
import { useFormat } from '../../hooks/useFormat';
import { Chip, ChipRow } from '../kit';
import { FloatingBack } from './FloatingBack';
import { ModeChips } from './ModeChips';
import { Stepper } from './Stepper';

export function LoopWishBar({ finder: { wish, paces, setWish } }: { finder: LoopFinder }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const labels = useLabels();
  const { distance, mode, byTime } = wish;
  const pace = paces[mode];
  const length = format.distance(distance);
  const time = format.duration(timeAtWalkS(distance, mode, pace));
  const { shorter, longer } = stepsFrom(wish, paces);
  const amount = byTime ? length : time;

  return (
    <>
      <View className="flex-row items-center gap-2">
        <FloatingBack />
        <View style={shadows.floating} className="flex-1 rounded-full bg-white">
          <Stepper
            value={byTime ? time : length}
            detail={
              pace === WALKING_PACE[mode]
                ? t('loop.about', { amount })
                : t('loop.atPace', { amount, pace: labels.pace(pace) })
            }
            less={{ label: t('loop.shorter'), to: shorter }}
            more={{ label: t('loop.longer'), to: longer }}
            onChange={(next) => setWish({ ...wish, distance: next })}
          />
        </View>
      </View>
      <ChipRow scroll label={t('filters.label')}>
        <ModeChips mode={mode} onChange={(next) => setWish(changeWish(wish, { mode: next }, paces))} />
        <Chip
          role="checkbox"
          icon="time-outline"
          label={t('loop.byTime')}
          chosen={byTime}
          onPress={() => setWish(changeWish(wish, { byTime: !byTime }, paces))}
        />
      </ChipRow>
    </>
  );
}
