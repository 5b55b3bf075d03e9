import { getText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

const FEED_URL = '**/feed?*';

test('feed with demo members', async ({ openApp, backend }) => {
  const { free } = await backend.seedDemo();
  const page = await openApp(free);
  await openTab(page, 'Feed');
  await getText(page, 'Spare ticket').waitFor();
  await captureScreen(page, 'feed');

  await pressButton(page, /^Posts within/);
  await captureScreen(page, 'feed-radius');
  await page.getByRole('radio', { name: '25 km', exact: true }).click();

  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await captureScreen(page, 'feed-menu');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1500);
  await backend.runDevAction(free, 'post-nearby');
  await getText(page, 'New posts').waitFor();
  await captureScreen(page, 'feed-new-posts');
});

test('feed states', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ mode: 'off' }));
  await failRequests(page, FEED_URL);
  await openTab(page, 'Feed');
  await getText(page, 'That didn’t load').waitFor();
  await captureScreen(page, 'feed-error');

  await stallRequests(page, FEED_URL);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'feed-loading');

  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Feed');
  await getText(page, 'All quiet').waitFor();
  await captureScreen(page, 'feed-empty');
});

test('posting', async ({ openApp, backend }) => {
  const author = await backend.createMember({ displayName: 'Maximiliano Bartolomeu de Melo' });
  await backend.requestAs(author, 'POST', '/feed/posts', {
    id: crypto.randomUUID(),
    text: 'Anyone up for a swim? '.repeat(9),
  });
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Feed');
  await getText(page, 'Anyone up for a swim').waitFor();
  const field = page.getByRole('textbox', { name: 'Your post' });

  await pressButton(page, 'What are you up to?');
  await field.fill('Free tonight and hungry. Who knows a good ramen place?');
  await captureScreen(page, 'feed-composer');
  await field.fill('Far too long. '.repeat(15));
  await captureScreen(page, 'feed-composer-too-long');

  await page.route('**/feed/posts', (route) =>
    route.fulfill({
      status: 429,
      json: {
        code: 'post_limit_reached',
        message: 'simulated',
        details: { limit: 10, retryAfterSeconds: 5400 },
      },
    }),
  );
  await field.fill('One more thing…');
  await pressButton(page, 'Post');
  await getText(page, 'Not posted').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'What are you up to?');
  await field.fill('Hello from the metro');
  await pressButton(page, 'Post');
  await captureScreen(page, 'feed-offline');
});
