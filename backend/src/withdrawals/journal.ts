import { appendFile, mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { attempt } from 'es-toolkit';
import { inTransaction } from '../config/db';
import type { CoreServices } from '../coreServices';
import { takeWithdrawals, type WithdrawalBatch } from '../models/withdrawals';
import { unlessMissing } from '../utils/storageFaults';

const folderOf = ({ settings }: CoreServices) => path.join(settings.STORAGE_DIR, 'withdrawals');
const fileNameFor = (instant: string) => `${instant.slice(0, 'YYYY-MM-DD'.length)}.jsonl`;

/** Moves withdrawals from the database to the day's file. What the disk refuses stays for the next time. */
export const writeWithdrawals = (services: CoreServices) =>
  inTransaction(services.db, async (transaction) => {
    const batch = await takeWithdrawals(transaction);
    if (!batch) return;
    await mkdir(folderOf(services), { recursive: true });
    // The line break comes first, in case a full disk cut the last line short.
    await appendFile(path.join(folderOf(services), fileNameFor(batch.at)), `\n${JSON.stringify(batch)}`, {
      flush: true,
    });
  });

export async function* withdrawalsAfter(services: CoreServices, instant: string) {
  const names = (await unlessMissing(readdir(folderOf(services)))) ?? [];
  for (const name of names.filter((each) => each.endsWith('.jsonl') && each >= fileNameFor(instant)).sort())
    for (const line of (await readFile(path.join(folderOf(services), name), 'utf8')).split('\n')) {
      // A line that was cut short has been written again.
      const [, batch] = attempt(() => JSON.parse(line) as WithdrawalBatch);
      if (batch && batch.at > instant) yield batch;
    }
}
