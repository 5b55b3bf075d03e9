import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  installFakeSockets,
  rafael,
} from './chat';
import { MEMBER_ID } from './factories';
import { renderApp } from './render-app';

export const chatsRoute = ['Tabs', { screen: 'Chats' }];
export const conversationRoute = ['Conversation', { memberId: rafael.id }];

export async function renderChat(
  route,
  { messages = [buildMessage(1)], detail = {}, ...options } = {},
) {
  const conversation = buildConversation({ lastMessage: messages.at(-1) });
  const sockets = installFakeSockets();
  const dependencies = await renderApp({
    route,
    ...options,
    responses: {
      'GET /conversations': { items: [conversation], nextCursor: null },
      [`GET /conversations/${CONVERSATION_ID}/messages`]: { items: messages, hasMore: false },
      [`GET /members/${rafael.id}/conversation`]: {
        member: rafael,
        conversation,
        canReceiveReply: true,
        remainingStartCount: null,
        ...detail,
      },
      ...options.responses,
    },
  });
  const [socket] = sockets;
  await act(async () => socket.accept());
  const emitEvent = (event) => act(async () => socket.emitEvent(event));
  return {
    ...dependencies,
    socket,
    sockets,
    emitEvent,
    receiveMessage: (message) =>
      emitEvent({ type: 'message.new', message, recipientId: MEMBER_ID }),
  };
}

export async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}
