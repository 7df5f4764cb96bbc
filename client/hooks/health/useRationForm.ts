import { rationOn, rationSchema } from '@licol/domain/health/ration';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useRecord, useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

/** With no `rationId` it begins a new ration, from today's as a draft. */
export function useRationForm(horseId: string, rationId?: string) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { rations } = useStores();
  const { done, failed } = useFeedback();
  const today = useToday();
  const [saved] = useState(useRecord('rations', rationId));
  const current = rationOn(useRecordsWhere('rations', 'horseId', horseId), today);

  const form = useAppForm({
    schema: rationSchema,
    defaultValues: saved ?? { morning: '', ...current, horseId, firstDay: today },
    async onSubmit(values, edited) {
      await (saved ? rations.correct(saved, edited) : rations.add(values));
      navigation.goBack();
    },
  });

  async function remove() {
    done(t('ration.deleted'), await rations.remove(saved!));
    navigation.goBack();
  }

  return { form, saved, current, remove: () => remove().catch(failed) };
}
