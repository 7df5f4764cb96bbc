import { collectionPath } from '@licol/domain/records/collections';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { jobsOf, losingAnswers, phoneWithPoorSignal, sendingTwice } from '../support/poorSignal';
import { ROUNDS } from '../support/rounds';
import { startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

const server = await startTestServer();
afterAll(() => server.close());

const COMPARED = ['horses', 'horseMembers', 'careEvents', 'expenses', 'treatments', 'doses'] as const;
const DAY = '2020-01-01';
const SAMPLES = {
  careEvents: { type: 'vet', status: 'done', scheduledAt: `${DAY}T10:00:00.000Z` },
  expenses: { category: 'feed', amount: '12.00', day: DAY },
  treatments: { product: 'Sample tablet', times: ['08:00'], firstDay: DAY },
  doses: { day: DAY, time: '08:00', state: 'given' },
};
const WEIGHTS = {
  add: 8,
  edit: 4,
  remove: 1,
  join: 4,
  end: 1,
  sync: 3,
  loseAnswers: 1,
  repeat: 1,
  restart: 1,
};

const step = fc.noBias(
  fc.record({
    who: fc.nat(2),
    whose: fc.nat(2),
    pick: fc.nat(20),
    name: fc.constantFrom('careEvents', 'doses', ...Object.keys(SAMPLES)),
    role: fc.constantFrom('partner', 'carer', 'carer', 'viewer'),
    action: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action)),
    ),
  }),
);

const served = async ({ rider }, name) => (await rider.get(collectionPath(name))).body.items;

/** Each owns a horse, and the first starts as a carer of the second's. */
async function threePeople() {
  const people = [];
  for (const displayName of ['Sample A', 'Sample B', 'Sample C']) {
    const rider = await server.signUp({ displayName });
    const { id: horseId } = await rider.create('horses', { name: 'Comète', sex: 'mare' });
    people.push({ rider, horseId, app: await phoneWithPoorSignal(server, rider) });
  }
  await share(people[1].rider, people[0].rider, people[1].horseId, 'carer');
  for (const { app } of people) await app.connect();
  return people;
}

async function play(
  people,
  entered: Map<string, any>,
  { who, whose, pick, name, role, action },
  index: number,
) {
  const [person, owner] = [people[who], people[whose]];
  const { app, rider } = person;
  const { records } = app.stores;
  const oneOf = (list) => list[pick % list.length];
  const allowed = (collection, act) =>
    records.list(collection).filter((each) => records.accessTo(each.horseId).can(collection, act, each));

  if (action === 'add') {
    const horses = records.list('horses').filter(({ id }) => records.accessTo(id).can(name, 'create'));
    const horseId = ((who !== whose && oneOf(horses.filter(({ sharedAs }) => sharedAs))) || oneOf(horses))
      ?.id;
    const treatmentId =
      name === 'doses' ? records.where('treatments', 'horseId', horseId).at(-1)?.id : undefined;
    if (!horseId || (name === 'doses' && !treatmentId)) return;
    const cost = name === 'careEvents' && records.accessTo(horseId).has('costs') && { cost: '45.00' };
    const fields = { ...SAMPLES[name], ...cost, horseId, ...(treatmentId && { treatmentId }) };
    const signature = name !== 'expenses' && { doneByName: rider.user.displayName };
    entered.set(await records.create(name, fields), {
      name,
      author: person,
      fields: { ...fields, ...signature },
      edits: [],
    });
  }
  const event = action === 'edit' && oneOf(allowed('careEvents', 'update'));
  if (event) {
    // Each person has their own field, so the last value of each must survive.
    const change = { [['notes', 'product', 'batch'][who]]: `Edit ${index}.` };
    await records.update('careEvents', event.id, change);
    entered.get(event.id).edits[who] = change;
  }
  const doomed = action === 'remove' && oneOf(allowed(name, 'delete'));
  if (doomed) await records.remove(name, doomed.id).then(() => (entered.get(doomed.id).deleter = person));

  // Joining again changes the role.
  if (action === 'join' && person !== owner) await share(owner.rider, rider, owner.horseId, role);
  const member =
    action === 'end' &&
    oneOf(
      (await served(person, 'horseMembers')).filter((each) =>
        [each.userId, each.ownerId].includes(rider.user.id),
      ),
    );
  if (member) expect((await rider.delete(`/api/horse-members/${member.id}`)).status).toBe(204);
  if (action === 'sync' || action === 'join' || (action === 'add' && pick % 2)) await app.connect();
  if (action === 'loseAnswers') await app.connect(losingAnswers);
  if (action === 'repeat') await app.connect(sendingTwice);
  if (action === 'restart') await app.reopen();
}

