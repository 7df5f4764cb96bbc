import { TILE_POINTS, type WorldBox } from '@licol/domain/common/mercator';
import type { Tags } from '@licol/domain/paths/way';
import simplify from 'simplify-js';
import { boundsOf, newShape, WORLD_UNITS, type Shape } from '../../utils/shapes';
import type { OsmFeature } from './extract';
import { AREA_KINDS, AREA_LABELS, LEVELS, LINE_KINDS, POINT_KINDS } from './featureKinds';
import { labelPoint } from './labelPoint';
import type { Drawing } from './packer';

/** An area shows from the zoom at which it is this many points across. */
const SMALLEST_AREA_POINTS = 3;
const NAMED_AREA_POINTS = 40;
/** At the closest level. A shorter tunnel is an underpass, and is drawn as its road. */
const LONG_TUNNEL_POINTS = 15;
const NUMBERED_ROADS = ['motorway', 'primary', 'secondary', 'tertiary'];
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

/** The first zoom at which something is this many points across. */
const zoomAtSize = ({ minX, minY, maxX, maxY }: WorldBox, points: number) =>
  Math.ceil(Math.log2(points / TILE_POINTS / Math.max(maxX - minX, maxY - minY)));

/** A drawing for each level from `firstZoom` on. `draw` is given the zoom to simplify for, if any. */
function atEachLevel(
  kind: string,
  firstZoom: number,
  bounds: WorldBox,
  draw: (zoom?: number) => Pick<Drawing, 'name' | 'shapes'>,
) {
  const drawings: Drawing[] = [];
  LEVELS.forEach((zooms, level) => {
    if (firstZoom > zooms.maxZoom) return;
    const { name, shapes } = draw(zooms === CLOSEST ? undefined : zooms.maxZoom);
    const minZoom = Math.max(firstZoom, zooms.minZoom);
    if (shapes.length > 0) drawings.push({ level, minZoom, kind, name, bounds, shapes });
  });
  return drawings;
}

const pointDrawings = (kind: string, firstZoom: number, name: string, shapes: Shape[]) =>
  atEachLevel(kind, firstZoom, boundsOf(shapes), () => ({ name, shapes }));

function lineDrawings(kind: string, firstZoom: number, tags: Tags, shapes: Shape[]) {
  const bounds = boundsOf(shapes);
  if ((tags.tunnel ?? 'no') !== 'no') {
    if (tags.waterway) return [];
    const isLong = zoomAtSize(bounds, LONG_TUNNEL_POINTS) <= CLOSEST.minZoom;
    if (isLong)
      return atEachLevel('tunnel', Math.max(firstZoom, LINE_KINDS.tunnel[0]), bounds, () => ({
        name: null,
        shapes,
      }));
  }
  const roadNumber = NUMBERED_ROADS.includes(kind) ? tags.ref?.split(';')[0] : undefined;
  const fromAfar = kind === 'river' ? tags.name : roadNumber;
  return atEachLevel(kind, firstZoom, bounds, (zoom) =>
    zoom
      ? { name: fromAfar || null, shapes: shapes.map((shape) => simplified(shape, zoom)) }
      : { name: tags.name || roadNumber || null, shapes },
  );
}

function areaDrawings(kind: string, firstZoom: number, { name }: Tags, shapes: Shape[]) {
  const bounds = boundsOf(shapes);
  const visibleFrom = Math.min(zoomAtSize(bounds, SMALLEST_AREA_POINTS), CLOSEST.minZoom);
  const drawings = atEachLevel(kind, Math.max(firstZoom, visibleFrom), bounds, (zoom) => ({
    name: null,
    shapes: zoom ? shapes.map((ring) => simplified(ring, zoom)).filter((ring) => ring.length >= 8) : shapes,
  }));
  const labelKind = AREA_LABELS[kind];
  if (!labelKind || !name) return drawings;
  const namedFrom = Math.max(POINT_KINDS[labelKind][0], zoomAtSize(bounds, NAMED_AREA_POINTS));
  const point = labelPoint(shapes, ((bounds.minY + bounds.maxY) / 2) * WORLD_UNITS);
  return [...drawings, ...pointDrawings(labelKind, namedFrom, name, [point])];
}

/** What the base map draws of a feature, at each level of detail. */
export function drawingsOf({ type, tags, shapes }: OsmFeature): Drawing[] {
  const rule = FIND_KIND[type](tags);
  if (!rule) return [];
  const { kind, minZoom } = rule;
  if (type === 'MultiPolygon') return areaDrawings(kind, minZoom, tags, shapes);
  if (type === 'LineString') return lineDrawings(kind, minZoom, tags, shapes);
  if (!tags.name) return [];
  const heightM = kind === 'peak' && Math.round(Number(tags.ele));
  return pointDrawings(kind, minZoom, heightM ? `${tags.name}\n${heightM} m` : tags.name, shapes);
}
