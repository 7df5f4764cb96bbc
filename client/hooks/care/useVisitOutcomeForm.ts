import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { visitOutcomeSchema } from '@licol/domain/care/forms';
import { keepsBooking } from '@licol/domain/care/visit';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { finishVisit } from '../../stores/care/markDone';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useSharedCost } from './useVisitEvents';

export function useVisitOutcomeForm(event: CareEvent, events: readonly CareEvent[], isOnlySeen?: boolean) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { done } = useFeedback();
  const today = useToday();
  const { zone, toEdit } = useFormat();
  const sharedCost = useSharedCost(events);
  const bookedDay = dayOfEvent(event, zone);
  const byEvent = (field: 'cost' | 'eggsPerGram') =>
    Object.fromEntries(events.map((each) => [each.id, toEdit(each[field])]));

  const sharesCost = !!sharedCost && events.length > 1;

  const form = useAppForm({
    schema: visitOutcomeSchema(today),
    defaultValues: {
      day: bookedDay < today ? bookedDay : today,
      seenIds: isOnlySeen ? [event.id] : events.map(({ id }) => id),
      isCostShared: sharesCost && !isOnlySeen,
      sharedCost: toEdit(sharedCost),
      costs: byEvent('cost'),
      eggs: byEvent('eggsPerGram'),
      product: event.product ?? '',
      batch: event.batch ?? '',
      isEmpty: false,
    },
    async onSubmit(values, { product, batch: batchNumber }) {
      const outcome = { ...values, product, batch: batchNumber };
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

  // A lost shoe must not take the whole price of a visit that the other horses are still booked for.
  const { control, setValue } = form;
  const [seenIds, day] = useWatch({ control, name: ['seenIds', 'day'] });
  const othersWait = seenIds.length < events.length && keepsBooking(event, day, zone);
  useEffect(() => {
    if (sharesCost) setValue('isCostShared', !othersWait);
  }, [sharesCost, othersWait, setValue]);

  return form;
}
