import type { LostEntry } from '@licol/domain/records/sync';
import { uniqBy } from 'es-toolkit/array';
import type { SavedValues } from '../savedValues';

const MOST_KEPT = 200;

export type LostEntries = Awaited<ReturnType<typeof createLostEntries>>;

/** What was typed on this phone and lost to another, newest first, until the rider has seen it. */
export async function createLostEntries(saved: SavedValues) {
  const state = await saved.store('sync.lost', { entries: [] as LostEntry[] });
  return {
    state,
    async take(lost: LostEntry[]) {
      if (lost.length === 0) return;
      await state.save(({ entries }) => ({
        entries: uniqBy([...lost, ...entries], ({ id }) => id).slice(0, MOST_KEPT),
      }));
    },
    dismiss: (entryId: string) =>
      state.save(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) })),
  };
}
