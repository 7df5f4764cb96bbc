import { afterAll, expect, test } from 'vitest';
import { endExpiredMemberships } from '../../backend/src/sharing/memberships';
import { finishVisit, markVisitDone } from '../../client/stores/care/markDone';
import { setUsualPractitioner, usualPractitioner, vetsToCall } from '../../client/stores/care/practitioners';
import { sharedCostOf } from '../../client/stores/care/visitMembers';
import { treatmentsIn } from '../../client/stores/health/treatments';
import { spreadsheetFile } from '../../client/stores/history/exports';
import { previewImport } from '../../client/stores/history/imports';
import { usualPractitionerId } from '../../domain/care/usualPractitioner';
import { DAY, MINUTE, toInstant } from '../../domain/common/time';
import { dosesOn, tickId } from '../../domain/health/doses';
import { paymentsMade } from '../../domain/history/expense';
import { readWorkbook } from '../../domain/history/import/workbook';
import { doubleDosesAmong } from '../../domain/sharing/doubleDose';
import { NO_LONGER_SHARED } from '../../domain/sharing/member';
import { backUp } from '../support/backup';
import { openYard, TODAY } from '../support/openYard';
import { jobsOf, lossesOf } from '../support/poorSignal';
import { pathFrom, samplePhoto, segmentAlong, YARD } from '../support/rides';
import { YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';

let offset = new Date(YARD_NOW).getTime() - Date.now();
const server = await startTestServer({ clock: { now: () => Date.now() + offset } });
afterAll(() => server.close());

const PHOTO = { size: 1, bytes: samplePhoto };
const TABLET = { product: 'Sample tablet', dose: '1', times: ['08:00'], firstDay: TODAY };
const noteOn = (horseId, notes, more = {}) => ({ horseId, notes, notedAt: toInstant(Date.now()), ...more });
const hasFile = ({ app }, mediaId) =>
  [...app.devices.files.stored.keys()].some((path) => path.endsWith(mediaId));

async function sync(...phones) {
  for (const { app } of phones) {
    app.setOnline(true);
    await app.sync();
  }
}

async function join(owner, role, { horses = 1, lastDay = undefined, member = undefined }: any = {}) {
  const horseIds = owner.horseIds.slice(0, horses);
  const yard = { horses: horseIds.map((id) => ({ id })) };
  member ??= await openYard(server, { ...(await server.signUp({ displayName: `Sample ${role}` })), yard });
  const { token } = await owner.app.stores.sharing.invite(horseIds, { role, lastDay });
  expect((await member.app.stores.sharing.accept(token)).sort()).toEqual(horseIds.toSorted());
  await sync(owner);
  return member;
}

async function sharedYard(role, options?) {
  const owner = await openYard(server);
  return { owner, member: await join(owner, role, options), horseId: owner.horseIds[0] };
}

const doseOn = ({ records }) => dosesOn(treatmentsIn(records)[0], TODAY, records.list('doses'))[0];
const mark = (phone, state) => phone.app.stores.doses.mark([doseOn(phone)], state);

test('a tick reaches the other open phone unasked, with its name', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  await owner.records.create('treatments', { ...TABLET, horseId });
  await expect.poll(() => member.records.list('treatments'), { timeout: 20_000 }).toHaveLength(1);
  await mark(member, 'given');
  await expect
    .poll(() => doseOn(owner), { timeout: 20_000 })
    .toMatchObject({ state: 'given', ticks: [{ doneByName: 'Sample carer' }] });

  const undo = await mark(owner, 'open');
  expect(doseOn(owner).state).toBe('open');
  await undo();
  await sync(owner);
  expect(doseOn(owner).ticks).toMatchObject([{ state: 'given', doneByName: 'Sample carer' }]);
});

