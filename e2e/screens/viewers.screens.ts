import { getButton, getText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';
import { addViewers, getViewerRows } from '../support/viewers';

test('viewers, locked and open', async ({ openApp, backend }) => {
  const page = await openApp((await backend.seedDemo()).free);
  await openTab(page, 'Viewers');
  await getViewerRows(page).first().waitFor();
  await captureScreen(page, 'viewers-locked');

  await pressButton(page, 'See all for 50 points');
  await captureScreen(page, 'viewers-unlock-confirmation');
  await pressButton(page, 'Spend 50 points');
  await getViewerRows(page).nth(4).waitFor();
  await captureScreen(page, 'viewers-open');

  await page.getByRole('radio', { name: 'Came back' }).click();
  await getText(page, 'That’s everyone from').waitFor();
  await captureScreen(page, 'viewers-filtered');
  await page.getByRole('radio', { name: 'All' }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'viewers-offline');
});

test('viewers, few or none', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openTab(page, 'Viewers');
  await getText(page, 'No viewers yet').waitFor();
  await captureScreen(page, 'viewers-empty');

  await addViewers(backend, member, ['Maximiliano Bartolomeu Andrade', 'Idris']);
  await getViewerRows(page).nth(1).waitFor();
  await captureScreen(page, 'viewers-few');
  await addViewers(backend, member, ['Jonas', 'Henrik', 'Mateo']);
  await getText(page, '2 more looked at you').waitFor();
  await captureScreen(page, 'viewers-two-locked');

  await backend.runDevAction(member, 'grant-premium');
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await getButton(page, 'Show all viewers').waitFor();
  await captureScreen(page, 'viewers-no-match');
});

test('viewers, loading and failed', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await stallRequests(page, '**/viewers?*');
  await page.evaluate(() => localStorage.removeItem('lapel.queries'));
  await page.reload();
  await openTab(page, 'Viewers');
  await captureScreen(page, 'viewers-loading');

  await failRequests(page, '**/viewers?*');
  await page.reload();
  await openTab(page, 'Viewers');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'viewers-error');
});
