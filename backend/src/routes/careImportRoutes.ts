import { MAX_IMPORT_BYTES } from '@licol/domain/history/careSheet';
import { careImportController } from '../controllers/careImportController';
import { bodyUpload } from '../middleware/uploads';
import type { Services } from '../services';
import { route, type Route } from './route';

export const careImportRoutes = (services: Services): Route[] => [
  route(
    'post',
    '/api/care-events/import',
    'member',
    bodyUpload(services, MAX_IMPORT_BYTES),
    careImportController(services),
  ),
];
