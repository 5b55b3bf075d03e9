import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import type { Me, NotificationSettings, PrivacySettings, ProfileUpdate } from './generated/api';

export const meQueryKey = ['me'];

export function getMe(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/me', { signal });
}

export function updateProfile(apiClient: ApiClient, body: ProfileUpdate) {
  return apiClient.request('patch', '/me/profile', { body });
}

export function updatePrivacySettings(apiClient: ApiClient, body: Partial<PrivacySettings>) {
  return apiClient.request('patch', '/me/privacy', { body });
}

export function updateNotificationSettings(
  apiClient: ApiClient,
  body: Partial<NotificationSettings>,
) {
  return apiClient.request('patch', '/me/notifications', { body });
}

/** Stores a write's response. A read that began earlier would overwrite it, so it starts again. */
export function cacheMe(queryClient: QueryClient, me: Me): void {
  const isSignedOut = queryClient.getQueryData<Me>(meQueryKey)?.id !== me.id;
  if (isSignedOut) return;
  queryClient.setQueryData(meQueryKey, me);
  void queryClient.invalidateQueries({ queryKey: meQueryKey, fetchStatus: 'fetching' });
}
