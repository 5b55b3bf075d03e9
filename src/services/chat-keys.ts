import type { ConversationFilter } from './generated/api';

export const chatKeys = {
  all: ['conversations'],
  lists: ['conversations', 'list'],
  list: (filter: ConversationFilter) => ['conversations', 'list', filter],
  unreadCount: ['conversations', 'unread-count'],
  onlineFavorites: ['conversations', 'online-favorites'],
  details: ['conversations', 'detail'],
  detail: (memberId: string) => ['conversations', 'detail', memberId],
  histories: ['conversations', 'history'],
  history: (memberId: string) => ['conversations', 'history', memberId],
  // These are outside `all`, so that a reconnection does not load them again.
  olderMessages: (memberId: string, beforeId?: string) => ['older-messages', memberId, beforeId],
  memberId: (conversationId: string) => ['conversation-member', conversationId],
  uploadProgress: (clientId: string) => ['upload-progress', clientId],
};
