import { act, screen, waitFor } from '@testing-library/react-native';
import { chatKeys } from '@/services/chat-keys';
import { getCachedHistory } from '@/services/message-history';
import { buildConversation, buildMessage, rafael } from '../support/chat';
import { buildMe } from '../support/factories';
import { createHeldResponder } from '../support/fake-api';
import { buildOverview, buildWallet } from '../support/points-factories';
import { chatsRoute, conversationRoute, renderChat } from '../support/render-chat';

const emptyFeed = { posts: [], nextCursor: null, loadedAt: '2030-06-15T12:00:00.000Z' };

describe('an event during a first load', () => {
  test('lists the new chat when the tab opens later', async () => {
    let items = [];
    const { respond, release } = createHeldResponder(() => ({ items, nextCursor: null }));
    const { receiveMessage, navigationRef } = await renderChat(['Settings'], {
      responses: { 'GET /conversations': respond },
    });
    items = [buildConversation()];
    await receiveMessage(buildMessage(1));
    await act(async () => release());
    await act(async () => navigationRef.navigate(...chatsRoute, { pop: true }));
    expect(await screen.findByText('Message 1')).toBeVisible();
  });

  test('raises the unread badge', async () => {
    let unreadCount = 0;
    const { respond, release } = createHeldResponder(() => ({ unreadCount }));
    const { receiveMessage } = await renderChat(chatsRoute, {
      responses: { 'GET /me/unread-messages': respond },
    });
    unreadCount = 1;
    await receiveMessage(buildMessage(2));
    release();
    expect(await screen.findByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  });

  test('raises the viewers badge', async () => {
    let newCount = 0;
    const { respond, release } = createHeldResponder(() => buildOverview({ newCount }));
    const { emitEvent } = await renderChat(chatsRoute, { responses: { 'GET /viewers': respond } });
    newCount = 1;
    await emitEvent({ type: 'viewer.new' });
    release();
    expect(await screen.findByRole('tab', { name: 'Viewers, 1 new' })).toBeVisible();
  });

  test("shows the feed's pill", async () => {
    let hasNewPosts = false;
    const { respond, release } = createHeldResponder(() => ({ hasNewPosts }));
    const { emitEvent } = await renderChat(['Tabs', { screen: 'Feed' }], {
      responses: { 'GET /feed': emptyFeed, 'GET /feed/updates': respond },
    });
    await screen.findByText('All quiet within 25 km');
    hasNewPosts = true;
    await emitEvent({ type: 'feed.new' });
    release();
    expect(await screen.findByText('New posts')).toBeOnTheScreen();
  });
});

test("a message that its chat loaded before the event still reaches the chat's row", async () => {
  const message = buildMessage(2);
  const { receiveMessage, navigationRef } = await renderChat(conversationRoute, {
    messages: [buildMessage(1), message],
    responses: { 'GET /conversations': { items: [buildConversation()], nextCursor: null } },
  });
  await screen.findByText('Message 2');
  await receiveMessage(message);
  await act(async () => navigationRef.navigate(...chatsRoute, { pop: true }));
  expect(await screen.findByRole('button', { name: /^Rafael, Message 2/ })).toBeVisible();
});

describe('a connection', () => {
  test.each([
    ['GET /me', ['Settings'], buildMe()],
    ['GET /wallet', ['Wallet'], buildWallet()],
    ['GET /promotions', ['Promote'], { active: [], serverTime: emptyFeed.loadedAt }],
    ['GET /billing/subscription', ['Premium'], { subscription: null }],
    ['GET /feed/updates', ['Tabs', { screen: 'Feed' }], { hasNewPosts: false }],
  ])('repeats %s, whose event may have been lost', async (requestName, route, body) => {
    const respond = jest.fn(() => body);
    const { emitEvent } = await renderChat(route, {
      me: buildMe({ isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' }),
      responses: { 'GET /feed': emptyFeed, [requestName]: respond },
    });
    await waitFor(() => expect(respond).toHaveBeenCalled());
    respond.mockClear();
    await emitEvent({ type: 'ready' });
    expect(respond).toHaveBeenCalledTimes(1);
  });

  test('fills a gap in the stored history of a closed chat', async () => {
    const messages = [1, 2, 3].map((sequence) => buildMessage(sequence));
    const { queryClient, emitEvent } = await renderChat(['Settings'], { messages });
    queryClient.setQueryData(chatKeys.history(rafael.id), [messages[0], messages[2]]);
    await emitEvent({ type: 'ready' });
    await waitFor(() => expect(getCachedHistory(queryClient, rafael.id)).toEqual(messages));
  });
});
