import type { Day } from '../common/time';
import type { Horse } from './horse';

/** Whole years, or null with no birth date. With only a year, a horse ages on 1 January, as it does in sport. */
export function ageOf({ birthDate, birthYear }: Pick<Horse, 'birthDate' | 'birthYear'>, today: Day) {
  const born = birthDate ?? (birthYear && `${birthYear}-01-01`);
  if (!born) return null;
  const isBeforeBirthday = today.slice(5) < born.slice(5);
  return Math.max(0, parseInt(today, 10) - parseInt(born, 10) - (isBeforeBirthday ? 1 : 0));
}
