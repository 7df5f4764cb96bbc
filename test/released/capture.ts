// Run at each release, as `npx tsx test/released/capture.ts`. It records what that release stores for a sample
// account, on the server and on the phone, and test/api/released.test.ts opens it in every later one.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { createRuntime } from '../../client/stores/runtime';
import { version } from '../../package.json';
import { createTestDevices } from '../support/devices';
import { fullAccount } from '../support/fullAccount';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const rider = await fullAccount(server);
const answers = {};
for (const route of [
  '/api/me',
  ...collectionNames.map(collectionPath),
  `/api/rides/${rider.ids.rides}`,
  `/api/rides/${rider.ids.rides}/comments`,
]) {
  answers[route] = (await rider.get(route)).body;
}

const { devices, phone, replay } = createTestDevices({ permissions: { location: 'granted' } });
const runtime = await createRuntime(devices, server.url);
await runtime.setSession(rider.session);
const { outbox, records, recorder } = runtime.account.getState().stores;
await outbox.wake();
phone.setState({ online: false });
await records.update('horses', rider.ids.horses, { notes: 'Unsent sample note' });
await recorder.start();
await replay({ route: 150 });
await runtime.stop();

const phoneStatements = [];
for (const { type, name, sql } of await devices.database.read(
  `SELECT * FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'`,
)) {
  phoneStatements.push([sql]);
  for (const row of type === 'table' ? await devices.database.read(`SELECT * FROM ${name}`) : []) {
    phoneStatements.push([
      `INSERT INTO ${name} VALUES (${Object.keys(row).fill('?')})`,
      ...Object.values(row),
    ]);
  }
}
phoneStatements.push([
  `PRAGMA user_version = ${(await devices.database.read('PRAGMA user_version'))[0].user_version}`,
]);

const dump = execFileSync('pg_dump', [
  '--inserts',
  '--no-owner',
  '--no-comments',
  server.services.settings.DATABASE_URL,
]);
await server.close();
const write = (extension, content) =>
  writeFileSync(new URL(`sample-${version}.${extension}`, import.meta.url), content);
write('sql', String(dump).replace(/^(--.*|\\.*)?\n/gm, ''));
write('json', JSON.stringify({ answers, phoneStatements }));
