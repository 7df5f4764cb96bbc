import type { Costs } from '@licol/domain/history/costs';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Icon, Segments, Text } from '../kit';

const VIEWS = ['byKind', 'byHorse', 'byMonth', 'byYear'] as const;

interface SharesProps<Key> {
  totals: [Key, number][];
  labelOf(key: Key): string;
  onPress(key: Key): void;
}

function Shares<Key extends string>({ totals, labelOf, onPress }: SharesProps<Key>) {
  const { cents } = useWording();
  const largest = Math.max(...totals.map(([, total]) => total));
  return totals
    .filter(([, total]) => total > 0)
    .map(([key, total]) => (
      <Pressable
        key={key}
        role="button"
        onPress={() => onPress(key)}
        className="min-h-14 flex-row items-center gap-2 px-4 py-2.5 active:opacity-70"
      >
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {labelOf(key)}
            </Text>
            <Text variant="value">{cents(total)}</Text>
          </View>
          <View className="h-2 rounded-full bg-hairline">
            <View
              style={{ width: `${(100 * total) / largest}%` }}
              className="h-2 min-w-2 rounded-full bg-brand"
            />
          </View>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Pressable>
    ));
}

const dearestFirst = <Key,>(totals: Map<Key, number>) => [...totals].sort((a, b) => b[1] - a[1]);

interface Props {
  costs: Costs;
  horseId?: string;
  year: string;
  onYear(year: string): void;
}

/** Each row opens what makes up its total. */
export function CostBreakdown({ costs, horseId, year, onYear }: Props) {
  const { t, kind, horse, period } = useWording();
  const { push } = useAppNavigation();
  const [chosen, setChosen] = useState<(typeof VIEWS)[number]>('byKind');
  const view = costs.total > 0 ? chosen : 'byYear';
  const options = VIEWS.filter((value) => !horseId || value !== 'byHorse').map((value) => ({
    value,
    label: t(`costs.${value}`),
  }));

  return (
    <>
      {costs.total > 0 && <Segments options={options} value={view} onChange={setChosen} />}
      <Card flush className="py-2">
        {view === 'byKind' && (
          <Shares
            totals={dearestFirst(costs.byKind)}
            labelOf={kind}
            onPress={(type) => push('History', { horseId, kind: type, period: year })}
          />
        )}
        {view === 'byHorse' && (
          <Shares
            totals={dearestFirst(costs.byHorse)}
            labelOf={(id) => horse({ horseId: id })}
            onPress={(id) => push('Costs', { horseId: id, year })}
          />
        )}
        {view === 'byMonth' && (
          <Shares
            totals={[...costs.byMonth]}
            labelOf={period}
            onPress={(month) => push('History', { horseId, period: month })}
          />
        )}
        {view === 'byYear' && (
          <Shares totals={[...costs.byYear].sort().reverse()} labelOf={period} onPress={onYear} />
        )}
      </Card>
    </>
  );
}
