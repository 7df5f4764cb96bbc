import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/common/time';
import { updateFor } from '../../domain/records/edit';
import { trueTime } from '../../domain/records/editTime';
import { merge, withSeen } from '../../domain/records/merge';

const MONDAY = Date.parse('2027-03-01T08:00Z');
const RULES = { fields: ['a', 'b', 'c'], defaults: { b: null, c: null } };

const created = (rules, fields) => merge(rules, undefined, { action: 'create', fields }, { at: MONDAY });

/** An edit made on one phone, so many days after Monday, to the record as it was before any of them. */
const editOf = (rules, base, phoneId, days, fields, implied = []) => {
  const at = MONDAY + days * DAY;
  const entry = { fields, implied, made: { at } };
  const change = base
    ? withSeen(rules, base, updateFor(rules, base.fields, entry))
    : { action: 'create', ...entry };
  return { change, origin: { at, phoneId } };
};

function play(rules, base, edits) {
  const losses = [];
  const record = edits.reduce((stored, { change, origin }) => {
    const merged = merge(rules, stored, change, origin);
    losses.push(...merged.losses);
    return merged;
  }, base);
  return { ...record, losses };
}

/** Plays two edits in both orders of arrival, which must give the same. */
function bothWays(rules, fields, ...described) {
  const base = fields && created(rules, fields);
  const edits = described.map((each) => editOf(rules, base, ...each));
  const [one, other] = [edits, edits.toReversed()].map((order) => play(rules, base, order));
  expect([other.fields, other.losses]).toEqual([one.fields, one.losses]);
  return [one.fields, one.losses];
}

test('in any order of arrival, each field has its latest own entry, and each other typist is told', () => {
  const edit = fc.record({
    field: fc.constantFrom(...RULES.fields),
    isImplied: fc.boolean(),
    arrival: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 8 }), (described) => {
      const base = created(RULES, { a: 'first', b: 'first', c: null });
      const edits = described.map(({ field, isImplied, arrival }, index) => ({
        ...editOf(RULES, base, `phone ${index}`, index + 1, { [field]: index }, isImplied ? [field] : []),
        ...{ field, isImplied, arrival, index },
      }));
      const { fields, losses } = play(
        RULES,
        base,
        edits.toSorted((a, b) => a.arrival - b.arrival),
      );
      for (const field of RULES.fields) {
        const typed = edits
          .filter((each) => each.field === field && !each.isImplied)
          .map(({ index }) => index);
        if (typed.length > 0) expect(fields[field]).toBe(typed.pop());
        expect(losses.filter((loss) => loss.field === field).toSorted((a, b) => a.value - b.value)).toEqual(
          typed.map((value) => ({ phoneId: `phone ${value}`, field, value })),
        );
      }
    }),
    { numRuns: 500 },
  );
});

test('two creations of one id merge, and a default or a prefilled value beats no entry', () => {
  expect(
    bothWays(
      RULES,
      undefined,
      ['A', 1, { a: 'typed', b: 'typed', c: null }],
      ['B', 2, { a: 'prefilled', b: null, c: 'later' }, ['a']],
    ),
  ).toEqual([{ a: 'typed', b: 'typed', c: 'later' }, []]);
});

test('a side effect replaces the entry that its phone was showing', () => {
  const base = created(RULES, { a: 'typed', b: null, c: null });
  expect(play(RULES, base, [editOf(RULES, base, 'B', 1, { a: 'follows' }, ['a'])]).fields.a).toBe('follows');
});

test('fields declared together win or lose as one', () => {
  const rules = { ...RULES, together: [['a', 'b']] };
  expect(bothWays(rules, { a: 0, b: 0, c: 0 }, ['A', 1, { a: 1, c: 1 }], ['B', 2, { b: 2 }])).toEqual([
    { a: 0, b: 2, c: 1 },
    [{ phoneId: 'A', field: 'a', value: 1 }],
  ]);
});

test('a collection’s rule can blend a date and a time, and then nobody has lost', () => {
  const resolve = ({ base, stored, incoming }) => ({
    a: [0, 1].map((part) => (incoming.a[part] === base.a[part] ? stored : incoming).a[part]),
  });
  expect(
    bothWays(
      { ...RULES, resolve },
      { a: ['Monday', '10:00'] },
      ['A', 1, { a: ['Friday', '10:00'] }],
      ['B', 2, { a: ['Monday', '17:00'] }],
    ),
  ).toEqual([{ a: ['Friday', '17:00'] }, []]);
});

test('a collection’s rule can keep done care from being moved, and the mover is told', () => {
  const resolve = ({ stored, incoming }) => ({ b: [stored, incoming].find(({ a }) => a === 'done')?.b });
  expect(
    bothWays(
      { ...RULES, resolve },
      { a: 'planned', b: 'March' },
      ['A', 1, { a: 'done' }],
      ['B', 2, { b: 'May' }],
    ),
  ).toEqual([{ a: 'done', b: 'March' }, [{ phoneId: 'B', field: 'b', value: 'May' }]]);
});

test('after a restore, copies of any age sent in any order give the newest', () => {
  const step = fc.record({
    field: fc.constantFrom(...RULES.fields),
    value: fc.option(fc.nat(3)),
    isImplied: fc.boolean(),
    days: fc.nat(9),
    arrival: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1 }), (steps) => {
      const backup = created(RULES, { a: 'first', b: 'first', c: null });
      let record = backup;
      const copies = steps.map(({ field, value, isImplied, days, arrival }) => {
        if (record.fields[field] !== value)
          record = play(RULES, record, [
            editOf(RULES, record, 'A', days, { [field]: value }, isImplied ? [field] : []),
          ]);
        return { arrival, origin: { at: 0 }, change: { action: 'restore', ...record } };
      });
      expect(
        play(
          RULES,
          backup,
          copies.toSorted((a, b) => a.arrival - b.arrival),
        ).fields,
      ).toEqual(record.fields);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['right', 0, 0, 0],
  ['a day slow', -DAY, -DAY, -DAY],
  ['a year fast', 365 * DAY, 365 * DAY, 365 * DAY],
  ['wrong until the signal came back', 30 * DAY, 30 * DAY, 0],
  ['reset before the edit', 0, -MONDAY, -MONDAY],
  ['reset after the edit', 0, 0, -MONDAY],
  ['put forward an hour before the edit', 0, HOUR, HOUR],
])('an edit’s true time is found with a clock that is %s', (_, atContact, atEdit, atArrival) => {
  const [edited, arrived] = [MONDAY + DAY, MONDAY + 3 * DAY];
  const made = { at: edited + atEdit, lastContact: { phoneTime: MONDAY + atContact, serverTime: MONDAY } };
  expect(trueTime(made, { phoneTime: arrived + atArrival, serverTime: arrived })).toBe(edited);
});

test('whatever the clock said, an edit lies between the last contact and its arrival', () => {
  const anyTime = fc.integer({ min: 0, max: 2 * MONDAY });
  fc.assert(
    fc.property(
      anyTime,
      fc.oneof(anyTime, fc.constant(MONDAY)),
      fc.oneof(anyTime, fc.constant(MONDAY + DAY)),
      (at, before, after) => {
        const made = { at, lastContact: { phoneTime: before, serverTime: MONDAY } };
        const time = trueTime(made, { phoneTime: after, serverTime: MONDAY + DAY });
        expect(time).toBeGreaterThan(MONDAY - MINUTE);
        expect(time).toBeLessThanOrEqual(MONDAY + DAY);
      },
    ),
  );
});
