import { randomUUID } from 'node:crypto';
import { getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('moderator console', async ({ openApp, backend }) => {
  const { free, moderator } = await backend.seedDemo();
  const target = await backend.createMember({
    displayName: 'Maximiliano Alexandre da Costa',
    photoCount: 3,
  });
  await backend.requestAs(free, 'POST', '/reports', {
    id: randomUUID(),
    subject: { kind: 'member', memberId: target.id },
    reason: 'underage',
    text: 'He told me that he is still at school.',
  });
  const page = await openApp(moderator);
  await openScreen(page, 'Moderation');
  await pressButton(page, 'Hide photo');
  await captureScreen(page, 'moderation-hide-photo');
  await pressButton(page, 'Hide this photo');
  await getText(page, 'Double your savings').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'moderation-reports');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'moderation-suspend');
  await pressButton(page, 'Suspend account');

  await page.getByRole('radio', { name: 'Photos' }).click();
  await getText(page, 'Up next').waitFor();
  await captureScreen(page, 'moderation-photos');
  await pressButton(page, 'Suspended members');
  await captureScreen(page, 'moderation-suspensions');
  await openScreen(page, 'ModerationLog', {});
  await getText(page, 'Warning sent').waitFor();
  await captureScreen(page, 'moderation-log');

  const targetPage = await openApp(target);
  await getText(targetPage, 'We hid one of your photos').waitFor();
  await captureScreen(targetPage, 'moderation-hidden-photo-notice');
});

test('moderator console states', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ role: 'moderator' }));
  await stallRequests(page, '**/moderation/reports');
  await failRequests(page, '**/moderation/photos');
  await openScreen(page, 'Moderation');
  await captureScreen(page, 'moderation-loading');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await getText(page, 'That didn’t load').waitFor();
  await captureScreen(page, 'moderation-error');
  await page.unroute('**/moderation/photos');
  await pressButton(page, 'Try again');
  await getText(page, 'No photos waiting').waitFor();
  await captureScreen(page, 'moderation-empty');
  await page.context().setOffline(true);
  await pressButton(page, 'Action log');
  await captureScreen(page, 'moderation-offline');
});
