import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { recordController, syncController } from '../controllers/recordController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function recordRoutes(services: Services): Route[] {
  const careEvents = recordController(services, 'careEvents');
  return [
    route('get', '/api/sync', 'member', syncController(services)),
    route('get', '/api/horses/:id/care-events', 'member', careEvents.listUnder('horses', 'horseId')),
    ...collectionNames.flatMap((name) => {
      const records = recordController(services, name);
      const path = collectionPath(name);
      return [
        route('get', path, 'member', records.list),
        route('put', path, 'member', jsonBody(), records.putMany),
        route('get', `${path}/:id`, 'member', records.read),
        route('put', `${path}/:id`, 'member', jsonBody(), records.put),
        route('patch', `${path}/:id`, 'member', jsonBody(), records.patch),
        route('delete', `${path}/:id`, 'member', records.remove),
      ];
    }),
  ];
}
