import type { Dependencies } from '@/dependencies';
import { getMe } from '@/services/me.service';

/** Calls one of the server's /dev routes, which are not in the OpenAPI file. */
export async function callDevRoute<Result>(
  apiUrl: string,
  path: string,
  options: { body?: object; accessToken?: string } = {},
): Promise<Result> {
  const response = await fetch(`${apiUrl}/dev/${path}`, {
    method: options.body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${options.accessToken}` },
    body: options.body && JSON.stringify(options.body),
  });
  if (!response.ok)
    throw new Error(`/dev/${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? (undefined as Result) : response.json();
}

export async function runDevAction(
  { apiUrl, apiClient, tokenStore }: Dependencies,
  name: string,
): Promise<void> {
  // This request refreshes an expired access token.
  await getMe(apiClient);
  await callDevRoute(apiUrl, `actions/${name}`, {
    body: {},
    accessToken: tokenStore.get()?.accessToken,
  });
}
