import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildConversation, CONVERSATION_ID, rafael } from '../support/chat';
import { buildMe, buildPhoto } from '../support/factories';
import { chatsRoute, conversationRoute, renderChat } from '../support/render-chat';

describe('a chat that is read while the socket is closed', () => {
  async function readWhileDisconnected() {
    const conversation = buildConversation({ unreadCount: 1 });
    const chat = await renderChat(chatsRoute, {
      detail: { conversation },
      responses: { 'GET /conversations': { items: [conversation], nextCursor: null } },
    });
    await act(async () => chat.socket.emitClose());
    await pressButton(/^Rafael, Message 1/);
    await screen.findByLabelText('Rafael: Message 1');
    await pressButton('Back');
    return chat;
  }

  test('is marked as read after reconnecting', async () => {
    const { socketClient, sockets } = await readWhileDisconnected();
    socketClient.connect();
    await act(async () => sockets[1].accept());
    expect(sockets[1].listSent('message.read')).toContainEqual({
      type: 'message.read',
      conversationId: CONVERSATION_ID,
      sequence: 1,
    });
  });

  test('is not named as unsent at sign-out', async () => {
    const { navigationRef } = await readWhileDisconnected();
    await act(async () => navigationRef.navigate('Settings'));
    await pressButton('Sign out');
    expect(
      await screen.findByText('Lapel will clear everything it keeps on this phone.'),
    ).toBeOnTheScreen();
  });
});

describe("a photo's upload", () => {
  const photoFiles = {
    getKeptUri: (key) => key,
    appendToForm: async () => undefined,
    remove: () => undefined,
    removeAll: () => undefined,
  };

  /** The first upload runs until it is aborted, and a later one succeeds. */
  async function startUpload() {
    const respond = jest
      .fn(() => buildPhoto())
      .mockImplementationOnce(
        ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const chat = await renderChat(conversationRoute, {
      adapters: { photoFiles },
      responses: {
        'POST /photos': respond,
        'PATCH /me/privacy': buildMe(),
        [`DELETE /conversations/${CONVERSATION_ID}`]: '',
      },
    });
    const photo = { fileKey: 'kept.jpg', width: 400, height: 300 };
    await act(async () => {
      chat.outbox.enqueue('message', { recipientId: rafael.id, kind: 'photo', photo });
    });
    await screen.findByLabelText('Photo');
    const [[upload]] = respond.mock.calls;
    return { ...chat, upload };
  }

  test('shows its percentage', async () => {
    const { upload } = await startUpload();
    await act(async () => upload.onUploadProgress({ progress: 0.416 }));
    expect(await screen.findByText('42%')).toBeVisible();
  });

  test('is aborted for a privacy change, and repeated after it', async () => {
    const { outbox, requests, socket } = await startUpload();
    await act(async () => void outbox.enqueue('privacy', { showInExplore: false }));
    await waitFor(() => expect(socket.listSent('message.send')).toHaveLength(1));
    expect(requests.map(({ name }) => name).filter((name) => /photos|privacy/.test(name))).toEqual([
      'POST /photos',
      'PATCH /me/privacy',
      'POST /photos',
    ]);
  });

  test('is aborted when its chat is deleted', async () => {
    const { upload } = await startUpload();
    await pressButton('More');
    await pressButton('Delete chat');
    await pressButton('Delete');
    await waitFor(() => expect(upload.signal.aborted).toBe(true));
  });
});
