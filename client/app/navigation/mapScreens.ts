import { DataCreditsScreen } from '../screens/map/DataCreditsScreen';
import { LoopsScreen } from '../screens/map/LoopsScreen';
import { MapSearchScreen } from '../screens/map/MapSearchScreen';
import { PlaceDetailScreen } from '../screens/map/PlaceDetailScreen';
import { SavedLoopFormScreen } from '../screens/map/SavedLoopFormScreen';
import { SavedLoopScreen } from '../screens/map/SavedLoopScreen';
import { SavedPlaceFormScreen } from '../screens/map/SavedPlaceFormScreen';
import { SavedPlacesScreen } from '../screens/map/SavedPlacesScreen';
import type { ScreenTable } from './screenTable';
import type { MapParams } from './mapParams';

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
