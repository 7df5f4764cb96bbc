import { DAY } from '@licol/domain/common/time';
import type { Ride, Stamps } from '@licol/domain/rides/ride';
import { editOwnRides, foldLaterEdits, withdraws, type RideEdit } from '@licol/domain/rides/rideEdits';
import { pick } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { ridesApi, type EditAnswer } from '../../api/rides';
import type { Statement } from '../../device/storage';
import { isRefusal } from '../../utils/api';
import { loggingFailure } from '../../utils/failureLog';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import type { Confirmation } from '../sync/outbox';
import { createOwnRideStorage, type OwnRides } from './ownRides';
import type { RideQueries } from './rideQueries';
import { sendRidesAgain } from './sendRidesAgain';

const SENDING_AGAIN = 'ridesAgain';
/** The points of an older ride from another phone are not fetched: any backup in use has them. */
const SOURCES_FETCHED_FOR = 90 * DAY;

interface RideSyncState extends OwnRides {
  unsent: RideEdit[];
  /** The ride on which the server last refused a like or a deletion. */
  refusedRideId: string | null;
}

export type RideSync = Awaited<ReturnType<typeof createRideSync>>;

const isReaction = ({ action }: RideEdit) => ['like', 'comment', 'deleteComment'].includes(action);

/** The stamps of what an edit changed. The answer's others may be those of changes that this phone has not seen. */
function stampsOf(edit: RideEdit, answer: EditAnswer, before: Ride['stamps']): Stamps {
  if (edit.action === 'create') return answer.stamps ?? {};
  if (edit.action === 'update') return pick(answer.stamps ?? {}, Object.keys(edit.fields));
  if (edit.action === 'putPhoto') return { [edit.fields.id]: answer.stamp ?? 0 };
  return edit.action === 'deletePhoto' ? { [edit.photoId]: (before?.[edit.photoId] ?? 0) + 1 } : {};
}

