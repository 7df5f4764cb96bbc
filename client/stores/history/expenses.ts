import { isOwn, keptIds } from '@licol/domain/care/horse';
import { bilingual } from '@licol/domain/common/language';
import { invalidFields } from '@licol/domain/common/validation';
import { repriced, type Expense, type ExpenseForm } from '@licol/domain/history/expense';
import type { Batch, Records } from '../sync/records';

const SHARED_ALONE = bilingual(
  'An expense for someone else’s horse covers that horse alone. Choose one horse.',
  'Une dépense pour le cheval de quelqu’un d’autre ne concerne que lui. Choisissez un seul cheval.',
);

/** One horse makes it that horse's own. With none chosen, it is shared by those in the yard today. */
function bearerFields(records: Pick<Records, 'list'>, horseIds: string[]) {
  if (horseIds.length === 1) return { horseId: horseIds[0]!, sharedBy: [] };
  const sharedBy = horseIds.length > 0 ? horseIds : [...keptIds(records.list('horses').filter(isOwn))];
  const others = records.list('horses').filter((horse) => !isOwn(horse));
  if (others.some(({ id }) => sharedBy.length === 0 || sharedBy.includes(id)))
    throw invalidFields({ horseIds: SHARED_ALONE });
  return { horseId: null, sharedBy };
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
