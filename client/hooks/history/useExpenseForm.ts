import { expenseFormSchema, latestAmount, nextPaymentDay, type Expense } from '@licol/domain/history/expense';
import { addExpense, changeExpense } from '../../stores/history/expenses';
import { byName } from '../../utils/byName';
import { useHorses } from '../care/useHorses';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useDeleteAndLeave } from './useDeleteAndLeave';
import { useWording } from './useWording';

export function useExpenseForm(openedHorseId?: string, saved?: Expense) {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const { records } = useStores();
  const today = useToday();
  const namedIds = saved ? [saved.horseId, ...saved.sharedBy] : [openedHorseId];
  const paidFor = useHorses('costs');
  const horses = byName([...paidFor.horses, ...paidFor.archived.filter(({ id }) => namedIds.includes(id))]);
  const isOnlyHorse = !saved && horses.length === 1;

  const form = useAppForm({
    schema: expenseFormSchema,
    defaultValues: {
      category: saved?.category,
      title: saved?.title ?? '',
      amount: format.toEdit(saved && latestAmount(saved)),
      day: saved?.day ?? today,
      repeat: saved?.repeat ?? null,
      lastDay: saved?.lastDay ?? '',
      notes: saved?.notes ?? '',
      horseIds: horses.map(({ id }) => id).filter((id) => isOnlyHorse || namedIds.includes(id)),
      changeFrom: (saved?.repeat && nextPaymentDay(saved, today)) ?? '',
    },
    async onSubmit(values, edited) {
      await records.save((batch) =>
        saved ? changeExpense(batch, records, saved, values, edited) : addExpense(batch, records, values),
      );
      navigation.goBack();
    },
  });

  return { form, horses, remove: useDeleteAndLeave('expenses', saved?.id, t('expenses.deleted')) };
}
