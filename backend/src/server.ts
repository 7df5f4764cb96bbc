import { readSettings } from './config/settings';
import { startServer } from './startServer';
import { runCommand } from './utils/runCommand';

await runCommand(async () => {
  const { port, services, close } = await startServer(readSettings(process.env));
  services.log.info({ port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void close().then(() => process.exit(0)));
  }
});
