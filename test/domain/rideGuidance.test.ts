import { toPosition } from '@licol/domain/common/geo';
import { createGuide } from '@licol/domain/rides/guidance';
import { publicViewOf } from '@licol/domain/rides/privacy';
import { lengthOf } from '@licol/domain/rides/track';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { offset, stepsAlong } from '../../dev/standIns/routeReplay';
import { pathFrom, YARD } from '../support/rides';

const guideAlong = (lines, partlyHidden = false) =>
  createGuide({ lines: lines.map((line) => line.map(toPosition)), partlyHidden });

const loop = pathFrom(YARD, [0, 0], [500, 0], [500, 500], [0, 500], [0, 0]);
const lapFromLastSide = pathFrom(YARD, [0, 200], [0, 0], [500, 0], [500, 500], [0, 500], [0, 200]);
const outAndBack = pathFrom(YARD, [0, 0], [1000, 0], [0, 0]);
const oneWay = pathFrom(YARD, [0, 0], [2000, 0], [2000, 1650]);
const lollipop = pathFrom(YARD, [-400, 0], [0, 0], [500, 0], [500, 500], [0, 500], [0, 0], [-400, 0]);

test.each([
  ['a loop', loop, loop, 0],
  ['a loop taken the other way', loop, loop.toReversed(), 4],
  ['a loop joined near its end', loop, lapFromLastSide, 0],
  ['a loop joined near its end and taken the other way', loop, lapFromLastSide.toReversed(), 4],
  ['an out and back', outAndBack, outAndBack, 0],
  ['a loop on a stem', lollipop, lollipop, 0],
  ['a route', oneWay, oneWay, 0],
  ['a route started from its far end', oneWay, oneWay.toReversed(), 0],
  ['the last part of a route', oneWay, pathFrom(YARD, [2000, 650], [2000, 1650]), 4],
])('the distance left counts down along %s', (_, route, path, firstStep) => {
  for (const line of [route, stepsAlong(route, 25)]) {
    const guidances = stepsAlong(path, 10).map(guideAlong([line]));
    for (const [step, { leftM, isOff }] of [...guidances.entries()].slice(firstStep)) {
      expect(isOff).toBe(false);
      expect(Math.abs(leftM - (lengthOf(path) - step * 10)), `step ${step}`).toBeLessThan(15);
    }
  }
});

test('a loop on a stem, taken the other way round, ends at the foot of its stem', () => {
  const left = stepsAlong(lollipop.toReversed(), 10)
    .map(guideAlong([lollipop]))
    .map(({ leftM }) => leftM);
  for (const step of [20, 100, 200, 260, 280])
    expect(Math.abs(left[step] - (2800 - step * 10)), `step ${step}`).toBeLessThan(15);
});

test('a rider who turns back on a loop counts down to where they joined it', () => {
  const path = pathFrom(YARD, [0, 0], [500, 0], [200, 0]);
  expect(
    stepsAlong(path, 10)
      .map(guideAlong([loop]))
      .at(-1).leftM,
  ).toBeCloseTo(200, -1);
});

test('a rider is off past 50 m, and wavering there does not bring them back', () => {
  const guide = guideAlong([loop]);
  const offAt = (westM: number) => guide(offset(YARD, 250, -westM)).isOff;
  expect([49, 51, 48, 52, 20].map(offAt)).toEqual([false, true, true, true, false]);
});

test('a public ride followed exactly is never off in its hidden parts, and a wrong turn elsewhere is', () => {
  const ride = { lines: [oneWay], distanceM: 3650, durationS: 1, elevationGainM: null };
  for (const rider of range(20)) {
    const { lines } = publicViewOf(ride, [oneWay[1]], `sample ${rider}`);
    const guidances = stepsAlong(oneWay, 10).map(guideAlong(lines, true));
    expect(guidances.filter(({ isOff }) => isOff)).toEqual([]);
    expect([0, 100, 200, 365].map((step) => guidances[step].isInHiddenPart)).toEqual([
      true,
      false,
      true,
      true,
    ]);
    const wrongTurn = stepsAlong(pathFrom(YARD, [0, 0], [1000, 0], [1000, 70]), 10);
    expect(wrongTurn.map(guideAlong(lines, true)).at(-1).isOff).toBe(true);
  }
});
