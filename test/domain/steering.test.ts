import { haversineM, lineLengthM, toLatLng, toPosition } from '@licol/domain/common/geo';
import { spotsAlong } from '@licol/domain/map/alongRoute';
import * as drawing from '@licol/domain/map/drawing';
import { appliesOn, usualHuntingSeason, warningNear } from '@licol/domain/map/pathNote';
import { retrace } from '@licol/domain/map/retrace';
import { steeringOn } from '@licol/domain/map/steering';
import { createGuide } from '@licol/domain/rides/guidance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offset, stepsAlong, withNoise } from '../../dev/standIns/routeReplay';
import { pathFrom, YARD } from '../support/rides';

const note = (fields): any => ({
  ...YARD,
  id: 'sample',
  seenOn: '2026-10-01',
  blocks: null,
  weekdays: [],
  ...fields,
});
const HUNT = note({ kind: 'hunting', weekdays: [4, 7], firstDay: '2026-09-20', lastDay: '2027-02-28' });

test.each([
  ['2026-09-17', false],
  ['2026-09-20', true],
  ['2027-01-07', true],
  ['2027-01-08', false],
  ['2027-02-28', true],
  ['2027-03-04', false],
  ['2028-10-01', true],
])('hunting on Thursdays and Sundays, from September to February, on %s: %s', (day, holds) => {
  expect(appliesOn(HUNT, day)).toBe(holds);
  expect(steeringOn(day, [HUNT], []).blocked).toHaveLength(Number(holds));
});

test('the season that a new hunting note starts with holds on the day it is made', () => {
  const days = fc.date({ min: new Date('2026'), max: new Date('2033'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (date) => {
      const day = date.toISOString().slice(0, 10);
      return appliesOn(note({ kind: 'hunting', ...usualHuntingSeason(day) }), day);
    }),
    { examples: [[new Date('2028-02-29')]] },
  );
});

test.each([
  [{ kind: 'tree' }, 1],
  [{ kind: 'tree', blocks: false }, 0],
  [{ kind: 'mud' }, 0],
  [{ kind: 'mud', blocks: true }, 1],
])('%o blocks %i spots', (fields, count) => {
  expect(steeringOn('2027-01-01', [note(fields)], []).blocked).toHaveLength(count);
});

test('a rider is warned of the nearest hazard, but not of water or of what they have just noted', () => {
  const notes = [
    note({ kind: 'water' }),
    note({ kind: 'tree', seenOn: '2027-01-08' }),
    HUNT,
    note({ kind: 'mud', ...offset(YARD, 150, 0) }),
  ];
  expect(warningNear(YARD, notes, '2027-01-08').note.kind).toBe('mud');
  expect(warningNear(offset(YARD, -100, 0), notes, '2027-01-08')).toBeUndefined();
});

test('the spots beside a line come in the order in which it passes them', () => {
  const line = stepsAlong(pathFrom(YARD, [0, 0], [1000, 0], [1000, 1000]), 10).map(toPosition);
  const spots = pathFrom(YARD, [1020, 700], [500, 100], [300, -20]);
  expect(spotsAlong(line, spots).map(({ atM }) => Math.round(atM / 10))).toEqual([30, 170]);
});

test('no edit opens a closed route, and reversing twice changes nothing', () => {
  const point = fc.record({ lat: fc.nat(80), lng: fc.nat(80), straight: fc.boolean() });
  const distinct = fc.uniqueArray(point, { minLength: 4, selector: ({ lat }) => lat });
  fc.assert(
    fc.property(distinct, fc.nat(), ([added, first, ...rest], pick) => {
      const loop = drawing.closed([{ ...first, straight: false }, ...rest], added.straight);
      const index = pick % (rest.length + 1);
      const edits = [
        drawing.withoutPoint(loop, index),
        drawing.withPointAt(loop, index, added),
        drawing.withPoint(loop, added),
      ];
      expect(edits.map((points) => drawing.isClosed(points) && points.length - loop.length)).toEqual([
        -1, 0, 1,
      ]);
      expect(drawing.reversed(loop)[1].straight).toBe(added.straight);
      expect(drawing.reversed(drawing.reversed(loop))).toEqual(loop);
    }),
  );
});

test('the trail home leaves out a dead end, but never jumps to a path alongside', () => {
  function homeM(...corners: number[][]) {
    const trail = stepsAlong(pathFrom(YARD, ...corners), 8).map((at, step) => withNoise(at, 1, step));
    const line = retrace(trail.map(toPosition));
    expect([line[0], line.at(-1)].map(toLatLng)).toEqual([trail.at(-1), trail[0]]);
    return lineLengthM(line);
  }
  expect(homeM([0, 0], [500, 0], [500, 400], [500, 0], [1000, 0])).toBeCloseTo(1000, -2);
  expect(homeM([0, 0], [500, 0], [500, 20], [0, 20])).toBeCloseTo(1020, -2);
});

test.each([
  ['behind', [300, 50]],
  ['ahead', [300, 150]],
  ['left', [250, 100]],
  ['right', [350, 100]],
])('100 m east of the route, it lies %s for a rider who comes from %j', (side, from) => {
  const guide = createGuide({ lines: [pathFrom(YARD, [0, 0], [1000, 0]).map(toPosition)] });
  const guidance = pathFrom(YARD, from, [300, 100]).map(guide).at(-1);
  expect(guidance).toMatchObject({ isOff: true, side });
  expect(haversineM(guidance.nearest, offset(YARD, 300, 0))).toBeLessThan(1);
});
