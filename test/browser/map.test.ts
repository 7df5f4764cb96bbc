import { haversineM, toLatLng } from '@licol/domain/common/geo';
import { toWorld } from '@licol/domain/common/mercator';
import { worldPerPoint } from '@licol/domain/map/camera';
import { inRange } from 'es-toolkit';
import { afterAll, test } from 'vitest';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { offset } from '../../dev/standIns/routeReplay';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const server = await startTestServer();
await loadSampleMap(server.services);
afterAll(() => server.close());

const AT_YARD = `lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}`;

async function openMap(options: any = {}) {
  const phone = await openPhone(server, options);
  await (options.as ? phone.tab('Map') : phone.button('Look around as a guest')).click();
  return phone;
}

async function listedDistances(phone) {
  const rows = await phone
    .button(/ away$/)
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.innerText),
    );
  return rows.map((row) => {
    const [, figure, unit] = row.match(/([\d.]+)\s(k?m)\saway/);
    return Number(figure) * (unit === 'km' ? 1000 : 1);
  });
}

const lastHandedOver = async (phone, kind) =>
  (await phone.state()).handedOver.findLast((each) => each.kind === kind)?.detail;

async function signUp(phone) {
  await phone.tab('New here').click();
  await phone.field('Your name').fill('Sample rider');
  await phone.field('Email').fill(`${crypto.randomUUID()}@sample.example`);
  await phone.field('Password').fill('sample-password');
  await phone.button('Create my account').click();
}

test('a guest sees the paths around them, judges one and filters the rest', async () => {
  const phone = await openMap({ drawsMap: true });
  await expect(phone.button(/^Allée des Cavaliers/)).toContainText('Horses allowed');
  await expect(phone.text('Sample data')).toBeVisible();
  await expect(phone.text('© OpenStreetMap contributors')).toBeVisible();
  await phone.inspect('map-paths');

  await phone.button('Legend').click();
  await expect(phone.text('Private, banned')).toBeVisible();
  await phone.inspect('map-legend');

  const { items } = (await server.guest.get(`/api/places?category=paths&${AT_YARD}`)).body;
  const vertex = toWorld(
    toLatLng(
      items
        .find(({ name }) => name === 'Allée des Cavaliers')
        .geometry.coordinates.find((each) => inRange(haversineM(SAMPLE_YARD, toLatLng(each)), 500, 800)),
    ),
  );
  const [yard, rider] = [toWorld(SAMPLE_YARD), await phone.field('Your position').boundingBox()];
  await phone.page.mouse.click(
    rider.x + rider.width / 2 + (vertex.x - yard.x) / worldPerPoint(14),
    rider.y + rider.height / 2 + (vertex.y - yard.y) / worldPerPoint(14),
  );
  await expect(phone.text('It is mapped as a bridleway.')).toBeVisible();
  await phone.button('Close').click();

  await phone
    .button(/^Chemin du Gué/)
    .first()
    .click();
  await expect(phone.text('A waymarked horse route follows it.')).toBeVisible();
  await expect(phone.text('Boucle des Deux Gués')).toBeVisible();
  await expect(phone.text(/^Ford$/)).toBeVisible();
  await phone.inspect('map-path');
  await phone.button('Directions').click();
  expect(await lastHandedOver(phone, 'link')).toMatch(/^geo:47\.5\d+,1\.8\d+\?q=/);
  await phone.button('Close').click();

  await phone.button('Show more').click();

  const distances = await listedDistances(phone);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  await phone.inspect('map-list');
  await expect(phone.text(`${items.length} within 5`)).toBeVisible();
  await phone.checkbox('On horseback').click();
  const open = items.filter(({ horseAccess }) => horseAccess !== 'forbidden');
  expect(open.length).toBeLessThan(items.length);
  await expect(phone.text(`${open.length} within 5`)).toBeVisible();
});

test('a rider drags the sheet down, moves the map, searches there, and is then followed as they ride', async () => {
  const phone = await openMap();
  async function drag(x, fromY, toY) {
    await phone.page.mouse.move(x, fromY);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x, toY, { steps: 8 });
    await phone.page.mouse.up();
  }
  const nearest = phone.button(/ away$/).first();
  const before = await nearest.innerText();
  const title = phone.text(/ within 5/);
  await title.hover();
  await drag(60, (await title.boundingBox()).y, 760);
  await expect(nearest).not.toBeInViewport();

  await drag(60, 200, 600);
  await phone.button('Search this area').click();
  await expect(phone.button(/Point on the map$/)).toBeVisible();
  await phone.button('Show more').click();
  await expect(nearest).not.toHaveText(before, { useInnerText: true });
  await phone.button('Near me').click();
  await expect(nearest).toHaveText(before, { useInnerText: true });

  const dotHeight = async () => Math.round((await phone.field('Your position').boundingBox())?.y);
  const centred = await dotHeight();
  await phone.set({ position: offset(SAMPLE_YARD, 200, 0) });
  await expect.poll(dotHeight).toBeLessThan(centred - 20);
  await expect(nearest).toHaveText(before, { useInnerText: true });
  await phone.set({ position: offset(SAMPLE_YARD, 600, 0) });
  await expect(nearest).not.toHaveText(before, { useInnerText: true });
  await expect.poll(dotHeight).toBeCloseTo(centred, -1);
});

