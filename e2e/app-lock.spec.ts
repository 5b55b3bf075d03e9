import { getText, openScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('with app lock on, a restarted app stays closed until he authenticates', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(await backend.createMember());
  const setOutcome = (outcome: string) =>
    page.evaluate(
      (json) => localStorage.setItem('dev.deviceAuthentication', json),
      JSON.stringify(outcome),
    );
  await openScreen(page, 'AppLock');
  await page.getByRole('switch', { name: 'Lock Lapel' }).click();
  await getText(page, 'Right away').waitFor();

  await setOutcome('failure');
  await page.reload();
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await setOutcome('success');
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});
