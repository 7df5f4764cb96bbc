import { routinesFormSchema } from '@licol/domain/care/forms';
import { suggestedInterval, type RoutineKind } from '@licol/domain/care/routine';
import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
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
  const [routines] = useState(() =>
    kinds.map((kind) => {
      const routine = saved.find((each) => each.kind === kind);
      const { every, unit } = routine ?? suggestedInterval(kind);
      return { kind, every, unit, active: !!routine?.active, lastDoneOn: null };
    }),
  );
  return useAppForm({
    schema: routinesFormSchema(useToday()),
    defaultValues: { routines },
    async onSubmit(values) {
      const edited = differenceWith(values.routines, routines, isEqual);
      await stores.records.save((batch) => saveRoutines(batch, stores, horseId, edited));
      navigation.goBack();
    },
  });
}

export type RoutinesFormState = ReturnType<typeof useRoutinesForm>;
