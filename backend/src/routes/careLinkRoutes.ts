import { careLinkController } from '../controllers/careLinkController';
import { carePageController } from '../controllers/carePageController';
import { viewerController } from '../controllers/viewerController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function careLinkRoutes(services: Services): Route[] {
  const links = careLinkController(services);
  const page = carePageController(services);
  return [
    route('post', '/api/care-links', 'member', jsonBody(), links.create),
    route('get', '/api/care-links', 'member', links.list),
    route('delete', '/api/care-links/:id', 'member', links.withdraw),

    route('get', '/care', 'open', viewerController().page('care')),
    route('get', '/api/care-pages/:token', 'open', page.read),
    route('put', '/api/care-pages/:token/doses', 'open', jsonBody(), page.tick),
    route('put', '/api/care-pages/:token/notes/:id', 'open', jsonBody(), page.note),
  ];
}
