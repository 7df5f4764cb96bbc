import { nextPayments } from '@licol/domain/history/expense';
import { useState } from 'react';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Button, Section } from '../kit';
import { CATEGORY_ICONS } from './icons';
import { RecordCard } from './RecordCard';

const FIRST_SHOWN = 5;

/** The expenses that have a payment still to come. */
export function RunningExpenses({ horseId }: { horseId?: string }) {
  const { t, format, expenseTitle, horseOrYard } = useWording();
  const { navigate } = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const coming = nextPayments(useRecords('expenses'), useRecords('horses'), useToday()).filter(
    ({ horseIds }) => !horseId || horseIds.includes(horseId),
  );
  if (coming.length === 0) return null;
  return (
    <Section title={t('expenses.coming')}>
      {(showsAll ? coming : coming.slice(0, FIRST_SHOWN)).map(({ expense, day, amount }) => (
        <RecordCard
          key={expense.id}
          icon={CATEGORY_ICONS[expense.category]}
          title={expenseTitle(expense)}
          figure={format.money(amount)}
          caption={dotted(
            format.day(day),
            expense.repeat && t(`expenses.repeats.${expense.repeat}`),
            horseOrYard(expense),
          )}
          onPress={() => navigate('ExpenseForm', { expenseId: expense.id })}
        />
      ))}
      {!showsAll && coming.length > FIRST_SHOWN && (
        <Button small variant="link" label={t('timeline.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
