import {
  collectionNames,
  type AnyRecord,
  type CollectionName,
  type SyncPage,
} from '@licol/domain/records/collections';
import type { Database, Statement } from '../../device/storage';

export type ServerChanges = Pick<SyncPage, 'records' | 'deleted'>;

/** The account's records as the server last told them: in SQLite, and mirrored in memory. */
export async function loadConfirmedRecords(database: Database, ownerKey: string) {
  const tables = new Map(collectionNames.map((name) => [name, new Map<string, AnyRecord>()]));
  const of = (name: CollectionName) => tables.get(name)!;

  // One string for each collection crosses to JavaScript far faster than a row for each record.
  const stored = await database.read<{ collection: CollectionName; list: string }>(
    'SELECT collection, group_concat(record) AS list FROM records WHERE account_id = ? GROUP BY collection',
    ownerKey,
  );
  for (const { collection, list } of stored) {
    for (const record of JSON.parse(`[${list}]`) as AnyRecord[])
      tables.get(collection)?.set(record.id, record);
  }

  // Collections that only a newer server knows are stored too, so that they are there after an app update.
  const statementsFor = ({ records, deleted }: ServerChanges): Statement[] => [
    ...Object.entries(records).map(([collection, list]): Statement => [
      `INSERT OR REPLACE INTO records SELECT ?, ?, value ->> 'id', value FROM json_each(?)`,
      ownerKey,
      collection,
      JSON.stringify(list),
    ]),
    [
      `DELETE FROM records WHERE (account_id, collection, id) IN
       (SELECT ?, value ->> 'collection', value ->> 'id' FROM json_each(?))`,
      ownerKey,
      JSON.stringify(deleted),
    ],
  ];

  /** Returns the collections that it touched. */
  function remember({ records, deleted }: ServerChanges): CollectionName[] {
    for (const name of collectionNames)
      for (const record of records[name] ?? []) of(name).set(record.id, record);
    for (const { collection, id } of deleted) tables.get(collection)?.delete(id);
    return collectionNames.filter(
      (name) => records[name] || deleted.some(({ collection }) => collection === name),
    );
  }

  return { of, statementsFor, remember };
}
