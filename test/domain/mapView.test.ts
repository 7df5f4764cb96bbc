import { haversineM, toPosition } from '@licol/domain/common/geo';
import { tileAt, toWorld } from '@licol/domain/common/mercator';
import { LOOP_MODES, loopQuerySchema } from '@licol/domain/loops/loop';
import { boxOf, cameraOn, viewportOf } from '@licol/domain/map/camera';
import { directionsUrl } from '@licol/domain/map/directions';
import { lineAt, linePicker, MAX_DRAWN_PATHS } from '@licol/domain/map/linesInView';
import { changeWish, FIRST_WISH, stepsFrom } from '@licol/domain/map/loopWish';
import { AREA_RADIUS_M, areaTiles, CLOSEST_KEPT_ZOOM } from '@licol/domain/map/offlineArea';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const point = fc.record({ lat: between(42, 51), lng: between(-5, 9) });
const SIZE = { width: 390, height: 780 };
const INSETS = { top: 120, bottom: 340 };

test('a fitted line lies in the part of the map that nothing covers', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const camera = cameraOn(boxOf(points.map(toPosition)), SIZE, INSETS);
      const scale = SIZE.width / (camera.maxX - camera.minX);
      return points.map(toWorld).every(({ x, y }) => {
        const [left, top] = [(x - camera.minX) * scale, (y - camera.minY) * scale];
        return left > 0 && left < SIZE.width && top > INSETS.top && top < SIZE.height - INSETS.bottom;
      });
    }),
  );
});

test('a viewport gives back the centre and zoom that the camera was set to', () => {
  fc.assert(
    fc.property(point, between(5, 18), (centre, zoom) => {
      const seen = viewportOf(cameraOn(boxOf([toPosition(centre)]), SIZE, INSETS, zoom), SIZE, INSETS);
      expect(haversineM(seen.centre, centre)).toBeLessThan(0.01);
      expect(seen.zoom).toBeCloseTo(zoom);
    }),
  );
});

const line = (lng, lengthM = 100) => ({
  lengthM,
  geometry: {
    coordinates: [
      [lng, 47],
      [lng, 47.01],
    ],
  },
});

test('only the longest lines in view are drawn, and no specks', () => {
  const lines = [line(3, 9999), ...Array.from({ length: 2000 }, (_, index) => line(2, index))];
  const view = {
    box: boxOf([
      [1.9, 47.004],
      [2.1, 47.006],
    ]),
    centre: { lat: 47, lng: 2 },
    zoom: 14,
  };
  expect(linePicker([line(2, 30)])(view)).toEqual([]);
  const kilometre = linePicker([line(2, 1000)]);
  expect([12, 11].map((zoom) => kilometre({ ...view, zoom }).length)).toEqual([1, 0]);
  const drawn = linePicker(lines)(view);
  expect(drawn).toHaveLength(MAX_DRAWN_PATHS);
  expect([drawn[0].lengthM, drawn.at(-1).lengthM]).toEqual([1999, 2000 - MAX_DRAWN_PATHS]);
});

test('a tap takes the nearest line within a thumb’s width at that zoom', () => {
  const lines = [line(2), line(2.003)];
  expect(lineAt(lines, { lat: 47.005, lng: 2.002 }, 14)).toBe(lines[1]);
  expect(lineAt(lines, { lat: 47.005, lng: 2.002 }, 17)).toBeUndefined();
});

test('an area holds the tile of every point within its radius, at every kept zoom', () => {
  const offset = between(-0.125, 0.125);
  fc.assert(
    fc.property(point, offset, offset, fc.nat(CLOSEST_KEPT_ZOOM), (centre, north, east, zoom) => {
      const spot = { lat: centre.lat + north, lng: centre.lng + east };
      fc.pre(haversineM(centre, spot) < AREA_RADIUS_M);
      expect(areaTiles(centre).filter(({ z }) => z === zoom)).toContainEqual(tileAt(toWorld(spot), zoom));
    }),
  );
});

test('no run of taps asks for a loop that the server would refuse', () => {
  const tap = fc.constantFrom<any>(
    'shorter',
    'longer',
    { byTime: true },
    { byTime: false },
    ...LOOP_MODES.map((mode) => ({ mode })),
  );
  fc.assert(
    fc.property(fc.constantFrom(2000, 6000, 40_000), fc.array(tap), (distance, taps) => {
      const wish = taps.reduce(
        (last, each) =>
          typeof each === 'string'
            ? { ...last, distance: stepsFrom(last)[each] ?? last.distance }
            : changeWish(last, each),
        { ...FIRST_WISH, distance },
      );
      return loopQuerySchema.safeParse({ lat: 0, lng: 0, ...wish }).success;
    }),
  );
});

test('going on foot keeps the time for a rider who chose a time, and else the length', () => {
  expect(changeWish({ distance: 12_000, mode: 'horse', byTime: true }, { mode: 'foot' }).distance).toBe(8000);
  expect(changeWish({ distance: 12_000, mode: 'horse', byTime: false }, { mode: 'foot' }).distance).toBe(
    12_000,
  );
});

test('directions go to each system’s own maps app', () => {
  const to = { lat: 48.7358, lng: -3.4531 };
  expect(directionsUrl('ios', to)).toBe('https://maps.apple.com/?daddr=48.735800,-3.453100');
  expect(directionsUrl('android', to)).toBe('geo:48.735800,-3.453100?q=48.735800,-3.453100');
});
