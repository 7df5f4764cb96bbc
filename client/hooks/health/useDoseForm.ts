import { localTime } from '@licol/domain/common/time';
import { clockTimeOf } from '@licol/domain/health/clockTime';
import { givenDoseSchema } from '@licol/domain/health/treatmentForm';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useNow } from '../useNow';
import { useStores } from '../useStores';
import { useTreatment } from './useTreatments';

export function useDoseForm(treatmentId: string) {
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
  return { form, treatment, today: shown.day };
}
