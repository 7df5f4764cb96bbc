import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { usualPractitionerId } from '../../domain/care/usualPractitioner';
import { stableSheetId } from '../../domain/history/stableSheet';
import { startTestServer } from '../support/server';

let now = 0;
const setClock = (moment: string) => void (now = Date.parse(`2027-04-${moment}+02:00`));
setClock('12T08:10');
beforeEach(() => setClock('12T08:10'));
const server = await startTestServer({ clock: { now: () => now } });
afterAll(() => server.close());

const DAYS = { firstDay: '2027-04-12', lastDay: '2027-04-14', zone: 'Europe/Paris' };
const TABLET = { product: 'Sample tablet', dose: '1', times: ['08:00', '23:30'], firstDay: '2027-04-01' };

async function linkedYard(terms = {}) {
  const owner = await server.signUp({ displayName: 'Sample owner' });
  const { id: horseId } = await owner.create('horses', {
    name: 'Comète',
    sex: 'mare',
    allergies: 'Penicillin',
    notes: 'SECRET',
    registryId: 'SECRET',
  });
  const { id: treatmentId } = await owner.create('treatments', {
    ...TABLET,
    horseId,
    prescription: 'SECRET',
  });
  const { body: link } = await owner.post('/api/care-links', {
    name: 'Sample neighbour',
    horseIds: [horseId],
    ...DAYS,
    ...terms,
  });
  const path = `/api/care-pages/${link.url.split('#')[1]}`;
  return {
    owner,
    horseId,
    treatmentId,
    link,
    read: () => server.guest.get(path),
    tick: (more = {}) =>
      server.guest.put(`${path}/doses`, {
        treatmentId,
        day: '2027-04-12',
        time: '08:00',
        isGiven: true,
        ...more,
      }),
    note: (body, id = randomUUID()) => server.guest.put(`${path}/notes/${id}`, { horseId, ...body }),
    owned: async (collection) => (await owner.get(`/api/${collection}`)).body.items,
  };
}

test('the page holds today’s care, the ration, warnings and who to call, and nothing else', async () => {
  const { owner, horseId, read } = await linkedYard();
  const other = await owner.create('horses', { name: 'SECRET', sex: 'mare' });
  await owner.create('treatments', { ...TABLET, product: 'SECRET', horseId: other.id });
  await owner.create('treatments', { ...TABLET, product: 'SECRET', horseId, lastDay: '2027-04-05' });
  await owner.create('journal-entries', { horseId, notes: 'SECRET', notedAt: '2027-04-12T05:00Z' });
  for (const [firstDay, morning] of [
    ['2027-01-01', 'SECRET'],
    ['2027-04-12', 'Oats'],
    ['2027-04-13', 'SECRET'],
  ])
    await owner.create('rations', { horseId, firstDay, morning });
  const visit = { horseId, type: 'farrier', cost: '8642.97', notes: 'SECRET' };
  await owner.create('care-events', { ...visit, scheduledAt: '2027-04-12T12:00Z' });
  await owner.create('care-events', { ...visit, title: 'SECRET', scheduledAt: '2027-04-13T12:00Z' });
  const vet = await owner.create('practitioners', {
    name: 'Sample vet',
    trade: 'vet',
    phone: '02 61 91 00 01',
    notes: 'SECRET',
  });
  await owner.put(`/api/usual-practitioners/${usualPractitionerId(horseId, 'vet')}`, {
    horseId,
    trade: 'vet',
    practitionerId: vet.id,
  });
  await owner.put(`/api/stable-sheets/${stableSheetId(horseId)}`, {
    horseId,
    phone: '06 39 98 00 02',
    instructions: 'Shut the gate',
  });

  const { body, headers } = await read();
  expect(headers.get('cache-control')).toBe('no-store');
  expect(body.horses).toMatchObject([
    {
      name: 'Comète',
      allergies: 'Penicillin',
      instructions: 'Shut the gate',
      ration: { morning: 'Oats' },
      doses: [
        { time: '08:00', status: 'due' },
        { time: '23:30', status: 'later' },
      ],
      visits: [{ type: 'farrier', time: '14:00' }],
      contacts: [
        { who: 'owner', phone: '06 39 98 00 02' },
        { who: 'vet', name: 'Sample vet', phone: '02 61 91 00 01' },
      ],
      notes: [],
    },
  ]);
  for (const secret of ['SECRET', '8642.97', other.id, owner.user.id, owner.user.email])
    expect(JSON.stringify(body)).not.toContain(secret);
});

