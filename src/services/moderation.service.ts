import type { ApiClient } from './api-client';
import type { PhotoDecision, ReportDecision } from './generated/api';

export function getQueueCounts(apiClient: ApiClient) {
  return apiClient.request('get', '/moderation/counts');
}

export function listQueuedReports(apiClient: ApiClient, cursor?: string) {
  return apiClient.request('get', '/moderation/reports', { query: { cursor } });
}

export function decideReport(apiClient: ApiClient, reportId: string, body: ReportDecision) {
  return apiClient.request('post', '/moderation/reports/{reportId}/decision', {
    params: { reportId },
    body,
  });
}

export function listQueuedPhotos(apiClient: ApiClient, cursor?: string) {
  return apiClient.request('get', '/moderation/photos', { query: { cursor } });
}

export function decidePhoto(apiClient: ApiClient, photoId: string, body: PhotoDecision) {
  return apiClient.request('post', '/moderation/photos/{photoId}/decision', {
    params: { photoId },
    body,
  });
}

export function listSuspensions(apiClient: ApiClient, cursor?: string) {
  return apiClient.request('get', '/moderation/suspensions', { query: { cursor } });
}

export function liftSuspension(apiClient: ApiClient, memberId: string) {
  return apiClient.request('delete', '/moderation/suspensions/{memberId}', {
    params: { memberId },
  });
}

export function listActions(apiClient: ApiClient, query: { memberId?: string; cursor?: string }) {
  return apiClient.request('get', '/moderation/actions', { query });
}