test('two people apart make a double dose, and one person on two phones does not', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  await owner.records.create('treatments', { ...TABLET, horseId });
  await mark(owner, 'skipped');
  await sync(owner, member);
  const second = await openYard(server, member.rider);
  for (const phone of [owner, member, second]) phone.app.setOnline(false);
  for (const phone of [owner, member, second]) await mark(phone, 'given');
  const doubles = ({ records }) => doubleDosesAmong(records.list('doses'));

  await sync(member, second);
  expect(doubles(second)).toEqual([]);
  await sync(owner, member);
  expect(
    doubles(owner)[0]
      .ticks.map((tick) => tick.doneByName)
      .sort(),
  ).toEqual(['Sample carer', owner.rider.user.displayName].sort());
  expect(doubles(member)).toEqual(doubles(owner));

  await mark(member, 'open');
  await sync(member, owner);
  expect([doubles(owner), doseOn(owner).state]).toEqual([[], 'given']);
});

test('offline, a carer books, moves and logs care, and the owner’s costs and other horses stay as they were', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  const joint = await owner.book({ cost: '90', isCostShared: true });
  await sync(owner, member);
  expect(member.records.list('horses')).toHaveLength(1);
  expect([member.records.list('visits'), member.records.list('practitioners')]).toEqual([[], []]);
  expect(member.planned()).toMatchObject([{ id: joint[0], cost: null }]);
  const farrier = usualPractitioner(owner.records, horseId, 'farrier');

  member.app.setOnline(false);
  await member.run(markVisitDone, joint[0]);
  const [booked] = await member.book({ day: '2027-04-20' });
  await member.edit({ day: '2027-04-22' });
  expect(member.events([joint[0]])).toMatchObject([{ doneByName: 'Sample carer' }]);
  await expect(member.records.update('horses', horseId, { name: 'Mine' })).rejects.toThrow('Your role');
  await owner.records.update('practitioners', farrier.id, { phone: '02 61 91 00 09' });
  await sync(owner, member, owner);

  expect([jobsOf(member.app), lossesOf(member.app), lossesOf(owner.app)]).toEqual([[], [], []]);
  expect(owner.events([...joint, booked])).toMatchObject([
    { status: 'done', cost: '30.00', doneByName: 'Sample carer' },
    { status: 'planned', cost: '30.00' },
    { status: 'planned', cost: '30.00' },
    { scheduledAt: expect.stringContaining('2027-04-22'), practitionerId: farrier.id },
  ]);
  expect(usualPractitioner(member.records, horseId, 'farrier')).toMatchObject({
    name: farrier.name,
    phone: '02 61 91 00 09',
  });
});

test('a partner shares a visit’s cost between their own horse and a shared one, but not their yard’s expenses', async () => {
  const { owner, member, horseId } = await sharedYard('partner');
  const ownId = await member.records.create('horses', { name: 'Nougat', sex: 'gelding' });
  const ids = await member.book({
    horseIds: [horseId, ownId],
    kind: 'dentist',
    practitionerName: 'Sample dentist',
    cost: '50',
    isCostShared: true,
  });
  await member.edit({ day: '2027-03-12' });
  await member.records.create('expenses', { category: 'feed', amount: '10', day: TODAY });
  await sync(member, owner);
  const expected = { cost: '25.00', scheduledAt: expect.stringContaining('2027-03-12') };
  expect([jobsOf(member.app), member.events(ids), owner.events(ids)]).toMatchObject([
    [],
    [expected, expected],
    [expected, undefined],
  ]);
  expect(usualPractitioner(owner.records, horseId, 'dentist').name).toBe('Sample dentist');
  expect(paymentsMade(member.records.list('expenses'), member.records.list('horses'), TODAY)).toMatchObject([
    { horseIds: [ownId] },
  ]);
  const segments = [segmentAlong(pathFrom(YARD, [0, 0], [200, 0]))];
  expect(await member.rider.create('rides', { title: 'Sample ride', horseId, segments })).toMatchObject({
    horseId,
  });
});

const costsOn = (phone, ids) => phone.events(ids).map(({ cost }) => Number(cost));

