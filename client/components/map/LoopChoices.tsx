import type { OfferedLoop } from '@licol/domain/loops/loop';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../kit';

export function LoopChoices({
  loops,
  chosen,
  onChoose,
}: {
  loops: OfferedLoop[];
  chosen: OfferedLoop;
  onChoose(index: number): void;
}) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const format = useFormat();
  return (
    <View role="tablist" className="flex-row gap-2">
      {loops.map((loop, index) => {
        const isChosen = loop === chosen;
        return (
          <Pressable
            key={index}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChoose(index)}
            className={`min-h-14 flex-1 items-center justify-center rounded-2xl px-0.5 py-1.5 active:opacity-70 ${isChosen ? 'bg-ink' : 'bg-hairline'}`}
          >
            <Text
              variant="caption"
              color={isChosen ? 'white' : 'ink'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={2}
              className="text-center"
              style={{ fontWeight: 700, fontSize: 12, lineHeight: 14 }}
            >
              {loop.label === 'other_paths' && loop.towards && loop.towards !== loops[0]!.towards
                ? t('loop.by', { town: loop.towards })
                : t(`loop.labels.${loop.label}`)}
            </Text>
            <Text variant="value" maxFontSizeMultiplier={1.15} color={isChosen ? 'brand' : 'ink'}>
              {format.distance(loop.distanceM)}
            </Text>
            <Text variant="caption" color={isChosen ? 'skeleton' : 'subtle'} maxFontSizeMultiplier={1.15}>
              {t('loop.roadShare', { share: labels.share(loop.roadShare) })}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
