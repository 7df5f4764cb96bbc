import type { CollectionName } from '@licol/domain/records/collections';
import type { Core } from '../core';

export type Sources = Pick<Core, 'records' | 'devices'>;

/** The id that another phone would give the same new record, unless a record that was since renamed or moved holds it. */
export function newSharedId({ records, devices }: Sources, name: CollectionName, ...parts: string[]) {
  const id = records.derivedId(name, ...parts);
  return records.get(name, id) ? devices.system.newId() : id;
}
