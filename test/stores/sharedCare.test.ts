import { afterAll, expect, test } from 'vitest';
import { treatmentsIn } from '../../client/stores/health/treatments';
import { addExpense } from '../../client/stores/history/expenses';
import { dosesOn } from '../../domain/health/doses';
import { unseenDeeds } from '../../domain/sharing/activity';
import { startHeadlessApp } from '../support/headlessApp';
import { startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

const at = (moment: string) => Date.parse(`2027-04-${moment}+02:00`);
const MONDAY = '2027-04-12';
const offset = at('12T07:00') - Date.now();
const server = await startTestServer({ clock: { now: () => Date.now() + offset } });
afterAll(() => server.close());

async function sharedHorse(role = 'carer', treatment = {}) {
  const [owner, member] = [
    await server.signUp({ displayName: 'Anne' }),
    await server.signUp({ displayName: 'Léa' }),
  ];
  const { id: horseId } = await owner.create('horses', { name: 'Nougat', sex: 'gelding' });
  const { id: treatmentId } = await owner.create('treatments', {
    horseId,
    product: 'Sample tablet',
    dose: '1',
    times: ['08:00'],
    firstDay: MONDAY,
    ...treatment,
  });
  await share(owner, member, horseId, role);
  return { owner, member, horseId, tick: { treatmentId, day: MONDAY, time: '08:00', state: 'given' } };
}

async function phoneOf(account, state = {}) {
  const app = await startHeadlessApp(server, {
    as: account,
    now: at('12T07:00'),
    permissions: { notifications: 'granted' },
    ...state,
  });
  await app.sync();
  await app.stores.reminders.replan();
  return app;
}

const trayOf = (app) => app.phone.getState().fired.filter(({ dismissed }) => !dismissed);
const planOf = (app) =>
  app.stores.reminders.replan().then(() => app.stores.reminders.state.getState().upcoming);
const mark = ({ stores: { records, doses } }, state) =>
  doses.mark(dosesOn(treatmentsIn(records)[0], MONDAY, records.list('doses')), state);

test('a member is reminded on their days alone, on each of their phones, and the owner as before', async () => {
  const { owner, member, horseId } = await sharedHorse('carer', { lastDay: '2027-04-18' });
  for (const day of [14, 15])
    await owner.create('care-events', {
      horseId,
      type: 'vet',
      scheduledAt: `2027-04-${day}T12:00Z`,
      reminderMinutes: 1440,
    });
  await (
    await phoneOf(member)
  ).stores.reminders.settings.saveForHorse({ horseId, kinds: ['dose', 'visit'], weekdays: [1, 3] });
  await expect.poll(async () => (await member.get('/api/reminder-settings')).body.items).toHaveLength(1);
  expect((await planOf(await phoneOf(member))).map((notice) => notice.at)).toEqual(
    ['12T08:00', '13T14:00', '14T08:00'].map(at),
  );
  expect(await planOf(await phoneOf(owner))).toHaveLength(9);
});

test('a viewer is reminded only on asking, and with no Done', async () => {
  const { member, horseId } = await sharedHorse('viewer', { schedule: { kind: 'weekdays', weekdays: [2] } });
  const app = await phoneOf(member);
  const choose = (weekdays) =>
    app.stores.reminders.settings
      .saveForHorse({ horseId, kinds: ['dose'], weekdays })
      .then(() => planOf(app));
  expect(await planOf(app)).toEqual([]);
  // A treatment for life that never falls on the chosen day.
  expect(await choose([5])).toEqual([]);
  expect((await choose([2]))[0]).toMatchObject({ at: at('13T08:00'), actions: [{ id: 'snooze' }] });
});

test.for([
  ['before the check never rings', '12T07:40', 0],
  ['after the check is withdrawn as it rings', '12T07:55', 1],
] as const)('on a sleeping Android, the reminder of a dose given %s', async ([, givenAt, rings]) => {
  const { owner, member, tick } = await sharedHorse();
  const app = await phoneOf(owner, { os: 'android', inFront: false });
  app.setClock(at(givenAt));
  await app.sync();
  // Asleep, the phone hears no nudge.
  const { accountEvents } = server.services;
  const { emit } = accountEvents;
  accountEvents.emit = async () => {};
  await member.create('doses', tick).finally(() => (accountEvents.emit = emit));
  app.setClock(at(rings ? '12T08:00' : '12T07:50'));
  await expect.poll(() => app.stores.records.list('doses')).toHaveLength(1);
  await planOf(app);
  app.setClock(at('12T08:01'));
  expect([app.phone.getState().fired.length, trayOf(app)]).toEqual([rings, []]);
});

test('both are told of a double dose once, also after a restart, until one takes their tick back', async () => {
  const { owner, member, tick } = await sharedHorse();
  const app = await phoneOf(member);
  app.setOnline(false);
  await mark(app, 'given');
  await owner.create('doses', tick);
  app.setOnline(true);
  await app.sync();
  await app.reopen();
  await app.sync();
  expect(app.phone.getState().fired).toMatchObject([
    { title: 'Double dose · Nougat', body: expect.stringMatching(/Anne, \d/) },
  ]);
  expect(trayOf(await phoneOf(owner))).toMatchObject([{ body: expect.stringContaining('Léa, 07:00') }]);
  await mark(app, 'open');
  await app.sync();
  expect([trayOf(app), app.stores.doubleDoses.recent()]).toEqual([[], []]);
});

test('a dose that someone else ticked can be said to have been given again', async () => {
  const { owner, member, tick } = await sharedHorse();
  await member.create('doses', tick);
  const { records, doses, doubleDoses } = (await phoneOf(owner)).stores;
  const dose = () => dosesOn(treatmentsIn(records)[0], MONDAY, records.list('doses'))[0];
  expect(doses.givenByOthers(dose())).toMatchObject([{ doneByName: 'Léa' }]);
  await doses.giveToo(dose());
  expect([doubleDoses.recent().length, doses.givenByOthers(dose())]).toEqual([1, []]);
});

test('what others did is news until it has been shown, even when it arrives after a later visit', async () => {
  const { owner, member, horseId } = await sharedHorse();
  const [app, away] = [await phoneOf(owner), await phoneOf(member)];
  const news = () =>
    unseenDeeds(
      app.stores.activity.deeds(),
      app.stores.activity.lastVisit.getState(),
      app.devices.clock.now(),
    ).map(({ collection }) => collection);
  away.setOnline(false);
  await mark(away, 'given');
  await member.create('journal-entries', { horseId, notes: 'Sample note', notedAt: '2027-04-12T05:00Z' });
  await app.sync();
  expect(news()).toEqual(['journalEntries']);
  app.setClock(at('13T12:00'));
  app.stores.activity.noteShown();
  app.phone.setState({ inFront: false });
  await expect.poll(news).toEqual([]);
  away.setOnline(true);
  await away.sync();
  await app.reopen();
  await app.sync();
  expect(news()).toEqual(['doses']);
});

test('a partner’s expense is for the shared horse alone', async () => {
  const { member, horseId } = await sharedHorse('partner');
  const { id: ownId } = await member.create('horses', { name: 'Ulysse', sex: 'gelding' });
  const { records } = (await phoneOf(member)).stores;
  const add = (horseIds) =>
    records.save((batch) =>
      addExpense(batch, records, { category: 'board', amount: '10', day: MONDAY, horseIds } as any),
    );
  await expect(add([horseId, ownId])).rejects.toHaveProperty('fields.horseIds');
  await add([horseId]);
  expect(records.list('expenses')).toMatchObject([{ horseId }]);
});
