import { useNavigationState } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { markViewersSeen, overviewQueryKey, type Overview } from '@/services/viewers.service';
import { useIsOnline } from './use-is-online';
import { useIsScreenVisible } from './use-is-screen-visible';

/**
 * Clears the badge while the list is on screen, and returns the time after which a view is marked
 * "New". That time stays fixed until the tab changes, so the marks survive opening a profile.
 */
export function useSeenViewers({ seenAt, newCount, serverTime }: Overview): number {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const isActiveTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Viewers');

  const { mutate: markSeen } = useMutation({
    mutationFn: () => markViewersSeen(apiClient),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: overviewQueryKey }),
  });
  const shouldMarkSeen = isVisible && isOnline && newCount > 0;
  useEffect(() => {
    if (shouldMarkSeen) markSeen();
  }, [shouldMarkSeen, serverTime, markSeen]);

  const [seenAtOnEntry, setSeenAtOnEntry] = useState(seenAt);
  if (!isActiveTab && seenAtOnEntry !== seenAt) setSeenAtOnEntry(seenAt);
  return seenAtOnEntry ? Date.parse(seenAtOnEntry) : 0;
}
