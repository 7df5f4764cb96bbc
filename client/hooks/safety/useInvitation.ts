import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../../utils/api';
import { useAction } from '../useAction';
import { useStores } from '../useStores';

export const useInvite = () => useAction(useStores().contactLinks.invite);

export function useInvitation(token: string, onAccepted: () => void) {
  const { contactLinks } = useStores();
  const { data, error, refetch } = useQuery(contactLinks.invitationQuery(token));
  return {
    preview: data,
    isGone: isRefusal(error),
    error,
    retry: refetch,
    accept: useAction(() => contactLinks.accept(token).then(onAccepted)),
  };
}
