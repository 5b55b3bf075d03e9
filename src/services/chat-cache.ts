import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { chatKeys } from './chat-keys';
import type {
  Conversation,
  ConversationDetail,
  ConversationFilter,
  ConversationPage,
  Message,
  ServerEvent,
} from './generated/api';
import { findLastContiguous, getCachedHistory, mergeMessages } from './message-history';
import { updatePages } from './paging';
import { patchQueryData } from './patch-query-data';

/** Null when the member is unavailable. */
export type CachedDetail = ConversationDetail | null;
type Receipt = Extract<ServerEvent, { sequence: number }>;
type CachedList = InfiniteData<ConversationPage>;

const filterPredicates: Record<ConversationFilter, (conversation: Conversation) => boolean> = {
  all: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  favorites: ({ member }) => member?.isFavorite === true,
};

export const conversationFilters = Object.keys(filterPredicates) as ConversationFilter[];

export function matchesFilter(filter: ConversationFilter, conversation: Conversation): boolean {
  return conversation.lastMessage !== null && filterPredicates[filter](conversation);
}

const getLastSequence = (conversation: Conversation) => conversation.lastMessage?.sequence ?? 0;

function getCachedDetail(queryClient: QueryClient, memberId: string) {
  return queryClient.getQueryData<CachedDetail>(chatKeys.detail(memberId));
}

/** Of the cached copies, the one with the latest message. */
export function findCachedConversation(
  queryClient: QueryClient,
  memberId: string,
): Conversation | undefined {
  const listedCopies = queryClient
    .getQueriesData<CachedList>({ queryKey: chatKeys.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  return [getCachedDetail(queryClient, memberId)?.conversation, ...listedCopies]
    .filter((copy): copy is Conversation => copy?.memberId === memberId)
    .sort((first, second) => getLastSequence(second) - getLastSequence(first))[0];
}

function updateLists(
  queryClient: QueryClient,
  update: (items: Conversation[], pageIndex: number, filter: ConversationFilter) => Conversation[],
): void {
  for (const filter of conversationFilters) {
    patchQueryData<CachedList>(queryClient, chatKeys.list(filter), (list) =>
      updatePages(list, (page, pageIndex) => ({ items: update(page.items, pageIndex, filter) })),
    );
  }
}

/** Changes every cached copy of a conversation. */
function updateCachedConversation(
  queryClient: QueryClient,
  memberId: string,
  getChanges: (conversation: Conversation) => Partial<Conversation>,
): void {
  const update = (copy: Conversation) => ({ ...copy, ...getChanges(copy) });
  updateLists(queryClient, (items) =>
    items.map((item) => (item.memberId === memberId ? update(item) : item)),
  );
  patchQueryData<CachedDetail>(queryClient, chatKeys.detail(memberId), (detail) =>
    detail?.conversation ? { ...detail, conversation: update(detail.conversation) } : detail,
  );
}

function moveToTop(queryClient: QueryClient, conversation: Conversation): void {
  updateLists(queryClient, (items, pageIndex, filter) => {
    const otherItems = items.filter(({ id }) => id !== conversation.id);
    const isListedFirst = pageIndex === 0 && matchesFilter(filter, conversation);
    return isListedFirst ? [conversation, ...otherItems] : otherItems;
  });
  patchQueryData<CachedDetail>(
    queryClient,
    chatKeys.detail(conversation.memberId),
    (detail) => detail && { ...detail, conversation, remainingStartCount: null },
  );
}

/** The conversation that a first message starts, if its screen has been opened. */
function buildConversation(queryClient: QueryClient, id: string, memberId: string) {
  const member = getCachedDetail(queryClient, memberId)?.member;
  const state = { unreadCount: 0, hasReplied: false, deliveredSequence: 0, readSequence: 0 };
  return member ? { id, memberId, member, lastMessage: null, ...state } : undefined;
}

function addToHistory(queryClient: QueryClient, memberId: string, message: Message): void {
  const queryKey = chatKeys.history(memberId);
  if (!queryClient.getQueryState(queryKey)) return;
  const history = mergeMessages(getCachedHistory(queryClient, memberId), [message]);
  queryClient.setQueryData(queryKey, history);
  const hasGap = findLastContiguous(history) !== history.at(-1);
  if (hasGap) void queryClient.invalidateQueries({ queryKey });
}

/** A response that was read before an event would undo it, so running requests start again. */
function reloadConversation(queryClient: QueryClient, memberId: string, isOnlyRunning: boolean) {
  const fetchStatus = isOnlyRunning ? 'fetching' : undefined;
  for (const queryKey of [chatKeys.lists, chatKeys.detail(memberId)]) {
    void queryClient.invalidateQueries({ queryKey, fetchStatus });
  }
}

/** Shows a stored message everywhere. `memberId` is the other member. Applying it twice is harmless. */
export function cacheMessage(queryClient: QueryClient, memberId: string, message: Message): void {
  addToHistory(queryClient, memberId, message);
  const isReceived = message.senderId === memberId;
  const conversation =
    findCachedConversation(queryClient, memberId) ??
    buildConversation(queryClient, message.conversationId, memberId);
  const knownSequence = conversation ? getLastSequence(conversation) : 0;
  if (knownSequence > message.sequence) return;

  if (conversation && knownSequence === message.sequence) {
    // A response can arrive before the event, and it updates only its own copy.
    moveToTop(queryClient, conversation);
  } else if (conversation) {
    moveToTop(queryClient, {
      ...conversation,
      lastMessage: message,
      unreadCount: conversation.unreadCount + (isReceived ? 1 : 0),
      hasReplied: conversation.hasReplied || !isReceived,
    });
  }
  const isUpToDate = knownSequence > 0 && knownSequence >= message.sequence - 1;
  reloadConversation(queryClient, memberId, isUpToDate);
}

export function cacheReceipt(queryClient: QueryClient, ownId: string, receipt: Receipt): void {
  const { senderId, recipientId, state, sequence } = receipt;
  if (senderId === ownId) {
    const field = state === 'read' ? 'readSequence' : 'deliveredSequence';
    updateCachedConversation(queryClient, recipientId, (conversation) => ({
      [field]: Math.max(conversation[field], sequence),
    }));
    reloadConversation(queryClient, recipientId, true);
    return;
  }
  const conversation = findCachedConversation(queryClient, senderId);
  const isAllRead = conversation !== undefined && getLastSequence(conversation) <= sequence;
  if (isAllRead) updateCachedConversation(queryClient, senderId, () => ({ unreadCount: 0 }));
  reloadConversation(queryClient, senderId, isAllRead);
}

export function clearCachedMessages(queryClient: QueryClient, memberId: string): void {
  updateCachedConversation(queryClient, memberId, () => ({ lastMessage: null, unreadCount: 0 }));
  patchQueryData<Message[]>(queryClient, chatKeys.history(memberId), () => []);
}

/** Leaves nothing of an unavailable member's conversation on the device. */
export function removeCachedConversation(queryClient: QueryClient, memberId: string): void {
  const unreadCount = findCachedConversation(queryClient, memberId)?.unreadCount ?? 0;
  patchQueryData<{ unreadCount: number }>(queryClient, chatKeys.unreadCount, (total) => ({
    unreadCount: Math.max(0, total.unreadCount - unreadCount),
  }));
  clearCachedMessages(queryClient, memberId);
  updateLists(queryClient, (items) => items.filter((item) => item.memberId !== memberId));
  patchQueryData<CachedDetail>(queryClient, chatKeys.detail(memberId), () => null);
}
