import type { LatLng } from '@licol/domain/common/geo';
import { worldX, worldY } from '@licol/domain/common/mercator';
import { MAX_APPROACH_M } from '@licol/domain/loops/loop';
import { lengthOf, nearestShare } from '../utils/segments';
import { WORLD_UNITS } from '../utils/shapes';
import { MAX_SPLITS, NONE, type Mesh } from './mesh';

const SNAP_TO_VERTEX_M = 40;

/** Where each piece of way within reach comes nearest to a point, nearest first. */
function footholds({ points, target, stepCount }: Mesh, { lat, lng }: LatLng, metresPerUnit: number) {
  const pointX = worldX(lng) * WORLD_UNITS;
  const pointY = worldY(lat) * WORLD_UNITS;
  const found = [];
  for (let step = 0; step < stepCount; step += 2) {
    const from = target[step ^ 1]!;
    const to = target[step]!;
    const stepX = points[2 * to]! - points[2 * from]!;
    const stepY = points[2 * to + 1]! - points[2 * from + 1]!;
    const share = nearestShare(pointX - points[2 * from]!, pointY - points[2 * from + 1]!, stepX, stepY);
    const x = Math.round(points[2 * from]! + share * stepX);
    const y = Math.round(points[2 * from + 1]! + share * stepY);
    const metres = lengthOf(x - pointX, y - pointY) * metresPerUnit;
    if (metres <= MAX_APPROACH_M) found.push({ step, x, y, end: share < 0.5 ? from : to, metres });
  }
  return found.sort((a, b) => a.metres - b.metres);
}

/**
 * The connected parts of the mesh that come near a point, nearest first: the nearest way may be a fenced-in scrap.
 * Each is its vertices, breadth first from where it comes nearest.
 */
export function* partsNear(mesh: Mesh, point: LatLng, metresPerUnit: number): Generator<number[]> {
  const { points, target, firstStep, nextStep } = mesh;
  const isReached = new Uint8Array(firstStep.length);
  let splits = 0;
  for (const { step, x, y, end } of footholds(mesh, point, metresPerUnit)) {
    if (isReached[end]) continue;
    const toEndM = lengthOf(x - points[2 * end]!, y - points[2 * end + 1]!) * metresPerUnit;
    const start = toEndM > SNAP_TO_VERTEX_M && splits++ < MAX_SPLITS ? mesh.split(step, x, y) : end;
    const part = [start];
    isReached[start] = 1;
    for (const vertex of part) {
      for (let out = firstStep[vertex]!; out !== NONE; out = nextStep[out]!) {
        if (!isReached[target[out]!]) part.push(target[out]!);
        isReached[target[out]!] = 1;
      }
    }
    yield part;
  }
}
