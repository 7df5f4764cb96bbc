import { LOOP_TOLERANCE } from '@licol/domain/loops/loop';
import { clamp, sortBy } from 'es-toolkit';
import { lengthOf } from '../utils/segments';
import { faultOf, firstDifferent, measure, UNFIT, type Circuit } from './circuit';
import type { Link, Network } from './network';
import { RouteTree } from './routeTree';

const DIRECTIONS = 8;
/** In a larger network, such as a great city's, fewer loops are tried, so that the answer still comes in time. */
const FULL_EFFORT_LINKS = 100_000;
const LEAST_EFFORT = 1 / 3;
const FIRST_LEG = 0.3;
const KEPT_FOR_MENDING = 3;
/** For each round of mending, the share of a loop that stays as it is. */
const KEPT_SHARES = [0.5, 0.7];

/** The link that best joins the onward routes to the routes home. Each is judged at once from the trees' totals. */
function bestBridge(
  { junctions }: Network,
  opening: Circuit,
  onward: RouteTree,
  home: RouteTree,
  wantedM: number,
) {
  let best: Link | undefined;
  let leastFault = Infinity;
  let slackM = Infinity;
  for (const from of onward.reached) {
    for (const link of junctions[from]!.links) {
      const { id, to } = link;
      const lengthM = opening.lengthM + onward.lengthM[from]! + link.lengthM + home.lengthM[to]!;
      if (Math.abs(lengthM - wantedM) > slackM) continue;
      const turnsOnTheSpot = (id ^ 1) === onward.arrival[from] || id === home.arrival[to];
      if (turnsOnTheSpot) continue;
      const fault = faultOf(
        wantedM,
        lengthM,
        opening.repeatedM +
          onward.reusedM[from]! +
          opening.covers[id >> 1]! * link.lengthM +
          home.reusedM[to]!,
        opening.cost + onward.cost[from]! + link.cost + home.cost[to]!,
        opening.area + onward.area[from]! + link.area - home.area[to]!,
      );
      if (fault >= leastFault) continue;
      leastFault = fault;
      best = link;
      if (fault < UNFIT) slackM = LOOP_TOLERANCE * wantedM;
    }
  }
  return best;
}

const reversed = (network: Network, links: Link[]) => links.map(({ id }) => network.links[id ^ 1]!).reverse();

function firstPart(links: Link[], maxM: number): Link[] {
  let soFarM = 0;
  return links.filter((link) => (soFarM += link.lengthM) <= maxM);
}

/** In each direction, the straightest and most pleasant way out of about the right length. */
function openings({ junctions }: Network, home: RouteTree, wantedM: number, directions: number): Link[][] {
  const best = new Map<number, { junction: number; fault: number }>();
  for (const junction of home.reached.slice(1)) {
    const { x, y } = junctions[junction]!;
    const lengthM = home.lengthM[junction]!;
    const direction = Math.floor((Math.atan2(y, x) / (2 * Math.PI)) * directions);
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
  const onward = new RouteTree(network);
  home.grow(measure(network, []), Infinity);

  /** Finishes an opening by a cheapest route, then any one link, then the cheapest route home. */
  function finish(links: Link[]): Circuit[] {
    const opening = measure(network, links);
    // With no opening there is no bound, so as to learn what length would do where this one does not.
    onward.grow(opening, links.length > 0 ? (1 + LOOP_TOLERANCE) * wantedM - opening.lengthM : Infinity);
    onward.countReuse(opening);
    home.countReuse(opening);
    const bridge = bestBridge(network, opening, onward, home, wantedM);
    if (!bridge) return [];
    const back = reversed(network, home.routeTo(bridge.to));
    return [measure(network, [...links, ...onward.routeTo(bridge.from), bridge, ...back])];
  }

  const bestFirst = (circuits: Circuit[]) =>
    sortBy(circuits, [
      ({ lengthM, repeatedM, cost, area }) => faultOf(wantedM, lengthM, repeatedM, cost, area),
    ]);

  const effort = clamp(FULL_EFFORT_LINKS / network.links.length, LEAST_EFFORT, 1);
  let circuits = bestFirst(openings(network, home, wantedM, effort * DIRECTIONS).flatMap(finish));
  for (const share of KEPT_SHARES) {
    const mended = firstDifferent(circuits, effort * KEPT_FOR_MENDING).flatMap(({ links, lengthM }) =>
      [links, reversed(network, links)].flatMap((way) =>
        finish(firstPart(way, share * Math.min(lengthM, wantedM))),
      ),
    );
    circuits = bestFirst([...circuits, ...mended]);
  }
  return circuits;
}
