import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { invalidateMemberLists, markMemberUnavailable } from '@/services/relationship-cache';
import { useServerEvent } from './use-server-event';

/** Keeps members who became unavailable, or whose block is still unsent, out of every cache. */
export function useMemberRemoval(): void {
  const { queryClient, outbox } = useDependencies();

  useServerEvent('member.unavailable', ({ memberId }) => {
    markMemberUnavailable(queryClient, memberId);
    invalidateMemberLists(queryClient);
  });

  // A response that arrives before the server has a queued change would undo it in the cache.
  useEffect(() => {
    return queryClient.getQueryCache().subscribe((event) => {
      const isResponse =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isResponse) outbox.applyPendingEntries();
    });
  }, [queryClient, outbox]);
}
