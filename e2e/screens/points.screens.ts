import { getButton, getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('wallet, invite and promote', async ({ openApp, backend }) => {
  const { free } = await backend.seedDemo();
  const page = await openApp(free);
  await openScreen(page, 'Wallet');
  await getText(page, 'Daily visit').first().waitFor();
  await captureScreen(page, 'wallet');

  await pressButton(page, /^Invite a friend/);
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'invite');

  await openScreen(page, 'Promote');
  await getButton(page, 'Start for 100 points').waitFor();
  await captureScreen(page, 'promote');
  await pressButton(page, 'Start for 300 points');
  await captureScreen(page, 'promote-shortfall');
  await pressButton(page, 'Not now');

  await backend.runDevAction(free, 'add-points');
  await getButton(page, /^Wallet, \d{3} points/).waitFor();
  await pressButton(page, 'Start for 100 points');
  await pressButton(page, 'Spend 100 points');
  await backend.runDevAction(free, 'add-views');
  await getText(page, 'viewed you since it began').waitFor();
  await captureScreen(page, 'promote-active');
});

test('promote with location off', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ mode: 'off', photoCount: 0 }));
  await openScreen(page, 'Promote');
  await getButton(page, 'Change in Privacy').first().waitFor();
  await captureScreen(page, 'promote-location-off');
});

test('wallet after a refund', async ({ openApp, backend }) => {
  const member = await backend.createMember({ hasClaimedBonuses: false, bio: 'Hello' });
  const page = await openApp(member);
  await openScreen(page, 'Wallet');
  await pressButton(page, /^Buy 500 points/);
  await getText(page, 'Points bought').waitFor();
  const idempotencyKey = crypto.randomUUID();
  await backend.requestAs(member, 'POST', '/promotions', { kind: 'spotlight', idempotencyKey });
  await backend.runDevAction(member, 'refund-purchase');
  await getText(page, 'Spending is paused').waitFor();
  await page.getByRole('alert').last().waitFor({ state: 'detached' });
  await captureScreen(page, 'wallet-negative');

  await page.context().setOffline(true);
  await captureScreen(page, 'wallet-offline');
});

const urlPatterns = { Wallet: '**/wallet?*', Invite: '**/invites', Promote: '**/promotions' };

for (const [screenName, urlPattern] of Object.entries(urlPatterns)) {
  test(`${screenName}, loading and failed`, async ({ openApp, backend }) => {
    const page = await openApp(await backend.createMember());
    await stallRequests(page, urlPattern);
    await openScreen(page, screenName);
    await captureScreen(page, `${screenName.toLowerCase()}-loading`);

    await failRequests(page, urlPattern);
    await page.reload();
    await openScreen(page, screenName);
    await getButton(page, 'Try again').waitFor();
    await captureScreen(page, `${screenName.toLowerCase()}-error`);
  });
}
