import { readdirSync, readFileSync } from 'node:fs';
import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../backend/src/config/db';
import { migrate, VERSIONS } from '../../client/stores/schema';
import { openSqlite } from '../support/devices';
import { startHeadlessApp } from '../support/headlessApp';
import { createScratch, httpClient, startTestServer } from '../support/server';

const releases = readdirSync('test/released')
  .filter((file) => file.endsWith('.sql'))
  .map((file) => file.slice(0, -4));

test.each(releases)('what %s stored opens whole, on the server and on the phone', async (release) => {
  const { answers, phoneStatements } = JSON.parse(readFileSync(`test/released/${release}.json`, 'utf8'));
  const scratch = await createScratch();
  const db = createPool(scratch.settings.DATABASE_URL);
  await db.query(readFileSync(`test/released/${release}.sql`, 'utf8'));
  await db.end();
  const server = await startTestServer({ settings: scratch.settings });
  onTestFinished(() => server.close().then(scratch.remove));

  const user = answers['/api/me'];
  const token = await server.services.sessions.open(user.id);
  const rider = httpClient(server.url, token);
  for (const [route, answer] of Object.entries<object>(answers))
    expect((await rider.get(route)).body, route).toMatchObject(answer);

  const app = await startHeadlessApp(server, { as: { session: { token, user } }, online: false });
  app.devices.database = openSqlite();
  await app.devices.database.write(phoneStatements);
  await app.reopen();
  for (const name of collectionNames) {
    const stored = answers[collectionPath(name)]?.items ?? [];
    const unsent = name === 'horses' && { notes: 'Unsent sample note' };
    expect(app.stores.records.list(name), name).toMatchObject(
      stored.map((record) => ({ ...record, ...unsent })),
    );
  }
  expect(app.stores.recorder.state.getState().status).not.toBe('idle');
  app.setOnline(true);
  await app.sync();
  expect((await rider.get('/api/horses')).body.items).toMatchObject([{ notes: 'Unsent sample note' }]);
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
