import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../backend/src/config/settings';
import { createLogger } from '../../backend/src/utils/logger';
import { httpClient, startTestServer } from '../support/server';

test('wrong settings are named', () => {
  expect(() => readSettings({ PORT: 'eighty', OIDC_PROVIDERS: '{' })).toThrow(
    /^DATABASE_URL must be set like .*; PORT must be .*; OIDC_PROVIDERS must be/,
  );
});

test('logs hold no token or position, and only listed origins may call from a browser', async () => {
  const lines = [];
  const log = createLogger('info', { write: (line) => lines.push(line) });
  const server = await startTestServer({ log, settings: { CORS_ORIGINS: 'https://licol.example' } });
  onTestFinished(server.close);
  const { token } = await server.signUp();
  const rider = httpClient(server.url, token);
  const live = (await rider.put(`/api/live-sessions/${randomUUID()}`, {})).body;
  for (const route of [
    `/api/live/${live.token}`,
    new URL(live.url).pathname,
    `/nowhere/${live.token}`,
    '/api/places?lat=48.7358&lng=-3.4531&category=vet',
  ])
    await rider.get(route);

  const from = async (Origin) => (await rider.get('/api/me', undefined, { Origin })).headers;
  expect((await from('https://licol.example')).get('access-control-allow-origin')).toBe(
    'https://licol.example',
  );
  const headers = await from('https://elsewhere.example');
  expect(
    ['access-control-allow-origin', 'x-content-type-options', 'referrer-policy'].map((name) =>
      headers.get(name),
    ),
  ).toEqual([null, 'nosniff', 'no-referrer']);
  expect(lines.map((line) => JSON.parse(line).route)).toContain('/api/live/:token');
  for (const secret of [token, live.token, '48.7358']) expect(lines.join()).not.toContain(secret);
});
