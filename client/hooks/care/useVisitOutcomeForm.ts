import type { CareEvent } from '@licol/domain/care/careEvent';
import { visitOutcomeSchema } from '@licol/domain/care/forms';
import { dayOf } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { finishVisit } from '../../stores/care/visits';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

export function useVisitOutcomeForm(event: CareEvent, events: readonly CareEvent[]) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { done } = useFeedback();
  const today = useToday();
  const { zone, toEdit } = useFormat();
  const bookedDay = dayOf(event.scheduledAt, zone);

  return useAppForm({
    schema: visitOutcomeSchema(today),
    defaultValues: {
      day: bookedDay < today ? bookedDay : today,
      seenIds: events.map(({ id }) => id),
      isCostShared: false,
      sharedCost: '',
      costs: Object.fromEntries(events.map(({ id, cost }) => [id, toEdit(cost)])),
    },
    async onSubmit(outcome) {
      done(
        t('toasts.done'),
        await stores.records.saveUndoable((batch) => finishVisit(batch, stores, events, outcome)),
      );
      // The event's screen offers the next visit.
      navigation.popTo('CareEvent', {
        eventId: outcome.seenIds.includes(event.id) ? event.id : outcome.seenIds[0]!,
      });
    },
  });
}
