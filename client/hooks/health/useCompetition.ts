import { dayUpTo } from '@licol/domain/care/forms';
import { optional } from '@licol/domain/common/fields';
import { competitionProfileSchema } from '@licol/domain/health/competitionProfile';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useVaccinations, type RuledCourse } from './useVaccinations';

export function useCompetitionForm(horseId: string) {
  const navigation = useAppNavigation();
  const { competition } = useStores();
  const { profile, given } = useVaccinations(horseId);

  const attestedOn = optional(dayUpTo(useToday()));
  const form = useAppForm({
    schema: competitionProfileSchema.extend({ influenzaAttestedOn: attestedOn, ehvAttestedOn: attestedOn }),
    defaultValues: profile ?? competitionProfileSchema.parse({ horseId }),
    async onSubmit(values, edited) {
      await competition.save(values, edited);
      navigation.goBack();
    },
  });
  return { form, given };
}

/** Takes the day of the last booster, or null for a horse that had none. */
export function useBoosterAnswer(horseId: string, { disease }: RuledCourse) {
  const { t } = useTranslation('health');
  const { competition } = useStores();
  const { done, failed } = useFeedback();
  return (boosterOn: string | null) =>
    competition
      .answer(horseId, disease, boosterOn)
      .then((undo) => done(t('vaccines.answered'), undo), failed);
}
