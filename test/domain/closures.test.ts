import { obstacleOf } from '@licol/domain/paths/obstacles';
import { isOpenOn } from '@licol/domain/paths/timetable';
import { wayFactsOf } from '@licol/domain/paths/wayFacts';
import { blocks } from '@licol/domain/routing/wayCost';
import { expect, test } from 'vitest';

const days = (list: string) => list.split(' ').flatMap((day) => (day ? `2027-${day}` : []));

function expectDays(tags: object, closed: string, open: string) {
  const { horse } = wayFactsOf({ highway: 'track', ...tags }).timetables;
  expect(days(`${closed} ${open}`).filter((day) => isOpenOn(horse, day))).toEqual(days(open));
}

// 3 January 2027 is a Sunday.
test.each([
  ['no @ (Oct-Mar)', '10-01 01-15 03-31', '04-01 09-30'],
  ['no @ Dec-Mar', '12-01', '11-30'],
  ['(Dec-Mar)', '12-01', '11-30'],
  ['no @ (mar 15 - Sep 15)', '03-15 09-15', '03-14 09-16'],
  ['no @ (Jul 10-20, Dec)', '07-10 07-20 12-31', '07-21 01-01'],
  ['no @ week 48-18', '11-29 05-09', '11-28 05-10'],
  ['no @ (Sa,Su)', '01-02 01-03', '01-04'],
  ['no @ (Sep 15-Feb 28: Fr-Mo 09:00-17:00)', '01-01 01-04', '01-05 06-06'],
  ['no @ (2026 Nov 01-2027 Feb 10)', '02-10', '02-11 11-15'],
  ['no @ (Jan); private @ (Jun; Aug)', '01-05 06-05 08-05', '07-05'],
  ['no @ (Oct-Mar); yes @ (Su)', '01-02', '01-03'],
  ['destination @ (06:30-08:30);destination @ (16:30-18:30)', '01-01 06-01', ''],
  ['no @ (sunset-sunrise)', '', '01-01'],
  ['no @ (Mo-Su 22:00-06:00)', '', '01-01'],
  ['no @ (weight>3.5)', '', '01-01'],
  ['no @ (hunting season)', '01-01 06-01', ''],
  ['no @ 15.03. bis 15.09. Betretungsverbot', '01-01 06-01', ''],
  ['no @ (Su,PH)', '01-01 06-01', ''],
  ['no @', '01-01', ''],
])('access:conditional=%s', (value, closed, open) =>
  expectDays({ 'access:conditional': value }, closed, open),
);

test.each([
  [{ horse: 'no', 'horse:conditional': 'yes @ (Oct-Mar)' }, '06-01', '01-01'],
  [{ horse: 'no', 'horse:conditional': 'yes @ (06:00-09:00)' }, '06-01', ''],
  [{ horse: 'no', 'horse:conditional': 'yes @ (low tide)' }, '06-01', ''],
  [{ horse: 'no', 'access:conditional': 'yes @ (Oct-Mar)' }, '01-01', ''],
  [{ highway: 'footway', access: 'no', 'access:conditional': 'yes @ (Oct-Mar)' }, '01-01', ''],
  [{ access: 'private', 'horse:conditional': 'no @ (Oct-Mar)' }, '01-01 06-01', ''],
  [{ horse: 'designated', 'access:conditional': 'no @ (Oct-Mar)' }, '01-01', '06-01'],
])('%o', expectDays);

test('a way with a season is shown as restricted, and one that is shut at night is not', () => {
  const facts = (value: string) => wayFactsOf({ highway: 'bridleway', 'access:conditional': value });
  expect(facts('no @ (Oct-Mar)')).toMatchObject({
    horseAccess: 'restricted',
    footAccess: 'restricted',
    accessReason: { key: 'access:conditional', value: 'no @ (Oct-Mar)' },
  });
  expect(facts('no @ (22:00-06:00)').horseAccess).toBe('allowed');
});

test('a gate’s closure to walkers does not stop a horse, and no season opens a stile to one', () => {
  const gate = obstacleOf({ barrier: 'gate', 'foot:conditional': 'no @ (Jan)' });
  expect([blocks(gate, 'horse', '2027-01-01'), blocks(gate, 'foot', '2027-01-01')]).toEqual([false, true]);
  expect(
    blocks(obstacleOf({ barrier: 'stile', 'access:conditional': 'yes @ (Jan)' }), 'horse', '2027-01-01'),
  ).toBe(true);
});
