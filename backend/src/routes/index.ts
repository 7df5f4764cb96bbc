import { readinessController } from '../controllers/readinessController';
import type { Services } from '../services';
import { accountRoutes } from './accountRoutes';
import { careLinkRoutes } from './careLinkRoutes';
import { historyRoutes } from './historyRoutes';
import { mapRoutes } from './mapRoutes';
import { mediaRoutes } from './mediaRoutes';
import { placeRoutes } from './placeRoutes';
import { recordRoutes } from './recordRoutes';
import { rideRoutes } from './rideRoutes';
import { route, type Route } from './route';
import { safetyRoutes } from './safetyRoutes';
import { sharingRoutes } from './sharingRoutes';

export const allRoutes = (services: Services): Route[] => [
  route('get', '/healthz', 'open', readinessController(services)),
  ...mapRoutes(services).map((each) => ({ ...each, hasOwnQueue: true })),
  ...[
    placeRoutes,
    recordRoutes,
    sharingRoutes,
    careLinkRoutes,
    historyRoutes,
    accountRoutes,
    mediaRoutes,
    rideRoutes,
  ].flatMap((routes) => routes(services)),
  ...safetyRoutes({ ...services, ...services.safety }).map((each) => ({ ...each, isSafety: true })),
];
