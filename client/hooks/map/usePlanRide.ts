import type { LatLng } from '@licol/domain/common/geo';
import { startingPlaces } from '@licol/domain/map/savedPlace';
import { useAppNavigation } from '../useAppNavigation';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { useLocate } from './useLocate';
import { useOpenLoopFinder } from './useLoopFinder';

const DRAWING_ZOOM = 14;

export function useOpenDrawing() {
  const { mapView } = useStores();
  const navigation = useAppNavigation();
  return ({ lat, lng }: LatLng, zoom = DRAWING_ZOOM) => {
    const mode = mapView.getState().filter.mode ?? 'horse';
    navigation.navigate('DrawRoute', { points: [], mode, around: { centre: { lat, lng }, zoom } });
  };
}

/** Away from the map, a ride is planned from the yard, else from home, else from where the rider is. */
function useFromStart(open: (start: LatLng) => void) {
  const [place] = startingPlaces(useRecords('savedPlaces'));
  const { run, busy } = useLocate(open);
  return { busy, onPress: () => (place ? open(place) : run()) };
}

export const usePlanRide = () => ({
  findLoop: useFromStart(useOpenLoopFinder()),
  draw: useFromStart(useOpenDrawing()),
});
