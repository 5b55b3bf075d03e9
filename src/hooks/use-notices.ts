import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { acknowledgeNotice, listNotices } from '@/services/safety.service';
import { useReloadOnEvents } from './use-reload-on-events';

const queryKey = ['notices'];

/** The oldest unread notice. One whose acknowledgement fails is shown again at the next start. */
export function useNextNotice() {
  const { apiClient } = useDependencies();
  const [readIds, setReadIds] = useState<number[]>([]);
  const { data: notices } = useQuery({ queryKey, queryFn: () => listNotices(apiClient) });
  const { mutate } = useMutation({
    mutationFn: (noticeId: number) => acknowledgeNotice(apiClient, noticeId),
  });
  useReloadOnEvents(queryKey, 'account.changed');

  return {
    notice: notices?.find(({ id }) => !readIds.includes(id)),
    acknowledge(noticeId: number) {
      setReadIds([...readIds, noticeId]);
      mutate(noticeId);
    },
  };
}
