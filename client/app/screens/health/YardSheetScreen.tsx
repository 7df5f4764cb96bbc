import { plusDays } from '@licol/domain/health/schedule';
import { yardSheetSchema } from '@licol/domain/health/yardSheet';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HorsesField } from '../../../components/care/HorsesField';
import { PHONE_INPUT, PrintFormScreen } from '../../../components/health/PrintFormScreen';
import { FormDate, FormText, SwitchRow } from '../../../components/kit';
import { useHorses } from '../../../hooks/care/useHorses';
import { useOwnerPhone, usePrintForm } from '../../../hooks/health/usePrintForm';
import { usePrints } from '../../../hooks/health/usePrints';
import { useAccessTo } from '../../../hooks/useAccess';
import { useToday } from '../../../hooks/useNow';
import { useStores } from '../../../hooks/useStores';

const MOST_CHIPS = 6;

export function YardSheetScreen({ horseId }: { horseId?: string }) {
  const { t } = useTranslation(['health', 'history']);
  const { horseFiles } = useStores();
  const { yardSheet } = usePrints();
  const { horses } = useHorses();
  const today = useToday();

  const accessTo = useAccessTo();
  const isOwn = (id?: string) => accessTo(id).has('own');
  const form = usePrintForm({
    schema: yardSheetSchema,
    defaultValues: {
      horseIds: horses.map(({ id }) => id).filter((id) => !horseId || id === horseId),
      firstDay: today,
      lastDay: plusDays(today, 6),
      phone: useOwnerPhone(isOwn(horseId) ? horseId : undefined),
    },
    async onOutput(sheet, output) {
      if (sheet.phone) await horseFiles.savePhone(sheet.horseIds, sheet.phone);
      await yardSheet(sheet, output);
    },
  });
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
      {!(isLargeYard && hasAll) && (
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
