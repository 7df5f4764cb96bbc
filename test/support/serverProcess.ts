import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { httpClient, signUp } from './server';

/** The production server, or any script that prints `"port":N`, in a process of its own. */
export async function startServerProcess(settings: object, script = 'backend/src/server.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, PORT: '0', CORS_ORIGINS: process.env.APP_URL, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    child.stdout.on('data', function findPort(chunk) {
      const match = /"port":(\d+)/.exec(chunk);
      if (!match) return;
      child.stdout.off('data', findPort).resume();
      resolve(Number(match[1]));
    });
    void exited.then(() => reject(new Error(`${script} ended before it listened.`)));
  });
  const url = `http://localhost:${port}`;
  return {
    url,
    port,
    child,
    guest: httpClient(url),
    signUp: (profile = {}) => signUp(url, profile),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
