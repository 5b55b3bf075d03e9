import type { Page } from '@playwright/test';
import { getButton, getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

function setStoreBehavior(page: Page, behavior: string) {
  return page.evaluate(
    (value) => localStorage.setItem('dev.storeBehavior', JSON.stringify(value)),
    behavior,
  );
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}

test('Premium in each status', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openScreen(page, 'Premium');
  await captureWhenShown(page, '12 months', 'premium');

  await pressButton(page, 'Subscribe');
  await getText(page, 'Welcome to Premium').waitFor();
  await getText(page, 'Welcome to Premium').waitFor({ state: 'hidden' });
  await openScreen(page, 'Premium');
  await captureWhenShown(page, /^Renews on/, 'premium-active');
  await pressButton(page, 'Manage subscription');
  await captureWhenShown(page, /^Yours until/, 'premium-expiring');
  await backend.runDevAction(member, 'expire-premium');
  await captureWhenShown(page, /^Your Premium ended/, 'premium-expired');
});

test('no store', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember(), { storeBehavior: 'unavailable' });
  await openScreen(page, 'Premium');
  await captureWhenShown(page, 'Purchases aren’t available yet', 'premium-unavailable');
  await openScreen(page, 'Wallet');
  await captureWhenShown(page, 'Buy points', 'packs-unavailable');
});

test('point packs', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ points: 160 }));
  const buyPack = () => pressButton(page, /^Buy 1,000 points/);
  await failRequests(page, '**/billing/packs');
  await openScreen(page, 'Wallet');
  await captureWhenShown(page, 'We couldn’t load the prices.', 'packs-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await setStoreBehavior(page, 'failure');
  await buyPack();
  await captureWhenShown(page, 'didn’t go through', 'packs-failed');
  await pressButton(page, 'Close');
  await setStoreBehavior(page, 'pending');
  await buyPack();
  await captureWhenShown(page, 'Waiting for the store', 'packs-pending');
  await pressButton(page, 'Close');

  await setStoreBehavior(page, 'success');
  await failRequests(page, '**/billing/verify');
  await buyPack();
  await captureWhenShown(page, 'Your payment is safe', 'packs-unconfirmed');
  await pressButton(page, 'Close');
  await setStoreBehavior(page, 'cancel');
  await buyPack();
  await captureWhenShown(page, 'Purchase canceled', 'packs-canceled');

  await setStoreBehavior(page, 'success');
  await stallRequests(page, '**/billing/verify');
  await buyPack();
  await captureScreen(page, 'packs-buying');
});

test('house ads', async ({ openApp, backend }) => {
  const page = await openApp((await backend.seedDemo()).free);
  await getButton(page, /km/).first().waitFor();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1200);
  await page.getByTestId('house-ad').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'house-ad');
});
