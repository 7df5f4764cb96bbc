import { parseInput } from '@licol/domain/common/validation';
import { fallReportSchema } from '@licol/domain/safety/fallAlert';
import type { Request, Response } from 'express';
import { memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { findAlert, saveReport } from '../models/fallAlerts';
import { deliveriesOf, dismissNotice, inboxOf } from '../models/safetyNotices';
import type { Services } from '../services';
import { found } from '../utils/httpError';
import { idParam } from '../utils/request';

/** More than the fall rule can find, since each fall takes 10 s of stillness. */
const REPORTS_PER_HOUR = 720;

export function fallAlertController({ db, clock, live }: Services) {
  const reports = sharedAllowance(db, 'fall-reports', REPORTS_PER_HOUR, 60);

  async function read(request: Request, response: Response) {
    const alert = found(await findAlert(db, memberId(response), idParam(request)));
    response.json({
      ...alert,
      sentTo: await deliveriesOf(db, alert.id, 'fall'),
      allClearTo: await deliveriesOf(db, alert.id, 'all_clear'),
    });
  }

  return {
    read,

    async report(request: Request, response: Response) {
      const report = parseInput(fallReportSchema, request.body);
      if (report.state === 'countdown') await reports.spend(memberId(response));
      await saveReport(db, clock.now(), memberId(response), idParam(request), report);
      await live.sendDueAlerts();
      await read(request, response);
    },

    async inbox(_request: Request, response: Response) {
      response.json({ items: await inboxOf(db, memberId(response)), nextCursor: null });
    },

    async dismiss(request: Request, response: Response) {
      found(await dismissNotice(db, memberId(response), idParam(request)));
      response.sendStatus(204);
    },
  };
}
