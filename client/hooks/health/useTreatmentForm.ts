import { dayOf } from '@licol/domain/common/time';
import { endOfPast, phaseOn } from '@licol/domain/health/doses';
import { DAILY } from '@licol/domain/health/schedule';
import { regimenOf, stepOn } from '@licol/domain/health/steps';
import {
  draftOf,
  hasPast,
  treatmentFormSchema,
  type TreatmentFormInput,
} from '@licol/domain/health/treatmentForm';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useStores } from '../useStores';
import { useTicks, useTreatment } from './useTreatments';

export interface TreatmentFormParams {
  horseId: string;
  treatmentId?: string;
  /** A finished treatment to begin again. */
  likeId?: string;
  episodeId?: string;
}

export type TreatmentFormState = ReturnType<typeof useTreatmentForm>['form'];

export function useTreatmentForm({ horseId, treatmentId, likeId, episodeId }: TreatmentFormParams) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { treatments } = useStores();
  const { done } = useFeedback();
  const { zone, toEdit } = useFormat();
  const now = useNow();
  const today = dayOf(now, zone);
  const [saved] = useState(useTreatment(treatmentId));
  const like = useTreatment(likeId);
  const ticks = useTicks(saved);

  const fresh: TreatmentFormInput = {
    horseId,
    episodeId,
    ...(like
      ? pick(like, ['product', 'route', 'withdrawalDays', 'givenBy', 'notes'])
      : { product: '', route: 'oral' }),
    steps: [like ? regimenOf(like.steps.at(-1)!) : { dose: '', times: ['08:00'], schedule: DAILY }],
    firstDay: today,
    lastDay: '',
    reminds: true,
  };
  const drafts = saved?.steps.map((step) => ({ ...draftOf(step), stockPerDose: toEdit(step.stockPerDose) }));
  const form = useAppForm({
    schema: treatmentFormSchema,
    defaultValues: saved ? { ...saved, steps: drafts, correctsPast: false } : fresh,
    async onSubmit(values, edited) {
      await (saved ? treatments.change(saved, values, edited) : treatments.add(values));
      done(t('treatments.saved'));
      if (like) navigation.popTo('Treatments', { horseId });
      else navigation.goBack();
    },
  });

  const step = saved && phaseOn(saved, today) === 'current' ? stepOn(saved, today) : undefined;
  return {
    form,
    saved,
    /** The step under way, when some of its doses are already behind. */
    stepWithPast: step && hasPast(step, endOfPast(saved!, ticks, now, zone)) ? step : undefined,
    pastSteps: step ? saved!.steps.indexOf(step) : 0,
  };
}
