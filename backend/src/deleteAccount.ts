import { createHash } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deleteFilesOfDeletedAccounts } from './cleanUp';
import { deleteUser, usersWithIdHash } from './models/users';
import type { Services } from './services';
import { leaveEveryHorse } from './sharing/memberships';
import { unlessMissing } from './utils/storageFaults';

/** An empty file for each deletion, named by a hash of the account's id. A restored database cannot take it back. */
const deletionsFolder = ({ settings }: Services) => path.join(settings.STORAGE_DIR, 'deleted-accounts');

async function noteDeletion(folder: string, userId: string) {
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, createHash('sha256').update(userId).digest('hex')), '');
}

export async function deleteAccount(services: Services, userId: string) {
  const { db, live, accountEvents, log } = services;
  await live.endSessionsOf(userId);
  await leaveEveryHorse(services, userId);
  await accountEvents.emit('sessionsEnded', { userId, tokenHashes: await deleteUser(db, userId) });
  await deleteFilesOfDeletedAccounts(services);
  await noteDeletion(deletionsFolder(services), userId).catch((err: unknown) =>
    log.error({ err }, 'the deletion of an account could not be noted on disk'),
  );
}

/** Deletes again the accounts that a restored backup brought back. */
export async function repeatAccountDeletions(services: Services) {
  const hashes = await unlessMissing(readdir(deletionsFolder(services)));
  if (hashes)
    for (const { id } of await usersWithIdHash(services.db, hashes)) await deleteAccount(services, id);
}
