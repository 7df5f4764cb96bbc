import { keptIds } from '@licol/domain/care/horse';
import { repriced, type Expense, type ExpenseForm } from '@licol/domain/history/expense';
import type { Batch, Records } from '../sync/records';

/** One horse makes it that horse's own. With none chosen, it is shared by those in the yard today. */
function bearerFields(records: Pick<Records, 'list'>, horseIds: string[]) {
  if (horseIds.length === 1) return { horseId: horseIds[0]!, sharedBy: [] };
  return { horseId: null, sharedBy: horseIds.length > 0 ? horseIds : [...keptIds(records.list('horses'))] };
}

export const addExpense = (batch: Batch, records: Pick<Records, 'list'>, form: ExpenseForm) =>
  batch.create('expenses', {
    ...form,
    ...bearerFields(records, form.horseIds),
    lastDay: form.repeat && form.lastDay,
  });

export function changeExpense(
  batch: Batch,
  records: Pick<Records, 'list'>,
  saved: Expense,
  form: ExpenseForm,
  edited: Partial<ExpenseForm>,
) {
  const from = (form.repeat && form.priceFrom) ?? form.day;
  const changes: Partial<Expense> = {
    ...edited,
    ...(edited.horseIds && bearerFields(records, form.horseIds)),
    ...(edited.amount && repriced({ ...saved, day: form.day }, from, form.amount)),
    ...(!form.repeat && { lastDay: null, amount: form.amount, priceChanges: [] }),
  };
  // A record never changes horse.
  if (changes.horseId === undefined || changes.horseId === saved.horseId)
    return batch.update('expenses', saved.id, changes);
  batch.remove('expenses', saved.id);
  batch.create('expenses', { ...saved, ...changes });
}
