import { range } from 'es-toolkit/math';
import { LOOP_TOLERANCE, type LoopQuery } from '../../loops/loop';
import type { Pause } from '../pause';
import { firstDifferent, isLoop, type Circuit } from './circuit';
import type { Network } from './network';
import { createSearch } from './search';

const MAX_LOOPS = 3;
/** A variant works out those before it, so as to differ from them. After this many it forgets all but the first. */
const VARIANTS_REMEMBERED = 4;
/** Added to the cost of a metre that an earlier variant has offered. */
const OFFERED_COST = 10;
/** The length that a rider is told is measured again from rounded positions. */
const ROUNDING = 0.001;

/** Up to three different circuits for the variant, and the length of every loop that was come across. */
export async function chooseCircuits(network: Network, { distance, variant = 0 }: LoopQuery, pause: Pause) {
  const search = createSearch(network, distance, pause);
  const fits = (circuit: Circuit) =>
    isLoop(circuit) && Math.abs(circuit.lengthM / distance - 1) < LOOP_TOLERANCE - ROUNDING;
  const found = await search(0, []);
  const offered: Circuit[] = [];

  function offer(circuits: Circuit[], count: number) {
    const chosen = firstDifferent(network, circuits.filter(fits), count, offered);
    offered.push(...chosen);
    for (const pair of new Set(chosen.flatMap(({ links }) => links.map((link) => link >> 1)))) {
      for (const link of [2 * pair, 2 * pair + 1])
        network.cost[link]! += OFFERED_COST * network.lengthM[link]!;
    }
    return chosen;
  }
  const offerOthers = async (turn: number, count: number) =>
    offer([...(await search(turn, offered)), ...found], count);

  const lengthsM = found.filter(isLoop).map(({ lengthM }) => lengthM);
  const first = offer(found, MAX_LOOPS);
  if (first.length === 0) return { chosen: first, lengthsM };
  if (first.length < MAX_LOOPS) first.push(...(await offerOthers(0, MAX_LOOPS - first.length)));
  if (variant === 0) return { chosen: first, lengthsM };

  let chosen = first;
  for (const turn of range(variant - ((variant - 1) % VARIANTS_REMEMBERED), variant + 1)) {
    chosen = await offerOthers(turn, MAX_LOOPS);
  }
  return chosen.length > 0 ? { chosen, lengthsM } : { chosen: first, lengthsM, exhausted: true as const };
}
