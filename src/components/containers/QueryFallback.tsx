import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';

type FallbackQuery = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch(): unknown;
};

/** True while the query waits for a network, or has failed and is not being repeated. */
export function hasQueryFailed(query: FallbackQuery): boolean {
  return query.isPaused || (query.error !== null && !query.isFetching);
}

interface QueryFallbackProps {
  query: FallbackQuery;
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: the skeleton, the offline state or the error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (!hasQueryFailed(query)) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}
