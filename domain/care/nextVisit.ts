import { sortBy } from 'es-toolkit/array';
import { dayOfEvent, type CareEvent } from './careEvent';
import type { Due } from './due';
import { dueAfter } from './repeat';
import { careFor, kindsMetBy, suggestedInterval } from './routine';

/** The visit to offer after a done one. There is none once it has a successor, or for care that does not recur. */
export function nextVisit(
  done: CareEvent,
  horseEvents: readonly CareEvent[],
  dues: readonly Due[],
  zone: string,
) {
  const byRoutine = dues
    .filter(({ lastDone, booking, unconfirmed }) => lastDone?.id === done.id && !booking && !unconfirmed)
    .map(({ routine, dueOn }) => ({ ...careFor(routine.kind, routine.title), day: dueOn }));

  const followed = horseEvents
    .filter(({ status, scheduledAt }) => status !== 'cancelled' && scheduledAt > done.scheduledAt)
    .flatMap(kindsMetBy);
  const recurs = done.type !== 'vet' && done.type !== 'other' && !done.coveringId;
  const byCustom = (recurs ? kindsMetBy(done) : [])
    .filter((kind) => !followed.includes(kind) && !dues.some(({ routine }) => routine.kind === kind))
    .map((kind) => ({ ...careFor(kind), day: dueAfter(dayOfEvent(done, zone), suggestedInterval(kind)) }));

  const offers = sortBy([...byRoutine, ...byCustom], ['day']);
  const [first] = offers;
  return (
    first && {
      ...first,
      diseases: offers.flatMap(({ day, diseases }) => (day === first.day ? diseases : [])),
    }
  );
}
