import { getMe } from '@/services/me.service';
import { buildMe, testTokens } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { createTestDependencies } from '../support/test-dependencies';

const newTokens = { ...testTokens, accessToken: 'access-2', refreshToken: 'refresh-2' };
const unauthorized = new Refusal(401, 'unauthorized');

function createWithExpiredToken(refreshResponse) {
  return createTestDependencies({
    responses: {
      'GET /me': ({ authorization }) =>
        authorization === 'Bearer access-2' ? buildMe() : unauthorized,
      'POST /auth/refresh': refreshResponse,
      'POST /auth/sign-out': undefined,
    },
  });
}

test('concurrent 401s share one refresh', async () => {
  const { apiClient, requests } = await createWithExpiredToken(newTokens);
  await Promise.all([getMe(apiClient), getMe(apiClient), getMe(apiClient)]);
  expect(requests.filter(({ name }) => name === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { apiClient, store } = await createWithExpiredToken(unauthorized);
  await expect(getMe(apiClient)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(store.getState().session.isSignedIn).toBe(false);
});

test('a refresh that meets a 503 signs no one out', async () => {
  const { apiClient, store } = await createWithExpiredToken(
    new Refusal(503, 'service_unavailable'),
  );
  await expect(getMe(apiClient)).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(store.getState().session.isSignedIn).toBe(true);
});

test('a refresh that finishes after sign-out stores no token', async () => {
  const dependencies = await createWithExpiredToken(async () => {
    await dependencies.sessionManager.signOut();
    return newTokens;
  });
  await expect(getMe(dependencies.apiClient)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(dependencies.tokenStore.get()).toBeNull();
});
