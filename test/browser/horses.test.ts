import { HOUR, MINUTE } from '@licol/domain/common/time';
import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { signUpWithYard, YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';
import { sidewaysPhoto } from '../support/sidewaysPhoto';

const NOW = Date.parse(YARD_NOW);
const server = await startTestServer();
afterAll(() => server.close());

const timesOf = (phone, list: 'scheduled' | 'fired') =>
  expect.poll(async () => (await phone.state())[list].map(({ at }) => at));
const itemsOf = async (rider, path: string) => (await rider.get(`/api/${path}`)).body.items;

async function typeComete(phone) {
  await phone.button('Add a horse').click();
  await phone.field('Name').fill('Comète');
  await phone.radio('Mare').click();
  await phone.field('Year of birth').fill('2015');
}

async function bookFarrierInTwoHours(phone) {
  await phone.button('Add care').click();
  await phone.radio('Farrier').click();
  await phone.field('Date').fill('2027-03-10');
  await phone.field('Time').fill('11:00');
  await phone.checkbox(/^1 day/).click();
  await expect(phone.checkbox(/^1 h/)).toBeChecked();
  await phone.button('Save').click();
  await expect.poll(async () => (await phone.state()).permissions.notifications).toBeDefined();
}

test('acceptance 1, 2 and 3: a new horse, a short microchip number, and a reminder an hour before the farrier', async () => {
  const phone = await openPhone(server, { as: await server.signUp(), now: NOW });
  await expect(phone.text('Add your first horse')).toBeVisible();
  await phone.inspect('horses-empty');
  await typeComete(phone);
  await phone.button('Selle Français').click();

  await phone.field('Microchip number').fill('250259600123');
  await phone.button('Save').click();
  await expect(phone.text('A microchip number has 15 digits.')).toBeVisible();
  await expect(phone.field('Name')).toHaveValue('Comète');
  await phone.inspect('horse-form');
  await phone.field('Microchip number').fill('250 259 600 123 456');
  await phone.button('Save').click();

  await expect(phone.button('Set up routines')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button(/^Comète Selle Français Age 12 yrs/)).toHaveCount(1);
  await expect(phone.text('Add your first horse')).toBeHidden();

  await phone.button(/^Comète/).click();
  expect((await phone.state()).permissions.notifications).toBeUndefined();
  await bookFarrierInTwoHours(phone);
  await expect(phone.text('Upcoming')).toBeVisible();
  await expect(phone.button('Farrier Today, 11:00')).toBeVisible();
  await timesOf(phone, 'scheduled').toEqual([NOW + HOUR]);
  await phone.control('setClock', NOW + 55 * MINUTE);
  await timesOf(phone, 'fired').toEqual([]);
  await phone.control('setClock', NOW + HOUR);
  await timesOf(phone, 'fired').toEqual([NOW + HOUR]);

  await phone.control('tapNotification', (await phone.state()).fired[0].id);
  await expect(phone.text('Wednesday, 10 March 2027')).toBeVisible();
  await phone.control('advanceClock', 2 * HOUR);
  await expect(phone.text('Mark done?')).toBeVisible();
});

test('a horse and its visit added with no signal survive a restart, remind, and reach a second phone once', async () => {
  const rider = await server.signUp();
  const phone = await openPhone(server, { as: rider, now: NOW, online: false });
  await typeComete(phone);
  await phone.button('Save').click();
  await bookFarrierInTwoHours(phone);
  await expect(phone.text('Upcoming')).toBeVisible();

  await phone.reopen();
  await expect(phone.button(/^Comète.*Farrier · Today, 11:00/)).toBeVisible();
  await phone.inspect('horses-offline');
  await timesOf(phone, 'scheduled').toEqual([NOW + HOUR]);
  await phone.control('advanceClock', HOUR);
  await timesOf(phone, 'fired').toEqual([NOW + HOUR]);
  expect(await itemsOf(rider, 'horses')).toEqual([]);

  await phone.set({ online: true });
  await expect.poll(() => itemsOf(rider, 'care-events')).toHaveLength(1);
  expect(await itemsOf(rider, 'horses')).toMatchObject([
    { name: 'Comète', birthYear: 2015, birthDate: null },
  ]);
  const second = await openPhone(server, { as: rider, now: NOW });
  await expect(second.button(/^Comète.*Farrier · Today, 11:00/)).toHaveCount(1);
  await timesOf(second, 'scheduled').toEqual([NOW + HOUR]);
});

test('a full phone keeps what was typed, and refused notifications keep the visit', async () => {
  const phone = await openPhone(server, {
    as: await server.signUp(),
    now: NOW,
    permissions: { notifications: 'denied' },
  });
  await typeComete(phone);
  await phone.set({ storageFull: true });
  await phone.button('Save').click();
  await expect(phone.text(/Check its free space/)).toBeVisible();
  await phone.set({ storageFull: false });
  await phone.button('Save').click();

  await bookFarrierInTwoHours(phone);
  await expect(phone.button('Farrier Today, 11:00')).toBeVisible();
  await phone.button('Open settings').click();
  await phone.inspect('horse-notifications-off');
  expect((await phone.state()).handedOver.at(-1).kind).toBe('settings');
});

test('a horse saved in Paris is edited in Martinique, archived, brought back and deleted', async () => {
  const rider = await signUpWithYard(server);
  const [{ id }] = rider.yard.horses;
  const saved = async () => (await itemsOf(rider, 'horses')).find((horse) => horse.id === id);
  const phone = await openPhone(server, { as: rider, now: NOW, zone: 'America/Martinique' });
  const reminders = expect.poll(async () => JSON.stringify((await phone.state()).scheduled));
  await phone.button(/^Comète/).click();
  await phone.button('Edit horse').click();
  await phone.button('Add a photo').click();
  await phone.pickFile(() => phone.button('Choose from library').click(), {
    name: 'comete.jpg',
    mimeType: 'image/jpeg',
    buffer: await sidewaysPhoto(),
  });
  await expect(phone.button('Change photo')).toBeVisible();
  await phone.field('UELN').fill('250 001 15123456x');
  await phone.field('Height').fill('168');
  await rider.patch(`/api/horses/${id}`, { colour: 'Dark bay' });
  await phone.button('Save').click();
  await phone.tab('Identity').click();
  await expect(phone.text('1 Apr 2015')).toBeVisible();
  await expect.poll(saved).toMatchObject({
    ueln: '25000115123456X',
    heightCm: 168,
    colour: 'Dark bay',
    photoUrl: expect.any(String),
  });
  await phone.inspect('horse-identity');

  await reminders.toContain('Comète');
  await phone.button('Archive this horse').click();
  await phone.button('Sold').click();
  await reminders.not.toContain('Comète');
  await phone.button('Back').click();
  await expect(phone.button(/Comète/)).toHaveCount(0);
  await phone.button('Archive 1 horse').click();
  await phone.inspect('archived-horses');
  await phone.button(/^Comète/).click();
  await expect(phone.button(/^Farrier Yann Morvan/)).toBeVisible();
  await phone.button('Bring back').click();
  await reminders.toContain('Comète');

  await phone.button('Edit horse').click();
  await phone.field('Notes').fill('Unsaved');
  await phone.button('Delete horse').click();
  await phone.button('Delete').click();
  await expect(phone.tab('My Horses')).toBeVisible();
  await expect.poll(saved).toBeUndefined();
  expect(await itemsOf(rider, 'care-events')).toHaveLength(10);
});
