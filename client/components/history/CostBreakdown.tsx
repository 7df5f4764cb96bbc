import type { YearCosts } from '@licol/domain/history/costs';
import type { TimelineFilter } from '@licol/domain/history/timelineSearch';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Icon, Segments, Text } from '../kit';

const VIEWS = ['byKind', 'byHorse', 'byMonth', 'byYear'] as const;

interface Share {
  label: string;
  total: number;
  detail?: string;
  onPress(): void;
}

function Shares({ shares }: { shares: Share[] }) {
  const { cents } = useWording();
  const largest = Math.max(...shares.map(({ total }) => total));
  return shares
    .filter(({ total }) => total > 0)
    .map(({ label, total, detail, onPress }, index) => (
      <Pressable
        key={index}
        role="button"
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-2 px-4 py-2.5 active:opacity-70"
      >
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {label}
            </Text>
            <Text variant="value">{cents(total)}</Text>
          </View>
          <View className="h-2 rounded-full bg-hairline">
            <View
              style={{ width: `${(100 * total) / largest}%` }}
              className="h-2 min-w-2 rounded-full bg-brand"
            />
          </View>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Pressable>
    ));
}

const dearestFirst = (shares: Share[]) => shares.sort((a, b) => b.total - a.total);

interface Props {
  costs: YearCosts;
  /** Latest first. */
  byYear: [year: string, total: number][];
  horseId?: string;
  year: string;
  monthsSoFar: number;
  onYear(year: string): void;
}

/** Each row opens what makes up its total. */
export function CostBreakdown({ costs, byYear, horseId, year, monthsSoFar, onYear }: Props) {
  const { t, kind, category, horseOrYard, period, cents } = useWording();
  const { push } = useAppNavigation();
  const [chosen, setChosen] = useState<(typeof VIEWS)[number]>('byKind');
  const view = costs.total > 0 ? chosen : 'byYear';
  const options = VIEWS.filter((value) => !horseId || value !== 'byHorse').map((value) => ({
    value,
    label: t(`costs.${value}`),
  }));
  const inHistory = (label: string, total: number, filter: TimelineFilter): Share => ({
    label,
    total,
    onPress: () => push('History', { horseId, period: year, ...filter }),
  });

  const sharesIn = {
    byKind: () =>
      dearestFirst([
        ...[...costs.byKind].map(([each, total]) => inHistory(kind(each), total, { kind: each })),
        ...[...costs.byCategory].map(([each, total]) =>
          inHistory(category(each), total, { kind: 'expense', category: each }),
        ),
      ]),
    byHorse: () =>
      dearestFirst(
        [...costs.byHorse].map(([id, total]) => ({
          label: horseOrYard({ horseId: id }),
          total,
          detail: t('costs.average', { amount: cents(Math.round(total / monthsSoFar)) }),
          onPress: () =>
            id ? push('Costs', { horseId: id, year }) : push('History', { kind: 'expense', period: year }),
        })),
      ),
    byMonth: () =>
      [...costs.byMonth].map(([month, total]) => inHistory(period(month), total, { period: month })),
    byYear: () => byYear.map(([label, total]) => ({ label, total, onPress: () => onYear(label) })),
  };

  return (
    <>
      {costs.total > 0 && <Segments options={options} value={view} onChange={setChosen} />}
      <Card flush className="py-2">
        <Shares shares={sharesIn[view]()} />
      </Card>
    </>
  );
}
