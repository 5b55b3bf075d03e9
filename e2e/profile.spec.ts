import type { Page } from '@playwright/test';
import {
  getButton,
  getText,
  openScreen,
  openTab,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import type { Backend, Member } from './support/backend';
import { expect, test } from './support/fixtures';
import { choosePhotos, createPhotoFile } from './support/photos';

/** The member's tile or row in the list that is on top. */
function getListItem(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}, \\d+`));
}

async function dragPointer(
  page: Page,
  from: { x: number; y: number },
  to: { x: number; y: number },
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 12: favorites', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Rafael' });
  const page = await openApp(await backend.createMember());
  await pressButton(page, 'Favorites');
  await expect(getText(page, 'No favorites yet')).toBeVisible();
  await pressButton(page, 'See who’s nearby');

  await getListItem(page, 'Rafael').click();
  await pressButton(page, 'Add to favorites');
  await pressButton(page, 'Back');
  await expect(getListItem(page, 'Rafael')).toHaveAccessibleName(/Favorite/);
  await pressButton(page, 'Favorites');
  await expect(getListItem(page, 'Rafael')).toBeVisible();

  await pressButton(page, 'Remove Rafael from favorites');
  await expect(getText(page, 'No favorites yet')).toBeVisible();
});

async function blockOpenProfile(page: Page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, 'Block');
  await page
    .getByRole('dialog', { name: `Block ${name}?` })
    .getByRole('button', { name: 'Block' })
    .click();
}

test('a block from the profile hides the profile and the tile', async ({ openApp, backend }) => {
  const andre = await backend.createMember({ displayName: 'Andre' });
  // In mode `approximate`, the position sync at start-up could reload his grid after the block.
  const rafael = await backend.createMember({ displayName: 'Rafael', mode: 'city' });
  const blockerPage = await openApp(andre);
  const blockedPage = await openApp(rafael);
  await getListItem(blockedPage, 'Andre').waitFor();

  await getListItem(blockerPage, 'Rafael').click();
  const blockResponse = blockerPage.waitForResponse(`**/blocks/${rafael.id}`);
  await blockOpenProfile(blockerPage, 'Rafael');
  await blockResponse;

  await getListItem(blockedPage, 'Andre').click();
  await expect(getText(blockedPage, 'This profile is unavailable')).toBeVisible();
  await pressButton(blockedPage, 'Go back');
  await expect(getButton(blockedPage, 'Favorites')).toBeVisible();
  await expect(getListItem(blockedPage, 'Andre')).toBeHidden();
});

/** Creates a member who is in each list of `me`: grid, favorites, viewers, feed, chats and wallet. */
async function createListedMember(backend: Backend, me: Member, displayName: string) {
  const member = await backend.createMember({ displayName });
  const giftId = (await backend.requestAs(me, 'GET', '/gifts')).items[0].id;
  await backend.requestAs(me, 'PUT', `/favorites/${member.id}`);
  await backend.requestAs(me, 'POST', '/gifts/sends', {
    idempotencyKey: crypto.randomUUID(),
    giftId,
    recipientId: member.id,
  });
  await backend.requestAs(member, 'POST', `/members/${me.id}/views`);
  await backend.requestAs(member, 'POST', '/feed/posts', {
    id: crypto.randomUUID(),
    text: 'Hello',
  });
  return member;
}

test('after an offline block and a restart he is in no cached list', async ({
  openApp,
  backend,
}) => {
  const me = await backend.createMember({ points: 5000 });
  const rafael = await createListedMember(backend, me, 'Rafael');
  await createListedMember(backend, me, 'Kofi');
  const page = await openApp(me);
  const tabs = ['Discover', 'Feed', 'Viewers', 'Chats'];
  for (const tab of tabs) {
    await openTab(page, tab);
    await page
      .getByRole('button', { name: /Rafael/ })
      .first()
      .waitFor();
  }
  await openScreen(page, 'Wallet');
  await waitForStoredCache(page, '"recipientName":"Rafael"');
  await openScreen(page, 'Favorites');
  await waitForStoredCache(page, '"queryKey":["favorites"]');

  await page.context().setOffline(true);
  await getListItem(page, 'Rafael').click();
  await blockOpenProfile(page, 'Rafael');
  await getText(page, 'Blocked on this phone').waitFor();
  await restartOffline(page);

  for (const tab of tabs) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name: /Kofi/ }).first()).toBeVisible();
  }
  await openScreen(page, 'Wallet');
  await openScreen(page, 'Favorites');
  await expect(getButton(page, 'Remove Kofi from favorites')).toBeVisible();
  // The screens that were opened earlier are still in the document.
  await expect(page.getByText('Rafael')).toHaveCount(0);
  await waitForStoredCache(page, 'Rafael', false);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await backend.requestAs(me, 'GET', '/blocks')).items)
    .toMatchObject([{ id: rafael.id }]);
});

test('a swipe on the details changes the profile, and one on the photo does not', async ({
  openApp,
  backend,
}) => {
  const first = await backend.createMember({ displayName: 'Rafael', photoCount: 2 });
  const second = await backend.createMember({ displayName: 'Kofi' });
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'Profile', { memberId: first.id, memberIds: [first.id, second.id] });
  await getButton(page, 'Open photo 1 of 2').hover();
  await page.mouse.wheel(390, 0);
  await expect(getButton(page, 'Open photo 2 of 2')).toBeVisible();

  await dragPointer(page, { x: 340, y: 680 }, { x: 60, y: 680 });
  await expect(page.getByRole('heading', { name: 'Kofi' })).toBeVisible();
});

test('the photo viewer pages, zooms and drags to dismiss', async ({ openApp, backend }) => {
  const member = await backend.createMember({ displayName: 'Rafael', photoCount: 2 });
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'Profile', { memberId: member.id });
  await pressButton(page, 'Open photo 1 of 2');
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const getPhotoWidth = async () =>
    (await viewer.getByRole('img', { name: 'Photo 2' }).last().boundingBox())?.width;

  await viewer.getByText('1 of 2').waitFor();
  await dragPointer(page, { x: 340, y: 400 }, { x: 60, y: 400 });
  await expect(viewer.getByText('2 of 2')).toBeVisible();

  await page.mouse.dblclick(195, 400);
  await expect.poll(getPhotoWidth).toBeCloseTo(390 * 2.5);
  await page.mouse.dblclick(195, 400);
  await expect.poll(getPhotoWidth).toBeCloseTo(390);

  await dragPointer(page, { x: 195, y: 300 }, { x: 195, y: 600 });
  await expect(viewer).toBeHidden();
});

test('a new photo is uploaded, then dragged to the front', async ({ openApp, backend }) => {
  const me = await backend.createMember();
  const page = await openApp(me);
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');
  await choosePhotos(page, [createPhotoFile()]);

  await getButton(page, 'Photo 2 · In review').hover();
  await page.mouse.down();
  // The slot grows when the long press has picked it up.
  await expect
    .poll(async () => (await getButton(page, /In review/).boundingBox())?.width)
    .toBeGreaterThan(118);
  await page.mouse.move(60, 130, { steps: 12 });
  await page.mouse.up();

  await expect
    .poll(async () => (await backend.requestAs(me, 'GET', '/me')).photos)
    .toMatchObject([{ state: 'pending' }, { state: 'approved' }]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a text file named .jpg is refused with its reason', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'EditProfile');
  await choosePhotos(page, [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
  await expect(getText(page, 'That file isn’t a photo we can read')).toBeVisible();
});

test('an edited name with emoji is saved and shown on Me', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Name' }).fill(' Bruno 😀 ');
  await pressButton(page, 'Save');
  await expect(getText(page, /^Bruno 😀, \d+$/)).toBeVisible();
});
