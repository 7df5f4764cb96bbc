import { EXPENSE_CATEGORIES, EXPENSE_REPEATS, type Expense } from '@licol/domain/history/expense';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../../components/history/icons';
import { FormChoice, FormDate, FormScreen, FormText, GoneScreen, IconButton } from '../../../components/kit';
import { useExpenseForm } from '../../../hooks/history/useExpenseForm';
import { useWording } from '../../../hooks/history/useWording';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecord } from '../../../hooks/useRecords';

function ExpenseForm({ horseId, saved }: { horseId?: string; saved?: Expense }) {
  const { t, format, category } = useWording();
  const { confirmDeletion } = useFeedback();
  const { form, horses, remove } = useExpenseForm(horseId, saved);
  const { control } = form;
  const [repeat, horseIds] = useWatch({ control, name: ['repeat', 'horseIds'] });
  const changed = saved?.repeat && repeat ? form.formState.dirtyFields : {};
  const prices = saved?.priceChanges.length
    ? [{ from: saved.day, amount: saved.amount }, ...saved.priceChanges]
    : [];

  const changeFrom = (words: 'priceFrom' | 'horsesFrom') => (
    <FormDate
      control={control}
      name="changeFrom"
      label={t(`expenses.${words}`)}
      hint={t(`expenses.${words}Hint`)}
      clearable
    />
  );

  async function confirmRemoval() {
    const question = { title: t('expenses.deleteTitle'), body: t('expenses.deleteBody') };
    if (!saved?.repeat || (await confirmDeletion(question))) await remove?.();
  }

  return (
    <FormScreen
      title={t('expenses.title')}
      form={form}
      action={
        remove && <IconButton icon="trash-outline" label={t('expenses.delete')} onPress={confirmRemoval} />
      }
    >
      <FormText
        control={control}
        name="amount"
        label={t('expenses.amount')}
        unit={format.currencySign()}
        inputMode="decimal"
        hint={prices
          .map(({ from, amount }) =>
            t('expenses.price', { amount: format.money(amount), day: format.day(from) }),
          )
          .join('\n')}
      />
      {!!changed.amount && !changed.horseIds && changeFrom('priceFrom')}
      <FormChoice
        control={control}
        name="category"
        label={t('expenses.category')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: category(value),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      {horses.length > 1 && (
        <FormChoice
          multiple
          control={control}
          name="horseIds"
          label={t('expenses.horses')}
          hint={
            horseIds.length === 1
              ? undefined
              : t(horseIds.length > 1 ? 'expenses.shared' : 'expenses.wholeYard')
          }
          options={horses.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {!!changed.horseIds && changeFrom('horsesFrom')}
      <FormChoice
        control={control}
        name="repeat"
        label={t('expenses.repeat')}
        options={[null, ...EXPENSE_REPEATS].map((value) => ({
          value,
          label: t(`expenses.repeats.${value ?? 'once'}`),
        }))}
      />
      <View className="flex-row flex-wrap gap-3">
        <FormDate
          control={control}
          name="day"
          label={t(repeat ? 'expenses.firstDay' : 'columns.date')}
          className="grow"
        />
        {!!repeat && (
          <FormDate
            control={control}
            name="lastDay"
            label={t('expenses.lastDay')}
            clearable
            className="grow"
          />
        )}
      </View>
      <FormText control={control} name="title" label={t('papers.name')} />
      <FormText control={control} name="notes" label={t('columns.notes')} multiline />
    </FormScreen>
  );
}

export function ExpenseFormScreen({ horseId, expenseId }: { horseId?: string; expenseId?: string }) {
  const { t } = useWording();
  const saved = useRecord('expenses', expenseId);
  if (expenseId && !saved) return <GoneScreen title={t('expenses.title')} />;
  return <ExpenseForm horseId={horseId} saved={saved} />;
}
