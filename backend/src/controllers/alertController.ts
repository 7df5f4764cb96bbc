import { setTimeout as sleep } from 'node:timers/promises';
import { bilingual } from '@licol/domain/common/language';
import { HOUR, SECOND, toInstant } from '@licol/domain/common/time';
import { invalidFields, parseInput } from '@licol/domain/common/validation';
import {
  fallReportSchema,
  lateReportSchema,
  outcomeOf,
  type AlertAnswer,
  type AlertKind,
} from '@licol/domain/safety/alert';
import { FURTHEST_BACK_BY, GRACE } from '@licol/domain/safety/backBy';
import { clockLag, later } from '@licol/domain/safety/clockLag';
import type { Request, Response } from 'express';
import { memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { findAlert, saveReport, type AlertReport } from '../models/alerts';
import { contactNumbersOf } from '../models/contactLinks';
import { openSession } from '../models/liveSessions';
import { deliveriesOf, dismissNotice, inboxOf } from '../models/safetyNotices';
import type { Services } from '../services';
import { found } from '../utils/httpError';
import { idParam } from '../utils/request';

/** More than the fall rule can find, since each fall takes 10 s of stillness. */
const REPORTS_PER_HOUR = 720;
/** The rider's I'm OK waits for this answer, so a slow mail server must not hold it. */
const ANSWER_WITHIN = 3 * SECOND;

const HOURS = FURTHEST_BACK_BY / HOUR;
const TOO_FAR = bilingual(
  `Choose a time within ${HOURS} hours.`,
  `Choisissez une heure dans les ${HOURS} heures.`,
);

export function alertController({ db, clock, live }: Services) {
  const reports = sharedAllowance(db, 'fall-reports', REPORTS_PER_HOUR, 60);

  const read = (kind: AlertKind) => async (request: Request, response: Response<AlertAnswer>) => {
    const now = toInstant(clock.now());
    const alert = found(await findAlert(db, memberId(response), kind, idParam(request)));
    const [sentTo, allClearTo, numbers] = alert.raisedAt
      ? await Promise.all([
          deliveriesOf(db, alert.id, kind),
          deliveriesOf(db, alert.id, 'all_clear'),
          contactNumbersOf(db, alert.userId),
        ])
      : [[], [], {}];
    // A contact who was missed may since have found the alert in their app.
    const state = alert.state === 'failed' ? outcomeOf(sentTo) : alert.state;
    response.json({ ...alert, state, now, sentTo, allClearTo, numbers });
  };

  async function take(request: Request, response: Response, report: AlertReport & { token: string | null }) {
    const { kind, state, sessionId, token, dueAt } = report;
    const [userId, id] = [memberId(response), idParam(request)];
    if (state === 'countdown') {
      await reports.spend(`${kind} ${userId}`);
      if (sessionId && token) await openSession(db, clock.now(), userId, { id: sessionId, token });
    }
    await saveReport(db, clock.now(), userId, id, report);
    if (state === 'cancelled' || Date.parse(dueAt) <= clock.now())
      await Promise.race([live.sendDueAlerts(id), sleep(ANSWER_WITHIN, null, { ref: false })]);
    await read(kind)(request, response);
  }

  return {
    read,

    reportFall(request: Request, response: Response) {
      const { sentAt, secondsLeft, detectedAt, ...report } = parseInput(fallReportSchema, request.body);
      const lag = clockLag(clock.now(), sentAt, secondsLeft > 0 ? detectedAt : undefined);
      const dueAt = toInstant(clock.now() + secondsLeft * SECOND);
      return take(request, response, { ...report, kind: 'fall', detectedAt: later(detectedAt, lag), dueAt });
    },

    reportBackBy(request: Request, response: Response) {
      const { sentAt, seenAt, ...report } = parseInput(lateReportSchema, request.body);
      const now = clock.now();
      const lag = clockLag(now, sentAt);
      const backBy = later(report.backBy, lag);
      if (report.state === 'countdown' && Date.parse(backBy) > now + FURTHEST_BACK_BY)
        throw invalidFields({ backBy: TOO_FAR });
      const detectedAt = toInstant(Math.min(now, seenAt ? Date.parse(seenAt) + lag : now));
      return take(request, response, {
        ...report,
        kind: 'late',
        backBy,
        detectedAt,
        dueAt: later(backBy, GRACE),
      });
    },

    async inbox(_request: Request, response: Response) {
      response.json({ items: await inboxOf(db, clock.now(), memberId(response)), nextCursor: null });
    },

    async dismiss(request: Request, response: Response) {
      found(await dismissNotice(db, memberId(response), idParam(request)));
      response.sendStatus(204);
    },
  };
}
