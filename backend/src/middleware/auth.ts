import { bilingual } from '@licol/domain/common/language';
import type { Request, RequestHandler, Response } from 'express';
import type { Sessions } from '../models/sessions';
import { callerAt } from '../utils/callers';
import { HttpError } from '../utils/httpError';

const signInNeeded = () =>
  new HttpError(401, 'unauthorized', bilingual('Sign in to continue.', 'Connectez-vous pour continuer.'));

const accountDeleted = () =>
  new HttpError(401, 'account_deleted', bilingual('This account was deleted.', 'Ce compte a été supprimé.'));

export const bearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The signed-in account, or null for a guest. */
export const viewerId = (response: Response) => (response.locals.userId as string | undefined) ?? null;

/** Whom queues and limits count a request against: the account where there is one, as a whole yard may share an address. */
export const callerOf = (response: Response) => viewerId(response) ?? callerAt(response.req.ip);

export function memberId(response: Response): string {
  const userId = viewerId(response);
  if (!userId) throw signInNeeded();
  return userId;
}

export const identify =
  (sessions: Sessions, access: 'member' | 'guest'): RequestHandler =>
  async (request, response, next) => {
    const token = bearerToken(request);
    if (token) response.locals.userId = await sessions.userIdFor(token);
    if (token && !viewerId(response) && (await sessions.wasOfDeletedAccount(token))) throw accountDeleted();
    if (token || access === 'member') memberId(response);
    next();
  };
