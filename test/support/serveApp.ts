import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { runExpo } from '../../dev/server/expo';

/** Builds the dev project and serves it at APP_URL, unless APP_URL names one that is already running. */
export default async function serveApp() {
  if (process.env.APP_URL) return () => {};
  const [code] = await once(
    runExpo(['export', '--platform', 'web'], { env: { NODE_ENV: 'production' } }),
    'exit',
  );
  if (code !== 0) throw new Error('The app did not build.');
  const server = createServer(
    express().use(express.static(fileURLToPath(new URL('../../dev/dist', import.meta.url)))),
  );
  await once(server.listen(0, 'localhost'), 'listening');
  process.env.APP_URL = `http://localhost:${(server.address() as any).port}`;
  return () => void server.close().closeAllConnections();
}
