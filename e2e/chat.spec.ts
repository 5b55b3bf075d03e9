import type { Route } from '@playwright/test';
import { getButton, getText, openScreen, openTab, pressButton } from './support/actions';
import {
  createPair,
  getBubble,
  getComposer,
  listStoredMessages,
  openConversation,
  sendText,
  sendTextsAs,
  waitForSocket,
} from './support/chat';
import { expect, test } from './support/fixtures';

test('a first message goes from sent to delivered to read, and gets its reply', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const andrePage = await openApp(andre);
  await pressButton(andrePage, /^Bruno/);
  await pressButton(andrePage, 'Chat');
  await sendText(andrePage, 'Coffee?');
  await expect(getText(andrePage, /· Sent$/)).toBeVisible();

  const brunoPage = await openApp(bruno);
  await expect(getText(andrePage, /· Delivered$/)).toBeVisible();
  await openTab(brunoPage, 'Chats, 1 new');
  await pressButton(brunoPage, /^Andre, Coffee\?/);
  await expect(getText(andrePage, /· Read$/)).toBeVisible();

  await sendText(brunoPage, 'Gladly');
  await expect(getBubble(andrePage, 'Bruno: Gladly')).toBeVisible();
});

test('acceptance 9: a blocked member cannot open the profile, send, or see the tile', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const andrePage = await openApp(andre);
  const brunoPage = await openApp(bruno);
  await expect(getButton(brunoPage, /^Andre/)).toBeVisible();
  await openConversation(brunoPage, andre);
  await sendText(brunoPage, 'Hello');
  await openConversation(andrePage, bruno);
  await expect(getBubble(andrePage, 'Bruno: Hello')).toBeVisible();

  await pressButton(andrePage, 'More');
  await pressButton(andrePage, 'Block');
  await andrePage
    .getByRole('dialog', { name: 'Block Bruno?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(getText(brunoPage, 'This chat is unavailable')).toBeVisible();
  await expect(getComposer(brunoPage)).toHaveCount(0);
  await sendTextsAs(brunoPage, backend, [bruno, andre], ['Still there?']);
  await pressButton(brunoPage, 'Back to Chats');
  await expect(getText(brunoPage, 'No chats yet')).toBeVisible();
  await openTab(brunoPage, 'Discover');
  await expect(brunoPage.getByText(/Andre/)).toHaveCount(0);
  await openScreen(brunoPage, 'Profile', { memberId: andre.id });
  await expect(getText(brunoPage, 'This profile is unavailable')).toBeVisible();

  await backend.requestAs(andre, 'DELETE', `/blocks/${bruno.id}`);
  expect(await listStoredMessages(backend, andre)).toEqual(['Hello']);
});

test('a message received in an open chat leaves unread at 0', async ({ openApp, backend }) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  await openConversation(page, bruno);
  await sendTextsAs(page, backend, [bruno, andre], ['Hello', 'Anyone there?']);
  await expect(getBubble(page, 'Bruno: Anyone there?')).toBeVisible();

  await expect
    .poll(() => backend.requestAs(andre, 'GET', '/me/unread-messages'))
    .toEqual({ unreadCount: 0 });
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a banner announces a message on another screen and opens its chat', async ({
  openApp,
  backend,
}) => {
  const member = await backend.createMember();
  const page = await openApp(member, { notificationPermission: 'denied' });
  await waitForSocket(page);
  await backend.runDevAction(member, 'receive-message');

  await expect(getText(page, 'New message from Mateus')).toBeVisible();
  await pressButton(page, 'Open');
  await expect(getBubble(page, 'Mateus: Hi! How is your week?')).toBeVisible();
});

test('a push that launches the app opens its conversation', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  await backend.runDevAction(member, 'receive-message');
  const [{ id: targetId }] = (await backend.requestAs(member, 'GET', '/conversations')).items;

  const page = await openApp(member, { launchNotification: { kind: 'message', targetId } });

  await expect(getBubble(page, 'Mateus: Hi! How is your week?')).toBeVisible();
});

test('older messages load without moving the ones on screen', async ({ openApp, backend }) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  const bodies = Array.from({ length: 70 }, (_, index) => `Line ${index + 1}`);
  await sendTextsAs(page, backend, [bruno, andre], bodies);
  const heldRequests: Route[] = [];
  await page.route(/messages\?before=/, (route) => void heldRequests.push(route));
  await openConversation(page, bruno);

  const oldestBubble = getBubble(page, 'Bruno: Line 21');
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldestBubble).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect.poll(() => heldRequests.length).toBe(1);
  const expectedBox = await oldestBubble.boundingBox();
  await heldRequests[0].continue();

  await expect(getBubble(page, 'Bruno: Line 20')).toBeAttached();
  expect(await oldestBubble.boundingBox()).toEqual(expectedBox);
});
