import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Position } from '@licol/domain/common/geo';
import type { GridPoint } from '@licol/domain/common/grid';
import type { Tile, WorldBox } from '@licol/domain/common/mercator';
import { memoize, once } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { MultiPolygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { toShape, WORLD_UNITS, type Shape } from '../utils/shapes';
import { overlaps, pointsPerMetre, tileBox } from './frame';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

const FIRST_FINE_ZOOM = 5;
/** How far the outline of the land can be off. */
export const OUTLINE_ERROR_M = 3000;

/** The atlas is drawn on a sphere, so a line may jump across the date line. Such a line is shown on both sides. */
function flatten(line: number[][]): Shape[] {
  const positions = line as Position[];
  let previous = positions[0]![0];
  for (const position of positions)
    previous = position[0] += 360 * Math.round((previous - position[0]) / 360);
  const [first] = positions[0]!;
  const circlesThePole = Math.abs(previous - first) > 180;
  if (circlesThePole) positions.push([previous, -90], [first, -90]);
  const beyond = positions.find((position) => Math.abs(position[0]) > 180);
  if (!beyond) return [toShape(positions)];
  return [positions, positions.map(([lng, lat]): Position => [lng - 360 * Math.sign(beyond[0]), lat])].map(
    toShape,
  );
}

function indexLines(lines: number[][][]) {
  const shapes = lines.flatMap(flatten);
  const index = new Flatbush(shapes.length);
  for (const shape of shapes) {
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = 0; at < shape.length; at += 2) {
      minX = Math.min(minX, shape[at]!);
      maxX = Math.max(maxX, shape[at]!);
      minY = Math.min(minY, shape[at + 1]!);
      maxY = Math.max(maxY, shape[at + 1]!);
    }
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }: WorldBox) =>
    index.search(minX, minY, maxX, maxY).map((found) => shapes[found]!);
}

const outlinesAt = memoize((scale: '10m' | '50m') => {
  const file = createRequire(import.meta.url).resolve(`world-atlas/countries-${scale}.json`);
  const layer = (linesOf: (atlas: Atlas) => number[][][]) =>
    once(() => indexLines(linesOf(JSON.parse(readFileSync(file, 'utf8')) as Atlas)));
  return {
    land: layer((atlas) =>
      feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
        (geometry as MultiPolygon).coordinates.flat(),
      ),
    ),
    borders: layer(
      (atlas) => mesh(atlas, atlas.objects.countries, (one, other) => one !== other).coordinates,
    ),
  };
});

/** Natural Earth's land and borders around a tile. Each is read when first wanted. */
export function worldOutlines(tile: Tile) {
  const { land, borders } = outlinesAt(tile.z < FIRST_FINE_ZOOM ? '50m' : '10m');
  const box = tileBox(tile, 1, WORLD_UNITS);
  return { land: () => land()(box), borders: () => borders()(box) };
}

/** The segments of the land's outline that may come within a distance of a tile. */
export function worldCoastNear(tile: Tile, metres: number): Shape[] {
  const box = tileBox(tile, metres * pointsPerMetre(tile), WORLD_UNITS);
  const segments = [];
  for (const ring of outlinesAt('10m').land()(box)) {
    for (let at = 2; at < ring.length; at += 2) {
      const [x, y, lastX, lastY] = [ring[at]!, ring[at + 1]!, ring[at - 2]!, ring[at - 1]!];
      const bounds = {
        minX: Math.min(x, lastX),
        minY: Math.min(y, lastY),
        maxX: Math.max(x, lastX),
        maxY: Math.max(y, lastY),
      };
      if (overlaps(box, bounds)) segments.push(ring.subarray(at - 2, at + 2));
    }
  }
  return segments;
}

export function isWorldSea({ x, y }: GridPoint): boolean {
  let crossings = 0;
  for (const ring of outlinesAt('10m').land()({ minX: x, minY: y, maxX: x, maxY: y })) {
    for (let at = 2; at < ring.length; at += 2) {
      if (ring[at - 1]! > y === ring[at + 1]! > y) continue;
      const share = (y - ring[at - 1]!) / (ring[at + 1]! - ring[at - 1]!);
      if (x < ring[at - 2]! + share * (ring[at]! - ring[at - 2]!)) crossings++;
    }
  }
  return crossings % 2 === 0;
}
