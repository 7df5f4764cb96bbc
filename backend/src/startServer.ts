import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import { createPool, migrate } from './config/db';
import { SetupError, type Settings } from './config/settings';
import { importDataFolder } from './importer/dataFolder';
import { startLive } from './live/live';
import type { PushSender } from './live/pushSender';
import { createSessions } from './models/sessions';
import type { Clock, CoreServices } from './coreServices';
import type { Services } from './services';
import { startMapWorkers } from './tiles/mapWorkers';
import { startCleaning } from './cleanUp';
import { createLogger } from './utils/logger';
import { createMailer } from './utils/mailer';

const SHUTDOWN_GRACE_MS = 10_000;

export interface ServerParts {
  clock?: Clock;
  log?: Logger;
  choosePushSender?: (production: PushSender) => PushSender;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Lets requests under way finish, then frees everything. */
  close(): Promise<void>;
}

export async function listen(server: Server, port: number, host?: string): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(code === 'EADDRINUSE' ? `Port ${port} is already in use.` : message);
  }
  return (server.address() as AddressInfo).port;
}

export async function startServer(settings: Settings, parts: ServerParts = {}): Promise<RunningServer> {
  const { clock = Date, log = createLogger(settings.LOG_LEVEL) } = parts;
  const mailer = createMailer(settings);
  const db = createPool(settings.DATABASE_URL);
  await migrate(db);

  // The port is taken before the import, so that a busy one is told at once. Callers get a 503 until all is ready.
  const server = createServer((_request, response) => response.writeHead(503, { 'Retry-After': 5 }).end());
  const port = await listen(server, settings.PORT, settings.HOST);
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${port}`;
  const core: CoreServices = {
    settings,
    publicUrl,
    db,
    clock,
    log,
    mailer,
    sessions: createSessions(db, clock),
  };
  if (settings.DATA_DIR) await importDataFolder(core, settings.DATA_DIR);

  const services = {
    ...core,
    mapWorkers: await startMapWorkers(core),
    live: await startLive(core, parts.choosePushSender),
  };
  server.removeAllListeners('request').on('request', createApp(services));
  services.live.attach(server);
  const stopCleaning = startCleaning(core);

  async function close() {
    const drained = new Promise((resolve) => server.close(resolve));
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([services.live.close(), stopCleaning(), drained]);
    clearInterval(closeIdle);
    clearTimeout(giveUp);
    await services.mapWorkers.close();
    await db.end();
  }

  return { port, services, close };
}
