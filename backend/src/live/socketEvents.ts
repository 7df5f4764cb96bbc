import { onServerClock } from '@licol/domain/safety/clockLag';
import { liveToken, positionEventSchema, type PositionAnswer } from '@licol/domain/safety/live';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { findSession } from '../models/liveSessions';
import type { CoreServices } from '../coreServices';
import { HttpError } from '../utils/httpError';
import type { Links } from './links';
import type { Relay } from './relay';
import type { LiveServer, LiveSocket } from './sockets';

/** A rider's phone sends four. */
const EVENTS_PER_MINUTE = 600;

export function answerSocketEvents(
  { db, clock, log }: CoreServices,
  io: LiveServer,
  relay: Relay,
  links: Links,
) {
  const limiter = new RateLimiterMemory({ points: EVENTS_PER_MINUTE, duration: 60 });

  async function join(socket: LiveSocket, token: unknown) {
    if (socket.data.watching) void socket.leave(socket.data.watching);
    const room = (socket.data.watching = liveToken.safeParse(token).data);
    // Joining before reading leaves no moment in which a position could be missed.
    if (room) void socket.join(room);
    const view = await links.view(socket.data.caller, room, () => socket.connected);
    if (room && view.state !== 'active') void socket.leave(room);
    return view;
  }

  async function publish({ data }: LiveSocket, event: unknown): Promise<PositionAnswer> {
    const { data: position } = positionEventSchema.safeParse(event);
    if (!position || !data.member) return 'refused';
    const session =
      data.publishing?.token === position.token
        ? data.publishing
        : await findSession(db, clock.now(), data.member.userId, 'token', position.token);
    const isStored =
      !!session && (await relay.publish(session, onServerClock([position], clock.now(), position.sentAt)));
    data.publishing = isStored ? session : undefined;
    return isStored ? 'stored' : 'refused';
  }

  /** Whatever the types say, a client may send anything, with or without a callback. */
  const answering = (handle: (socket: LiveSocket, payload: unknown) => Promise<unknown>) =>
    async function (this: LiveSocket, payload: unknown, answer: unknown) {
      const outcome = await limiter
        .consume(this.id)
        .then(() => handle(this, payload))
        .catch((err: unknown) => {
          const mustWait = err instanceof RateLimiterRes || err instanceof HttpError;
          if (!mustWait) log.error({ err }, 'socket event failed');
          return 'retry';
        });
      if (typeof answer === 'function') answer(outcome);
    };

  const [onJoin, onPosition] = [answering(join), answering(publish)];
  io.on('connection', (socket) => socket.on('join', onJoin).on('position', onPosition));
}
