import { stableSheetSchema } from '@licol/domain/history/stableSheet';
import { useTranslation } from 'react-i18next';
import { PHONE_INPUT, PrintFormScreen } from '../../../components/health/PrintFormScreen';
import { RationRow } from '../../../components/health/RationRow';
import { FormText } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useOwnerPhone, usePrintForm } from '../../../hooks/health/usePrintForm';
import { usePrints } from '../../../hooks/health/usePrints';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

export function StableSheetScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation(['history', 'health']);
  const { horseFiles } = useStores();
  const { horseDocument } = usePrints(horseId);
  const [saved] = useRecordsWhere('stableSheets', 'horseId', horseId);

  const form = usePrintForm({
    schema: stableSheetSchema,
    defaultValues: { horseId, phone: useOwnerPhone(horseId), instructions: saved?.instructions ?? '' },
    async onOutput(values, output) {
      await horseFiles.saveSheet(values);
      await horseDocument('stableSheet', output);
    },
  });

  return (
    <PrintFormScreen
      title={t('stableSheet.title')}
      intro={t('health:stableSheet.intro', { name: useHorseName(horseId) })}
      form={form}
    >
      <FormText {...PHONE_INPUT} control={form.control} name="phone" label={t('stableSheet.phone')} />
      <RationRow horseId={horseId} />
      <FormText
        control={form.control}
        name="instructions"
        label={t('stableSheet.instructions')}
        placeholder={t('health:stableSheet.example')}
        hint={t('stableSheet.kept')}
        multiline
        numberOfLines={8}
      />
    </PrintFormScreen>
  );
}
