import { mapController } from '../controllers/mapController';
import type { Services } from '../services';
import { route, type Route } from './route';

export function mapRoutes(services: Services): Route[] {
  const map = mapController(services);
  return [
    route('get', '/tiles/:z/:x/:y.png', 'open', map.tile),
    route('get', '/api/loops', 'open', map.loops),
    route('get', '/api/routes', 'open', map.route),
    route('get', '/squares/:x/:y', 'open', map.square),
  ];
}
