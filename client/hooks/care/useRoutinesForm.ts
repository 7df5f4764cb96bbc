import { routinesFormSchema } from '@licol/domain/care/forms';
import { suggestedInterval, type RoutineKind } from '@licol/domain/care/routine';
import { saveRoutines } from '../../stores/care/routines';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

export function useRoutinesForm(horseId: string, kinds: readonly RoutineKind[]) {
  const stores = useStores();
  const navigation = useAppNavigation();
  const saved = useRecordsWhere('routines', 'horseId', horseId);
  const routines = kinds.map((kind) => ({
    kind,
    active: false,
    lastDoneOn: '',
    ...suggestedInterval(kind),
    ...saved.find((routine) => routine.kind === kind),
  }));
  return useAppForm({
    schema: routinesFormSchema(useToday()),
    defaultValues: { routines },
    async onSubmit(values) {
      await stores.records.save((batch) => saveRoutines(batch, stores, horseId, values.routines));
      navigation.goBack();
    },
  });
}

export type RoutinesFormState = ReturnType<typeof useRoutinesForm>;
