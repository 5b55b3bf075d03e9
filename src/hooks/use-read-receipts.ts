import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { Message } from '@/services/generated/api';
import { findLastContiguous } from '@/services/message-history';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useOnForeground } from './use-on-foreground';
import { useServerEvent } from './use-server-event';

/** Marks the messages as read while the screen is in front. Those after a gap wait for the catch-up. */
export function useReadReceipts(messages: Message[], hasUnread: boolean): void {
  const { socketClient, outbox } = useDependencies();
  const isVisible = useIsScreenVisible();
  const lastMessage = findLastContiguous(messages);

  function sendReadReceipt() {
    if (!lastMessage || !hasUnread || !isVisible || !focusManager.isFocused()) return;
    const { conversationId, sequence } = lastMessage;
    if (socketClient.isReady()) {
      socketClient.sendReceipt({ type: 'message.read', conversationId, sequence });
    } else {
      outbox.enqueue('readReceipt', { conversationId, sequence });
    }
  }

  const sendLatestReceipt = useEffectEvent(sendReadReceipt);
  useEffect(() => sendLatestReceipt(), [lastMessage?.sequence, hasUnread, isVisible]);
  useServerEvent('ready', sendReadReceipt);
  useOnForeground(sendReadReceipt);
}
