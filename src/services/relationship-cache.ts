import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { removeCachedConversation } from './chat-cache';
import { removeCachedMember } from './member-cache';
import { favoritesQueryKey, getMemberQueryKey } from './members.service';

/** The queries whose items or counts depend on which members are visible. */
const MEMBER_LIST_QUERY_KEYS = [
  ['discover'],
  ['viewers'],
  ['conversations'],
  ['feed'],
  favoritesQueryKey,
];

/** Puts `item` first in a cached paged list, or takes it out. Idempotent. */
export function setCachedListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
  isListed: boolean,
): void {
  const state = queryClient.getQueryState<InfiniteData<{ items: Item[] }>>(queryKey);
  if (!state?.data) return;
  const wasListed = state.data.pages.some(({ items }) => items.some(({ id }) => id === item.id));
  if (wasListed === isListed) return;

  const pages = state.data.pages.map((page, pageIndex) => {
    const items = page.items.filter(({ id }) => id !== item.id);
    return { ...page, items: isListed && pageIndex === 0 ? [item, ...items] : items };
  });
  queryClient.setQueryData(queryKey, { ...state.data, pages }, { updatedAt: state.dataUpdatedAt });
}

/** Removes the member from every cached list, and turns his profile into the unavailable state. */
export function markMemberUnavailable(queryClient: QueryClient, memberId: string): void {
  removeCachedConversation(queryClient, memberId);
  removeCachedMember(queryClient, memberId);
  queryClient.setQueryData(getMemberQueryKey(memberId), null);
}

export function invalidateMemberLists(queryClient: QueryClient): void {
  for (const queryKey of MEMBER_LIST_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}
