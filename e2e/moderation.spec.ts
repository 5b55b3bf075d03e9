import path from 'node:path';
import {
  getButton,
  getText,
  openScreen,
  openTab,
  pressButton,
  signInWithCode,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a report leads to a suspension', async ({ openApp, backend }) => {
  const reporter = await backend.createMember({ displayName: 'Rafael' });
  const target = await backend.createMember({ displayName: 'Emil' });
  const moderator = await backend.createMember({ role: 'moderator', mode: 'off' });
  const targetPage = await openApp(target);
  const reporterPage = await openApp(reporter);

  await pressButton(reporterPage, /^Emil/);
  await pressButton(reporterPage, 'More');
  await pressButton(reporterPage, 'Report');
  await reporterPage.getByRole('radio', { name: 'Spam or scam' }).click();
  await reporterPage
    .getByRole('textbox', { name: 'Anything to add?' })
    .fill('<script>alert(1)</script>');
  await pressButton(reporterPage, 'Send report');
  await expect(getText(reporterPage, 'A moderator will look into it')).toBeVisible();

  const moderatorPage = await openApp(moderator);
  await openTab(moderatorPage, 'Me');
  await pressButton(moderatorPage, 'Moderation');
  await expect(getText(moderatorPage, '<script>alert(1)</script>')).toBeVisible();
  await pressButton(moderatorPage, 'Suspend');
  await pressButton(moderatorPage, 'Suspend account');
  await expect(getText(moderatorPage, 'No open reports')).toBeVisible();

  await signInWithCode(targetPage, backend, target.email);
  await expect(getText(targetPage, 'Your account is suspended')).toBeVisible();
  await expect(getText(targetPage, 'Spam, scams or advertising')).toBeVisible();
});

test("a new photo reaches another member's grid and feed after approval", async ({
  openApp,
  backend,
}) => {
  const owner = await backend.createMember({ displayName: 'Emil', photoCount: 0 });
  const viewer = await backend.createMember({ displayName: 'Rafael' });
  const moderator = await backend.createMember({ role: 'moderator', mode: 'off' });

  const ownerPage = await openApp(owner);
  await openScreen(ownerPage, 'EditProfile');
  const fileChooser = ownerPage.waitForEvent('filechooser');
  const upload = ownerPage.waitForResponse('**/photos');
  await getButton(ownerPage, 'Add a photo').first().click();
  await (await fileChooser).setFiles(path.join(__dirname, '../assets/images/icon.png'));
  await upload;

  const viewerPage = await openApp(viewer);
  const tile = getButton(viewerPage, /^Emil/);
  await expect(tile).toBeVisible();
  await expect(tile.locator('img')).toHaveCount(0);

  const moderatorPage = await openApp(moderator);
  await openScreen(moderatorPage, 'Moderation');
  await moderatorPage.getByRole('radio', { name: 'Photos · 1' }).click();
  await pressButton(moderatorPage, 'Approve');
  await moderatorPage.getByRole('radio', { name: 'Photos · 0' }).waitFor();

  await viewerPage.evaluate(() => localStorage.removeItem('lapel.queries'));
  await viewerPage.reload();
  await expect(tile.locator('img[src^="blob:"]')).toBeVisible();
  await openTab(viewerPage, 'Feed');
  await expect(getText(viewerPage, /new photo/i)).toBeVisible();
});

test('a warning appears on an open screen, once', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await page.getByRole('tablist').waitFor();
  await backend.runDevAction(member, 'warn-me');

  await pressButton(page, 'I understand');
  await expect.poll(() => backend.requestAs(member, 'GET', '/notices')).toEqual([]);
});
