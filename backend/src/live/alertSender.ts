import { toInstant } from '@licol/domain/common/time';
import { missedSomeone, outcomeOf, retryDelay, type Alert } from '@licol/domain/safety/alert';
import type { LiveSession } from '@licol/domain/safety/live';
import type { CoreServices } from '../coreServices';
import { attachSession, claimDueAlerts, settleAlert, type ClaimedAlert } from '../models/alerts';
import { findSession, findSharedSession, openSession, reopenForAlert } from '../models/liveSessions';
import { found } from '../utils/httpError';
import type { Links } from './links';
import type { TellContacts } from './notices';
import type { Relay } from './relay';
import { alertWording, allClearWording } from './wording';

/** A fall happened in one place. A late rider is looked for where they were last seen. */
const withLastPosition = (alert: Alert, { lastLat, lastLng, lastAt }: LiveSession): Alert =>
  alert.kind === 'late' && lastAt ? { ...alert, lat: lastLat, lng: lastLng, detectedAt: lastAt } : alert;

/** Sends the alerts whose time has come and the all-clears of those cancelled since, until everyone is reached. */
export function createAlertSender(
  { db, clock, log }: CoreServices,
  relay: Relay,
  links: Links,
  tell: TellContacts,
) {
  const underWay = new Set<Promise<unknown>>();

  const namedSession = async ({ userId, sessionId }: Alert) =>
    sessionId ? findSession(db, clock.now(), userId, 'id', sessionId) : undefined;

  async function openLink(alert: Alert) {
    const { id, kind, userId, sessionId, lat, lng, detectedAt } = alert;
    // A fall's link is already in an SMS, so it must work even if the ride has stopped since.
    const known =
      (kind === 'fall' ? await namedSession(alert) : undefined) ??
      (await findSharedSession(db, clock.now(), userId, sessionId));
    const session = known ?? found(await openSession(db, clock.now(), userId));
    await attachSession(db, id, session.id);
    // No phone knows of a session opened here, so it lasts as long as the alert and no longer.
    await (known ? reopenForAlert(db, session.id) : links.end(userId, session.id));
    const read = async () => found(await namedSession({ ...alert, sessionId: session.id }));
    const open = await read();
    if (lat === null || lng === null || (open.lastAt && open.lastAt >= detectedAt)) return open;
    await relay.publishNow(open, [{ lat, lng, at: detectedAt }]);
    return read();
  }

  async function sendAlert(alert: ClaimedAlert) {
    const isFirstTry = alert.tries === 0;
    const session = isFirstTry ? await openLink(alert) : found(await namedSession(alert));
    if (isFirstTry) await links.showAlert(session, alert.kind);
    const wording = alertWording(withLastPosition(alert, session));
    return tell({ subjectId: alert.id, session, kind: alert.kind, wording });
  }

  async function sendAllClear(alert: ClaimedAlert) {
    const session = await namedSession(alert);
    if (!session) return [];
    if (alert.tries === 0) await links.showAlert(session, alert.kind).then(() => links.release(session.id));
    return tell({ subjectId: alert.id, session, kind: 'all_clear', wording: allClearWording(alert.kind) });
  }

  async function send(alert: ClaimedAlert) {
    const isCancelled = alert.state === 'cancelled';
    if (!isCancelled && alert.standsUntil <= toInstant(clock.now()))
      return settleAlert(db, alert, 'failed', null);
    const sentTo = await (isCancelled ? sendAllClear(alert) : sendAlert(alert));
    const retryAt = toInstant(clock.now() + retryDelay(alert.tries));
    const triesAgain = missedSomeone(sentTo) && retryAt < alert.standsUntil;
    return settleAlert(db, alert, isCancelled ? 'cancelled' : outcomeOf(sentTo), triesAgain ? retryAt : null);
  }

  async function claimAndSend(id?: string) {
    const due = await claimDueAlerts(db, clock.now(), id);
    await Promise.all(
      due.map((alert) => send(alert).catch((err: unknown) => log.error({ err }, 'alert delayed'))),
    );
  }

  return {
    /** Rounds may overlap, so that one slow mail server holds up no later alert. */
    sendDue(id?: string) {
      const round = claimAndSend(id).finally(() => underWay.delete(round));
      underWay.add(round);
      return round;
    },
    finish: () => Promise.allSettled(underWay),
  };
}
