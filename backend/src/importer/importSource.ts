import type { Db, Queryable } from '../config/db';
import {
  deleteDataset,
  inImport,
  listDatasets,
  reviseDataset,
  type Dataset,
  type Source,
} from '../models/datasets';
import { dropReplacedTables } from '../models/extractTables';
import { replacePlaces } from '../models/placeRecords';

/** How many of each thing an import found, by the words that its summary uses. */
export type Counts = Record<string, number>;

/** Replaces all that came from the source of this name. Until it has succeeded, the server shows the old data. */
export const importSource = (
  db: Db,
  source: Source,
  load: (transaction: Queryable, dataset: Dataset) => Promise<Counts>,
) =>
  inImport(db, async (transaction) => {
    const counts = await load(transaction, await reviseDataset(transaction, source));
    await dropReplacedTables(transaction);
    return counts;
  });

/** False when nothing of this name was imported. */
export const removeSource = (db: Db, name: string) =>
  inImport(db, async (transaction) => {
    const dataset = (await listDatasets(transaction)).find((known) => known.name === name);
    if (!dataset) return false;
    await replacePlaces(transaction, dataset.id, []);
    await deleteDataset(transaction, dataset.id);
    await dropReplacedTables(transaction);
    return true;
  });
