import { clamp, range } from 'es-toolkit/math';
import { haversineM, type LatLng } from '../common/geo';
import { boxAround, fromWorld, tilesIn, toWorld, type Tile } from '../common/mercator';
import { wholeZoom, type Viewport } from './camera';
import type { MapCategory } from './nearby';

export const AREA_RADIUS_M = 10_000;
/** Closer views enlarge these tiles. One more zoom would take four times the space. */
export const CLOSEST_KEPT_ZOOM = 15;

export interface OfflineArea {
  centre: LatLng;
  /** When this download began. */
  stamp: number;
  /** During a refresh, the stamp of the whole copy that is still in use. */
  replaces?: number;
  /** A wanted area goes on by itself whenever there is a signal. */
  state: 'wanted' | 'paused' | 'kept';
  /** Of the server's data. */
  revision: number | null;
  /** Set once it holds the squares for routes, which an earlier release did not keep. */
  ways?: { revision: number; isCovered: boolean };
  categories: MapCategory[];
  share: number;
  bytes: number;
}

/** The stamp of the whole copy that the phone holds, if it has one. */
export const wholeSince = (area?: OfflineArea) => (area?.state === 'kept' ? area.stamp : area?.replaces);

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

/**
 * What is kept of a view that was only browsed. The map view fetches its own tiles and does not hand them over, so these
 * are one zoom wider: a quarter as many, and none of them fetched twice.
 */
export const browsedTiles = ({ box, zoom }: Pick<Viewport, 'box' | 'zoom'>) =>
  tilesIn(box, Math.min(CLOSEST_KEPT_ZOOM, wholeZoom(zoom) - 1));
