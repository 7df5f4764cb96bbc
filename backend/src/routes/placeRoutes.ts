import { mapDataController } from '../controllers/mapDataController';
import { placeController } from '../controllers/placeController';
import { sharedNoteController } from '../controllers/sharedNoteController';
import type { Services } from '../services';
import { route, type Route } from './route';

export function placeRoutes(services: Services): Route[] {
  const places = placeController(services);
  return [
    route('get', '/api/places', 'open', places.nearby),
    route('get', '/api/places/search', 'open', places.search),
    route('get', '/api/map-data', 'open', mapDataController(services)),
    route('get', '/api/shared-notes', 'guest', sharedNoteController(services)),
  ];
}
