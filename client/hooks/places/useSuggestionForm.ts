import { InvalidInput } from '@licol/domain/common/validation';
import {
  suggestionFrom,
  suggestionFormSchema,
  USUAL_RANGE_KM,
  type SuggestionDraft,
} from '@licol/domain/places/suggestion';
import { useTranslation } from 'react-i18next';
import { useOrigin } from '../map/useOrigin';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useRecord } from '../useRecords';
import { useStores } from '../useStores';

const EMPTY = { name: '', phone: '', address: '', town: '', note: '', lat: null, lng: null, travels: false };

export function useSuggestionForm(draft: SuggestionDraft, suggestionId?: string) {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const { records } = useStores();
  const { done, confirmDeletion, failed } = useFeedback();
  const { origin } = useOrigin();
  const saved = useRecord('placeSuggestions', suggestionId);

  const form = useAppForm({
    schema: suggestionFormSchema,
    defaultValues: { ...EMPTY, rangeKm: draft.kind === 'new' ? USUAL_RANGE_KM : null, ...draft },
    guarded: !suggestionId || !!saved,
    async onSubmit(typed, edited) {
      const isUntouched = Object.keys(edited).length === 0;
      if (saved && isUntouched) return navigation.goBack();
      if (typed.kind === 'wrong' && isUntouched) throw new InvalidInput(t('form.nothingChanged'));
      const fields = suggestionFrom(typed, draft, origin);
      await (saved
        ? records.update('placeSuggestions', saved.id, fields)
        : records.create('placeSuggestions', fields));
      done(t('form.thanks'));
      navigation.goBack();
    },
  });

  async function withdraw(id: string) {
    const question = {
      title: t('form.withdrawTitle'),
      body: t('form.withdrawBody'),
      label: t('form.withdraw'),
    };
    if (!(await confirmDeletion(question))) return;
    await records.remove('placeSuggestions', id);
    navigation.goBack();
  }

  return { form, around: origin, withdraw: saved && (() => withdraw(saved.id).catch(failed)) };
}
