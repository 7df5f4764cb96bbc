import type { DueGroup } from '@licol/domain/care/agenda';
import { kindOf } from '@licol/domain/care/careEvent';
import { isPressing, type DueState } from '@licol/domain/care/due';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareActions } from '../../hooks/care/useCareActions';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { dotted } from '../../utils/dotted';
import type { Tone } from '../kit';
import { CareRow, DoneAction, RowAction } from './CareRow';
import { CARE_ICONS } from './icons';

const STATE_TONES: Record<DueState, Tone> = {
  overdue: 'danger',
  soon: 'warning',
  booked: 'info',
  fine: 'success',
  unknown: 'warning',
  paused: 'neutral',
};

/** `ofHorse` is for a horse's own page, where the row gives the interval in place of names. */
export const DueRow = memo(function DueRow({ group, ofHorse }: { group: DueGroup; ofHorse?: boolean }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const words = useCareWords();
  const { book, finishDue } = useCareActions();
  const { first, kinds, care, horseIds } = group;
  const { routine, state, booking, ruleSet } = first;
  const { horseId } = routine;
  const { has } = useAccess(horseId);
  const title = kinds.length > 1 ? words.diseases(care.diseases) : words.routine(routine);
  const horses = words.horses(horseIds);
  const rhythm = ruleSet ? t('due.rules', { rules: ruleSet.toUpperCase() }) : words.rhythm(routine);
  const subject = dotted(title, horses);

  function open() {
    if (state === 'unknown') navigation.navigate('Vaccinations', { horseId });
    else if (ofHorse) navigation.navigate('RoutineForm', { horseId, routineId: routine.id });
    else if (horseIds.length > 1 && has('log')) book(group);
    else navigation.navigate('HorseDetail', { horseId });
  }

  return (
    <CareRow
      icon={CARE_ICONS[kindOf(care)]}
      title={title}
      detail={ofHorse ? rhythm : horses}
      status={words.due(first, group.lastDueOn)}
      tone={STATE_TONES[state]}
      onPress={ofHorse && state !== 'unknown' && !has('manage') ? undefined : open}
    >
      {has('log') && (
        <>
          {booking ? (
            <RowAction
              icon="eye-outline"
              label={t('actions.view')}
              subject={subject}
              onPress={() => navigation.navigate('CareEvent', { eventId: booking.id })}
            />
          ) : (
            <RowAction
              icon="calendar-outline"
              label={t('actions.book')}
              subject={subject}
              main={isPressing(first)}
              onPress={() => book(group)}
            />
          )}
          <DoneAction subject={subject} onPress={() => finishDue(group)} />
        </>
      )}
    </CareRow>
  );
}, isEqual);
