import { SECOND } from '@licol/domain/common/time';
import { createStore } from 'zustand/vanilla';
import { logFailure, loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { createLane } from '../sync/lane';

const RETRY_EVERY = 10 * SECOND;

export type ReportingCore = Pick<Core, 'devices' | 'saved' | 'outbox' | 'onStop' | 'onWake'>;

/**
 * Values that outlive the app and that the server must hear of: live sessions, or alarms.
 * Unlike records they take effect before they are on disk, so that a full phone still raises the alarm.
 */
export async function createReportedList<Value extends { id: string }>(
  { devices, saved, outbox, onStop, onWake }: ReportingCore,
  key: string,
) {
  const stored = (await saved.read<Value[]>(key)) ?? [];
  const state = createStore(() => ({ items: stored }));
  const list = () => state.getState().items;
  const find = (id: string) => list().find((value) => value.id === id);
  const including = (value: Value) =>
    find(value.id) ? list().map((each) => (each.id === value.id ? value : each)) : [...list(), value];

  async function keep(items: Value[]) {
    const writing = saved.write(key, items).catch(loggingFailure('safety.save'));
    state.setState({ items });
    await writing;
  }

  /** Declares a kind of job, as `outbox.channel` does. */
  function reporter(kind: string, lane: 'alerts' | 'safety', tellServer: (value: Value) => Promise<void>) {
    /** Those for which the disk had no room. */
    const unqueued = new Map<string, Value>();
    const unsent = (): Value[] => [...queue.pending().map(({ payload }) => payload), ...unqueued.values()];
    // A job sends the value as it is now. Replaying its history would raise an alert that was cancelled long ago.
    const send = (value: Value) =>
      tellServer(find(value.id) ?? unsent().findLast(({ id }) => id === value.id) ?? value);
    const queue = outbox.channel<Value>(kind, { lane, send, subject: ({ id }) => id });
    const fromMemory = createLane(async () => {
      for (const [id, value] of unqueued) {
        await send(value);
        if (unqueued.get(id) === value) unqueued.delete(id);
      }
    }, RETRY_EVERY);

    // The lanes' own timers sleep on a locked Android phone, where fixes keep coming.
    let retriedAt = 0;
    function retry() {
      if (Math.abs(devices.clock.now() - retriedAt) < RETRY_EVERY) return;
      retriedAt = devices.clock.now();
      if (unsent().length > 0) void Promise.all([outbox.wakeLane(lane), fromMemory.wake()]);
    }
    onStop(devices.location.onFixes(retry));
    onStop(fromMemory.stop);
    onWake(fromMemory.wake);

    async function report(value: Value) {
      const items = including(value);
      const adding = queue.add([value], { statements: [saved.statement(key, items)] });
      state.setState({ items });
      await adding.catch((error: unknown) => {
        logFailure('safety.queue', error);
        unqueued.set(value.id, value);
        void fromMemory.wake();
      });
    }
    return { report, unsent };
  }

  return {
    state,
    list,
    find,
    reporter,
    /** Changes a value on this phone alone, if it is still there. */
    async amend(id: string, changes: Partial<Value>) {
      const value = find(id);
      if (value) await keep(including({ ...value, ...changes }));
    },
    forget: (id: string) => keep(list().filter((value) => value.id !== id)),
  };
}
