import { useStore } from 'zustand';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useStores';

export function useFailureLog() {
  const { failureLog, devices } = useRuntime();
  const { failed } = useFeedback();
  return {
    failures: useStore(failureLog.state, (state) => state.failures),
    share: () =>
      devices.sharing.shareText(`Licol, ${devices.system.os()}\n${failureLog.asText()}`).catch(failed),
    clear: () => failureLog.clear().catch(failed),
  };
}
