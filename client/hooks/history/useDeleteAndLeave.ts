import type { CollectionName } from '@licol/domain/records/collections';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Deletes the screen's record, goes back and offers Undo. Undefined for a record that is not saved yet. */
export function useDeleteAndLeave(collection: CollectionName, id: string | undefined, message: string) {
  const navigation = useAppNavigation();
  const { records } = useStores();
  const { done, failed } = useFeedback();
  const { run } = useAction(() =>
    records
      .saveUndoable((batch) => batch.remove(collection, id!))
      .then((undo) => {
        navigation.goBack();
        done(message, undo);
      }, failed),
  );
  return id ? run : undefined;
}
