import { nextPayments } from '@licol/domain/history/expense';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Section } from '../kit';
import { CATEGORY_ICONS } from './icons';
import { RecordCard } from './RecordCard';

/** The expenses that have a payment still to come. */
export function RunningExpenses({ horseId }: { horseId?: string }) {
  const { t, format, expenseTitle, horseOrYard } = useWording();
  const { navigate } = useAppNavigation();
  const coming = nextPayments(useRecords('expenses'), useRecords('horses'), useToday()).filter(
    ({ horseIds }) => !horseId || horseIds.includes(horseId),
  );
  if (coming.length === 0) return null;
  return (
    <Section title={t('expenses.coming')}>
      {coming.map(({ expense, day, amount }) => (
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
    </Section>
  );
}
