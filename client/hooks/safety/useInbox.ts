import { useStore } from 'zustand';
import { useStores } from '../useStores';

/** The most pressing notice from a rider who counts on this account. */
export function useInbox() {
  const { state, dismiss } = useStores().safetyInbox;
  return { notice: useStore(state, ({ notices }) => notices[0]), dismiss };
}
