import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as TextBubbleModule from '@/components/chat/TextBubble';
import { getCachedHistory } from '@/services/message-history';
import { buildConversation, buildMessage, CONVERSATION_ID, rafael } from '../support/chat';
import { createDeferred } from '../support/deferred';
import { buildMe, buildMember, buildPhoto, MEMBER_ID } from '../support/factories';
import { chatsRoute, conversationRoute, renderChat, sendText } from '../support/render-chat';

async function sendRefusedText(code: string) {
  const chat = await renderChat(conversationRoute);
  await sendText('Hello');
  const [{ clientId }] = chat.socket.listSent('message.send');
  await chat.emitEvent({ type: 'message.state', state: 'failed', clientId, error: { code } });
  return chat;
}

afterEach(() => focusManager.setFocused(undefined));

describe('Chats', () => {
  test('shows a new message in its row, as unread', async () => {
    const other = buildConversation({
      id: 'other',
      memberId: 'kofi',
      member: buildMember({ displayName: 'Kofi' }),
    });
    const items = [other, buildConversation()];
    const { receiveMessage } = await renderChat(chatsRoute, {
      responses: { 'GET /conversations': { items, nextCursor: null } },
    });
    await screen.findByText('Kofi');
    await receiveMessage(buildMessage(2));
    await screen.findByText('Message 2');
    expect(screen.getByRole('button', { name: /^Rafael, Message 2, .*1 unread/ })).toBeVisible();
  });

  test('lists a chat that began before the tab was opened, after an unrelated event', async () => {
    const items = [];
    const { receiveMessage, emitEvent, navigationRef } = await renderChat(['Settings'], {
      responses: { 'GET /conversations': () => ({ items: [...items], nextCursor: null }) },
    });
    items.push(buildConversation());
    await receiveMessage(buildMessage(1));
    await emitEvent({
      type: 'message.state',
      state: 'read',
      senderId: MEMBER_ID,
      recipientId: 'kofi',
      sequence: 1,
    });
    await act(async () => navigationRef.navigate(...chatsRoute, { pop: true }));
    expect(await screen.findByText('Message 1')).toBeVisible();
  });

  test('deletes a conversation after a confirmation', async () => {
    const items = [buildConversation()];
    await renderChat(chatsRoute, {
      responses: {
        'GET /conversations': () => ({ items: [...items], nextCursor: null }),
        [`DELETE /conversations/${CONVERSATION_ID}`]: () => void items.pop(),
      },
    });
    fireEvent(await screen.findByRole('button', { name: /^Rafael, / }), 'longPress');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete chat' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
    expect(await screen.findByText('No chats yet')).toBeVisible();
  });

  test('a reconnection erases the messages of a chat that was hidden meanwhile', async () => {
    const items = [buildConversation()];
    const { queryClient, emitEvent } = await renderChat(chatsRoute, {
      responses: { 'GET /conversations': () => ({ items: [...items], nextCursor: null }) },
    });
    await waitFor(() => expect(getCachedHistory(queryClient, rafael.id)).toHaveLength(1));
    items.pop();
    await emitEvent({ type: 'ready' });
    await waitFor(() => expect(getCachedHistory(queryClient, rafael.id)).toEqual([]));
  });

  test('drops a conversation at once when a block is queued', async () => {
    const { outbox } = await renderChat(chatsRoute);
    await screen.findByText('Rafael');
    await act(async () => void outbox.enqueue('block', { member: rafael, isBlocked: true }));
    expect(await screen.findByText('No chats yet')).toBeVisible();
  });
});

