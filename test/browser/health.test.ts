import { DAY, SECOND } from '@licol/domain/common/time';
import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const now = '2027-04-12T07:00:00+02:00';

async function riderWithHorse() {
  const rider = await server.signUp();
  const { id: horseId } = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  return { rider, horseId };
}

test('a treatment reminds of each dose, shows a missed one, and can be stopped', async () => {
  const { rider, horseId } = await riderWithHorse();
  const phone = await openPhone(server, { as: rider, now, permissions: { notifications: 'granted' } });
  const scheduled = async () => (await phone.state()).scheduled;
  await phone.goTo('Treatments', { horseId });
  await phone.button('Add a treatment').click();
  await phone.set({ online: false });
  await phone.field('Product').fill('Sample paste');
  await phone.field('Dose').fill('10 ml');
  await phone.button('Add a time').click();
  await phone.field('Last day').fill('2027-04-11');
  await phone.button('Save').click();
  await expect(phone.text('The last day cannot be before the first.')).toBeVisible();
  await phone.field('Last day').fill('2027-04-16');
  await expect(phone.text('10 doses in all')).toBeVisible();
  await phone.inspect('treatment-form');
  await phone.button('Withdrawal, prescription, notes').click();
  await phone.field('Withdrawal period').fill('14');
  await phone.button('Save').click();
  await expect(phone.text('Withdrawal until 30 Apr 2027')).toBeVisible();
  await phone.inspect('treatments');
  await expect.poll(scheduled).toHaveLength(10);

  await phone.control('setClock', Date.parse('2027-04-12T20:00:00+02:00'));
  await phone.control('tapNotification', (await phone.state()).fired.at(-1).id);
  await expect(phone.button(/08:00 Not ticked/)).toBeVisible();
  await phone.button(/20:00 Due now/).click();
  await phone.button('Mark as given').click();
  await expect(phone.text('1 of 10')).toBeVisible();
  await phone.inspect('treatment');

  await phone.control('advanceClock', DAY / 2);
  await phone.goTo('Doses');
  await expect(phone.button('Catch up: 1 dose not ticked')).toBeVisible();
  await phone.checkbox(/08:00.*Due now/).click();
  await expect(phone.checkbox(/08:00.*Given/)).toBeChecked();
  await phone.inspect('doses');
  await phone.button('Back').click();
  await phone.button('Stop the treatment').click();
  await expect.poll(scheduled).toEqual([]);
});

test('from My Horses: a round in one tap, two quick ticks, a week caught up and a new box', async () => {
  const { rider, horseId } = await riderWithHorse();
  const stock = { left: 12, countedAt: '2027-04-05T00:00', unit: 'tablets', boxSize: 60 };
  const tablet = { horseId, product: 'Sample tablet', dose: '1 tablet', stockPerDose: 1, stock };
  const { id: treatmentId } = await rider.create('treatments', {
    ...tablet,
    times: ['08:00'],
    firstDay: '2027-04-05',
  });
  await rider.create('treatments', {
    horseId,
    product: 'Poultice',
    times: ['07:30', '19:00'],
    firstDay: '2027-04-12',
  });
  const phone = await openPhone(server, { as: rider, now, permissions: { notifications: 'granted' } });
  await phone.button('Tick all 2: Morning').click();
  await expect(phone.text('2 of 3')).toBeVisible();
  await phone.button('Undo').click();
  await expect(phone.text('0 of 3')).toBeVisible();
  await phone.control('advanceClock', SECOND);
  // In one task, so that no load on the machine can part the taps. The third is the second half of a double tap.
  await phone.page
    .getByRole('checkbox')
    .evaluateAll((rows: HTMLElement[]) => [0, 1, 1].forEach((index) => rows[index].click()));
  await expect(phone.text('2 of 3')).toBeVisible();
  await phone.inspect('home-doses');

  await phone.button(/^Catch up/).click();
  await phone.button('Tick them all').click();
  await expect(phone.text('7 doses ticked')).toBeVisible();
  await expect(phone.text('Last dose on 16 Apr 2027')).toBeVisible();
  await phone.button(/^New box/).click();

  await phone.goTo('Treatment', { treatmentId });
  await expect(phone.text('64 tablets')).toBeVisible();
  await phone.button('Change the dose').click();
  await phone.field('Dose').fill('½ tablet');
  await expect(phone.radio('From now on')).toBeChecked();
  await phone.button('Save').click();
  await expect(phone.text('5 Apr – 12 Apr 2027')).toBeVisible();
  await expect(phone.text('Last dose on 18 Aug 2027')).toBeVisible();
});

