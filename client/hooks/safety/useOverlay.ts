import { useStore } from 'zustand';
import { useStores } from '../useStores';
import { usePocket } from './useFallWatch';

/** The most pressing notice from a rider who counts on this account. */
export function useInbox() {
  const { state, dismiss } = useStores().safetyInbox;
  return { notice: useStore(state, ({ notices }) => notices[0]), dismiss };
}

/** Whether the safety overlay is hiding the screens. */
export function useIsCovered() {
  const hasAlarm = useStore(useStores().fallAlarm.state, ({ current }) => !!current);
  const { notice } = useInbox();
  return usePocket().inPocket || hasAlarm || !!notice;
}
