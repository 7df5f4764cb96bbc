import { leadsOf, type CareEvent, type CareType, type Disease } from '@licol/domain/care/careEvent';
import { visitFormSchema } from '@licol/domain/care/forms';
import { addToDay, HOUR, localTime, momentAt, type Day } from '@licol/domain/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useVisitEvents } from './useVisitEvents';

const USUAL_TIME = '10:00';

/** What a new visit starts with. */
export interface VisitDraft {
  horseIds?: string[];
  type?: CareType;
  practitionerId?: string;
  status?: 'planned' | 'done';
  day?: Day;
  time?: string;
  diseases?: Disease[];
}

function useNewVisit({ status = 'planned', horseIds = [], ...draft }: VisitDraft) {
  const { records } = useStores();
  const { horses } = useHorses();
  const now = useNow();
  const today = useToday();
  const { zone } = useFormat();
  const { day, time = USUAL_TIME } = draft;
  const dayToBook = day && day >= today ? day : addToDay(today, { days: 1 });
  const moment =
    status === 'planned'
      ? Math.max(momentAt(dayToBook, time, zone), Math.ceil(now / HOUR) * HOUR)
      : Math.min(day ? momentAt(day, time, zone) : now, now);
  return {
    ...localTime(moment, zone),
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
  const newVisit = useNewVisit(draft);
  const [events] = useState(
    useVisitEvents(event).filter(({ id, status }) => status !== 'done' || id === event?.id),
  );
  const saved = event && {
    ...event,
    ...localTime(event.scheduledAt, stores.devices.clock.zone()),
    horseIds: events.map(({ horseId }) => horseId),
    practitionerName: event.practitionerName ?? '',
    leads: leadsOf(event),
  };

  return useAppForm({
    schema: visitFormSchema(useToday()),
    defaultValues: { ...(saved ?? newVisit), isCostShared: false },
    async onSubmit(values, changes) {
      const describe = (batch: Batch) => saveVisit(batch, stores, values, { events, changes });
      if (event) await stores.records.save(describe);
      else if (values.status === 'done') done(t('toasts.done'), await stores.records.saveUndoable(describe));
      else await stores.records.save(describe).then(() => done(t('toasts.planned')));
      navigation.goBack();
    },
  });
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
