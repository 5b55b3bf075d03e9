import { useTranslation } from 'react-i18next';
import { useIsAppCovered } from '@/context/app-cover';
import { useDependencies } from '@/context/dependencies';
import { useToast } from '@/context/toast';
import { cacheMessage, cacheReceipt } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { synchronizeChats } from '@/services/chat-queries';
import { getConversationDetail } from '@/services/chat.service';
import type { Message } from '@/services/generated/api';
import { findCachedMember } from '@/services/member-cache';
import { draftChanged } from '@/store/chat.slice';
import { useMe } from './use-me';
import { useServerEvent } from './use-server-event';

/** Returns the function that announces a received message inside the app, without its text. */
function useMessageBanner(): (message: Message) => Promise<void> {
  const { t } = useTranslation();
  const { apiClient, navigationRef, queryClient } = useDependencies();
  const { notifications } = useMe();
  const showToast = useToast();
  const isAppCovered = useIsAppCovered();

  function isShownOnScreen({ kind, senderId, conversationId }: Message): boolean {
    const route = navigationRef.getCurrentRoute();
    if (route?.name === 'Chats') return kind !== 'gift';
    const ids: unknown[] = route?.name === 'Conversation' ? Object.values(route.params ?? {}) : [];
    return ids.includes(senderId) || ids.includes(conversationId);
  }

  // Not a query: `synchronizeChats` removes the chat queries that no screen observes.
  async function findDisplayName(memberId: string): Promise<string | undefined> {
    const cachedMember = findCachedMember(queryClient, memberId);
    if (cachedMember) return cachedMember.displayName;
    const detail = await getConversationDetail(apiClient, memberId).catch(() => undefined);
    return detail?.member?.displayName;
  }

  return async (message) => {
    const isGift = message.kind === 'gift';
    const isEnabled = notifications[isGift ? 'gifts' : 'messages'];
    if (!isEnabled || isAppCovered || isShownOnScreen(message)) return;
    const memberId = message.senderId;
    const name = await findDisplayName(memberId);
    if (!name) return;

    showToast({
      message: t(isGift ? 'chat.banner.gift' : 'chat.banner.message', { name }),
      illustration: isGift ? 'gift' : 'speechBalloon',
      action: {
        label: t('chat.banner.open'),
        onPress: () => navigationRef.navigate('Conversation', { memberId }),
      },
    });
  };
}

/** Applies the socket's chat events to the cache, on every screen. */
export function useChatEvents(): void {
  const dependencies = useDependencies();
  const { queryClient, socketClient, store } = dependencies;
  const ownId = useMe().id;
  const showBanner = useMessageBanner();
  const reloadUnreadCount = () => queryClient.invalidateQueries({ queryKey: chatKeys.unreadCount });

  // A failure shows on the screens that observe these queries, and the next connection repeats it.
  useServerEvent('ready', () => synchronizeChats(dependencies).catch(() => undefined));

  useServerEvent('message.new', ({ message, recipientId }) => {
    if (message.senderId === ownId) return cacheMessage(queryClient, recipientId, message);
    const { senderId, conversationId, sequence } = message;
    cacheMessage(queryClient, senderId, message);
    socketClient.sendReceipt({ type: 'message.delivered', conversationId, sequence });
    void reloadUnreadCount();
    void showBanner(message);
  });

  useServerEvent('message.state', (event) => {
    if (event.state === 'sent' || event.state === 'failed') return;
    cacheReceipt(queryClient, ownId, event);
    if (event.recipientId === ownId) void reloadUnreadCount();
  });

  useServerEvent('member.unavailable', ({ memberId }) =>
    store.dispatch(draftChanged({ memberId, text: '' })),
  );
}
