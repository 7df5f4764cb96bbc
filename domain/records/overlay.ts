import { pick } from 'es-toolkit/object';
import { referencesOf, withDefaults, type AnyRecord, type CollectionName } from './collections';
import { rulesOf, type Edit } from './edit';
import { foresee, type Stamped } from './merge';
import type { FindRecord } from './names';

/** One record as the server will hold it once its edits are through. */
export function layEditsOver(confirmed: Stamped<AnyRecord> | undefined, edits: readonly Edit[]) {
  return edits.reduce((known, edit): typeof confirmed => {
    if (edit.action === 'delete' || (edit.action === 'update' && !known)) return undefined;
    if (edit.action === 'expect') return known && { ...known, fields: { ...known.fields, ...edit.fields } };
    const { collection, id, createdAt = '' } = edit;
    const { fields, stamps } = foresee(rulesOf(collection), known, edit);
    return {
      stamps,
      fields: withDefaults(collection, { ...fields, id, createdAt: known?.fields.createdAt ?? createdAt }),
    };
  }, confirmed)?.fields;
}

/** A record as its references leave it: the same one, a copy with a field cleared or filled, or none. */
export function underParents(
  name: CollectionName,
  record: AnyRecord,
  find: FindRecord,
): AnyRecord | undefined {
  let shown = record;
  for (const { field, parent, onDelete, copies } of referencesOf(name)) {
    const parentId = record[field] as string | null;
    if (!parentId) continue;
    const found = find(parent, parentId);
    if (!found && onDelete === 'delete') return undefined;
    if (!found) shown = { ...shown, [field]: null };
    else if (copies.length > 0 && copies.some((copied) => record[copied] !== found[copied]))
      shown = { ...shown, ...pick(found, copies) };
  }
  return shown;
}
