import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { useChatEvents } from './use-chat-events';
import { useIsOnline } from './use-is-online';
import { useOnForeground } from './use-on-foreground';
import { useServerEvent } from './use-server-event';

/** Keeps the socket connected while there is a network, and sends the messages that waited for it. */
export function useSocketConnection(): void {
  const { socketClient, outbox } = useDependencies();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    socketClient.connect();
    return socketClient.disconnect;
  }, [socketClient, isOnline]);
  useOnForeground(socketClient.connect);
  useServerEvent('ready', outbox.drain);
  useChatEvents();
}
