import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { buildMe, testTokens } from '../support/factories';
import { createHeldResponder, Refusal } from '../support/fake-api';
import { createTestDependencies } from '../support/test-dependencies';

const SIGN_OUT = 'POST /auth/sign-out';

test('sign-out removes the stored query cache', async () => {
  const { sessionManager, queryClient, queryPersistence } = await createTestDependencies();
  await persistQueryClientSave({ queryClient, ...queryPersistence });
  await sessionManager.signOut();
  expect(await AsyncStorage.getItem('lapel.queries')).toBeNull();
});

test('sign-out clears both image caches', async () => {
  const { sessionManager } = await createTestDependencies();
  jest.clearAllMocks();
  await sessionManager.signOut();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a sign-out that the server missed is repeated after a restart', async () => {
  const unavailable = new Refusal(503, 'service_unavailable');
  const firstRun = await createTestDependencies({ responses: { [SIGN_OUT]: unavailable } });
  await firstRun.sessionManager.signOut();

  const secondRun = await createTestDependencies({
    me: null,
    responses: { [SIGN_OUT]: undefined },
  });
  await secondRun.sessionRevoker.revokeAll();
  expect(secondRun.requests.map(({ body }) => body)).toEqual([
    { refreshToken: testTokens.refreshToken },
  ]);
});

test('a response that arrives after sign-out does not restore the account', async () => {
  const { respond, release } = createHeldResponder(() => buildMe());
  const { outbox, sessionManager, queryClient } = await createTestDependencies({
    responses: { 'PATCH /me/profile': respond },
  });
  outbox.enqueue('profile', { bio: 'Hello' });
  await sessionManager.signOut();
  release();
  await outbox.drain();
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});
