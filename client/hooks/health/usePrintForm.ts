import { useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAccessTo } from '../useAccess';
import type { Output } from './usePrints';
import { useAppForm } from '../useAppForm';
import { useRecords } from '../useRecords';

interface Options<Input, Values> {
  schema: z.ZodType<Values, Input>;
  defaultValues: DefaultValues<Input>;
  onOutput(values: Values, output: Output): Promise<unknown>;
}

/** A form that ends in a print or a PDF, and stays open for another. */
export function usePrintForm<Input extends FieldValues, Values extends FieldValues>({
  onOutput,
  ...options
}: Options<Input, Values>) {
  const output = useRef<Output>('print');
  const form = useAppForm({
    ...options,
    async onSubmit(values: Values) {
      await onOutput(values, output.current);
      form.reset(form.getValues());
    },
  });
  function send(chosen: Output) {
    output.current = chosen;
    return form.submit();
  }
  return { ...form, send };
}

/** The number last given on this horse's sheet, or else on another's of the rider's own. */
export function useOwnerPhone(horseId?: string) {
  const accessTo = useAccessTo();
  const isOwn = (id?: string) => accessTo(id).has('own');
  const sheets = useRecords('stableSheets').filter(
    (sheet) => sheet.phone && (sheet.horseId === horseId || (isOwn(horseId) && isOwn(sheet.horseId))),
  );
  return (sheets.find((sheet) => sheet.horseId === horseId) ?? sheets[0])?.phone ?? '';
}
