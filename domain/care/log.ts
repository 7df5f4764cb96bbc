import type { CareEvent } from './careEvent';
import { keptIds, type Horse } from './horse';

type Horses = readonly Pick<Horse, 'id' | 'archiveReason'>[];
type Entry = Pick<CareEvent, 'horseId' | 'status'>;

/** What is still to take place. An archived horse has no appointments. */
export function bookedCare<Event extends Entry>(events: readonly Event[], horses: Horses) {
  const kept = keptIds(horses);
  return events.filter(({ status, horseId }) => status === 'planned' && kept.has(horseId));
}

/** What took place, and so what costs and prints count. An archived horse keeps its past. */
export const doneCare = <Event extends Entry>(events: readonly Event[]) =>
  events.filter(({ status }) => status === 'done');

/** All that a list may show: what is booked, done or cancelled. */
export function shownCare<Event extends Entry>(events: readonly Event[], horses: Horses) {
  const kept = keptIds(horses);
  return events.filter(({ status, horseId }) => status !== 'planned' || kept.has(horseId));
}
