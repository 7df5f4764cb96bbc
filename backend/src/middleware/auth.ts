import { bilingual } from '@licol/domain/common/language';
import type { Request, RequestHandler, Response } from 'express';
import type { Sessions } from '../models/sessions';
import { HttpError } from '../utils/httpError';

const signInNeeded = () =>
  new HttpError(401, 'unauthorized', bilingual('Sign in to continue.', 'Connectez-vous pour continuer.'));

export const bearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The signed-in account, or null for a guest. */
export const viewerId = (response: Response) => (response.locals.userId as string | undefined) ?? null;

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
    if (token || access === 'member') memberId(response);
    next();
  };
