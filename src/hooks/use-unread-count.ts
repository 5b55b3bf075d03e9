import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { chatKeys } from '@/services/chat-keys';
import { getUnreadCount } from '@/services/chat.service';

export function useUnreadCount(): number {
  const { apiClient } = useDependencies();
  const { data } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: ({ signal }) => getUnreadCount(apiClient, signal),
    meta: { isPersisted: true },
  });
  return data?.unreadCount ?? 0;
}
