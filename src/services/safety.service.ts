import type { ApiClient } from './api-client';
import type { RequestBody } from './api-types';
import type { LegalSlug, ReportRequest } from './generated/api';

export type Credentials = RequestBody<'post', '/auth/delete-account'>;

export function getLegalDocument(apiClient: ApiClient, slug: LegalSlug) {
  return apiClient.request('get', '/legal/documents/{slug}', { params: { slug } });
}

export function createReport(apiClient: ApiClient, body: ReportRequest) {
  return apiClient.request('post', '/reports', { body });
}

export function listRecentConversations(apiClient: ApiClient, cursor?: string) {
  return apiClient.request('get', '/reports/conversations', { query: { cursor } });
}

export function listNotices(apiClient: ApiClient) {
  return apiClient.request('get', '/notices');
}

export function acknowledgeNotice(apiClient: ApiClient, noticeId: number) {
  return apiClient.request('post', '/notices/{noticeId}/acknowledgement', { params: { noticeId } });
}

export function deleteAccount(apiClient: ApiClient) {
  return apiClient.request('delete', '/me');
}

export function deleteAccountByCode(apiClient: ApiClient, body: Credentials) {
  return apiClient.request('post', '/auth/delete-account', { body });
}
