import type { Server } from 'node:http';
import { SECOND } from '@licol/domain/common/time';
import { endSessions, expireSessions } from '../models/liveSessions';
import { forgetOldAlerts } from '../models/safetyUpkeep';
import type { CoreServices } from '../coreServices';
import { createAlertSender } from './alertSender';
import { contactTeller, type TellContacts } from './notices';
import { createPushSender, type PushSender } from './pushSender';
import { createRelay, type Relay } from './relay';
import { answerSocketEvents } from './socketEvents';
import { createSockets } from './sockets';

const LOOK_EVERY = SECOND / 2;
const TIDY_EVERY = 30 * SECOND;

export interface Live {
  relay: Relay;
  tellContacts: TellContacts;
  sendDueAlerts(): Promise<void>;
  /** Ends one of a rider's live sessions, or all of them. Trails are deleted and open viewers are told. */
  endSessionsOf(userId: string, sessionId?: string): Promise<void>;
  /** Called once Express is listening, so that Socket.IO sees its own requests first. */
  attach(server: Server): void;
  close(): Promise<void>;
}

/** `choosePushSender` is given the production sender, to keep, wrap or replace. */
export async function startLive(
  services: CoreServices,
  choosePushSender = (production: PushSender) => production,
): Promise<Live> {
  const { db, clock, log } = services;
  const { io, ...sockets } = await createSockets(services);
  const relay = createRelay(services, io);
  const tellContacts = contactTeller(services, choosePushSender(createPushSender(services, io)));
  const alerts = createAlertSender(services, relay, tellContacts);
  answerSocketEvents(services, io, relay);

  let looking: NodeJS.Timeout | undefined;
  let tidying: Promise<void> | undefined;
  let tidiedAt = clock.now();

  async function tidy() {
    tidiedAt = clock.now();
    relay.closeRooms(await expireSessions(db, tidiedAt));
    await sockets.dropSignedOut();
    await forgetOldAlerts(db, tidiedAt);
  }

  // Deadlines live in the database, not in timers, so they outlast the process that was told of them.
  function look() {
    const report = (err: unknown) => log.warn({ err }, 'safety round failed');
    alerts.sendDue().catch(report);
    if (Math.abs(clock.now() - tidiedAt) >= TIDY_EVERY) tidying = tidy().catch(report);
  }

  return {
    relay,
    tellContacts,
    sendDueAlerts: alerts.sendDue,
    endSessionsOf: async (userId, sessionId) =>
      relay.closeRooms(await endSessions(db, clock.now(), userId, sessionId)),
    attach(server) {
      sockets.attach(server);
      looking = setInterval(look, LOOK_EVERY);
    },
    async close() {
      clearInterval(looking);
      await Promise.all([alerts.finish(), relay.finish(), tidying]);
      await sockets.close();
    },
  };
}
