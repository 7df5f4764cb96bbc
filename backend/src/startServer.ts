import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { setUpApp } from './app';
import { createPool, migrate } from './config/db';
import { SetupError, type Settings } from './config/settings';
import { importDataFolder } from './importer/dataFolder';
import { startLive } from './live/live';
import type { PushSender } from './live/pushSender';
import { createSessions } from './models/sessions';
import { createPlaceWorkers } from './places/placeWorkers';
import type { Clock, CoreServices } from './coreServices';
import type { Services } from './services';
import { startMapWorkers } from './mapWorkers';
import { startCleaning } from './cleanUp';
import { createAccountEvents } from './utils/accountEvents';
import { createExpressServer } from './utils/expressServer';
import { createHeavyReads } from './utils/heavyReads';
import { createLogger } from './utils/logger';
import { createMailer } from './utils/mailer';
import { isMainThreadBusy } from './utils/mainThreadLoad';
import { createWorkers } from './utils/workerPool';
import { startWithdrawals } from './withdrawals/startWithdrawals';

const SHUTDOWN_GRACE_MS = 10_000;
const GENERAL_CONNECTIONS = 10;
const SAFETY_CONNECTIONS = 10;
const FILE_WORK = { atOnce: 2, atOncePerCaller: 1, maxJobs: 128, slowsWhen: isMainThreadBusy };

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
  const accountEvents = createAccountEvents();
  function onOwnConnections(count: number) {
    const db = createPool(settings.DATABASE_URL, count);
    return { db, sessions: createSessions(db, clock, accountEvents), mailer: createMailer(settings, db) };
  }
  const general = onOwnConnections(GENERAL_CONNECTIONS);
  await migrate(general.db);

  // The port is taken before the import, so that a busy one is told at once. Callers get a 503 until all is ready.
  const { app, server } = createExpressServer();
  server.on('request', (_request, response) => response.writeHead(503, { 'Retry-After': 5 }).end());
  const port = await listen(server, settings.PORT, settings.HOST);
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${port}`;
  const core: CoreServices = {
    settings,
    publicUrl,
    clock,
    log,
    accountEvents,
    heavyReads: createHeavyReads(settings.DATABASE_URL),
    workers: createWorkers(settings.DATABASE_URL, FILE_WORK),
    ...general,
  };
  const safety = { ...core, ...onOwnConnections(SAFETY_CONNECTIONS) };
  if (settings.DATA_DIR) await importDataFolder(core, settings.DATA_DIR);

  const services = {
    ...core,
    safety,
    mapWorkers: await startMapWorkers(core),
    placeWorkers: createPlaceWorkers(settings.DATABASE_URL),
    live: await startLive(safety, parts.choosePushSender),
  };
  const stopWithdrawals = await startWithdrawals(services);
  server.removeAllListeners('request').on('request', setUpApp(app, services));
  services.live.attach(server);
  const stopCleaning = startCleaning(core);

  async function close() {
    const drained = new Promise((resolve) => server.close(resolve));
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([services.live.close(), stopCleaning(), drained]);
    clearInterval(closeIdle);
    clearTimeout(giveUp);
    await stopWithdrawals();
    await Promise.all([services.mapWorkers.close(), services.placeWorkers.close(), core.workers.close()]);
    await Promise.all([core.db.end(), safety.db.end(), core.heavyReads.close()]);
  }

  return { port, services, close };
}
