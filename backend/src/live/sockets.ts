import type { Server as HttpServer } from 'node:http';
import { SECOND } from '@licol/domain/common/time';
import type { EventsFromServer, EventsToServer, LiveSession } from '@licol/domain/safety/live';
import { Server, type Socket } from 'socket.io';
import { endedSignIns } from '../models/safetyUpkeep';
import { openSharedRooms } from '../models/sharedRooms';
import type { CoreServices } from '../coreServices';
import { hashToken } from '../utils/tokens';

const MAX_EVENT_BYTES = 4096;
/** As rare as the usual 60 s timeout of a proxy allows: each ping wakes a phone's radio. */
const PING_EVERY = 45 * SECOND;

export type RelayedPosition = Parameters<EventsToServer['position']>[0];

interface EventsBetweenServers {
  positions(positions: RelayedPosition[]): void;
}

interface SocketData {
  /** Missing for a viewer, who needs no account. */
  member?: { userId: string; tokenHash: string };
  /** The session that this rider was last found to own. */
  publishing?: LiveSession;
  watching?: string;
}

export type LiveServer = Server<EventsToServer, EventsFromServer, EventsBetweenServers, SocketData>;
export type LiveSocket = Socket<EventsToServer, EventsFromServer, EventsBetweenServers, SocketData>;

/** No link's token has this shape, so no viewer can join it. */
export const roomOfUser = (userId: string) => `user:${userId}`;

export async function createSockets({ settings, sessions, db, clock, log }: CoreServices) {
  const rooms = await openSharedRooms(settings.DATABASE_URL, (err) => log.warn({ err }, 'rooms not shared'));
  const io: LiveServer = new Server({
    adapter: rooms.adapter,
    serveClient: false,
    pingInterval: PING_EVERY,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next();
    sessions.userIdFor(token).then(
      (userId) => {
        if (!userId) return next(new Error('unauthorized'));
        socket.data.member = { userId, tokenHash: hashToken(token) };
        next();
      },
      // A client gives up after a refusal, but tries again after a cut.
      () => socket.conn.close(),
    );
  });
  io.on('connection', (socket) => socket.data.member && socket.join(roomOfUser(socket.data.member.userId)));

  return {
    io,
    attach(server: HttpServer) {
      // As Socket.IO's guide to memory advises: each connection would otherwise keep its whole first request.
      io.attach(server).engine.on('connection', (connection) => (connection.request = null));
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
