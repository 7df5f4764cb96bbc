import { pick } from 'es-toolkit/object';
import { referencesOf, withDefaults, type AnyRecord, type CollectionName } from './collections';
import { rulesOf, type Edit, type Stamps } from './edit';
import { foresee } from './merge';

export type RecordsById = ReadonlyMap<string, AnyRecord>;

/** One collection as the server last told it. */
export interface Confirmed {
  records: RecordsById;
  stamps: ReadonlyMap<string, Stamps>;
}

/** One collection as the server will hold it once the edits are through. `viewOf` gives the same for its parents. */
export function layEditsOver(
  name: CollectionName,
  confirmed: Confirmed,
  edits: readonly Edit[],
  viewOf: (parent: CollectionName) => RecordsById,
): RecordsById {
  const view = new Map(confirmed.records);
  const foreseen = new Map<string, Stamps>();
  for (const edit of edits) {
    if (edit.collection !== name) continue;
    const { id } = edit;
    const current = view.get(id);
    if (edit.action === 'delete') view.delete(id);
    else if (edit.action === 'expect') {
      if (current) view.set(id, { ...current, ...edit.fields });
    } else if (current || edit.action !== 'update') {
      const known = current && {
        fields: current,
        stamps: foreseen.get(id) ?? confirmed.stamps.get(id) ?? {},
      };
      const { fields, stamps } = foresee(rulesOf(name), known, edit);
      view.set(id, withDefaults(name, { createdAt: edit.createdAt!, ...fields, id }));
      foreseen.set(id, stamps);
    }
  }
  for (const { field, parent, onDelete, copies } of referencesOf(name)) {
    const parents = parent === name ? view : viewOf(parent);
    for (const record of view.values()) {
      const parentId = record[field] as string | null;
      if (!parentId) continue;
      const found = parents.get(parentId);
      if (!found && onDelete === 'delete') view.delete(record.id);
      else if (!found) view.set(record.id, { ...record, [field]: null });
      else if (copies.length > 0 && copies.some((copied) => record[copied] !== found[copied]))
        view.set(record.id, { ...record, ...pick(found, copies) });
    }
  }
  return view;
}
