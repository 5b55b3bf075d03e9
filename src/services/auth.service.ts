import type { ApiClient } from './api-client';
import type { RequestBody } from './api-types';

export type VerifyRequest = RequestBody<'post', '/auth/verify'>;

export function requestSignInCode(apiClient: ApiClient, email: string) {
  return apiClient.request('post', '/auth/code', { body: { email } });
}

export function verifySignInCode(apiClient: ApiClient, body: VerifyRequest) {
  return apiClient.request('post', '/auth/verify', { body });
}

export function revokeSession(apiClient: ApiClient, refreshToken: string) {
  return apiClient.request('post', '/auth/sign-out', { body: { refreshToken } });
}
