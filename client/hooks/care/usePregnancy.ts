import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { coveringFormSchema } from '@licol/domain/care/forms';
import { pregnancyOf, PREGNANCY_STEPS } from '@licol/domain/care/pregnancy';
import { addToDay, type Day } from '@licol/domain/common/time';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markEmpty, saveCovering, stepEventsOf } from '../../stores/care/pregnancy';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';
import { useSaveWithUndo } from './useCareActions';
import { useHorseName } from './useHorses';

export function usePregnancy(horseId: string) {
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const { zone } = useFormat();
  return useMemo(() => pregnancyOf(events, zone), [events, zone]);
}

/** Resolves to whether the owner went through with it. */
export function useMarkEmpty(horseId: string) {
  const name = useHorseName(horseId);
  const { t } = useTranslation('care');
  const stores = useStores();
  const today = useToday();
  const { confirm } = useFeedback();
  const withUndo = useSaveWithUndo();
  return async () => {
    const question = { title: t('mare.emptyQuestion', { name }), body: t('mare.emptyEffect') };
    const isSure = await confirm({
      ...question,
      label: t('mare.emptyConfirm'),
      icon: 'remove-circle',
      destructive: true,
    });
    if (isSure) await withUndo(t('mare.withdrawn'), (batch) => markEmpty(batch, stores, horseId, today));
    return isSure;
  };
}

const proposedAfter = (coveredOn: Day) => PREGNANCY_STEPS.map(({ after }) => addToDay(coveredOn, after));

export function useCoveringForm(horseId: string, covering: CareEvent | undefined) {
  const stores = useStores();
  const navigation = useAppNavigation();
  const today = useToday();
  const { zone, toEdit } = useFormat();
  const [stepEvents] = useState(() => (covering ? stepEventsOf(stores.records, covering.id) : []));
  const [shown] = useState(() => {
    const day = covering ? dayOfEvent(covering, zone) : today;
    const steps = proposedAfter(day).map((proposed, index) => {
      const event = stepEvents[index];
      if (!event) return { isWanted: !covering, day: proposed };
      return { isWanted: event.status !== 'cancelled', day: dayOfEvent(event, zone) };
    });
    return { day, steps, notes: covering?.notes ?? '', cost: toEdit(covering?.cost) };
  });
  const proposedFrom = useRef(shown.day);

  const form = useAppForm({
    schema: coveringFormSchema(today),
    defaultValues: shown,
    async onSubmit(values, changes) {
      const edit = covering && { covering, shown, changes };
      await stores.records.save((batch) => saveCovering(batch, stores, horseId, values, edit));
      navigation.goBack();
    },
  });

  /** The proposed days follow. One that the owner chose stays, and for a new covering those already past are left out. */
  function chooseDay(day: Day) {
    form.setValue('day', day, { shouldDirty: true });
    if (!day) return;
    const [before, after] = [proposedAfter(proposedFrom.current), proposedAfter(day)];
    proposedFrom.current = day;
    form.getValues('steps').forEach((step, index) => {
      if (step.day !== before[index] || stepEvents[index]?.status === 'done') return;
      const [wasAhead, isAhead] = [before[index]! >= today, after[index]! >= today];
      form.setValue(`steps.${index}.day`, after[index]);
      if (!covering && wasAhead !== isAhead) form.setValue(`steps.${index}.isWanted`, isAhead);
    });
  }

  const askIfEmpty = useMarkEmpty(horseId);
  async function endAsEmpty() {
    if (!(await askIfEmpty())) return;
    form.reset();
    navigation.goBack();
  }

  return { ...form, chooseDay, stepEvents, endAsEmpty };
}

export type CoveringFormState = ReturnType<typeof useCoveringForm>;
