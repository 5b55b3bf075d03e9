import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { ServerEvent } from '@/services/generated/api';
import { useServerEvents } from './use-server-event';

/**
 * Invalidates `queryKey` after each event of `types`, and after each connection, because events
 * sent while the socket was closed are lost.
 */
export function useReloadOnEvents(queryKey: QueryKey, ...types: ServerEvent['type'][]): void {
  const queryClient = useQueryClient();
  useServerEvents(({ type }) => {
    if (type === 'ready' || types.includes(type)) void queryClient.invalidateQueries({ queryKey });
  });
}
