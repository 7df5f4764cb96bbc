import { addToDay } from '@licol/domain/common/time';
import { isStatusUnknown, standingOn, vaccineDueDay, windowFault } from '@licol/domain/health/vaccination';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const history =
  (ruleSet) =>
  (doses: string[], attestedOn = null) => ({ ruleSet, doses, attestedOn });
const fei = history('fei');
const ffe = history('ffe');
const after = (day: string, days: number) => addToDay(day, { days });

describe('FEI', () => {
  test('a booster on 1 April lets the horse compete from 8 April to 22 October', () => {
    const boosted = fei(['2027-04-01'], '2026-10-01');
    expect(standingOn(boosted, '2027-04-01').competes).toEqual({ from: '2027-04-08', until: '2027-10-22' });
    const reasons = ['04-07', '04-08', '10-22', '10-23'].map(
      (day) => standingOn(boosted, `2027-${day}`).reason,
    );
    expect(reasons).toEqual(['resting', 'valid', 'valid', 'needsBooster']);
  });

  test('the windows of the second and third doses', () => {
    expect(standingOn(fei(['2027-01-10']), '2027-01-10').nextDose).toMatchObject({
      step: 'second',
      from: '2027-01-31',
      until: '2027-03-11',
    });
    expect(standingOn(fei(['2027-01-10', '2027-02-10']), '2027-02-17')).toMatchObject({
      verdict: 'yes',
      nextDose: { step: 'third', until: '2027-08-31' },
    });
  });

  test('months are added before days', () => {
    expect(standingOn(fei([], '2026-08-31'), '2027-01-01').competes.until).toBe('2027-03-21');
  });

  test.each([
    ['80 days to the second dose in 2019', ['2019-01-01', '2019-03-22'], 'yes'],
    ['80 days to the second dose in 2025', ['2025-01-01', '2025-03-22'], 'unknown'],
    ['7 months to a third dose in 2023', ['2023-01-01', '2023-02-01', '2023-09-01'], 'yes'],
    ['7 months to a third dose in 2024', ['2023-06-01', '2023-07-01', '2024-02-01'], 'no'],
    ['no third dose in 2004', ['2004-01-01', '2004-02-01', '2005-01-20'], 'yes'],
    ['no third dose in 2005', ['2005-01-01', '2005-02-01', '2006-01-20'], 'no'],
    ['a dose too soon, then one in the window', ['2027-01-01', '2027-01-15', '2027-01-30'], 'yes'],
    ['yearly boosters with no primary course', ['2025-05-01', '2026-04-20', '2027-04-10'], 'unknown'],
  ])('%s', (_, doses, verdict) => {
    expect(standingOn(fei(doses), after(doses.at(-1), 10)).verdict).toBe(verdict);
  });

  test('a missed limit restarts the course', () => {
    const reasonOn = (doses, day) => standingOn(fei(doses, '2026-03-01'), day).reason;
    expect(reasonOn(['2027-03-01'], '2027-03-20')).toBe('valid');
    expect(reasonOn([], '2027-03-02')).toBe('lapsed');
    expect(reasonOn(['2027-03-02'], '2027-03-20')).toBe('needsSecond');
    expect(reasonOn(['2027-03-02', '2027-04-02'], '2027-04-20')).toBe('valid');
  });
});

describe('FFE', () => {
  test('nine months after a booster it may compete, where the FEI wants a booster but no restart', () => {
    expect(standingOn(ffe([], '2026-06-01'), '2027-03-01').verdict).toBe('yes');
    expect(standingOn(fei([], '2026-06-01'), '2027-03-01')).toMatchObject({
      verdict: 'no',
      reason: 'needsBooster',
      nextDose: { step: 'booster', until: '2027-06-01' },
    });
  });

  test('the seventh day after a dose is to be checked', () => {
    const verdicts = [6, 7, 8].map(
      (days) => standingOn(ffe([], '2027-04-01'), after('2027-04-01', days)).verdict,
    );
    expect(verdicts).toEqual(['no', 'check', 'yes']);
  });

  test.each([
    [20, 'unknown'],
    [21, 'yes'],
    [60, 'yes'],
    [61, 'check'],
    [92, 'check'],
    [93, 'unknown'],
  ])('%i days to the second dose gives %s', (days, verdict) => {
    expect(standingOn(ffe(['2027-01-01', after('2027-01-01', days)]), '2027-05-01').verdict).toBe(verdict);
  });

  test.each([
    ['a third dose in the seventh month', ['2027-01-01', '2027-02-01', '2027-08-15'], 'check'],
    ['a doubtful gap followed by a sure course', ['2027-01-01', '2027-03-22', '2027-04-22'], 'yes'],
    ['no third dose in 2012', ['2012-01-01', '2012-02-01', '2013-01-20'], 'yes'],
  ])('%s', (_, doses, verdict) => {
    expect(standingOn(ffe(doses), after(doses.at(-1), 10)).verdict).toBe(verdict);
  });
});

