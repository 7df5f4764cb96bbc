import type { Live } from './live/live';
import type { MapWorkers } from './tiles/mapWorkers';
import type { CoreServices } from './coreServices';

export interface Services extends CoreServices {
  live: Live;
  mapWorkers: MapWorkers;
}