/** Every write about rides goes through the queue, and screens lay the unsent ones over what the server said. */
export async function createRideSync(core: Core, rideQueries: RideQueries) {
  const { outbox, devices } = core;
  const api = ridesApi(core.api);
  const storage = createOwnRideStorage(core);
  const blocks = await core.saved.store('rides.blocks', { blockedIds: [] as string[] });
  const state = createStore<RideSyncState>(() => ({
    confirmed: [],
    deletedIds: [],
    unsent: [],
    refusedRideId: null,
  }));
  const inTurn = oneAtATime();
  let confirmations = 0;
  let isStopped = false;
  core.onStop(() => (isStopped = true));

  function confirmation(queued: RideEdit, edit: RideEdit, answer: EditAnswer): Confirmation {
    const { rideId, action } = edit;
    const before = state.getState();
    const confirmed = editOwnRides(before.confirmed, edit).map((ride) =>
      ride.id === rideId
        ? { ...ride, track: undefined, stamps: { ...ride.stamps, ...stampsOf(edit, answer, ride.stamps) } }
        : ride,
    );
    const { statements, own } = storage.change(before, confirmed, action === 'delete' ? [rideId] : []);
    if (action === 'create')
      statements.push(storage.keepSource(rideId, { segments: edit.segments, waypoints: [] }));
    confirmations++;
    return {
      statements,
      apply() {
        state.setState(({ unsent }) => ({ ...own, unsent: unsent.filter((each) => each !== queued) }));
        rideQueries.remember(edit);
      },
    };
  }

  const editsOf = (rideId: string): RideEdit[] =>
    queue.all().flatMap(({ payload }) => (payload.rideId === rideId ? [payload] : []));

  const queue = outbox.channel<RideEdit>('ride', {
    // Behind the horse that it names, and never behind a photo.
    lane: 'records',
    subject: (edit) => (isReaction(edit) ? `reactions ${edit.rideId}` : edit.rideId),
    needs(edit) {
      if (withdraws([edit])) return [];
      if (edit.action === 'create') return [edit.fields.horseId];
      return [edit.rideId, SENDING_AGAIN, edit.action === 'update' && edit.fields.horseId];
    },
    async send(queued, jobId) {
      const edits = editsOf(queued.rideId);
      const sent = foldLaterEdits(queued, edits.slice(edits.indexOf(queued) + 1));
      let answer: EditAnswer = {};
      try {
        for (const edit of sent) answer = await api.edit(edit, jobId);
      } catch (error) {
        if (
          isRefusal(error) &&
          error.status === 404 &&
          queued.action !== 'deleteComment' &&
          isReaction(queued)
        )
          rideQueries.dropFromFeeds(({ id }) => id === queued.rideId);
        // What was typed or ridden stays among the refused changes. A tap is just taken back.
        if (!isRefusal(error) || 'fields' in queued) throw error;
        const wasAlreadyGone = error.status === 404 && queued.action !== 'like';
        if (!wasAlreadyGone) return state.setState({ refusedRideId: queued.rideId });
      }
      return sent.length > 0 ? confirmation(queued, sent.at(-1)!, answer) : {};
    },
  });

  const sendingAgain = outbox.channel<object>(SENDING_AGAIN, {
    lane: 'records',
    async send() {
      const { confirmed, deletedIds } = state.getState();
      const copies = confirmed.map((ride) =>
        withdraws(editsOf(ride.id)) ? { ...ride, visibility: 'private' as const } : ride,
      );
      await sendRidesAgain(core, storage, { confirmed: copies, deletedIds, ...blocks.getState() });
      confirmations++;
      // They may have been carried over from another account.
      const owned = state.getState().confirmed.map((ride) => ({ ...ride, ownerId: core.accountId }));
      const { statements, own } = storage.change(state.getState(), owned, []);
      return { statements, apply: () => state.setState(own) };
    },
  });
  core.onServerWentBack(() => sendingAgain.add([{}], { first: true }));

  function followQueue() {
    const unsent = queue.pending().map(({ payload }) => payload);
    if (!shallow(unsent, state.getState().unsent)) state.setState({ unsent });
  }
  state.setState(await storage.read());
  followQueue();
  outbox.state.subscribe(followQueue);

  async function fetchSources() {
    const kept = await storage.idsWithSource();
    const since = devices.clock.now() - SOURCES_FETCHED_FOR;
    for (const { id, createdAt } of state.getState().confirmed) {
      if (kept.has(id) || Date.parse(createdAt) < since) continue;
      const source = await api.source(id);
      if (isStopped) return;
      if (!state.getState().deletedIds.includes(id))
        await devices.database.write([storage.keepSource(id, source)]);
    }
  }

  async function pull(): Promise<void> {
    const before = confirmations;
    const confirmed = await api.own();
    // The list of a server that has gone back would erase the only copy of the newer rides.
    if (!(await core.checkServer()) || sendingAgain.all().length > 0) return;
    // An edit that got through meanwhile may be missing from this list.
    if (confirmations !== before) return pull();
    const listed = new Set(confirmed.map(({ id }) => id));
    const goneIds = state.getState().confirmed.flatMap(({ id }) => (listed.has(id) ? [] : [id]));
    const { statements, own } = storage.change(state.getState(), confirmed, goneIds);
    state.setState(own);
    await devices.database.write(statements);
    void inTurn(fetchSources).catch(loggingFailure('rides.fetchSources'));
  }

  return {
    state,
    pull,
    sourceOf: async (rideId: string) =>
      editsOf(rideId).flatMap((edit) =>
        edit.action === 'create' ? [{ segments: edit.segments, waypoints: [] }] : [],
      )[0] ?? storage.sourceOf(rideId),
    async save(edits: RideEdit[], statements?: Statement[]) {
      state.setState({ refusedRideId: null });
      await queue.add(edits, { statements });
    },
    async setBlocked(riderId: string, blocked: boolean) {
      await api.setBlocked(riderId, blocked);
      await blocks.save(({ blockedIds }) => ({
        blockedIds: blockedIds.filter((id) => id !== riderId).concat(blocked ? riderId : []),
      }));
    },
  };
}
