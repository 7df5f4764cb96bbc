import {
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '@licol/domain/records/collections';
import type { Edit, Stamps } from '@licol/domain/records/edit';
import { layEditsOver, underParents } from '@licol/domain/records/overlay';
import { groupBy } from 'es-toolkit/array';

type Index = Map<unknown, AnyRecord[]>;

/** One collection as the server last told it. */
interface Confirmed {
  records: ReadonlyMap<string, AnyRecord>;
  stamps: ReadonlyMap<string, Stamps>;
}

interface View {
  byId: Map<string, AnyRecord>;
  list?: AnyRecord[];
  indexes: Map<string, Index>;
  /** Ids to work out again before the next read. */
  stale: Set<string>;
  /** Ids that point to a record which is not there, and may yet come. */
  orphans: Set<string>;
}

const NONE: never[] = [];

function addTo(index: Index, value: unknown, record: AnyRecord) {
  const group = index.get(value);
  if (group) group.push(record);
  else index.set(value, [record]);
}

/** Gives a new array to each group that a change touches, and leaves the others as they are. */
function regroup(index: Index, field: string, changes: [before?: AnyRecord, after?: AnyRecord][]) {
  const successors = new Map<AnyRecord, AnyRecord | never[]>();
  const arrivals: Index = new Map();
  for (const [before, after] of changes) {
    const stays = before && after && before[field] === after[field];
    if (after && !stays) addTo(arrivals, after[field], after);
    if (!before) continue;
    successors.set(before, stays ? after : NONE);
    if (!arrivals.has(before[field])) arrivals.set(before[field], []);
  }
  for (const [value, arrived] of arrivals) {
    const group = index.get(value) ?? [];
    const kept = successors.size > 0 ? group.flatMap((record) => successors.get(record) ?? record) : group;
    index.set(value, kept.concat(arrived));
  }
}

export type RecordReads = ReturnType<typeof createRecordViews>['reads'];

/** What screens see. Each answer keeps its identity until a record in it changes, so it can be a memo's key. */
export function createRecordViews(
  confirmedOf: (name: CollectionName) => Confirmed,
  unsentEdits: () => Edit[],
) {
  const views = new Map<CollectionName, View>();
  const toRefresh = new Set<CollectionName>();

  function touch(name: CollectionName, id: string) {
    if (views.get(name)?.stale.add(id)) toRefresh.add(name);
  }

  function open(name: CollectionName) {
    if (views.has(name)) return;
    const stale = new Set(confirmedOf(name).records.keys());
    for (const { collection, id } of unsentEdits()) if (collection === name) stale.add(id);
    views.set(name, { byId: new Map(), indexes: new Map(), stale, orphans: new Set() });
    for (const { parent } of referencesOf(name)) open(parent);
    toRefresh.add(name);
  }

  function touchChildren(name: CollectionName, hasArrivals: boolean, departed: Set<unknown>) {
    for (const [child, { byId, orphans }] of views) {
      for (const { field } of referencesOf(child).filter(({ parent }) => parent === name)) {
        if (hasArrivals) for (const id of orphans) touch(child, id);
        if (departed.size === 0) continue;
        for (const record of byId.values()) if (departed.has(record[field])) touch(child, record.id);
      }
    }
  }

  const find = (name: CollectionName, id: string) => views.get(name)!.byId.get(id);

  const lacksParent = (name: CollectionName, record: AnyRecord) =>
    referencesOf(name).some(({ field, parent }) => record[field] && !find(parent, record[field] as string));

  function refresh(name: CollectionName, view: View) {
    const { byId, stale, orphans } = view;
    view.stale = new Set();
    const { records, stamps } = confirmedOf(name);
    const relevant = unsentEdits().filter(({ collection, id }) => collection === name && stale.has(id));
    const editsOf = groupBy(relevant, ({ id }) => id);
    const changes: [before?: AnyRecord, after?: AnyRecord][] = [];
    const departed = new Set<string>();
    let hasArrivals = false;
    for (const id of stale) {
      const fields = records.get(id);
      const edits = relevant.length > 0 && editsOf[id];
      const edited = edits ? layEditsOver(fields && { fields, stamps: stamps.get(id) ?? {} }, edits) : fields;
      const before = byId.get(id);
      const after = edited && underParents(name, edited, find);
      if (after !== edited && lacksParent(name, edited!)) orphans.add(id);
      else orphans.delete(id);
      if (after === before) continue;
      if (after) byId.set(id, after);
      else if (byId.delete(id)) departed.add(id);
      hasArrivals ||= !before;
      changes.push([before, after]);
    }
    if (changes.length === 0) return;
    view.list = undefined;
    for (const [field, index] of view.indexes) regroup(index, field, changes);
    touchChildren(name, hasArrivals, departed);
  }

  function viewOf(name: CollectionName): View {
    open(name);
    // A refresh may add its children to the set, and this loop reaches them too.
    if (toRefresh.size > 0)
      for (const each of toRefresh) {
        toRefresh.delete(each);
        refresh(each, views.get(each)!);
      }
    return views.get(name)!;
  }

  function listOf(name: CollectionName) {
    const view = viewOf(name);
    return (view.list ??= [...view.byId.values()]);
  }

  function indexOf(name: CollectionName, field: string) {
    const { indexes } = viewOf(name);
    let index = indexes.get(field);
    if (!index) {
      indexes.set(field, (index = new Map() as Index));
      for (const record of listOf(name)) addTo(index, record[field], record);
    }
    return index;
  }

  const reads = {
    /** In no particular order. */
    list: <Name extends CollectionName>(name: Name) => listOf(name) as unknown as readonly RecordOf<Name>[],
    get: <Name extends CollectionName>(name: Name, id: string | null | undefined) =>
      viewOf(name).byId.get(id ?? '') as RecordOf<Name> | undefined,
    where: <Name extends CollectionName, Field extends keyof RecordOf<Name> & string>(
      name: Name,
      field: Field,
      value: RecordOf<Name>[Field],
    ) => (indexOf(name, field).get(value) ?? NONE) as unknown as readonly RecordOf<Name>[],
  };

  return { reads, touch };
}
