import { bilingual } from '@licol/domain/common/language';
import type { RequestHandler } from 'express';
import { pingDatabase } from '../models/pingDatabase';
import type { Services } from '../services';
import { HttpError } from '../utils/httpError';

const NO_DATABASE = bilingual('The database does not answer.', 'La base de données ne répond pas.');

export const readinessController =
  ({ db }: Services): RequestHandler =>
  async (_request, response) => {
    await pingDatabase(db).catch(() => Promise.reject(new HttpError(503, 'unavailable', NO_DATABASE)));
    response.json({ status: 'ok' });
  };
