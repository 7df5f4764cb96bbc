import { sumBy } from 'es-toolkit';
import type { Way } from '../models/ways';

/** Numbers the vertices of some ways, so that those at one position get one number. Ways meet there. */
export function numberVertices(ways: Way[]) {
  const capacity = sumBy(ways, ({ line }) => line.length / 2);
  const xs = new Int32Array(capacity);
  const ys = new Int32Array(capacity);
  const isShared = new Uint8Array(capacity);
  const isOnBusyRoad = new Uint8Array(capacity);
  const numbers = new Int32Array(capacity);
  // A Map needs a key of more than 32 bits, which makes it several times slower.
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(1.5 * capacity + 2))).fill(-1);
  const mask = slots.length - 1;
  let count = 0;
  let numbered = 0;

  function numberAt(x: number, y: number): number {
    let slot = (Math.imul(x, 0x9e3779b1) ^ Math.imul(y, 0x85ebca6b)) >>> Math.clz32(mask);
    for (; slots[slot]! >= 0; slot = (slot + 1) & mask) {
      const known = slots[slot]!;
      if (xs[known] !== x || ys[known] !== y) continue;
      isShared[known] = 1;
      return known;
    }
    xs[count] = x;
    ys[count] = y;
    return (slots[slot] = count++);
  }

  const byWay = ways.map(({ line, facts }) => {
    const first = numbered;
    for (let at = 0; at < line.length; at += 2) {
      const vertex = (numbers[numbered++] = numberAt(line[at]!, line[at + 1]!));
      if (facts.kind === 'busy_road') isOnBusyRoad[vertex] = 1;
    }
    return numbers.subarray(first, numbered);
  });
  return { byWay, count, xs, ys, isShared, isOnBusyRoad };
}
