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
    const treatmentId = await app.prescribe({ lastDay: '2027-03-01' });
    await app.tapNotification((await app.waitForNext()).id, 'snooze');
    expect(await app.times()).toHaveLength(1);
    await app.stores.records.create('doses', {
      treatmentId,
      day: '2027-03-01',
      time: '08:00',
      state: 'given',
    });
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

describe('what the tray says stays true', () => {
  async function threeDaysAway() {
    const app = await openApp({ permissions: { notifications: 'granted' } });
    await app.book({ extraReminderMinutes: [24 * 60] });
    await app.prescribe({ times: ['08:00', '20:00'] });
    await app.addRoutine('dentist', '2027-03-03');
    const scheduled = await app.scheduled();
    await app.runtime.stop();
    return { app, scheduled, back: Date.parse(utc('03-04T07:00')) };
  }
  const summary = {
    title: 'Reminders to catch up',
    body: [
      '6 doses not ticked since Mon 1 Mar',
      'Farrier · Comète · Tue 2 Mar at 10:00. Did the visit take place?',
      'Dentist · Comète · 1 day overdue',
    ].join('\n'),
  };

  test('nine alarms held back three days come as one summary, with no Done', async () => {
    const { app, scheduled, back } = await threeDaysAway();
    expect(scheduled.filter(({ at }) => at < back)).toHaveLength(9);
    app.phone.setState({ scheduled: [] });
    app.setClock(back);
    app.phone.setState({ scheduled });
    await app.reopen();
    expect((await app.tray())[0].actions).toBeUndefined();
    expect(app.phone.getState().fired).toMatchObject([summary]);
  });

  test('nine that came unseen are folded too, and the summary shrinks without ringing as care is done', async () => {
    const { app, back } = await threeDaysAway();
    app.setClock(back);
    await app.reopen();
    expect(await app.tray()).toMatchObject([summary]);
    const { records } = app.stores;
    await records.remove('treatments', records.list('treatments')[0].id);
    expect((await app.tray())[0].body).toMatch(/^Farrier/);
    expect(app.phone.getState().fired).toHaveLength(10);
  });

  test('a round in the tray no longer names a drug that was stopped since', async () => {
    const app = await openApp({ permissions: { notifications: 'granted' } });
    const id = await app.prescribe();
    await app.prescribe({ product: 'Sample paste', dose: '5 ml' });
    expect((await app.waitForNext()).body).toContain('Sample tablet');
    await app.stores.treatments.stop({ id });
    expect(await app.tray()).toMatchObject([
      { title: 'Sample paste · Comète', body: '08:00 · 5 ml · By mouth' },
    ]);
  });
});

describe('wording', () => {
  test('care is called by its title, and an all-day show has its day and no hour, in Martinique too', async () => {
    const app = await openApp({ zone: 'America/Martinique' });
    const show = { type: 'other', subtype: 'show', title: 'Sample Cup', allDay: true };
    await app.book({ ...show, scheduledAt: '2027-03-28T12:00:00Z', reminderMinutes: 2 * 24 * 60 });
    expect(await app.scheduled()).toMatchObject([
      { title: 'Sample Cup · Comète', body: 'Sun 28 Mar', at: Date.parse('2027-03-26T09:00:00-04:00') },
    ]);
  });

  test('a named routine has its name, and a paused one waits', async () => {
    const app = await openApp();
    const blood = { horseId: app.horseId, kind: 'vet', title: 'ACTH test', every: 12, unit: 'months' };
    await app.stores.records.create('routines', {
      ...blood,
      startedOn: '2027-03-01',
      pausedUntil: '2027-10-01',
    });
    const [first] = await app.scheduled();
    expect([first.title, toInstant(first.at)]).toEqual(['ACTH test · Comète', '2027-10-01T07:00:00.000Z']);
  });
});

describe('with no JavaScript running', () => {
  test.each(['done', 'snooze'])('%s on an iPhone whose app was swiped away is not lost', async (action) => {
    const app = await openApp({ os: 'ios', permissions: { notifications: 'granted' } });
    await app.prescribe({ lastDay: '2027-03-01' });
    const notice = await app.waitForNext();
    await app.runtime.stop();
    await app.tapNotification(notice.id, action);
    await app.reopen();
    const effects = async () => (action === 'done' ? app.stores.records.list('doses') : app.times());
    await expect.poll(effects).toHaveLength(1);
  });

  test('Android moves 08:00 to a new time zone without the app being opened', async () => {
    const app = await openApp({ inFront: false, permissions: { notifications: 'granted' } });
    await app.prescribe({ firstDay: '2027-03-02', lastDay: '2027-03-02' });
    await Promise.all([app.sync(), app.scheduled()]);
    await app.scheduled();
    app.phone.setState({ zone: 'America/Martinique' });
    await app.runUpkeep();
    expect(app.phone.getState().scheduled).toMatchObject([{ at: Date.parse('2027-03-02T08:00:00-04:00') }]);
  });
});

describe('settings', () => {
  test('they follow the account, and two phones that change different ones keep both', async () => {
    const first = await openApp();
    const second = await openApp({ as: first.rider, online: false });
    await first.stores.reminders.settings.save({ dueTime: '18:30' });
    await second.stores.reminders.settings.save({ leadMinutes: [15] });
    second.setOnline(true);
    for (const phone of [first, second, first]) await phone.sync();
    for (const phone of [first, second])
      expect(phone.stores.reminders.settings.getState()).toMatchObject({
        dueTime: '18:30',
        leadMinutes: [15],
      });
  });

  test('those that 1.0.0 kept on the phone move to the account', async () => {
    const app = await openApp();
    await app.stores.saved.write('reminders.settings', { leadMinutes: [0], dueTime: '07:15' });
    await app.reopen();
    await app.sync();
    expect((await app.rider.get('/api/reminder-settings')).body.items).toMatchObject([
      { leadMinutes: [0], dueTime: '07:15' },
    ]);
  });

  test('exact alarms are asked for at the first reminder, once', async () => {
    const app = await openApp({ permissions: { notifications: 'granted', exactAlarms: 'denied' } });
    const asks = () => app.scheduled().then(() => app.stores.reminders.state.getState().asksForExactAlarms);
    expect(await asks()).toBe(false);
    await app.book();
    expect(await asks()).toBe(true);
    await app.stores.reminders.answerExactAlarms(false);
    await app.reopen();
    expect(await asks()).toBe(false);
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
