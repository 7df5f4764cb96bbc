import { use } from 'react';
import { useStore } from 'zustand';
import { RuntimeContext } from '../context/RuntimeContext';

export function useRuntime() {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside Root.');
  return runtime;
}

/** The stores of whoever is signed in. */
export const useStores = () => useStore(useRuntime().account, ({ stores }) => stores);
export const useDevices = () => useRuntime().devices;
export const useOnline = () => useStore(useRuntime().connection, ({ online }) => online);
/** Null for a guest. */
export const useUser = () => useStore(useStores().profile.state, ({ user }) => user);
/** Null for a guest. */
export const useAccountId = () => useStores().accountId;
