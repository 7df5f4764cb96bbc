import type { DueGroup } from '@licol/domain/care/agenda';
import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { keepsBooking } from '@licol/domain/care/visit';
import { dayOf } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { markRoutineDone, markVisitDone } from '../../stores/care/markDone';
import { eventsOfVisit } from '../../stores/care/visitMembers';
import { removeEvents, setStatus } from '../../stores/care/visits';
import type { Batch } from '../../stores/sync/records';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useStores } from '../useStores';

const hasResult = ({ subtype }: CareEvent) => !!subtype && subtype !== 'show';

/** Saves at once, with a toast that offers Undo. */
export function useSaveWithUndo() {
  const { records } = useStores();
  const { done, failed } = useFeedback();
  return (message: string, describe: (batch: Batch) => unknown) =>
    records.saveUndoable(describe).then((undo) => done(message, undo), failed);
}

/** Care for one horse is done at a tap. For several, or when there is a result to note, a form asks. */
export function useCareActions() {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { ask } = useFeedback();
  const withUndo = useSaveWithUndo();

  const logDue = ({ care, horseIds, kinds, first }: DueGroup) =>
    horseIds.length > 1 || kinds.length > 1
      ? navigation.navigate('CareEventForm', { ...care, horseIds, status: 'done', isRoutine: true })
      : withUndo(t('toasts.done'), (batch) => markRoutineDone(batch, stores, first.routine.id));

  /** A lost shoe that is put back on does not use up next month's visit. */
  async function finishBooked(group: DueGroup, booking: CareEvent) {
    const { zone } = format;
    if (!keepsBooking(booking, dayOf(stores.devices.clock.now(), zone), zone))
      return navigation.navigate('VisitDone', { eventId: booking.id });
    const day = format.day(dayOfEvent(booking, zone), 'short');
    const answer = await ask({
      icon: 'calendar',
      title: t('early.title', { day }),
      choices: (['extra', 'instead'] as const).map((each) => ({
        answer: each,
        label: t(`early.${each}`, { day }),
      })),
    });
    if (answer === 'extra') await logDue(group);
    else if (answer) navigation.navigate('VisitDone', { eventId: booking.id, isOnlySeen: true });
  }

  return {
    book: ({ care, horseIds, first }: DueGroup) =>
      navigation.navigate('CareEventForm', { ...care, horseIds, day: first.dueOn }),
    finishDue(group: DueGroup) {
      const { unconfirmed, booking } = group.first;
      if (unconfirmed) return navigation.navigate('VisitDone', { eventId: unconfirmed.id });
      return booking ? finishBooked(group, booking) : logDue(group);
    },
    markDone: (event: CareEvent) =>
      hasResult(event) || eventsOfVisit(stores.records, event).length > 1
        ? navigation.navigate('VisitDone', { eventId: event.id })
        : withUndo(t('toasts.done'), (batch) => markVisitDone(batch, stores, event.id)),
    setStatus: (events: readonly CareEvent[], status: 'planned' | 'cancelled') =>
      withUndo(t(`toasts.${status}`), (batch) => setStatus(batch, stores, events, status)),
    remove: (events: readonly CareEvent[]) =>
      withUndo(t(events[0]?.subtype === 'covering' ? 'mare.coveringDeleted' : 'toasts.deleted'), (batch) =>
        removeEvents(batch, stores, events),
      ),
  };
}