test('a shared cost is paid once when a carer marks her horse done and the owner the others', async () => {
  const { owner, member } = await sharedYard('carer');
  const [hers, ...others] = await owner.book({ cost: '90', isCostShared: true });
  await sync(owner, member);
  await member.run(markVisitDone, hers);
  await sync(member, owner);
  const sharedCost = sharedCostOf(owner.records, owner.events(others));
  await owner.run(finishVisit, owner.events(others), { day: TODAY, seenIds: others, sharedCost });
  await sync(owner);
  expect(costsOn(owner, [hers, ...others])).toEqual([30, 30, 30]);
});

test('a hand-over leaves a shared cost to the others, keeps an earlier leaving day and passes on no future payment', async () => {
  const [owner, buyer] = [await openYard(server), await server.signUp()];
  const [soldId, , retiredId] = owner.horseIds;
  const [, staying] = await owner.book({
    horseIds: owner.horseIds.slice(0, 2),
    cost: '90',
    isCostShared: true,
  });
  await owner.records.update('horses', retiredId, { archiveReason: 'other', archivedOn: '2027-01-05' });
  for (const day of [TODAY, '2027-04-01'])
    await owner.records.create('expenses', { horseId: soldId, category: 'shows', amount: '40', day });
  await sync(owner);
  for (const id of [soldId, retiredId]) {
    const { token } = (await owner.rider.post(`/api/horses/${id}/hand-overs`, { costs: true })).body;
    await buyer.post(`/api/invitations/${token}/accept`);
  }
  await sync(owner);
  expect(costsOn(owner, [staying])).toEqual([90]);
  expect(owner.records.get('horses', retiredId)).toMatchObject({
    archiveReason: 'sold',
    archivedOn: '2027-01-05',
  });
  expect((await buyer.get('/api/expenses')).body.items).toMatchObject([{ day: TODAY }]);
});

test('of two rations that an owner and a partner set for one day, the later holds whole and the other is told', async () => {
  const { owner, member, horseId } = await sharedYard('partner');
  for (const [phone, meals] of [
    [owner, { morning: '1 L', forage: 'Hay' }],
    [member, { evening: '2 L' }],
  ]) {
    phone.app.setOnline(false);
    offset += MINUTE;
    for (const { app } of [owner, member]) app.advanceClock(MINUTE);
    await phone.app.stores.rations.add({ horseId, firstDay: TODAY, ...meals });
  }
  await sync(member, owner, member);
  for (const { records } of [owner, member])
    expect(records.list('rations')).toMatchObject([{ morning: null, evening: '2 L', forage: null }]);
  expect(lossesOf(owner.app)).toHaveLength(1);
});

test('a form left open says whether its horse was withdrawn or deleted', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  const save = ({ records }) => records.create('journalEntries', noteOn(horseId, 'Calm'));
  await owner.records.remove('horseMembers', member.records.membershipOf(horseId).id);
  await sync(owner, member);
  await expect(save(member)).rejects.toThrow(NO_LONGER_SHARED);
  await owner.records.remove('horses', horseId);
  await expect(save(owner)).rejects.toThrow('deleted');
});

test('an id that another account took first stops nobody’s tick or choice of vet', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  await owner.records.create('treatments', { horseId, ...TABLET });
  await sync(owner, member);
  const former = await server.signUp();
  const horse = await former.create('horses', { name: 'Nougat', sex: 'gelding' });
  const { id: treatmentId } = await former.create('treatments', { horseId: horse.id, ...TABLET });
  const tick = { treatmentId, day: TODAY, time: '08:00', state: 'skipped' };
  for (const [path, fields] of [
    [`doses/${tickId(doseOn(owner))}`, tick],
    [`doses/${tickId(doseOn(owner), member.rider.user.id)}`, tick],
    [
      `usual-practitioners/${usualPractitionerId(horseId, 'dentist')}`,
      { horseId: horse.id, trade: 'dentist' },
    ],
  ])
    expect((await former.put(`/api/${path}`, fields)).status).toBeLessThan(300);

  owner.app.setOnline(false);
  for (const state of ['skipped', 'given']) await mark(owner, state);
  await mark(member, 'given');
  for (const name of ['Sample A', 'Sample B']) {
    const id = await owner.records.create('practitioners', { name, trade: 'dentist' });
    await owner.records.save((batch) => setUsualPractitioner(batch, owner.records, horseId, 'dentist', id));
    await sync(member, owner, member);
  }
  for (const phone of [owner, member]) {
    expect(jobsOf(phone.app)).toEqual([]);
    expect(doseOn(phone).ticks).toMatchObject([{ state: 'given' }, { state: 'given' }]);
    expect(usualPractitioner(phone.records, horseId, 'dentist').name).toBe('Sample B');
  }
});

