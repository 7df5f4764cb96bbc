import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRecordViews } from '../../client/stores/sync/recordViews';
import { collectionNames } from '../../domain/records/collections';

const IDS = ['0', '1', '2'];
const anyId = fc.constantFrom(...IDS);
const FIELDS = {
  horses: ['name'],
  practitioners: ['name'],
  careEvents: ['horseId', 'practitionerId'],
  treatments: ['horseId'],
  papers: ['horseId', 'careEventId'],
};

function pretendPhone() {
  const tables = new Map(collectionNames.map((name) => [name, { records: new Map(), stamps: new Map() }]));
  const unsent = [];
  return {
    tables,
    unsent,
    open: () =>
      createRecordViews(
        (name) => tables.get(name),
        () => unsent,
      ),
  };
}

const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
const allOf = ({ reads }, name) => [
  byId(reads.list(name)),
  FIELDS[name].flatMap((field) => [...IDS, null].map((value) => byId(reads.where(name, field, value)))),
];

test('views kept up change by change equal views built afresh', () => {
  const collection = fc.constantFrom(...Object.keys(FIELDS));
  const action = fc.constantFrom(
    'arrive',
    'arrive',
    'arrive',
    'leave',
    'create',
    'update',
    'delete',
    'withdraw',
  );
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(action, collection, anyId, fc.tuple(anyId, anyId), fc.option(collection, { freq: 2 })),
        { minLength: 40 },
      ),
      (steps) => {
        const { tables, unsent, open } = pretendPhone();
        const kept = open();
        for (const [done, name, id, values, read] of steps as any) {
          const fields = Object.fromEntries(FIELDS[name].map((field, index) => [field, values[index]]));
          let touched = { action: done, collection: name, id, fields };
          if (done === 'arrive') tables.get(name).records.set(id, { ...fields, id });
          else if (done === 'leave') tables.get(name).records.delete(id);
          else if (done === 'withdraw') touched = unsent.shift() ?? touched;
          else unsent.push(touched);
          kept.touch(touched.collection, touched.id);
          if (read) expect(allOf(kept, read)).toEqual(allOf(open(), read));
        }
      },
    ),
  );
});

test('a change leaves other horses’ lists, and its own children’s, as they were', () => {
  const { tables, open } = pretendPhone();
  const { reads, touch } = open();
  const arrive = (name, record) => tables.get(name).records.set(record.id, record) && touch(name, record.id);
  for (const id of IDS) {
    arrive('horses', { id });
    arrive('careEvents', { id, horseId: id });
  }
  const groups = () => IDS.map((id) => reads.where('careEvents', 'horseId', id));
  const before = groups();
  arrive('horses', { id: '0', name: 'Renamed' });
  arrive('careEvents', { id: 'new', horseId: '1' });
  expect(groups().map((group, index) => group === before[index])).toEqual([true, false, true]);
});
