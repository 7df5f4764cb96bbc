import { horseFormSchema } from '@licol/domain/care/forms';
import type { Horse } from '@licol/domain/care/horse';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

export function useHorseForm(horse: Horse | undefined, draft?: Partial<Horse>) {
  const { records } = useStores();
  const navigation = useAppNavigation();
  return useAppForm({
    schema: horseFormSchema(useToday()),
    defaultValues: horse ?? { name: '', ...draft },
    async onSubmit(values, changes) {
      if (!horse)
        return navigation.replace('HorseDetail', { horseId: await records.create('horses', values) });
      await records.update('horses', horse.id, changes);
      navigation.goBack();
    },
  });
}
