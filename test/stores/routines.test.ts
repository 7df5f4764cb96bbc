import { routineFormSchema } from '@licol/domain/care/forms';
import { afterAll, expect, test } from 'vitest';
import { markRoutineDone } from '../../client/stores/care/markDone';
import { saveRoutine, saveRoutines, stopRoutine } from '../../client/stores/care/routines';
import { openYard, TODAY } from '../support/openYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const form = (fields) =>
  routineFormSchema(TODAY).parse({
    kind: 'other',
    every: 10,
    unit: 'days',
    isFixed: false,
    isPaused: false,
    ...fields,
  });

async function openHorse() {
  const yard = await openYard(server);
  const [horseId] = yard.horseIds;
  const dueOf = (name) =>
    yard
      .dues()
      .find(({ routine }) => routine.horseId === horseId && (routine.title ?? routine.kind) === name);
  function change(name, changes, corrects = true) {
    const { routine, lastDone } = dueOf(name);
    return yard.run(saveRoutine, horseId, form({ ...routine, ...changes }), {
      routine,
      changes,
      corrected: corrects && lastDone,
    });
  }
  return { ...yard, horseId, dueOf, change, add: (fields) => yard.run(saveRoutine, horseId, form(fields)) };
}

test('two routines of one kind are done apart, and a renamed one keeps its past', async () => {
  const { run, add, change, dueOf } = await openHorse();
  await add({ title: 'Hoof oil', lastDoneOn: '2027-03-05' });
  await add({ title: 'Sheath check' });
  await run(markRoutineDone, dueOf('Sheath check').routine.id);
  await change('Hoof oil', { title: 'Hoof grease' });
  expect(dueOf('Hoof grease')).toMatchObject({ dueOn: '2027-03-15', lastDone: { title: 'Hoof oil' } });
  expect(dueOf('Sheath check').dueOn).toBe('2027-03-20');
});

test('a routine cannot be added twice, but a stopped one starts again', async () => {
  const { records, add, dueOf } = await openHorse();
  await expect(add({ kind: 'farrier' })).rejects.toThrow();
  await add({ title: 'Clipping' });
  await expect(add({ title: 'clipping' })).rejects.toThrow();
  const { id } = dueOf('Clipping').routine;
  await records.save((batch) => stopRoutine(batch, id));
  await add({ title: 'Clipping' });
  expect(dueOf('Clipping').routine.id).toBe(id);
});

test('a wrong "last done" is corrected on its own event, and a new one leaves that event alone', async () => {
  const { records, change, dueOf } = await openHorse();
  const { id, cost } = dueOf('farrier').lastDone;
  await change('farrier', { lastDoneOn: '2027-02-24' });
  expect(dueOf('farrier')).toMatchObject({ dueOn: '2027-04-07', lastDone: { id, cost } });
  await change('farrier', { lastDoneOn: '2027-03-09' }, false);
  expect(dueOf('farrier').dueOn).toBe('2027-04-20');
  expect(records.get('careEvents', id).scheduledAt).toMatch('2027-02-24');
});

test('correcting one vaccine leaves the others of its injection on their day', async () => {
  const { run, horseId, change, dueOf } = await openHorse();
  const choice = (kind) => ({ kind, every: 12, unit: 'months', active: true, lastDoneOn: '2026-06-01' });
  await run(saveRoutines, horseId, [choice('ehv'), choice('rabies')]);
  await change('ehv', { lastDoneOn: '2026-05-01' });
  expect([dueOf('ehv').lastDoneOn, dueOf('rabies').lastDoneOn]).toEqual(['2026-05-01', '2026-06-01']);
});

test('a pause is set and lifted', async () => {
  const { change, dueOf } = await openHorse();
  await change('farrier', { isPaused: true, pausedUntil: '2027-05-01' });
  expect(dueOf('farrier').state).toBe('paused');
  await change('farrier', { isPaused: false });
  expect(dueOf('farrier').state).toBe('overdue');
});
