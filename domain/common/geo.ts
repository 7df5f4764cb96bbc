export interface LatLng {
  lat: number;
  lng: number;
}

/** GeoJSON order: longitude first. */
export type Position = [lng: number, lat: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toPosition = ({ lat, lng }: LatLng): Position => [lng, lat];
export const toLatLng = ([lng, lat]: Position): LatLng => ({ lat, lng });

export function haversineM(from: LatLng, to: LatLng): number {
  const chord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function lineLengthM(line: readonly Position[]): number {
  let length = 0;
  for (let index = 1; index < line.length; index++) {
    length += haversineM(toLatLng(line[index - 1]!), toLatLng(line[index]!));
  }
  return length;
}

export interface PointOnLine {
  point: LatLng;
  distanceM: number;
  /** The point lies between this vertex and the next. */
  index: number;
}

/** Works on a plane around `from`, which is exact enough over riding distances. The line has at least one vertex. */
export function nearestOnLine(from: LatLng, line: readonly Position[]): PointOnLine {
  const squeeze = Math.cos(toRadians(from.lat));
  let best = { squared: Infinity, index: 0, x: 0, y: 0 };
  for (let index = 0; index < line.length; index++) {
    const start = line[index]!;
    const end = line[index + 1] ?? start;
    const startX = (start[0] - from.lng) * squeeze;
    const startY = start[1] - from.lat;
    const stepX = (end[0] - start[0]) * squeeze;
    const stepY = end[1] - start[1];
    const along = Math.min(
      1,
      Math.max(0, -(startX * stepX + startY * stepY) / (stepX ** 2 + stepY ** 2) || 0),
    );
    const x = startX + along * stepX;
    const y = startY + along * stepY;
    if (x * x + y * y < best.squared) best = { squared: x * x + y * y, index, x, y };
  }
  const point = { lat: from.lat + best.y, lng: from.lng + best.x / squeeze };
  return { point, distanceM: haversineM(from, point), index: best.index };
}

/** In radians, clockwise from north. */
export const bearingOf = (from: LatLng, to: LatLng) =>
  Math.atan2((to.lng - from.lng) * Math.cos(toRadians(from.lat)), to.lat - from.lat);

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS)[number];

export const compassPointOf = (from: LatLng, to: LatLng) =>
  COMPASS[(Math.round((bearingOf(from, to) * 4) / Math.PI) + 8) % 8]!;
