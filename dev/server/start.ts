import { createServer } from 'node:http';
import cors from 'cors';
import { retry } from 'es-toolkit';
import express from 'express';
import { readSettings } from '../../backend/src/config/settings';
import { listen, startServer } from '../../backend/src/startServer';
import { runCommand } from '../../backend/src/utils/runCommand';
import { startAccountStandIns } from './accountStandIns';
import { createDatabaseIfMissing, databaseUrl } from './database';
import { runExpo } from './expo';
import { choosePushSender } from './fakePushSender';
import { loadSampleMap, removeSampleMap } from './sampleMap';
import { createTestLogins } from './testLogins';

const { PORT = '4000', APP_PORT = '8081', DATABASE_URL = databaseUrl('licol_dev') } = process.env;
const serverUrl = `http://localhost:${PORT}`;
const appUrl = `http://localhost:${APP_PORT}`;

async function requireFreePort(port: string) {
  const probe = createServer();
  await listen(probe, Number(port));
  await new Promise((resolve) => probe.close(resolve));
}

async function startApp(toolsPort: number) {
  const expo = runExpo(['start', '--web', '--localhost', '--port', APP_PORT], {
    env: { EXPO_PUBLIC_SERVER_PORT: PORT, EXPO_PUBLIC_TOOLS_PORT: String(toolsPort) },
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  await retry(() => fetch(appUrl), { retries: 600, delay: 300 });
}

await runCommand(async () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  await requireFreePort(PORT);
  await requireFreePort(APP_PORT);
  await createDatabaseIfMissing(DATABASE_URL);

  const tools = express.Router().use(cors({ origin: appUrl }), express.json());
  const toolsPort = await listen(createServer(express().use(tools)), 0, 'localhost');
  const standInSettings = await startAccountStandIns(tools, { serverUrl, appUrl });
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: appUrl,
    ...standInSettings,
    ...process.env,
    DATABASE_URL,
    PORT,
  });

  console.log('Starting the server and the app…');
  const { services } = await startServer(settings, { choosePushSender: choosePushSender(tools) });
  await (settings.DATA_DIR ? removeSampleMap : loadSampleMap)(services);
  const logins = await createTestLogins(serverUrl, services.db);
  await startApp(toolsPort);

  console.log(
    ['', `  Licol   ${appUrl}`, `  Server  ${serverUrl}`, '', ...logins, '', 'Ctrl-C stops everything.'].join(
      '\n',
    ),
  );
});
