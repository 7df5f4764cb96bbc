import { afterAll, test } from 'vitest';
import { waitingSuggestions } from '../../backend/src/models/placeSuggestions';
import { approveSuggestion, removePlace } from '../../backend/src/places/review';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const server = await startTestServer();
await loadSampleMap(server.services);
afterAll(() => server.close());

const { db } = server.services;
const listed = async (category: string) =>
  (await server.guest.get(`/api/places?category=${category}&lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}`))
    .body.items;

test('a rider finds a horse route, suggests their farrier with no signal, corrects a stable and makes it their yard', async () => {
  for (const { sourceId } of await listed('farrier')) await removePlace(db, sourceId);
  const rider = await server.signUp();
  await rider.create('practitioners', {
    name: 'Sample forge',
    trade: 'farrier',
    phone: '06 39 98 00 09',
    notes: 'Private',
  });
  const phone = await openPhone(server, { as: rider, permissions: { location: 'granted' } });
  await phone.tab('Map').click();
  await expect(phone.button(/Horse route/)).toBeVisible();
  await expect(phone.button(/ away$/).first()).toBeVisible();
  await phone.inspect('horse-routes');

  await phone.radio('Farrier').click();
  await expect(phone.text('In your book')).toBeVisible();
  await phone.inspect('places-empty');
  await phone.set({ online: false });
  await phone
    .button(/^Sample forge/)
    .first()
    .click();
  await phone.inspect('practitioner-suggest');
  await phone.button('Suggest for the map').click();
  await phone.button('Send').click();
  await expect(phone.text('This is required.')).toBeVisible();
  await phone.field('Town').fill('vaucoeur');
  await phone.inspect('suggest-farrier');
  await phone.button('Send').click();
  await expect(phone.button('Your suggestion is not checked yet')).toBeVisible();
  await phone.set({ online: true });
  await phone.button('Back').click();

  const [stable] = (await listed('stable')).filter(({ unnamed }) => !unnamed);
  await phone.radio('Stable').click();
  await phone.button(new RegExp(`^${stable.name}.* away$`)).click();
  await phone.inspect('stable-detail');
  await phone.button('Wrong or closed?').click();
  await phone.button('Send').click();
  await expect(phone.text('Correct a detail')).toBeVisible();
  await phone.field('Business phone').fill('02 61 91 00 08');
  await phone.inspect('report-stable');
  await phone.button('Send').click();

  await phone.button('Make it my yard').click();
  await phone.button('Save').click();
  await phone.button('Not now').click();
  await expect(phone.button('This is your yard')).toBeVisible();
  await phone.button('Paths around it').click();
  await expect(phone.radio('Paths')).toBeChecked();

  await expect
    .poll(() => waitingSuggestions(db))
    .toMatchObject([
      { name: 'Sample forge', address: null, note: null, lat: 47.6, lng: 1.9 },
      { placeId: stable.sourceId },
    ]);
  for (const { reviewId } of await waitingSuggestions(db)) await approveSuggestion(db, reviewId);
  expect(await listed('stable')).toContainEqual(
    expect.objectContaining({
      name: stable.name,
      lat: stable.lat,
      address: stable.address,
      phone: '02 61 91 00 08',
    }),
  );

  await phone.reopen();
  await phone.tab('Map').click();
  await phone.radio('Farrier').click();
  await phone.button(/^Sample forge.*Vaucœur.*Travels up to 40 km/).click();
  await expect(phone.button('Book a visit')).toBeVisible();
  await expect(phone.button('Directions')).toBeHidden();
  await phone.inspect('travelling-detail');
  await phone.button('Back').click();
  await phone.button('Your suggestions').click();
  await expect(phone.text('New place · Accepted')).toBeVisible();
  await phone.inspect('suggestions');
});
