import { LOOP_TOLERANCE } from '../../loops/loop';
import { inSlices, type Pause } from '../pause';
import { CURL_COST, loopPenalty, measure, UNFIT, type Circuit } from './circuit';
import { reversed, type Network } from './network';
import { RouteTree } from './routeTree';

/** Returns a function that makes the best loop out of two routes from the start, by joining their far ends. */
export function createJoiner(network: Network, wantedM: number, pause: Pause) {
  const { firstLink, nextLink, to, lengthM: linkM, cost: linkCost, area: linkArea } = network;
  const out = new RouteTree(network, pause);
  const back = new RouteTree(network, pause, true);
  const visits = new Int32Array(firstLink.length);
  let visit = 0;

  /** Where the routes to the two ends of a link run together or into each other, which their trees cannot know. */
  function overlapOf({ covers, passes }: Circuit, link: number) {
    visit++;
    for (let here = to[link ^ 1]!; here !== out.reached[0]; here = to[out.arrival[here]! ^ 1]!) {
      visits[here] = visit;
    }
    const overlap = { repeatedM: 0, cost: 0 };
    for (
      let here = to[link]!, isApart = true;
      here !== back.reached[0];
      here = to[back.arrival[here]! ^ 1]!
    ) {
      const came = back.arrival[here]!;
      const meets = visits[here] === visit;
      if (meets && isApart && !passes[here]) overlap.cost += CURL_COST;
      isApart = !meets || came !== out.arrival[here];
      if (!isApart && !covers[came >> 1]) overlap.repeatedM += linkM[came]!;
    }
    return overlap;
  }

  let best: number | undefined;
  let leastPenalty = Infinity;

  /** Weighs each link as the bridge between the trees. Most are judged at once from the trees' totals. */
  function weighBridges(kept: Circuit, first: number, end: number) {
    const { reached, arrival, lengthM: outM } = out;
    const { isReached, arrival: backArrival, lengthM: backM } = back;
    const slackM = LOOP_TOLERANCE * wantedM;
    for (let at = first; at < end; at++) {
      const from = reached[at]!;
      const came = arrival[from]!;
      const soFarM = kept.lengthM + outM[from]!;
      for (let link = firstLink[from]!; link >= 0; link = nextLink[link]!) {
        const next = to[link]!;
        if (!isReached[next] || (link ^ 1) === came || link === backArrival[next]) continue;
        const lengthM = soFarM + linkM[link]! + backM[next]!;
        if (leastPenalty < UNFIT && (lengthM > wantedM + slackM || lengthM < wantedM - slackM)) continue;
        const cost = kept.cost + out.cost[from]! + linkCost[link]! + back.cost[next]!;
        if (cost >= leastPenalty * lengthM) continue;
        const area = kept.area + out.area[from]! + linkArea[link]! - back.area[next]!;
        const repeatedM =
          kept.repeatedM + out.reusedM[from]! + kept.covers[link >> 1]! * linkM[link]! + back.reusedM[next]!;
        if (loopPenalty(wantedM, lengthM, repeatedM, cost, area) >= leastPenalty) continue;
        const more = overlapOf(kept, link);
        const penalty = loopPenalty(wantedM, lengthM, repeatedM + more.repeatedM, cost + more.cost, area);
        if (penalty >= leastPenalty) continue;
        leastPenalty = penalty;
        best = link;
      }
    }
  }

  /** The loop is `head`, a cheapest route, any one link, another cheapest route, then `tail` backwards. */
  return async function join(head: number[], tail: number[], maxM = (1 + LOOP_TOLERANCE) * wantedM) {
    const ending = reversed(tail);
    const kept = measure(network, [...head, ...ending]);
    const endOf = (links: number[]) => to[links.at(-1)!] ?? 0;
    await out.grow(head, kept, endOf(tail), maxM - kept.lengthM);
    await back.grow(tail, kept, endOf(head), maxM - kept.lengthM);
    best = undefined;
    leastPenalty = Infinity;
    await inSlices(out.reached.length, pause, (first, end) => weighBridges(kept, first, end));
    if (best === undefined) return null;
    const middle = [...out.routeTo(to[best ^ 1]!), best, ...reversed(back.routeTo(to[best]!))];
    return measure(network, [...head, ...middle, ...ending]);
  };
}
