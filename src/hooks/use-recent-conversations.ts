import { useInfiniteQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { cursorPaging } from '@/services/paging';
import { listRecentConversations } from '@/services/safety.service';

export function useRecentConversations() {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: ['recent-conversations'],
    queryFn: ({ pageParam }) => listRecentConversations(apiClient, pageParam),
    ...cursorPaging,
    select: (data) => data.pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}
