import { boxAround, worldSideM } from '@licol/domain/common/mercator';
import {
  LOOP_TOLERANCE,
  MAX_APPROACH_M,
  MAX_LOOP_M,
  MIN_LOOP_M,
  type LoopAnswer,
  type LoopQuery,
} from '@licol/domain/loops/loop';
import { minBy } from 'es-toolkit';
import type { Way } from '../models/ways';
import { WORLD_UNITS } from '../utils/shapes';
import { firstDifferent, isLoop } from './circuit';
import { describeLoop } from './describeLoop';
import { Mesh } from './mesh';
import { buildNetwork } from './network';
import { searchCircuits } from './search';
import { partsNear } from './starts';

const MAX_LOOPS = 3;

/** A circle of the wanted length reaches 0.32 of it from its start, and ways never run that straight. */
export const searchBox = (query: LoopQuery) => boxAround(query, MAX_APPROACH_M + 0.27 * query.distance);

export function findLoops(ways: Way[], query: LoopQuery): LoopAnswer {
  const mesh = new Mesh(ways, query.mode);
  const metresPerUnit = worldSideM(query.lat) / WORLD_UNITS;
  const errorOf = (lengthM: number) => Math.abs(lengthM / query.distance - 1);
  const otherLengths: number[] = [];
  let reason: LoopAnswer['reason'] = 'no_way_nearby';

  for (const part of partsNear(mesh, query, metresPerUnit)) {
    const network = buildNetwork(mesh, part, metresPerUnit);
    const circuits = searchCircuits(network, query.distance).filter(isLoop);
    const loops = firstDifferent(circuits, MAX_LOOPS).map(({ links }) =>
      describeLoop(mesh, links.flatMap(network.stepsOf), query),
    );
    const items = loops.filter((loop) => errorOf(loop.distanceM) <= LOOP_TOLERANCE);
    if (items.length > 0) return { items, nextCursor: null, reason: null, closestM: null };
    otherLengths.push(...loops.map((loop) => loop.distanceM));
    reason = 'no_such_length';
  }
  const askable = otherLengths.filter((lengthM) => lengthM >= MIN_LOOP_M && lengthM <= MAX_LOOP_M);
  return { items: [], nextCursor: null, reason, closestM: minBy(askable, errorOf) ?? null };
}
