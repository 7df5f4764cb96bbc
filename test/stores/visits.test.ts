import { randomUUID } from 'node:crypto';
import { routineId } from '@licol/domain/care/routine';
import { groupVisits, totalCost } from '@licol/domain/care/visit';
import { afterAll, describe, expect, test } from 'vitest';
import { archiveHorse } from '../../client/stores/care/horses';
import { finishVisit, markRoutineDone, markVisitDone } from '../../client/stores/care/markDone';
import { similarBooking } from '../../client/stores/care/newVisit';
import { eventsOfVisit } from '../../client/stores/care/visitMembers';
import { removeEvents, setStatus } from '../../client/stores/care/visits';
import { openYard, TODAY } from '../support/openYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const SHARED = { cost: '100', isCostShared: true };
const costsOf = (events) => events.map(({ cost }) => cost).sort();
const overApi = (rider, ids) =>
  Promise.all(ids.map(async (id) => (await rider.get(`/api/care-events/${id}`)).body));

describe('care logged as done on the day of a booking', () => {
  async function bookVet() {
    const yard = await openYard(server);
    const vet = { kind: 'vet', horseIds: [yard.horseIds[0]] };
    await yard.book({ ...vet, time: '17:00', notes: 'X-ray the left fore', cost: '180' });
    return { ...yard, emergency: { ...vet, status: 'done', time: '02:00', notes: 'Colic' } };
  }

  test('is an event of its own', async () => {
    const { book, planned, emergency } = await bookVet();
    const before = planned();
    await book(emergency);
    expect(planned()).toEqual(before);
  });

  test('completes the booking when the rider says so, and loses nothing of it', async () => {
    const { app, book, form, events, emergency } = await bookVet();
    const booking = similarBooking(app.stores, form(emergency));
    expect(events(await book(emergency, { booking }))).toMatchObject([
      { id: booking.id, status: 'done', cost: '180.00', notes: 'X-ray the left fore\nColic' },
    ]);
  });
});

test('a lost shoe leaves next month’s visit alone, and one horse seen early leaves the others booked', async () => {
  const { horseIds, run, book, events } = await openYard(server);
  const ids = await book({ day: '2027-04-20' });
  const booked = { status: 'planned', scheduledAt: '2027-04-20T13:00:00.000Z' };
  await run(markRoutineDone, routineId(horseIds[0], 'farrier'));
  expect(events(ids)).toMatchObject([booked, booked, booked]);
  await run(finishVisit, events(ids), { day: TODAY, seenIds: [ids[1]] });
  expect(events(ids)).toMatchObject([booked, { status: 'done' }, booked]);
});

test('an archived horse’s event is deleted alone, and the others then share the whole cost', async () => {
  const { records, horseIds, run, book, events, planned } = await openYard(server);
  for (const cost of [{}, SHARED]) await book(cost);
  await run(archiveHorse, horseIds[2], 'sold');
  for (const { id } of planned().slice(-2)) await run(removeEvents, eventsOfVisit(records, events([id])[0]));
  expect(costsOf(planned())).toEqual(['50.00', '50.00', null, null]);
});

test('a horse keeps the cost that it was marked done with, when the other was archived on another phone', async () => {
  const { app, records, horseIds, book, events, run } = await openYard(server);
  const [id] = await book({ horseIds: horseIds.slice(0, 2), cost: 120, isCostShared: true });
  await records.update('horses', horseIds[1], { archiveReason: 'sold' });
  await run(finishVisit, events([id]), {
    day: TODAY,
    seenIds: [id],
    sharedCost: null,
    costs: { [id]: '60.00' },
  });
  await app.sync();
  expect(events([id])).toMatchObject([{ status: 'done', cost: '60.00' }]);
});

test('100.00 to share stays 100.00 as horses join, leave and are seen, with no signal and over the API', async () => {
  const { app, rider, horseIds, run, book, edit, planned, events } = await openYard(server);
  app.setOnline(false);
  await book({ ...SHARED, horseIds: horseIds.slice(0, 2) });
  const ids = await edit({ horseIds });
  expect(costsOf(planned())).toEqual(['33.33', '33.33', '33.34']);
  await run(finishVisit, planned(), { day: TODAY, seenIds: ids.slice(1) });
  expect(events(ids)).toMatchObject([{ cost: null }, { cost: '50.00' }, { cost: '50.00' }]);
  await edit({ cost: '120' }, events(ids)[1]);
  app.setOnline(true);
  await app.sync();
  expect(await overApi(rider, ids)).toMatchObject([{ cost: null }, { cost: '60.00' }, { cost: '60.00' }]);
});

