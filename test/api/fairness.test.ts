import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { REQUESTS_AT_WORK } from '../../backend/src/middleware/turns';
import { callerAt, callerBehind } from '../../backend/src/utils/callers';
import { createFairQueue } from '../../backend/src/utils/fairQueue';
import { uploadFolder } from '../../backend/src/utils/uploads';
import { createWorkers } from '../../backend/src/utils/workerPool';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { longTrack, plainImage, samplePdf, startUnfinishedUpload } from '../support/heavyInputs';
import { reportFall } from '../support/reportFall';
import { samplePhoto } from '../support/rides';
import { riderWithContact } from '../support/safety';
import { startTestServer } from '../support/server';

const server = await startTestServer({ settings: { TRUST_PROXY: '1' } });
afterAll(() => server.close());
const { db, settings } = server.services;

async function shareOfMainThread(work: () => Promise<unknown>) {
  const before = performance.eventLoopUtilization();
  await work();
  return performance.eventLoopUtilization(before).utilization;
}

test('a queue keeps its limits and each caller’s order, and settles every job', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.constantFrom('a', 'b', 'c'), { size: 'medium' }),
      async (scheduler, callers) => {
        const queue = createFairQueue({ atOnce: 3, atOncePerCaller: 2, maxJobs: 12 });
        const running = new Set<number>();
        const lastStarted = { a: -1, b: -1, c: -1 };
        const jobs = callers.map((caller, job) =>
          queue.run(caller, async () => {
            expect(running.add(job).size).toBeLessThanOrEqual(3);
            expect([...running].filter((other) => callers[other] === caller).length).toBeLessThanOrEqual(2);
            expect(job).toBeGreaterThan(lastStarted[caller]);
            lastStarted[caller] = job;
            await scheduler.schedule(Promise.resolve());
            running.delete(job);
          }),
        );
        const outcomes = await scheduler.waitFor(Promise.allSettled(jobs));
        const refusals = outcomes.flatMap((outcome) =>
          outcome.status === 'rejected' ? outcome.reason.code : [],
        );
        expect(refusals).toEqual(callers.slice(12).map(() => 'busy'));
        for (const caller of new Set(callers))
          expect(outcomes[callers.indexOf(caller)].status).toBe('fulfilled');
      },
    ),
  ));

test('a newcomer goes next, even when another caller has filled the queue', async () => {
  const queue = createFairQueue({ atOnce: 1, maxJobs: 5 });
  const order = [];
  await Promise.allSettled([...'aaaaab'].map((caller) => queue.run(caller, () => order.push(caller))));
  expect(order.join('')).toBe('abaaa');
});

test.each([
  [false, 'aab'],
  [true, 'aba'],
])(
  'when the server is busy (%s), a caller with more jobs waiting rests, and holds up nobody',
  async (isBusy, expected) => {
    const queue = createFairQueue({ atOnce: 1, maxJobs: 5, slowsWhen: () => isBusy });
    const order = [];
    const add = (caller: string) => queue.run(caller, () => order.push(caller));
    const [first, second] = [add('a'), add('a')];
    await first;
    await Promise.all([add('b'), second]);
    expect(order.join('')).toBe(expected);
  },
);

test('a caller is an IPv4 address or an IPv6 network, as the nearest proxies tell it', () => {
  expect(
    ['::ffff:192.0.2.1', '2001:db8::1', '2001:0DB8:0:0:a:b:c:d', '2001:db8:0:1::'].map(callerAt),
  ).toEqual(['192.0.2.1', '2001:db8:0:0::/64', '2001:db8:0:0::/64', '2001:db8:0:1::/64']);
  const request: any = {
    headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' },
    socket: { remoteAddress: '192.0.2.3' },
  };
  expect([0, 1, 5].map((proxies) => callerBehind(proxies, request))).toEqual([
    '192.0.2.3',
    '192.0.2.2',
    '192.0.2.1',
  ]);
});

test('a fall is reported and filed while every other connection is taken', async () => {
  const { rider, friend } = await riderWithContact(server);
  const taken = await Promise.all(range(db.options.max).map(() => db.connect()));
  onTestFinished(() => taken.forEach((connection) => connection.release()));
  // So that the sessions have to be looked up again.
  await server.services.accountEvents.emit('sessionsEnded', { userId: randomUUID(), tokenHashes: ['other'] });
  expect((await reportFall(rider)).status).toBe(200);
  expect((await friend.get('/api/safety-notices')).body.items).toHaveLength(1);
});

test('one account’s stuck requests take few connections, and another’s save goes through', async () => {
  const [greedy, other] = await Promise.all([server.signUp(), server.signUp()]);
  const holder = await db.connect();
  await holder.query('BEGIN; LOCK blocks');
  const stuck = range(40).map(() => greedy.get('/api/blocks'));
  const waiting = async () =>
    (await db.query(`SELECT FROM pg_locks WHERE relation = 'blocks'::regclass AND NOT granted`)).rowCount;
  await expect.poll(waiting).toBe(REQUESTS_AT_WORK);
  await other.create('horses', { name: 'Comète', sex: 'mare' });
  expect(await waiting()).toBe(REQUESTS_AT_WORK);
  await holder.query('COMMIT');
  holder.release();
  expect(new Set((await Promise.all(stuck)).map(({ status }) => status))).toEqual(new Set([200]));
});

