import type { ImportPlan } from '@licol/domain/history/import/plan';
import { countBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { dotted } from '../../utils/dotted';
import { Figure, IconButton, Notice, Text } from '../kit';

interface Props {
  name: string;
  plan: ImportPlan;
  onChooseAgain(): void;
}

export function ImportSummary({ name, plan, onChooseAgain }: Props) {
  const { t, format } = useWording();
  const { added, completed, known, faults, unreadSheets } = plan;
  const [byCollection, assumed] = useMemo(
    () => [countBy(added, ({ collection }) => collection), added.filter((each) => each.isDayAssumed).length],
    [added],
  );
  const totals = {
    ...byCollection,
    horses: plan.newHorses.length,
    practitioners: plan.newPractitioners.length,
  };
  const counts = dotted(
    ...Object.entries(totals).map(
      ([what, total]) =>
        total > 0 && t(`import.counts.${what as keyof typeof totals}`, { total }).replaceAll(' ', '\u00a0'),
    ),
  );
  return (
    <>
      <View className="gap-3 rounded-3xl bg-ink p-4">
        <View className="flex-row items-center gap-3">
          <Text variant="value" color="brand" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <IconButton
            variant="onDark"
            icon="folder-open-outline"
            label={t('import.chooseAgain')}
            onPress={onChooseAgain}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-3">
          <Figure large onDark label={t('import.new')} value={format.number(added.length)} />
          <Figure large onDark label={t('import.known')} value={format.number(known)} />
          <Figure large onDark label={t('import.faulty')} value={format.number(faults.length)} />
        </View>
        {!!counts && (
          <Text variant="caption" color="skeleton">
            {counts}
          </Text>
        )}
      </View>
      <Notice tone="warning" message={assumed > 0 && t('import.daysAssumed', { count: assumed })} />
      <Notice
        tone="neutral"
        message={
          unreadSheets.length > 0 &&
          t('import.unreadSheets', { count: unreadSheets.length, names: unreadSheets.join(', ') })
        }
      />
      <Notice
        tone="info"
        message={
          added.length + completed.length + faults.length === 0 &&
          t(known > 0 ? 'import.allKnown' : 'import.noRows')
        }
      />
    </>
  );
}
