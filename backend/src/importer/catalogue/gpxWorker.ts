import { InvalidInput } from '@licol/domain/common/validation';
import type { MeasuredRide } from '../../models/rides';
import { readGpx } from './readGpx';

export interface GpxJob {
  fileName: string;
  bytes: Uint8Array;
}

/** An error loses its class between threads, so a refusal travels as a value. */
export type GpxOutcome = MeasuredRide | { fault: string };

export default function gpxWorker({ fileName, bytes }: GpxJob): GpxOutcome {
  try {
    return readGpx(fileName, bytes);
  } catch (error) {
    if (error instanceof InvalidInput) return { fault: error.message };
    throw error;
  }
}
