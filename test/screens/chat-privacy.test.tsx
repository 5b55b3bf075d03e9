import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { preferencesChanged } from '@/store/preferences.slice';
import { installFakeAppState } from '../support/app-state';
import { buildMessage, rafael } from '../support/chat';
import { conversationRoute, renderChat, sendText } from '../support/render-chat';

describe('under the app lock', () => {
  async function renderCoveredChat(route) {
    const setAppState = installFakeAppState();
    const chat = await renderChat(route);
    await act(async () => chat.store.dispatch(preferencesChanged({ isAppLockEnabled: true })));
    await setAppState('inactive');
    return { ...chat, setAppState };
  }

  test('a message is read only when the lock no longer covers it', async () => {
    const { socket, receiveMessage, setAppState } = await renderCoveredChat(conversationRoute);
    await screen.findByText('Message 1', { includeHiddenElements: true });
    await receiveMessage(buildMessage(2));
    await screen.findByText('Message 2', { includeHiddenElements: true });
    expect(socket.listSent('message.read')).toEqual([]);
    await setAppState('active');
    expect(socket.listSent('message.read')).toMatchObject([{ sequence: 2 }]);
  });

  test("no banner speaks the sender's name", async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { receiveMessage } = await renderCoveredChat(['Settings']);
    await receiveMessage(buildMessage(2));
    expect(announce).not.toHaveBeenCalled();
  });
});

describe('a picked photo', () => {
  async function openPreview() {
    const photoFiles = {
      pick: async () => [{ uri: 'picked.jpg' }],
      compress: async () => ({ uri: 'compressed.jpg', width: 400, height: 300 }),
      keep: async () => 'kept.jpg',
      getKeptUri: (key) => key,
      appendToForm: async () => undefined,
      remove: jest.fn(),
      removeAll: jest.fn(),
    };
    const chat = await renderChat(conversationRoute, { adapters: { photoFiles } });
    fireEvent.press(await screen.findByRole('button', { name: 'Send a photo' }));
    const sendButton = await screen.findByRole('button', { name: 'Send photo' });
    const listRemovedUris = () => photoFiles.remove.mock.calls.flat();
    return { ...chat, sendButton, listRemovedUris };
  }

  test('leaves no file when its screen closes during the preview', async () => {
    const { navigationRef, listRemovedUris } = await openPreview();
    await act(async () => navigationRef.goBack());
    expect(listRemovedUris()).toEqual(['picked.jpg', 'compressed.jpg']);
  });

  test('is queued once after a double tap, and keeps its file', async () => {
    const { store, sendButton, listRemovedUris } = await openPreview();
    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    expect(store.getState().outbox.entries).toHaveLength(1);
    expect(listRemovedUris()).toEqual(['picked.jpg']);
  });
});

test('a message that waits for the socket does not delay other writes', async () => {
  const { socketClient, outbox, requests } = await renderChat(conversationRoute);
  socketClient.disconnect();
  await sendText('Hello');
  await act(async () => void outbox.enqueue('favorite', { member: rafael, isFavorite: true }));
  await waitFor(() =>
    expect(requests.map(({ name }) => name)).toContain(`PUT /favorites/${rafael.id}`),
  );
});
