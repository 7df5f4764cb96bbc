import { lineLengthM } from '@licol/domain/common/geo';
import { measureRide } from '@licol/domain/rides/figures';
import { outlineOf } from '@licol/domain/rides/shape';
import { createTrackFilter } from '@licol/domain/rides/trackFilter';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { offset, stepsAlong, windingPath } from '../../dev/standIns/routeReplay';
import { pathFrom, YARD } from '../support/rides';
import { asRecorded, FIGURES, GAITS, GPS_ERRORS, sampleFixes, seeded } from '../support/sampleGps';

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
        for (const points of [fixes, asRecorded(fixes)])
          expect(Math.abs(distanceOf(points) - 1000)).toBeLessThan(50);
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

  test('the outline of an hour of circles is still circles', () => {
    const fixes = sampleFixes(FIGURES['20 m circles'], [[3600, 3.6]], GPS_ERRORS['slow drift'], seeded(5));
    expect(lineLengthM(outlineOf(measureRide([fixes]).lines)[0])).toBeGreaterThan(500);
  });

  test('an outline stays small however long the ride', () => {
    expect(outlineOf([windingPath(YARD, 500_000)]).flat().length).toBeLessThanOrEqual(64);
  });
});

describe.each(Object.entries(GPS_ERRORS))('under %s', (_, error) => {
  const cases = Object.keys(FIGURES).flatMap((figure) => Object.keys(GAITS).map((gait) => [figure, gait]));

  test.each(cases)('2 km of %s at a %s are within a tenth, and a twentieth with speeds', (figure, gait) => {
    const random = seeded(13);
    for (const withSpeed of range(10).map((run) => run % 2 === 0)) {
      const fixes = sampleFixes(
        FIGURES[figure],
        [[2000 / GAITS[gait], GAITS[gait]]],
        error,
        random,
        withSpeed,
      );
      for (const points of [fixes, asRecorded(fixes)])
        expect(Math.abs(distanceOf(points) - 2000)).toBeLessThan(withSpeed ? 100 : 200);
    }
  });

  test.each([false, true])('a ten-minute halt adds under 30 m (speeds: %s)', (withSpeed) => {
    const random = seeded(17);
    const addedM = (legs: number[][], riddenM: number) =>
      distanceOf(sampleFixes((metres) => [metres, 0], legs, error, random, withSpeed)) - riddenM;
    const [halt, walk] = [
      [600, 0],
      [100, 1.5],
    ];
    const halts = range(40).flatMap(() => [addedM([halt], 0), addedM([walk, halt, walk], 300)]);
    // With 5 m on each axis, two fixes of a standing horse can themselves be 30 m apart.
    expect(halts.filter((metres) => metres >= 30).length).toBeLessThanOrEqual(error.driftM > 3 ? 4 : 0);
  });
});

describe('faulty receivers', () => {
  const circles = FIGURES['20 m circles'];

  test('a phone that always reports a speed of zero still measures an arena', () => {
    const fixes = sampleFixes(circles, [[500, 4]], GPS_ERRORS['slow drift'], seeded(19));
    expect(Math.abs(distanceOf(fixes.map((fix) => ({ ...fix, speed: 0 }))) - 2000)).toBeLessThan(200);
  });

  test('a speed that outlasts the movement adds nothing', () => {
    const fixes = sampleFixes(circles, [[600, 0]], GPS_ERRORS['slow drift'], seeded(23));
    expect(distanceOf(fixes.map((fix) => ({ ...fix, speed: 3 })))).toBe(0);
  });

  test.each([
    [300, 0],
    [300, 200],
    [-300, 200],
    [40, 200],
    [300, 591],
  ])('a glitch of %i m in the heights, for ten seconds from second %i, is no climb', (glitchM, from) => {
    const heightAt = (second: number) =>
      100 + second / 20 + (second >= from && second < from + 10 ? glitchM : 0);
    const walk = timed(stepsAlong(pathFrom(YARD, [0, 0], [900, 0]), 1.5), 1);
    const { elevationGainM } = measureRide([walk.map((fix, second) => ({ ...fix, ele: heightAt(second) }))]);
    expect(Math.abs(elevationGainM - 30)).toBeLessThanOrEqual(1);
  });
});
