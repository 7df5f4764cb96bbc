import { haversineM, nearestOnLine, toPosition } from '@licol/domain/common/geo';
import { lengthOf, measureRide } from '@licol/domain/rides/figures';
import { createGuide } from '@licol/domain/rides/guidance';
import { publicShapeOf } from '@licol/domain/rides/privacy';
import { outlineOf } from '@licol/domain/rides/shape';
import { isWorthRecording } from '@licol/domain/rides/track';
import { createTrackFilter } from '@licol/domain/rides/trackFilter';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offset, stepsAlong, windingPath } from '../../dev/standIns/routeReplay';
import { pathFrom, YARD } from '../support/rides';

const timed = (points, everyS: number) =>
  points.map((point, index) => ({ ...point, at: index * everyS * 1000 }));
const northwards = (...lats: number[]) =>
  timed(
    lats.map((lat) => ({ lat, lng: 2 })),
    60,
  );

function distanceOf(points) {
  const filter = createTrackFilter();
  points.forEach(filter.add);
  filter.pause();
  return Math.round(filter.distanceM());
}

const seeded = (seed: number) => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const moved = (point, metres: number, turn: number) =>
  offset(point, metres * Math.cos(2 * Math.PI * turn), metres * Math.sin(2 * Math.PI * turn));

describe('figures', () => {
  test('a pause is neither distance nor time', () => {
    expect(measureRide([northwards(48, 48.001), northwards(48.01, 48.011)])).toMatchObject({
      distanceM: 222,
      durationS: 120,
      durationEstimated: false,
    });
  });

  test.each([5, 3600])('the good points survive a first fix 14 km away and %i s old', (ageS) => {
    const stale = { ...offset(YARD, 14_000, 0), at: -ageS * 1000 };
    expect(distanceOf([stale, ...northwards(48, 48.001)])).toBe(111);
    expect(distanceOf([stale, ...timed(stepsAlong(northwards(48, 48.001), 7), 5)])).toBe(111);
  });

  test('a jump is left out, and so is a drive', () => {
    const walk = timed(stepsAlong(pathFrom(YARD, [0, 0], [500, 0]), 8), 5);
    expect(distanceOf(walk.with(30, { ...walk[30], lng: 2.01 }))).toBe(500);
    const legs = [
      [0, 500, 8],
      [620, 20_000, 120],
      [20_000, 20_500, 8],
    ];
    const outing = legs.flatMap(([from, to, stepM]) => stepsAlong(pathFrom(YARD, [from, 0], [to, 0]), stepM));
    expect(distanceOf(timed(outing, 5))).toBe(1000);
  });

  test('240 fixes within 5 m of one spot go nowhere', () => {
    const random = seeded(7);
    for (let run = 0; run < 50; run++) {
      const fixes = timed(
        range(240).map(() => moved(YARD, 5 * Math.sqrt(random()), random())),
        5,
      );
      expect(distanceOf(fixes)).toBe(0);
      expect(() => measureRide([fixes])).toThrow('100 m');
    }
  });

  test.each([1, 5])(
    '1 km with a fix every %i s and 3 m of noise on each axis is within a twentieth',
    (everyS) => {
      const random = seeded(11);
      const noisy = (point) => moved(point, 3 * Math.sqrt(-2 * Math.log(random())), random());
      for (let run = 0; run < 100; run++) {
        const fixes = timed(stepsAlong(windingPath(YARD, 1000), 1.5 * everyS).map(noisy), everyS);
        const recorded = fixes.reduce(
          (kept, fix) => (isWorthRecording(kept.at(-1), fix) ? [...kept, fix] : kept),
          [],
        );
        for (const points of [fixes, recorded]) expect(Math.abs(distanceOf(points) - 1000)).toBeLessThan(50);
      }
    },
  );

  test.each([5, 10])('a clean track with a fix every %i m keeps its corners', (stepM) => {
    const stairs = pathFrom(
      YARD,
      ...range(11).map((leg) => [Math.ceil(leg / 2) * 100, Math.floor(leg / 2) * 100]),
    );
    expect(Math.abs(distanceOf(timed(stepsAlong(stairs, stepM), 5)) - 1000)).toBeLessThan(10);
  });

  test.each([
    [[100, 102, 99, 101, 100], 0],
    [[null, 217], 0],
    [[null, null], null],
    [[100, 103, 106, 104, 130, 150, 120, 140], 70],
  ])('heights %j climb %s', (heights, climb) => {
    const line = northwards(...heights.map((_, index) => 48 + index / 1000));
    expect(
      measureRide([line.map((point, index) => ({ ...point, ele: heights[index] }))]).elevationGainM,
    ).toBe(climb);
  });

  test('an outline stays small however long the ride', () => {
    expect(outlineOf([windingPath(YARD, 500_000)]).flat().length).toBeLessThanOrEqual(64);
  });
});

describe('privacy', () => {
  test('no part of a public line, between its points either, is within 200 m of an end or a saved place', () => {
    const metres = fc.integer({ min: -1200, max: 1200 });
    const spots = (minLength: number) => fc.array(fc.tuple(metres, metres), { minLength, maxLength: 5 });
    fc.assert(
      fc.property(fc.array(spots(2), { minLength: 1, maxLength: 3 }), spots(0), (segments, saved) => {
        const lines = segments.map((corners) => pathFrom(YARD, ...corners));
        const places = pathFrom(YARD, ...saved);
        const shape = publicShapeOf(lines, places);
        for (const secret of [lines[0][0], lines.at(-1).at(-1), ...places]) {
          expect(haversineM(shape.start, secret)).toBeGreaterThan(200);
          for (const line of shape.lines)
            expect(nearestOnLine(secret, line.map(toPosition)).distanceM).toBeGreaterThan(200);
        }
      }),
    );
  });

  test('little more than that is hidden', () => {
    const shownM = sumBy(publicShapeOf([pathFrom(YARD, [0, 0], [1000, 0])], []).lines, lengthOf);
    expect(Math.round(shownM)).toBe(580);
  });
});

describe('guidance', () => {
  const follow = (route, path) => stepsAlong(path, 10).map(createGuide([route.map(toPosition)]));
  const loop = pathFrom(YARD, [0, 0], [500, 0], [500, 500], [0, 500], [0, 0]);
  const outAndBack = pathFrom(YARD, [0, 0], [1000, 0], [0, 0]);

  test.each([
    ['a loop', loop, loop, 0],
    ['an out and back', outAndBack, outAndBack, 0],
    ['a loop taken the other way', loop, loop.toReversed(), 25],
  ])('the distance left counts down along %s', (_, route, path, firstStep) => {
    for (const [step, { leftM, isOff }] of [...follow(route, path).entries()].slice(firstStep)) {
      expect(isOff).toBe(false);
      expect(Math.abs(leftM - (2000 - step * 10))).toBeLessThan(15);
    }
  });

  test('a rider is off past 50 m, and wavering there does not bring them back', () => {
    const guide = createGuide([loop.map(toPosition)]);
    const offAt = (westM: number) => guide(offset(YARD, 250, -westM)).isOff;
    expect([49, 51, 48, 52, 20].map(offAt)).toEqual([false, true, true, true, false]);
  });
});
