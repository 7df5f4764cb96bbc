import type { Queryable } from '../../config/db';
import { SetupError } from '../../config/settings';
import type { Counts, Dataset } from '../../models/datasets';
import { replacePlaces, type PlaceRecord } from '../../models/placeRecords';
import { fillInTowns } from '../../places/nearestTown';

/** In batches. A string says why a row is left out, to follow the word "skipped". */
type PlaceReader = (file: string) => AsyncIterable<(PlaceRecord | string)[]>;

export const placeLoader =
  (read: PlaceReader) =>
  async (transaction: Queryable, dataset: Dataset, file: string, onProgress?: (step: string) => void) => {
    const skipped: Counts = {};
    async function* batches() {
      let count = 0;
      for await (const batch of read(file)) {
        for (const reason of batch.filter((each) => typeof each === 'string'))
          skipped[reason] = (skipped[reason] ?? 0) + 1;
        const records = batch.filter((each) => typeof each !== 'string');
        fillInTowns(records);
        onProgress?.(`${(count += batch.length)} rows read`);
        yield records;
      }
      onProgress?.('merging places');
    }
    const places = await replacePlaces(transaction, dataset.id, batches());
    const reasons = Object.entries(skipped)
      .map(([reason, count]) => [`skipped ${reason}`, count] as const)
      .sort();
    if (places + reasons.length === 0) throw new SetupError('it lists no place.');
    return { places, ...Object.fromEntries(reasons) };
  };
