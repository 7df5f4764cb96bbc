import { EARTH_RADIUS_M, toRadians, type LatLng } from './geo';

export const MAX_TILE_ZOOM = 17;
/** A tile covers 256 points of a screen and is drawn with two pixels to a point. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

const MAX_LATITUDE = 85.051_128;

/** Web Mercator on a unit square: x runs east from the date line, and y south from the top of the map. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const worldX = (lng: number) => lng / 360 + 0.5;

export function worldY(lat: number): number {
  const sine = Math.sin(toRadians(Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat))));
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export const toWorld = ({ lat, lng }: LatLng): WorldPoint => ({ x: worldX(lng), y: worldY(lat) });

export const fromWorld = ({ x, y }: WorldPoint): LatLng => ({
  lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
  lng: x * 360 - 180,
});

/** The side of the unit square in metres, at the map's scale at this latitude. */
export const worldSideM = (lat: number) => 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat));

/** The box that holds the whole circle. */
export function boxAround({ lat, lng }: LatLng, radiusM: number): WorldBox {
  const halfHeight = (radiusM / worldSideM(0)) * 360;
  const halfWidth = radiusM / worldSideM(Math.min(MAX_LATITUDE, Math.abs(lat) + halfHeight));
  const x = worldX(lng);
  return {
    minX: x - halfWidth,
    minY: worldY(lat + halfHeight),
    maxX: x + halfWidth,
    maxY: worldY(lat - halfHeight),
  };
}

export function tileAt({ x, y }: WorldPoint, z: number): Tile {
  const index = (share: number) => Math.min(2 ** z - 1, Math.max(0, Math.floor(share * 2 ** z)));
  return { z, x: index(x), y: index(y) };
}

/** Row by row, from the north-west. */
export function tilesIn(box: WorldBox, z: number): Tile[] {
  const first = tileAt({ x: box.minX, y: box.minY }, z);
  const last = tileAt({ x: box.maxX, y: box.maxY }, z);
  const tiles: Tile[] = [];
  for (let y = first.y; y <= last.y; y++) for (let x = first.x; x <= last.x; x++) tiles.push({ z, x, y });
  return tiles;
}
