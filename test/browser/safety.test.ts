import { HOUR, MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import { afterAll, beforeEach, test } from 'vitest';
import { createFakePushSender } from '../../dev/server/fakePushSender';
import { expect, openPage, openPhone } from '../support/browser';
import { addContact, movableClock, openLiveSession, riderWithContact } from '../support/safety';
import { startTestServer } from '../support/server';

const clock = movableClock();
const push = createFakePushSender('real');
const server = await startTestServer({ clock, choosePushSender: push.choosePushSender });
afterAll(() => server.close());
beforeEach(() => void Object.assign(push, { answer: 'real', pushes: [] }));

const COORDINATES = /47\.\d{5}, 1\.\d{5}/;

const handedOver = async (phone, wanted: string) =>
  (await phone.state()).handedOver.flatMap(({ kind, detail }) => (kind === wanted ? [detail] : []));
const alertStates = async ({ user }) =>
  (await server.services.db.query('SELECT state FROM fall_alerts WHERE user_id = $1', [user.id])).rows.map(
    ({ state }) => state,
  );

async function openViewer(url: string, options = {}) {
  const viewer = await openPage(options);
  await viewer.page.goto(url);
  return { ...viewer, text: (text: string | RegExp) => viewer.page.getByText(text).first() };
}

async function startRide(rider, options = {}) {
  const phone = await openPhone(server, {
    as: rider,
    permissions: { location: 'granted', backgroundLocation: 'granted' },
    ...options,
  });
  await phone.goTo('RecordRide', {});
  await phone.button('Start').click();
  await expect(phone.button('Pause')).toBeVisible();
  await phone.control('replay', { route: 20 });
  return phone;
}

test('contacts are added with no signal, and linked when the invitation is accepted', async () => {
  const phone = await openPhone(server, {
    as: await server.signUp({ displayName: 'Camille' }),
    online: false,
  });
  await phone.goTo('RecordRide', {});
  await phone.toggle('Fall detection').click();
  await expect(phone.text('Add an emergency contact first')).toBeVisible();
  await phone.button('Add a contact').click();
  await expect(phone.text('Who should know if you fall?')).toBeVisible();
  await phone.inspect('contacts-empty');
  await phone.button('Add a contact').click();
  await phone.field('Name').fill('Alex');
  await phone.field('Phone').fill('06 12 34');
  await phone.button('Save').click();
  await expect(phone.text('Enter a full phone number')).toBeVisible();
  await phone.field('Phone').fill('06 12 34 56 78');
  await phone.inspect('contact-form');
  await phone.button('Save').click();
  await expect(phone.text('SMS: needs your tap')).toBeVisible();
  await expect(phone.text('+33 6 12 34 56 78')).toBeVisible();

  await phone.set({ online: true });
  await phone.button('Send an invitation, Alex').click();
  await expect.poll(() => handedOver(phone, 'share')).toHaveLength(1);
  const page = await openViewer((await handedOver(phone, 'share'))[0].split(' ').at(-1));
  const appLink = await page.text('Open in Licol').getAttribute('href');
  await page.inspect('invitation-page');

  const friend = await openPhone(server, { as: await server.signUp({ displayName: 'Alex Martin' }) });
  await friend.control('openLink', appLink);
  await expect(friend.text('Camille asks you to be their emergency contact')).toBeVisible();
  await friend.inspect('invitation');
  await friend.button('Accept').click();
  await expect(friend.button('Stop the alerts, Camille')).toBeVisible();

  for (const inFront of [false, true]) await phone.set({ inFront });
  await expect(phone.text('Linked to the account of Alex Martin')).toBeVisible();
  await phone.inspect('contacts');
  await phone.button('Add a contact').click();
  await phone.field('Name').fill('Sam');
  await phone.field('Phone').fill('+33612345678');
  await phone.button('Save').click();
  await expect(phone.text('Alex already has this number')).toBeVisible();
  for (const field of ['Name', 'Phone']) await phone.field(field).fill('');
  await phone.goTo('EmergencyContacts');

  await phone.button('Edit Alex').click();
  await phone.field('Phone').fill('06 98 76 54 32');
  await expect(phone.text('A new number unlinks the account of Alex Martin')).toBeVisible();
  await phone.field('Phone').fill('+33 6 12 34 56 78');
  await phone.button('Delete contact').click();
  await phone.button('Delete').click();
  await expect(phone.text('Who should know if you fall?')).toBeVisible();
});

test('acceptance 8: "I\'m OK" cancels the alert and nothing is sent', async () => {
  const { rider } = await riderWithContact(server);
  const phone = await startRide(rider);
  await phone.toggle('Fall detection').click();
  await expect(phone.page.getByRole('alertdialog')).toContainText('Watching for a fall');
  await phone.inspect('pocket');

  await phone.control('simulateFall');
  await expect(phone.text('Did you fall?')).toBeVisible();
  await phone.button("I'm OK").click();
  await expect(phone.text('Nothing was sent')).toBeVisible();
  expect(await alertStates(rider)).toEqual(['cancelled']);
  expect(await handedOver(phone, 'alarm')).toEqual(['on', 'off']);
  clock.advance(30 * SECOND);
  await phone.control('advanceClock', 30 * SECOND);
  await server.services.live.sendDueAlerts();
  expect([push.pushes, await handedOver(phone, 'sms')]).toEqual([[], []]);

  await phone.button('Hold to unlock').click();
  await expect(phone.button('Pause')).toBeHidden();
  await phone.page.mouse.down();
  await expect(phone.button('Pause')).toBeVisible();
  await phone.page.mouse.up();
  await phone.control('setSensor', 'silent');
  await phone.control('advanceClock', 2 * SECOND);
  await expect(phone.text('A fall would not be noticed')).toBeVisible();
  await phone.inspect('record-detection-paused');
});

test('acceptance 9: at the deadline the linked contact gets a push with the viewer link', async () => {
  const { rider, friend } = await riderWithContact(server);
  const contact = await openPhone(server, { as: friend, permissions: { notifications: 'granted' } });
  const phone = await startRide(rider, { os: 'ios' });
  await phone.toggle('Fall detection').click();
  await expect(phone.text('Watching for a fall')).toBeVisible();
  await phone.button('Stop').click();
  await expect(phone.text('Too short to save'), 'a dialog for the alarm to cover').toBeVisible();
  await phone.control('simulateFall');
  await expect(phone.button('Send now')).toBeVisible();
  await phone.inspect('fall-countdown');
  await phone.control('advanceClock', 30 * SECOND);

  await expect(phone.text('Delivered')).toBeVisible();
  expect(await alertStates(rider)).toEqual(['sent']);
  await phone.inspect('fall-sent');
  const [{ link }] = push.pushes;
  expect((await contact.state()).fired).toMatchObject([
    { title: 'Camille may have fallen', body: expect.stringContaining(link) },
  ]);
  await expect.poll(() => handedOver(phone, 'sms')).toEqual([expect.stringContaining(link)]);
  await contact.button('See on the map').click();
  expect(await handedOver(contact, 'link')).toEqual([link]);
  await contact.inspect('fall-received');

  const viewer = await openViewer(link, { locale: 'fr-FR' });
  await expect(viewer.text('Camille a peut-être fait une chute')).toBeVisible();
  await expect(viewer.page.getByRole('alert')).toContainText(COORDINATES);
  await viewer.inspect('viewer-fall');

  await phone.button("I'm OK").click();
  await expect(viewer.text('Tout va bien')).toBeVisible();
  await expect(contact.text('Camille is OK')).toBeVisible();
  await expect.poll(() => handedOver(phone, 'sms')).toContainEqual(expect.stringContaining('I am OK'));
});

test('a failed push is never shown as sent, and the SMS and 112 are offered', async () => {
  push.answer = 'failed';
  const { rider } = await riderWithContact(server);
  await addContact(rider, 'Sam', null, '+33698765432');
  const phone = await startRide(rider, { os: 'ios' });
  await phone.toggle('Fall detection').click();
  await expect(phone.text('Watching for a fall')).toBeVisible();
  await phone.set({ online: false });
  await phone.control('setCanText', false);
  await phone.control('simulateFall');
  await phone.button('Send now').click();
  await expect(phone.text('Alert not sent yet')).toBeVisible();

  await phone.set({ online: true });
  await expect(phone.text('Nobody was reached automatically')).toBeVisible();
  for (const status of ['Still trying', 'Failed']) await expect(phone.page.getByText(status)).toHaveCount(1);
  expect(await alertStates(rider)).toEqual(['failed']);
  await phone.control('setCanText', true);
  await phone.button('Open the SMS').click();
  await expect(phone.page.getByText('SMS composer opened')).toHaveCount(2);
  await phone.inspect('fall-failed');
  await expect(phone.text(COORDINATES)).toBeVisible();
  await phone.button('Call 112').click();
  expect(await handedOver(phone, 'link')).toEqual(['tel:112']);

  await phone.button('Close').click();
  await expect(phone.text('Your fall alert still stands')).toBeVisible();
  await phone.button(/Show$/).click();
  push.answer = 'ok';
  await phone.button("I'm OK").click();
  await expect(phone.text('Delivered')).toBeVisible();
});

test('on the smallest phone, with five contacts, the alert’s buttons are in view and a double tap does one thing', async () => {
  const rider = await server.signUp();
  for (const digit of '12345')
    await addContact(rider, `Sample contact ${digit}`, null, `+3363998000${digit}`);
  const phone = await startRide(rider, { os: 'ios', width: 320, height: 568, holdsClock: true });
  /** The second tap lands where the harm would be. */
  async function doubleTap(button: string, underneath) {
    await phone.button(button).click({ trial: true });
    await phone.page.clock.pauseAt(await phone.page.evaluate(() => Date.now() + 2000));
    await phone.button(button).click();
    const { x, y, width, height } = await underneath.boundingBox();
    await phone.page.mouse.click(x + width / 2, y + height / 2);
    await phone.page.clock.resume();
  }
  await phone.control('setVolume', 0);
  await phone.toggle('Fall detection').click();
  await expect(phone.text('Turn the volume up')).toBeVisible();
  await phone.set({ online: false });
  await phone.toggle('Live share').scrollIntoViewIfNeeded();
  await phone.control('simulateFall');
  const expectInView = async (...names: string[]) => {
    for (const name of names) await expect(phone.button(name)).toBeInViewport({ ratio: 1 });
  };
  await expectInView('Call 112', "I'm OK", 'Send now');
  await doubleTap('Send now', phone.button('Call 112'));
  await expectInView('Call 112', "I'm OK", 'Close', 'Open the SMS');
  await doubleTap('Close', phone.toggle('Live share'));
  await expect(phone.text('Your fall alert still stands')).toBeVisible();
  await expect(phone.toggle('Live share')).toBeChecked();
  expect(await handedOver(phone, 'link')).toEqual([]);

  const viewer = await openViewer((await handedOver(phone, 'sms'))[0].split(' ').at(-1));
  await expect(viewer.text('No position has reached this link')).toBeVisible();
  await viewer.inspect('viewer-waiting');
  await phone.set({ online: true });
  await expect(viewer.text('may have fallen')).toBeVisible();
});

test('Back by is set at Start, asks, tells the contacts, and warns when there is no signal', async () => {
  push.answer = 'ok';
  const { rider } = await riderWithContact(server);
  await rider.create('practitioners', { name: 'Sample vet', trade: 'vet', phone: '02 61 91 00 00' });
  const phone = await openPhone(server, {
    as: rider,
    now: clock.now(),
    permissions: { location: 'granted', backgroundLocation: 'granted' },
  });
  const letPass = (time: number) => (clock.advance(time), phone.control('advanceClock', time));
  const untilNextNotice = async () =>
    Math.min(...(await phone.state()).scheduled.map(({ at }) => at)) - clock.now() + MINUTE;
  const lines = [
    [
      [1.85, 47.55],
      [1.87, 47.56],
      [1.88, 47.545],
      [1.85, 47.55],
    ],
  ];
  await phone.goTo('RecordRide', { follow: { title: 'Sample loop', lines } });
  await phone.toggle('Back by').click();
  await expect(phone.text(/sunset/i)).toBeVisible();
  await phone.button('15 minutes later').click();
  await phone.button('Start').click();
  await expect(phone.text('The server has it')).toBeVisible();
  await phone.control('replay', { route: 20 });
  await phone.inspect('back-by');

  await phone.button('SOS, Call for help').click();
  await expect(phone.text(COORDINATES)).toBeVisible();
  await phone.inspect('call-for-help');
  for (const name of [/^Call 112/, /Call Alex/, /Call Sample vet/]) await phone.button(name).click();
  expect(await handedOver(phone, 'link')).toEqual(['tel:112', 'tel:+33612345678', 'tel:0261910000']);
  await phone.goTo('RecordRide', {});

  await letPass(await untilNextNotice());
  await phone.set({ online: false });
  await phone.button('30 min more').click();
  await expect(phone.text('Change not sent yet')).toBeVisible();
  await letPass(26 * MINUTE);
  await expect.poll(() => push.pushes).toHaveLength(1);
  const viewer = await openViewer(push.pushes[0].link);
  await expect(viewer.page.getByRole('alert')).toContainText('Camille is late');
  await expect(viewer.text('Sample loop')).toBeVisible();
  await viewer.inspect('viewer-late');

  await phone.set({ online: true });
  await expect(phone.text('Your contacts know that you are late')).toBeVisible();
  await phone.inspect('late-sent');
  await phone.button("I'm OK, 30 min more").click();
  await expect(viewer.text('The rider is OK')).toBeVisible();
  await phone.button('Close').click();
  await expect(phone.text('The server has it')).toBeVisible();

  await phone.set({ online: false });
  await phone.button('Stop').click();
  await phone.button(/^Discard/).click();
  await expect(phone.text('Your contacts may be told that you are late')).toBeVisible();
  await phone.button('Text them').click();
  expect(await handedOver(phone, 'sms')).toEqual([expect.stringContaining('I am OK')]);
});

test('acceptance 10: after Stop sharing, the link shows "sharing ended"', async () => {
  push.answer = 'ok';
  const { rider } = await riderWithContact(server);
  await addContact(rider, 'Sam', null, '+33698765432');
  const phone = await startRide(rider);
  await phone.toggle('Live share').click();
  await expect(phone.button('Stop sharing')).toBeVisible();
  await expect(phone.text('Last position sent')).toBeVisible();
  const link = await phone.text('/live#').textContent();
  for (const name of ['Alex', 'Sam']) await phone.checkbox(name).click();
  await phone.button('Send the link').click();
  await expect(phone.text('Delivered')).toBeVisible();
  expect(push.pushes).toMatchObject([{ link }]);
  expect(await handedOver(phone, 'sms')).toEqual([`+33698765432: Follow my ride live: ${link}`]);
  await phone.inspect('live-share');

  const viewer = await openViewer(link);
  const before = await viewer.text(COORDINATES).textContent();
  await phone.control('replay', { route: 200, speedKmh: 12 });
  await expect(viewer.text(COORDINATES)).not.toHaveText(before);
  await viewer.inspect('viewer');

  await phone.set({ online: false });
  await phone.goTo('Home', { screen: 'Profile' });
  await phone.button(/Sign out/).click();
  await phone.button('Sign out anyway').click();
  await expect(phone.text('your live link goes on showing')).toBeVisible();
  await phone.inspect('sign-out-sharing');
  await phone.button('Cancel').click();
  await phone.set({ online: true });
  await expect(viewer.text('Sharing ended')).toBeVisible();

  await phone.goTo('RecordRide', {});
  await phone.toggle('Live share').click();
  await expect(phone.text('Last position sent')).toBeVisible();
  await viewer.page.goto(await phone.text('/live#').textContent());
  await expect(viewer.text(COORDINATES)).toBeVisible();
  await phone.button('Stop sharing').click();
  await expect(viewer.text('Sharing ended')).toBeVisible();
  await expect(phone.toggle('Live share')).not.toBeChecked();
  expect(await viewer.page.content()).not.toMatch(/47\.\d+, ?1\./);
  await viewer.page.reload();
  await expect(viewer.text('Sharing ended')).toBeVisible();
  await viewer.inspect('viewer-ended');
});

test('the viewer keeps names as text, goes by the server’s clock, reconnects, and asks no other host', async () => {
  const name = '<img src=x onerror="document.title=1">';
  const rider = await server.signUp({ displayName: name });
  const session = await openLiveSession(rider);
  const moveTo = (lat: number, ago: number) =>
    rider.post(`/api/live-sessions/${session.id}/positions`, {
      positions: [{ lat, lng: 1.85, at: toInstant(clock.now() - ago) }],
    });
  clock.advance(3 * HOUR);
  await moveTo(47.5, 7 * MINUTE);

  const { page } = await openPage();
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.headers().referer}`));
  page.on('websocket', (socket) => requests.push(socket.url().replace('ws:', 'http:')));
  await page.goto(session.url);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Last seen 7 min ago')).toBeVisible();

  await server.restart();
  await moveTo(47.6, 0);
  await expect(page.getByText('47.60000, 1.85000')).toBeVisible();
  expect(requests.join()).toContain('/tiles/');
  expect(requests.filter((each) => !each.startsWith(server.url) || each.includes(session.token))).toEqual([]);

  await page.goto(`${server.url}/live#unknown`);
  await expect(page.getByText('Sharing ended')).toBeVisible();
  await page.goto(session.url);
  await expect(page.getByText('47.60000, 1.85000')).toBeVisible();
  clock.advance(9 * HOUR);
  await expect(page.getByText('Sharing ended')).toBeVisible();
});
