import { localTime } from '@licol/domain/common/time';
import { clockTimeOf } from '@licol/domain/health/clockTime';
import { givenDoseSchema } from '@licol/domain/health/treatmentForm';
import { useTranslation } from 'react-i18next';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { FormDate, FormScreen, GoneScreen } from '../../../components/kit';
import { useTreatment } from '../../../hooks/health/useTreatments';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useNow } from '../../../hooks/useNow';
import { useStores } from '../../../hooks/useStores';

/** Logs a dose given when needed, now or earlier. */
export function DoseFormScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { doses, devices } = useStores();
  const { done } = useFeedback();
  const treatment = useTreatment(treatmentId);
  const now = useNow();
  const zone = devices.clock.zone();
  const shown = localTime(now, zone);

  const form = useAppForm({
    schema: givenDoseSchema(clockTimeOf(now, zone)),
    defaultValues: shown,
    async onSubmit(when) {
      done(t('doses.marked.given', { count: 1 }), await doses.give(treatment!, when));
      navigation.goBack();
    },
  });
  if (!treatment) return <GoneScreen title={t('doses.log')} />;

  return (
    <FormScreen title={t('doses.log')} form={form}>
      <TreatmentCard treatment={treatment} />
      <FormDate control={form.control} name="day" label={t('doses.givenOn')} maximumDay={shown.day} />
      <FormDate control={form.control} name="time" mode="time" label={t('doses.givenAt')} />
    </FormScreen>
  );
}
