import { MAX_MEDIA_BYTES } from '@licol/domain/common/media';
import { mediaController } from '../controllers/mediaController';
import { fileUpload } from '../middleware/uploads';
import type { Services } from '../services';
import { route, type Route } from './route';

export function mediaRoutes(services: Services): Route[] {
  const media = mediaController(services);
  return [
    route('post', '/api/media', 'member', fileUpload(services, MAX_MEDIA_BYTES), media.upload),
    route('get', '/api/media/:id', 'guest', media.download),
  ];
}
