import type { ReactNode } from 'react';
import { ErrorState, LoadingCards } from '../kit';

interface Props {
  query: { isLoading: boolean; isLoadingError: boolean; error: unknown; refetch(): unknown };
  children?: ReactNode;
}

/** Stands in for a list with no rows: still loading, failed, or really empty. */
export function QueryState({ query, children }: Props) {
  if (query.isLoading) return <LoadingCards />;
  return query.isLoadingError ? <ErrorState error={query.error} onRetry={query.refetch} /> : children;
}
