import type { DueGroup } from '@licol/domain/care/agenda';
import type { CareEvent } from '@licol/domain/care/careEvent';
import { useTranslation } from 'react-i18next';
import { eventsOfVisit, markRoutineDone, markVisitDone } from '../../stores/care/markDone';
import type { Batch } from '../../stores/sync/records';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Care for one horse is done at a tap. For several, a form asks who was seen. */
export function useCareActions() {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { done, failed } = useFeedback();
  const withUndo = (message: string, describe: (batch: Batch) => unknown) =>
    stores.records.saveUndoable(describe).then((undo) => done(message, undo), failed);

  return {
    book: ({ care, horseIds, first }: DueGroup) =>
      navigation.navigate('CareEventForm', { ...care, horseIds, day: first.dueOn }),
    finishDue: ({ care, horseIds, kinds, first }: DueGroup) =>
      horseIds.length > 1 || kinds.length > 1
        ? navigation.navigate('CareEventForm', { ...care, horseIds, status: 'done' })
        : withUndo(t('toasts.done'), (batch) => markRoutineDone(batch, stores, first.routine.id)),
    finishVisit: (event: CareEvent) =>
      eventsOfVisit(stores.records, event).length > 1
        ? navigation.navigate('VisitDone', { eventId: event.id })
        : withUndo(t('toasts.done'), (batch) => markVisitDone(batch, stores, event.id)),
    setStatus: (events: readonly CareEvent[], status: 'planned' | 'cancelled') =>
      withUndo(t(`toasts.${status}`), (batch) =>
        events.forEach(({ id }) => batch.update('careEvents', id, { status })),
      ),
    remove: (events: readonly CareEvent[]) =>
      withUndo(t('toasts.deleted'), (batch) => events.forEach(({ id }) => batch.remove('careEvents', id))),
  };
}
