// Run at each release, as `npx tsx test/released/capture.ts`. It records what that release stores for a sample
// account, on the server and on a phone in mid-use, and test/api/released.test.ts opens it in every later one.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { pick } from 'es-toolkit';
import { createRuntime } from '../../client/stores/runtime';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { version } from '../../package.json';
import { createTestDevices } from '../support/devices';
import { fullAccount } from '../support/fullAccount';
import { samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

const NEAR = { ...SAMPLE_YARD, category: 'paths', radius: 1000 };

const server = await startTestServer();
await loadSampleMap(server.services);
const rider = await fullAccount(server);
const horseId = rider.ids.horses;

const { devices, phone, replay, setClock } = createTestDevices({
  now: '2027-03-01T07:30:00+01:00',
  permissions: { location: 'granted', notifications: 'granted' },
});
// One picture stands for every tile of the kept area.
const { http } = devices.network;
let tile;
devices.network.http = (request) =>
  request.url.startsWith('/tiles') ? (tile ??= http({ ...request, url: '/tiles/9/0/0.png' })) : http(request);

const runtime = await createRuntime(devices, server.url);
await runtime.setSession(rider.session);
const { stores } = runtime.account.getState();
const { records, recorder, reminders, offlineAreas } = stores;
await stores.outbox.wake();
await records.create('treatments', {
  horseId,
  product: 'Sample sachet',
  dose: '1 sachet',
  times: ['08:00', '20:00'],
  firstDay: '2027-02-28',
  lastDay: '2027-03-04',
});
const farrier = { horseId, type: 'farrier', scheduledAt: '2027-03-03T09:00:00.000Z', reminderMinutes: 60 };
await records.create('careEvents', farrier);
await reminders.settings.save({ dueTime: '18:30' });
const placeId = await stores.savedPlaces.create({ name: 'Sample kept yard', kind: 'yard', ...SAMPLE_YARD });
await offlineAreas.keep({ id: placeId, ...SAMPLE_YARD });
while (offlineAreas.state.getState().areas[placeId].state !== 'kept') await pause(100);
await stores.outbox.wake();

const answers = {};
for (const route of [
  '/api/me',
  ...collectionNames.map(collectionPath),
  `/api/rides/${rider.ids.rides}`,
  `/api/rides/${rider.ids.rides}/comments`,
]) {
  answers[route] = (await rider.get(route)).body;
}
const nearRoute = `/api/places?${new URLSearchParams(NEAR as any)}`;
const pathIds = (await rider.get(nearRoute)).body.items.map(({ sourceId }) => sourceId);

phone.setState({ online: false });
await records.update('horses', horseId, { notes: 'Unsent sample note' });
await records.remove('measurements', rider.ids.measurements);
const photo = await samplePhoto();
const mediaId = await stores.media.add({ size: photo.length, bytes: async () => photo });
await records.create('horses', { name: 'Unsent sample', sex: 'gelding', photoUrl: `/api/media/${mediaId}` });
await stores.profile.change({ displayName: 'Unsent sample name' });
await recorder.start();
await replay({ route: 600 });
await recorder.stop();
const unsentRideId = await stores.rides.saveRecording({ title: 'Unsent sample ride', visibility: 'private' });
await reminders.replan();
setClock(Date.parse('2027-03-01T08:00:00+01:00'));
await recorder.start();
await replay({ route: 300 });
await reminders.replan();
const shown = {
  records: Object.fromEntries(collectionNames.map((name) => [name, records.list(name)])),
  recordedM: recorder.state.getState().distanceM,
  area: { placeId, query: NEAR, pathIds },
  unsentRideId,
};
await runtime.stop();

const statements = [];
for (const { type, name, sql } of await devices.database.read(
  `SELECT * FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'`,
)) {
  statements.push([sql]);
  for (const row of type === 'table' ? await devices.database.read(`SELECT * FROM ${name}`) : [])
    statements.push([`INSERT INTO ${name} VALUES (${Object.keys(row).fill('?')})`, ...Object.values(row)]);
}
const [{ user_version: schemaVersion }] = await devices.database.read('PRAGMA user_version');
statements.push([`PRAGMA user_version = ${schemaVersion}`]);

const dump = execFileSync(
  'pg_dump',
  ['--rows-per-insert=500', '--no-owner', '--no-comments', server.services.settings.DATABASE_URL],
  { maxBuffer: Infinity },
);
await server.close();
const captured = {
  server: { dump: String(dump).replace(/^(--.*|\\.*)?\n/gm, ''), answers },
  phone: {
    statements,
    files: [...devices.files.stored].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    state: {
      ...pick(phone.getState(), ['permissions', 'scheduled', 'fired', 'position']),
      now: devices.clock.now(),
    },
    shown,
  },
};
writeFileSync(new URL(`sample-${version}.json.gz`, import.meta.url), gzipSync(JSON.stringify(captured)));
