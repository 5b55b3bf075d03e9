import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: the skeleton, the offline state or the error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const hasFailed = query.isPaused || (query.error !== null && !query.isFetching);
  return hasFailed ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : skeleton;
}