test('Call for help gives the vets of the rider’s horses, shared ones too, and the book’s while one has none', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  const addVet = ({ records }, name, phone) => records.create('practitioners', { name, trade: 'vet', phone });
  const choose = ({ records }, forId, vetId) =>
    records.save((batch) => setUsualPractitioner(batch, records, forId, 'vet', vetId));
  const listed = () => vetsToCall(member.app.stores).map(({ name, horseNames }) => [name, ...horseNames]);
  await choose(owner, horseId, await addVet(owner, 'Sample clinic', '02 61 91 00 01'));
  await sync(owner, member);
  await addVet(member, 'Sample former vet', '02 61 91 00 02');
  expect(listed()).toEqual([['Sample clinic', 'Comète']]);
  const ownId = await member.records.create('horses', { name: 'Nougat', sex: 'gelding' });
  expect(listed()).toEqual([['Sample clinic', 'Comète'], ['Sample former vet']]);
  await choose(member, ownId, await addVet(member, 'The clinic', '0261910001'));
  expect(listed()).toEqual([['Sample clinic', 'Comète', 'Nougat']]);
});

test('a carer logs a foaling, and their phone neither imports into the horse nor exports its costs', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  const care = { horseId, type: 'other', cost: '654.32' };
  const coveringId = await owner.records.create('careEvents', {
    ...care,
    subtype: 'covering',
    status: 'done',
    scheduledAt: '2026-04-20T10:00:00Z',
  });
  const term = await owner.records.create('careEvents', {
    ...care,
    coveringId,
    subtype: 'foaling',
    scheduledAt: '2027-03-26T10:00:00Z',
  });
  await sync(owner, member);
  await member.book({ kind: 'foaling', status: 'done', time: '05:00' });
  await sync(member, owner);
  expect(owner.events([term])).toMatchObject([{ status: 'cancelled' }]);

  const sheets = await readWorkbook(Buffer.from('horse,type,date\nComète,vet,2026-05-04\n'));
  const scope: any = { language: 'en', zone: 'Europe/Paris', now: Date.parse(YARD_NOW) };
  for (const phone of [owner, member]) {
    const plan = await previewImport(phone.app.stores, sheets, { language: 'en' });
    expect(plan.added).toHaveLength(Number(phone === owner));
    expect(JSON.stringify(spreadsheetFile(phone.records, scope)).includes('654.32')).toBe(phone === owner);
  }
});

test('a lower role takes invoices off the phone, and removal takes the rest and refuses unsent edits', async () => {
  const { owner, member, horseId } = await sharedYard('partner');
  const [invoice, photo] = [
    await owner.app.stores.media.add(PHOTO),
    await member.app.stores.media.add(PHOTO),
  ];
  await owner.records.create('papers', { horseId, mediaId: invoice, format: 'image', kind: 'invoice' });
  await member.records.create('journalEntries', noteOn(horseId, 'Sent', { mediaId: photo }));
  await sync(owner, member);
  await member.app.stores.media.uri(invoice);
  const { id } = member.records.membershipOf(horseId);

  await owner.app.stores.sharing.change(id, { role: 'carer' });
  await sync(member);
  expect([member.records.list('papers'), hasFile(member, invoice), hasFile(member, photo)]).toEqual([
    [],
    false,
    true,
  ]);
  expect(member.records.list('careEvents').filter(({ cost }) => cost)).toEqual([]);

  member.app.setOnline(false);
  await member.records.create('journalEntries', noteOn(horseId, 'Unsent'));
  await owner.app.stores.sharing.end(id);
  await sync(member);
  expect(jobsOf(member.app)).toMatchObject([
    { refusal: NO_LONGER_SHARED, payload: { fields: { notes: 'Unsent' } } },
  ]);
  expect([await member.app.devices.database.read('SELECT * FROM records'), hasFile(member, photo)]).toEqual([
    [],
    false,
  ]);

  await member.rider.delete('/api/me');
  await sync(owner);
  expect(owner.records.list('journalEntries')).toMatchObject([
    { notes: 'Sent', doneByName: null, addedBy: null },
  ]);
  expect((await owner.rider.get(`/api/media/${photo}`)).status).toBe(200);
});

