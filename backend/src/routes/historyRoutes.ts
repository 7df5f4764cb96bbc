import { MAX_IMPORT_BYTES } from '@licol/domain/history/import/columns';
import { calendarController } from '../controllers/calendarController';
import { careImportController } from '../controllers/careImportController';
import { jsonBody } from '../middleware/bodies';
import { bodyUpload } from '../middleware/uploads';
import type { Services } from '../services';
import { route, type Route } from './route';

export function historyRoutes(services: Services): Route[] {
  const imports = careImportController(services);
  const calendar = calendarController(services);
  return [
    route(
      'post',
      '/api/care-events/import',
      'member',
      bodyUpload(services, MAX_IMPORT_BYTES),
      imports.importFile,
    ),
    route('post', '/api/imports/:id/undo', 'member', imports.undo),
    route('get', '/api/me/calendar-link', 'member', calendar.readLink),
    route('post', '/api/me/calendar-link', 'member', jsonBody(), calendar.openLink),
    route('delete', '/api/me/calendar-link', 'member', calendar.withdrawLink),
    route('get', '/api/calendars/:token/licol.ics', 'open', calendar.feed),
  ];
}
