import { NavigationRouteContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';
import { describeError, logIfFault } from '../utils/errors';
import { useRuntime } from './useStores';

/** Runs an action once at a time, however often a glove hits the button, and keeps its error to show inline. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const { i18n } = useRuntime();
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  const route = use(NavigationRouteContext);
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (error) {
      logIfFault(`action.${route?.name ?? 'overlay'}`, error);
      setState({ busy: false, error: describeError(error, i18n) });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
