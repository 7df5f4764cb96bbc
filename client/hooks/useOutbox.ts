import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from './useStores';

/** Jobs that the server refused, or keeps failing on. */
export function useFailedJobs() {
  const { outbox } = useStores();
  return useStore(
    outbox.state,
    useShallow(({ jobs }) => jobs.filter((job) => job.refusal || outbox.isStuck(job))),
  );
}

/** `failing` counts the jobs that met a server's error and are not yet called stuck. */
export function useSyncCounts() {
  const { outbox, lostEntries } = useStores();
  const lost = useStore(lostEntries.state, ({ entries }) => entries.length);
  const counts = useStore(
    outbox.state,
    useShallow(({ jobs, faults }) => {
      const unsent = jobs.filter(({ refusal }) => !refusal);
      const failed = unsent.filter(({ id }) => id in faults);
      const stuck = failed.filter(outbox.isStuck).length;
      return {
        unsent: unsent.length,
        refused: jobs.length - unsent.length,
        stuck,
        failing: failed.length - stuck,
      };
    }),
  );
  return { ...counts, lost };
}

/** Props for pull to refresh. By default it syncs the records. */
export function useRefresh(refresh?: () => Promise<unknown>) {
  const { outbox } = useStores();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void (refresh ?? outbox.syncRecords)().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
