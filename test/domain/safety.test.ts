import { METRES_PER_DEGREE } from '@licol/domain/common/geo';
import { phoneNumber } from '@licol/domain/common/phone';
import { HOUR, MINUTE, toInstant } from '@licol/domain/common/time';
import {
  ASK_BEFORE,
  expectedDuration,
  FURTHEST_BACK_BY,
  plannedRouteSchema,
  proposeBackBy,
  sunsetAt,
  toPlannedRoute,
} from '@licol/domain/safety/backBy';
import { createFallRule, isTravelling } from '@licol/domain/safety/fallRule';
import { withPosition } from '@licol/domain/safety/liveView';
import { contactStatus } from '@licol/domain/safety/notice';
import fc from 'fast-check';
import { expect, test } from 'vitest';

/** A stretch of motion: `g` swung by `swing` each way, which is then its standard deviation. Null `g` is a gap. */
const stretch = (seconds: number, swing: number, g: number | null = 1) => ({ seconds, swing, g });
const spike = (g = 4) => stretch(0.001, 0, g);
const still = (seconds: number) => stretch(seconds, 0.02);
const tumbling = (seconds: number) => stretch(seconds, 0.9, 2);
const gap = (seconds: number) => stretch(seconds, 0, null);

function fallsIn(stretches, { travelling = false, hertz = 25, from = 0 } = {}) {
  const hasFallen = createFallRule();
  let [count, falls] = [0, 0];
  for (const { seconds, swing, g } of stretches) {
    for (let index = 0; index < seconds * hertz; index++) {
      const sample = { at: from + (count * 1000) / hertz, x: 0, y: g + (count++ % 2 ? swing : -swing), z: 0 };
      if (g !== null && hasFallen(sample, () => travelling)) falls++;
    }
  }
  return falls;
}

test.each([
  ['a spike, then stillness', [spike(), still(60)], 1],
  ['a spike of 3 g exactly', [spike(3), still(60)], 0],
  ['stillness alone', [still(60)], 0],
  ['coming to rest within 5 s', [spike(), tumbling(4.5), still(11)], 1],
  ['coming to rest later', [spike(), tumbling(6.5), still(60)], 0],
  ['getting up after 9 s', [spike(), still(9), tumbling(30)], 0],
  ['a second impact, which restarts the wait', [spike(), tumbling(4), spike(), tumbling(4), still(11)], 1],
  ['a gap where the stillness would be', [spike(), still(2), gap(7), still(60)], 0],
  ['a gap while coming to rest', [spike(), gap(3), still(11)], 1],
  ['two falls', [spike(), still(20), spike(), still(20)], 2],
])('%s, at any sampling rate and sensor time', (_, stretches, expected) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 60 }),
      fc.nat(),
      (hertz, from) => fallsIn(stretches, { hertz, from }) === expected,
    ),
    { numRuns: 15 },
  );
});

test.each([
  [0.14, 1, 1],
  [0.16, 1, 0],
  [0.29, 1, 0],
  [0.31, 0, 0],
])(
  'a deviation of %s g after a spike gives %s falls at a standstill, and %s while travelling',
  (swing, ...expected) => {
    expect([false, true].map((travelling) => fallsIn([spike(), stretch(30, swing)], { travelling }))).toEqual(
      expected,
    );
  },
);

test.each([
  ['a walk', { speed: 1.5 }, true],
  ['a drift', { speed: 0.4, accuracyM: 2 }, false],
  ['a move within the fixes’ error', { speed: 1.5, accuracyM: 30 }, false],
  ['a GPS jump', { speed: 40 }, false],
  ['fixes that have stopped coming', { speed: 1.5, ageS: 6 }, false],
  ['too few fixes', { speed: 3, seconds: 3 }, false],
])('travelling: %s', (_, { speed, accuracyM = 5, ageS = 0, seconds = 30 }: any, expected) => {
  const fixes = Array.from({ length: seconds + 1 }, (_, second) => ({
    lat: 47 + (speed * second) / METRES_PER_DEGREE,
    lng: 2,
    at: second * 1000,
    accuracyM,
  }));
  expect(isTravelling(fixes, (seconds + ageS) * 1000)).toBe(expected);
});

