import { MINUTE } from '@licol/domain/common/time';
import type { LoopAnswer, LoopQuery } from '@licol/domain/loops/loop';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { useStores } from '../useStores';

const BETWEEN_TAPS_MS = 250;

export function useLoops(params: LoopQuery) {
  const { api } = useStores();
  return useQuery({
    queryKey: ['map', 'loops', params],
    async queryFn({ signal }) {
      // The lengths that a rider taps past are never asked for.
      await delay(BETWEEN_TAPS_MS, { signal });
      return (await api.get<LoopAnswer>('/api/loops', { params, signal })).data;
    },
    staleTime: 10 * MINUTE,
    gcTime: MINUTE,
  });
}
