import type { Day } from '../common/time';
import type { Horse } from './horse';

/** Whole years, or null for a dead horse or with no birth date. With only a year, it ages on 1 January, as in sport. */
export function ageOf(
  { birthDate, birthYear, archiveReason }: Pick<Horse, 'birthDate' | 'birthYear' | 'archiveReason'>,
  today: Day,
) {
  const born = birthDate ?? (birthYear && `${birthYear}-01-01`);
  if (!born || archiveReason === 'dead') return null;
  const isBeforeBirthday = today.slice(5) < born.slice(5);
  return Math.max(0, parseInt(today, 10) - parseInt(born, 10) - (isBeforeBirthday ? 1 : 0));
}
