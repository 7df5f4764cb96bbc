import { horseFormSchema } from '@licol/domain/care/forms';
import type { Horse } from '@licol/domain/care/horse';
import type { NewHorse } from '../../app/navigation/careParams';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

export function useHorseForm(horse: Horse | undefined, { draft, thenGoBack }: NewHorse) {
  const { records } = useStores();
  const navigation = useAppNavigation();
  return useAppForm({
    schema: horseFormSchema(useToday()),
    defaultValues: horse ?? { name: '', ...draft },
    async onSubmit(values, changes) {
      if (horse) await records.update('horses', horse.id, changes);
      else {
        const horseId = await records.create('horses', values);
        if (!thenGoBack) return navigation.replace('HorseDetail', { horseId });
      }
      navigation.goBack();
    },
  });
}
