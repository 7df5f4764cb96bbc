import type { Treatment } from '@licol/domain/health/steps';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

export function useTreatmentActions(treatment: Treatment) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { treatments } = useStores();
  const { confirmDeletion, done, failed } = useFeedback();
  return {
    stop: () => treatments.stop(treatment).then((undo) => done(t('treatments.stopped'), undo), failed),
    async remove() {
      const question = { title: t('treatments.deleteTitle'), body: t('treatments.deleteBody') };
      if (await confirmDeletion({ ...question, label: t('treatments.delete') }))
        await treatments.remove(treatment).then(navigation.goBack, failed);
    },
  };
}
