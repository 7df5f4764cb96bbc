import { MIN_RIDE_M } from '@licol/domain/rides/figures';
import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { MAX_PHOTOS } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardRecording } from '../../hooks/rides/useDiscardRecording';
import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useOffRouteNotifications } from '../../hooks/rides/useOffRouteNotifications';
import { useRecording } from '../../hooks/rides/useRecording';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStores } from '../../hooks/useStores';
import { Button, IconButton, Notice } from '../kit';

const DOUBLE_TAP_MS = 700;

interface Props {
  route?: RouteToFollow | null;
  /** True while a route waits for this ride to be saved or discarded. */
  holdsUpRoute: boolean;
}

export function RecordControls({ route, holdsUpRoute }: Props) {
  const { t } = useTranslation(['rides', 'common']);
  const navigation = useAppNavigation();
  const { recorder, rides, devices } = useStores();
  const status = useRecording('status');
  const access = useLocationAccess();
  const notifications = useOffRouteNotifications();
  const hasRoomForPhoto = useRecording('photos').length < MAX_PHOTOS;
  const discard = useDiscardRecording();
  const pickPhoto = usePhotoPicker();
  const asMember = useMemberAction();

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

  return (
    <>
      <Notice message={(start.error && t('record.cannotStart')) ?? stop.error ?? addPhoto.error} />
      {status === 'idle' ? (
        <Button
          variant="gold"
          icon="play"
          label={t('record.start')}
          disabled={access.foreground === 'denied'}
          busy={start.busy}
          onPress={asMember(start.run)}
        />
      ) : (
        <View className="flex-row flex-wrap items-center gap-2">
          <IconButton
            icon="camera"
            variant="onDark"
            label={t('common:photo.add')}
            disabled={!hasRoomForPhoto}
            onPress={addPhoto.run}
          />
          <Button
            small
            variant="quietOnDark"
            icon={status === 'recording' ? 'pause' : undefined}
            label={t(status === 'recording' ? 'record.pause' : 'record.resume')}
            onPress={status === 'recording' ? pause : start.run}
            className="grow py-4"
          />
          <Button
            small
            variant="gold"
            icon={status === 'recording' ? 'stop' : undefined}
            label={t(status === 'stopped' ? 'common:save' : 'record.stop')}
            onPress={stop.run}
            className="grow py-4"
          />
        </View>
      )}
    </>
  );
}
