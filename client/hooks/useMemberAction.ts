import { useAppNavigation } from './useAppNavigation';
import { useAccountId } from './useStores';

/** Wraps a write so that a guest is asked to sign in, and afterwards comes back to the same screen. */
export function useMemberAction() {
  const navigation = useAppNavigation();
  const accountId = useAccountId();
  return <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    (...args: Args) =>
      void (accountId ? action(...args) : navigation.navigate('Welcome'));
}
