import { workerDb } from '../utils/workerDb';
import { doRideJob, type RideJob } from './rideJobs';

export default function rideWorker(job: RideJob) {
  return doRideJob(workerDb, job);
}
