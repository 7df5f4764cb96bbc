import { pick } from 'es-toolkit/object';
import type { Conflict } from '../records/collection';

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
