import { alertController } from '../controllers/alertController';
import { contactLinkController } from '../controllers/contactLinkController';
import { liveController } from '../controllers/liveController';
import { viewerController } from '../controllers/viewerController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function safetyRoutes(services: Services): Route[] {
  const links = contactLinkController(services);
  const live = liveController(services);
  const alerts = alertController(services);
  const viewer = viewerController();
  return [
    route('get', '/api/contact-links', 'member', links.list),
    route('delete', '/api/contact-links/:id', 'member', links.unlink),
    route('post', '/api/emergency-contacts/:id/invitations', 'member', links.invite),

    route('put', '/api/live-sessions/:id', 'member', jsonBody(), live.open),
    route('delete', '/api/live-sessions/:id', 'member', live.end),
    route('post', '/api/live-sessions/:id/positions', 'member', jsonBody(), live.addPositions),
    route('post', '/api/live-sessions/:id/notices', 'member', jsonBody(), live.tellFollowers),
    route('get', '/api/live/:token', 'open', live.view),

    route('put', '/api/fall-alerts/:id', 'member', jsonBody(), alerts.reportFall),
    route('get', '/api/fall-alerts/:id', 'member', alerts.read('fall')),
    route('put', '/api/late-alerts/:id', 'member', jsonBody(), alerts.reportBackBy),
    route('get', '/api/late-alerts/:id', 'member', alerts.read('late')),
    route('get', '/api/safety-notices', 'member', alerts.inbox),
    route('delete', '/api/safety-notices/:id', 'member', alerts.dismiss),

    route('get', '/live', 'open', viewer.page('live')),
    route('get', '/invite', 'open', viewer.page('invite')),
    route('get', '/viewer/:file', 'open', viewer.asset),
  ];
}
