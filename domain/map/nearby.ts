import { haversineM, type LatLng } from '../common/geo';
import { locatePath, type NearbyPath } from '../paths/path';
import { isWithinReach, PLACE_CATEGORIES, type NearbyPlace } from '../places/place';

export const MAP_CATEGORIES = ['paths', ...PLACE_CATEGORIES] as const;
export type MapCategory = (typeof MAP_CATEGORIES)[number];

const PATH_RADII_M = [5_000, 10_000, 25_000] as const;
const PLACE_RADII_M = [25_000, 50_000, 100_000, 250_000, 500_000] as const;

/** The radius to start with, and then each wider one. */
export const radiiOf = (category: MapCategory) => (category === 'paths' ? PATH_RADII_M : PLACE_RADII_M);

export type Feature = NearbyPath | NearbyPlace;

export interface NearbyQuery extends LatLng {
  category: MapCategory;
  radius: number;
  equine?: boolean;
}

/** Those of the features that the server would list, each with its distance. */
export function locatedWithin(features: Feature[], query: NearbyQuery): Feature[] {
  const located = features
    .filter((feature) => !query.equine || (feature.category !== 'paths' && feature.equine))
    .map((feature) =>
      feature.category === 'paths'
        ? locatePath(query, feature)
        : { ...feature, distanceM: Math.round(haversineM(query, feature)) },
    );
  return located.filter((feature) => isWithinReach(feature, query.radius));
}
