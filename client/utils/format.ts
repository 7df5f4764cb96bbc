import type { Currency } from '@licol/domain/account/account';
import { LOCALES, withFirstOfMonth, type Language } from '@licol/domain/common/language';
import { dayOf, type Day } from '@licol/domain/common/time';
import { memoize } from 'es-toolkit/function';

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;
export type Format = ReturnType<typeof createFormat>;

const byValue = { getCacheKey: (settings: unknown) => JSON.stringify(settings) };
// Building a formatter costs far more than using one.
const dates = memoize(
  ([locale, options]: [string, Intl.DateTimeFormatOptions]) => new Intl.DateTimeFormat(locale, options),
  byValue,
);
const numbers = memoize(
  ([locale, options]: [string, Intl.NumberFormatOptions]) => new Intl.NumberFormat(locale, options),
  byValue,
);

export function createFormat(language: Language, zone: string, currency: Currency = 'EUR') {
  const locale = LOCALES[language];
  const number = (value: number, maximumFractionDigits = 0) =>
    numbers([locale, { maximumFractionDigits }]).format(value);
  const money = (amount: string) => numbers([locale, { style: 'currency', currency }]).format(Number(amount));

  function day(value: Day, style: DayStyle = 'medium') {
    const words = dates([locale, { ...DAY_STYLES[style], timeZone: 'UTC' }]).format(Date.parse(value));
    return withFirstOfMonth(words, language);
  }

  return {
    language,
    zone,
    number,
    day,
    /** The day on which an instant falls here. */
    date: (instant: string | number, style?: DayStyle) => day(dayOf(instant, zone), style),
    time: (instant: string | number) =>
      dates([locale, { hour: '2-digit', minute: '2-digit', timeZone: zone }]).format(new Date(instant)),
    money,
    currencySign: () =>
      money('0')
        .replace(/[\d.,]/g, '')
        .trim(),
    /** A saved number, as the rider would have typed it. */
    toEdit: (value: string | number | null | undefined) =>
      String(value ?? '').replace('.', number(0.5, 1)[1]!),
    distance: (metres: number) =>
      metres < 999.5 ? `${number(metres)}\u00a0m` : `${number(metres / 1000, 1)}\u00a0km`,
    duration(seconds: number) {
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return `${minutes}\u00a0min`;
      return `${Math.floor(minutes / 60)}\u00a0h\u00a0${String(minutes % 60).padStart(2, '0')}`;
    },
  };
}
