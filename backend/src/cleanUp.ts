import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { id } from '@licol/domain/common/fields';
import { DAY, HOUR, MINUTE } from '@licol/domain/common/time';
import { deleteExpiredRows, deleteUnusedMedia } from './models/cleanUp';
import { listMedia } from './models/media';
import { cutWithdrawnRides } from './models/rideShapes';
import { findUser } from './models/users';
import type { CoreServices } from './coreServices';
import { mediaRoot } from './utils/mediaFiles';

async function deleteStrayFiles({ db, clock, settings }: CoreServices) {
  const root = mediaRoot(settings.STORAGE_DIR);
  await mkdir(root, { recursive: true });
  for (const ownerId of await readdir(root)) {
    // An unknown account's folder is left alone: the server may be on the wrong database, or one being restored.
    if (!id.safeParse(ownerId).success || !(await findUser(db, ownerId))) continue;
    const known = new Set((await listMedia(db, ownerId)).map((media) => media.id));
    for (const name of await readdir(path.join(root, ownerId))) {
      const file = path.join(root, ownerId, name);
      if (!known.has(name) && (await stat(file)).mtimeMs < clock.now() - DAY) await rm(file, { force: true });
    }
  }
}

export async function cleanUp(services: CoreServices) {
  // Left over when a process died while a place was being saved.
  await cutWithdrawnRides(services.db);
  await deleteExpiredRows(services.db, services.clock.now());
  await deleteUnusedMedia(services.db, services.clock.now());
  await deleteStrayFiles(services);
}

/** Returns the function that stops it. */
export function startCleaning(services: CoreServices) {
  let running = Promise.resolve();
  let timer = setTimeout(run, 10 * MINUTE);
  function run() {
    running = cleanUp(services).catch((error: unknown) =>
      services.log.error({ err: error }, 'clean-up failed'),
    );
    timer = setTimeout(run, 6 * HOUR);
  }
  return () => {
    clearTimeout(timer);
    return running;
  };
}