test.each([
  [fei, '2027-07-28'],
  [ffe, '2027-07-07'],
])('a dose the day after the second is not the third, but still asks for a rest', (under, until) => {
  const hasty = under(['2026-12-10', '2027-01-07', '2027-01-08']);
  expect(standingOn(hasty, '2027-02-01')).toMatchObject({
    verdict: 'yes',
    nextDose: { step: 'third', until },
  });
  expect(standingOn(hasty, '2027-01-14').reason).toBe('resting');
  expect(standingOn(hasty, '2027-09-01').reason).toBe('lapsed');
  expect(windowFault(hasty, '2027-01-08').fault).toBe('early');
});

test('under FFE rules a third dose after three months keeps the deadline, and is then to be checked', () => {
  const early = ffe(['2026-12-10', '2027-01-07', '2027-04-20']);
  expect(standingOn(early, '2027-03-01').nextDose).toMatchObject({ step: 'third', until: '2027-07-07' });
  expect(standingOn(early, '2027-09-01').verdict).toBe('check');
});

test('a lone dose sets no due day until the owner says whether it was a booster', () => {
  const shots: any = [
    { type: 'vaccination', status: 'done', diseases: ['influenza'], scheduledAt: '2026-10-01T10:00Z' },
  ];
  const outlook = (answer) => {
    const profile = { ruleSet: 'ffe', ...answer };
    return [
      isStatusUnknown('influenza', shots, profile, '2027-01-08', 'UTC'),
      vaccineDueDay('influenza', shots, profile, 'UTC'),
    ];
  };
  expect(outlook({})).toEqual([true, null]);
  expect(outlook({ influenzaAttestedOn: '2026-10-01' })).toEqual([false, '2027-09-01']);
  expect(outlook({ influenzaLogComplete: true })).toEqual([false, '2026-10-29']);
});

test('a booked dose outside its window is warned of', () => {
  const faults = (given) =>
    ['01-30', '01-31', '03-11', '03-12'].map((day) => windowFault(given, `2027-${day}`)?.fault);
  expect(faults(fei(['2027-01-10']))).toEqual(['early', undefined, undefined, 'late']);
  expect(faults(ffe(['2027-01-10']))).toEqual(['early', undefined, undefined, 'doubtful']);
  expect(faults(fei(['2027-01-10'], '2027-01-10'))).toEqual([undefined, undefined, undefined, undefined]);
  expect(windowFault(fei([], '2027-04-01'), '2027-10-23')).toEqual({ fault: 'gap', limit: '2027-10-22' });
});

test('the due day follows the course, from doses that were given against that disease', () => {
  const profile = {
    horseId: 'a',
    ruleSet: 'fei',
    needsEhv: false,
    influenzaAttestedOn: null,
    ehvAttestedOn: null,
    influenzaLogComplete: true,
  };
  const shot = (day, fields = {}) => ({
    type: 'vaccination',
    status: 'done',
    diseases: ['influenza', 'ehv'],
    scheduledAt: `2027-${day}T10:00:00.000Z`,
    ...fields,
  });
  const dueAfter = (events, disease = 'influenza') => vaccineDueDay(disease, events, profile, 'Europe/Paris');
  expect(dueAfter([shot('01-10'), shot('02-10', { status: 'planned' })])).toBe('2027-02-07');
  expect(dueAfter([shot('01-10'), shot('02-10'), shot('03-10', { diseases: ['tetanus'] })])).toBe(
    '2027-07-10',
  );
  expect(dueAfter([shot('01-10'), shot('02-10'), shot('07-10')])).toBe('2028-01-10');
  expect(dueAfter([shot('01-10')], 'ehv')).toBeNull();
  expect(dueAfter([])).toBeNull();
});

test('“may compete” always has a primary course behind it, a week’s rest and no gap over a year', () => {
  const gap = fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 150, max: 400 }));
  fc.assert(
    fc.property(fc.constantFrom(fei, ffe), fc.array(gap, { maxLength: 8 }), gap, (under, gaps, since) => {
      const doses = gaps.reduce((days, each) => [...days, after(days.at(-1), each)], ['2024-06-01']);
      const day = after(doses.at(-1), since);
      const { verdict, competes } = standingOn(under(doses), day);
      if (verdict !== 'yes') return;
      const unbroken = gaps.slice(gaps.findLastIndex((each) => each > 366) + 1);
      const spans = unbroken.flatMap((_, from) =>
        unbroken.map((__, to) => unbroken.slice(from, to + 1).reduce((a, b) => a + b, 0)),
      );
      expect(spans.some((days) => days >= 21 && days <= 60)).toBe(true);
      expect(since).toBeGreaterThanOrEqual(7);
      expect(competes.from <= day && day <= competes.until).toBe(true);
    }),
    { numRuns: 300 },
  );
});
