import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { routeOf } from '../utils/request';

export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: request.method, route: routeOf(request), status: response.statusCode, ms });
    });
    next();
  };
