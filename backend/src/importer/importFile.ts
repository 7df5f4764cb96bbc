import { stat } from 'node:fs/promises';
import path from 'node:path';
import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import type { Db } from '../config/db';
import { SetupError } from '../config/settings';
import { listDatasets, type Counts } from '../models/datasets';
import { creditOf } from './credits';
import { endingOf, FORMATS } from './formats';
import { importSource } from './importSource';
import { refuseShrinkage } from './shrinkage';

interface ImportOptions {
  skipUnchanged?: boolean;
  /** Accepts a file that holds much less than the one it replaces. */
  force?: boolean;
  onProgress?: (step: string) => void;
}

/** Null when the file was skipped. What the operator can mend is thrown as a SetupError that names the file. */
export async function importFile(db: Db, file: string, options: ImportOptions = {}): Promise<Counts | null> {
  const name = path.basename(file);
  try {
    const { size, mtimeMs } = await stat(file);
    const ending = endingOf(file);
    if (!ending) throw new SetupError(`its name must end in one of ${Object.keys(FORMATS).join(', ')}.`);
    const { load, credit: publisher } = await FORMATS[ending]!(file);
    const credit = await creditOf(file, publisher);
    const fingerprint = JSON.stringify([name, size, mtimeMs, credit]);
    if (options.skipUnchanged && (await listDatasets(db)).some((known) => known.fingerprint === fingerprint))
      return null;
    const source = { name, fingerprint, sample: false, ...credit };
    return await importSource(db, source, async (transaction, dataset) => {
      const counts = await load(transaction, dataset, file, options.onProgress);
      if (!options.force) refuseShrinkage(dataset.earlierCounts, counts);
      return counts;
    });
  } catch (error) {
    const { message, path: unreadable } = error as NodeJS.ErrnoException;
    if (!(error instanceof SetupError || error instanceof InvalidInput || unreadable)) throw error;
    throw new SetupError(`${name} was not imported: ${inLanguage(message, 'en')}`);
  }
}
