import type { LiveServer } from '../live/sockets';
import type { AccountEvents } from '../utils/accountEvents';

const GATHER_MS = 250;

/** No link's token has this shape, so no viewer can join it. */
const roomOfAccount = (userId: string) => `account:${userId}`;

/** Tells open phones to pull. A nudge holds nothing, and a burst of writes makes one. Returns what stops it. */
export function startNudges(io: LiveServer, accountEvents: AccountEvents) {
  const rooms = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  function send() {
    io.to([...rooms]).emit('records-changed');
    rooms.clear();
    timer = undefined;
  }

  io.on(
    'connection',
    (socket) => socket.data.member && socket.join(roomOfAccount(socket.data.member.userId)),
  );
  accountEvents.on('recordsChanged', ({ userIds }) => {
    for (const userId of userIds) rooms.add(roomOfAccount(userId));
    // To Socket.IO, no room means everyone.
    if (rooms.size > 0) timer ??= setTimeout(send, GATHER_MS).unref();
  });
  return () => clearTimeout(timer);
}
