import { minBy } from 'es-toolkit/array';
import { MAX_LOOP_M, MIN_LOOP_M, type LoopMode } from '../loops/loop';
import { distanceAtWalkM, timeAtWalkS, WALKING_PACE } from '../loops/pace';

const KILOMETRES = [2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40];
const MINUTES = [30, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360];

export interface LoopWish {
  distance: number;
  mode: LoopMode;
  /** The rider thinks in time, not in length. */
  byTime: boolean;
}

/** In km/h on the level. */
export type Paces = Record<LoopMode, number>;

export const FIRST_WISH: LoopWish = { distance: 6000, mode: 'horse', byTime: false };

const distancesFor = ({ mode, byTime }: LoopWish, paces: Paces) =>
  byTime
    ? MINUTES.map((minutes) => distanceAtWalkM(minutes, mode, paces[mode])).filter(
        (distance) => distance >= MIN_LOOP_M && distance <= MAX_LOOP_M,
      )
    : KILOMETRES.map((km) => km * 1000);

export const stepsFrom = (wish: LoopWish, paces = WALKING_PACE) => ({
  shorter: distancesFor(wish, paces).findLast((distance) => distance < wish.distance),
  longer: distancesFor(wish, paces).find((distance) => distance > wish.distance),
});

/** Keeps the time or the length, whichever the rider thinks in, as near as a round figure allows. */
export function changeWish(
  wish: LoopWish,
  changes: Partial<Omit<LoopWish, 'distance'>>,
  paces = WALKING_PACE,
  nextPaces = paces,
): LoopWish {
  const next = { ...wish, ...changes };
  const minutes = timeAtWalkS(wish.distance, wish.mode, paces[wish.mode]) / 60;
  const wanted = next.byTime ? distanceAtWalkM(minutes, next.mode, nextPaces[next.mode]) : wish.distance;
  const distance = minBy(distancesFor(next, nextPaces), (each) => Math.abs(each - wanted))!;
  return { ...next, distance };
}
