import { useStore } from 'zustand';
import { useFeedback } from '../useFeedback';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** One horse's, or every horse's. */
export function useDoubleDoses(horseId?: string) {
  const { doubleDoses } = useStores();
  const { failed } = useFeedback();
  const { read } = useStore(doubleDoses.memory);
  useRecords('doses');
  return {
    unread: doubleDoses
      .recent()
      .filter((double) => !read.includes(double.key) && (!horseId || double.horseId === horseId)),
    markRead: (key: string) => doubleDoses.markRead(key).catch(failed),
  };
}
