import { emptyYear } from '@licol/domain/history/costs';
import { useState } from 'react';
import { View } from 'react-native';
import { CostBreakdown } from '../../../components/history/CostBreakdown';
import { MonthBars } from '../../../components/history/MonthBars';
import { RunningExpenses } from '../../../components/history/RunningExpenses';
import { YearStepper } from '../../../components/history/YearStepper';
import { Button, Card, EmptyState, Figure, GoneScreen, Screen, Text } from '../../../components/kit';
import { useCostsByYear } from '../../../hooks/history/useCosts';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';

export function CostsScreen({ horseId, year: openedYear }: { horseId?: string; year?: string }) {
  const { t, cents, horse } = useWording();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const years = useCostsByYear(horseId);
  const byYear = [...years]
    .map(([each, { total }]): [string, number] => [each, total])
    .filter(([, total]) => total > 0)
    .sort()
    .reverse();
  const [chosenYear, setYear] = useState(openedYear);
  const year = chosenYear ?? byYear[0]?.[0] ?? today.slice(0, 4);
  const costs = years.get(year) ?? emptyYear(year);
  const monthsSoFar = today.startsWith(year) ? Number(today.slice(5, 7)) : 12;

  if (horseId && !horse({ horseId })) return <GoneScreen title={t('costs.title')} />;
  return (
    <Screen
      title={t('costs.title')}
      footer={
        <Button icon="add" label={t('expenses.add')} onPress={() => navigate('ExpenseForm', { horseId })} />
      }
    >
      {byYear.length === 0 ? (
        <EmptyState icon="wallet-outline" title={t('costs.emptyTitle')} body={t('costs.emptyBody')} />
      ) : (
        <>
          <Card className="gap-4">
            <YearStepper year={year} onChange={setYear} />
            <View>
              <Figure
                large
                label={horseId ? horse({ horseId }) : t('timeline.any.horseId')}
                value={cents(costs.total)}
              />
              <Text variant="strong" color="subtle">
                {costs.total > 0
                  ? t('costs.average', { amount: cents(Math.round(costs.total / monthsSoFar)) })
                  : t('costs.nothing', { year })}
              </Text>
            </View>
            {costs.total > 0 && <MonthBars byMonth={costs.byMonth} />}
            {costs.unpriced > 0 && (
              <Text variant="caption">{t('costs.unpriced', { count: costs.unpriced })}</Text>
            )}
          </Card>
          <CostBreakdown {...{ costs, byYear, horseId, year, monthsSoFar }} onYear={setYear} />
        </>
      )}
      <RunningExpenses horseId={horseId} />
    </Screen>
  );
}
