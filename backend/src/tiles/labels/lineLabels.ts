import type { Tile, WorldPoint } from '@licol/domain/common/mercator';
import { range } from 'es-toolkit';
import simplify from 'simplify-js';
import type { MapFeature } from '../../models/mapFeatures';
import { pointsPerUnit } from '../frame';
import { isDrawable, setInType, type Lettering } from './lettering';
import type { Label } from './placement';
import { LINE_TYPE } from './typefaces';

/** A line that strays no more than this, in points, is straight enough to write along. */
const MAX_BEND = 4;
const REPEAT_EVERY = 320;
const KINDS = Object.keys(LINE_TYPE);

function alongStretch(from: WorldPoint, to: WorldPoint, lettering: Lettering, kindRank: number): Label[] {
  const { width, height } = lettering;
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length < width) return [];
  const pointAt = (distance: number) => ({
    x: from.x + ((to.x - from.x) * distance) / length,
    y: from.y + ((to.y - from.y) * distance) / length,
  });
  const count = Math.ceil(length / REPEAT_EVERY);
  const steps = Math.ceil(width / height);
  const room = height * 0.75;
  return range(count).map((index) => {
    const middle = ((index + 0.5) * length) / count;
    return {
      ...pointAt(middle),
      lettering,
      // Within a quarter turn of level, so never upside down.
      angle: Math.atan((to.y - from.y) / (to.x - from.x)),
      rank: kindRank + 1 / length,
      boxes: range(steps + 1).map((step) => {
        const { x, y } = pointAt(middle + (step / steps - 0.5) * width);
        return { minX: x - room, minY: y - room, maxX: x + room, maxY: y + room };
      }),
    };
  });
}

/** A name for each stretch of road, path or river that is long and straight enough to carry it. */
export function lineLabels({ z }: Tile, features: MapFeature[]): Label[] {
  const scale = pointsPerUnit(z);
  return features.flatMap(({ kind, name, shapes }) => {
    if (!isDrawable(name)) return [];
    const lettering = setInType(name, LINE_TYPE[kind]!, z);
    return shapes.flatMap((shape) => {
      const points = range(0, shape.length, 2).map((at) => ({
        x: shape[at]! * scale,
        y: shape[at + 1]! * scale,
      }));
      const bends = simplify(points, MAX_BEND, true);
      return bends
        .slice(1)
        .flatMap((to, index) => alongStretch(bends[index]!, to, lettering, KINDS.indexOf(kind)));
    });
  });
}
