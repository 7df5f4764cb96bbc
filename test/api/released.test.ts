import { mapValues } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { migrate, VERSIONS } from '../../client/stores/schema';
import { can } from '../../domain/sharing/can';
import { openSqlite } from '../support/devices';
import { startHeadlessApp } from '../support/headlessApp';
import { capturedAt, RELEASES, scratchOf } from '../support/releases';
import { httpClient, startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

describe.each(RELEASES)('what %s stored', async (release) => {
  const captured = capturedAt(release);
  const { answers } = captured.server;
  const { statements, files, state, shown } = captured.phone;
  const scratch = await scratchOf(release);
  const server = await startTestServer({ settings: scratch.settings });
  afterAll(() => server.close().then(scratch.remove));

  const user = answers['/api/me'];
  const token = await server.services.sessions.open(user.id);
  const rider = httpClient(server.url, token);
  const idsOf = ({ items }) => items.map(({ sourceId }) => sourceId).sort();
  const pathIds = shown.area.pathIds.toSorted();

  async function upgradedPhone() {
    const app = await startHeadlessApp(server, { as: { session: { token, user } }, online: false, ...state });
    await app.runtime.stop();
    app.phone.setState(state);
    app.devices.database = openSqlite();
    await app.devices.database.write(statements);
    for (const [path, bytes] of files) app.devices.files.stored.set(path, Buffer.from(bytes, 'base64'));
    await app.reopen();
    return app;
  }
  const recordsOn = (app) => mapValues(shown.records, (_, name) => app.stores.records.list(name));

  test('the server answers as it did, and its map needs no new import', async () => {
    for (const [route, answer] of Object.entries<object>(answers))
      expect((await rider.get(route)).body, route).toMatchObject(answer);

    const { lat, lng } = shown.area.query;
    const get = async (route: string) => (await rider.get(route)).body;
    expect(idsOf(await get(`/api/places?${new URLSearchParams(shown.area.query)}`))).toEqual(pathIds);
    expect((await get(`/api/places?lat=${lat}&lng=${lng}&category=vet`)).items).not.toEqual([]);
    expect((await get(`/api/loops?lat=${lat}&lng=${lng}&distance=8000`)).items).toHaveLength(3);
  });

  test('its horses can be shared, whole and without their costs', async () => {
    const carer = await server.signUp();
    const own = (await rider.get('/api/sync')).body.records;
    const members = [];
    for (const { id } of own.horses) members.push(await share(rider, carer, id, 'carer'));
    const { records } = (await carer.get('/api/sync')).body;
    for (const { id } of members) await rider.delete(`/api/horse-members/${id}`);
    for (const [name, list] of Object.entries<any>(own) as any)
      expect(records[name] ?? [], name).toHaveLength(
        list.filter((each) => can('carer', name, 'read', each)).length,
      );
    expect([own, records].map(({ careEvents }) => careEvents.some(({ cost }) => cost))).toEqual([
      true,
      false,
    ]);
  });

  test('the kept area still works with no signal', async () => {
    const { stores, devices } = await upgradedPhone();
    expect(stores.offlineAreas.state.getState().areas[shown.area.placeId].share).toBe(1);
    expect(idsOf(await stores.mapLookup.phone.near(shown.area.query))).toEqual(pathIds);
    expect([...devices.files.stored.keys()]).toEqual(files.map(([path]) => path));
  });

  test('reminders go on, and Done works on one that the old release showed', async () => {
    const app = await upgradedPhone();
    await app.stores.reminders.replan();
    const timesOf = ({ scheduled }) =>
      scheduled
        .map(({ at }) => at)
        .sort()
        .slice(0, 30);
    expect(timesOf(app.phone.getState())).toEqual(timesOf(state));

    await app.tapNotification(state.fired.find(({ channel }) => channel === 'doses').id, 'done');
    expect(app.stores.records.where('doses', 'day', '2027-03-01')).toMatchObject([
      { time: '08:00', state: 'given' },
    ]);
  });

  test('the ride being recorded goes on', async () => {
    const app = await upgradedPhone();
    const recording = () => app.stores.recorder.state.getState();
    expect(recording().status).toBe('recording');
    expect(recording().distanceM / shown.recordedM).toBeCloseTo(1, 1);
    await app.replay({ route: 300 });
    expect(recording().distanceM / (shown.recordedM + 300)).toBeCloseTo(1, 1);
  });

  test('the phone shows every record, and sends what was unsent', async () => {
    const app = await upgradedPhone();
    expect(recordsOn(app)).toMatchObject(shown.records);

    app.setOnline(true);
    await app.sync();
    const second = await startHeadlessApp(server, { as: { session: { token, user } } });
    await second.sync();
    for (const [name, records] of Object.entries<any[]>(shown.records)) {
      expect(second.stores.records.list(name), name).toHaveLength(records.length);
      for (const { createdAt: _, ...record } of records)
        expect(second.stores.records.get(name, record.id)).toMatchObject(record);
    }
    for (const { photoUrl } of shown.records.horses.filter(({ name }) => name.startsWith('Unsent')))
      expect((await rider.get(photoUrl)).status).toBe(200);
    expect((await rider.get('/api/me')).body.displayName).toBe('Unsent sample name');
    expect((await rider.get(`/api/rides/${shown.unsentRideId}`)).body.title).toBe('Unsent sample ride');
    expect(second.stores.reminders.settings.getState().dueTime).toBe('18:30');
  });

  test('the kept area gains its ways at the first signal, and then finds loops with none', async () => {
    const app = await upgradedPhone();
    app.setOnline(true);
    await expect.poll(() => app.stores.offlineAreas.hasLatestWays(shown.area.placeId)).toBe(true);
    app.setOnline(false);
    await app.reopen();
    const { lat, lng } = shown.area.query;
    const found = await app.stores.router.loops({
      lat,
      lng,
      distance: 8000,
      mode: 'horse',
      day: '2027-06-01',
    });
    expect([found.items.length, found.missing]).toEqual([3, []]);
    expect(idsOf(await app.stores.mapLookup.phone.near(shown.area.query))).toEqual(pathIds);
    expect(files.every(([path]) => app.devices.files.stored.has(path))).toBe(true);
  });
});

test('a phone migration that fails leaves the last version whole, and a good one runs once', async () => {
  const database = openSqlite();
  await migrate(database);
  await database.write([[`INSERT INTO saved_values VALUES ('a', 'key', '1')`]]);
  await expect(migrate(database, [...VERSIONS, ['DELETE FROM saved_values', 'NOT SQL']])).rejects.toThrow();
  const next = [...VERSIONS, ['UPDATE saved_values SET value = value + 1']];
  await migrate(database, next);
  await migrate(database, next);
  expect(await database.read('SELECT value FROM saved_values')).toEqual([{ value: '2' }]);
});
