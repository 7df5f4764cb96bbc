import { practitionerFormSchema } from '@licol/domain/care/forms';
import type { Practitioner } from '@licol/domain/care/practitioner';
import { savePractitioner } from '../../stores/care/practitioners';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useStores } from '../useStores';
import type { PractitionerDraft } from '../../app/navigation/careParams';

export function usePractitionerForm(
  practitioner: Practitioner | undefined,
  { trade = 'vet', horseId }: PractitionerDraft,
) {
  const stores = useStores();
  const { records } = stores;
  const navigation = useAppNavigation();
  const horseIdsOf = (known: Practitioner) =>
    records
      .where('usualPractitioners', 'practitionerId', known.id)
      .filter((usual) => usual.trade === known.trade)
      .map((usual) => usual.horseId);

  return useAppForm({
    schema: practitionerFormSchema,
    defaultValues: practitioner
      ? { ...practitioner, usualFor: horseIdsOf(practitioner) }
      : { name: '', trade, phone: '', email: '', notes: '', usualFor: horseId ? [horseId] : [] },
    async onSubmit(values, changes) {
      await records.save((batch) =>
        savePractitioner(batch, stores, values, practitioner && { practitioner, changes }),
      );
      navigation.goBack();
    },
  });
}
