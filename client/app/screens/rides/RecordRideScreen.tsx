import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Sheet } from '../../../components/kit';
import { RecordControls } from '../../../components/rides/RecordControls';
import { RecordFigures } from '../../../components/rides/RecordFigures';
import { RecordMap } from '../../../components/rides/RecordMap';
import { RecordNotices } from '../../../components/rides/RecordNotices';
import { RideSafetyControls } from '../../../components/safety/RideSafetyControls';
import { useRecording } from '../../../hooks/rides/useRecording';
import { useStores } from '../../../hooks/useStores';

export function RecordRideScreen({ follow }: { follow?: RouteToFollow }) {
  const { recorder } = useStores();
  const route = useRecording('follow') ?? follow;

  useEffect(() => {
    if (follow && recorder.state.getState().status !== 'idle') void recorder.follow(follow);
  }, [follow, recorder]);

  return (
    <View className="flex-1 bg-ink">
      <RecordMap route={route} />
      <Sheet dark className="-mt-10 max-h-[68%]">
        <ScrollView contentContainerClassName="gap-3">
          <RecordFigures />
          <RecordNotices />
          <RideSafetyControls />
        </ScrollView>
        <RecordControls route={route} />
      </Sheet>
    </View>
  );
}
