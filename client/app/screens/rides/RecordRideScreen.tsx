import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useState } from 'react';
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
import { useRecording, useRouteToFollow } from '../../../hooks/rides/useRecording';

export function RecordRideScreen({ follow }: { follow?: RouteToFollow }) {
  const { t } = useTranslation('rides');
  const status = useRecording('status');
  const { route, waiting, join } = useRouteToFollow(follow);
  const [wantsMap, setWantsMap] = useState(!!route?.homeward);
  const isRiding = status === 'recording' || status === 'paused';
  const isFolded = wantsMap && status === 'recording';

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
              action={{ label: t('follow.join'), onPress: () => join(waiting) }}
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
