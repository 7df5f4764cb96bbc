import { minBy } from 'es-toolkit/array';
import type { LoopMode } from '../loops/loop';
import { distanceAtWalkM, timeAtWalkS } from '../loops/pace';

const KILOMETRES = [2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40];
const MINUTES = [30, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360];

export interface LoopWish {
  distance: number;
  mode: LoopMode;
  /** The rider thinks in time at a walk, not in length. */
  byTime: boolean;
}

export const FIRST_WISH: LoopWish = { distance: 6000, mode: 'horse', byTime: false };

const distancesFor = ({ mode, byTime }: LoopWish) =>
  byTime ? MINUTES.map((minutes) => distanceAtWalkM(minutes, mode)) : KILOMETRES.map((km) => km * 1000);

export const stepsFrom = (wish: LoopWish) => ({
  shorter: distancesFor(wish).findLast((distance) => distance < wish.distance),
  longer: distancesFor(wish).find((distance) => distance > wish.distance),
});

/** Keeps the time or the length, whichever the rider thinks in, as near as a round figure allows. */
export function changeWish(wish: LoopWish, changes: Partial<Omit<LoopWish, 'distance'>>): LoopWish {
  const next = { ...wish, ...changes };
  const wanted = next.byTime
    ? distanceAtWalkM(timeAtWalkS(wish.distance, wish.mode) / 60, next.mode)
    : wish.distance;
  return { ...next, distance: minBy(distancesFor(next), (distance) => Math.abs(distance - wanted))! };
}
