import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Position } from '@licol/domain/common/geo';
import type { Tile } from '@licol/domain/common/mercator';
import { memoize, once } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { MultiPolygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { toShape, WORLD_UNITS, type Shape } from '../utils/shapes';
import { tileBox } from './frame';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

const FIRST_FINE_ZOOM = 5;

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
  return (tile: Tile) => {
    const { minX, minY, maxX, maxY } = tileBox(tile, 1, WORLD_UNITS);
    return index.search(minX, minY, maxX, maxY).map((found) => shapes[found]!);
  };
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
  return { land: () => land()(tile), borders: () => borders()(tile) };
}
