import { lengthOf } from '../utils/segments';
import { NONE, type Mesh } from './mesh';

/** Meeting a busy road costs as much as this many metres of track. */
const BUSY_ROAD_COST = 200;

/** Metres east and south of the start. */
export interface Junction {
  x: number;
  y: number;
  links: Link[];
}

/** From one junction to the next. Links come in pairs, so `id ^ 1` is the way back and `id >> 1` names both. */
export interface Link {
  id: number;
  from: number;
  to: number;
  lengthM: number;
  cost: number;
  /** Signed, and swept as seen from the start. Round a loop it adds up to the area within. */
  area: number;
  firstStep: number;
}

/** Junction 0 is the start. */
export interface Network {
  junctions: Junction[];
  links: Link[];
  stepsOf(link: Link): number[];
}

/** By vertex, how many ways leave it once dead ends are cut off. */
function countExits({ firstStep, nextStep, target }: Mesh, part: number[]) {
  const exits = new Uint8Array(firstStep.length).fill(1);
  for (let index = part.length - 1; index > 0; index--) {
    const vertex = part[index]!;
    let count = 0;
    for (let step = firstStep[vertex]!; step !== NONE; step = nextStep[step]!) {
      if (exits[target[step]!]) count++;
    }
    exits[vertex] = count > 1 ? count : 0;
  }
  return exits;
}

/** Reduces a part of the mesh to the places where there is a choice, which are about one vertex in thirty. */
export function buildNetwork(mesh: Mesh, part: number[], metresPerUnit: number): Network {
  const { points, firstStep, nextStep, target, isOnBusyRoad } = mesh;
  const start = part[0]!;
  const exits = countExits(mesh, part);
  const xOf = (vertex: number) => (points[2 * vertex]! - points[2 * start]!) * metresPerUnit;
  const yOf = (vertex: number) => (points[2 * vertex + 1]! - points[2 * start + 1]!) * metresPerUnit;

  /** The only way on, or NONE at a junction. */
  function stepAfter(step: number) {
    if (exits[target[step]!] !== 2) return NONE;
    let next = firstStep[target[step]!]!;
    while (next === (step ^ 1) || !exits[target[next]!]) next = nextStep[next]!;
    return next;
  }

  const vertices = part.filter((vertex) => vertex === start || exits[vertex]! > 2);
  const junctionAt = new Map(vertices.map((vertex, index) => [vertex, index]));
  const junctions = vertices.map((vertex): Junction => ({ x: xOf(vertex), y: yOf(vertex), links: [] }));
  const links: Link[] = [];
  const isLinked = new Uint8Array(mesh.stepCount);

  function add(from: number, to: number, lengthM: number, cost: number, area: number, step: number) {
    const link = { id: links.length, from, to, lengthM, cost, area, firstStep: step };
    links.push(link);
    junctions[from]!.links.push(link);
    isLinked[step] = 1;
  }

  function follow(from: number, first: number) {
    let [lengthM, cost, area, last] = [0, 0, 0, first];
    for (let step = first; step !== NONE; step = stepAfter(step)) {
      const here = target[step ^ 1]!;
      const there = target[step]!;
      const stepM = lengthOf(xOf(there) - xOf(here), yOf(there) - yOf(here));
      lengthM += stepM;
      cost +=
        stepM * mesh.costOf(step) + (isOnBusyRoad[here] === isOnBusyRoad[there] ? 0 : BUSY_ROAD_COST / 2);
      area += (xOf(here) * yOf(there) - xOf(there) * yOf(here)) / 2;
      last = step;
    }
    const to = junctionAt.get(target[last]!)!;
    add(from, to, lengthM, cost, area, first);
    add(to, from, lengthM, cost, -area, last ^ 1);
  }

  vertices.forEach((vertex, junction) => {
    for (let step = firstStep[vertex]!; step !== NONE; step = nextStep[step]!) {
      if (exits[target[step]!] && !isLinked[step]) follow(junction, step);
    }
  });

  function stepsOf(link: Link) {
    const steps = [];
    for (let step = link.firstStep; step !== NONE; step = stepAfter(step)) steps.push(step);
    return steps;
  }

  return { junctions, links, stepsOf };
}
