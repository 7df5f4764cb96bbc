import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import { onServerClock } from '@licol/domain/safety/clockLag';
import { followersSchema, liveSessionSchema, positionsSchema, viewerUrl } from '@licol/domain/safety/live';
import { sortBy } from 'es-toolkit';
import type { Request, Response } from 'express';
import { shareWording } from '../live/wording';
import { callerOf, memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { findSession, openSession } from '../models/liveSessions';
import type { Services } from '../services';
import { found, HttpError } from '../utils/httpError';
import { idParam } from '../utils/request';

const NOTICES_PER_HOUR = 60;

const sharingEnded = () =>
  new HttpError(409, 'sharing_ended', bilingual('Sharing has ended.', 'Le partage est terminé.'));

export function liveController({ db, clock, live, publicUrl }: Services) {
  const notices = sharedAllowance(db, 'share-notices', NOTICES_PER_HOUR, 60);
  const ownSession = async (request: Request, response: Response) =>
    found(await findSession(db, clock.now(), memberId(response), 'id', idParam(request)));

  return {
    async open(request: Request, response: Response) {
      const wanted = { id: idParam(request), ...parseInput(liveSessionSchema, request.body ?? {}) };
      const session = found(await openSession(db, clock.now(), memberId(response), wanted));
      response.json({ ...session, url: viewerUrl(publicUrl, session.token) });
    },

    async end(request: Request, response: Response) {
      const { userId, id } = await ownSession(request, response);
      await live.links.end(userId, id);
      response.sendStatus(204);
    },

    async addPositions(request: Request, response: Response) {
      const session = await ownSession(request, response);
      const { positions, sentAt } = parseInput(positionsSchema, request.body);
      const timed = onServerClock(sortBy(positions, ['at']), clock.now(), sentAt);
      if (!(await live.relay.publishNow(session, timed))) throw sharingEnded();
      response.sendStatus(204);
    },

    async tellFollowers(request: Request, response: Response) {
      const session = await ownSession(request, response);
      const { contactIds } = parseInput(followersSchema, request.body);
      if (session.state !== 'active') throw sharingEnded();
      await notices.spend(session.userId);
      const share = { kind: 'share', subjectId: session.id, wording: shareWording } as const;
      response.json({ sentTo: await live.tellContacts({ ...share, session, contactIds }) });
    },

    async view(request: Request, response: Response) {
      response
        .set('Cache-Control', 'no-store')
        .json(await live.links.view(callerOf(response), request.params.token));
    },
  };
}
