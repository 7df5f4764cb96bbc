import {
  careOfKind,
  dayOfEvent,
  kindOf,
  leadsOf,
  timeOfEvent,
  type CareEvent,
  type CareKind,
} from '@licol/domain/care/careEvent';
import { visitFormSchema, type VisitForm } from '@licol/domain/care/forms';
import { canGive } from '@licol/domain/care/practitioner';
import { addToDay, dayOf, HOUR, localTime, momentAt } from '@licol/domain/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitDraft } from '../../app/navigation/careParams';
import { createVisit } from '../../stores/care/newVisit';
import { eventsOfVisit, sharedCostOf } from '../../stores/care/visitMembers';
import { editVisit } from '../../stores/care/visits';
import type { Batch } from '../../stores/sync/records';
import { useDefaultLeadMinutes } from '../health/useReminders';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useNow, useToday } from '../useNow';
import { useStores } from '../useStores';
import { useHorses } from './useHorses';
import { useVisitQuestions } from './useVisitQuestions';

const USUAL_TIME = '10:00';
const EDITED = { shouldDirty: true };

/** The drafted day and time, or the nearest that suit: a booking lies ahead, and done care behind. */
function momentFor({ status, day, time = USUAL_TIME, allDay }: VisitDraft, now: number, zone: string) {
  if (status === 'done') return localTime(Math.min(day ? momentAt(day, time, zone) : now, now), zone);
  const today = dayOf(now, zone);
  const dayToBook = day && day >= today ? day : addToDay(today, { days: 1 });
  if (allDay) return { day: dayToBook, time };
  return localTime(Math.max(momentAt(dayToBook, time, zone), Math.ceil(now / HOUR) * HOUR), zone);
}

function useNewVisit(draft: VisitDraft) {
  const { status = 'planned' } = draft;
  const { records } = useStores();
  const { horses } = useHorses('log');
  const horseIds = (draft.horseIds ?? []).filter((id) => records.accessTo(id).has('log'));
  return {
    ...momentFor(draft, useNow(), useFormat().zone),
    status,
    kind: draft.subtype ?? draft.type,
    title: draft.title ?? '',
    allDay: !!draft.allDay,
    horseIds: horses.length === 1 && horseIds.length === 0 ? horses.map(({ id }) => id) : horseIds,
    practitionerId: draft.practitionerId ?? null,
    practitionerName: records.get('practitioners', draft.practitionerId)?.name ?? null,
    diseases: draft.diseases ?? [],
    episodeId: draft.episodeId ?? null,
    leads: useDefaultLeadMinutes(),
    isCostShared: false,
  };
}

/** A visit is edited for all its horses at once. Once it is done, each horse's event is its own. */
function useSavedVisit(event: CareEvent | undefined) {
  const { records } = useStores();
  const { zone, toEdit } = useFormat();
  return useState(() => {
    if (!event) return undefined;
    const visit = eventsOfVisit(records, event);
    const events = event.status === 'done' ? [event] : visit;
    const sharedCost = sharedCostOf(records, visit);
    const values = {
      ...event,
      kind: kindOf(event),
      day: dayOfEvent(event, zone),
      time: timeOfEvent(event, zone) ?? USUAL_TIME,
      cost: toEdit(sharedCost ?? event.cost),
      isCostShared: !!sharedCost,
      horseIds: events.map(({ horseId }) => horseId),
      episodeId: events.find(({ episodeId }) => episodeId)?.episodeId ?? null,
      practitionerName: event.practitionerName ?? '',
      leads: leadsOf(event),
    };
    return { events, values, hasOtherHorses: visit.length > events.length };
  })[0];
}

export function useVisitForm(event: CareEvent | undefined, draft: VisitDraft) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const { records, devices } = stores;
  const navigation = useAppNavigation();
  const { done } = useFeedback();
  const { zone } = useFormat();
  const { statusOf, bookingOf } = useVisitQuestions();
  const newVisit = useNewVisit(draft);
  const saved = useSavedVisit(event);

  async function create(typed: VisitForm) {
    const status = await statusOf(typed, ['done', 'planned']);
    const origin = status && (await bookingOf({ ...typed, status }));
    if (!status || !origin) return;
    const describe = (batch: Batch) =>
      createVisit(batch, stores, { ...typed, status }, { ...origin, isRoutine: draft.isRoutine });
    if (status === 'done') done(t('toasts.done'), await records.saveUndoable(describe));
    else await records.save(describe).then(() => done(t('toasts.planned')));
    navigation.goBack();
  }

  async function edit(events: CareEvent[], values: VisitForm, changes: Partial<VisitForm>) {
    if (changes.day && !(await statusOf(values, ['planned']))) return;
    const eventIds = await records.save((batch) => editVisit(batch, stores, values, { events, changes }));
    // The screen behind follows the visit, not a horse that was taken off it.
    if (eventIds.includes(event!.id)) navigation.goBack();
    else navigation.popTo('CareEvent', { eventId: eventIds[0]! });
  }

  const form = useAppForm({
    schema: visitFormSchema(useToday()),
    defaultValues: saved?.values ?? newVisit,
    onSubmit: (values, changes) => (saved ? edit(saved.events, values, changes) : create(values)),
  });

  function chooseStatus(status: NonNullable<VisitDraft['status']>) {
    const now = devices.clock.now();
    const typed = form.getValues();
    const isAhead = typed.day && typed.time && momentAt(typed.day, typed.time, zone) > now;
    form.setValue('status', status);
    if (isAhead === (status === 'planned')) return;
    const { day, time } = momentFor({ ...(status === 'planned' && draft), status }, now, zone);
    form.setValue('day', day);
    form.setValue('time', time);
  }

  /** A practitioner of another trade gives way to the usual one. */
  function chooseKind(kind: CareKind) {
    const before = form.getValues();
    form.setValue('kind', kind, { ...EDITED, shouldValidate: form.formState.isSubmitted });
    if (!event && (kind === 'show') !== (before.kind === 'show')) form.setValue('allDay', kind === 'show');
    const { type } = careOfKind(kind);
    const trade = records.get('practitioners', before.practitionerId)?.trade;
    if (kind === 'show' || (trade && kind !== before.kind && !canGive(trade, type))) {
      form.setValue('practitionerId', null, EDITED);
      form.setValue('practitionerName', null, EDITED);
    }
  }

  return { ...form, chooseStatus, chooseKind, hasOtherHorses: !!saved?.hasOtherHorses };
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
