import {
  collectionNames,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '@licol/domain/records/collections';
import type { Edit } from '@licol/domain/records/edit';
import { layEditsOver, type Confirmed, type RecordsById } from '@licol/domain/records/overlay';

interface View {
  byId: RecordsById;
  list: AnyRecord[];
  indexes: Map<string, Map<unknown, AnyRecord[]>>;
}

const NONE: never[] = [];

/** What screens see. Each answer keeps its identity until its collection changes, so it can be a memo's key. */
export function createRecordViews(
  confirmedOf: (name: CollectionName) => Confirmed,
  unsentEdits: () => Edit[],
) {
  const views = new Map<CollectionName, View>();

  function viewOf(name: CollectionName): View {
    let view = views.get(name);
    if (!view) {
      const byId = layEditsOver(name, confirmedOf(name), unsentEdits(), (parent) => viewOf(parent).byId);
      views.set(name, (view = { byId, list: [...byId.values()], indexes: new Map() }));
    }
    return view;
  }

  function indexOf(name: CollectionName, field: string) {
    const { list, indexes } = viewOf(name);
    let index = indexes.get(field);
    if (!index) {
      indexes.set(field, (index = new Map<unknown, AnyRecord[]>()));
      for (const record of list) {
        const group = index.get(record[field]);
        if (group) group.push(record);
        else index.set(record[field], [record]);
      }
    }
    return index;
  }

  function invalidate(name: CollectionName) {
    if (!views.delete(name)) return;
    for (const child of collectionNames) {
      if (referencesOf(child).some(({ parent }) => parent === name)) invalidate(child);
    }
  }

  const reads = {
    /** In no particular order. */
    list: <Name extends CollectionName>(name: Name) =>
      viewOf(name).list as unknown as readonly RecordOf<Name>[],
    get: <Name extends CollectionName>(name: Name, id: string | null | undefined) =>
      viewOf(name).byId.get(id ?? '') as RecordOf<Name> | undefined,
    where: <Name extends CollectionName, Field extends keyof RecordOf<Name> & string>(
      name: Name,
      field: Field,
      value: RecordOf<Name>[Field],
    ) => (indexOf(name, field).get(value) ?? NONE) as unknown as readonly RecordOf<Name>[],
  };

  return { reads, invalidate };
}
