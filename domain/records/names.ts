import { referencesOf, type CollectionName, type Fields } from './collections';

const NAMING_FIELDS = [
  'name',
  'title',
  'product',
  'type',
  'subtype',
  'kind',
  'category',
  'scheduledAt',
  'day',
  'time',
];

/** The fields by which a rider knows a record and those that it hangs on, such as its horse. Outermost first. */
export type RecordNames = Partial<Record<CollectionName, Fields>>;
export type FindRecord = (name: CollectionName, id: string) => Fields | undefined;

/** Kept with a change, since the records may be gone by the time that the rider is told of it. */
export function recordNames(find: FindRecord, collection: CollectionName, record: Fields = {}): RecordNames {
  const names: RecordNames = {};
  for (const { field, parent, onDelete } of referencesOf(collection)) {
    const found = onDelete === 'delete' && find(parent, record[field] as string);
    if (found) Object.assign(names, recordNames(find, parent, found));
  }
  const own: Fields = {};
  for (const field of NAMING_FIELDS) if (record[field]) own[field] = record[field];
  return { ...names, [collection]: own };
}
