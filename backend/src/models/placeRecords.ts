import type { PlaceEntry } from '@licol/domain/places/place';
import { row, type Queryable } from '../config/db';
import { createCopier } from './copy';
import { mergeAround } from './placeMerge';

export type PlaceRecord = PlaceEntry & { absorbed?: boolean };

/** Places are merged from south to north, so many at a time, which keeps memory flat. */
const MERGED_AT_ONCE = 25_000;

/** Replaces what one file says, merges again each place that it spoke of, before or now, and counts its places. */
export async function replacePlaces(
  transaction: Queryable,
  datasetId: number,
  batches: Iterable<PlaceRecord[]> | AsyncIterable<PlaceRecord[]>,
): Promise<number> {
  const ofDataset = `FROM place_records WHERE dataset_id = ${datasetId}`;
  const touched = `SELECT source_id, place_cell(lat, lng) AS cell ${ofDataset}`;
  await transaction.query(
    `CREATE TEMP TABLE earlier_places ON COMMIT DROP AS ${touched}; DELETE ${ofDataset}`,
  );
  const copier = await createCopier(transaction, 'place_records');
  for await (const records of batches) {
    for (const {
      sourceId,
      categories,
      name,
      lat,
      lng,
      address,
      town,
      phone,
      equine,
      absorbed,
      townOnly,
    } of records) {
      const details = [name, lat, lng, address, town, phone, equine, !!absorbed, !!townOnly];
      for (const category of categories)
        copier.add('place_records', [datasetId, sourceId, category, ...details]);
    }
    await copier.sendFullBatches();
  }
  await copier.finish();

  await transaction.query(
    `ANALYZE place_records (dataset_id, source_id);
     DECLARE touched CURSOR FOR TABLE earlier_places UNION ${touched} ORDER BY cell`,
  );
  for (;;) {
    const { rows } = await transaction.query<{ source_id: string; cell: number }>(
      `FETCH ${MERGED_AT_ONCE} touched`,
    );
    if (rows.length === 0) break;
    await mergeAround(
      transaction,
      rows.map((each) => each.source_id),
      [...new Set(rows.map(({ cell }) => cell))],
    );
  }
  await transaction.query('CLOSE touched; ANALYZE places (category, equine, range_m)');
  const counted =
    'SELECT count(DISTINCT source_id) FROM place_records WHERE dataset_id = $1 AND NOT absorbed';
  return (await row<{ count: number }>(transaction, counted, [datasetId]))!.count;
}
