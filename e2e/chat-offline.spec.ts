import {
  getButton,
  getText,
  openTab,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import {
  createPair,
  getBubble,
  getComposer,
  listStoredMessages,
  openConversation,
  pickPhoto,
  sendText,
  sendTextsAs,
  waitForSocket,
} from './support/chat';
import { expect, test } from './support/fixtures';

test('acceptance 10: an offline message shows Sending, then Sent after reconnecting', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const andrePage = await openApp(andre);
  await openConversation(andrePage, bruno);
  await andrePage.context().setOffline(true);

  await sendText(andrePage, 'From the plane');
  await expect(getText(andrePage, /^Sending$/)).toBeVisible();
  expect(await listStoredMessages(backend, bruno)).toEqual([]);

  await andrePage.context().setOffline(false);
  await expect(getText(andrePage, /· Sent$/)).toBeVisible();
  const brunoPage = await openApp(bruno);
  await openConversation(brunoPage, andre);
  await expect(getBubble(brunoPage, 'Andre: From the plane')).toBeVisible();
});

test('text, photo and text queued offline survive a restart and arrive in order', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  await openConversation(page, bruno);
  await waitForStoredCache(page, 'canReceiveReply');
  await page.context().setOffline(true);
  await sendText(page, 'First');
  await pickPhoto(page);
  await pressButton(page, 'Send photo');
  await page.getByRole('img', { name: 'Photo' }).waitFor();
  await sendText(page, 'Last');

  await restartOffline(page);
  await openTab(page, 'Chats');
  await expect(getButton(page, /^Bruno, Sending: Last/)).toBeVisible();
  // Chromium refuses loopback sockets to a page that `restartOffline` served, so start again.
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.reload();

  await openTab(page, 'Chats');
  await expect(getButton(page, /^Bruno, You: Last/)).toBeVisible();
  expect(await listStoredMessages(backend, bruno)).toEqual(['First', 'photo', 'Last']);
});

test('a stalled socket and an app restart send a message once', async ({ openApp, backend }) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  let isStalled = false;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.connectToServer().onMessage((frame) => isStalled || socket.send(frame));
  });
  await page.reload();
  await waitForSocket(page);
  await openConversation(page, bruno);
  isStalled = true;
  await sendText(page, 'Only once');
  await expect.poll(() => listStoredMessages(backend, bruno)).toEqual(['Only once']);
  await expect(getText(page, /^Sending$/)).toBeVisible();

  isStalled = false;
  await page.reload();
  await page.waitForFunction(
    () =>
      globalThis.lapel?.socketClient.isReady() &&
      globalThis.lapel.store.getState().outbox.entries.length === 0,
  );

  await openConversation(page, bruno);
  await expect(getBubble(page, 'You: Only once')).toHaveCount(1);
  expect(await listStoredMessages(backend, bruno)).toEqual(['Only once']);
});

test('when both write while one is offline, catch-up misses nothing', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const [andrePage, brunoPage] = [await openApp(andre), await openApp(bruno)];
  await openConversation(andrePage, bruno);
  await openConversation(brunoPage, andre);
  await sendText(brunoPage, 'Seen');
  await expect(getBubble(andrePage, 'Bruno: Seen')).toBeVisible();

  await andrePage.context().setOffline(true);
  await sendText(andrePage, 'Queued');
  await sendText(brunoPage, 'Missed');
  await expect.poll(() => listStoredMessages(backend, bruno)).toContain('Missed');
  await andrePage.context().setOffline(false);

  // The list is inverted, so the newest bubble comes first in the document.
  await expect(getButton(andrePage, /^(You|Bruno): /)).toHaveText(['Queued', 'Missed', 'Seen']);
});

test('a message queued offline and then blocked ends as failed', async ({ openApp, backend }) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  await openConversation(page, bruno);
  await page.context().setOffline(true);
  await sendText(page, 'Too late');
  await backend.requestAs(bruno, 'PUT', `/blocks/${andre.id}`);

  await page.context().setOffline(false);

  await expect(getText(page, /^Not sent$/)).toBeVisible();
  await expect(getText(page, 'This profile is unavailable.')).toBeVisible();
});

test('a recent chat and its draft are readable after an offline restart', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  await sendTextsAs(page, backend, [bruno, andre], ['The kiosk at 6?', 'Bring a jacket']);
  await openConversation(page, bruno);
  await getComposer(page).fill('On my w');
  await waitForStoredCache(page, 'The kiosk at 6?');

  await restartOffline(page);
  await openConversation(page, bruno);

  await expect(getBubble(page, 'Bruno: The kiosk at 6?')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('On my w');
});

test('a chat read offline is read on the server after reconnecting', async ({
  openApp,
  backend,
}) => {
  const [andre, bruno] = await createPair(backend);
  const page = await openApp(andre);
  await sendTextsAs(page, backend, [bruno, andre], ['The kiosk at 6?', 'Bring a jacket']);
  // The next connection stores the history for offline reading.
  await page.reload();
  await waitForStoredCache(page, 'The kiosk at 6?');

  await page.context().setOffline(true);
  await openTab(page, 'Chats');
  await pressButton(page, /^Bruno, Bring a jacket/);
  await getBubble(page, 'Bruno: Bring a jacket').waitFor();
  await pressButton(page, 'Back');
  await page.context().setOffline(false);
  await expect
    .poll(() => backend.requestAs(andre, 'GET', '/me/unread-messages'))
    .toEqual({ unreadCount: 0 });
});
