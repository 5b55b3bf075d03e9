import {
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * Invalidation restarts every running request that it matches. `QueryClient` lets a first load or
 * an unobserved request continue, and stores its response as fresh although it predates the change.
 */
export class RestartingQueryClient extends QueryClient {
  override invalidateQueries<Key extends QueryKey = QueryKey>(
    filters?: InvalidateQueryFilters<Key>,
    options?: InvalidateOptions,
  ): Promise<void> {
    for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
      // This comes first, because a fetch that is canceled later reverts to its starting state.
      query.invalidate();
      // After a silent cancellation, callers of the old fetch receive the result of the new one.
      void query.cancel({ silent: true });
      // The query's state holds the error.
      query.fetch().catch(() => undefined);
    }
    return super.invalidateQueries(filters, { ...options, cancelRefetch: false });
  }
}
