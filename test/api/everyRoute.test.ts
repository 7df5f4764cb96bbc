import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { allRoutes } from '../../backend/src/routes';
import { startMailInbox } from '../../dev/server/mailInbox';
import { loadSampleMap } from '../../dev/server/sampleMap';
import { startSignInProvider } from '../../dev/server/signInProvider';
import { ROUNDS } from '../support/rounds';
import { makeCall, routeTable } from '../support/routeTable';
import { httpClient, startTestServer } from '../support/server';

const inbox = await startMailInbox();
const provider = await startSignInProvider();
const server = await startTestServer({ settings: { ...inbox.settings, ...provider.settings } });
provider.serve(server.url);
await loadSampleMap(server.services);
afterAll(() => Promise.all([server.close(), inbox.close(), provider.close()]));

test('every route answers a guest, a stranger and the owner as the table says', async () => {
  const { owner, calls } = await routeTable(server);
  const served = allRoutes(server.services).map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(uniq(calls.map(({ route }) => route)).sort()).toEqual(served.sort());

  const stranger = await server.signUp();
  const newSession = async ({ user }) => httpClient(server.url, await server.services.sessions.open(user.id));
  const secrets = [owner.user.email, ...Object.values(owner.ids)];
  for (const call of calls) {
    const answers = [];
    for (const client of [server.guest, await newSession(stranger), await newSession(owner)])
      answers.push(await makeCall(client, call));
    expect
      .soft(
        answers.map(({ status }) => (status < 400 ? 'ok' : status)),
        call.route,
      )
      .toEqual(call.answers);
    const toldOthers = JSON.stringify([answers[0].body, answers[1].body]);
    if (!call.body?.password)
      expect
        .soft(
          secrets.filter((secret) => toldOthers.includes(secret)),
          call.route,
        )
        .toEqual([]);
  }
});

const ODD_VALUES = [
  ...[undefined, null, true, [], [[]], [null], ['a', 'b'], {}, { length: 1 }],
  ...[0, -1, 0.5, 1e-320, 90, -180, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN', '0x10'],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '$1',
    '{a,b}',
    '../..',
    '__proto__',
    'constructor',
    'é'.repeat(1500),
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31T23:59:59Z',
    '2100-12-31T23:59:59-23:59',
    '24:00',
    'f'.repeat(36),
    '00000000-0000-0000-0000-000000000000',
  ],
];
const odd = fc.constantFrom(...ODD_VALUES);

/** The value with one of its parts, at any depth, swapped for something odd. */
const spoiledPart = (value) =>
  fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      spoiled(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
const spoiled = (value) =>
  value instanceof Object && Object.keys(value).length > 0
    ? fc.oneof(odd, { arbitrary: spoiledPart(value), weight: 6 })
    : odd;

const spoiledBytes = (bytes: Buffer) =>
  fc
    .tuple(fc.nat(bytes.length), fc.oneof(fc.nat(8), fc.nat(bytes.length)), fc.uint8Array())
    .map(([at, cut, noise]) => Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + cut)]));

function spoiledCall(call) {
  const ways = [
    [
      'query',
      call.route.startsWith('GET') && spoiledPart({ cursor: [], ...call.query }),
      call.query ? 10 : 1,
    ],
    ['params', call.params && spoiledPart(call.params), 1],
    ['body', call.body && spoiled(call.body), 10],
    ['body', call.body && spoiledBytes(Buffer.from(JSON.stringify(call.body))), 1],
    ...['csv', 'file'].map((part) => [part, call[part] && spoiledBytes(Buffer.from(call[part])), 10]),
  ];
  return ways
    .filter(([, values]) => values)
    .flatMap(([part, values, weight]) =>
      fc
        .sample(fc.noBias(values), {
          numRuns: weight * ROUNDS,
          seed: fc.readConfigureGlobal().seed + call.route.length,
        })
        .map((value) => ({ [part]: value })),
    );
}

test('no malformed address, body or file gets a 500', async () => {
  const { owner, calls } = await routeTable(server);
  const faults = [];
  const statuses = new Set();
  for (const call of calls) {
    for (const change of spoiledCall(call)) {
      const { status, body } = await makeCall(owner, { ...call, ...change });
      statuses.add(status);
      const isUnexplained = status >= 400 && call.route.includes('/api/') && !body.error?.message;
      if (status >= 500 || isUnexplained)
        faults.push(`${status} ${call.route} ${JSON.stringify(change).slice(0, 300)}`);
    }
  }
  expect(faults).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404, 415, 422]));
  expect((await owner.get('/api/me')).status).toBe(200);
});
