import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@/constants/durations';
import { getMe, meQueryKey } from '@/services/me.service';
import { accountHandlers } from '@/store/outbox/account.handlers';
import { buildMe, testTokens } from '../support/factories';
import { createHeldResponder, listBodies, Refusal } from '../support/fake-api';
import { createTestDependencies } from '../support/test-dependencies';

const accepted = {
  'PATCH /me/profile': buildMe(),
  'PATCH /me/privacy': buildMe(),
  'PATCH /me/notifications': buildMe(),
  'POST /auth/sign-out': undefined,
};

const createOffline = (responses = {}) =>
  createTestDependencies({ isOnline: false, responses: { ...accepted, ...responses } });
const getEntryKinds = (store) => store.getState().outbox.entries.map(({ kind }) => kind);

function reconnect(outbox) {
  onlineManager.setOnline(true);
  return outbox.drain();
}

test('a privacy change is sent before writes that were queued earlier', async () => {
  const { outbox, requests } = await createOffline();
  outbox.enqueue('profile', { bio: 'Hello' });
  outbox.enqueue('notifications', { feed: true });
  outbox.enqueue('privacy', { showInExplore: false });
  await reconnect(outbox);
  expect(requests.map(({ name }) => name)).toEqual([
    'PATCH /me/privacy',
    'PATCH /me/profile',
    'PATCH /me/notifications',
  ]);
});

test('a refused entry releases those behind it', async () => {
  const { outbox, store } = await createOffline({
    'PATCH /me/profile': new Refusal(400, 'text_not_allowed'),
  });
  outbox.enqueue('profile', { bio: 'Hello' });
  outbox.enqueue('notifications', { feed: true });
  await reconnect(outbox);
  expect(store.getState().outbox.entries).toMatchObject([
    { refusal: { code: 'text_not_allowed' } },
  ]);
});

test('an entry that meets a 503 stays first in the queue', async () => {
  const { outbox, store } = await createOffline({
    'PATCH /me/profile': new Refusal(503, 'service_unavailable'),
  });
  outbox.enqueue('profile', { bio: 'Hello' });
  outbox.enqueue('notifications', { feed: true });
  await reconnect(outbox);
  expect(getEntryKinds(store)).toEqual(['profile', 'notifications']);
});

test('no mutation runs while a privacy change is unsent', async () => {
  const { outbox, queryClient } = await createTestDependencies({
    responses: { 'PATCH /me/privacy': new Refusal(503, 'service_unavailable') },
  });
  outbox.enqueue('privacy', { showInViewers: false });
  const mutationFn = jest.fn();
  await expect(new MutationObserver(queryClient, { mutationFn }).mutate()).rejects.toThrow();
  expect(mutationFn).not.toHaveBeenCalled();
});

test('an expired session keeps the outbox for the same account', async () => {
  const { outbox, sessionManager, store } = await createOffline();
  outbox.enqueue('profile', { bio: 'Hello' });
  await sessionManager.expire();
  await sessionManager.signIn(testTokens);
  expect(getEntryKinds(store)).toEqual(['profile']);
});

test('another account does not inherit the outbox of an expired session', async () => {
  const { outbox, sessionManager, store } = await createOffline();
  outbox.enqueue('profile', { bio: 'Hello' });
  await sessionManager.expire();
  await sessionManager.signIn({ ...testTokens, memberId: 'another-member' });
  expect(getEntryKinds(store)).toEqual([]);
});

test('sign-out clears the outbox', async () => {
  const { outbox, sessionManager, store } = await createOffline();
  outbox.enqueue('profile', { bio: 'Hello' });
  await sessionManager.signOut();
  expect(getEntryKinds(store)).toEqual([]);
});

test('a privacy change interrupts a slow send, which is then repeated', async () => {
  const { outbox, requests } = await createTestDependencies({ responses: accepted });
  jest
    .spyOn(accountHandlers.profile, 'send')
    .mockImplementationOnce(
      (_services, _payload, _clientId, signal) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  outbox.enqueue('profile', { bio: 'Hello' });
  outbox.enqueue('privacy', { showInExplore: false });
  await outbox.drain();
  expect(requests.map(({ name }) => name)).toEqual(['PATCH /me/privacy', 'PATCH /me/profile']);
});

test('a mutation waits for the privacy change and not for the entries behind it', async () => {
  const { outbox, queryClient } = await createTestDependencies({
    responses: { 'PATCH /me/privacy': buildMe() },
  });
  outbox.enqueue('privacy', { showInViewers: false });
  outbox.enqueue('profile', { bio: 'Never answered' });
  const mutation = new MutationObserver(queryClient, { mutationFn: async () => 'sent' });
  await expect(mutation.mutate()).resolves.toBe('sent');
});

describe('a report that meets its hourly limit', () => {
  async function queueLimitedReport() {
    const refusal = new Refusal(429, 'rate_limited', { limit: 30, retryAfterSeconds: 600 });
    const respond = jest.fn(() => '').mockReturnValueOnce(refusal);
    const dependencies = await createOffline({ 'POST /reports': respond });
    dependencies.outbox.enqueue('report', { reason: 'abuse', text: 'Threats' });
    await reconnect(dependencies.outbox);
    return dependencies;
  }

  test('waits without delaying other writes', async () => {
    const { outbox, requests } = await queueLimitedReport();
    outbox.enqueue('profile', { bio: 'Hello' });
    await outbox.drain();
    expect(requests.map(({ name }) => name)).toEqual(['POST /reports', 'PATCH /me/profile']);
  });

  test('is sent again once the limit has ended', async () => {
    const { outbox, requests } = await queueLimitedReport();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    await outbox.drain();
    const [refusedBody, repeatedBody] = listBodies(requests, 'POST /reports');
    expect(repeatedBody).toEqual(refusedBody);
  });
});

test("a write's response does not drop a running read of the account", async () => {
  const { respond, release } = createHeldResponder(() => buildMe({ isPremium: true }));
  const { outbox, queryClient, apiClient } = await createTestDependencies({
    responses: { ...accepted, 'GET /me': respond },
  });
  const read = queryClient.fetchQuery({
    queryKey: meQueryKey,
    queryFn: () => getMe(apiClient),
    staleTime: 0,
  });
  outbox.enqueue('profile', { bio: 'Hello' });
  await outbox.drain();
  release();
  await expect(read).resolves.toMatchObject({ isPremium: true });
});
