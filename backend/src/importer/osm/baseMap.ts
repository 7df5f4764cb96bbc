import { TILE_POINTS } from '@licol/domain/common/mercator';
import type { Tags } from '@licol/domain/paths/way';
import simplify from 'simplify-js';
import { boundsOf, newShape, WORLD_UNITS, type Shape } from '../../utils/shapes';
import type { OsmFeature } from './extract';
import { AREA_KINDS, LEVELS, LINE_KINDS, POINT_KINDS } from './featureKinds';
import type { Drawing } from './packer';

/** An area shows from the zoom at which it is this many points across. */
const SMALLEST_AREA_POINTS = 3;
const TOLERANCE_POINTS = 0.4;
const CLOSEST = LEVELS.at(-1)!;

function kindFinder(kinds: Record<string, readonly [number, ...string[]]>) {
  const rules = Object.entries(kinds).flatMap(([kind, [minZoom, ...tags]]) =>
    tags.map((tag) => {
      const [key, values] = tag.split('=') as [string, string];
      return { kind, minZoom, key, values: values === '*' ? null : new Set(values.split(',')) };
    }),
  );
  return (tags: Tags) =>
    rules.find(({ key, values }) => {
      const value = tags[key];
      return value !== undefined && (values?.has(value) ?? value !== 'no');
    });
}

const FIND_KIND = {
  Point: kindFinder(POINT_KINDS),
  LineString: kindFinder(LINE_KINDS),
  MultiPolygon: kindFinder(AREA_KINDS),
};

function simplified(shape: Shape, zoom: number): Shape {
  if (shape.length <= 4) return shape;
  const points = [];
  for (let at = 0; at < shape.length; at += 2) points.push({ x: shape[at]!, y: shape[at + 1]! });
  const kept = simplify(points, (TOLERANCE_POINTS * WORLD_UNITS) / (TILE_POINTS * 2 ** zoom));
  const result = newShape(kept.length);
  kept.forEach(({ x, y }, index) => {
    result[index * 2] = x;
    result[index * 2 + 1] = y;
  });
  return result;
}

/** What the base map draws of a feature, at each level of detail. */
export function drawingsOf({ type, tags, shapes }: OsmFeature): Drawing[] {
  const rule = FIND_KIND[type](tags);
  const isCulvert = tags.waterway !== undefined && (tags.tunnel ?? 'no') !== 'no';
  if (!rule || isCulvert || (type === 'Point' && !tags.name)) return [];

  const { kind } = rule;
  const isArea = type === 'MultiPolygon';
  const bounds = boundsOf(shapes);
  const size = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const visibleFrom = isArea ? Math.ceil(Math.log2(SMALLEST_AREA_POINTS / TILE_POINTS / size)) : 0;
  const firstZoom = Math.max(rule.minZoom, Math.min(visibleFrom, CLOSEST.minZoom));

  const drawings: Drawing[] = [];
  LEVELS.forEach((zooms, level) => {
    if (firstZoom > zooms.maxZoom) return;
    const isClosest = zooms === CLOSEST;
    const drawn = isClosest
      ? shapes
      : shapes
          .map((shape) => simplified(shape, zooms.maxZoom))
          .filter((shape) => !isArea || shape.length >= 8);
    const isLabelled = type === 'Point' || kind === 'river' || (isClosest && kind !== 'building');
    const name = (isLabelled && tags.name) || null;
    const minZoom = Math.max(firstZoom, zooms.minZoom);
    if (drawn.length > 0) drawings.push({ level, minZoom, kind, name, bounds, shapes: drawn });
  });
  return drawings;
}
