import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from './useStores';

export const useUnsentCount = () =>
  useStore(useStores().outbox.state, ({ jobs }) => jobs.filter(({ refusal }) => !refusal).length);

export function useRefusedJobs() {
  const { outbox } = useStores();
  const jobs = useStore(
    outbox.state,
    useShallow((state) => state.jobs.filter(({ refusal }) => refusal)),
  );
  return { jobs, retry: outbox.retry, discard: (id: string) => outbox.discard([id]) };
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
