import { getButton, getText, openScreen, openTab, pressButton } from './support/actions';
import { waitForSocket } from './support/chat';
import { expect, test } from './support/fixtures';

test('acceptance 8: gift', async ({ openApp, backend }) => {
  const sender = await backend.createMember({ displayName: 'Bruno', points: 200 });
  const recipient = await backend.createMember({ displayName: 'Rafael' });
  const recipientPage = await openApp(recipient);
  await openTab(recipientPage, 'Chats');
  await getText(recipientPage, 'No chats yet').waitFor();
  await waitForSocket(recipientPage);

  const page = await openApp(sender);
  await pressButton(page, /^Rafael/);
  await pressButton(page, 'Send a gift');
  await page.getByRole('radio', { name: 'Teddy bear, 100 points' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('For the next climb');
  await pressButton(page, 'Send for 100 points');
  await pressButton(page, 'Send gift');

  await expect(getText(recipientPage, 'Bruno sent you a gift')).toBeVisible();
  await pressButton(recipientPage, 'Open');
  await expect(
    getButton(recipientPage, 'Bruno sent a gift: Teddy bear. “For the next climb”'),
  ).toBeVisible();

  await expect(getText(page, 'You sent a gift: Teddy bear')).toBeVisible();
  await openScreen(page, 'Wallet');
  await expect(page.getByTestId('balance')).toHaveText('100');
});

test('a gift from a conversation returns to it', async ({ openApp, backend }) => {
  const recipient = await backend.createMember({ displayName: 'Rafael' });
  const page = await openApp(await backend.createMember({ points: 20 }));
  await openScreen(page, 'Conversation', { memberId: recipient.id });
  await pressButton(page, 'Send a gift');
  await page.getByRole('radio', { name: 'Coffee, 20 points' }).click();
  await pressButton(page, 'Send for 20 points');
  await pressButton(page, 'Send gift');
  await expect(getText(page, 'You sent a gift: Coffee')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});
