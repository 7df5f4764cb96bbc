import type { Page } from '@licol/domain/common/page';
import type { Ride } from '@licol/domain/rides/ride';
import { editOwnRides, type RideEdit } from '@licol/domain/rides/rideEdits';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Statement } from '../../device/storage';
import { isRefusal } from '../../utils/api';
import type { Core } from '../core';
import type { Confirmation } from '../sync/outbox';
import type { RideQueries } from './rideQueries';
import { requestFor } from './rideRequests';

const KEY = 'rides.own';

interface RideSyncState {
  /** The rider's own rides as the server last told them, without their tracks. */
  confirmed: Ride[];
  unsent: RideEdit[];
  /** The ride on which the server last refused a like or a deletion. */
  refusedRideId: string | null;
}

export type RideSync = Awaited<ReturnType<typeof createRideSync>>;

/** Every write about rides goes through the queue, and screens lay the unsent ones over what the server said. */
export async function createRideSync({ api, outbox, saved }: Core, rideQueries: RideQueries) {
  let confirmations = 0;

  function confirmation(edit: RideEdit): Confirmation {
    const edited = editOwnRides(state.getState().confirmed, edit);
    const confirmed = edited.map(({ track: _, ...ride }) => ride);
    confirmations++;
    return {
      statements: [saved.statement(KEY, confirmed)],
      apply() {
        state.setState(({ unsent }) => ({ confirmed, unsent: unsent.filter((each) => each !== edit) }));
        rideQueries.remember(edit);
      },
    };
  }

  const queue = outbox.channel<RideEdit>('ride', {
    // Behind the horse that it names, and never behind a photo.
    lane: 'records',
    async send(edit, jobId) {
      try {
        await api.request({ ...requestFor(edit), headers: { 'Idempotency-Key': jobId } });
      } catch (error) {
        // What was typed or ridden stays among the refused changes. A tap is just taken back.
        if (!isRefusal(error) || 'fields' in edit) throw error;
        const wasAlreadyGone = error.status === 404 && edit.action !== 'like';
        if (!wasAlreadyGone) return state.setState({ refusedRideId: edit.rideId });
      }
      return confirmation(edit);
    },
  });

  const unsentEdits = (): RideEdit[] => queue.pending().map(({ payload }) => payload);
  const stored = await saved.read<Ride[]>(KEY);
  const state = createStore<RideSyncState>(() => ({
    confirmed: stored ?? [],
    unsent: unsentEdits(),
    refusedRideId: null,
  }));
  outbox.state.subscribe(() => {
    const unsent = unsentEdits();
    if (!shallow(unsent, state.getState().unsent)) state.setState({ unsent });
  });

  async function pull(): Promise<void> {
    const before = confirmations;
    const confirmed: Ride[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Ride> = (await api.get<Page<Ride>>('/api/me/rides', { params: { cursor } })).data;
      confirmed.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    // An edit that got through meanwhile may be missing from this list.
    if (confirmations !== before) return pull();
    state.setState({ confirmed });
    await saved.write(KEY, confirmed);
  }

  return {
    state,
    pull,
    async save(edits: RideEdit[], statements?: Statement[]) {
      state.setState({ refusedRideId: null });
      await queue.add(edits, { statements });
    },
  };
}
