import { addToDay, localTime, MINUTE, momentAt, toInstant } from '@licol/domain/common/time';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

test('days and times agree with Luxon', () => {
  const zones = [
    'Europe/Paris',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Africa/Casablanca',
    'Australia/Lord_Howe',
    'UTC+2',
  ];
  const count = fc.integer({ min: -30, max: 30 });
  const period = fc.record({ years: count, months: count, weeks: count, days: count }, { requiredKeys: [] });
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 2.5e7, max: 3.2e7 }),
      period,
      (zone, minutes, added) => {
        const theirs = DateTime.fromMillis(minutes * MINUTE, { zone });
        const { day, time } = localTime(minutes * MINUTE, zone);
        expect(`${day} ${time}`).toBe(theirs.toFormat('yyyy-MM-dd HH:mm'));
        expect(momentAt(day, time, zone)).toBe(Math.min(...theirs.getPossibleOffsets().map(Number)));
        expect(addToDay(day, added)).toBe(DateTime.fromISO(day, { zone: 'utc' }).plus(added).toISODate());
      },
    ),
    { numRuns: 1000 },
  );
});

test.each([
  ['2027-03-28', '01:59', '00:59'],
  ['2027-03-28', '02:30', '01:30'],
  ['2027-03-28', '03:00', '01:00'],
  ['2027-10-31', '02:30', '00:30'],
  ['2027-10-31', '03:00', '02:00'],
])('as the clocks change in Paris on %s, %s is %s UTC', (day, time, utc) => {
  expect(toInstant(momentAt(day, time, 'Europe/Paris'))).toBe(`${day}T${utc}:00.000Z`);
});
