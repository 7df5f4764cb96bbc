import { randomUUID } from 'node:crypto';
import { addToDay } from '@licol/domain/common/time';
import {
  anchorsOf,
  collectionNames,
  collectionPath,
  fieldNamesOf,
  parentsFirst,
} from '@licol/domain/records/collections';
import { sortBy, uniq } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { applyGuestEdits } from '../../backend/src/sharing/sharedWrites';
import { fullAccount } from '../support/fullAccount';
import { PEOPLE, PERMISSIONS } from '../support/permissionTable';
import { samplePhoto } from '../support/rides';
import { httpClient, startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

const server = await startTestServer();
afterAll(() => server.close());

const COSTS = ['85.50', '320.00', '340.00', '61.70'];
const upload = async (client, fields = {}) => client.upload('/api/media', await samplePhoto(), fields);
const push = (client, edit, phoneId = randomUUID()) =>
  client.post('/api/sync', {
    phoneId,
    turn: 0,
    sentAt: Date.now(),
    edits: [{ ...edit, editId: randomUUID() }],
  });

/** An owner with a record for each row of the table, and the person who tries them. */
async function yardFor(person: string) {
  const owner = await fullAccount(server);
  const { ids, bodies } = owner;
  async function add(row, changes) {
    const name = row.split('/')[0];
    bodies[row] = { ...bodies[name], ...changes };
    return (ids[row] = (await owner.put(`${collectionPath(name)}/${randomUUID()}`, bodies[row])).body.id);
  }
  await add('papers/invoice', { kind: 'invoice', mediaId: (await upload(owner)).body.mediaId });
  const otherId = await add('horses/other', { name: 'Unshared', photoUrl: null });
  await add('expenses/yard', { horseId: null, sharedBy: [ids.horses, otherId], amount: '777.77' });
  const visit = await owner.create('visits', { ...bodies.visits, day: '2099-01-05', sharedCost: '123.40' });
  const booking = { visitId: visit.id, status: 'planned', cost: null };
  await add('careEvents/other', { ...booking, horseId: otherId });
  ids.booking = (await owner.create('care-events', { ...bodies.careEvents, ...booking })).id;

  const groom = await server.signUp();
  bodies.horseMembers = await share(owner, groom, ids.horses, 'carer');
  await groom.delete(`/api/measurements/${(await groom.create('measurements', bodies.measurements)).id}`);
  [bodies.deletions] = (await owner.get('/api/deletions')).body.items;
  for (const name of ['horseMembers', 'deletions']) ids[name] = bodies[name].id;

  const client = person === 'owner' ? owner : await server.signUp();
  const role = { partner: 'partner', carer: 'carer', viewer: 'viewer', removed: 'partner' }[person];
  const member = role && (await share(owner, client, ids.horses, role));
  if (person === 'removed') await owner.delete(`/api/horse-members/${member.id}`);
  return { owner, client, ids, bodies, member };
}

/** Each way in says whether an action went through. A refusal must not tell a stranger that the record exists. */
const WAYS = {
  async 'the record calls'({ client }) {
    return ({ collection, id, body, mayRead }) => {
      const path = collectionPath(collection);
      function isDone({ status }, refusals = [mayRead ? 403 : 404]) {
        if (status >= 300) expect.soft(refusals, collection).toContain(status);
        return status < 300;
      }
      return {
        async r() {
          const isListed = (await client.get(path)).body.items.some((each) => each.id === id);
          expect.soft(isDone(await client.get(`${path}/${id}`)), collection).toBe(isListed);
          return isListed;
        },
        c: async (newId) => isDone(await client.put(`${path}/${newId}`, body), [403, 404]),
        async u() {
          const isPatched = isDone(await client.patch(`${path}/${id}`, body));
          expect
            .soft(isDone(await client.put(`${path}/${id}`, body), [403, 404]), collection)
            .toBe(isPatched);
          return isPatched;
        },
        d: async () => isDone(await client.delete(`${path}/${id}`)),
      };
    };
  },

  async sync({ owner, client, ids }) {
    const { records } = (await client.get('/api/sync')).body;
    const sharedHorseId = client === owner ? undefined : ids.horses;
    const versionOf = async (id) =>
      (
        await server.services.db.query(
          'SELECT version FROM record_changes WHERE record_id = $1 AND owner_id = $2',
          [id, owner.user.id],
        )
      ).rows[0]?.version;
    return ({ collection, id, body: fields }) => {
      async function changes(edit) {
        const before = await versionOf(edit.id);
        expect.soft((await push(client, { collection, sharedHorseId, ...edit })).status).toBeLessThan(405);
        return (await versionOf(edit.id)) !== before;
      }
      /** What is sent again after a restore has the same rights. */
      async function bothChange(plain, again) {
        const isDone = await changes(plain);
        expect.soft(await changes(again), `${collection} ${plain.action}, again`).toBe(isDone);
        return isDone;
      }
      const copy = {
        action: 'restore',
        fields: { ...fields, addedBy: client.user.id },
        stamps: { '*': 1 },
        heldAs: 'partner',
      };
      return {
        async r() {
          const isPulled = !!records[collection]?.some((each) => each.id === id);
          const { body } = await push(client, { collection, sharedHorseId, id, action: 'expect' });
          expect.soft(!!body.records[collection], collection).toBe(isPulled);
          return isPulled;
        },
        c: (newId) => bothChange({ action: 'create', id: newId, fields }, { ...copy, id: randomUUID() }),
        u: () => bothChange({ action: 'update', id, fields }, { ...copy, id }),
        d: async () =>
          (await changes({ action: 'delete', id, isRepeat: true })) || changes({ action: 'delete', id }),
      };
    };
  },
};

test('every collection has its row', () => {
  expect(uniq(PERMISSIONS.map(({ collection }) => collection)).sort()).toEqual(collectionNames.toSorted());
});

test.for(PEOPLE.flatMap((person) => Object.keys(WAYS).map((way) => [person, way])))(
  '%s, through %s, can do what the table says',
  async ([person, way]) => {
    const yard = await yardFor(person);
    const actionsOn = await WAYS[way](yard);
    const childrenFirst = sortBy(PERMISSIONS, [({ collection }) => -parentsFirst.indexOf(collection)]);
    const rows = sortBy(childrenFirst, [({ collection }) => collection === 'horses']);
    const tried = {};
    for (const { row, collection, rights } of rows) {
      const body = { ...yard.bodies[row], cost: undefined };
      const { r, c, u, d } = actionsOn({
        collection,
        id: yard.ids[row],
        body,
        mayRead: rights[person].includes('r'),
      });
      // With nothing to hang on, a new record would simply be the caller's own.
      const isForOwner = person === 'owner' || anchorsOf(collection).some(({ field }) => body[field]);
      const done = [await r(), isForOwner && (await c(randomUUID())), await u(), await d()];
      tried[row] = [...'rcud'].map((letter, index) => (done[index] ? letter : '-')).join('');
    }
    expect(tried).toEqual(Object.fromEntries(rows.map(({ row, rights }) => [row, rights[person]])));
  },
);

test.for(PEOPLE)(
  '%s gets from media, import, export, calendar and sync only what the table says',
  async (person) => {
    const { owner, client, ids, bodies } = await yardFor(person);
    const may = (row, letter = 'r') =>
      PERMISSIONS.find((each) => each.row === row).rights[person].includes(letter);
    const opens = async (reader, mediaId) => (await reader.get(`/api/media/${mediaId}`)).status === 200;
    const download = async (call) =>
      String((await server.guest.get(new URL((await call).body.url).pathname)).body);

    const invoiceFile = bodies['papers/invoice'].mediaId;
    const note = (mediaId) =>
      client.put(`/api/journal-entries/${randomUUID()}`, { ...bodies.journalEntries, mediaId });
    expect((await note(invoiceFile)).status === 200).toBe(may('papers/invoice'));
    expect([await opens(client, ids.media), await opens(client, invoiceFile)]).toEqual([
      may('papers'),
      may('papers/invoice'),
    ]);
    const [early, late] = [(await upload(client)).body.mediaId, randomUUID()];
    for (const mediaId of [early, late]) await note(mediaId);
    for (const id of [early, late]) expect((await upload(client, { id })).status).toBe(201);
    for (const mediaId of [early, late]) expect(await opens(owner, mediaId)).toBe(may('journalEntries', 'c'));

    const csv = 'horse,type,date\nComète,vet,2026-05-04\n';
    const imported = await client.post('/api/care-events/import', csv, { 'Content-Type': 'text/csv' });
    expect(imported.status).toBe(may('imports') ? 200 : 422);
    for (const call of ['invitations', 'hand-overs']) {
      const { status } = await client.post(`/api/horses/${ids.horses}/${call}`, { role: 'viewer' });
      expect(status).toBe(person === 'owner' ? 201 : may('horses') ? 403 : 404);
    }
    const link = {
      name: 'Sample guest',
      horseIds: [ids.horses],
      firstDay: '2099-01-01',
      lastDay: '2099-01-02',
    };
    expect((await client.post('/api/care-links', link)).status === 201).toBe(person === 'owner');

    const calendar = await download(client.post('/api/me/calendar-link'));
    const exported = await download(client.post('/api/me/export'));
    expect([calendar.includes('Comète'), exported.includes('Comète')]).toEqual([
      may('horses'),
      person === 'owner',
    ]);
    const answers = [
      await client.get(`/api/sync?phoneId=${randomUUID()}`),
      await client.get(`/api/horses/${ids.horses}/care-events`),
      await client.patch(`/api/care-events/${ids.booking}`, { status: 'done' }),
    ];
    for (const name of collectionNames) answers.push(await client.get(collectionPath(name)));
    const told = calendar + exported + JSON.stringify(answers.map(({ body }) => body));
    for (const cost of COSTS) expect.soft(told.includes(`"${cost}"`), cost).toBe(may('expenses'));
    for (const secret of [
      'Unshared',
      '"123.40"',
      '777.77',
      'vet@sample.example',
      owner.user.email,
      ids.practitioners,
    ])
      expect.soft(told.includes(secret), secret).toBe(person === 'owner');
    // A removed member is told which ids to drop.
    if (person !== 'removed')
      for (const { row } of PERMISSIONS) expect.soft(told.includes(ids[row]), row).toBe(may(row));
  },
);

test('a carer changes and deletes what they added, and neither sets, clears nor learns a cost', async () => {
  const { owner, client, ids, bodies } = await yardFor('carer');
  const note = `/api/journal-entries/${(await client.create('journal-entries', bodies.journalEntries)).id}`;
  expect([
    (await client.patch(note, { notes: 'Changed' })).status,
    (await client.delete(note)).status,
  ]).toEqual([200, 204]);

  const event = `/api/care-events/${ids.careEvents}`;
  expect((await client.patch(event, { cost: '1' })).status).toBe(403);
  await client.put(event, { ...(await client.get(event)).body, notes: 'Changed', doneByName: 'Forged' });
  expect((await owner.get(event)).body).toMatchObject({
    notes: 'Changed',
    cost: '85.50',
    practitionerId: ids.practitioners,
    doneBy: owner.user.id,
    doneByName: 'Sample rider',
  });

  const [id, phoneId] = [randomUUID(), randomUUID()];
  const fields = {
    horseId: ids.horses,
    type: 'dentist',
    status: 'done',
    scheduledAt: '2026-05-04T10:00:00Z',
  };
  await push(client, { collection: 'careEvents', action: 'create', id, fields }, phoneId);
  await owner.post('/api/care-events/import', 'horse,type,date,cost\nComète,dentist,2026-05-04,99.10\n', {
    'Content-Type': 'text/csv',
  });
  expect((await owner.get(`/api/care-events/${id}`)).body).toMatchObject({
    cost: '99.10',
    doneBy: client.user.id,
  });
  await push(owner, { collection: 'careEvents', action: 'delete', id, seen: {} });
  const { lost } = (await client.get(`/api/sync?phoneId=${phoneId}`)).body;
  expect(lost.map((each) => [each.fields.type, each.fields.cost])).toEqual([['dentist', undefined]]);
});

test('nobody raises their own role, makes up a member, signs for another, or moves a record out of its horse', async () => {
  const { owner, client, ids, bodies, member } = await yardFor('partner');
  const mine = await client.create('horses', { name: 'Nougat', sex: 'gelding' });
  for (const [path, changes] of [
    [`horse-members/${member.id}`, { lastDay: '2099-01-01' }],
    [`horses/${ids.horses}`, { archiveReason: 'sold' }],
    [`care-events/${ids.careEvents}`, { horseId: mine.id }],
    [`expenses/${ids.expenses}`, { horseId: null }],
  ])
    expect.soft((await client.patch(`/api/${path}`, changes)).status, String(path)).toBe(403);

  const restore = (sender, collection, fields, sharedHorseId?) =>
    push(sender, { collection, action: 'restore', id: randomUUID(), fields, stamps: {}, sharedHorseId });
  const stranger = await server.signUp();
  await restore(owner, 'horseMembers', { ...member, userId: stranger.user.id });
  expect((await stranger.get('/api/horses')).body.items).toEqual([]);
  const forged = {
    ...bodies.measurements,
    addedBy: client.user.id,
    doneBy: owner.user.id,
    doneByName: 'Forged',
    doneAt: member.createdAt,
  };
  expect((await restore(client, 'measurements', forged, ids.horses)).body.records.measurements).toMatchObject(
    [{ doneByName: null }],
  );

  await owner.patch(`/api/care-events/${ids.careEvents}`, { horseId: ids['horses/other'] });
  expect((await client.get('/api/sync')).body.withdrawn).toEqual([
    { collection: 'careEvents', id: ids.careEvents },
  ]);
});

test('a care link can do what the table says, and is no session', async () => {
  const { owner, ids, bodies } = await yardFor('owner');
  const [horseId, now] = [ids.horses, new Date().toISOString()];
  const today = now.slice(0, 10);
  const terms = {
    name: 'Sample guest',
    horseIds: [horseId],
    firstDay: today,
    lastDay: addToDay(today, { days: 1 }),
    zone: 'UTC',
  };
  const token = (await owner.post('/api/care-links', terms)).body.url.split('#')[1];
  const page = `/api/care-pages/${token}`;
  const change = (row, fields) => owner.patch(`${collectionPath(row.split('/')[0])}/${ids[row]}`, fields);
  await change('treatments', { lastDay: null });
  await change('treatmentSteps', { schedule: { kind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7] } });
  await owner.create('doses', { ...bodies.doses, day: today, time: '23:58' });
  for (const row of ['careEvents', 'careEvents/other'])
    await change(row, { status: 'planned', scheduledAt: now, visitId: null });

  // The page names few ids, so each record that holds text says its row.
  const marks = { doses: '23:58', usualPractitioners: 'Sample vet', practitioners: 'vet@sample.example' };
  for (const { row, collection } of PERMISSIONS.filter((each) => !marks[each.row])) {
    const field = ['name', 'title', 'product', 'dose', 'morning', 'instructions', 'notes'].find((each) =>
      fieldNamesOf(collection).includes(each),
    );
    marks[row] = field ? `[${row}]` : ids[row];
    if (field) expect((await change(row, { [field]: marks[row] })).status, row).toBe(200);
  }
  const shown = JSON.stringify((await server.guest.get(page)).body);

  const { cursor } = (await owner.get('/api/sync')).body;
  const asSession = httpClient(server.url, token);
  await server.guest.put(`${page}/doses`, {
    treatmentId: ids.treatments,
    day: today,
    time: '23:58',
    isGiven: true,
  });
  for (const { row, collection } of PERMISSIONS) {
    await server.guest.put(`${page}/notes/${ids[row]}`, {
      ...bodies[row],
      collection,
      horseId,
      notes: 'Note',
    });
    expect((await asSession.delete(`${collectionPath(collection)}/${ids[row]}`)).status).toBe(401);
  }
  for (const path of ['sync', `media/${ids.media}`, 'me/calendar-link'])
    expect((await asSession.get(`/api/${path}`)).status).toBe(401);
  const { records, deleted } = (await owner.get(`/api/sync?cursor=${cursor}`)).body;
  for (const { row, collection, rights } of PERMISSIONS) {
    const isRow = ({ id }) => id === ids[row];
    const written = records[collection] ?? [];
    const done = [
      shown.includes(marks[row]),
      !written.every(isRow),
      written.some(isRow),
      deleted.some(isRow),
    ];
    expect
      .soft([...'rcud'].map((letter, index) => (done[index] ? letter : '-')).join(''), row)
      .toBe(rights.link);
  }
});

