import { SECOND } from '@licol/domain/common/time';
import type { EventsFromServer, EventsToServer } from '@licol/domain/safety/live';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<EventsFromServer, EventsToServer>;

/** Bound to one token, and not yet connected. Once it is, it reconnects by itself, later each time. */
export const createSocket = (serverUrl: string, token: string | null): AppSocket =>
  io(serverUrl, {
    auth: { token },
    // Polling would need every request to reach the same server process.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30 * SECOND,
  });