test('the last day ends access, also on a phone with no signal, and more days bring the horse back', async () => {
  const { owner, member, horseId } = await sharedYard('viewer', { lastDay: TODAY });
  const { id } = member.records.membershipOf(horseId);
  const history = member.records.list('careEvents').length;
  member.app.setOnline(false);
  await owner.app.stores.sharing.change(id, { lastDay: '2027-03-11' });
  member.app.setClock(Date.now() + (offset += DAY));
  await member.records.dropExpiredHorses();
  expect(await member.app.devices.database.read('SELECT * FROM records')).toEqual([]);
  await sync(member);
  expect(member.records.list('careEvents')).toHaveLength(history);

  offset += DAY;
  expect((await member.rider.get(`/api/horses/${horseId}`)).status).toBe(404);
  await endExpiredMemberships(server.services);
  offset -= 2 * DAY;
  await sync(member, owner);
  expect([member.records.list('horses'), owner.records.list('horseMembers')]).toEqual([[], []]);
});

test('the owner sees a member’s deletions and undoes them, with what hung on them', async () => {
  const { owner, member, horseId } = await sharedYard('partner');
  const episodeId = await owner.records.create('episodes', {
    horseId,
    title: 'Sample abscess',
    startedOn: TODAY,
  });
  const noteId = await owner.records.create('journalEntries', noteOn(horseId, 'Lame', { episodeId }));
  const treatmentId = await owner.records.create('treatments', { ...TABLET, horseId });
  await mark(owner, 'given');
  const lateId = await owner.records.create('doses', {
    treatmentId,
    day: TODAY,
    time: '20:00',
    state: 'given',
  });
  await sync(owner, member);
  await member.records.remove('doses', lateId);
  await member.records.remove('treatments', treatmentId);
  await member.records.remove('episodes', episodeId);
  await sync(member, owner);

  const deletionOf = (name) => owner.records.where('deletions', 'collection', name)[0];
  expect(deletionOf('treatments')).toMatchObject({
    doneByName: 'Sample partner',
    attached: 1,
    fields: TABLET,
  });
  const { undoDeletion } = owner.app.stores.sharing;
  await expect(undoDeletion(deletionOf('doses').id)).rejects.toThrow('Undo that deletion first');
  for (const name of ['treatments', 'doses', 'episodes']) await undoDeletion(deletionOf(name).id);
  await sync(member);
  expect(doseOn(member)).toMatchObject({ state: 'given', ticks: [{ doneBy: owner.rider.user.id }] });
  expect(member.records.list('doses')).toHaveLength(2);
  expect(member.records.get('journalEntries', noteId).episodeId).toBe(member.records.list('episodes')[0].id);
  expect([owner.records.list('deletions'), lossesOf(owner.app)]).toEqual([[], []]);
});

test('whoever typed something under a horse that was deleted unseen is told', async () => {
  const { owner, member, horseId } = await sharedYard('carer');
  const second = await openYard(server, owner.rider);
  for (const phone of [member, second]) await phone.records.create('journalEntries', noteOn(horseId, 'Seen'));
  await sync(member, second, owner);
  owner.app.setOnline(false);
  await owner.records.remove('horses', horseId);
  for (const phone of [member, second])
    await phone.records.create('journalEntries', noteOn(horseId, 'Unseen'));
  await sync(member, second, owner, member, second);
  for (const { app } of [member, second])
    expect(lossesOf(app)).toMatchObject([{ collection: 'journalEntries', fields: { notes: 'Unseen' } }]);
});

