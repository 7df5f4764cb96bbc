import type { RouteToFollow } from '@licol/domain/rides/guidance';

export type RideParams = {
  RecordRide: { follow?: RouteToFollow } | undefined;
  SaveRide: { thenGoBack?: boolean } | undefined;
  RecordingPhoto: { photoId: string };
  MyRides: { horseId?: string } | undefined;
  RideDetail: { rideId: string };
  EditRide: { rideId: string };
  RideComments: { rideId: string };
  RidePhoto: { rideId: string; photoId: string };
  BlockedRiders: undefined;
};
