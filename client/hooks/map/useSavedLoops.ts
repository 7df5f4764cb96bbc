import { savedLoopSchema, type NamedLoop } from '@licol/domain/map/savedLoop';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFeedback } from '../useFeedback';
import { useRecord, useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** `saved` is the rider's copy of this very loop, if they have one. */
export function useSaveLoop(named: NamedLoop | null) {
  const { t } = useTranslation('map');
  const { savedLoops } = useStores();
  const { done, failed } = useFeedback();
  const saved = useRecords('savedLoops').find(
    ({ mode, loop }) =>
      mode === named?.mode &&
      loop.distanceM === named.loop.distanceM &&
      isEqual(loop.geometry, named.loop.geometry),
  );
  const save = useAction(() => savedLoops.create(named!).then(() => done(t('loop.saved')), failed));
  return { saved, save: save.run };
}

/** Saves a drawn route, over `loopId` if it is given. Leaving with changes asks first. */
export function useSaveDrawing(loopId: string | undefined, hasChanges: boolean) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { savedLoops } = useStores();
  const { done } = useFeedback();
  const whileSaving = useDiscardGuard(hasChanges);
  return useAction((loop: NamedLoop) =>
    whileSaving(async () => {
      if (loopId) await savedLoops.update(loopId, loop).then(navigation.goBack);
      else navigation.replace('SavedLoop', { loopId: await savedLoops.create(loop) });
      done(t('draw.saved'));
    }),
  );
}

export function useSavedLoopForm(loopId: string) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { savedLoops } = useStores();
  const { done } = useFeedback();
  const saved = useRecord('savedLoops', loopId);
  const form = useAppForm({
    schema: savedLoopSchema.pick({ name: true }),
    defaultValues: { name: saved?.name },
    guarded: !!saved,
    onSubmit: (values) => savedLoops.update(loopId, values).then(navigation.goBack),
  });

  const remove = useAction(async () => {
    done(t('loop.deleted'), await savedLoops.remove(loopId));
    navigation.pop(2);
  });

  return { form, remove };
}
