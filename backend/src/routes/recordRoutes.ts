import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { recordController } from '../controllers/recordController';
import { syncController } from '../controllers/syncController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function recordRoutes(services: Services): Route[] {
  const careEvents = recordController(services, 'careEvents');
  const sync = syncController(services);
  return [
    route('get', '/api/sync', 'member', sync.pull),
    route('post', '/api/sync', 'member', jsonBody(), sync.push),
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
