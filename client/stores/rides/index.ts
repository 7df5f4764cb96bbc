import type { Core } from '../core';
import { createGuideStore } from './guide';
import { createRecorder } from './recorder';
import { createRideActions } from './rideActions';
import { createRideQueries } from './rideQueries';
import { createRideSync } from './rideSync';

export type RideStores = Awaited<ReturnType<typeof createRideStores>>;

export async function createRideStores(core: Core) {
  const recorder = await createRecorder(core);
  const rideQueries = createRideQueries(core);
  const rideSync = await createRideSync(core, rideQueries);
  return {
    recorder,
    guide: await createGuideStore(core, recorder),
    rideQueries,
    rideSync,
    rides: createRideActions(core, { rideSync, rideQueries, recorder }),
  };
}
