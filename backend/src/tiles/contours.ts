import type { Tile } from '@licol/domain/common/mercator';
import { heightsFrom, reliefOf, SQUARE_ZOOM, type PlacedPatch } from '@licol/domain/terrain/heights';
import type { Shape } from '../utils/shapes';
import { sampleGrid } from './heightGrid';
import { CONTOUR_INTERVALS_M, INDEX_CONTOUR_M } from './style';

/** Less than a stored height's step, so that no contour runs exactly through one. */
const NUDGE_M = 0.1;
const MOUNTAIN_RELIEF_M = 250;

export interface Contour {
  heightM: number;
  isIndex: boolean;
  line: Shape;
}

/** It goes by the tile's whole square, so that neighbouring tiles agree. */
function intervalOf({ z, x, y }: Tile, patches: PlacedPatch[]) {
  const intervals = CONTOUR_INTERVALS_M[z];
  const square = patches.find(
    (patch) => patch.x === x >> (z - SQUARE_ZOOM) && patch.y === y >> (z - SQUARE_ZOOM),
  );
  return (
    intervals && square && intervals[reliefOf(square.heights) > MOUNTAIN_RELIEF_M ? 'mountain' : 'lowland']
  );
}

export function contoursOf(tile: Tile, patches: PlacedPatch[]): Contour[] {
  const intervalM = intervalOf(tile, patches);
  if (!intervalM) return [];
  const heightAt = heightsFrom(patches);
  const { box, values, ringsAt, smooth } = sampleGrid(tile, heightAt);
  const known = values.filter((height) => !Number.isNaN(height));

  /** The parts of a ring that do run at the height, and are not just there to close it. */
  function levelParts(ring: number[], heightM: number) {
    const parts: number[][] = [[]];
    for (let at = 0; at < ring.length; at += 2) {
      const x = ring[at]!;
      const y = ring[at + 1]!;
      const isInside = x > box.minX && y > box.minY && x < box.maxX && y < box.maxY;
      if (isInside && Math.abs(heightAt(x, y) - heightM) < 2 * NUDGE_M) parts.at(-1)!.push(x, y);
      else if (parts.at(-1)!.length > 0 || at === 0) parts.push([]);
    }
    // A ring may begin partway along a line.
    if (parts.length > 1) parts[0] = parts.pop()!.concat(parts[0]!.slice(2));
    return parts.filter((part) => part.length > 2);
  }

  const found: Contour[] = [];
  // Sea level is left to the coast.
  const lowestM = Math.max(1, Math.ceil(Math.min(...known) / intervalM)) * intervalM;
  for (let heightM = lowestM, highestM = Math.max(...known); heightM < highestM; heightM += intervalM) {
    for (const part of ringsAt(heightM + NUDGE_M).flatMap((ring) => levelParts(ring, heightM))) {
      found.push({ heightM, isIndex: heightM % INDEX_CONTOUR_M === 0, line: smooth(part) });
    }
  }
  return found;
}
