import { routinesFormSchema } from '@licol/domain/care/forms';
import { suggestedInterval, USUAL_KINDS } from '@licol/domain/care/routine';
import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { findRoutine, saveRoutines } from '../../stores/care/routines';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

export function useRoutinesForm(horseId: string) {
  const stores = useStores();
  const navigation = useAppNavigation();
  const [routines] = useState(() =>
    USUAL_KINDS.map((kind) => {
      const routine = findRoutine(stores.records, horseId, kind);
      const { every, unit } = routine ?? suggestedInterval(kind);
      return { kind, every, unit, active: !!routine?.active, lastDoneOn: null };
    }),
  );
  const form = useAppForm({
    schema: routinesFormSchema(useToday()),
    defaultValues: { routines },
    async onSubmit(values) {
      const edited = differenceWith(values.routines, routines, isEqual);
      await stores.records.save((batch) => saveRoutines(batch, stores, horseId, edited));
      navigation.goBack();
    },
  });
  /** With dates typed, this form waits behind the other. */
  const addOwn = () =>
    Object.keys(form.formState.dirtyFields).length > 0
      ? navigation.navigate('RoutineForm', { horseId })
      : navigation.replace('RoutineForm', { horseId });
  return { ...form, addOwn };
}

export type RoutinesFormState = ReturnType<typeof useRoutinesForm>;
