import { pick } from 'es-toolkit/object';
import { signatureAfter, signatureBy } from '../sharing/signature';
import { referencesOf, withDefaults, type AnyRecord, type CollectionName } from './collections';
import { rulesOf, type Edit } from './edit';
import { correctedTime } from './editTime';
import { foresee, type Stamped } from './merge';
import type { FindRecord } from './names';

/** Until the server has signed what it works out, that is nobody's doing. */
function expecting({ collection, fields }: Edit & { action: 'expect' }, known: AnyRecord) {
  const expected = { ...known, ...fields };
  return { ...expected, ...signatureAfter(collection, known, expected, {}) };
}

/** One record as the server will hold it once its edits are through. */
export function layEditsOver(confirmed: Stamped<AnyRecord> | undefined, edits: readonly Edit[]) {
  return edits.reduce((known, edit): typeof confirmed => {
    if (edit.action === 'delete' || (edit.action === 'update' && !known)) return undefined;
    if (edit.action === 'expect') return known && { ...known, fields: expecting(edit, known.fields) };
    const { collection, id, createdAt = '', author } = edit;
    const { fields, stamps } = foresee(rulesOf(collection), known, edit);
    const writer =
      author && edit.action !== 'restore' && edit.made && signatureBy(author, correctedTime(edit.made));
    const signature = writer && signatureAfter(collection, known?.fields, fields, writer);
    return {
      stamps,
      fields: withDefaults(collection, {
        ...fields,
        ...signature,
        id,
        createdAt: known?.fields.createdAt ?? createdAt,
      }),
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
  for (const { field, parent, onDelete, copies, cleared } of referencesOf(name)) {
    const parentId = record[field] as string | null;
    if (!parentId) continue;
    const found = find(parent, parentId);
    if (!found && onDelete === 'delete') return undefined;
    if (!found) shown = { ...shown, ...cleared };
    else if (copies.length > 0 && copies.some((copied) => record[copied] !== found[copied]))
      shown = { ...shown, ...pick(found, copies) };
  }
  return shown;
}
