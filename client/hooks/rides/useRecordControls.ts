import { MIN_RIDE_M } from '@licol/domain/rides/figures';
import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useLocationAccess } from '../map/useLocationAccess';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { usePhotoPicker } from '../usePhotoPicker';
import { useStores } from '../useStores';
import { useDiscardRecording } from './useDiscardRecording';
import { useOffRouteNotifications } from './useOffRouteNotifications';

const DOUBLE_TAP_MS = 700;

export function useRecordControls(route: RouteToFollow | null | undefined, holdsUpRoute: boolean) {
  const navigation = useAppNavigation();
  const { recorder, rides, devices } = useStores();
  const access = useLocationAccess();
  const notifications = useOffRouteNotifications();
  const discard = useDiscardRecording();
  const pickPhoto = usePhotoPicker();

  const start = useAction(async () => {
    if (!(await access.ask('foreground')) || !(await devices.location.isOn())) return;
    await recorder.start(route);
    if (route) await notifications.ask();
  });
  function pause() {
    // Pause appears under the thumb that pressed Start or Resume, and a rider who sets off paused records nothing.
    if (Math.abs(devices.clock.now() - recorder.state.getState().resumedAt) > DOUBLE_TAP_MS)
      void recorder.pause();
  }
  const stop = useAction(async () => {
    if (Math.round(recorder.state.getState().distanceM) < MIN_RIDE_M) return discard('tooShort');
    await recorder.stop();
    navigation.navigate('SaveRide', { thenGoBack: holdsUpRoute });
  });
  const addPhoto = useAction(async () => {
    const photo = await pickPhoto();
    if (photo) await rides.addPhotoToRecording(photo);
  });

  return { start, pause, stop, addPhoto, isLocationDenied: access.foreground === 'denied' };
}
