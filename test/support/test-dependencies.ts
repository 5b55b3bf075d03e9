import { onlineManager } from '@tanstack/react-query';
import { unavailableBilling } from '@/adapters/billing';
import { unavailablePush } from '@/adapters/push';
import { createDependencies } from '@/dependencies';
import { browserAdapters } from '../../dev/browser/browser-adapters';
import { createFakeCrashReporter } from '../../dev/fakeCrashReporter';
import { buildMe, testTokens } from './factories';
import { installFakeApi } from './fake-api';

/** A socket that never connects. A test that needs events installs its own class. */
class IdleWebSocket {
  addEventListener() {}
  send() {}
  close() {}
}

const createdDependencies = [];

beforeEach(() => void (globalThis.WebSocket = IdleWebSocket));

afterEach(() => {
  for (const { queryClient, outbox } of createdDependencies.splice(0)) {
    outbox.discardAll();
    queryClient.clear();
  }
});

/** Calling it twice in one test is a restart: the second call reads what the first stored. */
export async function createTestDependencies({
  responses = {},
  me = buildMe(),
  isOnline = true,
  adapters = {},
} = {}) {
  const requests = installFakeApi({ 'GET /me': me, ...responses });
  onlineManager.setOnline(isOnline);
  const dependencies = createDependencies({
    ...browserAdapters,
    apiUrl: 'http://127.0.0.1:1',
    billing: unavailableBilling,
    push: unavailablePush,
    crashReporter: createFakeCrashReporter(),
    connectivity: { subscribe: () => () => undefined },
    ...adapters,
  });
  createdDependencies.push(dependencies);
  const { queries, mutations } = dependencies.queryClient.getDefaultOptions();
  // Retries and garbage collection run on timers, which would outlive the test.
  dependencies.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await dependencies.restoration;
  if (me) {
    await dependencies.sessionManager.signIn(testTokens);
    dependencies.queryClient.setQueryData(['me'], me);
  }
  return { ...dependencies, requests };
}
