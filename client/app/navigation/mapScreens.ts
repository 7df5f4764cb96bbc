import type { Place } from '@licol/domain/places/place';
import { DataCreditsScreen } from '../screens/map/DataCreditsScreen';
import { LoopsScreen, type LoopsParams } from '../screens/map/LoopsScreen';
import { MapSearchScreen } from '../screens/map/MapSearchScreen';
import { PlaceDetailScreen } from '../screens/map/PlaceDetailScreen';
import { SavedLoopFormScreen } from '../screens/map/SavedLoopFormScreen';
import { SavedLoopScreen } from '../screens/map/SavedLoopScreen';
import { SavedPlaceFormScreen } from '../screens/map/SavedPlaceFormScreen';
import { SavedPlacesScreen } from '../screens/map/SavedPlacesScreen';
import type { ScreenTable } from './screenTable';

export type MapParams = {
  MapSearch: undefined;
  PlaceDetail: { place: Place };
  Loops: LoopsParams;
  SavedPlaces: undefined;
  SavedPlaceForm: { placeId?: string } | undefined;
  SavedLoop: { loopId: string };
  SavedLoopForm: { loopId: string };
  DataCredits: undefined;
};

export const mapScreens: ScreenTable<MapParams> = {
  MapSearch: { screen: MapSearchScreen },
  PlaceDetail: { screen: PlaceDetailScreen },
  Loops: { screen: LoopsScreen },
  SavedPlaces: { screen: SavedPlacesScreen },
  SavedPlaceForm: { screen: SavedPlaceFormScreen },
  SavedLoop: { screen: SavedLoopScreen },
  SavedLoopForm: { screen: SavedLoopFormScreen },
  DataCredits: { screen: DataCreditsScreen },
};