test('after a restore from before it joined, a member’s phone that returns first loses nothing and takes nothing', async () => {
  const owner = await openYard(server);
  const [horseId] = owner.horseIds;
  const member = await openYard(server, {
    ...(await server.signUp({ displayName: 'Sample carer' })),
    yard: owner.rider.yard,
  });
  const restore = await backUp(server);
  await owner.records.create('treatments', { ...TABLET, horseId });
  await join(owner, 'carer', { member });
  owner.app.setOnline(false);
  const mediaId = await member.app.stores.media.add(PHOTO);
  await member.records.create('journalEntries', noteOn(horseId, 'Sent', { mediaId }));
  await mark(member, 'given');
  await sync(member);
  member.app.setOnline(false);
  await member.records.create('journalEntries', noteOn(horseId, 'Unsent'));

  await restore();
  await sync(member, member);
  expect(member.records.list('horses')).toEqual([]);
  await sync(owner, owner, member, member, owner);
  expect([jobsOf(member.app), jobsOf(owner.app)]).toEqual([[], []]);
  for (const phone of [owner, member]) {
    expect(doseOn(phone).ticks).toMatchObject([{ doneByName: 'Sample carer' }]);
    expect(
      phone.records
        .list('journalEntries')
        .map(({ notes }) => notes)
        .sort(),
    ).toEqual(['Sent', 'Unsent']);
    expect((await phone.rider.get(`/api/media/${mediaId}`)).status).toBe(200);
  }
});

test.for([{}, { notes: true, costs: true, invoices: true }])('a hand-over with %j', async (choices: any) => {
  const { owner, member: buyer, horseId } = await sharedYard('viewer');
  const { records } = owner;
  const [careEventId] = await owner.book({ day: '2027-05-01' });
  for (const kind of ['passport', 'invoice'])
    await records.create('papers', {
      horseId,
      kind,
      careEventId,
      format: 'image',
      mediaId: await owner.app.stores.media.add(PHOTO),
    });
  await records.create('journalEntries', noteOn(horseId, 'Private'));
  await records.create('expenses', {
    horseId,
    category: 'board',
    amount: '321.09',
    day: '2027-01-01',
    repeat: 'monthly',
  });
  await records.create('treatments', { ...TABLET, horseId });
  await mark(owner, 'given');
  await owner.book({ horseIds: [horseId], status: 'done', time: '07:00', cost: '123.45', notes: 'Private' });
  await sync(owner);

  const { token } = await owner.app.stores.sharing.offerHorse(horseId, choices);
  const [boughtId] = await buyer.app.stores.sharing.accept(token);
  await expect(buyer.app.stores.sharing.accept(token)).rejects.toMatchObject({ status: 404 });
  await sync(owner);
  expect(records.get('horses', horseId)).toMatchObject({ archiveReason: 'sold', archivedOn: TODAY });
  const done = records.where('careEvents', 'horseId', horseId).filter(({ status }) => status === 'done');
  await owner.rider.delete('/api/me');
  await sync(buyer);

  expect(buyer.records.list('horses')).toMatchObject([
    { id: boughtId, ownerId: buyer.rider.user.id, archiveReason: null },
  ]);
  expect([buyer.records.list('careEvents').length, doseOn(buyer).state]).toEqual([done.length, 'given']);
  const held = JSON.stringify(await buyer.app.devices.database.read('SELECT record FROM records'));
  for (const secret of ['Private', '123.45', '321.09', 'invoice'])
    expect(held.includes(secret), secret).toBe(!!choices.notes);
  for (const secret of [owner.rider.user.id, ...owner.horseIds]) expect(held).not.toContain(secret);
  for (const { lastDay } of buyer.records.list('expenses')) expect(lastDay).toBe(TODAY);
  for (const { mediaId } of buyer.records.list('papers'))
    expect((await buyer.rider.get(`/api/media/${mediaId}`)).status).toBe(200);
});
