import { minBy } from 'es-toolkit/array';
import { nearestOnLine, type LatLng, type Position } from '../common/geo';
import { worldSideM } from '../common/mercator';
import { boxOf, overlap, worldPerPoint, type Viewport } from './camera';

/** Each line is a native view. Those left out still show on the base map. */
export const MAX_DRAWN_PATHS = 300;
const THUMB_POINTS = 24;
/** Anything shorter would be a speck. */
const SHORTEST_POINTS = 14;
const FULL_SIZE_ZOOM = 14;

/** Further out, lines are thinner and only the longer ones are left, so that the land shows through. */
export const lineScaleAt = (zoom: number) => 0.75 ** Math.max(0, FULL_SIZE_ZOOM - zoom);

interface Line {
  geometry: { coordinates: Position[] };
}

const metresPerPoint = ({ lat }: LatLng, zoom: number) => worldPerPoint(zoom) * worldSideM(lat);

/** Returns the function that picks the longest lines in a view. */
export function linePicker<Item extends Line & { lengthM: number }>(lines: readonly Item[]) {
  const longestFirst = lines
    .map((line) => ({ line, box: boxOf(line.geometry.coordinates) }))
    .sort((a, b) => b.line.lengthM - a.line.lengthM);
  return (view: Viewport) => {
    const shortestM = (SHORTEST_POINTS * metresPerPoint(view.centre, view.zoom)) / lineScaleAt(view.zoom);
    return longestFirst
      .filter(({ line, box }) => line.lengthM >= shortestM && overlap(box, view.box))
      .slice(0, MAX_DRAWN_PATHS)
      .map(({ line }) => line);
  };
}

/** The nearest line under a thumb. */
export function lineAt<Item extends Line>(
  lines: readonly Item[],
  at: LatLng,
  zoom: number,
): Item | undefined {
  const distanceTo = (line: Item) => nearestOnLine(at, line.geometry.coordinates).distanceM;
  const nearest = minBy(lines, distanceTo);
  const reachM = THUMB_POINTS * metresPerPoint(at, zoom);
  return nearest && distanceTo(nearest) <= reachM ? nearest : undefined;
}
