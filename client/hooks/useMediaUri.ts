import { useQuery } from '@tanstack/react-query';
import { useStores } from './useStores';

/** Where one of the account's own files is on this phone. Undefined until it has been fetched. */
export function useMediaUri(mediaId: string): string | undefined {
  const { media } = useStores();
  return useQuery({ queryKey: ['media', mediaId], queryFn: () => media.uri(mediaId), staleTime: Infinity })
    .data;
}
