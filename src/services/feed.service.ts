import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import type { QueryParams } from './api-types';
import type { FeedPage, FeedPost, NewStatus } from './generated/api';
import { updatePages } from './paging';

export const feedQueryKey = ['feed'];
/** Followed by the radius in each query's key. */
export const feedPagesQueryKey = [...feedQueryKey, 'pages'];

export function getFeedPage(
  apiClient: ApiClient,
  query: QueryParams<'get', '/feed'>,
  signal?: AbortSignal,
) {
  return apiClient.request('get', '/feed', { query, signal });
}

export function getFeedUpdates(
  apiClient: ApiClient,
  query: QueryParams<'get', '/feed/updates'>,
  signal?: AbortSignal,
) {
  return apiClient.request('get', '/feed/updates', { query, signal });
}

export function createStatusPost(apiClient: ApiClient, body: NewStatus) {
  return apiClient.request('post', '/feed/posts', { body });
}

export function deletePost(apiClient: ApiClient, postId: string) {
  return apiClient.request('delete', '/feed/posts/{postId}', { params: { postId } });
}

/** Rewrites each cached page of the feed, at every radius. */
export function updateCachedPosts(
  queryClient: QueryClient,
  update: (posts: FeedPost[], pageIndex: number) => FeedPost[],
): void {
  queryClient.setQueriesData<InfiniteData<FeedPage>>(
    { queryKey: feedPagesQueryKey },
    (data) =>
      data && updatePages(data, (page, pageIndex) => ({ posts: update(page.posts, pageIndex) })),
  );
}
