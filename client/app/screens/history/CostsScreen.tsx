import { costsOf, latestYearWithCosts } from '@licol/domain/history/costs';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CostBreakdown } from '../../../components/history/CostBreakdown';
import { MonthBars } from '../../../components/history/MonthBars';
import { YearStepper } from '../../../components/history/YearStepper';
import { Card, EmptyState, Figure, Screen, Text } from '../../../components/kit';
import { useWording } from '../../../hooks/history/useWording';
import { useCareLog } from '../../../hooks/history/useCareLog';
import { useToday } from '../../../hooks/useNow';

export function CostsScreen({ horseId, year: openedYear }: { horseId?: string; year?: string }) {
  const { t, format, cents, horse } = useWording();
  const today = useToday();
  const { careEvents } = useCareLog(horseId);
  const [chosenYear, setYear] = useState(openedYear);
  const year = useMemo(
    () => chosenYear ?? latestYearWithCosts(careEvents, format.zone),
    [chosenYear, careEvents, format.zone],
  );
  const costs = useMemo(() => costsOf(careEvents, year, format.zone), [careEvents, year, format.zone]);
  const monthsSoFar = today.startsWith(year) ? Number(today.slice(5, 7)) : 12;

  if (![...costs.byYear.values()].some(Boolean)) {
    return (
      <Screen title={t('costs.title')}>
        <EmptyState icon="wallet-outline" title={t('costs.emptyTitle')} body={t('costs.emptyBody')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('costs.title')}>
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
      <CostBreakdown costs={costs} horseId={horseId} year={year} onYear={setYear} />
    </Screen>
  );
}
