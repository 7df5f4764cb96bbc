import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { writeWithdrawals } from '../../backend/src/withdrawals/journal';

const run = promisify(execFile);

/** Backs up a test server's database and files, and returns the function that puts them back under it. */
export async function backUp(server) {
  const { DATABASE_URL, STORAGE_DIR } = server.services.settings;
  const folder = await mkdtemp(path.join(tmpdir(), 'licol-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [dump, files] = [path.join(folder, 'licol.dump'), path.join(folder, 'storage')];
  // Or the restored database would write them while the files are being put back.
  await writeWithdrawals(server.services);
  await run('pg_dump', ['--format=custom', '--file', dump, DATABASE_URL]);
  await cp(STORAGE_DIR, files, { recursive: true });

  return async function restore({ withFiles = true } = {}) {
    await run('pg_restore', [
      '--clean',
      '--no-owner',
      '--single-transaction',
      '--dbname',
      DATABASE_URL,
      dump,
    ]);
    if (!withFiles) return;
    await rm(STORAGE_DIR, { recursive: true });
    await cp(files, STORAGE_DIR, { recursive: true });
  };
}
