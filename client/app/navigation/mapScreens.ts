import { DataCreditsScreen } from '../screens/map/DataCreditsScreen';
import { DrawRouteScreen } from '../screens/map/DrawRouteScreen';
import { LoopsScreen } from '../screens/map/LoopsScreen';
import { MapSearchScreen } from '../screens/map/MapSearchScreen';
import { NewNoteScreen } from '../screens/map/NewNoteScreen';
import { NoteFormScreen } from '../screens/map/NoteFormScreen';
import { NoteScreen } from '../screens/map/NoteScreen';
import { OwnNotesScreen } from '../screens/map/OwnNotesScreen';
import { PlaceDetailScreen } from '../screens/map/PlaceDetailScreen';
import { SavedLoopFormScreen } from '../screens/map/SavedLoopFormScreen';
import { SavedLoopScreen } from '../screens/map/SavedLoopScreen';
import { SavedLoopsScreen } from '../screens/map/SavedLoopsScreen';
import { SavedPlaceFormScreen } from '../screens/map/SavedPlaceFormScreen';
import { SavedPlacesScreen } from '../screens/map/SavedPlacesScreen';
import { SuggestionFormScreen } from '../screens/places/SuggestionFormScreen';
import { SuggestionsScreen } from '../screens/places/SuggestionsScreen';
import type { ScreenTable } from './screenTable';
import type { MapParams } from './mapParams';

export const mapScreens: ScreenTable<MapParams> = {
  MapSearch: { screen: MapSearchScreen },
  PlaceDetail: { screen: PlaceDetailScreen },
  SuggestionForm: { screen: SuggestionFormScreen },
  Suggestions: { screen: SuggestionsScreen },
  Loops: { screen: LoopsScreen },
  DrawRoute: { screen: DrawRouteScreen },
  SavedPlaces: { screen: SavedPlacesScreen },
  SavedPlaceForm: { screen: SavedPlaceFormScreen },
  SavedLoops: { screen: SavedLoopsScreen },
  SavedLoop: { screen: SavedLoopScreen },
  SavedLoopForm: { screen: SavedLoopFormScreen },
  NewNote: { screen: NewNoteScreen },
  NoteForm: { screen: NoteFormScreen },
  Note: { screen: NoteScreen },
  OwnNotes: { screen: OwnNotesScreen },
  DataCredits: { screen: DataCreditsScreen },
};
