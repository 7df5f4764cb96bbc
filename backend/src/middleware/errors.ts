import { bilingual, inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { mapValues } from 'es-toolkit';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError, invalid, notFound, unreadable } from '../utils/httpError';
import { languageOf, routeOf } from '../utils/request';
import { isMissingFile, isStorageFault, storageUnavailable } from '../utils/storageFaults';

const FOREIGN_KEY_VIOLATION = '23503';

function asRefusal(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof InvalidInput) return invalid(error);
  const { status = 500, code } = error as { status?: number; code?: string };
  // What the write hangs on, such as its account, was deleted meanwhile.
  if (code === FOREIGN_KEY_VIOLATION) return notFound();
  // Express and its file sender mark their own refusals with a status.
  if (status < 500) return status === 404 ? notFound() : unreadable();
}

const serverFault = () =>
  new HttpError(
    500,
    'server_error',
    bilingual('The server had a problem. Try again.', 'Le serveur a eu un problème. Réessayez.'),
  );

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    // The caller hung up, and its upload went before its turn came.
    if (response.closed && isMissingFile(error)) return;
    const refusal = asRefusal(error);
    if (!refusal)
      log.error({ err: error, method: request.method, route: routeOf(request) }, 'request failed');
    if (response.headersSent) return void response.destroy();
    const { status, code, message, details } =
      refusal ?? (isStorageFault(error) ? storageUnavailable() : serverFault());
    const translate = (text: string) => inLanguage(text, languageOf(request));
    if (details.retryAfterS) response.set('Retry-After', String(details.retryAfterS));
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({
        error: {
          code,
          message: translate(message),
          fields: details.fields && mapValues(details.fields, translate),
        },
      });
  };