test.each([
  ['06 12 34 56 78', undefined, '+33612345678'],
  ['06.12.34.56.78', undefined, '+33612345678'],
  ['+33 (0)6 12-34-56-78', undefined, '+33612345678'],
  ['\u202a+33\u00a06\u00a012\u00a034\u00a056\u00a078\u202c', undefined, '+33612345678'],
  ['0032 470 12 34 56', undefined, '+32470123456'],
  ['0470 12 34 56', 'BE', '+32470123456'],
  ['06 12 34 56', undefined, undefined],
  ['06 12 34 56 78 ou 07 12 34 56 78', undefined, undefined],
  ['112', undefined, undefined],
])('the number %s in %s is %s', (typed, region, expected) => {
  expect(phoneNumber(region).safeParse(typed).data).toBe(expected);
});

test.each([
  [null, 'waiting', 'waiting'],
  [null, 'failed', 'waiting'],
  [null, 'opened', 'composerOpened'],
  ['failed', 'opened', 'composerOpened'],
  ['failed', 'failed', 'failed'],
  ['emailed', 'failed', 'emailed'],
  ['delivered', 'opened', 'delivered'],
] as const)(
  'with the server saying %s and the composer %s, a contact is %s',
  (status, composer, expected) => {
    expect(contactStatus('alex', status && [{ contactId: 'alex', status }], composer)).toBe(expected);
  },
);

test('a viewer ends with the same trail and last position, however the events are shuffled or repeated', () => {
  const positionAt = (second: number) => ({ lat: second, lng: 0, at: toInstant(second * 1000) });
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 1 }), (seconds) => {
      const events = seconds.map((second) => ({ ...positionAt(second), now: toInstant(60_000) }));
      const trail = [...new Set(seconds)].sort((a, b) => a - b).map(positionAt);
      expect(events.reduce(withPosition, { trail: [], lastAt: null } as any)).toMatchObject({
        trail,
        lastLat: trail.at(-1).lat,
      });
    }),
  );
});

test('12 km from 14:05 is proposed as back by 16:30, and no route as an hour and a half', () => {
  const now = Date.parse('2027-06-12T14:05Z');
  const route = {
    title: 'Sample',
    lines: [
      [
        [0, 0],
        [0, 12_000 / METRES_PER_DEGREE],
      ],
    ],
  };
  const proposed = [route, null].map((each: any) =>
    toInstant(proposeBackBy(now, expectedDuration(each))).slice(11, 16),
  );
  expect(proposed).toEqual(['16:30', '15:45']);
});

test('any proposed time leaves room to ask, and is one that the server takes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), fc.nat(100 * HOUR), (seconds, duration) => {
      const ahead = proposeBackBy(seconds * 1000, duration) - seconds * 1000;
      expect(ahead > ASK_BEFORE && ahead < FURTHEST_BACK_BY).toBe(true);
    }),
  );
});

test('any route, however long or broken, becomes one that the server takes', () => {
  const lengths = fc.array(fc.integer({ min: 2, max: 3000 }), { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(lengths, (counts) => {
      const lines: any = counts.map((length) => Array.from({ length }, (_, index) => [index / 1e4, 47]));
      plannedRouteSchema.parse(toPlannedRoute({ title: '🐴'.repeat(300), lines }));
    }),
    { numRuns: 20 },
  );
});

test('the sun sets over Paris just before 22:00 at midsummer, and not at all over Tromsø', () => {
  const noon = Date.parse('2027-06-21T12:00+02:00');
  const sunset = sunsetAt(noon, { lat: 48.8566, lng: 2.3522 });
  expect(Math.abs(sunset - Date.parse('2027-06-21T21:58+02:00'))).toBeLessThan(2 * MINUTE);
  expect(sunsetAt(noon, { lat: 69.65, lng: 18.96 })).toBeNull();
});
