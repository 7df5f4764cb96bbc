import {
  collectionNames,
  withDefaults,
  type AnyRecord,
  type CollectionName,
} from '@licol/domain/records/collections';
import type { Stamps } from '@licol/domain/records/edit';
import type { RecordChanges } from '@licol/domain/records/sync';
import { noop } from 'es-toolkit/function';
import type { Database, Statement } from '../../device/storage';

export type ConfirmedRecords = Awaited<ReturnType<typeof loadConfirmedRecords>>;

const KEY = `?, value ->> 'collection', value ->> 'id'`;
const deletionFrom = (table: string) =>
  `DELETE FROM ${table} WHERE (account_id, collection, id) IN (SELECT ${KEY} FROM json_each(?))`;

const emptyTable = () => ({
  records: new Map<string, AnyRecord>(),
  stamps: new Map<string, Stamps>(),
  /** With the horse's id where that is someone else's. */
  deleted: new Map<string, string | undefined>(),
});

/** The account's records as the server last told them: in SQLite, and mirrored in memory. */
export async function loadConfirmedRecords(database: Database, ownerKey: string) {
  const tables = new Map(collectionNames.map((name) => [name, emptyTable()]));
  const of = (name: CollectionName) => tables.get(name)!;
  let touch: (name: CollectionName, id: string) => void = noop;

  /** Returns the collections that it touched. */
  function remember({ records, stamps, deleted, withdrawn = [] }: RecordChanges): CollectionName[] {
    for (const name of collectionNames) {
      const table = of(name);
      records[name]?.forEach((record, index) => {
        table.records.set(record.id, withDefaults(name, record));
        table.stamps.set(record.id, stamps[name]![index]!);
        touch(name, record.id);
      });
    }
    const gone = [...deleted, ...withdrawn];
    for (const { collection, id } of gone) {
      tables.get(collection)?.records.delete(id);
      touch(collection, id);
    }
    for (const { collection, id, sharedHorseId } of deleted)
      tables.get(collection)?.deleted.set(id, sharedHorseId);
    for (const { collection, id } of withdrawn) tables.get(collection)?.deleted.delete(id);
    return collectionNames.filter(
      (name) => records[name] || gone.some(({ collection }) => collection === name),
    );
  }

  // One string for each collection crosses to JavaScript far faster than a row for each record.
  const stored = await database.read<{ collection: CollectionName; records: string; stamps: string }>(
    `SELECT collection, group_concat(record) AS records, group_concat(stamps) AS stamps FROM records
     WHERE account_id = ? GROUP BY collection`,
    ownerKey,
  );
  for (const { collection, records, stamps } of stored) {
    const listed = (list: string) => ({ [collection]: JSON.parse(`[${list}]`) as unknown });
    remember({ records: listed(records), stamps: listed(stamps), deleted: [] });
  }
  const tombstones = await database.read<{ collection: CollectionName; horseId: string | null; ids: string }>(
    `SELECT collection, shared_horse_id AS horseId, group_concat(id) AS ids FROM deleted_records
     WHERE account_id = ? GROUP BY collection, shared_horse_id`,
    ownerKey,
  );
  for (const { collection, horseId, ids } of tombstones)
    for (const id of ids.split(',')) tables.get(collection)?.deleted.set(id, horseId ?? undefined);

  const forEach = (listed: object[], sql: string): Statement[] =>
    listed.length > 0 ? [[sql, ownerKey, JSON.stringify(listed)]] : [];

  // Collections that only a newer server knows are stored too, so that they are there after an app update.
  const statementsFor = ({ records, stamps, deleted, withdrawn = [] }: RecordChanges): Statement[] => [
    ...Object.entries(records).map(([collection, list]): Statement => [
      `INSERT OR REPLACE INTO records SELECT ?, ?, value ->> '$[0].id', value -> 0, value -> 1 FROM json_each(?)`,
      ownerKey,
      collection,
      JSON.stringify(list.map((record, index) => [record, stamps[collection as CollectionName]![index]])),
    ]),
    ...forEach([...deleted, ...withdrawn], deletionFrom('records')),
    ...forEach(withdrawn, deletionFrom('deleted_records')),
    ...forEach(
      deleted,
      `INSERT OR IGNORE INTO deleted_records SELECT ${KEY}, value ->> 'sharedHorseId' FROM json_each(?)`,
    ),
  ];

  return {
    of,
    statementsFor,
    remember,
    onChange: (listener: typeof touch) => void (touch = listener),
    stamped(name: CollectionName, id: string) {
      const fields = of(name).records.get(id);
      return fields && { fields, stamps: of(name).stamps.get(id)! };
    },
    forgetting: {
      statement: ['DELETE FROM records WHERE account_id = ?', ownerKey] as Statement,
      apply() {
        for (const [name, { records }] of tables) {
          for (const id of records.keys()) touch(name, id);
          records.clear();
        }
      },
    },
  };
}
