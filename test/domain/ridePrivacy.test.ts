import { haversineM, nearestOnLine, toPosition } from '@licol/domain/common/geo';
import { HIDDEN_AREA_M, hiddenAreaAround } from '@licol/domain/rides/hiddenArea';
import { publicViewOf } from '@licol/domain/rides/privacy';
import { lengthOf } from '@licol/domain/rides/track';
import { meanBy, median, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offset, windingPath } from '../../dev/standIns/routeReplay';
import { fittedCentre, outAndBack, pathFrom, YARD } from '../support/rides';
import { seeded } from '../support/sampleGps';

const viewOf = (lines, secret: string, places = []) =>
  publicViewOf(
    { lines, distanceM: sumBy(lines, lengthOf), durationS: 3600, elevationGainM: null },
    places,
    secret,
  );

const random = seeded(31);
const riders = range(200).map((number) => ({
  secret: `sample ${number}`,
  yard: offset(YARD, 50_000 * random(), 50_000 * random()),
}));

test('no part of a public line, between its points either, is within 200 m of an end or a saved place', () => {
  const metres = fc.integer({ min: -1200, max: 1200 });
  const spots = (minLength: number) => fc.array(fc.tuple(metres, metres), { minLength, maxLength: 5 });
  fc.assert(
    fc.property(
      fc.array(spots(2), { minLength: 1, maxLength: 3 }),
      spots(0),
      fc.uuid(),
      (segments, saved, secret) => {
        const lines = segments.map((corners) => pathFrom(YARD, ...corners));
        const places = pathFrom(YARD, ...saved);
        const view = viewOf(lines, secret, places);
        for (const place of [lines[0][0], lines.at(-1).at(-1), ...places]) {
          expect(haversineM(view.start, place)).toBeGreaterThan(200);
          for (const line of view.lines)
            expect(nearestOnLine(place, line.map(toPosition)).distanceM).toBeGreaterThan(200);
        }
      },
    ),
    { numRuns: 500 },
  );
});

test.each([3, 10, 100])(
  'a circle fitted to %i rides, from starts 30 m apart, misses the yard by 100 m',
  (count) => {
    const misses = riders.slice(0, 40).map(({ secret, yard }) => {
      const cuts = range(count).map((ride) => {
        const start = offset(yard, 30 * (random() - 0.5), 30 * (random() - 0.5));
        return viewOf([outAndBack(start, 1500, ride / count)], secret).start;
      });
      return haversineM(fittedCentre(cuts), yard);
    });
    expect(median(misses)).toBeGreaterThan(100);
  },
);

test('knowing one place’s offset tells nothing of a place 3 km away', () => {
  const northOf = (place, secret: string) =>
    Math.sign(hiddenAreaAround(place, secret).centre.lat - place.lat);
  const agreement = meanBy(
    riders,
    ({ secret, yard }) => northOf(yard, secret) * northOf(offset(yard, 3000, 0), secret),
  );
  expect(Math.abs(agreement)).toBeLessThan(0.2);
});

test('averaged over many rides, the distance that is not shown leads to the circle’s centre', () => {
  const { secret, yard } = riders[0];
  for (const turn of [0, 0.25, 0.5, 0.75]) {
    const views = range(100).map((ride) => viewOf([outAndBack(yard, 3000 + ride * 7.5, turn)], secret));
    const hiddenM = meanBy(views, ({ figures, lines }) => figures.distanceM - sumBy(lines, lengthOf));
    expect(Math.abs(hiddenM / 2 - HIDDEN_AREA_M)).toBeLessThan(8);
  }
});

test('a call at a saved place in mid-ride is not in the public distance', () => {
  const { secret, yard } = riders[1];
  const views = range(100).map((ride) => {
    const start = offset(yard, 4000 + ride * 7.5, 0);
    return viewOf([[start, yard, start]], secret, [yard]);
  });
  const hiddenM = meanBy(views, ({ figures, lines }) => figures.distanceM - sumBy(lines, lengthOf));
  expect(Math.abs(hiddenM / 2 - HIDDEN_AREA_M)).toBeLessThan(8);
});

test.each([
  ['one way', (yard) => windingPath(yard, 1000), 0.95],
  ['out and back', (yard) => outAndBack(yard, 500, 0), 0.99],
  ['round a square', (yard) => pathFrom(yard, [0, 0], [250, 0], [250, 250], [0, 250], [0, 0]), 0.6],
])('1 km %s usually keeps some line, and always reads 1 km', (_, pathOf, share) => {
  const views = riders.map(({ secret, yard }) => viewOf([pathOf(yard)], secret));
  expect(meanBy(views, ({ lines }) => Math.sign(lines.length))).toBeGreaterThan(share);
  expect(new Set(views.map(({ figures }) => figures.distanceM ?? 1000))).toEqual(new Set([1000]));
});

test('the climb of the hidden part is left out', () => {
  const line = pathFrom(YARD, [0, 0], [150, 0], [1000, 0], [2000, 0], [3000, 0]);
  const lines = [line.map((point, index) => ({ ...point, ele: [100, 140, 140, 160, 160][index] }))];
  const ride = { lines, distanceM: 3000, durationS: 1800, elevationGainM: 60 };
  expect(publicViewOf(ride, [], 'sample').figures.elevationGainM).toBe(20);
});
