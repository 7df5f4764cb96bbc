import { useTranslation } from 'react-i18next';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { FormDate, FormScreen, GoneScreen } from '../../../components/kit';
import { useDoseForm } from '../../../hooks/health/useDoseForm';

/** Logs a dose given when needed, now or earlier. */
export function DoseFormScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const { form, treatment, today } = useDoseForm(treatmentId);
  if (!treatment) return <GoneScreen title={t('doses.log')} />;

  return (
    <FormScreen title={t('doses.log')} form={form}>
      <TreatmentCard treatment={treatment} />
      <FormDate control={form.control} name="day" label={t('doses.givenOn')} maximumDay={today} />
      <FormDate control={form.control} name="time" mode="time" label={t('doses.givenAt')} />
    </FormScreen>
  );
}
