import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import { chatKeys } from './chat-keys';
import { listMessages } from './chat.service';
import type { Conversation, Message } from './generated/api';

// A history is a conversation's latest messages, oldest first. It has a gap when a message arrives
// before the ones that were missed.

interface HistoryRequest {
  apiClient: ApiClient;
  queryClient: QueryClient;
  conversation: Pick<Conversation, 'id' | 'memberId'>;
  signal?: AbortSignal;
}

export function getCachedHistory(queryClient: QueryClient, memberId: string): Message[] {
  return queryClient.getQueryData<Message[]>(chatKeys.history(memberId)) ?? [];
}

export function mergeMessages(history: Message[], addedMessages: Message[]): Message[] {
  const messages = new Map([...history, ...addedMessages].map((item) => [item.sequence, item]));
  return [...messages.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The last message before the first gap. */
export function findLastContiguous(history: Message[]): Message | undefined {
  return history.find((message, index) => history[index + 1]?.sequence !== message.sequence + 1);
}

/** Replaces the history with the newest page, plus what arrives during the request. */
export async function loadNewestPage(request: HistoryRequest): Promise<Message[]> {
  const { apiClient, queryClient, conversation, signal } = request;
  const knownSequence = getCachedHistory(queryClient, conversation.memberId).at(-1)?.sequence ?? 0;
  const page = await listMessages(apiClient, conversation.id, {}, signal);
  const arrivedMessages = getCachedHistory(queryClient, conversation.memberId).filter(
    ({ sequence }) => sequence > knownSequence,
  );
  return mergeMessages(page.items, arrivedMessages);
}

/** Adds every missed message. It starts at the first gap, which a later message must not hide. */
export async function catchUpHistory(request: HistoryRequest): Promise<Message[]> {
  const { apiClient, queryClient, conversation, signal } = request;
  let after = findLastContiguous(getCachedHistory(queryClient, conversation.memberId))?.id;
  if (!after) return loadNewestPage(request);

  const missedMessages: Message[] = [];
  while (after) {
    const page = await listMessages(apiClient, conversation.id, { after }, signal);
    missedMessages.push(...page.items);
    after = page.hasMore ? page.items.at(-1)?.id : undefined;
  }
  return mergeMessages(getCachedHistory(queryClient, conversation.memberId), missedMessages);
}
