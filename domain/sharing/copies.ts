import { mapValues } from 'es-toolkit/object';
import type { Fields } from '../records/collections';

/** A record under its new id, pointing to the copies of those that it pointed to. */
export const withNewIds = <Copied extends Fields>(record: Copied, newIds: ReadonlyMap<unknown, string>) =>
  mapValues(record, (value) => newIds.get(value) ?? value) as Copied;
