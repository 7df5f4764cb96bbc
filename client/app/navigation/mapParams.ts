import type { LatLng } from '@licol/domain/common/geo';
import type { LoopWish } from '@licol/domain/map/loopWish';
import type { Place } from '@licol/domain/places/place';

/** All in the route, so that a guest who signs in to save a loop comes back to it. */
export interface LoopsParams {
  start: LatLng & { name: string | null };
  wish: LoopWish;
  chosen?: number;
}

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