describe('Conversation', () => {
  test('typing re-renders no bubble', async () => {
    const renderBubble = jest.spyOn(TextBubbleModule, 'TextBubble');
    await renderChat(conversationRoute);
    await screen.findByText('Message 1');
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
    expect(renderBubble).not.toHaveBeenCalled();
    renderBubble.mockRestore();
  });

  test('text over 2,000 characters is kept and not sent', async () => {
    const { socket } = await renderChat(conversationRoute);
    await sendText('😀'.repeat(2003));
    expect(screen.getByText('3 characters too many')).toBeVisible();
    expect(socket.listSent('message.send')).toEqual([]);
  });

  test('a refusal says why and offers Premium', async () => {
    await sendRefusedText('messages_restricted');
    expect(await screen.findByText(/only takes messages from Premium/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeVisible();
  });

  test('a message refused after a block is not sent again', async () => {
    const { socket, outbox } = await sendRefusedText('member_unavailable');
    await act(outbox.drain);
    expect(socket.listSent('message.send')).toHaveLength(1);
  });

  test('Try again resends with the same clientId', async () => {
    const { socket } = await sendRefusedText('conversation_limit_reached');
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    const [first, second] = socket.listSent('message.send');
    expect(second).toEqual(first);
  });

  test('an outage leaves the message as Sending', async () => {
    await sendRefusedText('service_unavailable');
    expect(screen.getByText('Sending')).toBeVisible();
  });

  test('a message that arrives in the background is read only on return', async () => {
    const { socket, receiveMessage } = await renderChat(conversationRoute);
    await screen.findByText('Message 1');
    await act(async () => focusManager.setFocused(false));
    await receiveMessage(buildMessage(2));
    await screen.findByText('Message 2');
    expect(socket.listSent('message.read')).toEqual([]);
    await act(async () => focusManager.setFocused(true));
    expect(socket.listSent('message.read')).toMatchObject([{ sequence: 2 }]);
  });

  test('a photo is blurred until he taps it, before he has replied', async () => {
    const photo = buildPhoto({ width: 400, height: 300 });
    const messages = [buildMessage(1, { kind: 'photo', body: null, photo })];
    await renderChat(conversationRoute, { messages });
    fireEvent.press(await screen.findByRole('button', { name: 'Tap to see photo' }));
    expect(screen.getByRole('button', { name: 'Open photo' })).toBeVisible();
  });

  test('shows the new chats that remain from five on', async () => {
    const responses = { 'GET /conversations': { items: [], nextCursor: null } };
    await renderChat(conversationRoute, {
      responses,
      detail: { conversation: null, remainingStartCount: 5 },
    });
    expect(await screen.findByText(/^5 new chats left/)).toBeVisible();
  });

  test('offers Favorite when his own setting would stop a reply', async () => {
    const me = buildMe({ privacy: { messageFrom: 'premiumOrFavorites' } });
    await renderChat(conversationRoute, { me, detail: { canReceiveReply: false } });
    expect(await screen.findByRole('button', { name: 'Add him to favorites' })).toBeVisible();
  });

  test("a deleted user's chat has no composer", async () => {
    await renderChat(conversationRoute, { detail: { member: null } });
    await screen.findByText('Deleted user');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('in-app banners', () => {
  const otherRoute = ['Tabs', { screen: 'Feed' }];

  test('name the sender and leave out the text', async () => {
    const { receiveMessage } = await renderChat(otherRoute);
    await receiveMessage(buildMessage(2));
    expect(await screen.findByText('New message from Rafael')).toBeVisible();
    expect(screen.queryByText(/Message 2/)).toBeNull();
  });

  test('name a new sender whose message arrives while the chats load', async () => {
    const listResponse = createDeferred();
    const detailResponse = createDeferred();
    const { receiveMessage } = await renderChat(otherRoute, {
      responses: {
        'GET /conversations': () => listResponse.promise,
        [`GET /members/${rafael.id}/conversation`]: () => detailResponse.promise,
      },
    });
    await receiveMessage(buildMessage(1));
    await act(async () => listResponse.resolve({ items: [], nextCursor: null }));
    await act(async () => detailResponse.resolve({ member: rafael }));
    expect(await screen.findByText('New message from Rafael')).toBeVisible();
  });

  test('follow the messages switch', async () => {
    const me = buildMe({ notifications: { messages: false, gifts: true } });
    const { receiveMessage } = await renderChat(otherRoute, { me });
    await receiveMessage(buildMessage(2));
    await receiveMessage(buildMessage(3, { kind: 'gift' }));
    await screen.findByText('Rafael sent you a gift');
    expect(screen.queryByText('New message from Rafael')).toBeNull();
  });
});