test('a guest writes under their own name, to their horses alone', async () => {
  const { owner, ids, bodies } = await yardFor('owner');
  const guest: any = {
    ownerId: owner.user.id,
    horseIds: [ids.horses],
    role: 'carer',
    author: { id: randomUUID(), name: 'Sample guest' },
  };
  const create = (row) =>
    applyGuestEdits(server.services, guest, [
      { collection: row.split('/')[0], action: 'create', id: randomUUID(), fields: bodies[row] },
    ]);
  expect((await create('doses')).records.doses).toMatchObject([{ doneByName: 'Sample guest' }]);
  await expect(create('treatments')).rejects.toMatchObject({ status: 403 });
  for (const row of ['careEvents/other', 'horses', 'practitioners'])
    await expect(create(row)).rejects.toMatchObject({ status: 404 });
});

test('an invitation works once, and people who share horses both ways can all write at once', async () => {
  const riders = await Promise.all([0, 1, 2].map(() => server.signUp()));
  const horses = await Promise.all(
    riders.map((rider) => rider.create('horses', { name: 'Comète', sex: 'mare' })),
  );
  const { token } = (await riders[0].post(`/api/horses/${horses[0].id}/invitations`, { role: 'viewer' }))
    .body;
  expect((await server.guest.get(`/api/invitations/${token}`)).body).toEqual({
    riderName: 'Sample rider',
    horseNames: ['Comète'],
    role: 'viewer',
    lastDay: null,
  });
  const accept = async (rider) => (await rider.post(`/api/invitations/${token}/accept`)).status;
  expect([await accept(riders[0]), ...(await Promise.all(riders.slice(1).map(accept))).sort()]).toEqual([
    409, 204, 404,
  ]);

  for (const [index, owner] of riders.entries())
    for (const member of riders) if (member !== owner) await share(owner, member, horses[index].id, 'carer');
  const weigh = (rider, { id }) =>
    rider.create('measurements', {
      horseId: id,
      kind: 'weight',
      takenAt: '2026-01-01T10:00:00Z',
      value: 500,
    });
  let isWriting = true;
  const pulling = riders.map(async (rider) => {
    const seen = new Set();
    for (let cursor = '0', isLast = false; !isLast;) {
      isLast = !isWriting;
      const { body } = await rider.get(`/api/sync?cursor=${cursor}`);
      for (const { id } of body.records.measurements ?? []) seen.add(id);
      cursor = body.cursor;
    }
    return seen.size;
  });
  const writes = riders.flatMap((rider) =>
    Array.from({ length: 30 }, (_, index) => weigh(rider, horses[index % 3])),
  );
  await Promise.all(writes).finally(() => (isWriting = false));
  expect(await Promise.all(pulling)).toEqual([90, 90, 90]);

  await riders[1].patch('/api/me', { displayName: 'Renamed' });
  const members = (await riders[0].get('/api/horse-members')).body.items;
  expect(
    members.filter(({ displayName, ownerName }) => [displayName, ownerName].includes('Renamed')),
  ).toHaveLength(4);
});

test('nothing is written or answered after a member leaves, even within one request', async () => {
  const { owner, client, ids, bodies, member } = await yardFor('carer');
  const fields = { ...bodies.measurements, addedBy: client.user.id };
  const copy = () => ({
    collection: 'measurements',
    action: 'restore',
    id: randomUUID(),
    fields,
    stamps: {},
  });
  const edits = [copy(), { collection: 'horseMembers', action: 'delete', id: member.id }, copy()].map(
    (edit) => ({ ...edit, editId: randomUUID(), sharedHorseId: ids.horses }),
  );
  const { body } = await client.post('/api/sync', {
    phoneId: randomUUID(),
    turn: 0,
    sentAt: Date.now(),
    edits,
  });
  expect([body.records, (await owner.get('/api/measurements')).body.items.length]).toEqual([{}, 2]);
});
