import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { fieldMessagesOf } from '../utils/errors';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime, useStores } from './useStores';

interface Options<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** `edited` holds only what the rider touched: update with it, so that another phone's edits survive. */
  onSubmit(values: Output, edited: Partial<Output>): unknown;
  /** Whether leaving with unsaved text asks first. */
  guarded?: boolean;
}

export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  guarded = true,
}: Options<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { accountId, devices } = useStores();
  const { unsavedForms } = useRuntime();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { dirtyFields, errors } = form.formState;
  const submitting = useRef(false);

  const { run, busy, error } = useAction(async (values: Output) => {
    const edited = Object.entries(values).filter(([field]) => field in dirtyFields);
    submitting.current = true;
    try {
      await onSubmit(values, Object.fromEntries(edited) as Partial<Output>);
    } catch (fault) {
      const messages = Object.entries(fieldMessagesOf(fault)).filter(([field]) => field in form.getValues());
      if (messages.length === 0) throw fault;
      for (const [field, message] of messages)
        form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    } finally {
      submitting.current = false;
    }
  });

  const isUnsaved = guarded && !!accountId && Object.keys(dirtyFields).length > 0;
  useEffect(() => (isUnsaved ? unsavedForms.add() : undefined), [isUnsaved, unsavedForms]);
  usePreventRemove(isUnsaved, async ({ data }) => {
    const question = { title: t('discard.title'), body: t('discard.body'), cancelLabel: t('discard.keep') };
    if (
      submitting.current ||
      (await confirm({ ...question, label: t('discard.confirm'), destructive: true }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return {
    ...form,
    submit: () => form.handleSubmit(run, () => devices.haptics.signal('warning'))(),
    busy,
    error: error ?? (Object.keys(errors).length > 0 ? t('errors.fields') : undefined),
  };
}
