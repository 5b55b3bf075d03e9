import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fullListQueryKey, viewersQueryKey } from '@/services/viewers.service';
import { useMe } from './use-me';
import { useServerEvent } from './use-server-event';
import { useValueChange } from './use-value-change';
import { useViewerOverview } from './use-viewers';

/** The tab's badge. The tab bar is always mounted, so this also keeps the viewer queries current. */
export function useNewViewerCount(): number {
  const queryClient = useQueryClient();
  const { overview, isOpen } = useViewerOverview();

  const refreshViewers = () => queryClient.invalidateQueries({ queryKey: viewersQueryKey });
  useServerEvent('viewer.new', refreshViewers);
  useServerEvent('account.changed', refreshViewers);
  // Events sent while the socket was closed are lost.
  useServerEvent('ready', refreshViewers);
  useValueChange(useMe().premiumUntil, refreshViewers);

  // The server may know of a renewal that keeps the list open.
  const hasLapsed = Boolean(overview?.openUntil) && !isOpen;
  useValueChange(hasLapsed, () => hasLapsed && refreshViewers());

  useEffect(() => {
    if (!isOpen) queryClient.removeQueries({ queryKey: fullListQueryKey });
  }, [isOpen, queryClient]);

  return overview?.newCount ?? 0;
}
