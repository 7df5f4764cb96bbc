import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../config/settings';
import type { CoreServices } from '../coreServices';
import { endingOf } from './formats';
import { importFile } from './importFile';

export const isFolder = (name: string) => statSync(name, { throwIfNoEntry: false })?.isDirectory() ?? false;

/** Looks in its subfolders too, but not at hidden files, nor at .json ones, which could hold anything. */
export const dataFilesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(
      (name) =>
        endingOf(name) &&
        !/\.json$/i.test(name) &&
        !name.split(path.sep).some((part) => part.startsWith('.')),
    )
    .sort()
    .map((name) => path.join(folder, name));

/** A file is known by its name alone, so the second of two namesakes would replace the first. */
export function refuseNamesakes(files: string[]): void {
  const byName = new Map(files.map((file) => [path.basename(file), file]));
  const first = files.find((file) => byName.get(path.basename(file)) !== file);
  if (first)
    throw new SetupError(`${first} and ${byName.get(path.basename(first))} have the same name. Rename one.`);
}

/** Imports the files of `folder` that are new or have changed. A bad one is logged, and its old data stays. */
export async function importDataFolder({ db, log }: CoreServices, folder: string): Promise<void> {
  if (!isFolder(folder)) throw new SetupError(`DATA_DIR names ${folder}, which is not a folder.`);
  const files = dataFilesIn(folder);
  refuseNamesakes(files);
  for (const file of files) {
    try {
      const counts = await importFile(db, file, { skipUnchanged: true });
      if (counts) log.info({ file, counts }, 'imported');
    } catch (error) {
      if (!(error instanceof SetupError)) throw error;
      log.error(error.message);
    }
  }
}
