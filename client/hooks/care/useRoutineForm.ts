import { dayOfEvent } from '@licol/domain/care/careEvent';
import type { Due } from '@licol/domain/care/due';
import { routineFormSchema } from '@licol/domain/care/forms';
import type { Day } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { saveRoutine, stopRoutine } from '../../stores/care/routines';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useSaveWithUndo } from './useCareActions';

/** With no `due`, the routine is a new one. */
export function useRoutineForm(horseId: string, due: Due | undefined) {
  const { t } = useTranslation('care');
  const stores = useStores();
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const { ask } = useFeedback();
  const withUndo = useSaveWithUndo();
  const { routine, lastDone } = due ?? {};
  const loggedOn = lastDone && dayOfEvent(lastDone, format.zone);
  const isPaused = (routine?.pausedUntil ?? '') > today;

  /** A later day may be a correction or a new time. Null when the rider goes back to the form. */
  async function isCorrection(day: Day | null | undefined) {
    if (!day || !loggedOn || day < loggedOn) return true;
    const logged = format.day(loggedOn);
    const answer = await ask({
      icon: 'calendar',
      title: t('routines.later.title', { logged }),
      choices: (['wrong', 'again'] as const).map((each) => ({
        answer: each,
        label: t(`routines.later.${each}`),
      })),
    });
    return answer && answer === 'wrong';
  }

  const form = useAppForm({
    schema: routineFormSchema(today),
    defaultValues: {
      kind: routine?.kind ?? 'other',
      title: routine?.title ?? '',
      every: routine?.every ?? 1,
      unit: routine?.unit ?? 'months',
      isFixed: !!routine?.fixedOn,
      fixedOn: due?.dueOn ?? '',
      lastDoneOn: loggedOn ?? '',
      isPaused,
      pausedUntil: isPaused ? routine!.pausedUntil : '',
    },
    async onSubmit(values, changes) {
      const corrects = await isCorrection(changes.lastDoneOn);
      if (corrects === null) return;
      const edit = routine && { routine, changes, corrected: corrects ? lastDone : undefined };
      await stores.records.save((batch) => saveRoutine(batch, stores, horseId, values, edit));
      navigation.goBack();
    },
  });

  async function stop() {
    form.reset();
    await withUndo(t('routines.stopped'), (batch) => stopRoutine(batch, routine!.id));
    navigation.goBack();
  }

  return { ...form, stop };
}