/** A restore can bring back only what its author's phone or the owner's still holds. The rest may go either way. */
async function excuseWhatNoPhoneHolds(people, entered) {
  const held = new Map();
  for (const person of people) {
    const read = async (sql) => (await person.app.devices.database.read(sql)).map(Object.values).join();
    held.set(person, {
      ids: await read(
        `SELECT id FROM records UNION SELECT payload ->> 'id' FROM outbox WHERE payload ->> 'action' = 'create'`,
      ),
      deleted: await read(
        `SELECT id FROM deleted_records UNION SELECT payload ->> 'id' FROM outbox WHERE payload ->> 'action' = 'delete'`,
      ),
      values: await read(`SELECT record FROM records UNION SELECT payload ->> 'fields' FROM outbox`),
    });
  }
  for (const [id, entry] of entered) {
    const owner = people.find(({ horseId }) => horseId === entry.fields.horseId);
    const holds = (person, part, text) => [person, owner].some((each) => held.get(each)[part].includes(text));
    entry.isExcused = entry.deleter ? !holds(entry.deleter, 'deleted', id) : !holds(entry.author, 'ids', id);
    entry.edits = entry.edits.map((edit, who) =>
      holds(people[who], 'values', Object.values(edit)[0]) ? edit : {},
    );
  }
}

async function expectConverged(people) {
  for (let round = 0; round < 3; round++) for (const { app } of people) await app.connect();
  for (const person of people) {
    const { app, rider, horseId } = person;
    await app.connect();
    await app.reopen();
    expect(jobsOf(app).filter(({ refusal }) => !refusal)).toEqual([]);
    for (const name of COMPARED)
      expect(sortBy<any>(app.stores.records.list(name), ['id'])).toEqual(await served(person, name));

    const { rows } = await server.services.db.query(
      'SELECT horse_id, role FROM horse_members WHERE user_id = $1',
      [rider.user.id],
    );
    const roles = { [horseId]: 'owner', ...Object.fromEntries(rows.map(Object.values)) };
    for (const stored of await app.devices.database.read('SELECT record FROM records')) {
      const record = JSON.parse(stored.record);
      const mayHold =
        record.cost || record.amount ? ['owner', 'partner'] : ['owner', 'partner', 'carer', 'viewer'];
      expect(mayHold, stored.record).toContain(roles[record.horseId ?? record.id]);
    }
  }
}

async function expectNothingLost(people, entered) {
  for (const owner of people)
    for (const { rider } of people)
      if (rider !== owner.rider) await share(owner.rider, rider, owner.horseId, 'partner');
  for (const { app } of people) for (const { id } of jobsOf(app)) await app.stores.outbox.retry(id);
  await expectConverged(people);

  for (const [id, entry] of entered) {
    const line = [entry, entered.get(entry.fields.treatmentId) ?? {}];
    if (line.some(({ isExcused }) => isExcused)) continue;
    const record = people[0].app.stores.records.get(entry.name, id);
    const ownerId = people.find(({ horseId }) => horseId === entry.fields.horseId).rider.user.id;
    if (line.some(({ deleter }) => deleter)) expect(record).toBeUndefined();
    else expect(record).toMatchObject(Object.assign({ ownerId }, entry.fields, ...entry.edits));
  }
}

test('three people who join, leave, change roles and miss a restore converge, lose nothing and keep only their due', async () => {
  const steps = fc.array(step, { minLength: 60, maxLength: 80 });
  await fc.assert(
    fc.asyncProperty(steps, fc.nat(20), fc.nat(20), async (played, backupAt, lostSteps) => {
      const people = await threePeople();
      const entered = new Map();
      let restore;
      for (const [index, each] of played.entries()) {
        if (index === backupAt) restore = await backUp(server);
        if (index === backupAt + lostSteps + 19) await excuseWhatNoPhoneHolds(people, entered).then(restore);
        await play(people, entered, each, index);
      }
      await expectConverged(people);
      await expectNothingLost(people, entered);
      for (const { app } of people) await app.runtime.stop();
    }),
    { numRuns: ROUNDS, endOnFailure: true },
  );
});
