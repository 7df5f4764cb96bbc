import compression from 'compression';
import cors from 'cors';
import type { Express } from 'express';
import helmet from 'helmet';
import { identify } from './middleware/auth';
import { answerErrors } from './middleware/errors';
import { limitWrites } from './middleware/rateLimits';
import { logRequests } from './middleware/requestLog';
import { inTurn } from './middleware/turns';
import { allRoutes } from './routes';
import type { Services } from './services';
import { notFound } from './utils/httpError';

export function setUpApp(app: Express, services: Services): Express {
  const { settings, log } = services;
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(logRequests(log));
  app.use(
    helmet({
      // These serve Flash, Internet Explorer or pages with outside links, and would weigh on every answer.
      xPermittedCrossDomainPolicies: false,
      xDownloadOptions: false,
      xXssProtection: false,
      xDnsPrefetchControl: false,
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: "'self'",
          imgSrc: ["'self'", 'data:'],
          baseUri: "'none'",
          frameAncestors: "'none'",
        },
      },
    }),
  );
  if (settings.CORS_ORIGINS.length > 0) app.use(cors({ origin: settings.CORS_ORIGINS, maxAge: 7200 }));
  app.use(compression());

  const general = { sessions: services.sessions, writeLimit: limitWrites() };
  const safety = { sessions: services.safety.sessions, writeLimit: limitWrites() };
  for (const { method, path, access, handlers, isSafety, hasOwnQueue } of allRoutes(services)) {
    const { sessions, writeLimit } = isSafety ? safety : general;
    const identity = access === 'open' ? [] : [identify(sessions, access)];
    const controller = hasOwnQueue ? handlers.at(-1)! : inTurn(handlers.at(-1)!);
    app[method](
      path,
      ...identity,
      ...(method === 'get' ? [] : [writeLimit]),
      ...handlers.slice(0, -1),
      controller,
    );
  }

  app.use((_request, _response, next) => next(notFound()));
  app.use(answerErrors(log));
  return app;
}
