import { getButton, openScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos, createPhotoFile } from './support/photos';

test('a retry after a lost response adds the photo once', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openScreen(page, 'EditProfile');
  await page.route(
    '**/photos',
    async (route) => {
      await expect(await route.fetch()).toBeOK();
      await route.abort();
    },
    { times: 1 },
  );
  await choosePhotos(page, [createPhotoFile()]);
  await pressButton(page, 'Upload this photo again');

  await expect(getButton(page, 'Photo 2 · In review')).toBeVisible();
  expect((await backend.requestAs(member, 'GET', '/me')).photos).toHaveLength(2);
});
