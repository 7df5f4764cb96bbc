import type { Live } from './live/live';
import type { PlaceWorkers } from './places/placeWorkers';
import type { MapWorkers } from './mapWorkers';
import type { CoreServices } from './coreServices';

export interface Services extends CoreServices {
  /** The same services on database connections that safety alone uses. */
  safety: CoreServices;
  live: Live;
  mapWorkers: MapWorkers;
  placeWorkers: PlaceWorkers;
}
