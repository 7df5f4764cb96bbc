import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { id } from '@licol/domain/common/fields';
import { DAY, HOUR, MINUTE } from '@licol/domain/common/time';
import { deleteExpiredRows, deleteUnusedMedia } from './models/cleanUp';
import { foldersToDelete, forgetDeletedFolder, listMedia } from './models/media';
import { findUser } from './models/users';
import type { CoreServices } from './coreServices';
import { republishRides } from './rides/runRideJob';
import { endExpiredMemberships, forgetOldDeletions } from './sharing/memberships';
import { mediaFolder, mediaRoot } from './utils/mediaFiles';
import { repeat } from './utils/repeat';
import { unlessMissing } from './utils/storageFaults';
import { uploadFolder } from './utils/uploads';

const namesIn = async (folder: string) => (await unlessMissing(readdir(folder))) ?? [];

async function deleteFilesOlderThan(time: number, folder: string, kept = new Set<string>()) {
  for (const name of await namesIn(folder)) {
    const file = path.join(folder, name);
    const stats = !kept.has(name) && (await unlessMissing(stat(file)));
    if (stats && stats.mtimeMs < time) await rm(file, { force: true });
  }
}

async function deleteStrayFiles({ db, clock, settings }: CoreServices) {
  for (const ownerId of await namesIn(mediaRoot(settings.STORAGE_DIR))) {
    // An unknown account's folder is left alone: the server may be on the wrong database, or one being restored.
    if (!id.safeParse(ownerId).success || !(await findUser(db, ownerId))) continue;
    const known = new Set((await listMedia(db, ownerId)).map((media) => media.id));
    await deleteFilesOlderThan(clock.now() - DAY, mediaFolder(settings.STORAGE_DIR, ownerId), known);
  }
}

/** A folder that the disk will not give up stays listed for the next time. */
export async function deleteFilesOfDeletedAccounts({ db, log, settings }: CoreServices) {
  for (const { ownerId } of await foldersToDelete(db)) {
    await rm(mediaFolder(settings.STORAGE_DIR, ownerId), { recursive: true, force: true }).then(
      () => forgetDeletedFolder(db, ownerId),
      (err: unknown) => log.error({ err }, 'the files of a deleted account are still on disk'),
    );
  }
}

/** What a disk fault or a killed process left behind. */
async function deleteLeftovers(services: CoreServices) {
  await deleteFilesOfDeletedAccounts(services);
  await deleteFilesOlderThan(services.clock.now() - HOUR, uploadFolder(services.settings.STORAGE_DIR));
}

export async function cleanUp(services: CoreServices) {
  await deleteExpiredRows(services.db, services.clock.now());
  await forgetOldDeletions(services);
  await deleteUnusedMedia(services.db, services.clock.now());
  await deleteStrayFiles(services);
}

/** Returns the function that stops it. */
export function startCleaning(services: CoreServices) {
  const start = (job: typeof cleanUp, firstAfter: number, every: number) =>
    repeat(services.log, () => job(services), firstAfter, every);
  const stops = [
    // Rides that an upgrade withdrew, or a process that died while a place was being saved.
    start(republishRides, 0, 10 * MINUTE),
    start(deleteLeftovers, 0, 10 * MINUTE),
    start(endExpiredMemberships, MINUTE, MINUTE),
    start(cleanUp, 10 * MINUTE, 6 * HOUR),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
