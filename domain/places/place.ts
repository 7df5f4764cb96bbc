import type { LatLng } from '../common/geo';

export const PLACE_CATEGORIES = [
  'vet',
  'osteopath',
  'farrier',
  'dentist',
  'boarding',
  'stable',
  'instructor',
  'store',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const UNNAMED_PLACES: Record<PlaceCategory, string> = {
  vet: 'Veterinary practice',
  osteopath: 'Equine osteopath',
  farrier: 'Farrier',
  dentist: 'Equine dentist',
  boarding: 'Boarding yard',
  stable: 'Riding centre',
  instructor: 'Riding school',
  store: 'Tack shop',
};

export interface Place extends LatLng {
  sourceId: string;
  /** The one that was asked for, among its `categories`. */
  category: PlaceCategory;
  categories: PlaceCategory[];
  name: string;
  /** The source gives no name, so `name` says in English what it is. */
  unnamed: boolean;
  address: string | null;
  /** The source's own, or else the nearest town. */
  town: string | null;
  phone: string | null;
  /** Its name or tags speak of horses. False only means that they do not. */
  equine: boolean;
  /** The credit of the files that it came from. */
  source: string;
  sample: boolean;
  fetchedAt: string;
}

export interface NearbyPlace extends Place {
  distanceM: number;
}
