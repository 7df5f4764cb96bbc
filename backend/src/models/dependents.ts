import { collectionNames, referencesOf, type CollectionName } from '@licol/domain/records/collections';
import { rows } from '../config/db';
import type { AccountWrite } from './accountWrites';
import { quoted, tableOf } from './records';

/** A record that goes with the one that is deleted, `rootId`, or with `clearedField` only loses its link. */
export interface Dependent {
  collection: CollectionName;
  id: string;
  rootId: string;
  clearedField?: string;
  /** The version of the last change that someone typed, or 0. */
  typedVersion: number;
}

export async function dependentsOf(
  write: AccountWrite,
  name: CollectionName,
  ids: string[],
): Promise<Dependent[]> {
  if (ids.length === 0) return [];
  const found: Dependent[][] = [];
  for (const collection of collectionNames) {
    for (const { field, onDelete } of referencesOf(collection).filter(({ parent }) => parent === name)) {
      const children = await rows<Dependent>(
        write.db,
        `SELECT $2::text AS collection, id, ${quoted(field)} AS "rootId",
           coalesce((SELECT typed_version FROM record_changes WHERE record_id = id AND collection = $2), 0) AS "typedVersion"
         FROM ${tableOf(collection).table} WHERE ${quoted(field)} = ANY($1)`,
        [ids, collection],
      );
      if (onDelete === 'clear') {
        found.push(children.map((child) => ({ ...child, clearedField: field })));
        continue;
      }
      const rootIds = new Map(children.map(({ id, rootId }) => [id, rootId]));
      const below = await dependentsOf(write, collection, [...rootIds.keys()]);
      found.push(
        children,
        below.map((each) => ({ ...each, rootId: rootIds.get(each.rootId)! })),
      );
    }
  }
  return found.flat();
}
