import { useInfiniteQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { MemberSummary } from '@/services/generated/api';
import { favoritesQueryKey, listFavorites } from '@/services/members.service';
import { cursorPaging } from '@/services/paging';

export function useFavorites() {
  const { apiClient } = useDependencies();
  const query = useInfiniteQuery({
    queryKey: favoritesQueryKey,
    queryFn: ({ pageParam, signal }) => listFavorites(apiClient, pageParam, signal),
    ...cursorPaging,
    meta: { isPersisted: true },
  });
  return { query, favorites: query.data?.pages.flatMap((page) => page.items) };
}

/** Saves the member, or removes him when `member.isFavorite`. Works offline. */
export function useToggleFavorite(): (member: MemberSummary) => void {
  const { outbox } = useDependencies();
  return (member) => outbox.enqueue('favorite', { member, isFavorite: !member.isFavorite });
}
