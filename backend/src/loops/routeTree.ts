import FlatQueue from 'flatqueue';
import { lengthOf } from '../utils/segments';
import type { Circuit } from './circuit';
import { NONE } from './mesh';
import type { Link, Network } from './network';

/** Added to the cost of a metre that the loop has already covered. */
const REUSE_COST = 8;

/** The cheapest route from one junction to every other (Dijkstra). Each array is by junction. */
export class RouteTree {
  readonly arrival: Int32Array;
  readonly lengthM: Float64Array;
  readonly cost: Float64Array;
  readonly area: Float64Array;
  readonly reusedM: Float64Array;
  /** The junctions reached, each after the one it is reached from. */
  readonly reached: number[] = [];

  private readonly effort: Float64Array;
  private readonly queue: FlatQueue;

  constructor(private readonly network: Network) {
    const { length } = network.junctions;
    this.arrival = new Int32Array(length);
    this.lengthM = new Float64Array(length);
    this.cost = new Float64Array(length);
    this.area = new Float64Array(length);
    this.reusedM = new Float64Array(length);
    this.effort = new Float64Array(length);
    this.queue = new FlatQueue(network.links.length + 1);
  }

  /** Goes on from the end of an opening, without turning on the spot, while the start is within `maxM` in all. */
  grow({ links: opening, covers }: Circuit, maxM: number) {
    const last = opening.at(-1);
    const { arrival, lengthM, cost, area, effort, queue, reached } = this;
    const root = last?.to ?? 0;
    effort.fill(Infinity);
    effort[root] = lengthM[root] = cost[root] = area[root] = reached.length = 0;
    arrival[root] = last?.id ?? NONE;
    queue.push(root, 0);
    while (queue.length > 0) {
      const soFar = queue.peekValue()!;
      const here = queue.pop()!;
      if (soFar > effort[here]!) continue;
      const { x, y, links } = this.network.junctions[here]!;
      if (lengthM[here]! + lengthOf(x, y) > maxM) continue;
      reached.push(here);
      for (const link of links) {
        const total = soFar + link.cost + covers[link.id >> 1]! * link.lengthM * REUSE_COST;
        if (total >= effort[link.to]! || (link.id ^ 1) === arrival[here]) continue;
        effort[link.to] = total;
        arrival[link.to] = link.id;
        lengthM[link.to] = lengthM[here]! + link.lengthM;
        cost[link.to] = cost[here]! + link.cost;
        area[link.to] = area[here]! + link.area;
        queue.push(link.to, total);
      }
    }
  }

  /** Fills `reusedM`: how much of each route an opening has already covered. */
  countReuse({ covers }: Circuit) {
    const { arrival, reusedM, reached } = this;
    reusedM.fill(0);
    for (let index = 1; index < reached.length; index++) {
      const link = this.network.links[arrival[reached[index]!]!]!;
      reusedM[link.to] = reusedM[link.from]! + covers[link.id >> 1]! * link.lengthM;
    }
  }

  routeTo(junction: number): Link[] {
    const route: Link[] = [];
    for (let here = junction; here !== this.reached[0]; here = route.at(-1)!.from) {
      route.push(this.network.links[this.arrival[here]!]!);
    }
    return route.reverse();
  }
}
