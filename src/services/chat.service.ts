import type { ApiClient } from './api-client';
import type { QueryParams } from './api-types';
import type { Device } from './generated/api';

export function listConversations(
  apiClient: ApiClient,
  query: QueryParams<'get', '/conversations'>,
  signal?: AbortSignal,
) {
  return apiClient.request('get', '/conversations', { query, signal });
}

export function getConversation(apiClient: ApiClient, conversationId: string) {
  return apiClient.request('get', '/conversations/{conversationId}', {
    params: { conversationId },
  });
}

export function getConversationDetail(
  apiClient: ApiClient,
  memberId: string,
  signal?: AbortSignal,
) {
  return apiClient.request('get', '/members/{memberId}/conversation', {
    params: { memberId },
    signal,
  });
}

export function deleteConversation(apiClient: ApiClient, conversationId: string) {
  return apiClient.request('delete', '/conversations/{conversationId}', {
    params: { conversationId },
  });
}

export function listMessages(
  apiClient: ApiClient,
  conversationId: string,
  query: QueryParams<'get', '/conversations/{conversationId}/messages'>,
  signal?: AbortSignal,
) {
  return apiClient.request('get', '/conversations/{conversationId}/messages', {
    params: { conversationId },
    query,
    signal,
  });
}

export function getUnreadCount(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/me/unread-messages', { signal });
}

export function listOnlineFavorites(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/me/online-favorites', { signal });
}

export function registerDevice(apiClient: ApiClient, body: Device) {
  return apiClient.request('post', '/devices', { body });
}
