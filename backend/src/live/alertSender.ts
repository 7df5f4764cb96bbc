import { outcomeOf } from '@licol/domain/safety/fallAlert';
import { attachSession, claimDueAlerts, settleAlert, type StoredAlert } from '../models/fallAlerts';
import { findActiveSession, findSession, openSession } from '../models/liveSessions';
import type { CoreServices } from '../coreServices';
import { found } from '../utils/httpError';
import type { TellContacts } from './notices';
import type { Relay } from './relay';
import { allClearWording, fallWording } from './wording';

/** Sends the alerts whose countdown has run out, and the all-clears of those cancelled too late. */
export function createAlertSender({ db, clock, log }: CoreServices, relay: Relay, tell: TellContacts) {
  const underWay = new Set<Promise<unknown>>();

  async function openSessionAt({ userId, lat, lng, detectedAt }: StoredAlert) {
    const session = found(await openSession(db, clock.now(), userId));
    if (lat !== null && lng !== null) await relay.publishNow(session, [{ lat, lng, at: detectedAt }]);
    return session;
  }

  async function sessionFor(alert: StoredAlert) {
    const { id, userId, sessionId, state } = alert;
    if (state === 'cancelled') return sessionId && findSession(db, clock.now(), userId, 'id', sessionId);
    const session =
      (await findActiveSession(db, clock.now(), userId, sessionId)) ?? (await openSessionAt(alert));
    await attachSession(db, id, session.id);
    return session;
  }

  async function send(alert: StoredAlert) {
    const { id: subjectId, lat, lng, detectedAt } = alert;
    const cancelled = alert.state === 'cancelled';
    const session = await sessionFor(alert);
    if (!session) return settleAlert(db, alert, 'cancelled');
    relay.showAlert(session, { lat, lng, detectedAt, cancelled });
    const sentTo = await tell(
      cancelled
        ? { subjectId, session, kind: 'all_clear', wording: allClearWording }
        : { subjectId, session, kind: 'fall', wording: fallWording(alert) },
    );
    return settleAlert(db, alert, cancelled ? 'cancelled' : outcomeOf(sentTo));
  }

  async function claimAndSend() {
    const due = await claimDueAlerts(db, clock.now());
    await Promise.all(
      due.map((alert) => send(alert).catch((err: unknown) => log.error({ err }, 'alert delayed'))),
    );
  }

  return {
    /** Rounds may overlap, so that one slow mail server holds up no later alert. */
    sendDue() {
      const round = claimAndSend().finally(() => underWay.delete(round));
      underWay.add(round);
      return round;
    },
    finish: () => Promise.allSettled(underWay),
  };
}
