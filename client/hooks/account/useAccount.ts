import { useQuery } from '@tanstack/react-query';
import { accountActions } from '../../stores/account/accountActions';
import { useRuntime, useStores } from '../useStores';

export const useAccount = () => accountActions(useRuntime(), useStores());

export const useSignInOptions = () =>
  useQuery({ queryKey: ['signInOptions'], queryFn: useAccount().signInOptions }).data;
