import { getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('settings', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ email: 'bruno@example.com' }));
  await openScreen(page, 'Settings');
  await captureScreen(page, 'settings');
  await getText(page, /^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await pressButton(page, 'Notifications');
  await captureScreen(page, 'settings-notifications');

  await openScreen(page, 'AppLock');
  await page.getByRole('switch', { name: 'Lock Lapel' }).click();
  await captureScreen(page, 'settings-app-lock');

  await page.evaluate(() => localStorage.setItem('dev.deviceAuthentication', '"failure"'));
  await page.reload();
  await getText(page, 'Lapel is locked').waitFor();
  await captureScreen(page, 'settings-locked');
});
