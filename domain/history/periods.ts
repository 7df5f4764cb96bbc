import { IANAZone } from 'luxon';
import { z } from 'zod';
import { dayOf } from '../common/time';

/** For a caller that names none. */
export const DEFAULT_ZONE = 'Europe/Paris';
export const zoneName = z.string().max(60).refine(IANAZone.isValidZone);

/** `YYYY-MM`. Only an instant near a month's edge needs a look at the zone, which counts over years of care. */
export function monthOf(instant: string, allDay: boolean, zone: string) {
  const date = instant.slice(8, 10);
  return (allDay || (date > '01' && date < '28') ? instant : dayOf(instant, zone)).slice(0, 7);
}
