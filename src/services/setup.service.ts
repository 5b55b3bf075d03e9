import type { ApiClient } from './api-client';
import type { SetupCompletion } from './generated/api';

export function completeSetup(apiClient: ApiClient, body: SetupCompletion) {
  return apiClient.request('post', '/me/setup', { body });
}
