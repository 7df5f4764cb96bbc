import { pick } from 'es-toolkit/object';
import type { Conflict } from '../records/collection';
import type { CareEvent } from './careEvent';

/**
 * When one phone marks care done and another moves it, it stays done when it was, whichever came later:
 * the first reports a fact, and the second changed a plan that no longer stood.
 */
export const doneKeeps =
  <Fields extends object>(isDone: (record: Fields) => boolean, fields: (keyof Fields)[]) =>
  ({ base, stored, incoming, merged }: Conflict<Fields>) => {
    if (!base || isDone(base) || !isDone(merged) || isDone(stored) === isDone(incoming)) return undefined;
    return pick(isDone(stored) ? stored : incoming, fields) as Partial<Fields>;
  };

type EventFields = Omit<CareEvent, 'id' | 'createdAt'>;

const doneEventKeeps = doneKeeps<EventFields>(({ status }) => status === 'done', ['scheduledAt', 'allDay']);

/** A horse that a second phone adds to a visit keeps the time and cost that it has: that phone's may be out of date. */
export function resolveEvent(conflict: Conflict<EventFields>) {
  const { base, stored, incoming } = conflict;
  const joinsAgain = !base && incoming.visitId && incoming.status === 'planned';
  return joinsAgain
    ? pick(stored, ['scheduledAt', 'allDay', 'cost', 'costGroupId'])
    : doneEventKeeps(conflict);
}
