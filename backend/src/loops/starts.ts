import type { LatLng } from '@licol/domain/common/geo';
import { worldX, worldY } from '@licol/domain/common/mercator';
import { MAX_APPROACH_M } from '@licol/domain/loops/loop';
import FlatQueue from 'flatqueue';
import { lengthOf, nearestShare } from '../utils/segments';
import { WORLD_UNITS } from '../utils/shapes';
import { MAX_SPLITS, NONE, type Mesh } from './mesh';

const SNAP_TO_VERTEX_M = 40;

/**
 * The connected parts of the mesh that come near a point, nearest first, since the nearest way may be a fenced-in scrap.
 * Each is its vertices, breadth first from where it comes nearest.
 */
export function* partsNear(mesh: Mesh, { lat, lng }: LatLng, metresPerUnit: number): Generator<number[]> {
  const { points, target, firstStep, nextStep } = mesh;
  const pointX = worldX(lng) * WORLD_UNITS;
  const pointY = worldY(lat) * WORLD_UNITS;

  const nearby = new FlatQueue<{ step: number; x: number; y: number; end: number }>();
  for (let step = 0; step < mesh.stepCount; step += 2) {
    const from = target[step ^ 1]!;
    const to = target[step]!;
    const stepX = points[2 * to]! - points[2 * from]!;
    const stepY = points[2 * to + 1]! - points[2 * from + 1]!;
    const share = nearestShare(pointX - points[2 * from]!, pointY - points[2 * from + 1]!, stepX, stepY);
    const x = Math.round(points[2 * from]! + share * stepX);
    const y = Math.round(points[2 * from + 1]! + share * stepY);
    const metres = lengthOf(x - pointX, y - pointY) * metresPerUnit;
    if (metres <= MAX_APPROACH_M) nearby.push({ step, x, y, end: share < 0.5 ? from : to }, metres);
  }

  const isReached = new Uint8Array(firstStep.length);
  for (let parts = 0; parts < MAX_SPLITS && nearby.length > 0;) {
    const { step, x, y, end } = nearby.pop()!;
    if (isReached[end]) continue;
    const toEndM = lengthOf(x - points[2 * end]!, y - points[2 * end + 1]!) * metresPerUnit;
    const start = toEndM <= SNAP_TO_VERTEX_M ? end : mesh.split(step, x, y);
    const part = [start];
    isReached[start] = 1;
    for (const vertex of part) {
      for (let out = firstStep[vertex]!; out !== NONE; out = nextStep[out]!) {
        if (!isReached[target[out]!]) part.push(target[out]!);
        isReached[target[out]!] = 1;
      }
    }
    parts++;
    yield part;
  }
}
