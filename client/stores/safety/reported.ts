import { SECOND } from '@licol/domain/common/time';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';

const RETRY_EVERY = 10 * SECOND;

/**
 * A value that outlives the app and that the server must hear of: the live share, or the fall alert.
 * Unlike a record it takes effect before it is on disk, so that a full phone still raises the alarm.
 */
export async function createReported<Value extends { id: string }>(
  { devices, saved, outbox, onStop }: Core,
  kind: string,
  /** Resolves to what the server's answer changes in the value. */
  tellServer: (value: Value) => Promise<Partial<Value>>,
) {
  const stored = await saved.read<Value>(kind);
  const state = createStore(() => ({ current: stored }));
  const current = () => state.getState().current;

  async function keep(value: Value | null) {
    const writing = saved.write(kind, value).catch(noop);
    state.setState({ current: value });
    await writing;
  }

  /** Changes the value on this phone alone, unless another has taken its place. */
  async function amend(id: string, changes: Partial<Value>) {
    const value = current();
    if (value?.id === id) await keep({ ...value, ...changes });
  }

  // A job sends the value as it is now. Replaying its history would raise an alert that was cancelled long ago.
  async function send({ id }: Value): Promise<void> {
    const latest = [...queue.pending().map(({ payload }) => payload), current()].findLast(
      (each) => each?.id === id,
    );
    if (latest) await amend(id, await tellServer(latest));
  }
  const queue = outbox.channel<Value>(kind, { lane: 'safety', send });

  // The queue's own timer sleeps on a locked Android phone, where fixes keep coming.
  let retriedAt = 0;
  onStop(
    devices.location.onFixes(() => {
      if (Math.abs(devices.clock.now() - retriedAt) < RETRY_EVERY) return;
      retriedAt = devices.clock.now();
      if (queue.pending().length > 0) void outbox.wake();
    }),
  );

  return {
    state,
    current,
    amend,
    forget: () => keep(null),
    unsent: () => queue.pending().map(({ payload }) => payload),
    async report(value: Value) {
      const adding = queue.add([value], { statements: [saved.statement(kind, value)] });
      state.setState({ current: value });
      await adding.catch(() => void send(value).catch(noop));
    },
  };
}