test('acceptance 11: the Vet chip lists vets by distance, and one becomes a practitioner', async () => {
  const phone = await openMap({ as: await server.signUp(), permissions: { location: 'granted' } });
  await expect(phone.page.getByRole('radio')).toHaveCount(9);
  await phone.radio('Vet').click();
  await expect(phone.button(/^Veterinary practice, Saint-Éloi.* away$/)).toBeVisible();
  const distances = await listedDistances(phone);
  expect(distances).toHaveLength(3);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  await phone.inspect('map-vets');

  await phone.checkbox('Equine only').click();
  await expect(phone.button(/ away$/)).toHaveText([/Clinique équine des Fougères/]);
  await phone.button(/ away$/).click();
  await phone.button(/Tap to call/).click();
  expect(await lastHandedOver(phone, 'link')).toBe('tel:+33261910002');
  await phone.inspect('place-detail');

  await phone.button('Add as practitioner').click();
  await phone.page.waitForFunction(() => window.licol.navigation.getCurrentRoute().name === 'CareEventForm');
  const { params, practitioners } = await phone.page.evaluate(async () => ({
    params: window.licol.navigation.getCurrentRoute().params,
    practitioners: (await window.licol.runtime()).account.getState().stores.records.list('practitioners'),
  }));
  expect(practitioners).toMatchObject([{ name: 'Clinique équine des Fougères', trade: 'vet' }]);
  expect(params).toEqual({ practitionerId: practitioners[0].id, type: 'vet' });
});

test('far from the data, the map says so, and an empty chip offers a wider radius', async () => {
  const phone = await openMap({ position: { lat: SAMPLE_YARD.lat + 0.7, lng: SAMPLE_YARD.lng } });
  await expect(phone.text('No path data here')).toBeVisible();
  await expect(phone.text('No detailed map here')).toBeVisible();
  await phone.radio('Vet').click();
  await expect(phone.button('Add your own practitioner')).toBeVisible();
  await phone.inspect('map-empty-chip');
  await phone.button(/Search within 50/).click();
  await phone.button(/Search within 100/).click();
  await phone.button('3 places').click();
  await expect(phone.button('3 places')).toBeHidden();

  await phone.radio('Paths').click();
  await phone.button('See the regions covered').click();
  await expect(phone.text('Licol sample data')).toBeVisible();
  await phone.inspect('data-credits');
  await phone.button(/^Sample Countryside/).click();
  await expect(phone.button(/ away$/).first()).toBeVisible();
});

test('with location denied, a rider sets home by town name and pin, and the map then opens there', async () => {
  const rider = await server.signUp();
  const phone = await openMap({ as: rider, permissions: { location: 'denied' } });
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.inspect('map-denied');

  await phone.button('Set home').click();
  await phone.button('Save').click();
  await expect(phone.text('Search for a town, tap the map')).toBeVisible();
  await phone.field('Town, village or place').fill('vaucoeur');
  await phone.button(/^Vaucœur/).click();
  await phone.page
    .getByTestId('map')
    .filter({ visible: true })
    .click({ position: { x: 40, y: 40 } });
  await phone.inspect('place-form');
  await phone.button('Save').click();
  await phone.button('Not now').click();

  await expect.poll(async () => (await rider.get('/api/me')).body.homeLat).not.toBeNull();
  const [home] = (await rider.get('/api/saved-places')).body.items;
  const [village] = (await rider.get('/api/places/search?q=vaucoeur')).body.items;
  expect((await rider.get('/api/me')).body).toMatchObject({ homeLat: home.lat, homeLng: home.lng });
  expect(home.lat).toBeGreaterThan(village.lat);
  expect(home.lat).toBeCloseTo(village.lat, 2);

  await phone.reopen();
  await phone.tab('Map').click();
  await phone.button('Search for a town. Home').click();
  await phone.field('Town, village or place').fill('st malo');
  await expect(phone.button(/^Saint-Malo /).first()).toBeVisible();
  await phone.inspect('map-search');
  await phone
    .button(/^Saint-Malo /)
    .first()
    .click();
  await expect(phone.text('No path data here')).toBeVisible();
});

test('a guest finds a loop, signs up to save it, exports it and starts it', async () => {
  const phone = await openMap();
  await phone.button('Find a loop').click();
  await phone.checkbox('By time').click();
  await phone.button('Longer').click();
  await expect(phone.text(/7\.5\skm at a walk/)).toBeVisible();
  await phone.tab(/km/).nth(1).click();
  await expect(phone.text('Busy-road crossings')).toBeVisible();
  await phone.inspect('loops');
  const [, length] = (await phone.tab(/km/).nth(1).innerText()).split('\n');

  await phone.button('Save this loop').click();
  await signUp(phone);
  await phone.button('Save this loop').click();
  await phone.button('Open the saved loop').click();
  await expect(phone.text(`${length} loop`)).toBeVisible();
  await phone.button('Edit').click();
  await phone.field('Name').fill('Tour des étangs');
  await phone.inspect('saved-loop-form');
  await phone.button('Save').click();
  await phone.button('Export as GPX').click();
  await expect.poll(() => lastHandedOver(phone, 'file')).toBe('Tour des étangs.gpx');
  await phone.button('Start this ride').click();
  await expect(phone.button('Start this ride')).toBeHidden();
  await expect(phone.text('Tour des étangs')).toBeVisible();
});
