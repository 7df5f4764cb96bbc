import { dayOf } from '../common/time';

/** `YYYY-MM`. Most instants need no look at the zone, which counts when totalling years of care. */
export function monthOf(instant: string, zone: string) {
  const date = instant.slice(8, 10);
  const isSameEverywhere = date > '01' && date < '28';
  return (isSameEverywhere ? instant : dayOf(instant, zone)).slice(0, 7);
}
