import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns a function that runs `npm run moderate` on a server's database, and gives what it printed. */
export const moderatorOf =
  (server) =>
  async (...words: string[]) => {
    const env = { ...process.env, DATABASE_URL: server.services.settings.DATABASE_URL };
    const command = ['--import', 'tsx', 'backend/src/commands/moderate.ts', ...words];
    return (await promisify(execFile)(process.execPath, command, { env })).stdout;
  };
