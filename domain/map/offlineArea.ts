import { clamp, range } from 'es-toolkit/math';
import { haversineM, type LatLng } from '../common/geo';
import { boxAround, fromWorld, tilesIn, toWorld, type Tile } from '../common/mercator';

export const AREA_RADIUS_M = 10_000;
/** Closer views enlarge these tiles. One more zoom would take four times the space. */
export const CLOSEST_KEPT_ZOOM = 15;

/** Every tile that the circle touches, widest first. */
export function areaTiles(centre: LatLng): Tile[] {
  const middle = toWorld(centre);
  return range(CLOSEST_KEPT_ZOOM + 1)
    .flatMap((z) => tilesIn(boxAround(centre, AREA_RADIUS_M), z))
    .filter(({ z, x, y }) => {
      const within = (share: number, index: number) => clamp(share, index / 2 ** z, (index + 1) / 2 ** z);
      return (
        haversineM(centre, fromWorld({ x: within(middle.x, x), y: within(middle.y, y) })) <= AREA_RADIUS_M
      );
    });
}
