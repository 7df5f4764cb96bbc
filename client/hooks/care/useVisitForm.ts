import { leadsOf, type CareEvent, type CareType, type Disease } from '@licol/domain/care/careEvent';
import { visitFormSchema } from '@licol/domain/care/forms';
import { addToDay, momentAt, type Day } from '@licol/domain/common/time';
import { wallClock } from '@licol/domain/history/wallClock';
import { useTranslation } from 'react-i18next';
import { saveVisit } from '../../stores/care/visits';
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

function useNewVisit({ status = 'planned', ...draft }: VisitDraft) {
  const { records } = useStores();
  const { horses } = useHorses();
  const now = useNow();
  const today = useToday();
  const format = useFormat();
  const { day = today, time = status === 'done' ? format.time(now) : USUAL_TIME } = draft;
  const isPast = momentAt(day, time, format.zone) < now;
  return {
    status,
    type: draft.type,
    horseIds: draft.horseIds ?? (horses.length === 1 ? horses.map(({ id }) => id) : []),
    day: status === 'planned' && isPast ? addToDay(today, { days: 1 }) : day,
    time,
    practitionerId: draft.practitionerId ?? null,
    practitionerName: records.get('practitioners', draft.practitionerId)?.name ?? null,
    diseases: draft.diseases ?? [],
    leads: useDefaultLeadMinutes(),
  };
}

/** A booked visit is edited for all its horses at once. Afterwards each horse's event is its own. */
export function useVisitForm(event: CareEvent | undefined, draft: VisitDraft) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { done } = useFeedback();
  const newVisit = useNewVisit(draft);
  const events = useVisitEvents(event).filter(({ id, status }) => status === 'planned' || id === event?.id);
  const saved = event && {
    ...event,
    ...wallClock(stores.devices.clock.zone()).read(event.scheduledAt),
    horseIds: events.map(({ horseId }) => horseId),
    practitionerName: event.practitionerName ?? '',
    leads: leadsOf(event),
  };

  return useAppForm({
    schema: visitFormSchema(useToday()),
    defaultValues: { ...(saved ?? newVisit), isCostShared: false },
    async onSubmit(values, changes) {
      await stores.records.save((batch) => saveVisit(batch, stores, values, { events, changes }));
      navigation.goBack();
      if (!event) done(t(`toasts.${values.status}`));
    },
  });
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
