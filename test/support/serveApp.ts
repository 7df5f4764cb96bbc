import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import express from 'express';
import { runExpo } from '../../dev/server/expo';

const BUILT = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Left to itself, Metro uses one core of two, and spends a third of its time minifying what esbuild does in a second. */
async function buildApp() {
  const options = ['--platform', 'web', '--no-minify', '--max-workers', String(availableParallelism())];
  const [code] = await once(runExpo(['export', ...options], { env: { NODE_ENV: 'production' } }), 'exit');
  if (code !== 0) throw new Error('The app did not build.');
  const outdir = path.join(BUILT, '_expo/static/js/web');
  const entryPoints = (await readdir(outdir)).map((name) => path.join(outdir, name));
  await build({ entryPoints, outdir, minify: true, allowOverwrite: true, logLevel: 'error' });
}

/** Builds the dev project and serves it at APP_URL, unless APP_URL names one that is already running. */
export default async function serveApp() {
  if (process.env.APP_URL) return () => {};
  await buildApp();
  const server = createServer(express().use(express.static(BUILT)));
  await once(server.listen(0, 'localhost'), 'listening');
  process.env.APP_URL = `http://localhost:${(server.address() as any).port}`;
  return () => void server.close().closeAllConnections();
}
