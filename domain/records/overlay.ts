import { referencesOf, type AnyRecord, type CollectionName, type Fields } from './collections';

export type Edit = { collection: CollectionName; id: string } & (
  | { action: 'create'; fields: Fields; createdAt: string }
  | { action: 'update'; fields: Fields }
  | { action: 'delete' }
);

export type RecordsById = ReadonlyMap<string, AnyRecord>;

/** One collection as the server will hold it once the edits are through. `viewOf` gives the same for its parents. */
export function layEditsOver(
  name: CollectionName,
  confirmed: RecordsById,
  edits: readonly Edit[],
  viewOf: (parent: CollectionName) => RecordsById,
): RecordsById {
  const view = new Map(confirmed);
  for (const edit of edits) {
    if (edit.collection !== name) continue;
    const current = view.get(edit.id);
    if (edit.action === 'delete') view.delete(edit.id);
    else if (edit.action === 'create')
      view.set(edit.id, { createdAt: edit.createdAt, ...edit.fields, id: edit.id });
    else if (current) view.set(edit.id, { ...current, ...edit.fields });
  }
  for (const { field, parent, onDelete } of referencesOf(name)) {
    const parents = viewOf(parent);
    for (const record of view.values()) {
      const parentId = record[field] as string | null;
      if (!parentId || parents.has(parentId)) continue;
      if (onDelete === 'delete') view.delete(record.id);
      else view.set(record.id, { ...record, [field]: null });
    }
  }
  return view;
}
