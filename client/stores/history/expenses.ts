import { isOwn, keptIds } from '@licol/domain/care/horse';
import { bilingual } from '@licol/domain/common/language';
import { invalidFields } from '@licol/domain/common/validation';
import {
  endingBefore,
  paymentsFrom,
  repriced,
  type Expense,
  type ExpenseForm,
} from '@licol/domain/history/expense';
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

/** Adds the record that takes over from an expense. Two phones that do so from the same payment make one. */
export const continueExpense = (batch: Batch, records: Pick<Records, 'derivedId'>, later: Expense) =>
  batch.create('expenses', later, records.derivedId('expenses', 'takes over', later.id, later.day));

export function changeExpense(
  batch: Batch,
  records: Pick<Records, 'list' | 'derivedId'>,
  saved: Expense,
  form: ExpenseForm,
  edited: Partial<ExpenseForm>,
) {
  const from = (form.repeat && form.changeFrom) ?? form.day;
  const changes: Partial<Expense> = {
    ...edited,
    ...(edited.amount && repriced({ ...saved, day: form.day }, from, form.amount)),
    ...(!form.repeat && { lastDay: null, amount: form.amount, priceChanges: [] }),
  };
  const later = edited.horseIds && paymentsFrom({ ...saved, ...changes }, from);
  if (!later) return batch.update('expenses', saved.id, changes);

  const bearers = bearerFields(records, form.horseIds);
  const hasEarlierPayments = later.day > form.day;
  if (!hasEarlierPayments && bearers.horseId === saved.horseId)
    return batch.update('expenses', saved.id, { ...changes, ...bearers });
  // A record never changes horse, and earlier payments keep theirs, so another expense takes over.
  if (hasEarlierPayments)
    batch.update('expenses', saved.id, { ...changes, ...endingBefore(saved, later.day) });
  else batch.remove('expenses', saved.id);
  continueExpense(batch, records, { ...saved, ...changes, ...bearers, ...later });
}
