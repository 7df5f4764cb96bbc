import { ageOf } from '@licol/domain/care/age';
import { dayOfEvent, type CareEvent, type Disease, type Schedule } from '@licol/domain/care/careEvent';
import type { Due } from '@licol/domain/care/due';
import type { Horse } from '@licol/domain/care/horse';
import { careName, routineName } from '@licol/domain/care/names';
import type { Pregnancy } from '@licol/domain/care/pregnancy';
import type { Care, Interval, Routine } from '@licol/domain/care/routine';
import { daysBetween, type Day } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { byName } from '../../utils/byName';
import { dotted } from '../../utils/dotted';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

const NAMES_LISTED = 3;
/** A longer list would be cut short, and so hide a horse. */
const LONGEST_LIST = 45;
const DAYS_COUNTED = 60;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useCareWords() {
  const { t } = useTranslation('care');
  const format = useFormat();
  const today = useToday();
  const horses = useRecords('horses');

  const date = (value: Day, style: 'weekday' | 'short' = 'short') =>
    format.day(value, value.slice(0, 4) === today.slice(0, 4) ? style : 'medium');

  function day(event: Schedule) {
    const value = dayOfEvent(event, format.zone);
    const near = NEAR_DAYS[daysBetween(today, value) + 1];
    return near ? t(`days.${near}`) : date(value, 'weekday');
  }

  const interval = ({ every, unit }: Interval) => t(`every.${unit}`, { count: every });

  return {
    day,
    interval,
    name: (care: Omit<Care, 'diseases'>) => careName(care, format.language),
    routine: (routine: Pick<Routine, 'kind' | 'title'>) => routineName(routine, format.language),
    moment: (event: Schedule) =>
      event.allDay ? day(event) : `${day(event)}, ${format.time(event.scheduledAt)}`,
    rhythm: ({ fixedOn, every, unit }: Routine) =>
      fixedOn && every === 12 && unit === 'months'
        ? t('every.year', { day: format.day(fixedOn, 'short') })
        : interval({ every, unit }),
    diseases: (diseases: readonly Disease[]) =>
      diseases.map((disease) => t(`diseases.${disease}`)).join(', '),
    eggs: ({ eggsPerGram }: Pick<CareEvent, 'eggsPerGram'>) =>
      eggsPerGram !== null && t('eggs.result', { eggs: format.number(eggsPerGram) }),
    pregnancy: ({ isConfirmed, termOn }: Pregnancy) =>
      dotted(t(isConfirmed ? 'mare.inFoal' : 'mare.covered'), t('mare.termAbout', { day: date(termOn) })),
    age(horse: Horse) {
      const count = ageOf(horse, today);
      return count === null ? '—' : t('horse.years', { count });
    },
    horses(ids: readonly string[]) {
      const named = horses.filter(({ id }) => ids.includes(id));
      const list =
        named.length <= NAMES_LISTED &&
        byName(named)
          .map(({ name }) => name)
          .join(', ');
      return list !== false && list.length <= LONGEST_LIST ? list : t('horseCount', { count: named.length });
    },
    /** For horses that are due on different days, `lastDueOn` makes it a range. */
    due({ state, dueOn, booking, routine }: Due, lastDueOn = dueOn) {
      if (booking) return t('due.booked', { day: date(dayOfEvent(booking, format.zone)) });
      if (state === 'unknown') return t('states.unknown');
      if (state === 'paused') return t('due.pausedUntil', { day: date(routine.pausedUntil!) });
      const days = daysBetween(today, dueOn);
      if (lastDueOn !== dueOn)
        return days < 0
          ? t('due.lateRange', { least: daysBetween(lastDueOn, today), most: -days })
          : t('due.range', { first: date(dueOn), last: date(lastDueOn) });
      if (state === 'fine' || days < -DAYS_COUNTED)
        return t(days < 0 ? 'due.lateSince' : 'due.fineUntil', { day: date(dueOn) });
      return days === 0 ? t('due.today') : t(days < 0 ? 'due.late' : 'due.in', { count: Math.abs(days) });
    },
  };
}
