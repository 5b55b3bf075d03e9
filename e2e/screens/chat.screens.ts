import type { Locator } from '@playwright/test';
import { getButton, getText, openScreen, openTab, pressButton } from '../support/actions';
import {
  getBubble,
  getComposer,
  openConversation,
  pickPhoto,
  sendText,
  sendTextsAs,
  waitForSocket,
} from '../support/chat';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Maximiliano Albuquerque Santos';
const hasPermission = { notificationPermission: 'granted' };

const pressLong = (locator: Locator) => locator.click({ delay: 900 });

test('chats with demo data', async ({ openApp, backend }) => {
  const { free, nearbyMembers } = await backend.seedDemo();
  const page = await openApp(free, hasPermission);
  await waitForSocket(page);
  await openTab(page, 'Chats');
  const firstRow = getButton(page, /Saturday works/);
  await firstRow.waitFor();
  await captureScreen(page, 'chats');
  await pressLong(firstRow);
  await captureScreen(page, 'chats-menu');
  await pressButton(page, 'Delete chat');
  await captureScreen(page, 'chats-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Sent a gift/);
  await getText(page, /sent a gift:/).waitFor();
  await captureScreen(page, 'conversation-gift');
  await pressButton(page, 'Back');

  await firstRow.click();
  await sendText(page, 'Perfect. See you there');
  await getText(page, /· Sent$/).waitFor();
  await captureScreen(page, 'conversation');
  await pressLong(getButton(page, /: Let me check$/));
  await captureScreen(page, 'conversation-message-menu');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 9, y: 9 } });
  await pickPhoto(page);
  await captureScreen(page, 'conversation-photo-preview');
  await stallRequests(page, '**/photos');
  await pressButton(page, 'Send photo');
  await getText(page, /^Sending$/).waitFor();
  await getComposer(page).fill(
    'That is the place I meant, the one by the pond with the green chairs and the very slow waiter',
  );
  await captureScreen(page, 'conversation-photo-sending');

  await openConversation(page, nearbyMembers[6]);
  await getButton(page, 'Tap to see photo').waitFor();
  await captureScreen(page, 'conversation-photo-blurred');
  await pressButton(page, 'Tap to see photo');
  await getButton(page, 'Open photo').locator('img[src^="blob:"]').last().waitFor();
  await page.context().setOffline(true);
  await sendText(page, 'Honestly? It suits you');
  await captureScreen(page, 'conversation-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-offline');
});

test('chats without data', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const other = await backend.createMember({ displayName: 'Rafael' });
  const page = await openApp(member);
  await openTab(page, 'Chats');
  await getText(page, 'No chats yet').waitFor();
  await captureScreen(page, 'chats-empty');

  await stallRequests(page, '**/conversations?*');
  await page.getByRole('radio', { name: 'Unread' }).click();
  await captureScreen(page, 'chats-loading');
  await failRequests(page, '**/conversations?*');
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'chats-error');
  await page.unrouteAll();

  await openTab(page, 'Discover');
  await stallRequests(page, '**/messages');
  await sendTextsAs(page, backend, [other, member], ['Hello']);
  await getButton(page, 'Open').click({ trial: true });
  await captureScreen(page, 'chat-banner');
  await openConversation(page, other);
  await captureScreen(page, 'conversation-loading');
  await pressButton(page, 'Back');
  await failRequests(page, '**/messages');
  await openConversation(page, other);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'conversation-error');
});

test('new and refused conversations', async ({ openApp, backend }) => {
  const member = await backend.createMember({ messageFrom: 'premiumOrFavorites' });
  const premiumMember = await backend.createMember({ displayName: 'Idris', isPremium: true });
  const restrictedMember = await backend.createMember({
    displayName: LONG_NAME,
    messageFrom: 'premiumOrFavorites',
  });
  const page = await openApp(member);
  await openConversation(page, premiumMember);
  await getText(page, 'Say hi').waitFor();
  await captureScreen(page, 'conversation-new');
  await sendText(page, 'Hi! Is that the Sintra ridge in your photo?');
  await getText(page, 'Know when he writes').waitFor();
  await captureScreen(page, 'conversation-notification-prompt');

  for (let index = 0; index < 16; index += 1) {
    const recipient = await backend.createMember({ photoCount: 0 });
    await sendTextsAs(page, backend, [member, recipient], ['Hi']);
  }
  await openConversation(page, restrictedMember);
  await getText(page, '3 new chats left').waitFor();
  await captureScreen(page, 'conversation-notices');
  await pressButton(page, 'Add him to favorites');
  await sendText(page, 'Hello there');
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'conversation-failed');

  await backend.requestAs(restrictedMember, 'PUT', `/blocks/${member.id}`);
  await pressButton(page, 'Try again');
  await getText(page, 'This chat is unavailable').waitFor();
  await captureScreen(page, 'conversation-unavailable');
  await sendTextsAs(page, backend, [premiumMember, member], ['It is! Good eye']);
  await backend.requestAs(premiumMember, 'DELETE', '/me');
  await pressButton(page, 'Back to Chats');
  await getText(page, 'Deleted user').waitFor();
  await captureScreen(page, 'chats-unusual-rows');
  await openScreen(page, 'Conversation', { memberId: premiumMember.id });
  await getBubble(page, 'Deleted user: It is! Good eye').waitFor();
  await captureScreen(page, 'conversation-deleted-user');
});
