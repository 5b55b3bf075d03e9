import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { removeCachedConversation } from './chat-cache';
import { chatKeys } from './chat-keys';
import { discoverQueryKey } from './discover.service';
import { feedQueryKey } from './feed.service';
import type { PointHistoryPage } from './generated/api';
import { removeCachedMember } from './member-cache';
import { favoritesQueryKey, getMemberQueryKey } from './members.service';
import { updatePages } from './paging';
import { patchQueryData } from './patch-query-data';
import { fullListQueryKey, viewersQueryKey } from './viewers.service';
import { pointHistoryQueryKey } from './wallet.service';

type PagedData<Item> = InfiniteData<{ items: Item[] }>;

/** The queries whose items or counts depend on which members are visible. */
const MEMBER_LIST_QUERY_KEYS = [
  discoverQueryKey,
  feedQueryKey,
  viewersQueryKey,
  chatKeys.all,
  favoritesQueryKey,
  pointHistoryQueryKey,
];

/** The queries that list only favorites. */
const FAVORITE_LIST_QUERY_KEYS = [
  favoritesQueryKey,
  chatKeys.list('favorites'),
  chatKeys.onlineFavorites,
  [...fullListQueryKey, 'favorites'],
];

/** Puts `item` first in a cached paged list, or takes it out. Idempotent. */
export function setCachedListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
  isListed: boolean,
): void {
  patchQueryData<PagedData<Item>>(queryClient, queryKey, (data) => {
    const wasListed = data.pages.some(({ items }) => items.some(({ id }) => id === item.id));
    if (wasListed === isListed) return data;
    return updatePages(data, (page, pageIndex) => {
      const items = page.items.filter(({ id }) => id !== item.id);
      return { items: isListed && pageIndex === 0 ? [item, ...items] : items };
    });
  });
}

/** A point entry names a gift's recipient without his id, so every name goes until the next read. */
function removeGiftRecipientNames(queryClient: QueryClient): void {
  patchQueryData<InfiniteData<PointHistoryPage>>(queryClient, pointHistoryQueryKey, (data) =>
    updatePages(data, ({ entries }) => ({
      entries: entries.map((entry) => ({ ...entry, recipientName: null })),
    })),
  );
}

/** Removes the member from every cached list, and turns his profile into the unavailable state. */
export function markMemberUnavailable(queryClient: QueryClient, memberId: string): void {
  removeCachedConversation(queryClient, memberId);
  removeCachedMember(queryClient, memberId);
  removeGiftRecipientNames(queryClient);
  queryClient.setQueryData(getMemberQueryKey(memberId), null);
}

export function invalidateMemberLists(queryClient: QueryClient): void {
  for (const queryKey of MEMBER_LIST_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}

export function invalidateFavoriteLists(queryClient: QueryClient): void {
  // The other lists have the change in the cache, where a response read before it would undo it.
  for (const queryKey of MEMBER_LIST_QUERY_KEYS) {
    void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  }
  for (const queryKey of FAVORITE_LIST_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}
