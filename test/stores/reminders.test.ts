import { routineId } from '@licol/domain/care/routine';
import { DAY, HOUR, MINUTE, toInstant } from '@licol/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import { startHeadlessApp } from '../support/headlessApp';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const NOW = '2027-03-01T07:30:00+01:00';
const utc = (parisTime: string) => new Date(`2027-${parisTime}:00+01:00`).toISOString();

async function openApp(state: any = {}) {
  const rider = state.as ?? (await server.signUp());
  const app = await startHeadlessApp(server, { now: NOW, ...state, as: rider });
  const settled = async () => {
    await app.stores.reminders.replan();
    return app.phone.getState();
  };
  const addHorse = (name: string) => app.stores.records.create('horses', { name, sex: 'mare' });
  const horseId = await addHorse('Comète');
  return Object.assign(app, {
    rider,
    horseId,
    addHorse,
    book: (fields = {}) =>
      app.stores.records.create('careEvents', {
        horseId,
        type: 'farrier',
        scheduledAt: utc('03-02T10:00'),
        reminderMinutes: 60,
        ...fields,
      }),
    prescribe: (fields = {}) =>
      app.stores.records.create('treatments', {
        horseId,
        product: 'Sample tablet',
        dose: '1 tablet',
        times: ['08:00'],
        firstDay: '2027-03-01',
        ...fields,
      }),
    addRoutine: (kind, startedOn: string) =>
      app.stores.records.create(
        'routines',
        { horseId, kind, every: 6, unit: 'weeks', startedOn },
        routineId(horseId, kind),
      ),
    scheduled: async () => (await settled()).scheduled.toSorted((a, b) => a.at - b.at),
    times: async () => (await settled()).scheduled.map(({ at }) => toInstant(at)).sort(),
    tray: async () => (await settled()).fired.filter(({ dismissed }) => !dismissed),
    /** Moves the clock to the next reminder, and returns it. */
    async waitForNext() {
      app.setClock(Math.min(...(await settled()).scheduled.map(({ at }) => at)));
      return (await settled()).fired.at(-1);
    },
  });
}

