import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Changes a query's cached data, if it has any. `setQueryData` alone would also mark a stale or
 * invalidated query as fresh, and its screen would then open without loading it again.
 */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) queryClient.getQueryCache().find({ queryKey })?.invalidate();
}
