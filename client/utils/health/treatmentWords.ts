import { LOCALES } from '@licol/domain/common/language';
import type { Day } from '@licol/domain/common/time';
import { nextDoseDay } from '@licol/domain/health/doses';
import type { GivenStep } from '@licol/domain/health/given';
import { plusDays, type Schedule } from '@licol/domain/health/schedule';
import { routeOf, type Step, type Treatment } from '@licol/domain/health/steps';
import type { StockLevel } from '@licol/domain/health/stock';
import type { Regimen } from '@licol/domain/health/treatment';
import { compact } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';
import type { i18n as I18n } from 'i18next';
import type { Format } from '../format';

export type TreatmentWords = ReturnType<typeof treatmentWords>;

const NEXT_DAYS_NAMED = 4;

const weekdayNames = memoize(
  (locale: string) => new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' }),
);

/** How a treatment is put into words, the same on screen, in a reminder and on paper. */
export function treatmentWords(i18n: I18n, format: Format) {
  const t = i18n.getFixedT(format.language, 'health');
  // 2024 began on a Monday.
  const weekday = (number: number) =>
    weekdayNames(LOCALES[format.language]).format(Date.UTC(2024, 0, number));

  /** Null for every day. */
  function rhythm(schedule: Schedule): string | null {
    if (schedule.kind === 'needed') return t('schedule.needed');
    if (schedule.kind === 'weekdays') return schedule.weekdays.map(weekday).join(', ');
    if (schedule.kind === 'monthly') return t('schedule.monthly', { count: schedule.lasting });
    if (schedule.every === 1) return null;
    return schedule.every === 2 ? t('schedule.everyOther') : t('schedule.every', { days: schedule.every });
  }

  function regimen({ dose, times, schedule }: Regimen) {
    const onDays = rhythm(schedule);
    const daily = times.length > (onDays ? 1 : 0) && t('schedule.daily', { count: times.length });
    return compact([dose, daily, onDays]).join(', ');
  }

  function days({ firstDay, lastDay }: { firstDay: Day; lastDay: Day | null }, today = firstDay) {
    if (!lastDay)
      return t(firstDay < today ? 'treatments.since' : 'treatments.from', { first: format.day(firstDay) });
    if (firstDay === lastDay) return format.day(firstDay);
    const isSameYear = lastDay.startsWith(firstDay.slice(0, 4));
    return `${format.day(firstDay, isSameYear ? 'short' : 'medium')} – ${format.day(lastDay)}`;
  }

  const quantity = ({ stock }: Treatment, amount: number) =>
    compact([format.number(amount, 2), stock?.unit]).join(' ');

  return {
    weekday,
    rhythm,
    days,
    quantity,
    regimen: (step: Regimen) => upperFirst(regimen(step)),
    summary: ({ steps }: Treatment) => upperFirst(steps.map(regimen).join(t('schedule.then'))),
    period: (treatment: Treatment) => days(treatment),
    /** The next days of a rhythm that the calendar does not show, such as every other day. */
    nextDays(step: Step, from: Day) {
      if (step.schedule.kind === 'weekdays' || !rhythm(step.schedule)) return null;
      const next: Day[] = [];
      for (let day = nextDoseDay({ steps: [step] }, from); day && next.length < NEXT_DAYS_NAMED;) {
        next.push(day);
        day = nextDoseDay({ steps: [step] }, plusDays(day, 1));
      }
      const named = next.map((day) => format.day(day, 'short')).join(', ');
      return named && t('schedule.nextDays', { days: next.length < NEXT_DAYS_NAMED ? named : `${named}…` });
    },
    /** What a record adds to a step's regimen, to say how much was really given. */
    tally: ({ step, given, skipped }: GivenStep) =>
      step.schedule.kind === 'needed'
        ? t('print.given', { count: given })
        : skipped > 0 && t('print.skipped', { count: skipped }),
    route(treatment: Treatment) {
      const route = routeOf(treatment);
      return route && t(`routes.${route}`);
    },
    /** What a stock means for the doses ahead. */
    stockOutlook({ state, shortOn, lastDoseOn }: StockLevel) {
      if (state === 'empty' || (shortOn && !lastDoseOn)) return t('stock.empty');
      return lastDoseOn && t('stock.lastDose', { day: format.day(lastDoseOn) });
    },
  };
}
