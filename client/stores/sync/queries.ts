import { DAY, SECOND } from '@licol/domain/common/time';
import { persistQueryClient, type PersistedClient } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { loggingFailure } from '../../utils/failureLog';
import type { AccountBase } from '../accountBase';

const KEPT_FOR = 21 * DAY;
const MOST_SAVED = 80;

/** Server data that is only read. A query with `meta: { saved: true }` is also there after an offline restart. */
export async function createQueries({
  saved,
  onStop,
  onWake,
}: Pick<AccountBase, 'saved' | 'onStop' | 'onWake'>): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND, gcTime: KEPT_FOR },
      mutations: { networkMode: 'always' },
    },
  });

  const persistClient = debounce(({ clientState, ...rest }: PersistedClient) => {
    const queries = [...clientState.queries]
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MOST_SAVED)
      .map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
      }));
    saved
      .write('queries', { ...rest, clientState: { queries, mutations: [] } })
      .catch(loggingFailure('queries.keep'));
  }, SECOND / 2);

  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    persister: {
      persistClient,
      restoreClient: async () => (await saved.read<PersistedClient>('queries')) ?? undefined,
      removeClient: () => saved.write('queries', null),
    },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.saved && state.data !== undefined,
    },
  });
  await restored;

  onWake(() => queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }));
  onStop(() => {
    unsubscribe();
    persistClient.cancel();
    queryClient.clear();
  });
  return queryClient;
}