describe('the schedule follows the records', () => {
  test('a save alone schedules the reminder and asks for permission, with no signal', async () => {
    const app = await openApp({ online: false });
    await app.scheduled();
    expect(app.phone.getState().permissions.notifications).toBeUndefined();
    const id = await app.book({ practitionerName: 'Sample farrier' });
    await expect.poll(() => app.phone.getState().permissions.notifications).toBe('granted');
    expect(app.phone.getState().scheduled).toMatchObject([
      {
        at: Date.parse(utc('03-02T09:00')),
        title: 'Farrier · Comète',
        body: 'Today at 10:00 · Sample farrier',
        link: `care-events/${id}`,
      },
    ]);
  });

  test('an event moved from 10:00 to 15:00, then deleted, leaves no reminder', async () => {
    const app = await openApp();
    const id = await app.book();
    expect(await app.times()).toEqual([utc('03-02T09:00')]);
    await app.stores.records.update('careEvents', id, { scheduledAt: utc('03-02T15:00') });
    expect(await app.times()).toEqual([utc('03-02T14:00')]);
    await app.stores.records.remove('careEvents', id);
    expect(await app.times()).toEqual([]);
  });

  test('last year’s vaccine with a reminder is saved, and nothing is scheduled', async () => {
    const app = await openApp();
    await app.book({ type: 'vaccination', scheduledAt: '2026-03-01T10:00:00Z' });
    expect([await app.times(), await app.tray()]).toEqual([[], []]);
    expect(app.stores.reminders.state.getState().failed).toBe(false);
  });

  test('closing the app leaves the reminders, and opening it restores those that the phone lost', async () => {
    const app = await openApp();
    await app.book({ extraReminderMinutes: [0, 24 * 60] });
    const times = await app.times();
    await app.runtime.stop();
    expect(app.phone.getState().scheduled).toHaveLength(3);
    app.phone.setState({ scheduled: [] });
    await app.reopen();
    await expect.poll(() => app.phone.getState().scheduled).toHaveLength(3);
    expect(await app.times()).toEqual(times);
  });

  test('a second phone gets the reminders, in its own language', async () => {
    const first = await openApp();
    await first.book();
    await first.sync();
    const second = await openApp({ as: first.rider, language: 'fr' });
    await second.sync();
    expect(await second.scheduled()).toMatchObject([{ body: 'Aujourd’hui à 10:00' }]);
    await second.runtime.setLanguage('en');
    await expect.poll(() => second.phone.getState().scheduled).toMatchObject([{ body: 'Today at 10:00' }]);
  });

  test('an archived horse is silent', async () => {
    const app = await openApp();
    await Promise.all([app.book(), app.prescribe(), app.addRoutine('dentist', '2027-03-10')]);
    expect(await app.times()).not.toEqual([]);
    await app.stores.records.update('horses', app.horseId, { archiveReason: 'sold' });
    expect(await app.times()).toEqual([]);
  });

  test.each([
    ['android', 50],
    ['ios', 64],
  ])('90 reminders stay under the limit of %s, and are topped up at the next launch', async (os, limit) => {
    const app = await openApp({ os, online: false });
    for (let day = 1; day <= 90; day++)
      await app.book({ scheduledAt: toInstant(Date.parse(NOW) + day * DAY) });
    const before = await app.scheduled();
    expect(before.length).toBeLessThan(limit);
    expect(before.at(-1).title).toBe('Open Licol to keep your reminders coming');
    await app.runtime.stop();
    app.setClock(before.at(-1).at);
    await app.reopen();
    expect(await app.scheduled()).toHaveLength(90 - (before.length - 1));
  });

  test('an unchanged plan asks nothing of the phone, and a changed permission sets every alarm again', async () => {
    const app = await openApp({ permissions: { notifications: 'granted' } });
    await app.book();
    const { scheduled } = (await app.scheduled(), app.phone.getState());
    await app.addHorse('Ulysse');
    await app.scheduled();
    expect(app.phone.getState().scheduled).toBe(scheduled);
    app.phone.setState({ permissions: { notifications: 'granted', exactAlarms: 'denied' } });
    expect(await app.scheduled()).toEqual(scheduled);
    expect(app.phone.getState().scheduled).not.toBe(scheduled);
  });

  test('a reminder that the phone holds back is shown once when the app opens', async () => {
    const app = await openApp();
    await app.book();
    const scheduled = await app.scheduled();
    await app.runtime.stop();
    app.phone.setState({ scheduled: [] });
    app.setClock(scheduled[0].at + 20 * MINUTE);
    app.phone.setState({ scheduled });
    await app.reopen();
    expect(await app.times()).toEqual([]);
    app.phone.setState({ scheduled });
    await app.tray();
    expect(app.phone.getState().fired).toMatchObject([{ title: 'Farrier · Comète' }]);
  });

  test('one refusal by the phone costs no other reminder, is told, and is tried again', async () => {
    const app = await openApp({ permissions: { notifications: 'granted' } });
    const { schedule } = app.devices.notifications;
    app.devices.notifications.schedule = (notice) =>
      notice.body.startsWith('Tomorrow') ? Promise.reject(new Error('Refused')) : schedule(notice);
    await app.book({ extraReminderMinutes: [24 * 60] });
    expect(await app.times()).toEqual([utc('03-02T09:00')]);
    expect(app.stores.reminders.state.getState().failed).toBe(true);
    app.devices.notifications.schedule = schedule;
    await expect.poll(() => app.phone.getState().scheduled).toHaveLength(2);
  });
});

