import type { Activity, Measures } from '@licol/domain/rides/figures';
import type { RideDetails } from '@licol/domain/rides/ride';

/** A ride or a catalogue route, measured and ready to store. */
export interface MeasuredRide extends Measures, Pick<RideDetails, 'title' | 'description'> {
  activity: Activity;
}

export const MEASURED_COLUMNS =
  'title, description, activity, distance_m, duration_s, duration_estimated, elevation_gain_m';

export const measuredValues = (ride: MeasuredRide) => [
  ...[ride.title, ride.description, ride.activity],
  ...[ride.distanceM, ride.durationS, ride.durationEstimated, ride.elevationGainM],
];
