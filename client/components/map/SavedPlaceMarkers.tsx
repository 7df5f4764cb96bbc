import type { SavedPlace } from '@licol/domain/map/savedPlace';
import { useRecords } from '../../hooks/useRecords';
import { SAVED_PLACE_ICONS } from './looks';
import { MapMarker } from './MapMarker';

export const SavedPlaceMarkers = ({ onPress }: { onPress(place: SavedPlace): void }) =>
  useRecords('savedPlaces').map((place) => (
    <MapMarker
      key={place.id}
      at={place}
      color="brand"
      icon={SAVED_PLACE_ICONS[place.kind]}
      label={place.name}
      onPress={() => onPress(place)}
    />
  ));
