import { toInstant } from '@licol/domain/common/time';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../device/system';
import { onFailure, type Failure } from '../utils/failureLog';
import type { SavedValues } from './savedValues';

const KEY = 'failures';
const MOST_KEPT = 100;

export interface KeptFailure extends Failure {
  lastAt: string;
  times: number;
}

/** The phone's failure log, newest first. A failure that repeats takes one line. */
export async function keepFailures(saved: SavedValues, clock: Clock) {
  const stored = await saved.read<KeptFailure[]>(KEY);
  const state = createStore(() => ({ failures: stored ?? [] }));

  const stop = onFailure(({ where, what }) => {
    const before = state.getState().failures;
    const same = before.find((each) => each.where === where && each.what === what);
    const latest = { where, what, lastAt: toInstant(clock.now()), times: (same?.times ?? 0) + 1 };
    const failures = [latest, ...before.filter((each) => each !== same)].slice(0, MOST_KEPT);
    state.setState({ failures });
    // On a full phone the log stays in memory. Logging this failure too would never end.
    saved.write(KEY, failures).catch(noop);
  });

  return {
    state,
    stop,
    asText: () =>
      state
        .getState()
        .failures.map(({ lastAt, where, what, times }) => `${lastAt} ${where}: ${what} (x${times})`)
        .join('\n'),
    async clear() {
      await saved.write(KEY, []);
      state.setState({ failures: [] });
    },
  };
}
