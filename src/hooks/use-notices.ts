import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { acknowledgeNotice, listNotices } from '@/services/safety.service';
import { useServerEvent } from './use-server-event';

const queryKey = ['notices'];

/** The oldest unread notice. One whose acknowledgement fails is shown again at the next start. */
export function useNextNotice() {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const [readIds, setReadIds] = useState<number[]>([]);
  const { data: notices } = useQuery({ queryKey, queryFn: () => listNotices(apiClient) });
  const { mutate } = useMutation({
    mutationFn: (noticeId: number) => acknowledgeNotice(apiClient, noticeId),
  });
  const refreshNotices = () => queryClient.invalidateQueries({ queryKey });
  useServerEvent('account.changed', refreshNotices);
  // A notice may have arrived while the socket was closed.
  useServerEvent('ready', refreshNotices);

  return {
    notice: notices?.find(({ id }) => !readIds.includes(id)),
    acknowledge(noticeId: number) {
      setReadIds([...readIds, noticeId]);
      mutate(noticeId);
    },
  };
}
