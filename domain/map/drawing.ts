import type { LatLng } from '../common/geo';
import type { Waypoint } from '../routing/route';

export function isClosed(points: readonly Waypoint[]) {
  const last = points.at(-1)!;
  return points.length > 2 && points[0]!.lat === last.lat && points[0]!.lng === last.lng;
}

/** A closed route's last point is its first again, and gets no handle of its own. */
export const handlesOf = (points: Waypoint[]) => (isClosed(points) ? points.slice(0, -1) : points);

export const closed = (points: Waypoint[], straight = false): Waypoint[] => [
  ...points,
  { lat: points[0]!.lat, lng: points[0]!.lng, straight },
];

/** Changes the handles. A closed route stays closed while it has two. */
function edited(points: Waypoint[], change: (handles: Waypoint[]) => Waypoint[]) {
  const handles = change(handlesOf(points));
  return isClosed(points) && handles.length > 1 ? closed(handles, points.at(-1)!.straight) : handles;
}

export const withPoint = (points: Waypoint[], point: Waypoint, index = points.length) =>
  edited(points, (handles) => [...handles.slice(0, index), point, ...handles.slice(index)]);

export const withoutPoint = (points: Waypoint[], index: number) =>
  edited(points, (handles) => handles.filter((_, at) => at !== index));

export const withPointAt = (points: Waypoint[], index: number, { lat, lng }: LatLng) =>
  edited(points, (handles) => handles.map((point, at) => (at === index ? { ...point, lat, lng } : point)));

export const withStraightLegs = (points: Waypoint[], indexes: number[], straight = true) =>
  points.map((point, at) => (indexes.includes(at) ? { ...point, straight } : point));

/** `straight` belongs to the leg that reaches a point, so it moves to the leg's other end. */
export const reversed = (points: Waypoint[]): Waypoint[] =>
  points.map(({ lat, lng }, at) => ({ lat, lng, straight: !!points[at + 1]?.straight })).reverse();
