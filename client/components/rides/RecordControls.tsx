import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { MAX_PHOTOS } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordControls } from '../../hooks/rides/useRecordControls';
import { useRecording } from '../../hooks/rides/useRecording';
import { useMemberAction } from '../../hooks/useMemberAction';
import { Button, IconButton, Notice } from '../kit';

interface Props {
  route?: RouteToFollow | null;
  /** True while a route waits for this ride to be saved or discarded. */
  holdsUpRoute: boolean;
}

export function RecordControls({ route, holdsUpRoute }: Props) {
  const { t } = useTranslation(['rides', 'common']);
  const status = useRecording('status');
  const hasRoomForPhoto = useRecording('photos').length < MAX_PHOTOS;
  const asMember = useMemberAction();
  const { start, pause, stop, addPhoto, isLocationDenied } = useRecordControls(route, holdsUpRoute);

  return (
    <>
      <Notice message={(start.error && t('record.cannotStart')) ?? stop.error ?? addPhoto.error} />
      {status === 'idle' ? (
        <Button
          variant="gold"
          icon="play"
          label={t('record.start')}
          disabled={isLocationDenied}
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
