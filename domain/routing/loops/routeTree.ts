import FlatQueue from 'flatqueue';
import { NONE } from '../graph';
import { SLICE, type Pause } from '../pause';
import { CURL_COST, type Circuit } from './circuit';
import type { Network } from './network';

/** Added to the cost of a metre that the loop has already covered. */
const REUSE_COST = 9;

/** The cheapest route from one junction to every other (Dijkstra). Each array is by junction. */
export class RouteTree {
  readonly arrival: Int32Array;
  readonly lengthM: Float64Array;
  readonly cost: Float64Array;
  readonly area: Float64Array;
  /** How much of the route the loop has already covered. */
  readonly reusedM: Float64Array;
  readonly isReached: Uint8Array;
  /** The junctions reached, from the root on. */
  readonly reached: number[] = [];

  private readonly effort: Float64Array;
  private readonly queue: FlatQueue;

  constructor(
    private readonly network: Network,
    private readonly pause: Pause,
    /** Its routes are ridden towards the root, so each link costs what its way back does. */
    private readonly isHomeward = false,
  ) {
    const { length } = network.x;
    this.arrival = new Int32Array(length);
    this.lengthM = new Float64Array(length);
    this.cost = new Float64Array(length);
    this.area = new Float64Array(length);
    this.reusedM = new Float64Array(length);
    this.isReached = new Uint8Array(length);
    this.effort = new Float64Array(length);
    this.queue = new FlatQueue(network.to.length + 1);
  }

  /** Goes on from the end of some links, without turning on the spot, while `goal` is within `maxM` in all. */
  async grow(after: number[], kept: Circuit, goal: number, maxM: number) {
    const { to, firstLink, nextLink } = this.network;
    const last = after.at(-1) ?? NONE;
    const root = to[last] ?? 0;
    const isDeadEnd = nextLink[firstLink[root]!] === NONE;
    this.effort.fill(Infinity);
    this.isReached.fill(0);
    this.reached.length = 0;
    this.effort[root] = this.lengthM[root] = this.cost[root] = this.area[root] = this.reusedM[root] = 0;
    this.arrival[root] = isDeadEnd ? NONE : last;
    this.queue.push(root, 0);
    while (this.queue.length > 0) {
      this.advance(kept, goal, maxM);
      await this.pause();
    }
  }

  private advance({ covers, passes }: Circuit, goal: number, maxM: number) {
    const { arrival, lengthM, cost, area, reusedM, isReached, effort, queue, reached } = this;
    const { x, y, firstLink, nextLink, to, lengthM: linkM, cost: linkCost, area: linkArea } = this.network;
    const flip = Number(this.isHomeward);
    const goalX = x[goal]!;
    const goalY = y[goal]!;
    for (let turn = 0; turn < SLICE && queue.length > 0; turn++) {
      const here = queue.pop()!;
      if (isReached[here]) continue;
      const came = arrival[here]!;
      const back = came ^ 1;
      if (reached.push(here) > 1) {
        const before = to[back]!;
        cost[here] =
          cost[before]! + linkCost[came ^ flip]! + (passes[here] && !covers[came >> 1] ? CURL_COST : 0);
        area[here] = area[before]! + linkArea[came]!;
        reusedM[here] = covers[came >> 1] ? reusedM[before]! + linkM[came]! : reusedM[before]!;
      }
      isReached[here] = 1;
      const soFar = effort[here]!;
      for (let link = firstLink[here]!; link >= 0; link = nextLink[link]!) {
        const next = to[link]!;
        if (isReached[next] || link === back) continue;
        const total = soFar + linkCost[link ^ flip]! + (covers[link >> 1] ? linkM[link]! * REUSE_COST : 0);
        if (total >= effort[next]!) continue;
        const farM = lengthM[here]! + linkM[link]!;
        const leftM = maxM - farM;
        const east = x[next]! - goalX;
        const south = y[next]! - goalY;
        if (leftM < 0 || east * east + south * south > leftM * leftM) continue;
        effort[next] = total;
        arrival[next] = link;
        lengthM[next] = farM;
        queue.push(next, total);
      }
    }
  }

  routeTo(junction: number): number[] {
    const { arrival, network, reached } = this;
    const route = [];
    for (let here = junction; here !== reached[0]; here = network.to[arrival[here]! ^ 1]!) {
      route.push(arrival[here]!);
    }
    return route.reverse();
  }
}
