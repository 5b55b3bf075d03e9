import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startBackend, type Backend, type Member } from './backend';

export { expect };

/** Chromium logs each refused request, and react-native-web deprecates a prop that phones need. */
const IGNORED_CONSOLE_MESSAGES =
  /Failed to load resource|WebSocket connection to|pointerEvents is deprecated/;

/** Opens the app on a new device, signed in as `member` if given. The fakes read `devSettings`. */
type OpenApp = (member?: Member | null, devSettings?: Record<string, unknown>) => Promise<Page>;

async function createStorage(
  backend: Backend,
  member: Member | null | undefined,
  devSettings: object,
) {
  const storage: Record<string, string> = { 'dev.apiUrl': backend.url };
  for (const [name, value] of Object.entries({ isPanelHidden: true, ...devSettings }))
    storage[`dev.${name}`] = JSON.stringify(value);
  if (member) {
    storage['lapel.tokens'] = JSON.stringify(await backend.signIn(member));
    storage['persist:lapel.session'] = JSON.stringify({
      memberId: JSON.stringify(member.id),
      isSignedIn: 'true',
    });
  }
  return Object.entries(storage).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<{ emptyDatabase: void; openApp: OpenApp }, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  emptyDatabase: [async ({ backend }, use) => use(await backend.reset()), { auto: true }],

  /** Also fails the test on an uncaught error, or a warning in the app's console. */
  openApp: async ({ browser, backend }, use) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async (member, devSettings = {}) => {
      const localStorage = await createStorage(backend, member, devSettings);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: backend.url, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) &&
          !IGNORED_CONSOLE_MESSAGES.test(message.text());
        if (isProblem) problems.push(message.text());
      });
      await page.goto(backend.url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
