import { useTranslation } from 'react-i18next';
import { PHONE_INPUT, PrintFormScreen } from '../../../components/health/PrintFormScreen';
import { RationRow } from '../../../components/health/RationRow';
import { FormText } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useStableSheetForm } from '../../../hooks/health/useSheetForms';

export function StableSheetScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation(['history', 'health']);
  const form = useStableSheetForm(horseId);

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
