import type { Server as HttpServer } from 'node:http';
import { SECOND } from '@licol/domain/common/time';
import type { EventsFromServer, EventsToServer, LiveSession } from '@licol/domain/safety/live';
import { Server, type Socket } from 'socket.io';
import { endedSignIns, signInsOf } from '../models/safetyUpkeep';
import type { CoreServices } from '../coreServices';
import { callerBehind } from '../utils/callers';
import { hashToken } from '../utils/tokens';
import { openSharedRooms } from './sharedRooms';
import { placesFor, SOCKET_LIMITS } from './socketLimits';

const MAX_EVENT_BYTES = 4096;
/** As rare as the usual 60 s timeout of a proxy allows: each ping wakes a phone's radio. */
const PING_EVERY = 45 * SECOND;

export type RelayedPosition = Parameters<EventsToServer['position']>[0];

interface EventsBetweenServers {
  positions(positions: RelayedPosition[]): void;
}

interface SocketData {
  /** The account, or else the address. */
  caller: string;
  /** Missing for a viewer, who needs no account. */
  member?: { userId: string; tokenHash: string };
  /** The session that this rider was last found to own. */
  publishing?: LiveSession;
  watching?: string;
}

export type LiveServer = Server<EventsToServer, EventsFromServer, EventsBetweenServers, SocketData>;
export type LiveSocket = Socket<EventsToServer, EventsFromServer, EventsBetweenServers, SocketData>;

/** No link's token has this shape, so no viewer can join it. */
const roomOfSignIn = (tokenHash: string) => `sign-in:${tokenHash}`;

export type Sockets = Awaited<ReturnType<typeof createSockets>>;

export async function createSockets({ settings, sessions, db, clock, log, accountEvents }: CoreServices) {
  const rooms = await openSharedRooms(settings.DATABASE_URL, (err) => log.warn({ err }, 'rooms not shared'));
  const io: LiveServer = new Server({
    adapter: rooms.adapter,
    serveClient: false,
    pingInterval: PING_EVERY,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

  const addresses = new WeakMap<object, string>();
  const admitAddress = placesFor(SOCKET_LIMITS.address);
  const admitViewer = placesFor(SOCKET_LIMITS.viewersAtAddress);
  const admitMember = placesFor(SOCKET_LIMITS.account);

  async function refusalOf({ handshake, data, conn }: LiveSocket) {
    const { token } = handshake.auth;
    if (typeof token === 'string') {
      const userId = await sessions.userIdFor(token);
      if (!userId) return new Error('unauthorized');
      data.member = { userId, tokenHash: hashToken(token) };
    }
    data.caller = data.member?.userId ?? addresses.get(conn)!;
    const admit = data.member ? admitMember : admitViewer;
    return conn.readyState === 'open' && admit(data.caller, conn) ? undefined : new Error('too_many_sockets');
  }

  // A client gives up after a refusal, but tries again after a cut.
  io.use((socket, next) => void refusalOf(socket).then(next, () => socket.conn.close()));
  io.on(
    'connection',
    (socket) => socket.data.member && socket.join(roomOfSignIn(socket.data.member.tokenHash)),
  );

  accountEvents.on('sessionsEnded', async ({ tokenHashes }) => {
    if (tokenHashes.length === 0) return;
    const ended = tokenHashes.map(roomOfSignIn);
    for (const processes of [io.local, io]) processes.in(ended).disconnectSockets(true);
  });

  return {
    io,
    /** The database is asked each time, so a socket that outlives its sign-in by a moment is told nothing. */
    async appsOf(userIds: string[]) {
      const signIns = userIds.length > 0 ? await signInsOf(db, clock.now(), userIds) : [];
      // To Socket.IO, no room means everyone.
      return signIns.length > 0 ? io.to(signIns.map(roomOfSignIn)) : null;
    },
    attach(server: HttpServer) {
      io.attach(server).engine.on('connection', (connection) => {
        const address = callerBehind(settings.TRUST_PROXY, connection.request);
        if (!admitAddress(address, connection)) return connection.close(true);
        addresses.set(connection, address);
        // As Socket.IO's guide to memory advises: each connection would otherwise keep its whole first request.
        connection.request = null;
      });
    },
    async dropSignedOut() {
      const members = [...io.sockets.sockets.values()].filter(({ data }) => data.member);
      const hashOf = ({ data }: LiveSocket) => data.member!.tokenHash;
      const ended = await endedSignIns(db, clock.now(), members.map(hashOf));
      for (const socket of members) if (ended.has(hashOf(socket))) socket.disconnect(true);
    },
    close: () => io.close().then(rooms.close),
  };
}
