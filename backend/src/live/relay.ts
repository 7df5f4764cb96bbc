import { toInstant } from '@licol/domain/common/time';
import type { LivePosition, LiveSession } from '@licol/domain/safety/live';
import { storePositions } from '../models/liveSessions';
import type { CoreServices } from '../coreServices';
import { createBatcher } from './batcher';
import type { LiveServer, RelayedPosition } from './sockets';

const STORE_EVERY_MS = 100;

export type Relay = ReturnType<typeof createRelay>;

/**
 * Carries a session to the room named by its token. This process's viewers get a position at once. It is then stored
 * along with other riders', and only after that is it acknowledged and passed to the other processes.
 */
export function createRelay({ db, clock }: CoreServices, io: LiveServer) {
  function showHere(positions: RelayedPosition[]) {
    const now = toInstant(clock.now());
    for (const { token, lat, lng, at } of positions)
      io.local.to(token).emit('position', { lat, lng, at, now });
  }
  io.on('positions', showHere);

  function closeRooms(tokens: string[]) {
    if (tokens.length === 0) return;
    // Here first: the shared rooms take a trip to the database, during which a position could slip through.
    for (const rooms of [io.local.to(tokens), io.to(tokens)]) {
      rooms.emit('ended');
      rooms.socketsLeave(tokens);
    }
  }

  const batcher = createBatcher(STORE_EVERY_MS, async (positions: (RelayedPosition & { id: string })[]) => {
    const active = await storePositions(db, clock.now(), positions);
    const stored = positions.filter(({ id }) => active.has(id));
    if (stored.length > 0) io.serverSideEmit('positions', stored);
    return active;
  });

  /** Resolves once the positions are stored, or to false if the session is over. */
  async function publish({ id, token, state, endsAt }: LiveSession, positions: LivePosition[]) {
    if (state !== 'active' || Date.parse(endsAt) <= clock.now()) return false;
    if (positions.length === 0) return true;
    const relayed = positions.map(({ lat, lng, at }) => ({ id, token, lat, lng, at }));
    showHere(relayed);
    const isActive = (await batcher.add(relayed)).has(id);
    if (!isActive) closeRooms([token]);
    return isActive;
  }

  return {
    closeRooms,
    publish,
    flush: batcher.flush,
    async publishNow(session: LiveSession, positions: LivePosition[]) {
      return (await Promise.all([publish(session, positions), batcher.flush()]))[0];
    },
  };
}
