import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../../backend/src/config/settings';
import { startServer } from '../../backend/src/startServer';
import { asAdministrator, createDatabaseIfMissing, databaseUrl } from '../../dev/server/database';

export const PASSWORD = 'sample-password';

/** A database, empty unless it copies a template, and a storage folder, as the settings that name them. */
export async function createScratch(template?: string) {
  const name = `licol_test_${randomUUID().replaceAll('-', '')}`;
  const settings = {
    DATABASE_URL: databaseUrl(name),
    STORAGE_DIR: await mkdtemp(path.join(tmpdir(), 'licol-')),
  };
  await createDatabaseIfMissing(settings.DATABASE_URL, template);
  async function remove() {
    await asAdministrator((connection) => connection.query(`DROP DATABASE ${name} WITH (FORCE)`));
    await rm(settings.STORAGE_DIR, { recursive: true, force: true });
  }
  return { settings, remove };
}

/** Each call answers `{status, headers, body}`. A body is JSON, or else a Buffer. */
export function httpClient(url: string, token?: string) {
  const call =
    (method: string) =>
    async (route: string, body?: any, headers: Record<string, string> = {}) => {
      const isJson =
        body !== undefined &&
        typeof body !== 'string' &&
        !(body instanceof FormData) &&
        !(body instanceof Uint8Array);
      const response = await fetch(url + route, {
        method,
        redirect: 'manual',
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const answersJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: answersJson ? JSON.parse(String(bytes)) : bytes,
      };
    };
  function upload(route: string, bytes: string | Uint8Array, fields: Record<string, string> = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([bytes]), 'file');
    return call('POST')(route, form);
  }
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    upload,
  };
}

/** A new sample account, with a client that calls as it. */
export async function signUp(url: string, profile = {}) {
  const account = {
    email: `${randomUUID()}@sample.example`,
    password: PASSWORD,
    displayName: 'Sample rider',
    ...profile,
  };
  const { status, body } = await httpClient(url).post('/api/auth/sign-up', account);
  if (status !== 201) throw new Error(`Sign-up failed: ${JSON.stringify(body)}`);
  const client = httpClient(url, body.token);
  /** Puts a record under a new id, as in `create('horses', {…})`, and returns it. */
  async function create(collection: string, fields: object) {
    const saved = await client.put(`/api/${collection}/${randomUUID()}`, fields);
    if (saved.status >= 300) throw new Error(`PUT ${collection} failed: ${JSON.stringify(saved.body)}`);
    return saved.body;
  }
  return { ...client, create, token: body.token, user: body.user, session: body };
}

/** The real server, on a database of its own. */
export async function startTestServer({ settings = {}, ...parts }: any = {}) {
  const scratch = await createScratch(process.env.TEMPLATE_DATABASE);
  const environment = {
    PORT: '0',
    LOG_LEVEL: 'error',
    CORS_ORIGINS: process.env.APP_URL,
    ...scratch.settings,
    ...settings,
  };
  let running = await startServer(readSettings(environment), parts);
  const { port } = running;
  const url = `http://localhost:${port}`;
  return {
    url,
    port,
    get services() {
      return running.services;
    },
    guest: httpClient(url),
    signUp: (profile = {}) => signUp(url, profile),
    async restart() {
      await running.close();
      running = await startServer(readSettings({ ...environment, PORT: String(port) }), parts);
    },
    async close() {
      await running.close();
      await scratch.remove();
    },
  };
}
