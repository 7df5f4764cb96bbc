import type { LatLng } from '@licol/domain/common/geo';
import type { Day } from '@licol/domain/common/time';
import type { LoopMode } from '@licol/domain/loops/loop';
import type { LoopWish } from '@licol/domain/map/loopWish';
import type { NoteFields } from '@licol/domain/map/pathNote';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import type { AvoidedPath } from '@licol/domain/map/steering';
import type { Place } from '@licol/domain/places/place';
import type { SuggestionDraft } from '@licol/domain/places/suggestion';
import type { Waypoint } from '@licol/domain/routing/route';

interface Steering {
  day?: Day;
  /** For this ride alone. */
  avoid?: AvoidedPath[];
}

/** All in the route, so that a guest who signs in to save a loop comes back to it. */
export interface LoopsParams extends Steering {
  start: LatLng & { name: string | null };
  wish: LoopWish;
  chosen?: number;
  variant?: number;
  via?: LatLng;
}

export interface DrawParams extends Steering {
  points: Waypoint[];
  mode: LoopMode;
  /** Where to look when there is no point yet. */
  around?: { centre: LatLng; zoom?: number };
  /** The saved route that is being changed. */
  loopId?: string;
}

export type NoteDraft = Pick<NoteFields, 'kind' | 'lat' | 'lng' | 'shared'>;
export type PlaceDraft = Pick<SavedPlace, 'name' | 'kind' | 'lat' | 'lng'>;

export type MapParams = {
  MapSearch: undefined;
  PlaceDetail: { place: Place };
  SuggestionForm: { draft: SuggestionDraft; suggestionId?: string };
  Suggestions: undefined;
  Loops: LoopsParams;
  DrawRoute: DrawParams;
  SavedPlaces: undefined;
  SavedPlaceForm: { placeId?: string; draft?: PlaceDraft } | undefined;
  SavedLoops: undefined;
  SavedLoop: { loopId: string };
  SavedLoopForm: { loopId: string };
  NewNote: LatLng;
  NoteForm: { noteId?: string; draft?: NoteDraft };
  Note: { noteId: string };
  OwnNotes: undefined;
  DataCredits: undefined;
};
