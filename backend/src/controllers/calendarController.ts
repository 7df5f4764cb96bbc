import { optional } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { DEFAULT_ZONE, zoneName } from '@licol/domain/history/periods';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import {
  calendarTokenOf,
  deleteCalendarLink,
  findCalendarLink,
  openCalendarLink,
} from '../models/calendarLinks';
import type { Services } from '../services';
import { found } from '../utils/httpError';
import type calendarWorker from './calendarWorker';

const linkBody = z.object({ zone: optional(zoneName) });

export function calendarController({ db, clock, publicUrl, workers, accountEvents }: Services) {
  const writeFeed = workers.task<typeof calendarWorker>(new URL('./calendarWorker.ts', import.meta.url));
  const urlOf = (token: string) => `${publicUrl}/api/calendars/${token}/licol.ics`;

  accountEvents.on('passwordReset', ({ userId }) => deleteCalendarLink(db, userId));

  return {
    async readLink(_request, response) {
      const token = await calendarTokenOf(db, memberId(response));
      response.json({ url: token ? urlOf(token) : null });
    },

    async openLink(request, response) {
      const { zone } = parseInput(linkBody, request.body ?? {});
      response.json({ url: urlOf(await openCalendarLink(db, memberId(response), zone, DEFAULT_ZONE)) });
    },

    async withdrawLink(_request, response) {
      await deleteCalendarLink(db, memberId(response));
      response.sendStatus(204);
    },

    async feed(request, response) {
      const [token] = found(/^[0-9a-f]+$/.exec(String(request.params.token)));
      const link = found(await findCalendarLink(db, token));
      // A caller apart from the account, so that whoever holds the address cannot hold up its owner's own work.
      const calendar = await writeFeed(`calendar ${link.userId}`, { ...link, now: clock.now() });
      response
        .type('text/calendar')
        .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
        .send(calendar);
    },
  } satisfies Record<string, RequestHandler>;
}
