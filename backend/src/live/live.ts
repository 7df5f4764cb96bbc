import type { Server } from 'node:http';
import { SECOND } from '@licol/domain/common/time';
import { deleteAlertsOf } from '../models/alerts';
import { deleteInvitationsOf, deleteLinksOf } from '../models/contactLinks';
import { forgetOldAlerts } from '../models/safetyUpkeep';
import type { CoreServices } from '../coreServices';
import { startNudges } from '../sharing/nudges';
import { createAlertSender } from './alertSender';
import { createLinks, type Links } from './links';
import { contactTeller, type TellContacts } from './notices';
import { createPushSender, type PushSender } from './pushSender';
import { createRelay, type Relay } from './relay';
import { answerSocketEvents } from './socketEvents';
import { createSockets } from './sockets';

const LOOK_EVERY = SECOND / 2;
const TIDY_EVERY = 30 * SECOND;

export interface Live {
  relay: Relay;
  links: Links;
  tellContacts: TellContacts;
  /** With an id, only that alert. */
  sendDueAlerts(id?: string): Promise<void>;
  /** Closes all of an account's links, alerts or not. Trails are deleted and open viewers are told. */
  endSessionsOf(userId: string): Promise<void>;
  /** Called once Express is listening, so that Socket.IO sees its own requests first. */
  attach(server: Server): void;
  close(): Promise<void>;
}

/** `choosePushSender` is given the production sender, to keep, wrap or replace. */
export async function startLive(
  services: CoreServices,
  choosePushSender = (production: PushSender) => production,
): Promise<Live> {
  const { db, clock, log, accountEvents } = services;
  const sockets = await createSockets(services);
  const relay = createRelay(services, sockets.io);
  const links = createLinks(services, sockets, relay);
  const tellContacts = contactTeller(services, choosePushSender(createPushSender(services, sockets)));
  const alerts = createAlertSender(services, relay, links, tellContacts);
  answerSocketEvents(services, sockets.io, relay, links);

  const stopNudges = startNudges(sockets.io, accountEvents);

  const endSessionsOf = (userId: string) => deleteAlertsOf(db, userId).then(() => links.end(userId));

  accountEvents.on('passwordReset', async ({ userId, wasConfirmed }) => {
    await deleteInvitationsOf(db, userId);
    if (wasConfirmed) return links.end(userId);
    // Whoever held the account until now may not have owned its address.
    await deleteLinksOf(db, userId);
    await endSessionsOf(userId);
  });

  let looking: NodeJS.Timeout | undefined;
  let tidying: Promise<void> | undefined;
  let tidiedAt = clock.now();

  async function tidy() {
    tidiedAt = clock.now();
    await links.expire();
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
    links,
    tellContacts,
    endSessionsOf,
    sendDueAlerts: alerts.sendDue,
    attach(server) {
      sockets.attach(server);
      looking = setInterval(look, LOOK_EVERY);
    },
    async close() {
      clearInterval(looking);
      stopNudges();
      await Promise.all([alerts.finish(), relay.flush(), tidying]);
      await sockets.close();
    },
  };
}