describe('Done and Snooze, with the app in the background', () => {
  const inBackground = () => openApp({ inFront: false, permissions: { notifications: 'granted' } });

  test('a visit to two horses has one reminder, whose Done reaches the server for both', async () => {
    const app = await inBackground();
    const visitId = crypto.randomUUID();
    const ids = [
      await app.book({ visitId }),
      await app.book({ visitId, horseId: await app.addHorse('Ulysse') }),
    ];
    expect(await app.scheduled()).toMatchObject([{ title: 'Farrier · Comète, Ulysse' }]);
    await app.tapNotification((await app.waitForNext()).id, 'done');
    for (const id of ids) expect((await app.rider.get(`/api/care-events/${id}`)).body.status).toBe('done');
  });

  test('a snooze survives a restart, and never passes the appointment', async () => {
    const app = await inBackground();
    await app.book({ reminderMinutes: 15 });
    await app.tapNotification((await app.waitForNext()).id, 'snooze');
    await app.reopen();
    expect(await app.times()).toEqual([utc('03-02T10:00')]);
  });

  test('an old reminder leaves the tray when its event moves, and its Done does nothing', async () => {
    const app = await inBackground();
    const id = await app.book();
    const notice = await app.waitForNext();
    await app.stores.records.update('careEvents', id, { scheduledAt: utc('03-09T10:00') });
    expect(await app.tray()).toEqual([]);
    await app.tapNotification(notice.id, 'done');
    expect(app.stores.records.get('careEvents', id).status).toBe('planned');
  });

  test('an unbooked routine reminds at the chosen hour, nudges weekly, and Done moves it on', async () => {
    const app = await inBackground();
    await app.stores.reminders.settings.save({ dueTime: '18:30' });
    await app.addRoutine('farrier', '2027-03-02');
    const next = async () =>
      app.waitForNext().then(({ id, at, body }) => ({ id, seen: [toInstant(at), body] }));
    const due = await next();
    expect(due.seen).toEqual([utc('03-02T18:30'), 'Due today, and not booked yet.']);
    await app.tapNotification(due.id, 'snooze');
    expect((await next()).seen).toEqual([utc('03-03T18:30'), '1 day overdue, and not booked yet.']);
    const nudge = await next();
    expect(nudge.seen).toEqual([utc('03-09T18:30'), '7 days overdue, and not booked yet.']);
    await app.tapNotification(nudge.id, 'done');
    expect(await app.tray()).toEqual([]);
    expect((await next()).seen).toEqual(['2027-04-06T16:30:00.000Z', 'Due Tue 20 Apr, and not booked yet.']);
  });

  test('the nudge after a visit that nobody confirmed asks about it, and Done completes that visit', async () => {
    const app = await inBackground();
    await app.addRoutine('farrier', '2027-03-01');
    await app.book({ reminderMinutes: null });
    const nudge = await app.waitForNext();
    expect(nudge.body).toBe('7 days overdue. Did the visit take place?');
    await app.tapNotification(nudge.id, 'done');
    expect(app.stores.records.list('careEvents')).toMatchObject([
      { status: 'done', scheduledAt: utc('03-02T10:00') },
    ]);
  });

  test('doses of one moment share a reminder, and two phones that tick them make one tick each', async () => {
    const app = await inBackground();
    await app.prescribe();
    await app.prescribe({ product: 'Sample paste', dose: '5 ml' });
    await app.sync();
    const other = await openApp({ as: app.rider, permissions: { notifications: 'granted' } });
    await other.sync();
    other.setOnline(false);
    for (const phone of [app, other]) {
      const notice = await phone.waitForNext();
      expect(notice).toMatchObject({ title: '2 doses to give', channel: 'doses' });
      await phone.tapNotification(notice.id, 'done');
    }
    other.setOnline(true);
    await other.sync();
    const tick = { day: '2027-03-01', time: '08:00', state: 'given' };
    expect((await app.rider.get('/api/doses')).body.items).toMatchObject([tick, tick]);
  });

  test('a snoozed dose that is then given does not come back', async () => {
    const app = await inBackground();
    const id = await app.prescribe({ lastDay: '2027-03-01' });
    await app.tapNotification((await app.waitForNext()).id, 'snooze');
    expect(await app.times()).toHaveLength(1);
    const treatment = app.stores.records.get('treatments', id);
    await app.stores.treatments.mark({ treatment, day: '2027-03-01', time: '08:00', state: 'open' }, 'given');
    expect(await app.times()).toEqual([]);
  });

  test('a Done that cannot be saved says so, and can be pressed again', async () => {
    const app = await inBackground();
    const id = await app.book();
    const notice = await app.waitForNext();
    app.phone.setState({ storageFull: true });
    await app.tapNotification(notice.id, 'done');
    expect((await app.tray())[0].body).toMatch('could not be saved');
    app.phone.setState({ storageFull: false });
    await app.tapNotification(notice.id, 'done');
    expect(app.stores.records.get('careEvents', id).status).toBe('done');
  });
});

describe('when the account leaves', () => {
  test('signing out clears what is scheduled and shown, and coming back restores the schedule', async () => {
    const app = await openApp({ permissions: { notifications: 'granted' } });
    await app.book({ extraReminderMinutes: [24 * 60] });
    await app.waitForNext();
    await app.runtime.setSession(null);
    expect([await app.times(), await app.tray()]).toEqual([[], []]);
    await app.runtime.setSession((await server.signUp()).session);
    expect(await app.times()).toEqual([]);
    await app.runtime.setSession(app.rider.session);
    expect(await app.times()).toEqual([utc('03-02T09:00')]);
  });

  test('a session that ends in the background says that reminders have stopped', async () => {
    const app = await openApp({ inFront: false, permissions: { notifications: 'granted' } });
    await app.book({ scheduledAt: toInstant(Date.parse(NOW) + 5 * HOUR) });
    await Promise.all([app.sync(), app.scheduled()]);
    await app.rider.post('/api/auth/sign-out');
    await app.sync();
    await expect.poll(() => app.stores.accountId).toBeNull();
    expect(await app.times()).toEqual([]);
    expect(await app.tray()).toMatchObject([{ title: 'Your reminders have stopped' }]);
  });
});
