import type { LostEntry } from '@licol/domain/records/sync';
import { uniqBy } from 'es-toolkit/array';
import type { SavedValues } from '../savedValues';
import { recordNames, type FindRecord, type RecordNames } from '@licol/domain/records/names';

const MOST_KEPT = 200;

export type NamedLoss = LostEntry & { names: RecordNames };
export type LostEntries = Awaited<ReturnType<typeof createLostEntries>>;

/** What was typed on this phone and lost to another, newest first, until the rider has seen it. */
export async function createLostEntries(saved: SavedValues) {
  const state = await saved.store('sync.lost', { entries: [] as NamedLoss[] });
  return {
    state,
    async take(lost: LostEntry[], find: FindRecord) {
      if (lost.length === 0) return;
      const named = lost.map(({ collection, ...entry }) => ({
        ...entry,
        collection,
        names:
          collection === 'profile' ? {} : recordNames(find, collection, find(collection, entry.recordId)),
      }));
      await state.save(({ entries }) => ({
        entries: uniqBy([...named, ...entries], ({ id }) => id).slice(0, MOST_KEPT),
      }));
    },
    dismiss: (entryId: string) =>
      state.save(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) })),
  };
}
