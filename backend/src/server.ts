import { readSettings } from './config/settings';
import { startServer } from './startServer';
import { runCommand } from './utils/runCommand';
import { favourMainThread } from './utils/threadPriority';

await runCommand(async () => {
  await favourMainThread();
  const { port, services, close } = await startServer(readSettings(process.env));
  services.log.info({ port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void close().then(() => process.exit(0)));
  }
});
