import { MAX_TRACK_BYTES } from '@licol/domain/rides/ride';
import { horseRouteController } from '../controllers/horseRouteController';
import { rideController } from '../controllers/rideController';
import { rideSocialController } from '../controllers/rideSocialController';
import { jsonBody } from '../middleware/bodies';
import { bodyUpload, fileUpload } from '../middleware/uploads';
import type { Services } from '../services';
import { route, type Route } from './route';

export function rideRoutes(services: Services): Route[] {
  const rides = rideController(services);
  const social = rideSocialController(services);
  const ride = '/api/rides/:id';
  const trackBody = bodyUpload(services, MAX_TRACK_BYTES);
  return [
    route('get', '/api/rides', 'guest', rides.feed),
    route('get', '/api/horse-routes', 'open', horseRouteController(services)),
    route('get', '/api/me/rides', 'member', rides.own),
    route('post', '/api/rides/import', 'member', fileUpload(services, MAX_TRACK_BYTES), rides.importFile),
    route('get', ride, 'guest', rides.read),
    route('put', ride, 'member', trackBody, rides.put),
    route('patch', ride, 'member', jsonBody(), rides.patch),
    route('delete', ride, 'member', rides.remove),
    route('get', `${ride}/gpx`, 'guest', rides.exportGpx),
    route('get', `${ride}/source`, 'member', rides.source),
    route('put', `${ride}/copy`, 'member', trackBody, rides.putCopy),
    route('post', '/api/me/deleted-rides', 'member', jsonBody(), rides.deleteAgain),
    route('put', `${ride}/photos/:photoId`, 'member', jsonBody(), social.putPhoto),
    route('delete', `${ride}/photos/:photoId`, 'member', social.deletePhoto),
    route('put', `${ride}/like`, 'member', social.setLike(true)),
    route('delete', `${ride}/like`, 'member', social.setLike(false)),
    route('get', `${ride}/comments`, 'guest', social.comments),
    route(
      'put',
      `${ride}/comments/:commentId`,
      'member',
      social.limitComments,
      jsonBody(),
      social.putComment,
    ),
    route('delete', `${ride}/comments/:commentId`, 'member', social.deleteComment),
    route('post', `${ride}/reports`, 'member', jsonBody(), social.report),
    route('get', '/api/blocks', 'member', social.blocked),
    route('put', '/api/blocks/:id', 'member', social.setBlocked(true)),
    route('delete', '/api/blocks/:id', 'member', social.setBlocked(false)),
  ];
}