test('a tick is signed with the link’s name, counts once, and takes back only itself', async () => {
  const { owner, treatmentId, tick, owned } = await linkedYard();
  await tick();
  setClock('12T08:20');
  await tick();
  expect(await owned('doses')).toMatchObject([
    { state: 'given', doneByName: 'Sample neighbour', markedAt: '2027-04-12T06:10:00.000Z' },
  ]);
  await owner.create('doses', { treatmentId, day: '2027-04-12', time: '08:00', state: 'given' });
  expect((await tick()).body.horses[0].doses[0].givenBy).toHaveLength(2);
  expect((await tick({ isGiven: false })).body.horses[0].doses[0]).toMatchObject({
    status: 'given',
    givenBy: [{ name: 'Sample owner', isOwn: false }],
  });
});

test('only a dose that the page asks for can be ticked', async () => {
  const { owner, treatmentId, read, tick, owned } = await linkedYard();
  const other = await owner.create('horses', { name: 'Ulysse', sex: 'gelding' });
  const { id } = await owner.create('treatments', { ...TABLET, horseId: other.id });
  for (const wrong of [
    { treatmentId: id },
    { time: '09:00' },
    { dose: '2' },
    { day: '2027-04-11' },
    { day: '2027-04-13' },
  ])
    expect((await tick(wrong)).body.error.code).toBe('not_asked_for');
  expect(await owned('doses')).toEqual([]);

  setClock('13T00:10');
  expect((await read()).body.horses[0].doses.map(({ day }) => day)).toEqual([
    '2027-04-12',
    '2027-04-13',
    '2027-04-13',
  ]);
  expect((await tick({ time: '23:30' })).body.horses[0].doses[0].status).toBe('given');
  await owner.patch(`/api/treatments/${treatmentId}`, { lastDay: '2027-04-12' });
  expect((await tick({ day: '2027-04-13' })).status).toBe(409);
});

test('a note sent twice is one note, and reaches no other horse or record', async () => {
  const { owner, horseId, note, owned } = await linkedYard();
  const own = await owner.create('journal-entries', { horseId, notes: 'Mine', notedAt: '2027-04-12T05:00Z' });
  await note({ notes: 'Ate well' }, own.id);
  expect((await note({ notes: 'Ate well' }, own.id)).body.horses[0].notes).toMatchObject([
    { notes: 'Ate well' },
  ]);
  const other = await owner.create('horses', { name: 'Ulysse', sex: 'gelding' });
  expect((await note({ notes: 'Elsewhere', horseId: other.id })).status).toBe(404);
  expect((await note({ notes: ' ' })).status).toBe(422);
  await owner.patch(`/api/horses/${horseId}`, { archiveReason: 'other' });
  expect((await note({ notes: 'Archived' })).status).toBe(404);
  expect(
    (await owned('journal-entries')).map(({ notes, doneByName }) => `${doneByName}: ${notes}`).sort(),
  ).toEqual(['Sample neighbour: Ate well', 'Sample owner: Mine']);
});

test('a link shows nothing before its first day, and ends at midnight in the yard', async () => {
  const { read, tick, note, owned } = await linkedYard({ firstDay: '2027-04-13' });
  expect((await read()).body).toMatchObject({ firstDay: '2027-04-13', horses: [] });
  expect([(await tick()).status, (await note({ notes: 'Early' })).status]).toEqual([409, 404]);
  setClock('14T23:59');
  expect((await read()).body.horses).toHaveLength(1);
  setClock('15T00:00');
  expect([(await read()).status, (await tick({ day: '2027-04-14' })).status]).toEqual([404, 404]);
  expect(await owned('care-links')).toEqual([]);
});

test.each([
  ['is withdrawn', ({ owner, link }) => owner.delete(`/api/care-links/${link.id}`)],
  ['loses its horse', ({ owner, horseId }) => owner.delete(`/api/horses/${horseId}`)],
  [
    'has its horse handed over',
    async ({ owner, horseId }) => {
      const { token } = (await owner.post(`/api/horses/${horseId}/hand-overs`, {})).body;
      await (await server.signUp()).post(`/api/invitations/${token}/accept`);
    },
  ],
])('a link that %s is gone', async (_, end) => {
  const yard = await linkedYard();
  await end(yard);
  expect([(await yard.read()).status, (await yard.tick()).status]).toEqual([404, 404]);
});

test('days that are past, reversed or too many are refused by name', async () => {
  const { owner, horseId } = await linkedYard();
  for (const days of [
    { firstDay: '2027-04-01', lastDay: '2027-04-11' },
    { firstDay: '2027-04-20' },
    { lastDay: '2027-07-13' },
  ]) {
    const { body } = await owner.post('/api/care-links', {
      name: 'A',
      horseIds: [horseId],
      ...DAYS,
      ...days,
    });
    expect(Object.keys(body.error.fields)).toEqual(['lastDay']);
  }
});

test('a link that is called too often is told to wait, and another is not', async () => {
  const [busy, other] = [await linkedYard(), await linkedYard()];
  const statuses = [];
  for (let count = 0; count < 121; count++) statuses.push((await busy.read()).status);
  expect(statuses.slice(-2)).toEqual([200, 429]);
  expect((await other.read()).status).toBe(200);
});
