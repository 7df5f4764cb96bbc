import { clamp } from 'es-toolkit/math';
import { lengthOf } from '../../common/grid';
import { NONE } from '../graph';
import type { Pause } from '../pause';
import { firstDifferent, loopPenalty, measure, type Circuit } from './circuit';
import { createJoiner } from './joiner';
import { reversed, type Network } from './network';
import { RouteTree } from './routeTree';

const DIRECTIONS = 8;
/** In a larger network, such as a great city's, fewer loops are tried, so that the answer still comes in time. */
const FULL_EFFORT_LINKS = 40_000;
const LEAST_EFFORT = 1 / 3;
/** The share of the length that an opening takes, for one variant after another. */
const OPENING_SHARES = [0.3, 0.4, 0.22, 0.35, 0.26];
/** Each round takes so many of the best loops, and lays these parts of their length afresh. */
const MENDING: { loops: number; parts: [from: number, to: number][] }[] = [
  {
    loops: 4,
    parts: [
      [0, 0.5],
      [0.25, 0.75],
    ],
  },
  {
    loops: 2,
    parts: [
      [0.5, 1],
      [0.1, 0.4],
      [0.6, 0.9],
    ],
  },
  {
    loops: 1,
    parts: [
      [0, 0.3],
      [0.35, 0.65],
      [0.7, 1],
    ],
  },
];
const GOLDEN_RATIO = 0.618;

export function createSearch(network: Network, wantedM: number, pause: Pause) {
  const join = createJoiner(network, wantedM, pause);
  const tree = new RouteTree(network, pause);
  const effort = clamp(FULL_EFFORT_LINKS / network.to.length, LEAST_EFFORT, 1);
  const penaltyOf = ({ lengthM, repeatedM, cost, area }: Circuit) =>
    loopPenalty(wantedM, lengthM, repeatedM, cost, area);

  /** The way to `via`, and from there the straightest and most pleasant way on in each direction. */
  async function findOpenings(variant: number) {
    await tree.grow([], measure(network, []), 0, Infinity);
    const toVia = measure(network, tree.routeTo(network.via));
    if (network.via !== 0) await tree.grow(toVia.links, toVia, 0, wantedM - toVia.lengthM);
    const openingM =
      OPENING_SHARES[variant % OPENING_SHARES.length]! * Math.max(wantedM - 2 * toVia.lengthM, wantedM / 5);
    const turn = (variant * GOLDEN_RATIO) % 1;
    const directions = Math.round(effort * DIRECTIONS);
    const best = new Map<number, { junction: number; penalty: number }>();
    for (const junction of tree.reached.slice(1)) {
      const east = network.x[junction]! - network.x[network.via]!;
      const south = network.y[junction]! - network.y[network.via]!;
      const lengthM = tree.lengthM[junction]!;
      if (lengthM > 2 * openingM) continue;
      const direction =
        Math.floor((Math.atan2(south, east) / (2 * Math.PI) + 1) * directions + turn) % directions;
      const penalty =
        2 * Math.abs(lengthM / openingM - 1) + (0.5 * tree.cost[junction]! - lengthOf(east, south)) / lengthM;
      if (penalty < (best.get(direction)?.penalty ?? Infinity)) best.set(direction, { junction, penalty });
    }
    const routes = [...best.values()].map(({ junction }) => tree.routeTo(junction));
    // Where junctions are few, a way out may be too long for any of those to take it.
    for (let link = network.firstLink[network.via]!; link !== NONE; link = network.nextLink[link]!) {
      const isTaken = (link ^ 1) === toVia.links.at(-1) || routes.some(([first]) => first === link);
      if (!isTaken && network.lengthM[link]! > openingM / 4) routes.push([link]);
    }
    return { toVia: toVia.links, onward: routes.map((route) => [...toVia.links, ...route]) };
  }

  /** The links that fit in a length, or else up to `via` if it lies before `viaBeforeM`. */
  function firstPart(links: number[], maxM: number, viaBeforeM: number) {
    let count = 0;
    let soFarM = 0;
    links.forEach((link, index) => {
      soFarM += network.lengthM[link]!;
      const isVia = network.via !== 0 && network.to[link] === network.via;
      if (soFarM <= (isVia ? viaBeforeM : maxM)) count = index + 1;
    });
    return links.slice(0, count);
  }

  function mend({ links, lengthM }: Circuit, from: number, to: number) {
    const scaleM = Math.min(lengthM, wantedM);
    const middleM = ((from + to) / 2) * lengthM;
    return join(
      firstPart(links, from * scaleM, middleM + 1),
      firstPart(reversed(links), (1 - to) * scaleM, lengthM - middleM),
    );
  }

  /** Circuits through the start and `via`, best first. Those that are like an `offered` one are not worked on. */
  return async function search(variant: number, offered: Circuit[]): Promise<Circuit[]> {
    const circuits: Circuit[] = [];
    const keep = (circuit: Circuit | null) => circuit && circuits.push(circuit);
    const bestFirst = () => circuits.sort((a, b) => penaltyOf(a) - penaltyOf(b));

    const { toVia, onward } = await findOpenings(variant);
    // This one has no bound, so as to learn what length would do where the wanted one does not.
    keep(await join(toVia, [], Infinity));
    for (const opening of onward) {
      if (network.to[opening.at(-1)!] === 0) keep(measure(network, opening));
      keep(await join(opening, []));
    }

    for (const { loops, parts } of MENDING) {
      for (let circuit of firstDifferent(network, bestFirst(), Math.ceil(effort * loops), offered)) {
        for (const [from, to] of parts) {
          const mended = await mend(circuit, from, to);
          keep(mended);
          if (mended && penaltyOf(mended) < penaltyOf(circuit)) circuit = mended;
        }
      }
    }
    return bestFirst();
  };
}
