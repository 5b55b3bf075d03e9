import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fullListQueryKey, viewersQueryKey } from '@/services/viewers.service';
import { useMe } from './use-me';
import { useReloadOnEvents } from './use-reload-on-events';
import { useValueChange } from './use-value-change';
import { useViewerOverview } from './use-viewers';

/** The tab's badge. The tab bar is always mounted, so this also keeps the viewer queries current. */
export function useNewViewerCount(): number {
  const queryClient = useQueryClient();
  const { overview, isOpen } = useViewerOverview();
  useReloadOnEvents(viewersQueryKey, 'viewer.new', 'account.changed');

  const refreshViewers = () => queryClient.invalidateQueries({ queryKey: viewersQueryKey });
  useValueChange(useMe().premiumUntil, refreshViewers);

  // The server may know of a renewal that keeps the list open.
  const hasLapsed = Boolean(overview?.openUntil) && !isOpen;
  useValueChange(hasLapsed, () => hasLapsed && refreshViewers());

  useEffect(() => {
    if (!isOpen) queryClient.removeQueries({ queryKey: fullListQueryKey });
  }, [isOpen, queryClient]);

  return overview?.newCount ?? 0;
}
