import type { LoopMode } from '@licol/domain/loops/loop';
import { blocks, wayCost } from '@licol/domain/loops/wayCost';
import { sumBy } from 'es-toolkit';
import type { Way } from '../models/ways';

export const NONE = -1;
/** How many times `split` may be called. */
export const MAX_SPLITS = 16;

/**
 * Every straight piece of way that a loop may use, joined where ways share a vertex.
 * A piece is two steps, one each way, so `step ^ 1` is the way back.
 */
export class Mesh {
  /** By vertex: x and y on the grid of stored shapes. */
  readonly points: Int32Array;
  readonly firstStep: Int32Array;
  readonly isOnBusyRoad: Uint8Array;
  /** By step: the vertex it reaches, and the next step that leaves the same vertex. */
  readonly target: Int32Array;
  readonly nextStep: Int32Array;
  stepCount = 0;

  private vertexCount = 0;
  private readonly wayOfPiece: Int32Array;
  private readonly costs: (number | null)[];
  /** Vertices by position. A Map needs a key of more than 32 bits, which makes it several times slower. */
  private readonly slots: Int32Array;

  constructor(
    private readonly ways: Way[],
    mode: LoopMode,
  ) {
    const capacity = sumBy(ways, (way) => way.line.length / 2) + 2 * MAX_SPLITS;
    this.points = new Int32Array(2 * capacity);
    this.firstStep = new Int32Array(capacity).fill(NONE);
    this.isOnBusyRoad = new Uint8Array(capacity);
    this.target = new Int32Array(2 * capacity);
    this.nextStep = new Int32Array(2 * capacity);
    this.wayOfPiece = new Int32Array(capacity);
    this.slots = new Int32Array(2 ** Math.ceil(Math.log2(1.5 * capacity))).fill(NONE);
    this.costs = ways.map((way) => wayCost(way, mode));
    ways.forEach((way, index) => this.addWay(way, index, mode));
  }

  wayOf(step: number): Way {
    return this.ways[this.wayOfPiece[step >> 1]!]!;
  }

  costOf(step: number): number {
    return this.costs[this.wayOfPiece[step >> 1]!]!;
  }

  /** Puts a new vertex within a piece, and returns it. */
  split(step: number, x: number, y: number): number {
    const middle = this.vertexAt(x, y);
    for (const half of [step, step ^ 1]) {
      const end = this.target[half ^ 1]!;
      if (this.firstStep[end] === half) this.firstStep[end] = this.nextStep[half]!;
      for (let other = this.firstStep[end]!; other !== NONE; other = this.nextStep[other]!) {
        if (this.nextStep[other] === half) this.nextStep[other] = this.nextStep[half]!;
      }
      this.join(middle, end, this.wayOfPiece[step >> 1]!);
    }
    return middle;
  }

  private addWay({ line, facts, obstacles }: Way, index: number, mode: LoopMode) {
    const isOpen = this.costs[index] !== null;
    const isBusy = facts.kind === 'busy_road';
    if (!isOpen && !isBusy) return;
    const closed = obstacles.filter((obstacle) => blocks(obstacle, mode)).map(({ vertex }) => vertex);
    let previous = NONE;
    for (let at = 0; at < line.length / 2; at++) {
      const vertex = closed.includes(at) ? NONE : this.vertexAt(line[2 * at]!, line[2 * at + 1]!);
      if (vertex !== NONE && isBusy) this.isOnBusyRoad[vertex] = 1;
      if (vertex !== NONE && previous !== NONE && isOpen) this.join(vertex, previous, index);
      previous = vertex;
    }
  }

  private vertexAt(x: number, y: number): number {
    const { slots, points } = this;
    const mask = slots.length - 1;
    let slot = (Math.imul(x, 0x9e3779b1) ^ Math.imul(y, 0x85ebca6b)) >>> Math.clz32(mask);
    for (; slots[slot] !== NONE; slot = (slot + 1) & mask) {
      const vertex = slots[slot]!;
      if (points[2 * vertex] === x && points[2 * vertex + 1] === y) return vertex;
    }
    points[2 * this.vertexCount] = x;
    points[2 * this.vertexCount + 1] = y;
    return (slots[slot] = this.vertexCount++);
  }

  private join(from: number, to: number, way: number) {
    if (from === to) return;
    // Two ways drawn over each other must not pass for a way out and another way back.
    for (let step = this.firstStep[from]!; step !== NONE; step = this.nextStep[step]!) {
      if (this.target[step] === to) return;
    }
    this.wayOfPiece[this.stepCount >> 1] = way;
    this.addStep(from, to);
    this.addStep(to, from);
  }

  private addStep(from: number, to: number) {
    this.target[this.stepCount] = to;
    this.nextStep[this.stepCount] = this.firstStep[from]!;
    this.firstStep[from] = this.stepCount++;
  }
}
