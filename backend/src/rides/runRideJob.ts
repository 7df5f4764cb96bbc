import type { CoreServices } from '../coreServices';
import { findStoredBytes } from '../models/rides';
import { listUncutRides } from '../models/rideShapes';
import { HttpError } from '../utils/httpError';
import { doRideJob, type RideJob, type RideJobInput, type RideJobName } from './rideJobs';
import type rideWorker from './rideWorker';

/** About 1,000 points, or a few milliseconds. */
const LIGHT_BYTES = { uploaded: 100_000, stored: 25_000 };

type Needs = Pick<CoreServices, 'db' | 'workers'>;

/** An ordinary ride is handled on the spot, and a long one waits its caller's turn for a thread. */
export function rideJobRunner({ db, workers }: Needs) {
  const inThread = workers.task<typeof rideWorker>(new URL('./rideWorker.ts', import.meta.url));

  async function isHeavy({ name, input }: RideJob) {
    // A small file can unpack to a large one.
    if (!('rideId' in input) || ('upload' in input && input.upload.size > LIGHT_BYTES.uploaded)) return true;
    const stored = await findStoredBytes(db, input.rideId);
    return (
      !!stored && stored[name === 'source' || name === 'exportGpx' ? 'source' : 'lines'] > LIGHT_BYTES.stored
    );
  }

  return async <Name extends RideJobName>(caller: string, name: Name, input: RideJobInput<Name>) => {
    const job = { name, input };
    return (await isHeavy(job)) ? inThread(caller, job) : doRideJob(db, job);
  };
}

/** Puts back in the feed the public rides that were withdrawn to hide a new place: one rider's, or everyone's. */
export async function republishRides(services: Needs, ownerId?: string) {
  const run = rideJobRunner(services);
  for (const ride of await listUncutRides(services.db, { ownerId })) {
    await run(ride.ownerId, 'cut', ride).catch((error: unknown) => {
      // A ride that finds the threads busy stays withdrawn until it is opened, or until the next clean-up.
      if (!(error instanceof HttpError)) throw error;
    });
  }
}
