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
  const { alarms } = useStores();
  const alarm = useStore(alarms.state, alarms.onCard);
  const { notice } = useInbox();
  return usePocket().inPocket || !!alarm || !!notice;
}

/** Props for the view around the screens, so that the pocket screen waits while the rider is using them. */
export function useTouchWatch() {
  const { fallWatch } = useStores();
  return {
    onStartShouldSetResponderCapture() {
      fallWatch.noteTouch();
      return false;
    },
  };
}
