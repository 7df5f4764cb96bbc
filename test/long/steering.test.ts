import { nearestOnLine, toLatLng } from '@licol/domain/common/geo';
import { toWorld } from '@licol/domain/common/mercator';
import { pointsAlong } from '@licol/domain/map/alongRoute';
import { worldPerPoint } from '@licol/domain/map/camera';
import { range } from 'es-toolkit';
import { afterAll, test } from 'vitest';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { offset } from '../../dev/standIns/routeReplay';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { expect, openPhone } from '../support/browser';
import { startTestServer } from '../support/server';

const server = await startTestServer();
await loadSampleMap(server.services);
afterAll(() => server.close());

const serversLoops = async (more = '') =>
  (await server.guest.get(`/api/loops?lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}&distance=7000${more}`))
    .body.items;
const lengthsOf = (loops) =>
  loops.map(({ distanceM }) => new RegExp(`${Math.round(distanceM / 100) / 10}\\skm`));

test('a rider keeps an area, and with no signal steers a loop, draws a route, notes a tree and is led home', async () => {
  const rider = await server.signUp();
  const loops = await serversLoops();
  await rider.create('saved-loops', { name: 'Sunday loop', loop: loops[1] });
  const phone = await openPhone(server, { as: rider, permissions: { location: 'granted' } });
  const { page } = phone;
  // Most of an area is its closest tiles. One picture for them all spares the server the drawing.
  const { body } = await server.guest.get('/tiles/15/0/0.png');
  await page.route(/tiles\/1[3-5]\//, (route) => route.fulfill({ body, contentType: 'image/png' }));
  await phone.tab('Map').click();
  await expect(phone.text(/ within 5/)).toBeVisible();
  await phone.button('Set home').click();
  await phone.button('Save').click();
  await phone.button('Keep this area').click();
  await phone.button('Places and loops').click();
  await expect(phone.text('Works offline')).toBeVisible({ timeout: 150_000 });
  await phone.inspect('saved-places');

  await phone.set({ online: false });
  await phone.reopen();
  await phone.tab('Map').click();
  await expect(phone.text('Offline. Showing what is on this phone.')).toBeVisible();
  await expect(page.locator('canvas.leaflet-tile[width="512"]').first()).toBeVisible();
  await phone.button(/^Allée des Cavaliers/).click();
  await expect(phone.text('Steepest slope')).toBeVisible();
  await phone.radio('Farrier').click();
  await expect(phone.button(/^Maréchalerie de Vaucœur.* away$/)).toBeVisible();

  await phone.tab('Rides').click();
  await phone.button('Find a loop').click();
  await phone.button('Longer').click();
  await expect(phone.tab(/km/)).toHaveText(lengthsOf(loops));
  await expect(phone.text(`+${loops[0].ascentM} / −${loops[0].descentM}`)).toBeVisible();
  const lane = loops[0].stretches.find(({ name, lengthM }) => name && lengthM > 300);
  const laneRow = phone.button(new RegExp(`^\\d+\\s*${lane.name}`));
  await phone.button('Path by path').click();
  await laneRow.first().click();
  await phone.button('Always avoid it').click();
  await expect(phone.tab(/km/)).not.toHaveText(lengthsOf(loops));
  const steered = await phone.tab(/km/).allInnerTexts();
  await phone.inspect('steered-loops');
  await phone.button('Back').click();

  await phone.button('Saved routes').click();
  await phone.button(/^Sunday loop/).click();
  await expect(phone.text('Checked for today')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Draw a route').click();
  await expect(phone.text('Tap the map where you start.')).toBeVisible();
  const map = page.getByTestId('map').filter({ visible: true });
  const yard = await phone.field('Home').boundingBox();
  async function tap(northM: number, eastM: number) {
    const [from, to] = [SAMPLE_YARD, offset(SAMPLE_YARD, northM, eastM)].map(toWorld);
    const [x, y] = ['x', 'y'].map(
      (axis) => yard[axis] + yard.width / 2 + (to[axis] - from[axis]) / worldPerPoint(14),
    );
    await map.click({ position: { x, y } });
  }
  await phone.field('Home').click();
  await tap(300, 600);
  await phone.button('Point 2').click();
  await tap(900, -500);
  await tap(-600, -900);
  await tap(-600, 600);
  await phone.button('Undo the last change').click();
  await phone.button('Close loop').click();
  await expect(phone.button(/^Point \d/)).toHaveCount(3);
  await phone.inspect('draw-route');
  await phone.button('Save this route').click();
  await phone.button('Start this ride').click();
  await phone.button('Start').click();

  const followed = () =>
    page.evaluate(
      async () =>
        (await window.licol.runtime()).account.getState().stores.recorder.state.getState().follow.lines[0],
    );
  await expect(phone.button('Take me home')).toBeVisible();
  const wayOut = pointsAlong(await followed(), range(0, 900, 20));
  const tree = wayOut[25];
  await phone.control('replay', { route: wayOut.slice(0, 26), speedKmh: 12 });
  await phone.button('Add a note').click();
  await phone.toggle(/^Share with other riders/).click();
  await phone.inspect('new-note');
  await phone.button('Fallen tree').click();
  await phone.control('replay', {
    route: [...wayOut.slice(25), offset(wayOut.at(-1), 0, 150)],
    speedKmh: 12,
  });
  await expect(phone.text(/off the route/)).toBeVisible();
  await expect(phone.text(/^On your right, .*west$/)).toBeVisible();

  await phone.button('Take me home').click();
  await expect(phone.tab('Best way')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.text('Sunset')).toBeVisible();
  await expect(phone.button('Pause')).toBeHidden();
  const wayHome = await followed();
  expect(nearestOnLine(tree, wayHome).distanceM).toBeGreaterThan(20);
  await phone.inspect('way-home');
  await phone.control('replay', { route: wayHome.map(toLatLng), speedKmh: 12 });
  await expect(phone.text(/^\d\d?\sm to go/)).toBeVisible();

  await phone.set({ online: true });
  const sharedNotes = `/api/shared-notes?lat=${tree.lat}&lng=${tree.lng}&radius=20`;
  await expect
    .poll(async () => (await server.guest.get(sharedNotes)).body.items)
    .toMatchObject([{ kind: 'tree' }]);
  const [{ wayIds }] = (await rider.get('/api/avoided-paths')).body.items;
  expect(wayIds).toContain(lane.wayId);
  expect(steered).toEqual(
    lengthsOf(await serversLoops(`&avoid=${wayIds}`)).map((length) => expect.stringMatching(length)),
  );
}, 300_000);
