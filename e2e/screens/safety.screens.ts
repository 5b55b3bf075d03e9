import { getText, openScreen, pressButton, signInWithCode } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('safety and reporting', async ({ openApp, backend }) => {
  const { free, nearbyMembers } = await backend.seedDemo();
  const page = await openApp(free);
  await openScreen(page, 'Safety');
  await captureScreen(page, 'safety');
  await pressButton(page, 'Report a recent chat');
  await getText(page, 'Find the chat').waitFor();
  await captureScreen(page, 'safety-recent-chats');

  await openScreen(page, 'Report', { memberId: nearbyMembers[0].id });
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await captureScreen(page, 'safety-report');
  await page.context().setOffline(true);
  await pressButton(page, 'Send report');
  await captureScreen(page, 'safety-report-queued');
  await page.context().setOffline(false);
  await getText(page, 'A moderator will look into it').waitFor();
  await captureScreen(page, 'safety-report-sent');
});

test('legal pages and empty states', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'RecentConversations');
  await getText(page, 'No chats yet').waitFor();
  await captureScreen(page, 'safety-recent-chats-empty');

  await stallRequests(page, '**/legal/documents/terms');
  await openScreen(page, 'Legal', { slug: 'terms' });
  await captureScreen(page, 'safety-legal-loading');
  await failRequests(page, '**/legal/documents/credits');
  await openScreen(page, 'Legal', { slug: 'credits' });
  await getText(page, 'That didn’t load').waitFor();
  await captureScreen(page, 'safety-legal-error');
  await openScreen(page, 'Legal', { slug: 'privacy' });
  await getText(page, 'What we store').waitFor();
  await captureScreen(page, 'safety-legal');
  await openScreen(page, 'Legal', { slug: 'contact' });
  await getText(page, 'Write to us').waitFor();
  await captureScreen(page, 'safety-contact');

  await page.goto(`${backend.url}/legal/delete-account`);
  await captureScreen(page, 'safety-public-page');
});

test('download, deletion, warning and suspension', async ({ openApp, backend }) => {
  const member = await backend.createMember({ isPremium: true });
  const page = await openApp(member);
  await openScreen(page, 'DeleteAccount');
  await getText(page, 'What stays').waitFor();
  await captureScreen(page, 'safety-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'safety-delete-confirmation');
  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Download my data first');
  await captureScreen(page, 'safety-download');

  await backend.runDevAction(member, 'warn-me');
  await getText(page, 'A warning from our moderators').waitFor();
  await captureScreen(page, 'safety-warning');
  await backend.runDevAction(member, 'suspend-me');
  await signInWithCode(page, backend, member.email);
  await getText(page, 'Your account is suspended').waitFor();
  await captureScreen(page, 'safety-suspended');
});