test('a horse may compete only once its course is proven, and a show day counts the booked dose', async () => {
  const { rider, horseId } = await riderWithHorse();
  const shot = { horseId, type: 'vaccination', diseases: ['influenza', 'tetanus'] };
  const given = {
    status: 'done',
    scheduledAt: '2027-04-01T09:00:00Z',
    product: 'Sample vaccine',
    batch: 'L123',
  };
  await rider.create('care-events', { ...shot, ...given });
  await rider.create('care-events', { ...shot, scheduledAt: '2027-10-25T09:00:00Z' });
  const phone = await openPhone(server, { as: rider, now });
  await phone.goTo('Vaccinations', { horseId });
  await expect(phone.text('Sample vaccine · Batch L123')).toBeVisible();
  await phone.button(/^Competition rules/).click();
  await phone.radio('FEI').click();
  await phone.button('Save').click();
  await expect(phone.text('do not prove a valid course')).toBeVisible();
  await phone.inspect('vaccinations-unknown');
  await phone.button('No, a first course').click();
  await expect(phone.text(/after 31 May 2027, this dose starts the course again/)).toBeVisible();

  await phone.goTo('CompetitionForm', { horseId });
  await phone.inspect('competition-form');
  await phone.button('Use the dose of 1 Apr 2027').click();
  await phone.button('Save').click();
  await expect(phone.text('8 Apr 2027')).toBeVisible();
  await expect(phone.text('22 Oct 2027')).toBeVisible();
  await phone.field('Check a show day').fill('2027-10-23');
  await expect(phone.text('One booster is enough')).toBeVisible();
  await phone.field('Check a show day').fill('2027-10-30');
  await expect(phone.text('No dose may be given in the 7 days before a show.')).toBeVisible();
  await phone.inspect('vaccinations');
  await expect
    .poll(async () => (await rider.get('/api/routines')).body.items)
    .toMatchObject([{ kind: 'influenza' }]);
});

test('the settings say what holds reminders back, move their hour and send a test', async () => {
  const { rider, horseId } = await riderWithHorse();
  await rider.create('routines', {
    horseId,
    kind: 'farrier',
    every: 6,
    unit: 'weeks',
    startedOn: '2027-04-13',
  });
  const phone = await openPhone(server, { as: rider, now, permissions: { notifications: 'denied' } });
  const handedOver = async () => (await phone.state()).handedOver;
  await phone.goTo('NotificationSettings');
  await phone.button('Open settings').click();
  await expect.poll(handedOver).toContainEqual({ kind: 'settings', detail: '' });
  await phone.set({ inFront: false });
  await phone.set({ inFront: true, permissions: { notifications: 'granted', exactAlarms: 'denied' } });
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Allow' }).click();
  await expect(phone.text('up to an hour late')).toBeVisible();
  await expect.poll(handedOver).toContainEqual({ kind: 'settings', detail: 'alarms' });

  await phone.field('Remind me at').fill('18:30');
  await expect(phone.text('Tue 13 Apr · 18:30')).toBeVisible();
  await phone.inspect('notification-settings');
  await phone.button('Send a test reminder').click();
  await expect(phone.text('comes in a few seconds')).toBeVisible();
  await phone.control('advanceClock', 5 * SECOND);
  expect((await phone.state()).fired).toMatchObject([{ title: 'Test reminder' }]);
});
