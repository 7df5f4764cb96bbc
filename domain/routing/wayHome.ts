import { haversineM, type LatLng } from '../common/geo';
import { BLOCKS_WITHIN_M } from './openGraph';
import { MAX_APPROACH_M, type RideRules, type RouteQuery } from './query';

/**
 * The query for the way from the end of a trail, which is where the rider is, to `home`. A rider who stands at a
 * blocked spot could be placed on either side of it, so the route then starts a few steps back along the trail.
 */
export function wayHomeQuery(trail: readonly LatLng[], home: LatLng, rules: RideRules): RouteQuery {
  const isClear = (point: LatLng) =>
    !rules.blocked?.some((spot) => haversineM(spot, point) <= BLOCKS_WITHIN_M);
  const from = trail.findLast(isClear) ?? trail.at(-1)!;
  return { ...rules, points: [from, home].map(({ lat, lng }) => ({ lat, lng })), reach: MAX_APPROACH_M };
}
