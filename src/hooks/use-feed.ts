import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import {
  deletePost,
  feedPagesQueryKey,
  feedQueryKey,
  getFeedPage,
  getFeedUpdates,
  updateCachedPosts,
} from '@/services/feed.service';
import { cursorPaging, keepFirstPage } from '@/services/paging';
import { createFeedItems } from '@/utils/feed-items';
import { createOwnStatus } from '@/utils/own-profile';
import { useErrorToast } from './use-error-toast';
import { useMe } from './use-me';
import { useOutboxEntries } from './use-outbox';
import { useReloadOnEvents } from './use-reload-on-events';

const FEED_STALE_TIME_MS = 5 * MINUTE_MS;
/** `feed.new` reaches only members who are listed near the author, so the app also polls. */
const UPDATES_POLL_INTERVAL_MS = MINUTE_MS;

export function useFeed(radiusKm: number) {
  const { apiClient, queryClient } = useDependencies();
  const me = useMe();
  const entries = useOutboxEntries('post');
  const queryKey = [...feedPagesQueryKey, radiusKm];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      getFeedPage(apiClient, { radiusKm, cursor: pageParam }, signal),
    ...cursorPaging,
    staleTime: FEED_STALE_TIME_MS,
    refetchOnMount: 'always',
    meta: { isPersisted: true },
  });

  const items = useMemo(() => {
    const posts = query.data?.pages.flatMap((page) => page.posts) ?? [];
    const unsentPosts = entries.map(({ clientId, payload, createdAt, refusal }) => ({
      post: createOwnStatus(me, { id: clientId, text: payload.text, createdAt }),
      refusal,
    }));
    return createFeedItems(posts, unsentPosts, !me.isPremium);
  }, [query.data, entries, me]);

  /** Starts again from the newest post. */
  function reloadFeed() {
    queryClient.setQueryData(queryKey, keepFirstPage);
    return query.refetch({ throwOnError: true });
  }

  return { query, items, reloadFeed };
}

/** Whether other members have posted within the radius since the feed was loaded at `loadedAt`. */
export function useHasNewPosts(radiusKm: number, loadedAt: string | undefined): boolean {
  const { apiClient } = useDependencies();
  const isFocused = useIsFocused();
  const queryKey = [...feedQueryKey, 'updates', radiusKm, loadedAt];
  const { data } = useQuery({
    queryKey,
    queryFn: loadedAt
      ? ({ signal }) => getFeedUpdates(apiClient, { radiusKm, since: loadedAt }, signal)
      : skipToken,
    enabled: (query) => isFocused && !query.state.data?.hasNewPosts,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: UPDATES_POLL_INTERVAL_MS,
  });
  useReloadOnEvents(queryKey, 'feed.new');
  return data?.hasNewPosts ?? false;
}

export function useDeletePost() {
  const { apiClient, queryClient } = useDependencies();
  const showError = useErrorToast();
  const removeCachedPost = (postId: string) =>
    updateCachedPosts(queryClient, (posts) => posts.filter(({ id }) => id !== postId));
  return useMutation({
    mutationFn: (postId: string) => deletePost(apiClient, postId),
    async onMutate(postId) {
      await queryClient.cancelQueries({ queryKey: feedPagesQueryKey });
      const snapshots = queryClient.getQueriesData({ queryKey: feedPagesQueryKey });
      removeCachedPost(postId);
      return snapshots;
    },
    // A read that began during the deletion may still list the post.
    onSuccess(_result, postId) {
      removeCachedPost(postId);
      void queryClient.invalidateQueries({ queryKey: feedPagesQueryKey, fetchStatus: 'fetching' });
    },
    onError(error, _postId, snapshots = []) {
      for (const [queryKey, data] of snapshots) queryClient.setQueryData(queryKey, data);
      showError(error);
    },
  });
}
