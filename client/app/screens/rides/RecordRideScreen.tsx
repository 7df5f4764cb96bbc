import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Notice, Sheet } from '../../../components/kit';
import { RecordControls } from '../../../components/rides/RecordControls';
import { FoldedFigures, RecordFigures } from '../../../components/rides/RecordFigures';
import { RecordingPhotos } from '../../../components/rides/RecordingPhotos';
import { RecordMap } from '../../../components/rides/RecordMap';
import { RecordNotices } from '../../../components/rides/RecordNotices';
import { WayHomePanel } from '../../../components/rides/WayHomePanel';
import { RideSafetyControls } from '../../../components/safety/RideSafetyControls';
import { useRecording } from '../../../hooks/rides/useRecording';
import { useStores } from '../../../hooks/useStores';

export function RecordRideScreen({ follow }: { follow?: RouteToFollow }) {
  const { t } = useTranslation('rides');
  const { recorder } = useStores();
  const status = useRecording('status');
  const followed = useRecording('follow');
  const route = status === 'idle' ? follow : followed;
  const [wantsMap, setWantsMap] = useState(!!followed?.homeward);
  const isRiding = status === 'recording' || status === 'paused';
  const isFolded = wantsMap && status === 'recording';
  const chosen = followed?.homeward ? followed.homeward.setAside : followed;
  // Only a ride that is being recorded takes a new route unasked. One that is paused or stopped may be yesterday's.
  const waiting = status !== 'idle' && follow !== chosen ? follow : undefined;

  useEffect(() => {
    if (follow && recorder.state.getState().status === 'recording') void recorder.follow(follow);
  }, [follow, recorder]);

  const fold = {
    isFolded,
    label: t(isFolded ? 'record.unfold' : 'record.fold'),
    onToggle: () => setWantsMap(!isFolded),
  };
  return (
    <View className="flex-1 bg-ink">
      <RecordMap route={route} />
      <Sheet dark fold={status === 'recording' ? fold : undefined} className="-mt-10 max-h-[68%]">
        <ScrollView contentContainerClassName="gap-3">
          {waiting && (
            <Notice
              tone="warning"
              message={t('follow.waiting', { title: waiting.title })}
              action={{ label: t('follow.join'), onPress: () => recorder.follow(waiting) }}
            />
          )}
          {isFolded ? <FoldedFigures /> : <RecordFigures />}
          {isRiding && <WayHomePanel onStarted={() => setWantsMap(true)} />}
          <RecordNotices route={route} isBrief={isFolded} />
          {!isFolded && <RideSafetyControls route={route} />}
          {!isFolded && <RecordingPhotos />}
        </ScrollView>
        {!isFolded && <RecordControls route={route} holdsUpRoute={!!waiting} />}
      </Sheet>
    </View>
  );
}
