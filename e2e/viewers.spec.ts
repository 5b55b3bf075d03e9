import {
  getButton,
  getText,
  openTab,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addViewers, getViewerNames } from './support/viewers';

const names = ['Jonas', 'Idris', 'Henrik', 'Mateo', 'Yusuf'];
const DAY_MS = 24 * 60 * 60 * 1000;

async function openViewers({ openApp, backend }, memberOptions = { points: 160 }) {
  const member = await backend.createMember(memberOptions);
  await addViewers(backend, member, names);
  const page = await openApp(member);
  await openTab(page, 'Viewers');
  return { member, page };
}

async function expectLockedList(page) {
  await expect(page.getByTestId('blurred-viewer')).toHaveCount(2);
  await expect.poll(() => getViewerNames(page)).toEqual(names.slice(0, 3));
}

async function expectOpenList(page) {
  await expect.poll(() => getViewerNames(page)).toEqual(names);
  await expect(page.getByTestId('blurred-viewer')).toHaveCount(0);
}

async function unlockList(page) {
  await pressButton(page, 'See all for 50 points');
  await pressButton(page, 'Spend 50 points');
}

test('acceptance 4: viewer recorded', async ({ openApp, backend }) => {
  const member = await backend.createMember({ displayName: 'Adam' });
  const viewerPage = await openApp(await backend.createMember({ displayName: 'Bento' }));
  for (let visitCount = 0; visitCount < 2; visitCount += 1) {
    const viewResponse = viewerPage.waitForResponse('**/views');
    await pressButton(viewerPage, /^Adam,/);
    expect((await viewResponse).status()).toBe(204);
    await pressButton(viewerPage, 'Back');
  }

  const page = await openApp(member);
  await openTab(page, 'Viewers');
  await expect.poll(() => getViewerNames(page)).toEqual(['Bento']);
  await expect(getText(page, /\d\svisits/)).toHaveCount(0);
});

test('acceptance 5: viewer limit', async ({ openApp, backend }) => {
  const { page } = await openViewers({ openApp, backend });
  await expectLockedList(page);
  await expect(getButton(page, 'Wallet, 160 points')).toBeVisible();

  await unlockList(page);
  await expectOpenList(page);
  await expect(getButton(page, 'Wallet, 110 points')).toBeVisible();
});

test('acceptance 11: subscription expiry', async ({ openApp, backend }) => {
  const { member, page } = await openViewers({ openApp, backend });
  await pressButton(page, 'Always open with Premium');
  await pressButton(page, 'Subscribe');
  await expectOpenList(page);

  await openTab(page, 'Discover');
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'New this week' }).click();
  await pressButton(page, 'No one matches yet');
  await expect(getText(page, 'No one matches within')).toBeVisible();

  await backend.runDevAction(member, 'expire-premium');
  await expect(getButton(page, /^Jonas,/)).toBeVisible();
  await pressButton(page, /^Filters/);
  await expect(getButton(page, 'Get Premium')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'New this week' })).toHaveCount(0);
  await pressButton(page, 'Show 5 men');
  await openTab(page, 'Viewers');
  await expectLockedList(page);
});

test('a view raises the badge at once, and seeing it clears it', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await getText(page, 'No one within').waitFor();
  await addViewers(backend, member, ['Jonas']);

  await openTab(page, 'Viewers, 1 new');
  await expect(page.getByRole('tab', { name: 'Viewers', exact: true })).toBeVisible();
  await expect(getText(page, /^New$/)).toBeVisible();
});

test('an unlock that ends offline locks the list and the cache', async ({ openApp, backend }) => {
  // Far from his viewers, so that the cached grid does not hold their names too.
  const memberOptions = { points: 50, mode: 'city', latitude: 41.15 };
  const { page } = await openViewers({ openApp, backend }, memberOptions);
  await unlockList(page);
  await waitForStoredCache(page, 'Yusuf');
  await page.clock.install();
  await restartOffline(page);
  await openTab(page, 'Viewers');
  await expectOpenList(page);

  await page.clock.fastForward(DAY_MS);
  await expectLockedList(page);
  await waitForStoredCache(page, 'Yusuf', false);
  await waitForStoredCache(page, 'Jonas');
});
