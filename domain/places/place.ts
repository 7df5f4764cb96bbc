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

/** They come to the horse, and their only address is their home. */
export const TRAVELLING_TRADES: readonly PlaceCategory[] = ['osteopath', 'farrier', 'dentist'];

/** Horses are kept there. */
export const YARDS: readonly PlaceCategory[] = ['stable', 'instructor', 'boarding'];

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
  /** Its position is its town's, and it has no address. Left out when false. */
  townOnly?: boolean;
  /** How far a travelling professional goes, where that is known. */
  rangeKm?: number;
  /** The ids of its other entries, where it has any. */
  otherIds?: string[];
  /** The credit of the files that it came from. */
  source: string;
  sample: boolean;
  fetchedAt: string;
}

export interface NearbyPlace extends Place {
  distanceM: number;
}

/** What one source says of a place. */
export type PlaceEntry = Pick<
  Place,
  'sourceId' | 'categories' | 'lat' | 'lng' | 'address' | 'town' | 'phone' | 'equine' | 'townOnly' | 'rangeKm'
> & { name: string | null };

export const isYard = ({ categories, townOnly }: Place) =>
  !townOnly && categories.some((each) => YARDS.includes(each));

export const idsOf = ({ sourceId, otherIds = [] }: Place) => [sourceId, ...otherIds];

/** A professional is also listed as far out as they travel. */
export const isWithinReach = (
  { distanceM, rangeKm = 0 }: { distanceM: number; rangeKm?: number },
  radiusM: number,
) => distanceM <= Math.max(radiusM, rangeKm * 1000);