test('a horse taken off a visit stays off when it is restored, and is there once when ticked again', async () => {
  const { records, horseIds, run, book, edit, planned, events } = await openYard(server);
  const ids = await book();
  await edit({ horseIds: horseIds.slice(1) });
  await run(setStatus, planned(), 'cancelled');
  await run(setStatus, eventsOfVisit(records, events(ids)[1]), 'planned');
  expect(planned().map(({ id }) => id)).toEqual(ids.slice(1));
  await edit({ day: '2027-03-20' });
  expect(await edit({ horseIds })).toEqual(ids);
  expect(groupVisits(events(ids))).toHaveLength(1);
});

test('a visit done before its hour remembers the hour, and goes back to it if it was not done after all', async () => {
  const { horseIds, run, book, events } = await openYard(server);
  const ids = await book({ horseIds: [horseIds[0]], time: '11:00' });
  await run(markVisitDone, ids[0]);
  expect(events(ids)[0].scheduledAt).toMatch('2027-03-10T08:');
  await run(setStatus, events(ids), 'planned');
  expect(events(ids)[0].scheduledAt).toBe('2027-03-10T10:00:00.000Z');
});

test('horses done before their hour stay one visit, however slow the phone', async () => {
  const { app, run, book, events } = await openYard(server);
  const ids = await book();
  let now = app.devices.clock.now();
  app.devices.clock.now = () => now++;
  await run(markVisitDone, ids[0]);
  expect(groupVisits(events(ids))).toHaveLength(1);
});

test('a visit booked in Paris and moved from Martinique is at the time that the form showed', async () => {
  const paris = await openYard(server);
  await paris.book({ day: '2027-03-12', time: '15:00' });
  await paris.app.sync();
  const { edit, planned } = await openYard(server, paris.rider, { zone: 'America/Martinique' });
  await edit({ day: '2027-04-02' });
  expect(planned()[0].scheduledAt).toBe('2027-04-02T14:00:00.000Z');
});

describe('over the API', () => {
  async function booked(fields = SHARED) {
    const yard = await openYard(server);
    const ids = await yard.book(fields);
    await yard.app.sync();
    return { ...yard, ids, visit: `/api/visits/${yard.events(ids)[0].visitId}` };
  }

  test('events that only share a visitId are one visit, which the app moves whole', async () => {
    const { app, rider, horseIds, edit, planned } = await openYard(server);
    const event = { type: 'farrier', scheduledAt: '2027-03-15T09:00:00Z', visitId: randomUUID(), cost: '40' };
    for (const horseId of horseIds)
      await rider.put(`/api/care-events/${randomUUID()}`, { ...event, horseId });
    await app.sync();
    const ids = await edit({ day: '2027-03-16' });
    await app.sync();
    const moved = { scheduledAt: '2027-03-16T09:00:00.000Z', cost: '40.00' };
    expect(await overApi(rider, ids)).toMatchObject([moved, moved, moved]);
    expect(groupVisits(planned())).toHaveLength(1);
  });

  test('its events follow a visit', async () => {
    const { rider, ids, visit } = await booked();
    await rider.patch(visit, { day: '2027-03-28', time: null, sharedCost: '90' });
    const followed = { scheduledAt: '2027-03-28T12:00:00.000Z', allDay: true, cost: '30.00' };
    expect(await overApi(rider, ids)).toMatchObject([followed, followed, followed]);
    expect((await rider.patch(visit, { zone: 'Paris' })).status).toBe(422);
  });

  test.each([{ cost: '70.00' }, { scheduledAt: '2027-05-01T08:00:00.000Z' }])(
    'one event given %o keeps it, and the others do not change',
    async (changes) => {
      const { rider, ids } = await booked();
      const others = await overApi(rider, ids.slice(1));
      expect((await rider.patch(`/api/care-events/${ids[0]}`, changes)).body).toMatchObject(changes);
      await rider.patch(`/api/care-events/${ids[1]}`, { notes: null });
      expect(await overApi(rider, ids)).toMatchObject([changes, ...others]);
    },
  );

  test('deleting a horse leaves what the others paid, and the visit goes with its last event', async () => {
    const { rider, horseIds, ids, visit } = await booked({
      cost: '90',
      isCostShared: true,
      status: 'done',
    } as any);
    await rider.delete(`/api/horses/${horseIds[0]}`);
    expect(totalCost(await overApi(rider, ids.slice(1)))).toBe('60.00');
    for (const id of ids.slice(1)) await rider.delete(`/api/care-events/${id}`);
    expect((await rider.get(visit)).status).toBe(404);
  });

  test('another account that names the visit learns nothing of it, and changes nothing', async () => {
    const { rider, ids, events } = await booked();
    const other = await openYard(server);
    const own = {
      horseId: other.horseIds[0],
      type: 'farrier',
      scheduledAt: '2027-06-01T08:00:00.000Z',
      cost: null,
    };
    const { body } = await other.rider.put(`/api/care-events/${randomUUID()}`, {
      ...own,
      visitId: events(ids)[0].visitId,
    });
    expect(body).toMatchObject(own);
    expect(totalCost(await overApi(rider, ids))).toBe('100.00');
  });
});
