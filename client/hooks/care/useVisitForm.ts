import { leadsOf, type CareEvent } from '@licol/domain/care/careEvent';
import { visitFormSchema } from '@licol/domain/care/forms';
import { addToDay, dayOf, HOUR, localTime, momentAt } from '@licol/domain/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsOfVisit } from '../../stores/care/markDone';
import { saveVisit } from '../../stores/care/visits';
import type { Batch } from '../../stores/sync/records';
import { useDefaultLeadMinutes } from '../health/useReminders';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useNow, useToday } from '../useNow';
import { useStores } from '../useStores';
import { useHorses } from './useHorses';
import type { VisitDraft } from '../../app/navigation/careParams';

const USUAL_TIME = '10:00';

/** The drafted day and time, or the nearest that suit: a booking lies ahead, and done care behind. */
function momentFor({ status, day, time = USUAL_TIME }: VisitDraft, now: number, zone: string) {
  if (status === 'done') return localTime(Math.min(day ? momentAt(day, time, zone) : now, now), zone);
  const today = dayOf(now, zone);
  const dayToBook = day && day >= today ? day : addToDay(today, { days: 1 });
  return localTime(Math.max(momentAt(dayToBook, time, zone), Math.ceil(now / HOUR) * HOUR), zone);
}

function useNewVisit(draft: VisitDraft) {
  const { status = 'planned', horseIds = [] } = draft;
  const { records } = useStores();
  const { horses } = useHorses();
  return {
    ...momentFor(draft, useNow(), useFormat().zone),
    status,
    type: draft.type,
    horseIds: horses.length === 1 && horseIds.length === 0 ? horses.map(({ id }) => id) : horseIds,
    practitionerId: draft.practitionerId ?? null,
    practitionerName: records.get('practitioners', draft.practitionerId)?.name ?? null,
    diseases: draft.diseases ?? [],
    leads: useDefaultLeadMinutes(),
  };
}

/** A visit is edited for all its horses at once. Once it is done, each horse's event is its own. */
export function useVisitForm(event: CareEvent | undefined, draft: VisitDraft) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { done } = useFeedback();
  const { zone, toEdit } = useFormat();
  const newVisit = useNewVisit(draft);
  const [events] = useState(() => {
    if (!event) return [];
    return event.status === 'done' ? [event] : eventsOfVisit(stores.records, event);
  });
  const saved = event && {
    ...event,
    ...localTime(event.scheduledAt, zone),
    cost: toEdit(event.cost),
    horseIds: events.map(({ horseId }) => horseId),
    practitionerName: event.practitionerName ?? '',
    leads: leadsOf(event),
  };

  const form = useAppForm({
    schema: visitFormSchema(useToday()),
    defaultValues: { ...(saved ?? newVisit), isCostShared: false },
    async onSubmit(values, changes) {
      const describe = (batch: Batch) => saveVisit(batch, stores, values, { events, changes });
      if (event) {
        const eventIds = await stores.records.save(describe);
        // The screen behind follows the visit, not a horse that was taken off it.
        if (!eventIds.includes(event.id)) return navigation.popTo('CareEvent', { eventId: eventIds[0]! });
      } else if (values.status === 'done')
        done(t('toasts.done'), await stores.records.saveUndoable(describe));
      else await stores.records.save(describe).then(() => done(t('toasts.planned')));
      navigation.goBack();
    },
  });

  function chooseStatus(status: NonNullable<VisitDraft['status']>) {
    const now = stores.devices.clock.now();
    const typed = form.getValues();
    const isAhead = typed.day && typed.time && momentAt(typed.day, typed.time, zone) > now;
    form.setValue('status', status);
    if (isAhead === (status === 'planned')) return;
    const { day, time } = momentFor({ ...(status === 'planned' && draft), status }, now, zone);
    form.setValue('day', day);
    form.setValue('time', time);
  }

  return { ...form, chooseStatus };
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
