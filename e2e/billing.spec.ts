import { getText, openScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const LARGEST_PACK = /^Buy 2,500 points/;

test('acceptance 7: point pack', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'Wallet');
  await expect(page.getByTestId('balance')).toHaveText('0');

  await pressButton(page, LARGEST_PACK);
  await expect(page.getByTestId('balance')).toHaveText('3,000');
  await expect(getText(page, 'Points bought')).toHaveCount(1);
  await expect(getText(page, '+3,000')).toBeVisible();
});

test('a purchase whose verification is cut off is credited at the next start', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(await backend.createMember());
  await openScreen(page, 'Wallet');
  await page.route('**/billing/verify', (route) => route.abort());
  await pressButton(page, LARGEST_PACK);
  await expect(getText(page, 'Your payment is safe')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('0');

  await page.unrouteAll();
  await page.reload();
  await openScreen(page, 'Wallet');
  await expect(page.getByTestId('balance')).toHaveText('3,000');
});

test('a refund of spent points pauses spending, and says why', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openScreen(page, 'Wallet');
  await pressButton(page, /^Buy 500 points/);
  await expect(page.getByTestId('balance')).toHaveText('550');
  await backend.requestAs(member, 'POST', '/promotions', {
    kind: 'boost',
    idempotencyKey: crypto.randomUUID(),
  });

  await backend.runDevAction(member, 'refund-purchase');
  await expect(page.getByTestId('balance')).toHaveText('−100');
  await expect(getText(page, 'Spending is paused')).toBeVisible();
});

test('a subscriber who cancels keeps Premium until its end date', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ isPremium: true }));
  await openScreen(page, 'Premium');
  await expect(getText(page, /^Renews on/)).toBeVisible();
  await pressButton(page, 'Manage subscription');
  await expect(getText(page, /^Yours until/)).toBeVisible();
});
