import { DateTime } from 'luxon';
import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { signUpWithYard, YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const YEAR_END = Date.parse('2028-03-10T12:00:00Z');
const ALL = 'Comète, Nougat, Ulysse';

const plusDays = (day: string, days: number) => DateTime.fromISO(day).plus({ days }).toISODate();
const series = (first: string, step: number, length: number) =>
  Array.from({ length }, (_, index) => plusDays(first, index * step));
const at = (time: string, title: string, days: string[]) => days.map((day) => `${day} ${time} ${title}`);

const SHOEINGS = series('2027-03-16', 42, 9);
const EXPECTED = [
  ...at('08:00', 'Sample tablet · Nougat', series('2027-03-11', 1, 366)),
  ...at('09:00', `Farrier · ${ALL}`, ['2027-03-14', ...series('2027-04-13', 42, 8), ...SHOEINGS]),
  ...at('10:00', `Farrier · ${ALL}`, series('2027-03-15', 42, 9)),
  ...at('09:00', `Worming · ${ALL}`, ['2027-06-09', '2027-07-09', '2027-07-16']),
  ...at('09:00', `Worming · ${ALL}`, ['2027-12-17', '2028-01-16', '2028-01-23']),
  ...at('09:00', `Dentist · ${ALL}`, ['2027-07-23', '2027-08-22', '2027-08-23']),
  ...at('09:00', 'Flu vaccine · Comète', ['2027-04-30', '2027-05-30']),
  ...at('09:00', `Flu vaccine · ${ALL}`, ['2027-10-31', '2027-11-30']),
];

/** The button that the owner presses on a reminder with these words. She lets the others pass. */
const HABITS = {
  done: '^Sample tablet|Today at|^Flu.*Due today|^Worming.*overdue|^Dentist.*overdue',
  snooze: '^Dentist.*Due today',
};

/**
 * Runs in the page, with the app in the background, from one reminder to the next until the farrier needs booking.
 * It takes away and returns those that have left the tray, since the pretend phone stores its whole state at each change.
 */
async function liveOn({ habits, until }) {
  const { phone, setClock, tapNotification, runtime } = window.licol;
  const { reminders } = (await runtime()).account.getState().stores;
  phone.setState({ inFront: false });
  await reminders.replan();
  const gone = [];
  for (let mustBook = false; !mustBook;) {
    const { scheduled, fired } = phone.getState();
    const next = Math.min(...scheduled.map((notice) => notice.at));
    if (next > until) break;
    const tray = fired.filter(({ dismissed }) => !dismissed);
    gone.push(...fired.filter(({ dismissed }) => dismissed));
    phone.setState({ fired: tray });
    setClock(next);
    for (const { id, title, body } of phone.getState().fired.slice(tray.length)) {
      mustBook ||= title.startsWith('Farrier') && body.includes('not booked');
      const action = Object.keys(habits).find((each) => `${title} ${body}`.match(habits[each]));
      if (action) await tapNotification(id, action);
    }
  }
  phone.setState({ inFront: true });
  return gone;
}

test('in a year with three horses, every reminder comes once and on time', async () => {
  const rider = await signUpWithYard(server);
  const phone = await openPhone(server, { as: rider, now: YARD_NOW, os: 'ios' });
  const fired = [];
  const live = async () =>
    fired.push(...(await phone.page.evaluate(liveOn, { habits: HABITS, until: YEAR_END })));
  async function openRecords(horse: RegExp, tile: RegExp) {
    await phone.goTo('Home');
    await phone.button(horse).click();
    await phone.tab('Records').click();
    await phone.button(tile).click();
  }
  async function save() {
    await phone.button('Save').click();
    await expect(phone.button('Save')).toBeHidden();
  }

  await openRecords(/^Comète/, /^Vaccinations/);
  await phone.button(/^Competition rules/).click();
  await phone.radio('FEI').click();
  await phone.button('Use the dose of 30 Nov 2026').click();
  await save();
  await openRecords(/^Nougat/, /^Treatments/);
  await phone.button('Add a treatment').click();
  await phone.field('Product').fill('Sample tablet');
  await phone.field('Dose').fill('1 tablet');
  await save();
  await phone.set({ online: false });
  await phone.reopen();

  for (const day of SHOEINGS) {
    await live();
    await phone.button(/^Plan: Farrier/).click();
    await phone.field('Date').fill(day);
    await phone.field('Time').fill('10:00');
    await save();
  }
  await phone.reopen();
  await live();

  const inParis = (moment: number) =>
    DateTime.fromMillis(moment, { zone: 'Europe/Paris' }).toFormat('yyyy-MM-dd HH:mm');
  fired.push(...(await phone.state()).fired);
  // The tray's summary of reminders that she let pass makes no sound.
  const heard = fired.filter(({ quiet }) => !quiet);
  expect(heard.map((notice) => `${inParis(notice.at)} ${notice.title}`).sort()).toEqual(EXPECTED.sort());

  await phone.set({ inFront: true, online: true });
  await expect(phone.checkbox(/Sample tablet/)).toBeChecked();
  await openRecords(/^Comète/, /^Vaccinations May compete/);
  await expect
    .poll(async () => (await rider.get('/api/doses')).body.items.length, { timeout: 120_000 })
    .toBe(366);
}, 600_000);
