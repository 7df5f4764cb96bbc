import type { Db, Queryable } from '../config/db';
import {
  deleteDataset,
  inImport,
  listDatasets,
  reviseDataset,
  saveCounts,
  type Counts,
  type Dataset,
  type Source,
} from '../models/datasets';
import { dropReplacedTables } from '../models/replacedTables';

/** Replaces all that came from the source of this name. Until it has succeeded, the server shows the old data. */
export const importSource = (
  db: Db,
  source: Source,
  load: (transaction: Queryable, dataset: Dataset) => Promise<Counts>,
) =>
  inImport(db, async (transaction) => {
    const dataset = await reviseDataset(transaction, source);
    const counts = await load(transaction, dataset);
    await saveCounts(transaction, dataset.id, counts);
    await dropReplacedTables(transaction);
    return counts;
  });

/** False when nothing of this name was imported. */
export const removeSource = (db: Db, name: string) =>
  inImport(db, async (transaction) => {
    const dataset = (await listDatasets(transaction)).find((known) => known.name === name);
    if (!dataset) return false;
    // Loaded late, so that an import can start osmium before their libraries.
    const { replacePlaces } = await import('../models/placeRecords');
    const { replaceCatalogue } = await import('../models/catalogue');
    await replacePlaces(transaction, dataset.id, []);
    await replaceCatalogue(transaction, dataset.id, []);
    await deleteDataset(transaction, dataset.id);
    await dropReplacedTables(transaction);
    return true;
  });
