import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidateNearbyQueries } from '@/services/location.service';
import { useOnForeground } from './use-on-foreground';
import { useRefreshPosition } from './use-refresh-position';

/** Sends the position at each return to the foreground, and refetches the lists in a new cell. */
export function usePositionSync(): void {
  const queryClient = useQueryClient();
  const refreshPosition = useRefreshPosition();
  const lastCellId = useRef<string>(undefined);

  useOnForeground(async () => {
    const position = await refreshPosition();
    if (!position) return;
    const cellId = `${position.latitude},${position.longitude}`;
    if (cellId === lastCellId.current) return;
    lastCellId.current = cellId;
    invalidateNearbyQueries(queryClient);
  });
}
