import { afterAll, test } from 'vitest';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { windingPath } from '../../dev/standIns/routeReplay';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { expect, openPhone } from '../support/browser';
import { comment, publishRide } from '../support/rides';
import { addContact } from '../support/safety';
import { PASSWORD, startTestServer } from '../support/server';

const server = await startTestServer();
await loadSampleMap(server.services);
afterAll(() => server.close());

const [anna, member] = await Promise.all([server.signUp({ displayName: 'Anna' }), server.signUp()]);
const ride = await publishRide(anna, windingPath(SAMPLE_YARD, 3000), { title: 'Oak avenue' });
await comment(anna, ride.id, 'Mind the ford');
const contact = await addContact(anna, 'Bruno');
const invitation = (await anna.post(`/api/emergency-contacts/${contact.id}/invitations`)).body;

/** Every screen on which a guest meets a write: the way there, the writes, and what must outlast the sign-in. */
const SCREENS = [
  { taps: ['My Horses'], writes: ['Add a horse'], shown: 'Add your first horse' },
  { taps: ['Profile'], writes: ['Sign in'], chosen: ['Profile'] },
  { taps: ['Rides'], writes: ['Record a ride', 'My rides'], shown: 'Oak avenue' },
  {
    taps: ['Rides', /Oak avenue/],
    writes: [/^Like/, 'Report this ride', 'Comment by Anna', 'Start this ride'],
    shown: 'Mind the ford',
  },
  { link: `rides/${ride.id}`, taps: ['Comment'], writes: ['Sign in to comment'], shown: 'Mind the ford' },
  {
    link: 'record-ride',
    writes: ['Fall detection', 'Emergency contacts', 'Live share', 'Show the link', 'Start'],
    shown: 'Fall detection',
  },
  { link: `invitations/${invitation.token}`, writes: ['Accept'], shown: 'Anna asks you' },
  { writes: ['Set home'], shown: 'Allée des Cavaliers' },
  { taps: ['Places and loops'], writes: ['Add a place', 'Set home'], shown: 'Where do you ride from?' },
  {
    taps: ['Find a loop', 'On foot', /% road$/],
    writes: ['Start this ride', 'Save this loop'],
    chosen: ['On foot', /% road$/],
  },
  { taps: ['Farrier', /^Maréchalerie.* away$/], writes: ['Add as practitioner'], shown: 'Tap to call' },
  {
    town: 'Saint-Malo',
    taps: ['Vet', /within 50/],
    writes: ['Add your own practitioner'],
    chosen: ['Vet'],
    shown: /None known within 50/,
  },
];

test('every write that a guest can reach asks them to sign in, then leads back to what they were looking at', async () => {
  const phone = await openPhone(server, { permissions: { location: 'granted' } });
  // The last of several, so that a choice is not the one that is made by default.
  const control = (name) =>
    phone.button(name).or(phone.tab(name)).or(phone.radio(name)).or(phone.toggle(name)).last();
  const chosenOnes = phone.page.locator('[aria-selected=true], [aria-checked=true]');

  for (const { link, town, taps = [], writes, chosen = [], shown } of SCREENS) {
    if (link) await phone.control('openLink', `licol://${link}`);
    else await phone.button('Look around as a guest').click();
    if (town) {
      await phone.button(/^Search for a town/).click();
      await phone.field('Town, village or place').fill(town);
      await control(new RegExp(`^${town} `)).click();
    }
    for (const name of taps) await control(name).click();

    for (const name of writes) {
      await control(name).click();
      if (name !== writes.at(-1)) await phone.button('Not now').click();
    }
    await phone.field('Email').fill(member.user.email);
    await phone.field('Password').fill(PASSWORD);
    await phone.button('Sign in').click();
    await expect(phone.field('Email')).toBeHidden();

    for (const text of [town, shown].filter(Boolean)) await expect(phone.text(text)).toBeVisible();
    for (const name of chosen) await expect(control(name).and(chosenOnes)).toBeVisible();
    await phone.page.evaluate(async () => (await window.licol.runtime()).setSession(null));
    await expect(phone.button('Look around as a guest')).toBeVisible();
  }
});
