import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../backend/src/config/db';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { startHeadlessApp } from '../support/headlessApp';
import { createScratch, startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { sidewaysPhoto } from '../support/sidewaysPhoto';

const run = promisify(execFile);
const HORSE = { name: 'Comète', sex: 'mare' };

async function scratchDatabase() {
  const scratch = await createScratch();
  const db = createPool(scratch.settings.DATABASE_URL, 1);
  onTestFinished(() => db.end().then(scratch.remove));
  return { settings: scratch.settings, db };
}

async function serverProcess(settings) {
  const server = await startServerProcess(settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test.each(['backend/src/server.ts', 'dev/server/start.ts'])(
  '%s says in one line what is in its way',
  async (script) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const start = (settings) =>
      run(process.execPath, ['--import', 'tsx', script], {
        env: { ...process.env, PORT: '0', APP_PORT: '0', ...settings },
      }).catch((error) => error);
    const { DATABASE_URL } = server.services.settings;
    const [noDatabase, busyPort] = await Promise.all([
      start({
        DATABASE_URL: Object.assign(new URL(DATABASE_URL), { username: 'nobody', password: 'secret' }).href,
      }),
      start({ DATABASE_URL, PORT: server.port }),
    ]);
    expect(noDatabase).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot reach PostgreSQL .*\n$/),
    });
    expect(noDatabase.stderr).not.toContain('secret');
    expect(busyPort).toMatchObject({ code: 1, stderr: `Port ${server.port} is already in use.\n` });
  },
);

test('a killed server and cut database connections lose and double nothing', async () => {
  const { settings, db } = await scratchDatabase();
  const first = await serverProcess(settings);
  const rider = await first.signUp();
  const app = await startHeadlessApp(first, { as: rider });
  const ids = await app.stores.records.save((batch) =>
    Array.from({ length: 400 }, (_, index) => {
      // Another kind of edit ends a run, so that these take many requests.
      if (index % 4 === 0) batch.remove('horses', randomUUID());
      return batch.create('horses', HORSE);
    }),
  );
  const unsent = () => app.stores.outbox.state.getState().jobs.length;
  async function sendUntil(left: number) {
    while (unsent() > left)
      await Promise.race([app.sync(), new Promise((resolve) => setTimeout(resolve, 3))]);
  }

  await sendUntil(350);
  await first.stop('SIGKILL');
  const second = await serverProcess({ ...settings, PORT: first.port });
  for (const left of [300, 250, 200, 150, 100]) {
    await sendUntil(left);
    await db.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()',
    );
  }
  await sendUntil(0);

  expect(second.child.exitCode).toBeNull();
  expect((await rider.get('/api/horses')).body.items.map(({ id }) => id)).toEqual(ids.sort());
  expect((await db.query('SELECT total FROM record_counts')).rows).toEqual([{ total: 400 }]);
  expect((await second.guest.get('/healthz')).status).toBe(200);
});

test('on SIGTERM, a request under way is finished first', async () => {
  const { settings, db } = await scratchDatabase();
  const server = await serverProcess(settings);
  const rider = await server.signUp();
  await db.query('BEGIN; LOCK horses');
  const saving = rider.put(`/api/horses/${randomUUID()}`, HORSE);
  await expect
    .poll(
      async () =>
        (await db.query(`SELECT FROM pg_locks WHERE relation = 'horses'::regclass AND NOT granted`)).rowCount,
    )
    .toBe(1);
  const exited = server.stop();
  await expect.poll(() => server.guest.get('/healthz').catch(() => 'refused')).toBe('refused');
  await db.query('COMMIT');
  expect([(await saving).status, await exited]).toEqual([200, 0]);
});

test('a backup opens whole in an empty database, and a phone that was ahead of it goes on syncing', async () => {
  const original = await startTestServer();
  await loadSampleMap(original.services);
  const rider = await original.signUp();
  const photoUrl = `/api/media/${(await rider.upload('/api/media', await sidewaysPhoto())).body.mediaId}`;
  await rider.create('horses', { ...HORSE, photoUrl });
  const here = `lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}`;
  const routes = [
    '/api/me',
    '/api/horses',
    photoUrl,
    `/api/places?${here}&category=vet`,
    `/api/places?${here}&category=paths`,
    `/api/loops?${here}&distance=6000`,
    `/api/rides?${here}`,
  ];
  const readAll = () =>
    Promise.all(routes.map((route) => rider.get(route).then(({ status, body }) => ({ status, body }))));
  const before = await readAll();
  expect(before.filter(({ status }) => status !== 200)).toEqual([]);

  const { settings } = await scratchDatabase();
  const dump = path.join(settings.STORAGE_DIR, 'licol.dump');
  await run('pg_dump', ['--format=custom', '--file', dump, original.services.settings.DATABASE_URL]);
  await cp(original.services.settings.STORAGE_DIR, settings.STORAGE_DIR, { recursive: true });
  await rider.create('horses', { ...HORSE, name: 'After the backup' });
  const app = await startHeadlessApp(original, { as: rider });
  await app.sync();
  await original.close();

  await run('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', settings.DATABASE_URL, dump]);
  await serverProcess({ ...settings, PORT: original.port });
  expect(await readAll()).toEqual(before);
  await rider.create('horses', { ...HORSE, name: 'After the restore' });
  await app.sync();
  expect(app.stores.records.list('horses')).toHaveLength(3);
});
