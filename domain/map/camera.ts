import { clamp } from 'es-toolkit/math';
import type { LatLng, Position } from '../common/geo';
import { fromWorld, TILE_POINTS, worldX, worldY, type WorldBox } from '../common/mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const CLOSEST_FIT = 16;
const FIT_MARGIN = 36;

export interface Size {
  width: number;
  height: number;
}

/** The points of the map that lie under bars and sheets. */
export interface Insets {
  top: number;
  bottom: number;
}

export interface Viewport {
  box: WorldBox;
  /** Of the part that nothing covers. */
  centre: LatLng;
  zoom: number;
}

export function boxOf(positions: readonly Position[]): WorldBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return { minX: worldX(west), minY: worldY(north), maxX: worldX(east), maxY: worldY(south) };
}

export const centreOf = (box: WorldBox) =>
  fromWorld({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

/** How much of the world's side one point of the screen covers. */
export const worldPerPoint = (zoom: number) => 1 / (TILE_POINTS * 2 ** zoom);

const zoomAt = (perPoint: number) => -Math.log2(perPoint * TILE_POINTS);

export const zoomOf = (camera: WorldBox, width: number) => zoomAt((camera.maxX - camera.minX) / width);

/** What the whole map must show for `target` to be in the middle of its uncovered part. With no zoom, it just fits. */
export function cameraOn(target: WorldBox, { width, height }: Size, insets: Insets, zoom?: number): WorldBox {
  const uncovered = height - insets.top - insets.bottom;
  const room = (side: number) => Math.max(side - 2 * FIT_MARGIN, FIT_MARGIN);
  const fitting = Math.max(
    (target.maxX - target.minX) / room(width),
    (target.maxY - target.minY) / room(uncovered),
  );
  const perPoint = worldPerPoint(clamp(zoom ?? Math.min(zoomAt(fitting), CLOSEST_FIT), MIN_ZOOM, MAX_ZOOM));
  const minX = (target.minX + target.maxX - width * perPoint) / 2;
  const minY = (target.minY + target.maxY) / 2 - (insets.top + uncovered / 2) * perPoint;
  return { minX, minY, maxX: minX + width * perPoint, maxY: minY + height * perPoint };
}

export function viewportOf(camera: WorldBox, { width }: Size, { top, bottom }: Insets): Viewport {
  const zoom = zoomOf(camera, width);
  const perPoint = worldPerPoint(zoom);
  const box = { ...camera, maxY: camera.maxY - bottom * perPoint };
  return {
    // The map shows between the things that float at the top, but not under the sheet.
    box,
    centre: centreOf({ ...box, minY: box.minY + top * perPoint }),
    zoom,
  };
}

/** Rounds down, except that a map set to zoom 14 may report 13.99. */
export const wholeZoom = (zoom: number) => Math.floor(zoom + 0.1);

export const overlap = (a: WorldBox, b: WorldBox) =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;

export function isInView({ lat, lng }: LatLng, { box }: Viewport) {
  const x = worldX(lng);
  return x >= box.minX && x <= box.maxX && worldY(lat) >= box.minY && worldY(lat) <= box.maxY;
}
