import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HorsesField } from '../../../components/care/HorsesField';
import { PHONE_INPUT, PrintFormScreen } from '../../../components/health/PrintFormScreen';
import { FormDate, FormText, SwitchRow } from '../../../components/kit';
import { useYardSheetForm } from '../../../hooks/health/useSheetForms';

const MOST_CHIPS = 6;

export function YardSheetScreen({ horseId }: { horseId?: string }) {
  const { t } = useTranslation(['health', 'history']);
  const { form, horses, isOwn } = useYardSheetForm(horseId);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'horseIds' });
  const isLargeYard = horses.length > MOST_CHIPS;
  const hasAll = field.value.length === horses.length;

  return (
    <PrintFormScreen title={t('yardSheet.title')} intro={t('yardSheet.intro')} form={form}>
      {isLargeYard && (
        <SwitchRow
          label={t('yardSheet.allHorses', { count: horses.length })}
          value={hasAll}
          onChange={(all) => field.onChange(all ? horses.map(({ id }) => id) : [])}
        />
      )}
      {!(hasAll && (isLargeYard || horses.length === 1)) && (
        <HorsesField
          label={t('yardSheet.horses')}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      <FormDate control={control} name="firstDay" label={t('treatments.firstDay')} />
      <FormDate control={control} name="lastDay" label={t('treatments.lastDay')} />
      {field.value.some(isOwn) && (
        <FormText {...PHONE_INPUT} control={control} name="phone" label={t('history:stableSheet.phone')} />
      )}
    </PrintFormScreen>
  );
}
