import { ageOf } from '@licol/domain/care/age';
import type { Disease } from '@licol/domain/care/careEvent';
import type { Due } from '@licol/domain/care/due';
import type { Horse } from '@licol/domain/care/horse';
import type { Interval } from '@licol/domain/care/routine';
import { dayOf, daysBetween, type Day } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { byName } from '../../utils/byName';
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

  const date = (value: Day, style: 'weekday' | 'short') =>
    format.day(value, value.slice(0, 4) === today.slice(0, 4) ? style : 'medium');

  function day(instant: string) {
    const value = dayOf(instant, format.zone);
    const near = NEAR_DAYS[daysBetween(today, value) + 1];
    return near ? t(`days.${near}`) : date(value, 'weekday');
  }

  return {
    day,
    moment: (instant: string) => `${day(instant)}, ${format.time(instant)}`,
    interval: ({ every, unit }: Interval) => t(`every.${unit}`, { count: every }),
    diseases: (diseases: readonly Disease[]) =>
      diseases.map((disease) => t(`diseases.${disease}`)).join(', '),
    age(horse: Horse) {
      const count = ageOf(horse, today);
      return count === null ? '—' : t('horse.years', { count });
    },
    horses(ids: readonly string[]) {
      const names = byName(horses.filter(({ id }) => ids.includes(id))).map(({ name }) => name);
      const list = names.join(', ');
      const fits = names.length <= NAMES_LISTED && list.length <= LONGEST_LIST;
      return fits ? list : t('horseCount', { count: names.length });
    },
    due({ state, dueOn, booking }: Due) {
      if (booking) return t('due.booked', { day: date(dayOf(booking.scheduledAt, format.zone), 'short') });
      const days = daysBetween(today, dueOn);
      if (state === 'fine' || days < -DAYS_COUNTED)
        return t(days < 0 ? 'due.lateSince' : 'due.fineUntil', { day: date(dueOn, 'short') });
      return days === 0 ? t('due.today') : t(days < 0 ? 'due.late' : 'due.in', { count: Math.abs(days) });
    },
  };
}
