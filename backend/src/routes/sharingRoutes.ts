import { sharingController } from '../controllers/sharingController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function sharingRoutes(services: Services): Route[] {
  const sharing = sharingController(services);
  return [
    route('post', '/api/horses/:id/invitations', 'member', jsonBody(), sharing.invite),
    route('post', '/api/horses/:id/hand-overs', 'member', jsonBody(), sharing.offerHorse),
    route('get', '/api/horse-invitations', 'member', sharing.listInvitations),
    route('delete', '/api/horse-invitations/:id', 'member', sharing.withdraw),
    route('get', '/api/invitations/:token', 'open', sharing.preview),
    route('post', '/api/invitations/:token/accept', 'member', sharing.accept),
    route('post', '/api/deletions/:id/undo', 'member', sharing.undoDeletion),
  ];
}