test('paths at 50 km and a first name search leave the main thread free, and a second guest overtakes', async () => {
  await loadSampleMap(server.services);
  const paths = `/api/places?lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}&category=paths&radius=50000&limit=2000`;
  const order = [];
  async function ask(address: string, route = paths) {
    const { status, body } = await server.guest.get(route, undefined, { 'X-Forwarded-For': address });
    expect([status, body.items.length > 0]).toEqual([200, true]);
    order.push(address);
  }
  expect(await shareOfMainThread(() => ask('192.0.2.1', '/api/places/search?q=lannion'))).toBeLessThan(0.5);

  await Promise.all([...range(30).map(() => ask('192.0.2.1')), ask('192.0.2.2')]);
  expect(order.indexOf('192.0.2.2')).toBeLessThan(15);
});

test('while one account’s 40 imports wait, a fall is reported and another account imports', async () => {
  const [greedy, other] = await Promise.all([server.signUp(), server.signUp()]);
  for (const owner of [greedy, other]) await owner.create('horses', { name: 'Comète', sex: 'mare' });
  const importYear = (owner, year: number) =>
    owner.post('/api/care-events/import', `horse,type,date\nComète,farrier,${year}-06-01`);
  const holder = await db.connect();
  await holder.query(`BEGIN; SELECT FROM users WHERE id = '${greedy.user.id}' FOR UPDATE`);
  const imports = range(40).map((index) => importYear(greedy, 1985 + index));
  expect((await importYear(other, 2020)).body.imported).toBe(1);
  expect((await reportFall(other)).status).toBe(200);
  await holder.query('COMMIT');
  holder.release();
  expect((await Promise.all(imports)).map(({ body }) => body.imported)).toEqual(range(40).map(() => 1));
});

test('a 20 MB ride and its GPX export leave the main thread free', async () => {
  const rider = await server.signUp();
  const route = `/api/rides/${randomUUID()}`;
  const ride = Buffer.from(
    JSON.stringify({ title: 'Long ride', segments: [longTrack(100_000)] }).padEnd(20e6),
  );
  const share = await shareOfMainThread(async () => {
    expect((await rider.put(route, ride, { 'Content-Type': 'application/json' })).status).toBe(200);
    expect((await rider.get(`${route}/gpx`)).body.length).toBeGreaterThan(5e6);
  });
  expect(share).toBeLessThan(0.5);
});

test('80 unfinished uploads wait on disk, hold up no other, and go with their connections', async () => {
  const rider = await server.signUp();
  const folder = uploadFolder(settings.STORAGE_DIR);
  const names = () => (existsSync(folder) ? readdirSync(folder) : []);
  const pdf = samplePdf(1e6);
  const uploads = range(80).map(() => startUnfinishedUpload(server.url, rider.token, pdf));
  await expect
    .poll(() => names().filter((name) => statSync(path.join(folder, name)).size > 9e5))
    .toHaveLength(80);
  expect((await rider.upload('/api/media', await samplePhoto())).status).toBe(201);
  for (const upload of uploads) upload.destroy();
  await expect.poll(names).toEqual([]);
});

test('many large bodies from one account are all read, in turn', async () => {
  const rider = await server.signUp();
  const body = JSON.stringify({ name: 'Comète', sex: 'mare' }).padEnd(900_000);
  const answers = await Promise.all(
    range(20).map(() =>
      rider.put(`/api/horses/${randomUUID()}`, body, { 'Content-Type': 'application/json' }),
    ),
  );
  expect(answers.map(({ status }) => status)).toEqual(range(20).map(() => 200));
});

test('an image that must be decoded whole has a lower limit than a camera’s', async () => {
  const rider = await server.signUp();
  const upload = async (progressive: boolean) =>
    rider.upload('/api/media', await plainImage(6000, 4500).jpeg({ progressive }).toBuffer());
  expect((await upload(false)).status).toBe(201);
  expect(await upload(true)).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('26 megapixels') } },
  });
});

test('a job that outgrows its thread’s heap is refused, and the next one runs', async () => {
  const hoard = server.services.workers.task<(megabytes: number) => number>(
    new URL('../support/hoardingWorker.ts', import.meta.url),
  );
  await expect(hoard('caller', 1000)).rejects.toMatchObject({ status: 413 });
  expect(await hoard('caller', 10)).toBe(10);
});

test('a job that a shutdown cancels is refused as busy, and is no fault', async () => {
  const workers = createWorkers(server.services.settings.DATABASE_URL, { atOnce: 1, maxJobs: 2 });
  const hoard = workers.task(new URL('../support/hoardingWorker.ts', import.meta.url));
  const jobs = Promise.allSettled([hoard('caller', 1), hoard('caller', 1)]);
  await new Promise(setImmediate);
  await workers.close();
  expect((await jobs).at(-1)).toMatchObject({ reason: { status: 503, code: 'busy' } });
});
