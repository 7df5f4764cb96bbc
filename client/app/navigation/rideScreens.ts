import { BlockedRidersScreen } from '../screens/rides/BlockedRidersScreen';
import { EditRideScreen } from '../screens/rides/EditRideScreen';
import { MyRidesScreen } from '../screens/rides/MyRidesScreen';
import { RecordingPhotoScreen } from '../screens/rides/RecordingPhotoScreen';
import { RecordRideScreen } from '../screens/rides/RecordRideScreen';
import { RideCommentsScreen } from '../screens/rides/RideCommentsScreen';
import { RideDetailScreen } from '../screens/rides/RideDetailScreen';
import { RidePhotoScreen } from '../screens/rides/RidePhotoScreen';
import { SaveRideScreen } from '../screens/rides/SaveRideScreen';
import type { ScreenTable } from './screenTable';
import type { RideParams } from './rideParams';

export const rideScreens: ScreenTable<RideParams> = {
  RecordRide: { screen: RecordRideScreen, link: 'record-ride' },
  SaveRide: { screen: SaveRideScreen },
  RecordingPhoto: { screen: RecordingPhotoScreen },
  MyRides: { screen: MyRidesScreen },
  RideDetail: { screen: RideDetailScreen, link: 'rides/:rideId' },
  EditRide: { screen: EditRideScreen },
  RideComments: { screen: RideCommentsScreen },
  RidePhoto: { screen: RidePhotoScreen },
  BlockedRiders: { screen: BlockedRidersScreen },
};
