import { sumBy } from 'es-toolkit/math';
import simplify from 'simplify-js';
import { haversineM, toPosition, type Position } from '../common/geo';
import type { Line } from './track';

export type Track =
  { type: 'LineString'; coordinates: Position[] } | { type: 'MultiLineString'; coordinates: Position[][] };

const OUTLINE_POINTS = 64;
const OUTLINE_LINES = 16;
const ARENA_M = 80;
/** Simplifying can cost the square of a line's points, so long lines are thinned first. */
const MOST_TO_SIMPLIFY = 1000;

/** Six decimals are 11 cm. */
export const roundDegrees = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
const rounded = ([lng, lat]: Position): Position => [roundDegrees(lng), roundDegrees(lat)];

export function trackOf(lines: Line[]): Track | null {
  const coordinates = lines.map((line) => line.map((point) => rounded(toPosition(point))));
  if (coordinates.length > 1) return { type: 'MultiLineString', coordinates };
  return coordinates[0] ? { type: 'LineString', coordinates: coordinates[0] } : null;
}

export const linesOf = (track: Track | null): Position[][] =>
  track?.type === 'LineString' ? [track.coordinates] : (track?.coordinates ?? []);

/** Enough of the points to draw the route on a card. */
export function outlineOf(lines: Line[]): Position[][] {
  const longest = new Set([...lines].sort((a, b) => b.length - a.length).slice(0, OUTLINE_LINES));
  const [main = []] = longest;
  // Simplified, a hundred laps would come down to one stroke. A few from the middle show them all.
  if (
    main.length > OUTLINE_POINTS &&
    lines.every((line) => line.every((point) => haversineM(main[0]!, point) < ARENA_M))
  ) {
    const from = Math.floor((main.length - OUTLINE_POINTS) / 2);
    return [main.slice(from, from + OUTLINE_POINTS).map((point) => rounded(toPosition(point)))];
  }
  let outline = lines
    .filter((line) => longest.has(line))
    .map((line) => {
      const step = Math.ceil(line.length / MOST_TO_SIMPLIFY);
      const thinned = line.filter((_, index) => index % step === 0 || index === line.length - 1);
      return thinned.map(({ lat, lng }) => ({ x: lng, y: lat }));
    });
  for (let tolerance = 5e-5; sumBy(outline, ({ length }) => length) > OUTLINE_POINTS; tolerance *= 1.6) {
    outline = outline.map((line) => simplify(line, tolerance, true));
  }
  return outline.map((line) => line.map(({ x, y }) => rounded([x, y])));
}
