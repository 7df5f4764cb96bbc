import { haversineM, type LatLng } from '../common/geo';
import { BLOCKS_WITHIN_M } from './openGraph';
import { MAX_APPROACH_M, type RideRules, type RouteQuery } from './query';

/**
 * The query for the way from the end of a trail, which is where the rider is, to `home`. A rider who stands at a
 * blocked spot could be placed on either side of it, so the route then starts a few steps back along the trail.
 * A spot at `home` is left out, since the rider has set out past it.
 */
export function wayHomeQuery(trail: readonly LatLng[], home: LatLng, rules: RideRules): RouteQuery {
  const areApart = (one: LatLng, other: LatLng) => haversineM(one, other) > BLOCKS_WITHIN_M;
  const blocked = rules.blocked?.filter((spot) => areApart(spot, home)) ?? [];
  const from = trail.findLast((point) => blocked.every((spot) => areApart(spot, point))) ?? trail.at(-1)!;
  return {
    ...rules,
    blocked,
    points: [from, home].map(({ lat, lng }) => ({ lat, lng })),
    reach: MAX_APPROACH_M,
  };
}
