import type { LatLng } from '@licol/domain/common/geo';
import type { MapCategory } from '@licol/domain/map/nearby';
import { homeOf, type SavedPlace } from '@licol/domain/map/savedPlace';
import { useStore } from 'zustand';
import type { OriginChoice } from '../../stores/map/mapView';
import { useAppNavigation } from '../useAppNavigation';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { usePosition } from './usePosition';

export interface Origin extends LatLng {
  name: string | null;
  savedPlace?: SavedPlace;
  /** Set when the rider panned there. */
  zoom?: number;
}

/** What the map lists things around: the place last chosen, else home, else the rider. */
export function useOrigin() {
  const { mapView } = useStores();
  const { origin: choice, visit } = useStore(mapView);
  const places = useRecords('savedPlaces');
  const rider = usePosition();

  function chosenPlace(): Origin | undefined {
    if (choice === 'rider') return undefined;
    if (choice && 'lat' in choice) return choice;
    const savedPlace = places.find(({ id }) => id === choice?.savedPlaceId) ?? homeOf(places);
    return savedPlace && { lat: savedPlace.lat, lng: savedPlace.lng, name: savedPlace.name, savedPlace };
  }
  const place = chosenPlace();
  const origin: Origin | null = place ?? (rider.position && { ...rider.position, name: null });
  return { origin, isOnRider: !place, rider, visit, choose: mapView.choose };
}

/** Goes to the Map tab, around a new origin. */
export function useShowOnMap() {
  const { mapView } = useStores();
  const navigation = useAppNavigation();
  return (choice: OriginChoice, category?: MapCategory) => {
    if (category) mapView.setCategory(category);
    mapView.choose(choice);
    navigation.popTo('Home', { screen: 'Map' });
  };
}
