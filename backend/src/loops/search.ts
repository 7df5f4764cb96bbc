import { sortBy } from 'es-toolkit';
import { lengthOf } from '../utils/segments';
import { faultOf, firstDifferent, measure, type Circuit } from './circuit';
import type { Link, Network } from './network';
import { RouteTree } from './routeTree';

const DIRECTIONS = 12;
const FIRST_LEG = 0.3;
const KEPT_FOR_MENDING = 4;
/** For each round of mending, the share of a loop that stays as it is. */
const KEPT_SHARES = [0.5, 0.7];
/** Longer loops are no use, except to tell what length would do. */
const LONGEST = 1.25;

/** Finishes an opening the best way there is: by a cheapest route, then any one link, then the cheapest route home. */
function createFinisher(network: Network, home: RouteTree, wantedM: number) {
  const onward = new RouteTree(network);
  const isUsed = new Uint8Array(network.links.length / 2);

  return (links: Link[]): Circuit[] => {
    const opening = measure(links);
    isUsed.fill(0);
    for (const pair of opening.covered) isUsed[pair] = 1;
    onward.grow(links.at(-1), isUsed, links.length > 0 ? LONGEST * wantedM - opening.lengthM : Infinity);
    onward.countReuse(isUsed);
    home.countReuse(isUsed);

    let best: Link | undefined;
    let leastFault = Infinity;
    for (const from of onward.reached) {
      for (const link of network.junctions[from]!.links) {
        const { id, to } = link;
        const turnsOnTheSpot = (id ^ 1) === onward.arrival[from] || id === home.arrival[to];
        if (turnsOnTheSpot) continue;
        const fault = faultOf(
          wantedM,
          opening.lengthM + onward.lengthM[from]! + link.lengthM + home.lengthM[to]!,
          opening.repeatedM + onward.reusedM[from]! + isUsed[id >> 1]! * link.lengthM + home.reusedM[to]!,
          opening.cost + onward.cost[from]! + link.cost + home.cost[to]!,
          opening.area + onward.area[from]! + link.area - home.area[to]!,
        );
        if (fault >= leastFault) continue;
        leastFault = fault;
        best = link;
      }
    }
    if (!best) return [];
    return [
      measure([...links, ...onward.routeTo(best.from), best, ...reversed(network, home.routeTo(best.to))]),
    ];
  };
}

const reversed = (network: Network, links: Link[]) => links.map(({ id }) => network.links[id ^ 1]!).reverse();

function firstPart(links: Link[], maxM: number): Link[] {
  let soFarM = 0;
  return links.filter((link) => (soFarM += link.lengthM) <= maxM);
}

/** In each direction, the straightest and most pleasant way out of about the right length. */
function openings({ junctions }: Network, home: RouteTree, wantedM: number): Link[][] {
  const best = new Map<number, { junction: number; fault: number }>();
  for (const junction of home.reached.slice(1)) {
    const { x, y } = junctions[junction]!;
    const lengthM = home.lengthM[junction]!;
    const direction = Math.floor((Math.atan2(y, x) / (2 * Math.PI)) * DIRECTIONS);
    const fault =
      2 * Math.abs(lengthM / (FIRST_LEG * wantedM) - 1) +
      (0.3 * home.cost[junction]! - lengthOf(x, y)) / lengthM;
    if (fault < (best.get(direction)?.fault ?? Infinity)) best.set(direction, { junction, fault });
  }
  return [[], ...[...best.values()].map(({ junction }) => home.routeTo(junction))];
}

/** Circuits from the start and back, best first. */
export function searchCircuits(network: Network, wantedM: number): Circuit[] {
  const home = new RouteTree(network);
  home.grow(undefined, new Uint8Array(network.links.length / 2));
  const finish = createFinisher(network, home, wantedM);
  const bestFirst = (circuits: Circuit[]) =>
    sortBy(circuits, [
      ({ lengthM, repeatedM, cost, area }) => faultOf(wantedM, lengthM, repeatedM, cost, area),
    ]);

  let circuits = bestFirst(openings(network, home, wantedM).flatMap(finish));
  for (const share of KEPT_SHARES) {
    const mended = firstDifferent(circuits, KEPT_FOR_MENDING).flatMap(({ links, lengthM }) =>
      [links, reversed(network, links)].flatMap((way) =>
        finish(firstPart(way, share * Math.min(lengthM, wantedM))),
      ),
    );
    circuits = bestFirst([...circuits, ...mended]);
  }
  return circuits;
}
