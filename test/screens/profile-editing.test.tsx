import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { createDeferred } from '../support/deferred';
import { buildMe, buildPhoto } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const route = ['EditProfile'];

async function saveField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

describe('EditProfile', () => {
  test('refuses a 1-character name beside its field', async () => {
    await renderApp({ route });
    await saveField('Name', ' 😀 ');
    expect(screen.getByText('Use at least 2 characters.')).toBeVisible();
  });

  test('sends only the changed fields', async () => {
    const { requests } = await renderApp({ route, responses: { 'PATCH /me/profile': buildMe() } });
    await saveField('About you', 'Olá');
    expect(requests.find(({ name }) => name === 'PATCH /me/profile').body).toEqual({ bio: 'Olá' });
  });

  test('keeps text that the server refuses', async () => {
    const refusal = new Refusal(400, 'text_not_allowed', { parameter: 'bio' });
    await renderApp({ route, responses: { 'PATCH /me/profile': refusal } });
    await saveField('About you', 'refused text');
    await screen.findByText('That includes a word we don’t allow on Lapel.');
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('refused text');
  });

  test('queues an offline edit', async () => {
    const { store } = await renderApp({ route, isOnline: false });
    await saveField('Name', 'Bru');
    expect(store.getState().outbox.entries).toMatchObject([
      { kind: 'profile', payload: { displayName: 'Bru' } },
    ]);
  });

  test('merges an offline edit into the one that is still queued', async () => {
    const { store, outbox } = await renderApp({ route, isOnline: false });
    act(() => void outbox.enqueue('profile', { bio: 'Olá' }));
    await saveField('Name', 'Bru');
    expect(store.getState().outbox.entries).toMatchObject([
      { payload: { bio: 'Olá', displayName: 'Bru' } },
    ]);
  });

  test('reopens with the text of a queued edit that was refused', async () => {
    const refusal = new Refusal(400, 'text_not_allowed', { parameter: 'bio' });
    const { outbox } = await renderApp({
      route: ['Tabs', { screen: 'Me' }],
      responses: { 'PATCH /me/profile': refusal },
    });
    await act(async () => void outbox.enqueue('profile', { bio: 'refused text' }));
    fireEvent.press((await screen.findAllByRole('button', { name: 'Review' }))[0]);
    expect(await screen.findByLabelText('About you')).toHaveDisplayValue('refused text');
  });

  test('asks before it discards typed text', async () => {
    await renderApp({ route });
    fireEvent.changeText(screen.getByLabelText('About you'), 'Olá');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('the photo editor', () => {
  function createPhotoFiles(pickedCount: number) {
    return {
      pick: async () =>
        Array.from({ length: pickedCount }, (_, index) => ({
          uri: `file:///${index}.jpg`,
          width: 80,
          height: 100,
        })),
      compress: async (photo) => photo,
      appendToForm: async () => undefined,
      remove: jest.fn(),
      removeAll: jest.fn(),
    };
  }

  const respondWithPhoto = () => buildPhoto({ state: 'pending' });

  test('names the limit when a seventh photo is picked', async () => {
    await renderApp({ route, adapters: { photoFiles: createPhotoFiles(6) } });
    await pressButton('Add a photo');
    expect(
      await screen.findByText('You can have up to 6 photos. Remove one first.'),
    ).toBeOnTheScreen();
  });

  test('uploads the picked photos that fit', async () => {
    const adapters = { photoFiles: createPhotoFiles(6) };
    await renderApp({ route, adapters, responses: { 'POST /photos': respondWithPhoto } });
    await pressButton('Add a photo');
    await waitFor(() => expect(screen.getAllByText('In review')).toHaveLength(5));
  });

  test('deletes the copy of a picked photo that does not fit', async () => {
    const photoFiles = createPhotoFiles(6);
    await renderApp({ route, adapters: { photoFiles } });
    await pressButton('Add a photo');
    expect(photoFiles.remove.mock.calls).toEqual([['file:///5.jpg']]);
  });

  test('retries a failed upload', async () => {
    const respond = jest
      .fn(respondWithPhoto)
      .mockReturnValueOnce(new Refusal(503, 'service_unavailable'));
    const adapters = { photoFiles: createPhotoFiles(1) };
    await renderApp({ route, adapters, responses: { 'POST /photos': respond } });
    await pressButton('Add a photo');
    await pressButton('Upload this photo again');
    expect(await screen.findByText('In review')).toBeVisible();
  });

  test('refuses to remove the last photo', async () => {
    await renderApp({ route });
    await pressButton('Photo 1');
    await pressButton('Remove photo');
    expect(
      await screen.findByText('You need at least one photo. Add another first.'),
    ).toBeVisible();
  });

  test('a read during a removal does not bring the photo back', async () => {
    const photos = [buildPhoto({ state: 'approved' }), respondWithPhoto()];
    const deletion = createDeferred();
    const responses = {
      'GET /me': () => buildMe({ photos: [...photos] }),
      [`DELETE /photos/${photos[1].id}`]: () => deletion.promise.then(() => void photos.pop()),
    };
    const { queryClient } = await renderApp({ route, responses, me: responses['GET /me']() });
    await pressButton('Photo 2 · In review');
    await pressButton('Remove photo');
    await pressButton('Remove');
    await act(() => queryClient.refetchQueries({ queryKey: ['me'] }));
    await screen.findByText('In review');
    deletion.resolve();
    await waitFor(() => expect(screen.queryByText('In review')).not.toBeOnTheScreen());
  });

  test('restores the order when a move fails', async () => {
    const me = buildMe({ photos: [buildPhoto({ state: 'approved' }), respondWithPhoto()] });
    const responses = { 'PUT /photos/order': new Refusal(503, 'service_unavailable') };
    await renderApp({ route, me, responses });
    await pressButton('Photo 2 · In review');
    await pressButton('Make it my main photo');
    await screen.findByText(/Lapel is having a moment/);
    expect(await screen.findByRole('button', { name: 'Photo 2 · In review' })).toBeVisible();
  });
});

describe('ProfilePreview', () => {
  test('shows unsaved text', async () => {
    await renderApp({ route });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Bru');
    await pressButton('Preview');
    expect(screen.getByRole('heading', { name: 'Bru, 29' })).toBeVisible();
  });

  test('leaves out a pending photo, and says so', async () => {
    const me = buildMe({ photos: [buildPhoto({ state: 'pending' })] });
    await renderApp({ route: ['ProfilePreview'], me });
    expect(screen.getByText(/1 photo is in review/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Open photo/ })).toBeNull();
  });
});
