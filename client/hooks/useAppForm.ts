import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { fieldMessagesOf } from '../utils/errors';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useDevices } from './useStores';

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
  const devices = useDevices();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { dirtyFields, errors } = form.formState;
  const whileSaving = useDiscardGuard(guarded && Object.keys(dirtyFields).length > 0);

  const { run, busy, error } = useAction(async (values: Output) => {
    const edited = Object.entries(values).filter(([field]) => field in dirtyFields);
    try {
      await whileSaving(() => onSubmit(values, Object.fromEntries(edited) as Partial<Output>));
    } catch (fault) {
      const messages = Object.entries(fieldMessagesOf(fault)).filter(([field]) => field in form.getValues());
      if (messages.length === 0) throw fault;
      for (const [field, message] of messages)
        form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    }
  });

  return {
    ...form,
    submit: () => form.handleSubmit(run, () => devices.haptics.signal('warning'))(),
    busy,
    error: error ?? (Object.keys(errors).length > 0 ? t('errors.fields') : undefined),
  };
}
