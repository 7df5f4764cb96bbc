import { dayOf } from '../common/time';
import type { CareEvent } from './careEvent';
import type { Due } from './due';
import { dueAfter } from './repeat';
import { kindsMetBy, suggestedInterval, type RoutineKind } from './routine';

/** The visit to offer after a done one. There is none once it has a successor, or for care that does not recur. */
export function nextVisit(
  done: CareEvent,
  horseEvents: readonly CareEvent[],
  dues: readonly Due[],
  zone: string,
) {
  const followed = horseEvents
    .filter(({ status, scheduledAt }) => status !== 'cancelled' && scheduledAt > done.scheduledAt)
    .flatMap(kindsMetBy);

  function dueDayOf(kind: RoutineKind) {
    if (followed.includes(kind)) return undefined;
    const due = dues.find(({ routine }) => routine.kind === kind);
    if (due || kind === 'vet') return due?.dueOn;
    return dueAfter(dayOf(done.scheduledAt, zone), suggestedInterval(kind));
  }

  const day = kindsMetBy(done).map(dueDayOf).sort()[0];
  if (!day) return undefined;
  return { day, type: done.type, diseases: done.diseases.filter((disease) => dueDayOf(disease) === day) };
}
